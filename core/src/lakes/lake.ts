import type { LatLon } from "../geo";

export const LAKE_IDS = ["balaton", "tisza", "velence"] as const;
export type LakeId = (typeof LAKE_IDS)[number];

export const PLACE_CATEGORIES = ["restaurant", "beach", "sight"] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** `approximate` is within a few hundred metres; `town` is pinned at the town's centre. */
export const PLACE_POSITIONS = ["exact", "approximate", "town"] as const;
type PlacePosition = (typeof PLACE_POSITIONS)[number];

/** A corner of the route. Its fields describe the leg that starts here. */
export interface Waypoint extends LatLon {
  /** How far from the leg a fix still snaps to it. */
  corridorM: number;
  /** The leg is an estimate, and is drawn dashed. */
  approximate: boolean;
}

export interface Town extends LatLon {
  name: string;
}

export interface Place extends LatLon {
  id: string;
  name: string;
  category: PlaceCategory;
  address: string | null;
  position: PlacePosition;
}

export interface Lake {
  id: LakeId;
  name: string;
  /** The stated length, which no drawn line has exactly. */
  routeLengthKm: number;
  /** Names one line for good. See `isImportedRoute`. */
  routeVersion: number;
  placesVersion: number;
  credits: { route: string; towns: string; places: string };
  /** Each category's part of `credits.places`, once a server has imported some. Phones are not sent it. */
  placeCredits?: Partial<Record<PlaceCategory, string>>;
  /** A closed ring: the last joins the first. */
  waypoints: Waypoint[];
  /** The main ones first: where not all fit, the first are shown. */
  towns: Town[];
  places: Place[];
}

/** Leaves room for the imports that a server numbers on from a bundled route. */
const BUNDLED_ROUTE_SPACING = 1000;

/**
 * Releases and servers number routes without knowing of each other, so each has its own numbers: a lake's bundled routes
 * are 1, 2000, 3000 and so on, and all others are imports.
 */
export function isImportedRoute(routeVersion: number): boolean {
  return routeVersion !== 1 && routeVersion % BUNDLED_ROUTE_SPACING !== 0;
}

export function nextImportedRoute(routeVersion: number): number {
  return routeVersion + (isImportedRoute(routeVersion + 1) ? 1 : 2);
}

/** Of one lake's routes, the newest import, or else the newest that was bundled. */
export function routeInForce(routeVersions: readonly number[]): number {
  const imported = routeVersions.filter(isImportedRoute);
  return Math.max(...(imported.length > 0 ? imported : routeVersions));
}

export function withRoute(lake: Lake, route: { routeVersion: number; waypoints: Waypoint[]; credit: string }): Lake {
  const { routeVersion, waypoints, credit } = route;
  return { ...lake, routeVersion, waypoints, credits: { ...lake.credits, route: credit } };
}

/** Places outlast routes. This is `lake` itself unless `other` has newer ones. */
export function withNewerPlaces(lake: Lake, { placesVersion, places, placeCredits, credits }: Lake): Lake {
  if (placesVersion <= lake.placesVersion) return lake;
  return { ...lake, placesVersion, places, placeCredits, credits: { ...lake.credits, places: credits.places } };
}
