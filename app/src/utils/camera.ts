import { type Bounds, type LatLon, METRES_PER_DEGREE, metresPerLonAt, offsetBy } from "@lake-trail/core/geo";

export interface Camera extends LatLon {
  metresPerPoint: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Right of and below an origin. */
export interface Offset {
  x: number;
  y: number;
}

const CLOSEST_METRES_PER_POINT = 0.5;
const FARTHEST_METRES_PER_POINT = 1000;
/** A short track is still shown with its surroundings. */
const CLOSEST_FIT_METRES_PER_POINT = 1.5;
const FIT_MARGIN = 36;

/** A flat projection, true to scale near `origin`, which is all that a lake needs. */
export function metresFrom(origin: LatLon, point: LatLon): Offset {
  return {
    x: (point.lon - origin.lon) * metresPerLonAt(origin.lat),
    y: (origin.lat - point.lat) * METRES_PER_DEGREE,
  };
}

export function cameraShowing([west, south, east, north]: Bounds, { width, height }: Size): Camera {
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const corner = metresFrom(centre, { lat: south, lon: east });
  const room = (side: number): number => Math.max(side / 2 - FIT_MARGIN, side / 4);
  const metresPerPoint = Math.max(corner.x / room(width), corner.y / room(height), CLOSEST_FIT_METRES_PER_POINT);
  return { ...centre, metresPerPoint };
}

/** The place that lies so many points from the middle of the view. */
export function placeAt(camera: Camera, { x, y }: Offset): LatLon {
  return offsetBy(camera, -y * camera.metresPerPoint, x * camera.metresPerPoint);
}

export function boundsInView(camera: Camera, { width, height }: Size): Bounds {
  const southWest = placeAt(camera, { x: -width / 2, y: height / 2 });
  const northEast = placeAt(camera, { x: width / 2, y: -height / 2 });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function isWithin([west, south, east, north]: Bounds, { lat, lon }: LatLon): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function panned(camera: Camera, drag: Offset): Camera {
  return { ...camera, ...placeAt(camera, { x: -drag.x, y: -drag.y }) };
}

/** Zooms in by `factor`, keeping still what lies at `focus` from the middle. */
export function zoomed(camera: Camera, factor: number, focus: Offset = { x: 0, y: 0 }): Camera {
  const wanted = camera.metresPerPoint / factor;
  const metresPerPoint = Math.min(FARTHEST_METRES_PER_POINT, Math.max(CLOSEST_METRES_PER_POINT, wanted));
  return panned({ ...placeAt(camera, focus), metresPerPoint }, focus);
}
