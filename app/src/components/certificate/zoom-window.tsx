import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { Offset, Size } from "@/utils/camera";
import { keptInView, WHOLE_PICTURE, type Zoom, zoomedBy } from "@/utils/zoom";
import { GlyphButton } from "../common/glyph-button";

const BUTTON_STEP = 1.8;
const DOUBLE_TAP_FACTOR = 3;
const GLIDE_MS = 180;

interface Props {
  /** For screen readers. */
  label: string;
  /** The size at which the child is laid out. It is scaled from there, so it stays sharp. */
  picture: Size;
  /** Shares the row of the zoom buttons. */
  tools: ReactNode;
  children: ReactNode;
}

/** Fits a picture into the room there is. Pinch, double tap or the buttons zoom, and a drag moves it. */
export function ZoomWindow({ label, picture, tools, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const [window, setWindow] = useState<Size>({ width: 0, height: 0 });
  const [{ wanted, glides }, setState] = useState({ wanted: WHOLE_PICTURE, glides: false });
  const still = useReducedMotion();
  const fit = Math.min(window.width / picture.width, window.height / picture.height);
  const inView = (zoom: Zoom): Zoom =>
    keptInView(zoom, { width: picture.width * fit, height: picture.height * fit }, window);
  // The picture sticks to a finger, and glides after a tap.
  const change = (to: (zoom: Zoom) => Zoom, glides = false): void =>
    setState(({ wanted }) => ({ wanted: inView(to(wanted)), glides }));
  const fromMiddle = (x: number, y: number): Offset => ({ x: x - window.width / 2, y: y - window.height / 2 });
  const { factor, x, y } = inView(wanted);

  const drag = Gesture.Pan()
    .runOnJS(true)
    // One finger on the whole picture scrolls the page. Disabling the gesture would let a browser take the pinch.
    .minPointers(factor > 1 ? 1 : 2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => change((zoom) => ({ ...zoom, x: zoom.x + changeX, y: zoom.y + changeY })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      change((zoom) => zoomedBy(zoom, scaleChange, fromMiddle(focalX, focalY))),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart((tap) =>
      change(
        (zoom) => (zoom.factor > 1 ? WHOLE_PICTURE : zoomedBy(zoom, DOUBLE_TAP_FACTOR, fromMiddle(tap.x, tap.y))),
        true,
      ),
    );

  const placed = {
    left: (window.width - picture.width) / 2,
    top: (window.height - picture.height) / 2,
    transform: [{ translateX: x }, { translateY: y }, { scale: fit * factor }],
    transitionProperty: "transform" as const,
    transitionDuration: glides && !still ? GLIDE_MS : 0,
  };
  const zoomButton = (
    icon: "magnify-plus-outline" | "magnify-minus-outline",
    name: string,
    step: number,
  ): ReactNode => (
    <GlyphButton
      icon={icon}
      label={name}
      color={colors.primary}
      onPress={() => change((zoom) => zoomedBy(zoom, step), true)}
    />
  );
  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), doubleTap)}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => setWindow({ width: layout.width, height: layout.height })}
          style={styles.window}
        >
          {fit > 0 && (
            <Animated.View aria-hidden style={[styles.picture, picture, placed]}>
              {children}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.tools}>
        <View style={styles.grow}>{tools}</View>
        {zoomButton("magnify-minus-outline", t("common.zoomOut"), 1 / BUTTON_STEP)}
        {zoomButton("magnify-plus-outline", t("common.zoomIn"), BUTTON_STEP)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  window: { flexGrow: 1, minHeight: 280, overflow: "hidden" },
  picture: { position: "absolute", pointerEvents: "none" },
  tools: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  grow: { flex: 1 },
});
