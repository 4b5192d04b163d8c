import type { LatLon } from "@lake-trail/core/geo";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { G, Path } from "react-native-svg";
import { useTrailTheme } from "@/constants/theme";
import { type Offset, panned, placeAt, projection, scaleBarM, zoomed } from "@/utils/camera";
import { DrawnLake, DrawnLand, DrawnLine } from "./drawn-lines";
import { MARK_SIDE, PinMark, PositionMark } from "./map-marks";
import type { SurfaceProps } from "./model";
import { TownLabels } from "./town-labels";

/** Scrolling a mouse wheel by this many pixels doubles the zoom. */
const WHEEL_PIXELS_PER_DOUBLING = 300;

type Viewport = Pick<SurfaceProps, "lake" | "size" | "camera">;

const inView = ({ lake, camera, size }: Viewport, point: LatLon): Offset =>
  projection(lake.waypoints[0], camera, size)(point);

function markAt(view: Viewport, point: LatLon): ViewStyle {
  const { x, y } = inView(view, point);
  return { position: "absolute", left: x - MARK_SIDE / 2, top: y - MARK_SIDE / 2 };
}

/** The transform from metres, counted from the route's first corner, to the view. */
function fromMetres(view: Viewport): string {
  const { x, y } = inView(view, view.lake.waypoints[0]);
  return `translate(${x} ${y}) scale(${1 / view.camera.metresPerPoint})`;
}

/** Squares of the scale bar's length, which give distance and movement to land with nothing else on it. */
function gridOf(view: Viewport): string {
  const { lake, camera, size } = view;
  const step = scaleBarM(camera.metresPerPoint) / camera.metresPerPoint;
  const { x, y } = inView(view, lake.waypoints[0]);
  const across = (through: number, side: number): number[] =>
    Array.from({ length: Math.ceil(side / step) + 1 }, (_, index) => Math.round((through % step) + index * step) + 0.5);
  return [
    ...across(x, size.width).map((at) => `M${at} 0V${size.height}`),
    ...across(y, size.height).map((at) => `M0 ${at}H${size.width}`),
  ].join("");
}

/** A picture of its own: a phone paints a whole SVG again when any line in it changes, as one does with each fix. */
const Ground = memo(function Ground(view: Viewport): ReactElement {
  const { lake, camera, size } = view;
  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
      <Path d={gridOf(view)} stroke={useTrailTheme().map.grid} />
      <G transform={fromMetres(view)}>
        <DrawnLand lake={lake} metresPerPoint={camera.metresPerPoint} />
        <DrawnLake origin={lake.waypoints[0]} lakeId={lake.id} metresPerPoint={camera.metresPerPoint} />
      </G>
    </Svg>
  );
});

/** Whether a mark there keeps its icon or number whole. Nearer the edge, a cluster of 12 would read as 2. */
function isReadableAt(view: Viewport, point: LatLon): boolean {
  const { x, y } = inView(view, point);
  return Math.min(x, y, view.size.width - x, view.size.height - y) >= MARK_SIDE / 4;
}

const Pins = memo(function Pins({ pins, ...view }: Viewport & Pick<SurfaceProps, "pins">): ReactNode {
  const shown = pins.filter((pin) => !pin.onPress || isReadableAt(view, pin));
  return shown.map((pin) => (
    <Pressable
      key={pin.id}
      role={pin.onPress ? "button" : "img"}
      aria-label={pin.label}
      disabled={!pin.onPress}
      onPress={pin.onPress}
      style={({ pressed }) => [markAt(view, pin), pressed && styles.pressed]}
    >
      <PinMark face={pin.face} />
    </Pressable>
  ));
});

/** The map without tiles: in a browser, or in a build with no Google Maps key. */
export function DrawnSurface(props: SurfaceProps): ReactElement {
  const { lake, size, camera, lines, pins, position, heading, still, onMove, onPress } = props;
  const { t } = useTranslation();
  const view = { lake, size, camera };
  const fromMiddle = (x: number, y: number): Offset => ({ x: x - size.width / 2, y: y - size.height / 2 });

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
      <Ground {...view} />
      <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
        <G transform={fromMetres(view)}>
          {lines.map((line) => (
            <DrawnLine key={line.id} {...line} origin={lake.waypoints[0]} metresPerPoint={camera.metresPerPoint} />
          ))}
        </G>
      </Svg>
      <TownLabels {...view} pins={pins} still={still} />
      <Pins {...view} pins={pins} />
      {position && (
        <View role="img" aria-label={t("map.position")} style={[markAt(view, position), styles.untouchable]}>
          <PositionMark heading={heading} />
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
