import type { LatLon } from "@lake-trail/core/geo";
import { Accuracy, watchPositionAsync } from "expo-location";

/** Follows the phone for a map, on screen only and never for a recording. Returns the function that stops it. */
export function watchPosition(onPosition: (position: LatLon) => void): () => void {
  const subscription = watchPositionAsync(
    { accuracy: Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: false },
    ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
    // A map without the position is still of use.
  ).catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}
