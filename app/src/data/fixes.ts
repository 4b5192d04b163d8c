import type { TrackPoint } from "@lake-trail/core/contracts";
import { type Fix, type Pause, segmentAt } from "@lake-trail/core/tracking";
import { and, between, eq, gt, max } from "drizzle-orm";
import type { Db } from "./database";
import { fixes } from "./schema";

/** A statement costs four trips to the native side, whatever its size. */
const ROWS_PER_INSERT = 500;
const FIXES_PER_PAGE = 5000;

/** `target` is a table with its columns, in SQL. A row that the table already holds is skipped. */
export async function insertNewRows(db: Db, target: string, rows: (number | null)[][]): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const part = rows.slice(from, from + ROWS_PER_INSERT);
    const marks = `(${part[0].map(() => "?").join()})`;
    await db.raw(`INSERT INTO ${target} VALUES ${part.map(() => marks).join()} ON CONFLICT DO NOTHING`, part.flat());
  }
}

/** Skips a point whose `seq` or time the session already holds. */
export function insertFixes(db: Db, sessionKey: number, points: readonly TrackPoint[]): Promise<void> {
  const rows = points.map((p) => [sessionKey, p.seq, p.timeMs, p.lat, p.lon, p.accuracyM, p.speedMps, +p.mocked]);
  return insertNewRows(db, "fixes (session_key, seq, time_ms, lat, lon, accuracy_m, speed_mps, mocked)", rows);
}

export async function fixTimesBetween(db: Db, sessionKey: number, fromMs: number, toMs: number): Promise<Set<number>> {
  const rows = await db
    .select({ timeMs: fixes.timeMs })
    .from(fixes)
    .where(and(eq(fixes.sessionKey, sessionKey), between(fixes.timeMs, fromMs, toMs)));
  return new Set(rows.map((row) => row.timeMs));
}

export function countFixes(db: Db, sessionKey: number): Promise<number> {
  return db.$count(fixes, eq(fixes.sessionKey, sessionKey));
}

export async function nextSeqOf(db: Db, sessionKey: number): Promise<number> {
  const [{ last }] = await db
    .select({ last: max(fixes.seq) })
    .from(fixes)
    .where(eq(fixes.sessionKey, sessionKey));
  return (last ?? -1) + 1;
}

export async function deleteFixesAfter(db: Db, sessionKey: number, timeMs: number): Promise<void> {
  await db.delete(fixes).where(and(eq(fixes.sessionKey, sessionKey), gt(fixes.timeMs, timeMs)));
}

type FixRow = [timeMs: number, lat: number, lon: number, accuracyM: number | null, speedMps: number | null];

/** The fixes after `afterMs` as the tracker takes them: in time order, with their segment, and none from a pause. */
export async function listFixes(db: Db, sessionKey: number, pauses: readonly Pause[], afterMs = -1): Promise<Fix[]> {
  const found: Fix[] = [];
  for (let fromMs = afterMs; ;) {
    // As bare values: Drizzle's mapping would cost more than the tracker does.
    const page = (await db
      .select({ t: fixes.timeMs, lat: fixes.lat, lon: fixes.lon, accuracy: fixes.accuracyM, speed: fixes.speedMps })
      .from(fixes)
      .where(and(eq(fixes.sessionKey, sessionKey), gt(fixes.timeMs, fromMs)))
      .orderBy(fixes.timeMs)
      .limit(FIXES_PER_PAGE)
      .values()) as FixRow[];
    for (const [timeMs, lat, lon, accuracyM, speedMps] of page) {
      const segment = segmentAt(timeMs, pauses);
      if (segment !== null) found.push({ timeMs, lat, lon, accuracyM, speedMps, segment });
    }
    if (page.length < FIXES_PER_PAGE) return found;
    fromMs = page[page.length - 1][0];
  }
}
