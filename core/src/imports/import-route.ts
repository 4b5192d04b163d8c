import { FileError } from "../files";
import { type LatLon, metresBetween, roundedPoint, simplifyLine } from "../geo";
import { distanceToRoute, type Lake, nearestVertex, routeOf, vertexAt, type Waypoint } from "../lakes";
import { coordinates, kilometres, lengthOfLine, withShortLegs } from "./lines";
import { closeRing } from "./ring";
import { refuseOtherLake, refuseUnfinishable, refuseWrongLength } from "./route-checks";

/** How far from an imported line a fix still snaps, unless another way needs more. */
export const CORRIDOR_M = 150;
/** Finer than a phone can tell, and it keeps the route small enough to send. */
const SIMPLIFY_TOLERANCE_M = 5;

/** A corridor belongs to a whole leg, so legs are cut this short to widen no more of the route than needed. */
const WIDENED_LEG_M = 200;
const OTHER_WAY_SPACING_M = 20;
/** Room for the worst fix that the tracker accepts. */
const GPS_MARGIN_M = 30;
/** Any wider, and a corridor would take in the opposite shore or a boat. */
const MAX_OTHER_WAY_M = 1500;
/** Bounds the work. A whole other ring with its side roads stays far below it. */
const MAX_OTHER_WAY_LAPS = 10;

interface RouteChange {
  lengthM: number;
  meanMoveM: number;
  /** The farthest that either line gets from the other, and where. */
  greatestMoveM: number;
  greatestMoveAt: LatLon;
  /** How much of the line has more than the usual corridor, and the widest. */
  widenedM: number;
  widestCorridorM: number;
}

function waypointsOf(ring: readonly LatLon[]): Waypoint[] {
  return ring.slice(0, -1).map((point) => ({ ...roundedPoint(point), corridorM: CORRIDOR_M, approximate: false }));
}

/** The lake with a file's lines as its route, and the end gap that was closed. Throws a `FileError` if they won't do. */
export function withImportedRoute(lake: Lake, lines: readonly LatLon[][]): { lake: Lake; gapM: number } {
  refuseOtherLake(lake, lines);
  const { ring, gapM } = closeRing(lines);
  const simplified = simplifyLine(ring, SIMPLIFY_TOLERANCE_M);
  refuseWrongLength(lake, lengthOfLine(simplified));
  const imported = { ...lake, waypoints: waypointsOf(simplified) };
  refuseUnfinishable(imported);
  return { lake: imported, gapM };
}

function cutIntoShortLegs(waypoints: readonly Waypoint[]): Waypoint[] {
  return waypoints.flatMap((corner, leg) =>
    withShortLegs([corner, waypoints[(leg + 1) % waypoints.length]], WIDENED_LEG_M)
      .slice(0, -1)
      .map((point) => ({ ...corner, ...roundedPoint(point) })),
  );
}

/** Widens the corridor of each leg that is nearest to a part of the other way, just enough to take that part in. */
export function withOtherWay(lake: Lake, lines: readonly LatLon[][]): Lake {
  refuseOtherLake(lake, lines);
  const simplified = lines.map((line) => simplifyLine(line, SIMPLIFY_TOLERANCE_M));
  const lengthM = simplified.reduce((metres, line) => metres + lengthOfLine(line), 0);
  if (lengthM > lake.routeLengthKm * 1000 * MAX_OTHER_WAY_LAPS) {
    throw new FileError(`its lines are ${kilometres(lengthM)} long, over ${MAX_OTHER_WAY_LAPS} times the route.`);
  }

  const route = routeOf({ ...lake, waypoints: cutIntoShortLegs(lake.waypoints) });
  const waypoints = route.lake.waypoints.map((waypoint) => ({ ...waypoint }));
  for (const point of simplified.flatMap((line) => withShortLegs(line, OTHER_WAY_SPACING_M))) {
    const vertex = nearestVertex(route, point);
    const offM = metresBetween(point, vertexAt(route, vertex));
    if (offM > MAX_OTHER_WAY_M) {
      throw new FileError(
        `the way is more than ${kilometres(MAX_OTHER_WAY_M)} from the route at ${coordinates(point)}, ` +
          "which is too far for a corridor.",
      );
    }
    const leg = waypoints[route.legs[vertex]];
    leg.corridorM = Math.max(leg.corridorM, Math.ceil((offM + GPS_MARGIN_M) / 10) * 10);
  }
  return { ...lake, waypoints };
}

export function describeRouteChange(before: Lake, after: Lake): RouteChange {
  const [old, route] = [routeOf(before), routeOf(after)];
  const [moves, movesBack] = [
    [route, old],
    [old, route],
  ].map(([from, to]) =>
    Array.from({ length: from.stepCount }, (_, step) => {
      const at = vertexAt(from, step);
      return { at, metres: distanceToRoute(to, at) };
    }),
  );
  const greatest = [...moves, ...movesBack].reduce((a, b) => (b.metres > a.metres ? b : a));
  return {
    lengthM: route.stepCount * route.stepM,
    meanMoveM: moves.reduce((sum, move) => sum + move.metres, 0) / moves.length,
    greatestMoveM: greatest.metres,
    greatestMoveAt: greatest.at,
    widenedM: route.legs.filter((leg) => after.waypoints[leg].corridorM > CORRIDOR_M).length * route.stepM,
    widestCorridorM: Math.max(...after.waypoints.map((waypoint) => waypoint.corridorM)),
  };
}
