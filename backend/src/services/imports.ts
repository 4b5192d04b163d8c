import { MAX_PLACES, withImportedPlaces } from "@lake-trail/core/imports";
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
import { OperatorError } from "../operator-error";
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

/** Replaces the lake's places of those categories that `places` has. */
export function storePlaces(db: Db, id: LakeId, places: Place[], credit: string): Promise<LakeUpdate> {
  return updateLake(db, id, (lake) => {
    const merged = withImportedPlaces(lake, places, credit);
    if (merged.places.length > MAX_PLACES) {
      throw new OperatorError(
        `Nothing was done: with those that stay, ${lake.name} would have over ${MAX_PLACES} places.`,
      );
    }
    return isDeepStrictEqual(merged, lake) ? lake : { ...merged, placesVersion: lake.placesVersion + 1 };
  });
}
