import type { LatLon } from "../geo";

export const LAKE_IDS = ["balaton", "tisza", "velence"] as const;
export type LakeId = (typeof LAKE_IDS)[number];

export const PLACE_CATEGORIES = ["restaurant", "beach", "sight"] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** `approximate` is within a few hundred metres; `town` is pinned at the town's centre. */
export const PLACE_POSITIONS = ["exact", "approximate", "town"] as const;
export type PlacePosition = (typeof PLACE_POSITIONS)[number];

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
  routeVersion: number;
  placesVersion: number;
  credits: { route: string; towns: string; places: string };
  /** A closed ring: the last joins the first. */
  waypoints: Waypoint[];
  /** The main ones first: where not all fit, the first are shown. */
  towns: Town[];
  places: Place[];
}
