import type { LatLon } from "../geo";
import balatonShore from "./data/balaton-shore.json" with { type: "json" };
import balaton from "./data/balaton.json" with { type: "json" };
import tisza from "./data/tisza.json" with { type: "json" };
import velenceRoute1 from "./data/velence-route-1.json" with { type: "json" };
import velence from "./data/velence.json" with { type: "json" };
import { type Lake, type LakeId, withRoute } from "./lake";

/** Each lake with the best route that this release has. An operator's import outranks it. */
export const BUNDLED_LAKES = { balaton, tisza, velence } as Record<LakeId, Lake>;

/** Every route that a release has bundled, oldest first. None is ever changed or dropped, since sessions name them. */
export const BUNDLED_LAKE_VERSIONS: readonly Lake[] = [
  withRoute(BUNDLED_LAKES.velence, velenceRoute1),
  ...Object.values(BUNDLED_LAKES),
];

/** The water's edge, where it is known. It is only drawn, so it is no part of a route's version. */
export const SHORES: Partial<Record<LakeId, { credit: string; ring: LatLon[] }>> = { balaton: balatonShore };
