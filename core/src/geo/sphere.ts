export interface LatLon {
  lat: number;
  lon: number;
}

/** West, south, east, north, as in GeoJSON. */
export type Bounds = [number, number, number, number];

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The haversine distance. */
export function metresBetween(a: LatLon, b: LatLon): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, north * north + narrowing * east * east)));
}

/** The flat-earth projection: a degree of longitude is this long, and one of latitude `METRES_PER_DEGREE`. */
export function metresPerLonAt(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The point a share of the way from `a` to `b`; good for legs of a few kilometres. */
export function pointBetween(a: LatLon, b: LatLon, share: number): LatLon {
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

export function offsetBy(point: LatLon, northM: number, eastM: number): LatLon {
  return {
    lat: point.lat + northM / METRES_PER_DEGREE,
    lon: point.lon + eastM / metresPerLonAt(point.lat),
  };
}

export function boundsOf(points: Iterable<LatLon>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

/** About a metre: enough for a line that is stored or sent. */
export function roundedPoint({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 };
}

export function nearestFirst<Point extends LatLon>(points: readonly Point[], from: LatLon): Point[] {
  return [...points].sort((a, b) => metresBetween(from, a) - metresBetween(from, b));
}
