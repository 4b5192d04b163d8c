import { BUNDLED_LAKES, type Lake, LAKE_IDS, withNewerPlaces } from "@lake-trail/core/lakes";
import { getDefaultStore } from "jotai";
import { lakesAtom } from "@/atoms/app";
import { read, write } from "@/data/database";
import { forgetLoadedLake, getLake, isLakeStored, putLake } from "@/data/lakes";
import { listTourIdsOn } from "@/data/tours";
import { refreshStoredData } from "./stored-data";
import { updateStanding } from "./tours/evaluate-tour";

export async function loadLakes(): Promise<void> {
  const store = getDefaultStore();
  const lakes = { ...store.get(lakesAtom) };
  for (const lakeId of LAKE_IDS) lakes[lakeId] = await read((db) => getLake(db, lakeId));
  store.set(lakesAtom, lakes);
}

function storeLake(lake: Lake): Promise<void> {
  return write(async (db) => {
    const before = await getLake(db, lake.id);
    try {
      const onlyPlacesChanged = await isLakeStored(db, { ...lake, placesVersion: 0 });
      await putLake(db, lake);
      // The newest places may have come with another route than the one in force.
      const inForce = await getLake(db, lake.id);
      const withPlaces = [before, lake].reduce(withNewerPlaces, inForce);
      if (withPlaces !== inForce) await putLake(db, withPlaces);
      if (!onlyPlacesChanged) for (const tourId of await listTourIdsOn(db, lake.id)) await updateStanding(db, tourId);
    } finally {
      for (const version of [before, lake]) forgetLoadedLake(version);
    }
  });
}

/** Stores the routes that came with the app or its update, and carries every tour's coverage over. */
export async function storeBundledLakes(): Promise<void> {
  for (const lake of Object.values(BUNDLED_LAKES)) {
    if (!(await read((db) => isLakeStored(db, lake)))) await storeLake(lake);
  }
}

/** Stores a version of a lake from the server, new or old, and carries every tour's coverage over to the one in force. */
export async function saveLake(lake: Lake): Promise<void> {
  await storeLake(lake);
  await loadLakes();
  await refreshStoredData();
}
