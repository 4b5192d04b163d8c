import { type LatLon, metresBetween, nearestFirst, pointBetween } from "../geo";
import { SHORES } from "./bundled";
import { type Route, vertexAt } from "./route";
import { nearestVertex } from "./snap";

/** A shorter way over water is a pier, a harbour or the shore's own inaccuracy, and does not cross the lake. */
const NARROWEST_WATER_M = 1000;
/** The shares of a way at which it is checked for water. The middle alone misses a strait near its start. */
const CHECKED_SHARES = [0.2, 0.5];

const turnOffsByRoute = new WeakMap<Route, WeakMap<LatLon, number>>();

function isInWater(shore: readonly LatLon[], { lat, lon }: LatLon): boolean {
  const crossings = shore.filter((a, index) => {
    const b = shore[(index + 1) % shore.length];
    return a.lat > lat !== b.lat > lat && lon < pointBetween(a, b, (lat - a.lat) / (b.lat - a.lat)).lon;
  });
  return crossings.length % 2 === 1;
}

function findTurnOff(route: Route, point: LatLon): number {
  const nearest = nearestVertex(route, point);
  const shore = SHORES[route.lake.id]?.ring ?? [];
  const crossesWater = (from: LatLon, to: LatLon): boolean =>
    metresBetween(from, to) > NARROWEST_WATER_M &&
    CHECKED_SHARES.some((share) => isInWater(shore, pointBetween(from, to, share)));
  if (!crossesWater(point, vertexAt(route, nearest))) return nearest;

  // From out on the lake every way crosses water, so such a point belongs to the nearest shore.
  const ashore = isInWater(shore, point) ? nearestFirst(shore, point)[0] : point;
  const corner = nearestFirst(route.lake.waypoints, point).find((each) => !crossesWater(ashore, each));
  return corner ? nearestVertex(route, corner) : nearest;
}

/**
 * The vertex where one leaves the route for a place: the nearest on its own shore. From the tip of Tihany, the nearest
 * of all is across the lake. It is kept for each place, since clustering asks again at every zoom.
 */
export function turnOffFor(route: Route, place: LatLon): number {
  let known = turnOffsByRoute.get(route);
  if (!known) turnOffsByRoute.set(route, (known = new WeakMap()));
  let vertex = known.get(place);
  if (vertex === undefined) known.set(place, (vertex = findTurnOff(route, place)));
  return vertex;
}
