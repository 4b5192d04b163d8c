import { type Bounds, boundsOf, type LatLon } from "@lake-trail/core/geo";
import type { Lake } from "@lake-trail/core/lakes";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTrailTheme } from "@/constants/theme";
import { useCamera } from "@/hooks/map/useCamera";
import { type Camera, cameraShowing, type Size } from "@/utils/camera";
import { DrawnSurface } from "./drawn-surface";
import { GoogleSurface } from "./google-surface";
import { MapControls } from "./map-controls";
import { MapLegend } from "./map-legend";
import { type MapLine, type MapPin, routeLines } from "./model";

const Surface = GoogleSurface ?? DrawnSurface;
/** On a shorter map the buttons would hide what it shows. */
const MIN_HEIGHT_FOR_CONTROLS = 132;
const CAMERA_IDLE_MS = 120;

const isBridge = ({ kind, dashed }: MapLine): boolean => kind === "path" && dashed === true;

/** A bridge mostly lies on the route, which would fill the gaps between its dashes. */
function withBacking(line: MapLine): MapLine[] {
  return isBridge(line) ? [{ id: `under-${line.id}`, kind: "land", points: line.points }, line] : [line];
}

interface Props {
  lake: Lake;
  /** Drawn over the circuit, in this order. */
  lines?: readonly MapLine[];
  pins?: readonly MapPin[];
  position?: LatLon | null;
  /** Starts by following `position`. */
  follow?: boolean;
  /** What to show, the whole lake by default. A new array moves the map there, so memoise it. */
  frame?: Bounds;
  /** A picture that takes no gestures, for use inside a scrolling page. */
  still?: boolean;
  onPress?: (point: LatLon) => void;
  /** Called when the map has come to rest. */
  onCameraIdle?: (view: { camera: Camera; size: Size }) => void;
  /** It fills its parent unless given a height. */
  style?: StyleProp<ViewStyle>;
}

/** The app's one map: Google's where the build has a key, otherwise drawn on a blank base. */
export function LakeMap({ style, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label={t("map.of", { lake: t(`common.lakes.${props.lake.id}`) })}
      style={[styles.frame, { backgroundColor: useTrailTheme().map.land }, style]}
      // A screen that another one covers is laid out with no size; the map keeps its last.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap(props: Omit<Props, "style"> & { size: Size }): ReactElement {
  const { lake, size, lines = [], pins = [], position, follow, frame, still, onPress, onCameraIdle } = props;
  const circuit = useMemo(() => routeLines(lake.waypoints), [lake.waypoints]);
  const wholeLake = useMemo(() => boundsOf(lake.waypoints), [lake.waypoints]);
  const control = useCamera({ size, frame: frame ?? wholeLake, position, follow });
  const { camera } = control;
  const { dark } = useTrailTheme();

  // A map that has only just appeared is at rest already.
  const [firstCamera] = useState(camera);
  useEffect(() => {
    if (!onCameraIdle) return;
    const timer = setTimeout(() => onCameraIdle({ camera, size }), camera === firstCamera ? 0 : CAMERA_IDLE_MS);
    return () => clearTimeout(timer);
  }, [camera, firstCamera, size, onCameraIdle]);

  // Google's map on iOS keeps showing a line whose points are taken away, so such a line is unmounted.
  const drawable = [...circuit, ...lines.flatMap(withBacking)].filter((line) => line.points.length > 1);
  return (
    <>
      {/* Android fixes a map's theme when it creates it. */}
      <Surface
        key={String(dark)}
        {...{ lake, size, camera, pins, position, still, onPress }}
        lines={drawable}
        onMove={control.move}
      />
      <MapLegend lake={lake} hasBridges={lines.some(isBridge)} />
      {!still && size.height >= MIN_HEIGHT_FOR_CONTROLS && (
        <MapControls
          control={control}
          canFollow={Boolean(position)}
          onWholeLake={() => control.move(() => cameraShowing(wholeLake, size))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: "hidden" },
});
