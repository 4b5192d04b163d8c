import type { LatLon } from "@lake-trail/core/geo";

export function watchPosition(onPosition: (position: LatLon) => void): () => void {
  const id = navigator.geolocation.watchPosition(({ coords }) =>
    onPosition({ lat: coords.latitude, lon: coords.longitude }),
  );
  return () => navigator.geolocation.clearWatch(id);
}
