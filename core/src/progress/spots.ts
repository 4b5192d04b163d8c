import type { LatLon } from "../geo";
import { type Lake, routeOf, vertexAt } from "../lakes";
import { inOrderAhead } from "./ahead";
import { nearestTown } from "./towns";

/** A point of the route as a signpost would give it: so many metres from `town`, on the way to `towards`. */
export interface Spot extends LatLon {
  town: string;
  metres: number;
  towards: string;
}

export function spotAt(lake: Lake, index: number): Spot {
  const route = routeOf(lake);
  const point = vertexAt(route, index);
  const town = nearestTown(lake, point);
  const [toTown, onwards] = ([1, -1] as const)
    .map((direction) => inOrderAhead(route, { index, direction }, lake.towns))
    .map((towns) => ({
      metres: towns.find(({ item }) => item.name === town)!.metres,
      next: towns.find(({ item }) => item.name !== town)?.item.name ?? town,
    }))
    .sort((a, b) => a.metres - b.metres);
  return { ...point, town, metres: toTown.metres, towards: onwards.next };
}
