import {
  type Lake,
  type LakeId,
  nextImportedRoute,
  type Place,
  type Waypoint,
  withRoute,
} from "@lake-trail/core/lakes";
import { isDeepStrictEqual } from "node:util";
import type { Db } from "../db/database";
import { changeLake, putLake } from "./lakes";

/** They are the same object when the import held nothing new, so that phones download nothing. */
interface LakeUpdate {
  before: Lake;
  after: Lake;
}

function updateLake(db: Db, id: LakeId, change: (lake: Lake) => Lake): Promise<LakeUpdate> {
  return changeLake(db, id, async (db, before) => {
    const after = change(before);
    await putLake(db, after);
    return { before, after };
  });
}

/** Adds a version. The earlier ones stay, since coverage is carried over from the route that it was measured on. */
export function storeRoute(db: Db, id: LakeId, waypoints: Waypoint[], credit: string): Promise<LakeUpdate> {
  return updateLake(db, id, (lake) =>
    isDeepStrictEqual([lake.waypoints, lake.credits.route], [waypoints, credit])
      ? lake
      : withRoute(lake, { routeVersion: nextImportedRoute(lake.routeVersion), waypoints, credit }),
  );
}

/** Replaces all of the lake's places. */
export function storePlaces(db: Db, id: LakeId, places: Place[], credit: string): Promise<LakeUpdate> {
  return updateLake(db, id, (lake) =>
    isDeepStrictEqual([lake.places, lake.credits.places], [places, credit])
      ? lake
      : { ...lake, placesVersion: lake.placesVersion + 1, places, credits: { ...lake.credits, places: credit } },
  );
}
