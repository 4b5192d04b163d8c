import type { TrackPage } from "@lake-trail/core/contracts";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { read } from "@/data/database";
import { countFixes, insertFixes, nextSeqOf } from "@/data/fixes";
import { getSession } from "@/data/sessions";
import { currentUserId, refreshStoredData } from "../stored-data";

/** Fetches a restored session's fixes, unless the phone holds them all. */
export async function downloadTrack(id: string): Promise<void> {
  const userId = currentUserId();
  const session = await read((db) => getSession(db, userId, id));
  if (!session?.restored || (await read((db) => countFixes(db, session.key))) >= session.pointCount) return;
  // A download that was cut off goes on where it stopped.
  let fromSeq: number | null = await read((db) => nextSeqOf(db, session.key));
  while (fromSeq !== null) {
    const page: TrackPage = await request("getTrack", { params: { id }, query: { fromSeq } }, userId);
    await writeAs(userId, (db) => insertFixes(db, session.key, page.points));
    fromSeq = page.nextSeq;
  }
  await refreshStoredData();
}
