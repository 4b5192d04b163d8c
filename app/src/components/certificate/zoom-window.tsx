import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { Offset, Size } from "@/utils/camera";
import { IconButton } from "../common/icon";

/** A picture's magnification, and how far its middle lies from the window's. */
interface Zoom extends Offset {
  factor: number;
}

const CLOSEST_FACTOR = 5;
const BUTTON_STEP = 1.8;
const DOUBLE_TAP_FACTOR = 3;
const GLIDE_MS = 180;

/** Stops the picture from being dragged out of the window. `picture` is its size before zooming. */
function keptInView({ factor, x, y }: Zoom, picture: Size, window: Size): Zoom {
  "worklet";
  const limited = (shift: number, side: keyof Size): number => {
    const slack = Math.max(0, (picture[side] * factor - window[side]) / 2);
    return Math.min(slack, Math.max(-slack, shift));
  };
  return { factor, x: limited(x, "width"), y: limited(y, "height") };
}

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
  // Shared with the UI thread, so that a gesture renders nothing. The picture sticks to a finger, and glides after a tap.
  const zoom = useSharedValue({ factor: 1, x: 0, y: 0, glides: false });
  const [zoomedIn, setZoomedIn] = useState(false);
  useAnimatedReaction(
    () => zoom.get().factor > 1,
    (now, before) => now !== before && scheduleOnRN(setZoomedIn, now),
  );
  const fit = Math.min(window.width / picture.width, window.height / picture.height);
  const fitted = { width: picture.width * fit, height: picture.height * fit };

  /** Keeps still what lies at `focus` in the window. */
  const zoomBy = (step: number, focus: Offset, glides: boolean): void => {
    "worklet";
    const from = keptInView(zoom.get(), fitted, window);
    const factor = Math.min(CLOSEST_FACTOR, Math.max(1, from.factor * step));
    const around = (shift: number, still: number): number => still + ((shift - still) * factor) / from.factor;
    const x = around(from.x, focus.x - window.width / 2);
    zoom.set({ factor, x, y: around(from.y, focus.y - window.height / 2), glides });
  };
  const drag = Gesture.Pan()
    // One finger on the whole picture scrolls the page. Disabling the gesture would let a browser take the pinch.
    .minPointers(zoomedIn ? 1 : 2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { factor, x, y } = keptInView(zoom.get(), fitted, window);
      zoom.set({ factor, x: x + changeX, y: y + changeY, glides: false });
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX: x, focalY: y }) =>
    zoomBy(scaleChange, { x, y }, false),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((tap) => zoomBy(zoom.get().factor > 1 ? 0 : DOUBLE_TAP_FACTOR, tap, true));

  const centred = { left: (window.width - picture.width) / 2, top: (window.height - picture.height) / 2 };
  const zoomed = useAnimatedStyle(() => {
    const { factor, x, y } = keptInView(zoom.get(), fitted, window);
    const to = (value: number): number => (zoom.get().glides ? withTiming(value, { duration: GLIDE_MS }) : value);
    return { transform: [{ translateX: to(x) }, { translateY: to(y) }, { scale: to(fit * factor) }] };
  });
  const zoomButton = (icon: IconName, name: string, step: number): ReactNode => (
    <IconButton
      icon={icon}
      label={name}
      color={colors.primary}
      onPress={() => zoomBy(step, { x: window.width / 2, y: window.height / 2 }, true)}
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
          <Animated.View aria-hidden style={[styles.picture, picture, centred, zoomed]}>
            {fit > 0 && children}
          </Animated.View>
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
