import type { SyncRecords, TrackPage } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { type Db, read } from "@/data/database";
import { countFixes, insertFixes, nextSeqOf } from "@/data/fixes";
import { getLakeVersion } from "@/data/lakes";
import { hasUnsyncedFinish } from "@/data/outbox";
import {
  deleteEmptyTours,
  deletePendingCoupons,
  deleteSessions,
  deleteUnearnedMedals,
  putServerAwards,
  putServerSessions,
  putServerTour,
} from "@/data/server-records";
import { getSession } from "@/data/sessions";
import { saveLake } from "../lakes";
import { currentUserId, refreshStoredData } from "../stored-data";
import { updateStanding } from "../tours/evaluate-tour";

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

interface Options {
  /** Notes that the request is done. It shares the records' transaction, so a kill keeps both or neither. */
  acknowledge?: (db: Db) => Promise<void>;
  /** The session whose Finish the records answer. */
  earnedBy?: string;
  /** With these, the phone holds all that the server does. */
  complete?: boolean;
}

/** Stores the server's state over the phone's. Storing the same records twice changes nothing. */
export async function storeRecords(userId: string, records: SyncRecords, options: Options = {}): Promise<void> {
  await ensureRoutesOf(records);
  await writeAs(userId, async (db) => {
    await options.acknowledge?.(db);
    for (const tour of records.tours) await putServerTour(db, userId, tour);
    await putServerSessions(db, userId, records.sessions);
    const shortened = await deleteSessions(db, userId, records.discardedSessionIds);
    await putServerAwards(db, userId, records, options.earnedBy ?? null);
    if (options.earnedBy) await deleteUnearnedMedals(db, records, options.earnedBy);
    await deleteEmptyTours(db, userId);
    // The server has counted everything and not issued them, so they would stay pending for ever.
    if (options.complete && !(await hasUnsyncedFinish(db, userId))) await deletePendingCoupons(db, userId);
    for (const id of new Set([...records.tours.map((tour) => tour.id), ...shortened])) await updateStanding(db, id);
  });
  void refreshStoredData();
}

/** Fetches a restored session's fixes, unless the phone holds them all. */
export async function downloadTrack(id: string): Promise<void> {
  const userId = currentUserId();
  const session = await read((db) => getSession(db, userId, id));
  if (!session?.restored) return;
  const [held, nextSeq] = await read((db) => Promise.all([countFixes(db, session.key), nextSeqOf(db, session.key)]));
  if (held >= session.pointCount) return;
  // A download that was cut off goes on where it stopped, unless earlier points are missing too.
  let fromSeq: number | null = held === nextSeq ? nextSeq : 0;
  while (fromSeq !== null) {
    const page: TrackPage = await request("getTrack", { params: { id }, query: { fromSeq } }, userId);
    await writeAs(userId, (db) => insertFixes(db, session.key, page.points));
    fromSeq = page.nextSeq;
  }
  await refreshStoredData();
}
