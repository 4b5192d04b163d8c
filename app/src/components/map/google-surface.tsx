import type { LatLon } from "@lake-trail/core/geo";
import { useIsFocused } from "@react-navigation/native";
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
import { PixelRatio, Platform, StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE, type Region } from "react-native-maps";
import { useTrailTheme } from "@/constants/theme";
import { boundsInView, type Camera, metresFrom, type Size } from "@/utils/camera";
import { PinMark, PositionMark } from "./map-marks";
import { type MapLine, type MapPin, strokeOf, type SurfaceProps } from "./model";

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

interface LineProps extends MapLine {
  order: number;
  /** One point in the unit of a dash pattern. Unset for a solid line, so that zooming leaves it alone. */
  dashScale?: number;
}

const GoogleLine = memo(function GoogleLine({ points, dashScale = 1, order, ...line }: LineProps) {
  const { color, width, dashes } = strokeOf(line, useTrailTheme().map);
  return (
    <Polyline
      coordinates={useMemo(() => points.map(toLatLng), [points])}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashes?.map((length) => length * dashScale)}
      // With round caps, Android draws each dash as a dot.
      lineCap={dashes ? "butt" : "round"}
      zIndex={order}
    />
  );
});

interface MarkProps {
  at: LatLon;
  label: string;
  /** Changes whenever the children look different. */
  look: string;
  onTop?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

function GoogleMark({ at, label, look, onTop, onPress, children }: MarkProps): ReactElement {
  const [drawn, setDrawn] = useState<string>();
  if (drawn !== undefined && drawn !== look) setDrawn(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(look), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker
      coordinate={toLatLng(at)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={label}
      tracksViewChanges={drawn !== look}
      zIndex={onTop ? 1 : 0}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

const GooglePin = memo(function GooglePin({ pin }: { pin: MapPin }) {
  return (
    <GoogleMark at={pin} label={pin.label} look={String(pin.face)} onPress={pin.onPress}>
      <PinMark face={pin.face} />
    </GoogleMark>
  );
});

function GoogleMap({
  size,
  camera,
  lines,
  pins,
  position,
  heading,
  still,
  onMove,
  onPress,
}: SurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useTrailTheme();
  const map = useRef<MapView>(null);
  const reported = useRef<Camera | null>(null);
  const [ready, setReady] = useState(false);
  // Google's map measures dashes in metres on iOS, and in pixels on Android.
  const dashScale = Platform.OS === "ios" ? camera.metresPerPoint : PixelRatio.get();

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
      {/* A native line never gives up its dash pattern, so one that turns solid is a new line. */}
      {lines.map((line, order) => (
        <GoogleLine
          key={`${line.id} ${line.dashed}`}
          {...line}
          order={order}
          dashScale={line.dashed ? dashScale : undefined}
        />
      ))}
      {pins.map((pin) => (
        <GooglePin key={pin.id} pin={pin} />
      ))}
      {position && (
        <GoogleMark onTop at={position} label={t("map.position")} look={String(heading)}>
          <PositionMark heading={heading} />
        </GoogleMark>
      )}
    </MapView>
  );
}

/** On Android a map that is covered before it is ready never draws its lines, and a map keeps its first theme. */
function FocusedMap(props: SurfaceProps): ReactNode {
  const { dark } = useTrailTheme();
  return useIsFocused() && <GoogleMap key={String(dark)} {...props} />;
}

/** Null in a build with no key for this platform: mounting the map there crashes Android. */
export const GoogleSurface: ComponentType<SurfaceProps> | null = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]
  ? FocusedMap
  : null;
