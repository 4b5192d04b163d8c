import type { SyncRecords } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import { request } from "@/api/request";
import { read } from "@/data/database";
import { getLakeVersion } from "@/data/lakes";
import { saveLake } from "../lakes";

async function ensureLake(id: LakeId, routeVersion: number, placesVersion = 0): Promise<void> {
  const held = await read((db) => getLakeVersion(db, id, routeVersion));
  if (held && held.placesVersion >= placesVersion) return;
  await saveLake(await request("getLake", { params: { id }, query: { routeVersion } }));
}

export async function updateLakes(): Promise<void> {
  const { lakes } = await request("listLakes", {});
  for (const { id, routeVersion, placesVersion } of lakes) await ensureLake(id, routeVersion, placesVersion);
}

/** Call before storing results: without the route that one was measured on, its coverage would vanish. */
export async function ensureRoutesOf({ tours, sessions }: SyncRecords): Promise<void> {
  for (const tour of tours) {
    const versions = sessions
      .filter(({ tourId }) => tourId === tour.id)
      .map(({ measurement }) => measurement.routeVersion);
    for (const version of new Set(versions)) if (version !== null) await ensureLake(tour.lakeId, version);
  }
}
