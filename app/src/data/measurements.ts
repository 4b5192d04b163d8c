// What is worked out from a session's fixes: its result, its drawn path and the tracker's checkpoints.
import type { LinePoint, Measurement, Totals, TrackerCheckpoint } from "@lake-trail/core/tracking";
import { and, desc, eq, gte, inArray, lte, ne, not, type SQL, sql, sum } from "drizzle-orm";
import type { Db } from "./database";
import { isUncounted } from "./outbox";
import { checkpoints, measurements, paths, sessions, tours } from "./schema";
import { type SessionOnLake, updateSession } from "./sessions";

const finishedOf = (userId: string): SQL | undefined =>
  and(eq(sessions.userId, userId), eq(sessions.state, "finished"));

/** Stores a session's result, the phone's or the server's, over the one before. */
export async function putMeasurement(db: Db, sessionKey: number, measurement: Measurement): Promise<void> {
  await db
    .insert(measurements)
    .values({ sessionKey, measurement })
    .onConflictDoUpdate({ target: measurements.sessionKey, set: { measurement } });
  await updateSession(db, sessionKey, { distanceM: measurement.distanceM, movingSeconds: measurement.movingSeconds });
}

async function selectMeasurements(db: Db, condition: SQL | undefined): Promise<Measurement[]> {
  const rows = await db
    .select({ measurement: measurements.measurement })
    .from(sessions)
    .innerJoin(measurements, eq(measurements.sessionKey, sessions.key))
    .where(condition);
  return rows.map((row) => row.measurement);
}

export async function getMeasurement(db: Db, sessionKey: number): Promise<Measurement | undefined> {
  return (await selectMeasurements(db, eq(sessions.key, sessionKey)))[0];
}

/** The session that is open on this phone has none yet. */
export function listMeasurements(db: Db, tourId: string): Promise<Measurement[]> {
  return selectMeasurements(db, eq(sessions.tourId, tourId));
}

/** The tour's latest session that covered any of the route. */
export function getLastCovering(db: Db, tourId: string): Promise<typeof measurements.$inferSelect | undefined> {
  return db
    .select({ sessionKey: measurements.sessionKey, measurement: measurements.measurement })
    .from(sessions)
    .innerJoin(measurements, eq(measurements.sessionKey, sessions.key))
    .where(and(eq(sessions.tourId, tourId), sql`json_array_length(${measurements.measurement}, '$.coverage') > 0`))
    .orderBy(desc(sessions.startedAtMs))
    .limit(1)
    .get();
}

/** Of the user's finished sessions, but for those that the server has not counted. */
export async function listTimelines(db: Db, userId: string): Promise<Totals[][]> {
  const counted = await selectMeasurements(db, and(finishedOf(userId), not(isUncounted)));
  return counted.map((measurement) => measurement.timeline);
}

/** Of the user's other finished sessions on this lake and in this mode, but for those that the server refused. */
export function listComparableMeasurements(db: Db, session: SessionOnLake, leastM: number): Promise<Measurement[]> {
  const { key, userId, lakeId, mode } = session;
  const alike = db
    .select({ id: tours.id })
    .from(tours)
    .where(and(eq(tours.userId, userId), eq(tours.lakeId, lakeId), eq(tours.mode, mode)));
  const counts = and(finishedOf(userId), ne(sessions.syncState, "refused"), gte(sessions.distanceM, leastM));
  return selectMeasurements(db, and(counts, ne(sessions.key, key), inArray(sessions.tourId, alike)));
}

/** Counts overlapping sessions twice. */
export async function summedDistanceM(db: Db, userId: string, untilMs = Number.MAX_SAFE_INTEGER): Promise<number> {
  const [{ metres }] = await db
    .select({ metres: sum(sessions.distanceM) })
    .from(sessions)
    .where(and(finishedOf(userId), lte(sessions.endedAtMs, untilMs)));
  return Number(metres);
}

export async function getPath(db: Db, sessionKey: number): Promise<LinePoint[][] | null> {
  return (await db.select().from(paths).where(eq(paths.sessionKey, sessionKey)).get())?.lines ?? null;
}

export async function putPath(db: Db, sessionKey: number, lines: LinePoint[][]): Promise<void> {
  await db.insert(paths).values({ sessionKey, lines }).onConflictDoUpdate({ target: paths.sessionKey, set: { lines } });
}

export async function listCheckpoints(db: Db, sessionKey: number): Promise<TrackerCheckpoint[]> {
  const rows = await db
    .select()
    .from(checkpoints)
    .where(eq(checkpoints.sessionKey, sessionKey))
    .orderBy(checkpoints.timeMs);
  return rows.map((row) => row.checkpoint);
}

/** Replaces the stored checkpoints from the first of these on. */
export async function putCheckpoints(db: Db, sessionKey: number, tail: readonly TrackerCheckpoint[]): Promise<void> {
  await deleteCheckpointsFrom(db, sessionKey, tail[0].timeMs);
  for (const checkpoint of tail) {
    await db.insert(checkpoints).values({ sessionKey, timeMs: checkpoint.timeMs, checkpoint });
  }
}

export async function deleteCheckpointsFrom(db: Db, sessionKey: number, timeMs: number): Promise<void> {
  await db.delete(checkpoints).where(and(eq(checkpoints.sessionKey, sessionKey), gte(checkpoints.timeMs, timeMs)));
}
