import type { LatLon } from "@lake-trail/core/geo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { G } from "react-native-svg";
import { metresFrom, type Offset, panned, placeAt, zoomed } from "@/utils/camera";
import { DrawnLake, DrawnLine } from "./drawn-lines";
import { MARK_SIDE, PinMark, PositionMark } from "./map-marks";
import type { SurfaceProps } from "./model";
import { TownLabels } from "./town-labels";

/** Scrolling a mouse wheel by this many pixels doubles the zoom. */
const WHEEL_PIXELS_PER_DOUBLING = 300;

/** The map without tiles: in a browser, or in a build with no Google Maps key. */
export function DrawnSurface(props: SurfaceProps): ReactElement {
  const { lake, size, camera, lines, pins, position, still, onMove, onPress } = props;
  const { t } = useTranslation();
  const origin = lake.waypoints[0];
  const centre = metresFrom(origin, camera);
  const scale = 1 / camera.metresPerPoint;
  const shift = { x: size.width / 2 - centre.x * scale, y: size.height / 2 - centre.y * scale };

  const toView = (point: LatLon): Offset => {
    const { x, y } = metresFrom(origin, point);
    return { x: shift.x + x * scale, y: shift.y + y * scale };
  };
  const fromMiddle = (x: number, y: number): Offset => ({ x: x - size.width / 2, y: y - size.height / 2 });
  const placed = (point: LatLon): ViewStyle => {
    const { x, y } = toView(point);
    return { position: "absolute", left: x - MARK_SIDE / 2, top: y - MARK_SIDE / 2 };
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onMove((from) => panned(from, { x: changeX, y: changeY })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onMove((from) => zoomed(from, scaleChange, fromMiddle(focalX, focalY))),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onPress?.(placeAt(camera, fromMiddle(x, y))));
  // Only a browser sends this, so React Native's types do not know it.
  const wheel = {
    onWheel: ({ deltaY }: WheelEvent) => onMove((from) => zoomed(from, 2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING))),
  };

  const base = (
    <View collapsable={false} style={StyleSheet.absoluteFill} {...(!still && wheel)}>
      <Svg aria-hidden {...size}>
        <G transform={`translate(${shift.x} ${shift.y}) scale(${scale})`}>
          <DrawnLake origin={origin} ring={lake.waypoints} />
          {lines.map((line) => (
            <DrawnLine key={line.id} {...line} origin={origin} metresPerPoint={camera.metresPerPoint} />
          ))}
        </G>
      </Svg>
      <TownLabels lake={lake} size={size} marks={position ? [...pins, position] : pins} still={still} toView={toView} />
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role={pin.onPress ? "button" : "img"}
          aria-label={pin.label}
          disabled={!pin.onPress}
          onPress={pin.onPress}
          style={({ pressed }) => [placed(pin), pressed && styles.pressed]}
        >
          <PinMark face={pin.face} />
        </Pressable>
      ))}
      {position && (
        <View role="img" aria-label={t("map.position")} style={[placed(position), styles.untouchable]}>
          <PositionMark />
        </View>
      )}
    </View>
  );
  if (still) return base;
  const moves = Gesture.Simultaneous(pan, pinch);
  return <GestureDetector gesture={onPress ? Gesture.Race(moves, tap) : moves}>{base}</GestureDetector>;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  untouchable: { pointerEvents: "none" },
});
