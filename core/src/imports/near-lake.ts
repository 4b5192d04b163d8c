import { FileError } from "../files";
import type { LatLon } from "../geo";
import { distanceToRoute, type Lake, routeOf } from "../lakes";
import { coordinates, kilometres } from "./lines";

/** A side trip of an hour by bike. Anything farther is most likely a slip in the coordinates. */
export const NEAR_LAKE_M = 15_000;

function distanceToAny(lakes: readonly Lake[], point: LatLon): number {
  return Math.min(...lakes.map((lake) => distanceToRoute(routeOf(lake), point)));
}

export function isNearLake(lakes: readonly Lake[], point: LatLon): boolean {
  return lakes.some((lake) => distanceToRoute(routeOf(lake), point) <= NEAR_LAKE_M);
}

export function isSwapped(lakes: readonly Lake[], { lat, lon }: LatLon): boolean {
  return isNearLake(lakes, { lat: lon, lon: lat });
}

export function refuseFarFromLake(lakes: readonly Lake[], point: LatLon): void {
  if (isNearLake(lakes, point)) return;
  throw new FileError(
    `${coordinates(point)} is ${kilometres(distanceToAny(lakes, point))} from ` +
      `${lakes.length === 1 ? lakes[0].name : "the nearest lake"}. ` +
      (isSwapped(lakes, point) ? "Its latitude and longitude are swapped." : `The limit is ${NEAR_LAKE_M / 1000} km.`),
  );
}
