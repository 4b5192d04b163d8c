import { type LatLon, metresBetween } from "../geo";
import { type Lake, nearestVertex, type Route, routeOf, vertexAt } from "../lakes";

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
  const here = nearestVertex(route, point);
  const towns = townsOn(route);
  const distances = towns.map(({ vertex, offM }) => {
    const steps = Math.abs(vertex - here);
    return Math.hypot(Math.min(steps, route.stepCount - steps) * route.stepM, offM);
  });
  return towns[distances.indexOf(Math.min(...distances))].name;
}
