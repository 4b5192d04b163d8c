import { writeGpx } from "@lake-trail/core/files";
import { type LinePoint, trustedFixes } from "@lake-trail/core/tracking";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { read } from "@/data/database";
import { countFixes, listFixes } from "@/data/fixes";
import { putPath } from "@/data/measurements";
import { listPauses } from "@/data/pauses";
import type { Session } from "@/data/schema";
import { getSession } from "@/data/sessions";
import { reportError } from "./log";
import { currentUserId } from "./stored-data";

/** Fetches the drawn path of another phone's session, and keeps it. It is shown without waiting for the disk. */
export async function downloadPath({ id, userId, pointCount }: Session): Promise<LinePoint[][]> {
  const { lines } = await request("getPath", { params: { id } }, userId);
  writeAs(userId, async (db) => {
    // A sync may have changed or deleted the session meanwhile.
    const session = await getSession(db, userId, id);
    if (session?.pointCount === pointCount) await putPath(db, session.key, lines);
  }).catch((error) => reportError("keepPath", error));
  return lines;
}

/**
 * Only the trusted fixes, since other apps add up every point of a file. Null for a restored session whose fixes have
 * yet to be downloaded.
 */
export async function sessionGpx(sessionId: string, name: string): Promise<string | null> {
  const track = await read(async (db) => {
    const session = await getSession(db, currentUserId(), sessionId);
    if (!session || (await countFixes(db, session.key)) < session.pointCount) return null;
    return { mode: session.mode, fixes: await listFixes(db, session.key, await listPauses(db, session.key)) };
  });
  return track && writeGpx({ name, mode: track.mode, fixes: trustedFixes(track.fixes, track.mode) });
}
