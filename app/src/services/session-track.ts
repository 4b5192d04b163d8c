import { writeGpx } from "@lake-trail/core/files";
import { routeOf } from "@lake-trail/core/lakes";
import {
  createTracker,
  type Fix,
  type LinePoint,
  type PathPoint,
  storedLines,
  type TrackerOptions,
  trustedFixes,
} from "@lake-trail/core/tracking";
import { type Db, read, write } from "@/data/database";
import { countFixes, listFixes } from "@/data/fixes";
import { getLakeVersion } from "@/data/lakes";
import { getMeasurement, getPath, putPath } from "@/data/measurements";
import { listPauses } from "@/data/pauses";
import { getSession, type SessionOnLake } from "@/data/sessions";
import { sleep } from "@/utils/async";
import { currentUserId } from "./stored-data";

/** Measuring a long day in one go would hold the screen for a second, so it gets a turn after this many fixes. */
const FIXES_PER_TURN = 2000;

/** The route that a session's long holes were bridged along. Those stored without holes had none bridged. */
async function optionsOf(db: Db, { key, lakeId, mode }: SessionOnLake): Promise<TrackerOptions> {
  const measurement = await getMeasurement(db, key);
  const lake = measurement?.holes?.length ? await getLakeVersion(db, lakeId, measurement.routeVersion ?? 0) : null;
  return lake ? { mode, route: routeOf(lake) } : { mode };
}

/** Takes every fix: with only some of them, the tracker would find other holes and drives than it did. */
async function measuredPath(fixes: readonly Fix[], options: TrackerOptions): Promise<PathPoint[]> {
  const tracker = createTracker(options);
  for (let from = 0; from < fixes.length; from += FIXES_PER_TURN) {
    if (from > 0) await sleep(1);
    for (const fix of fixes.slice(from, from + FIXES_PER_TURN)) tracker.push(fix);
  }
  return tracker.measure().path;
}

// These give null for a restored session whose fixes have yet to be downloaded.

async function wholeTrack(db: Db, { key, pointCount }: SessionOnLake): Promise<Fix[] | null> {
  return (await countFixes(db, key)) < pointCount ? null : listFixes(db, key, await listPauses(db, key));
}

export async function sessionPath(sessionId: string): Promise<LinePoint[][] | null> {
  const session = await read((db) => getSession(db, currentUserId(), sessionId));
  if (!session) return null;
  const stored = await read((db) => getPath(db, session.key));
  if (stored) return stored;

  const fixes = await read((db) => wholeTrack(db, session));
  if (!fixes) return null;
  const lines = storedLines(await measuredPath(fixes, await read((db) => optionsOf(db, session))));
  if (session.state === "finished") await write((db) => putPath(db, session.key, lines));
  return lines;
}

/** Only the trusted fixes, since other apps add up every point of a file. */
export async function sessionGpx(sessionId: string, name: string): Promise<string | null> {
  const session = await read((db) => getSession(db, currentUserId(), sessionId));
  const fixes = session && (await read((db) => wholeTrack(db, session)));
  return session && fixes && writeGpx({ name, mode: session.mode, fixes: trustedFixes(fixes, session.mode) });
}
