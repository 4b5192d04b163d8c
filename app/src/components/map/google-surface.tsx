import type { LatLon } from "@lake-trail/core/geo";
import Constants from "expo-constants";
import {
  type ComponentType,
  memo,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE, type Region } from "react-native-maps";
import { useTrailTheme } from "@/constants/theme";
import { boundsInView, type Camera, metresFrom, type Size } from "@/utils/camera";
import { PinMark, PositionMark } from "./map-marks";
import { DASH_PATTERN, LINE_WIDTHS, type MapLine, type SurfaceProps } from "./model";

/** A marker that tracks its view is redrawn without end, so it stops once its face has had time to draw. */
const MARKER_DRAW_MS = 500;
const CAMERA_MOVE_MS = 300;

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

function regionOf(camera: Camera, size: Size): Region {
  const [west, south, east, north] = boundsInView(camera, size);
  return { ...toLatLng(camera), latitudeDelta: north - south, longitudeDelta: east - west };
}

function cameraOf({ latitude: lat, longitude: lon, longitudeDelta }: Region, { width }: Size): Camera {
  return { lat, lon, metresPerPoint: metresFrom({ lat, lon }, { lat, lon: lon + longitudeDelta }).x / width };
}

const GoogleLine = memo(function GoogleLine({ kind, points, dashed, order }: MapLine & { order: number }) {
  return (
    <Polyline
      coordinates={useMemo(() => points.map(toLatLng), [points])}
      strokeColor={useTrailTheme().map[kind]}
      strokeWidth={LINE_WIDTHS[kind]}
      lineDashPattern={dashed ? DASH_PATTERN : undefined}
      zIndex={order}
    />
  );
});

function GoogleMark(props: { at: LatLon; label: string; onPress?: () => void; children: ReactNode }): ReactElement {
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(props.at)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={props.label}
      tracksViewChanges={drawing}
      onPress={props.onPress}
    >
      {props.children}
    </Marker>
  );
}

function GoogleMap({ size, camera, lines, pins, position, still, onMove, onPress }: SurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useTrailTheme();
  const map = useRef<MapView>(null);
  const reported = useRef<Camera | null>(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Where the user left the map, it already is.
    if (ready && camera !== reported.current) map.current?.animateToRegion(regionOf(camera, size), CAMERA_MOVE_MS);
  }, [ready, camera, size]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(camera, size)}
      userInterfaceStyle={dark ? "dark" : "light"}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!isGesture) return;
        const moved = (reported.current = cameraOf(region, size));
        onMove(() => moved);
      }}
    >
      {lines.map((line, order) => (
        <GoogleLine key={line.id} {...line} order={order} />
      ))}
      {pins.map((pin) => (
        <GoogleMark key={`${pin.id} ${pin.face} ${dark}`} at={pin} label={pin.label} onPress={pin.onPress}>
          <PinMark face={pin.face} />
        </GoogleMark>
      ))}
      {position && (
        <GoogleMark key={`position ${dark}`} at={position} label={t("map.position")}>
          <PositionMark />
        </GoogleMark>
      )}
    </MapView>
  );
}

/** Null in a build with no key for this platform: mounting the map there crashes Android. */
export const GoogleSurface: ComponentType<SurfaceProps> | null = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]
  ? GoogleMap
  : null;
