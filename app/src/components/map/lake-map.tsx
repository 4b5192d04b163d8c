import { type Bounds, boundsOf, type LatLon } from "@lake-trail/core/geo";
import type { Lake, Place } from "@lake-trail/core/lakes";
import { type ReactElement, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTrailTheme } from "@/constants/theme";
import { useCamera } from "@/hooks/map/useCamera";
import type { Size } from "@/utils/camera";
import { DrawnSurface } from "./drawn-surface";
import { GoogleSurface } from "./google-surface";
import { MapControls } from "./map-controls";
import { MapLegend } from "./map-legend";
import { type MapLine, type MapPin, routeLines } from "./model";
import { usePlacePins } from "./place-pins";

const Surface = GoogleSurface ?? DrawnSurface;
/** On a shorter map the buttons would hide what it shows. */
const MIN_HEIGHT_FOR_CONTROLS = 132;

const isBridge = ({ kind, dashed }: MapLine): boolean => kind === "path" && dashed === true;

/** A casing lifts the route off the ground, and keeps what lies under a dashed line from filling its gaps. */
function withCasing(line: MapLine): MapLine[] {
  const { id, kind, points, dashed } = line;
  const cased = dashed || kind === "route" || kind === "ahead";
  return cased ? [{ id: `under-${id}`, kind, points, casing: true }, line] : [line];
}

export interface LakeMapProps {
  lake: Lake;
  /** Drawn over the circuit, in this order. */
  lines?: readonly MapLine[];
  /** A new array redraws the pins and the towns' names, so memoise it on a map that follows. */
  pins?: readonly MapPin[];
  /** Shown as pins and clusters. Memoise it too. */
  places?: readonly Place[];
  /** A place was pressed, or a cluster that zooming cannot part. */
  onOpenPlaces?: (places: Place[]) => void;
  position?: LatLon | null;
  /** The direction of travel, as a bearing. */
  heading?: number | null;
  /** The point of the route to lead `position` back to. */
  wayBack?: LatLon | null;
  /** Starts by following `position`, at so many metres a point. */
  followZoom?: number;
  /** What to show, the whole lake by default. A new array moves the map there, so memoise it. */
  frame?: Bounds;
  /** A picture that takes no gestures, for use inside a scrolling page. */
  still?: boolean;
  onPress?: (point: LatLon) => void;
  /** It fills its parent unless given a height. */
  style?: StyleProp<ViewStyle>;
}

/** The app's one map: Google's where the build has a key, otherwise drawn on a blank base. */
export function LakeMap({ style, ...props }: LakeMapProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size | null>(null);
  const frame = useRef<View>(null);
  const resize = ({ width, height }: Size): void =>
    setSize((old) => {
      // A screen that another one covers is laid out with no size; the map keeps its last.
      if (!width || !height) return old;
      return old && Math.abs(old.width - width) < 1 && Math.abs(old.height - height) < 1 ? old : { width, height };
    });
  // `onLayout` comes only after an empty frame has been painted. Jest's views cannot be measured.
  useLayoutEffect(() => {
    const box = frame.current?.getBoundingClientRect?.();
    if (box) resize(box);
  }, []);
  return (
    <View
      ref={frame}
      role="group"
      aria-label={t("map.of", { lake: t(`common.lakes.${props.lake.id}`) })}
      style={[styles.frame, { backgroundColor: useTrailTheme().map.land }, style]}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap(props: Omit<LakeMapProps, "style"> & { size: Size }): ReactElement {
  const { lake, size, lines = [], position, heading, wayBack, followZoom, frame, still, onPress } = props;
  const circuit = useMemo(() => routeLines(lake.waypoints), [lake.waypoints]);
  const wholeLake = useMemo(() => boundsOf(lake.waypoints), [lake.waypoints]);
  const followed = position && { position, heading, wayBack };
  const control = useCamera({ size, wholeLake, frame, followZoom, followed });
  const { camera } = control;
  // On the move, the whole lake is opened to see how far round one is, which clusters would hide.
  const places = followZoom && control.showsWholeLake ? undefined : props.places;
  const placePins = usePlacePins({ lake, size, control, places, onOpen: props.onOpenPlaces });
  const pins = useMemo(() => [...placePins, ...(props.pins ?? [])], [placePins, props.pins]);

  const back: MapLine = {
    id: "way-back",
    kind: "wayBack",
    dashed: true,
    points: position && wayBack ? [wayBack, position] : [],
  };
  // Google's map on iOS keeps showing a line whose points are taken away, so such a line is unmounted.
  const drawable = [...circuit, ...lines, back].filter((line) => line.points.length > 1).flatMap(withCasing);
  return (
    <>
      <Surface
        {...{ lake, size, camera, pins, position, heading, still, onPress }}
        lines={drawable}
        onMove={control.move}
      />
      <MapLegend {...{ lake, camera, size }} hasBridges={lines.some(isBridge)} onGoogle={GoogleSurface !== null} />
      {!still && size.height >= MIN_HEIGHT_FOR_CONTROLS && (
        <MapControls control={control} canFollow={Boolean(position)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: "hidden" },
});
