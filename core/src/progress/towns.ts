import { type LatLon, metresBetween } from "../geo";
import { type Lake, nearestVertex, type Route, routeOf, turnOffFor, vertexAt } from "../lakes";
import type { StepTimes } from "./first-covered";

/** A town whose centre is further from the route than this is not on it. */
const PASSED_WITHIN_M = 2500;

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

/** Nearest by way of the route: in a straight line, part of Lake Tisza's west shore is nearest to a town on the east. */
export function nearestTown(lake: Lake, point: LatLon): string {
  const route = routeOf(lake);
  const here = turnOffFor(route, point);
  const towns = townsOn(route);
  const distances = towns.map(({ vertex, offM }) => {
    const steps = Math.abs(vertex - here);
    return Math.hypot(Math.min(steps, route.stepCount - steps) * route.stepM, offM);
  });
  return towns[distances.indexOf(Math.min(...distances))].name;
}

/** The towns on the covered route, in the order in which they were first passed. */
export function townsPassed(lake: Lake, times: StepTimes): string[] {
  return townsOn(routeOf(lake))
    .filter(({ vertex, offM }) => offM <= PASSED_WITHIN_M && times[vertex] < Infinity)
    .sort((a, b) => times[a.vertex] - times[b.vertex])
    .map(({ name }) => name);
}
