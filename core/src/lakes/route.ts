import { type LatLon, metresBetween, pointBetween } from "../geo";
import type { Lake, Waypoint } from "./lake";

const TARGET_STEP_M = 10;

/**
 * A lake's ring, resampled to equal steps. Step `i` runs from vertex `i` to vertex `i + 1`, and the last one back to
 * vertex 0, so a count of steps is an exact share of the line.
 */
export interface Route {
  lake: Lake;
  stepCount: number;
  stepM: number;
  lats: Float64Array;
  lons: Float64Array;
  /** For each vertex, the index of the waypoint whose leg it lies on. */
  legs: Uint32Array;
}

/** Steps `fromIndex` up to but not including `toIndex`. It never crosses the seam: `fromIndex < toIndex <= stepCount`. */
export interface RouteSpan {
  fromIndex: number;
  toIndex: number;
}

const routes = new WeakMap<Waypoint[], Route>();

/** Built on first use and kept, so callers need no cache of their own. */
export function routeOf(lake: Lake): Route {
  const route = routes.get(lake.waypoints) ?? resample(lake);
  routes.set(lake.waypoints, route);
  return route;
}

export function vertexAt(route: Route, index: number): LatLon {
  const wrapped = index % route.stepCount;
  return { lat: route.lats[wrapped], lon: route.lons[wrapped] };
}

function resample(lake: Lake): Route {
  const corners = lake.waypoints;
  const after = (leg: number): Waypoint => corners[(leg + 1) % corners.length];
  const legLengths = corners.map((corner, leg) => metresBetween(corner, after(leg)));
  const lengthM = legLengths.reduce((sum, metres) => sum + metres, 0);
  const stepCount = Math.round(lengthM / TARGET_STEP_M);
  const stepM = lengthM / stepCount;
  const lats = new Float64Array(stepCount);
  const lons = new Float64Array(stepCount);
  const legs = new Uint32Array(stepCount);

  for (let index = 0, leg = 0, legStartM = 0; index < stepCount; index++) {
    while (index * stepM >= legStartM + legLengths[leg]) legStartM += legLengths[leg++];
    const vertex = pointBetween(corners[leg], after(leg), (index * stepM - legStartM) / legLengths[leg]);
    lats[index] = vertex.lat;
    lons[index] = vertex.lon;
    legs[index] = leg;
  }
  return { lake, stepCount, stepM, lats, lons, legs };
}

/** The steps from one vertex to another by the shorter way round: negative against the route's direction. */
export function shorterArc({ stepCount }: Route, fromIndex: number, toIndex: number): number {
  const ahead = (toIndex - fromIndex + stepCount) % stepCount;
  return ahead > stepCount / 2 ? ahead - stepCount : ahead;
}
