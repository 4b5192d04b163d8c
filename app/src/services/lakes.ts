import { type Lake, LAKE_IDS } from "@lake-trail/core/lakes";
import { getDefaultStore } from "jotai";
import { lakesAtom } from "@/atoms/lakes";
import { read, write } from "@/data/database";
import { forgetLoadedLakes, getLake, putLake } from "@/data/lakes";
import { listTourIdsOn } from "@/data/tours";
import { refreshStoredData } from "./stored-data";
import { settleStoredTour } from "./tours/settle";

export async function loadLakes(): Promise<void> {
  const store = getDefaultStore();
  const lakes = { ...store.get(lakesAtom) };
  for (const lakeId of LAKE_IDS) lakes[lakeId] = await read((db) => getLake(db, lakeId));
  store.set(lakesAtom, lakes);
}

/** Stores a version of a lake from the server, new or old, and carries every tour's coverage over to the newest. */
export async function saveLake(lake: Lake): Promise<void> {
  await write(async (db) => {
    try {
      await putLake(db, lake);
      for (const tourId of await listTourIdsOn(db, lake.id)) await settleStoredTour(db, tourId);
    } finally {
      forgetLoadedLakes();
    }
  });
  await loadLakes();
  await refreshStoredData();
}
