import { type LatLon, metresBetween } from "../geo";
import { type Lake, nearestVertex, type Place, type Route, routeOf, shorterArc, turnOffFor, vertexAt } from "../lakes";
import type { StepTimes } from "./first-covered";

/** A town whose centre is further from the route than this is not on it. */
const PASSED_WITHIN_M = 2500;
/** A town that lies further than this along the route may be across the water. */
const SAME_SHORE_M = 10_000;

interface TownOnRoute {
  name: string;
  vertex: number;
  offM: number;
}

const townsByRoute = new WeakMap<Route, TownOnRoute[]>();

function townsOn(route: Route): TownOnRoute[] {
  const towns =
    townsByRoute.get(route) ??
    route.lake.towns.map((town) => {
      const vertex = nearestVertex(route, town);
      return { name: town.name, vertex, offM: metresBetween(town, vertexAt(route, vertex)) };
    });
  townsByRoute.set(route, towns);
  return towns;
}

/**
 * Nearest by way of the route: in a straight line, part of Lake Tisza's west shore is nearest to a town on the east. But
 * a town of the same shore that is nearer than the route itself is reached without it.
 */
export function nearestTown(lake: Lake, point: LatLon): string {
  const route = routeOf(lake);
  const here = turnOffFor(route, point);
  const toRouteM = metresBetween(point, vertexAt(route, here));
  const distances = townsOn(route).map(({ vertex, offM }, index) => {
    const alongM = Math.abs(shorterArc(route, here, vertex)) * route.stepM;
    const straightM = alongM <= SAME_SHORE_M ? metresBetween(point, route.lake.towns[index]) : Infinity;
    return straightM < toRouteM ? straightM : toRouteM + Math.hypot(alongM, offM);
  });
  return route.lake.towns[distances.indexOf(Math.min(...distances))].name;
}

/** The town that begins its name, as in "Siófok, Sóstói strand", which may well lie nearer to the next one's centre. */
export function townOfPlace(lake: Lake, place: Place): string {
  const [start] = place.name.split(/[,-]/);
  return lake.towns.some(({ name }) => name === start) ? start : nearestTown(lake, place);
}

/** The towns on the covered route, in the order in which they were first passed. */
export function townsPassed(lake: Lake, times: StepTimes): string[] {
  return townsOn(routeOf(lake))
    .filter(({ vertex, offM }) => offM <= PASSED_WITHIN_M && times[vertex] < Infinity)
    .sort((a, b) => times[a.vertex] - times[b.vertex])
    .map(({ name }) => name);
}
