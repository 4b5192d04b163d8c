import type { LatLon } from "@lake-trail/core/geo";
import type { Measurement } from "@lake-trail/core/tracking";
import { and, eq, ne, sum } from "drizzle-orm";
import type { Db } from "./database";
import { measurements, paths, sessions } from "./schema";
import { updateSession } from "./sessions";

type Owner = { tourId: string } | { userId: string };

const finishedOf = (owner: Owner): ReturnType<typeof and> =>
  and(
    "tourId" in owner ? eq(sessions.tourId, owner.tourId) : eq(sessions.userId, owner.userId),
    eq(sessions.state, "finished"),
  );

/** Stores a session's result, the phone's or the server's, over the one before. */
export async function putMeasurement(db: Db, sessionKey: number, measurement: Measurement): Promise<void> {
  await db
    .insert(measurements)
    .values({ sessionKey, measurement })
    .onConflictDoUpdate({ target: measurements.sessionKey, set: { measurement } });
  await updateSession(db, sessionKey, { distanceM: measurement.distanceM, movingSeconds: measurement.movingSeconds });
}

async function selectMeasurements(db: Db, condition: ReturnType<typeof and>): Promise<Measurement[]> {
  const rows = await db
    .select({ measurement: measurements.measurement })
    .from(sessions)
    .innerJoin(measurements, eq(measurements.sessionKey, sessions.key))
    .where(condition);
  return rows.map((row) => row.measurement);
}

/** Of the finished sessions of a tour or a user. */
export function listMeasurements(db: Db, owner: Owner): Promise<Measurement[]> {
  return selectMeasurements(db, finishedOf(owner));
}

/** Of a tour's open sessions. Only the restored ones have a measurement. */
export function listOpenMeasurements(db: Db, tourId: string): Promise<Measurement[]> {
  return selectMeasurements(db, and(eq(sessions.tourId, tourId), ne(sessions.state, "finished")));
}

/** Counts overlapping sessions twice. */
export async function summedDistanceM(db: Db, userId: string): Promise<number> {
  const [{ metres }] = await db
    .select({ metres: sum(sessions.distanceM) })
    .from(sessions)
    .where(finishedOf({ userId }));
  return Number(metres);
}

export async function getPath(db: Db, sessionKey: number): Promise<LatLon[][] | null> {
  return (await db.select().from(paths).where(eq(paths.sessionKey, sessionKey)).get())?.lines ?? null;
}

export async function putPath(db: Db, sessionKey: number, lines: LatLon[][]): Promise<void> {
  await db.insert(paths).values({ sessionKey, lines }).onConflictDoUpdate({ target: paths.sessionKey, set: { lines } });
}
