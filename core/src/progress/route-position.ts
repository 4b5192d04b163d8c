import { type LatLon, metresBetween } from "../geo";
import { type Route, shorterArc, snapToRoute, turnOffFor, twinOf, vertexAt } from "../lakes";

/** 1 is towards the route's higher indices. */
export type Direction = 1 | -1;

/** Where on the ring someone is, and which way round they are going. */
export interface RoutePosition {
  /** Where they were when this was worked out. */
  point: LatLon;
  /** The nearest vertex, also from off the route. Where the route passes twice, that of the pass that they are on. */
  index: number;
  /** Null until they have gone a little way along the route. */
  direction: Direction | null;
  /** The furthest vertex reached in that direction, from which turning round is measured. */
  furthest: number;
}

/** A position is worked out again after this much movement, since no distance ahead is shown more finely. */
const MOVED_M = 40;
/** Going this far along the route sets a direction. Less may be GPS noise. */
const SET_OFF_M = 70;
/** Going back this far is turning round. Less may be the other side of a hairpin, or fetching a dropped bottle. */
const TURNED_M = 130;
/** From further than this, the position before says too little of the way here, and the path is read instead. */
const FOLLOWS_WITHIN_M = 200;
/** The nearest vertex has leapt if it has moved this much further than the user. */
const LEAP_STEPS = 2;
/** As much of the path as is read: more than any street that the route takes out and back. */
const TRAIL_M = 5000;

/** The nearest vertex on the same shore, and its twin where the route goes out and back along one street. */
export function verticesNear(route: Route, point: LatLon): number[] {
  const nearest = snapToRoute(route, vertexAt(route, turnOffFor(route, point)))!;
  const twin = twinOf(route, nearest);
  return twin ? [nearest.index, twin.index] : [nearest.index];
}

/** The steps from one vertex to another going one way round, across the seam too. */
export function stepsAlong({ stepCount }: Route, fromIndex: number, toIndex: number, direction: Direction): number {
  return ((((toIndex - fromIndex) * direction) % stepCount) + stepCount) % stepCount;
}

function movedTo(route: Route, last: RoutePosition | null, point: LatLon): RoutePosition {
  const vertices = verticesNear(route, point);
  if (!last) return { point, index: vertices[0], direction: null, furthest: vertices[0] };

  const movedSteps = metresBetween(last.point, point) / route.stepM;
  const surprise = (vertex: number): number =>
    Math.abs(shorterArc(route, last.index, vertex) - (last.direction ?? 0) * movedSteps);
  const [index] = vertices.sort((a, b) => surprise(a) - surprise(b));
  const onward = { point, index, direction: last.direction, furthest: index };
  // Inside a bend and on a detour the nearest vertex leaps about, which says nothing of the way round.
  const leapt = Math.abs(shorterArc(route, last.index, index)) > movedSteps + LEAP_STEPS;
  if (leapt || (last.direction && !snapToRoute(route, point))) return onward;

  const steps = shorterArc(route, last.furthest, index);
  const direction = steps > 0 ? 1 : -1;
  const isSure =
    direction === last.direction || Math.abs(steps) * route.stepM >= (last.direction ? TURNED_M : SET_OFF_M);
  return isSure ? { ...onward, direction } : { ...onward, furthest: last.furthest };
}

/** The end of the way to `point`, thinned, oldest first. */
function trailTo(point: LatLon, path: readonly LatLon[]): LatLon[] {
  const trail = [point];
  for (let at = path.length - 1; at >= 0 && trail.length < TRAIL_M / MOVED_M; at--) {
    if (metresBetween(path[at], trail[trail.length - 1]) >= MOVED_M) trail.push(path[at]);
  }
  return trail.reverse();
}

/**
 * The position of someone who came to `point` by `path`. It is `last` itself until they have moved on. It need not be
 * called for every fix: after a time in a pocket it catches up from the end of the path.
 */
export function routePositionOf(
  route: Route,
  point: LatLon,
  path: readonly LatLon[],
  last: RoutePosition | null = null,
): RoutePosition {
  const movedM = last ? metresBetween(last.point, point) : Infinity;
  if (last && movedM < MOVED_M) return last;
  if (movedM <= FOLLOWS_WITHIN_M) return movedTo(route, last, point);
  const [first, ...rest] = trailTo(point, path);
  return rest.reduce<RoutePosition>((position, next) => movedTo(route, position, next), movedTo(route, null, first));
}
