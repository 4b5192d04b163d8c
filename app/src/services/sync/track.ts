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
