import { EARTH_RADIUS_M, type LatLon, metresBetween, RADIANS_PER_DEGREE } from "../geo";
import { type Route, vertexAt } from "./route";

export interface Snap {
  /** The nearest vertex. */
  index: number;
  offsetM: number;
  corridorM: number;
}

/** Metres from the earth's centre: there the nearest point is the nearest on the globe too, wherever one stands. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

/** A ball round consecutive vertices. A leaf holds those of one leg, which lie on a straight line. */
interface Ball extends Vector {
  radiusM: number;
  corridorM: number;
  first: number;
  last: number;
  /** From the centre to the last vertex. */
  reach: Vector;
  halves: [Ball, Ball] | null;
}

interface Search extends Vector, Snap {
  /** Added to every corridor. */
  marginM: number;
  /** Vertices within `SAME_PASS_STEPS` of this one are left out. */
  apartFrom: number | null;
  stepCount: number;
}

/** Two passes of the route this close are one street, and GPS cannot tell which of them someone is on. */
const TWIN_WITHIN_M = 20;
const SAME_PASS_STEPS = 5;

const trees = new WeakMap<Route, Ball>();

/** The nearest vertex among the legs whose corridor, widened by `marginM`, holds the point. Null off the route. */
export function snapToRoute(route: Route, point: LatLon, marginM = 0): Snap | null {
  return search(route, point, marginM, Infinity, null);
}

/** The index of the nearest vertex, however far away it is. */
export function nearestVertex(route: Route, point: LatLon): number {
  return snapToRoute(route, point, Infinity)!.index;
}

export function distanceToRoute(route: Route, point: LatLon): number {
  return metresBetween(point, vertexAt(route, nearestVertex(route, point)));
}

/** The same place on the route's other pass, where it goes out and back along one street. */
export function twinOf(route: Route, snap: Snap): Snap | null {
  const twin = search(route, vertexAt(route, snap.index), 0, TWIN_WITHIN_M, snap.index);
  return twin && { ...snap, index: twin.index };
}

function search(route: Route, point: LatLon, marginM: number, withinM: number, apartFrom: number | null): Snap | null {
  let tree = trees.get(route);
  if (!tree) trees.set(route, (tree = join(legsOf(route))));
  const { x, y, z } = vectorOf(point);
  const { stepCount } = route;
  const best: Search = { x, y, z, marginM, apartFrom, stepCount, index: -1, offsetM: withinM, corridorM: 0 };
  visit(tree, 0, best);
  return best.index < 0 ? null : { index: best.index, offsetM: best.offsetM, corridorM: best.corridorM };
}

function visit(ball: Ball, clearanceM: number, best: Search): void {
  if (clearanceM >= best.offsetM || clearanceM > ball.corridorM + best.marginM) return;
  if (!ball.halves) return visitLeg(ball, best);
  const a = ball.halves[0];
  const b = ball.halves[1];
  const toA = apart(a, best) - a.radiusM;
  const toB = apart(b, best) - b.radiusM;
  if (toA <= toB) visit(a, toA, best);
  visit(b, toB, best);
  if (toA > toB) visit(a, toA, best);
}

function visitLeg(leg: Ball, best: Search): void {
  const { reach, first, last } = leg;
  const x = best.x - leg.x;
  const y = best.y - leg.y;
  const z = best.z - leg.z;
  const along = last > first ? (x * reach.x + y * reach.y + z * reach.z) / (leg.radiusM * leg.radiusM) : 0;
  const steps = Math.round(((Math.max(-1, Math.min(1, along)) + 1) / 2) * (last - first));
  const share = last > first ? (2 * steps) / (last - first) - 1 : 0;
  const offsetM = Math.hypot(x - reach.x * share, y - reach.y * share, z - reach.z * share);
  if (offsetM >= best.offsetM || offsetM > leg.corridorM + best.marginM) return;
  const stepsApart = best.apartFrom === null ? null : Math.abs(first + steps - best.apartFrom);
  if (stepsApart !== null && Math.min(stepsApart, best.stepCount - stepsApart) <= SAME_PASS_STEPS) return;
  best.index = first + steps;
  best.offsetM = offsetM;
  best.corridorM = leg.corridorM;
}

/** A leg drawn straight on the map bends a little on the globe, so long ones are cut up. */
const MAX_LEAF_STEPS = 100;

function legsOf(route: Route): Ball[] {
  const leaves: Ball[] = [];
  for (let first = 0, last = 0; first < route.stepCount; first = ++last) {
    while (route.legs[last + 1] === route.legs[first] && last - first < MAX_LEAF_STEPS) last++;
    const from = vectorOf(vertexAt(route, first));
    const to = first === last ? from : vectorOf(vertexAt(route, last));
    const reach = { x: (to.x - from.x) / 2, y: (to.y - from.y) / 2, z: (to.z - from.z) / 2 };
    const { corridorM } = route.lake.waypoints[route.legs[first]];
    const radiusM = apart(from, to) / 2;
    leaves.push({
      x: from.x + reach.x,
      y: from.y + reach.y,
      z: from.z + reach.z,
      radiusM,
      corridorM,
      first,
      last,
      reach,
      halves: null,
    });
  }
  return leaves;
}

function join(leaves: Ball[], from = 0, to = leaves.length): Ball {
  if (to - from === 1) return leaves[from];
  const a = join(leaves, from, (from + to) >> 1);
  const b = join(leaves, (from + to) >> 1, to);
  const between = apart(a, b);
  const radiusM = Math.max(a.radiusM, b.radiusM, (between + a.radiusM + b.radiusM) / 2);
  const share = between ? Math.min(1, (radiusM - a.radiusM) / between) : 0;
  return {
    x: a.x + (b.x - a.x) * share,
    y: a.y + (b.y - a.y) * share,
    z: a.z + (b.z - a.z) * share,
    radiusM,
    corridorM: Math.max(a.corridorM, b.corridorM),
    first: a.first,
    last: b.last,
    reach: a.reach,
    halves: [a, b],
  };
}

function vectorOf({ lat, lon }: LatLon): Vector {
  const fromAxisM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxisM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: fromAxisM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function apart(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}
