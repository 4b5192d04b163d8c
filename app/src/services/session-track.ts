import { writeGpx } from "@lake-trail/core/files";
import type { LatLon } from "@lake-trail/core/geo";
import { type Fix, measureFixes } from "@lake-trail/core/tracking";
import { type Db, read, write } from "@/data/database";
import { countFixes, listFixes } from "@/data/fixes";
import { getPath, putPath } from "@/data/measurements";
import { listPauses } from "@/data/pauses";
import { getSession, type SessionOnLake } from "@/data/sessions";
import { storedLines } from "./recording/drawn-path";
import { currentUserId } from "./stored-data";

/** Enough for a path of 2,000 points. Measuring all of a long day's would hold the screen for a second. */
const MAX_FIXES_DRAWN = 8000;

// Both give null for a restored session whose fixes have yet to be downloaded.

async function wholeTrack(db: Db, { key, pointCount }: SessionOnLake): Promise<Fix[] | null> {
  return (await countFixes(db, key)) < pointCount ? null : listFixes(db, key, await listPauses(db, key));
}

export async function sessionPath(sessionId: string): Promise<LatLon[][] | null> {
  const session = await read((db) => getSession(db, currentUserId(), sessionId));
  if (!session) return null;
  const stored = await read((db) => getPath(db, session.key));
  if (stored) return stored;

  const fixes = await read((db) => wholeTrack(db, session));
  if (!fixes) return null;
  const stride = Math.ceil(fixes.length / MAX_FIXES_DRAWN);
  const some = fixes.filter((_, at) => at % stride === 0);
  const lines = storedLines(measureFixes(some, { mode: session.mode }).path);
  if (session.state === "finished") await write((db) => putPath(db, session.key, lines));
  return lines;
}

/** The raw fixes, so that replaying the file gives the session's own figures. */
export function sessionGpx(sessionId: string, name: string): Promise<string | null> {
  return read(async (db) => {
    const session = await getSession(db, currentUserId(), sessionId);
    const fixes = session && (await wholeTrack(db, session));
    return session && fixes && writeGpx({ name, mode: session.mode, fixes });
  });
}
