import type { Pause } from "@lake-trail/core/tracking";
import { and, eq, getTableColumns, gt, max, type SQL, sql } from "drizzle-orm";
import type { Db } from "./database";
import { insertNewRows } from "./fixes";
import { type PausedFix, pausedFixes, pauses } from "./schema";

export function listPauses(db: Db, sessionKey: number): Promise<Pause[]> {
  return db
    .select({ fromMs: pauses.fromMs, toMs: pauses.toMs })
    .from(pauses)
    .where(eq(pauses.sessionKey, sessionKey))
    .orderBy(pauses.id);
}

export async function insertPause(db: Db, sessionKey: number, pause: Pause): Promise<void> {
  await db.insert(pauses).values({ sessionKey, ...pause });
}

function isLastPause(db: Db, sessionKey: number): SQL {
  const last = db
    .select({ id: max(pauses.id) })
    .from(pauses)
    .where(eq(pauses.sessionKey, sessionKey));
  return eq(pauses.id, last);
}

export async function updateLastPause(db: Db, sessionKey: number, changes: Partial<Pause>): Promise<void> {
  await db.update(pauses).set(changes).where(isLastPause(db, sessionKey));
}

export async function deleteLastPause(db: Db, sessionKey: number): Promise<void> {
  await db.delete(pauses).where(isLastPause(db, sessionKey));
}

export async function deletePausesAfter(db: Db, sessionKey: number, timeMs: number): Promise<void> {
  await db.delete(pauses).where(and(eq(pauses.sessionKey, sessionKey), gt(pauses.fromMs, timeMs)));
}

const ofSession = (sessionKey: number): SQL => eq(pausedFixes.sessionKey, sessionKey);

/** Skips a fix whose time is already held. */
export function insertPausedFixes(db: Db, sessionKey: number, fixes: readonly PausedFix[]): Promise<void> {
  const rows = fixes.map((f) => [sessionKey, f.timeMs, f.lat, f.lon, f.accuracyM, f.speedMps, +f.mocked]);
  return insertNewRows(db, "paused_fixes (session_key, time_ms, lat, lon, accuracy_m, speed_mps, mocked)", rows);
}

type Row = [number, number, number, number | null, number | null, 0 | 1];

/** In time order. */
export async function listPausedFixes(db: Db, sessionKey: number, afterMs = -1): Promise<PausedFix[]> {
  const { timeMs, lat, lon, accuracyM, speedMps, mocked } = getTableColumns(pausedFixes);
  // As bare values: Drizzle's mapping would cost more than measuring them does.
  const rows = (await db
    .select({ timeMs, lat, lon, accuracyM, speedMps, mocked })
    .from(pausedFixes)
    .where(and(ofSession(sessionKey), gt(timeMs, afterMs)))
    .orderBy(timeMs)
    .values()) as Row[];
  return rows.map(([timeMs, lat, lon, accuracyM, speedMps, mocked]) => {
    return { timeMs, lat, lon, accuracyM, speedMps, mocked: mocked === 1 };
  });
}

export function countPausedFixes(db: Db, sessionKey: number): Promise<number> {
  return db.$count(pausedFixes, ofSession(sessionKey));
}

export async function deletePausedFixes(db: Db, sessionKey: number): Promise<void> {
  await db.delete(pausedFixes).where(ofSession(sessionKey));
}

/** SQLite's log keeps the pages of deleted fixes until they happen to be overwritten. Call it outside a transaction. */
export async function emptyWriteLog(db: Db): Promise<void> {
  await db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
