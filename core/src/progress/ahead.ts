import { type LatLon, metresBetween } from "../geo";
import { type Route, type RouteSpan, shorterArc, stepsIn, vertexAt } from "../lakes";
import { missingSpans } from "./lines";
import { type Direction, type RoutePosition, stepsAlong, verticesNear } from "./route-position";

/** A town or a place, as seen from a position on the route. */
export interface Ahead<Item> {
  item: Item;
  /** Along the route, to where it passes nearest. */
  metres: number;
  /** From there, in a straight line. */
  offRouteM: number;
}

/** Coverage follows the user by up to this much, while the tracker makes sure of their last fixes. */
const COVERAGE_LAG_M = 300;

const turnOffsByRoute = new WeakMap<Route, WeakMap<LatLon, number[]>>();

/** Kept, since the same towns and places are asked for all day. */
function turnOffsTo(route: Route, item: LatLon): number[] {
  const known = turnOffsByRoute.get(route) ?? new WeakMap<LatLon, number[]>();
  const vertices = known.get(item) ?? verticesNear(route, item);
  turnOffsByRoute.set(route, known.set(item, vertices));
  return vertices;
}

/** Towns or places in the order in which the route passes them. Without a direction, the nearest either way come first. */
export function inOrderAhead<Item extends LatLon>(
  route: Route,
  { index, direction }: Pick<RoutePosition, "index" | "direction">,
  items: readonly Item[],
): Ahead<Item>[] {
  return items
    .map((item) => {
      const vertices = turnOffsTo(route, item);
      const offRouteM = metresBetween(item, vertexAt(route, vertices[0]));
      const steps = vertices.map((vertex) =>
        direction ? stepsAlong(route, index, vertex, direction) : Math.abs(shorterArc(route, index, vertex)),
      );
      return { item, metres: Math.min(...steps) * route.stepM, offRouteM };
    })
    .sort((a, b) => a.metres - b.metres);
}

/**
 * How far to go on until `steps` more of the route are covered, which is further than that where covered route lies in
 * between. On a side way, what it has passed by is covered on rejoining. Null if less than that is missing.
 */
export function metresToCover(
  route: Route,
  covered: readonly RouteSpan[],
  { index, direction, onSideWay }: { index: number; direction: Direction; onSideWay: boolean },
  steps: number,
): number | null {
  const pieces = missingSpans(route, covered).flatMap((span) => {
    const length = stepsIn([span]);
    const entry = covered.length === 0 ? index : direction > 0 ? span.fromIndex : span.toIndex;
    const passed = stepsAlong(route, entry, index, direction);
    if (passed >= length) return [{ start: route.stepCount - passed, length }];
    if (onSideWay || passed * route.stepM <= COVERAGE_LAG_M) return [{ start: -passed, length }];
    return [
      { start: 0, length: length - passed },
      { start: route.stepCount - passed, length: passed },
    ];
  });
  for (const { start, length } of pieces.sort((a, b) => a.start - b.start)) {
    if (steps <= length) return Math.max(0, start + steps) * route.stepM;
    steps -= length;
  }
  return null;
}
