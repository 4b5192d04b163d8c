// Google's map as react-native-maps 1.29 drives it, with the awkward parts. `googleMap` says what a phone would show.
import { NavigationContext } from "@react-navigation/native";
import { createElement, useContext, useEffect, useImperativeHandle, useRef, useState } from "react";
import { PixelRatio, Platform } from "react-native";

export const PROVIDER_GOOGLE = "google";
export const READY_MS = 200;

export const googleMap = {
  mounted: null as any,
  /** How often the app has moved the camera. */
  moves: 0,
  polylines: new Set<any>(),
  markers: new Set<any>(),

  /** From the bottom up, with dashes in points on a map of this width. */
  lines(width: number) {
    const { region, drawsChildren } = this.mounted;
    const metresPerPoint = (region.longitudeDelta * 111_195 * Math.cos((region.latitude * Math.PI) / 180)) / width;
    const unitsPerPoint = Platform.OS === "ios" ? metresPerPoint : PixelRatio.get();
    return (drawsChildren ? [...this.polylines] : [])
      .sort((a, b) => a.zIndex - b.zIndex)
      .map(({ coordinates, strokeColor, lineDashPattern, lineCap = "round" }) => ({
        points: coordinates.length,
        color: strokeColor,
        dashes:
          lineDashPattern && Platform.OS === "android" && lineCap === "round"
            ? "dots"
            : lineDashPattern?.map((length) => Math.round(length / unitsPerPoint)),
      }));
  },
};

export default function MapView({ ref, children, ...props }: any) {
  // Android takes the theme at creation only.
  const [map] = useState(() => ({ region: props.initialRegion, theme: props.userInterfaceStyle }));
  const navigation = useContext(NavigationContext);
  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      googleMap.moves++;
      Object.assign(map, { region });
    },
  }));
  useEffect(() => {
    Object.assign(map, { props }, Platform.OS === "ios" && { theme: props.userInterfaceStyle });
  });
  useEffect(() => {
    googleMap.mounted = map;
    const timer = setTimeout(() => {
      // On Android, a map that is detached before it is ready never draws its children.
      Object.assign(map, { drawsChildren: Platform.OS === "ios" || navigation!.isFocused() });
      googleMap.mounted.props.onMapReady();
    }, READY_MS);
    return () => {
      clearTimeout(timer);
      googleMap.mounted = null;
    };
  }, [map, navigation]);
  return createElement("MapView", {}, children);
}

function useEntryIn(entries: Set<object>) {
  const entry = useRef<any>({});
  useEffect(() => {
    const added = entry.current;
    entries.add(added);
    return () => void entries.delete(added);
  }, [entries]);
  return entry;
}

export function Polyline({ coordinates, lineDashPattern, ...props }: any) {
  const line = useEntryIn(googleMap.polylines);
  useEffect(() => {
    // A pattern is never cleared, and on iOS an empty array leaves the old line.
    const keepsOld = Platform.OS === "ios" && !coordinates.length && line.current.coordinates;
    Object.assign(line.current, props, lineDashPattern && { lineDashPattern }, !keepsOld && { coordinates });
  });
  return null;
}

export function Marker({ children, tracksViewChanges = true, ...props }: any) {
  const marker = useEntryIn(googleMap.markers);
  useEffect(() => {
    // The bitmap follows the children only while they are tracked.
    Object.assign(marker.current, props, { tracksViewChanges }, tracksViewChanges && { pictured: children.props });
  });
  return createElement("Marker", {}, children);
}

/** A marker's bitmap is as wide as its first view that Fabric keeps, and it drops those that only lay out. */
export function bitmapWidthOf(marker): number {
  const styleOf = ({ props }) => Object.assign({}, ...[props.style].flat(Infinity));
  const [first] = marker.findAll(
    (view) =>
      view !== marker &&
      typeof view.type === "string" &&
      (view.type !== "View" || view.props.collapsable === false || styleOf(view).backgroundColor),
  );
  return styleOf(first).width;
}
