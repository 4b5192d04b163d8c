import { type LatLon, pointBetween } from "../geo";
import { type Lake, routeOf, vertexAt } from "../lakes";

export interface RoutePathOptions {
  /** Metres along the drawn line, which is not quite the stated length. Default 0. */
  fromM?: number;
  /** Default one lap. It may cross the seam, or go round more than once. */
  lengthM?: number;
  backwards?: boolean;
}

/** A piece of a lake's route, as a path to simulate. */
export function pathAlongRoute(lake: Lake, { fromM = 0, lengthM, backwards = false }: RoutePathOptions = {}): LatLon[] {
  const route = routeOf(lake);
  const steps = lengthM === undefined ? route.stepCount : lengthM / route.stepM;
  const unwrapped = fromM / route.stepM - (backwards ? steps : 0);
  const low = unwrapped - Math.floor(unwrapped / route.stepCount) * route.stepCount;
  const high = low + steps;
  const at = (index: number): LatLon =>
    pointBetween(vertexAt(route, Math.floor(index)), vertexAt(route, Math.floor(index) + 1), index % 1);

  const path = [at(low)];
  for (let index = Math.floor(low) + 1; index < high; index++) path.push(vertexAt(route, index));
  path.push(at(high));
  return backwards ? path.reverse() : path;
}
