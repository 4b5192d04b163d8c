import {
  type Bounds,
  boundsOf,
  type LatLon,
  METRES_PER_DEGREE,
  metresPerLonAt,
  offsetBy,
  RADIANS_PER_DEGREE,
} from "@lake-trail/core/geo";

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
/** A following map looks this share of its shorter side ahead of the position. */
const LOOK_AHEAD = 0.2;
/** A following map stays put until what it looks at leaves this middle share of it, so most fixes move nothing. */
const FOLLOW_SLACK = 0.3;
/** A map that must show two points zooms out by this much more than they need, so that they can move a while. */
const ZOOM_SLACK = 1.3;
const LONGEST_SCALE_BAR = 100;
/** Parting two pins may push one onto a third, so it is done a few times. */
const SPREAD_ROUNDS = 4;

/** From the middle of a view's side to its margin. */
const roomIn = (side: number): number => Math.max(side / 2 - FIT_MARGIN, side / 4);

/** A flat projection, true to scale near `origin`, which is all that a lake needs. */
export function metresFrom(origin: LatLon, point: LatLon): Offset {
  return {
    x: (point.lon - origin.lon) * metresPerLonAt(origin.lat),
    y: (origin.lat - point.lat) * METRES_PER_DEGREE,
  };
}

/** In degrees clockwise from north, from 0 up to 360. */
export function bearingTo(from: LatLon, to: LatLon): number {
  const { x, y } = metresFrom(from, to);
  return (Math.atan2(x, -y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Gives a point's place in the view. Lines are projected once, from `origin`, and what stands on them must agree. */
export function projection(origin: LatLon, camera: Camera, { width, height }: Size): (point: LatLon) => Offset {
  const perLon = metresPerLonAt(origin.lat) / camera.metresPerPoint;
  const perLat = METRES_PER_DEGREE / camera.metresPerPoint;
  return ({ lat, lon }) => ({
    x: width / 2 + (lon - camera.lon) * perLon,
    y: height / 2 + (camera.lat - lat) * perLat,
  });
}

export function cameraShowing([west, south, east, north]: Bounds, { width, height }: Size): Camera {
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const corner = metresFrom(centre, { lat: south, lon: east });
  const metresPerPoint = Math.max(corner.x / roomIn(width), corner.y / roomIn(height), CLOSEST_FIT_METRES_PER_POINT);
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

export interface Followed {
  position: LatLon;
  /** The direction of travel, as a bearing. */
  heading?: number | null;
  /** The nearest point of the route, while the position is off it. */
  wayBack?: LatLon | null;
}

/** Keeps the position in view with what is ahead of it, or else with the way back. It is `camera` while that will do. */
export function cameraFollowing(camera: Camera | null, followed: Followed, size: Size, metresPerPoint: number): Camera {
  const { position, heading = null, wayBack } = followed;
  if (wayBack) {
    const fit = cameraShowing(boundsOf([position, wayBack]), size);
    // Closer in than usual, or the position's mark would hide a short way back.
    const wanted = { ...fit, metresPerPoint: Math.max(metresPerPoint / 2, fit.metresPerPoint * ZOOM_SLACK) };
    if (!camera || camera.metresPerPoint > wanted.metresPerPoint * ZOOM_SLACK) return wanted;
    const inner = boundsInView(camera, { width: 2 * roomIn(size.width), height: 2 * roomIn(size.height) });
    return isWithin(inner, position) && isWithin(inner, wayBack) ? camera : wanted;
  }

  const aheadM = heading === null ? 0 : LOOK_AHEAD * Math.min(size.width, size.height) * metresPerPoint;
  const radians = (heading ?? 0) * RADIANS_PER_DEGREE;
  const aim = offsetBy(position, aheadM * Math.cos(radians), aheadM * Math.sin(radians));
  const middle = { width: size.width * FOLLOW_SLACK, height: size.height * FOLLOW_SLACK };
  const willDo = camera?.metresPerPoint === metresPerPoint && isWithin(boundsInView(camera, middle), aim);
  return willDo ? camera : { ...aim, metresPerPoint };
}

/** The longest round distance that a scale bar has room for: 1, 2 or 5 times a power of ten metres. */
export function scaleBarM(metresPerPoint: number): number {
  const mostM = LONGEST_SCALE_BAR * metresPerPoint;
  const power = 10 ** Math.floor(Math.log10(mostM));
  return power * ([5, 2].find((digit) => digit * power <= mostM) ?? 1);
}

/** Moves points that are closer than `gapM` away from each other, so that their pins can be told apart and pressed. */
export function spreadApart(points: readonly LatLon[], gapM: number): LatLon[] {
  const spots = points.map((point) => metresFrom(points[0], point));
  for (let round = 0; round < SPREAD_ROUNDS; round++) {
    spots.forEach((a, index) => {
      for (const b of spots.slice(0, index)) {
        const pushM = (gapM - Math.hypot(a.x - b.x, a.y - b.y)) / 2;
        if (pushM <= 0) continue;
        const angle = Math.atan2(a.y - b.y, a.x - b.x);
        const [x, y] = [pushM * Math.cos(angle), pushM * Math.sin(angle)];
        [a.x, a.y, b.x, b.y] = [a.x + x, a.y + y, b.x - x, b.y - y];
      }
    });
  }
  return spots.map(({ x, y }) => offsetBy(points[0], -y, x));
}
