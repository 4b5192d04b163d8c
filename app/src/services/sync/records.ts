import type { SyncRecords } from "@lake-trail/core/contracts";
import { writeAs } from "@/data/accounts";
import type { Db } from "@/data/database";
import { hasUnsyncedFinish } from "@/data/outbox";
import { deletePendingCoupons, deleteUnearnedMedals, putServerAwards } from "@/data/server-awards";
import { deleteSessions, putServerSessions } from "@/data/server-sessions";
import { deleteEmptyTours, putServerTour } from "@/data/server-tours";
import { refreshStoredData } from "../stored-data";
import { updateStanding } from "../tours/evaluate-tour";
import { ensureRoutesOf } from "./lakes";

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
