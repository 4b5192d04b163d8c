import type { LakeId, RouteSpan } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { and, desc, eq, min, notExists, sql } from "drizzle-orm";
import type { Db } from "./database";
import { certificates, sessions, type Tour, tours } from "./schema";

export async function getTour(db: Db, id: string): Promise<Tour | null> {
  return (await db.select().from(tours).where(eq(tours.id, id)).get()) ?? null;
}

/** The tour of the user's latest session. */
export function getLatestTour(db: Db, userId: string): Promise<Pick<Tour, "id" | "lakeId" | "mode"> | undefined> {
  return db
    .select({ id: tours.id, lakeId: tours.lakeId, mode: tours.mode })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.startedAtMs))
    .limit(1)
    .get();
}

/** Newest first. */
export function listActiveTours(db: Db, userId: string): Promise<Tour[]> {
  return db
    .select()
    .from(tours)
    .where(and(eq(tours.userId, userId), eq(tours.status, "active")))
    .orderBy(desc(tours.startedAtMs));
}

export function listCompletedCircuits(db: Db, userId: string): Promise<{ lakeId: LakeId; mode: Mode }[]> {
  return db
    .selectDistinct({ lakeId: tours.lakeId, mode: tours.mode })
    .from(tours)
    .where(and(eq(tours.userId, userId), eq(tours.status, "completed")));
}

export interface CertifiedTour extends Pick<Tour, "id" | "lakeId" | "mode"> {
  completedAtMs: number;
}

/** One for each lake and mode. Beside `max`, SQLite takes the other columns from the row that has the maximum. */
export function listNewestCertifiedTours(db: Db, userId: string): Promise<CertifiedTour[]> {
  const { id, lakeId, mode } = tours;
  return db
    .select({ id, lakeId, mode, completedAtMs: sql<number>`max(${tours.completedAtMs})` })
    .from(tours)
    .innerJoin(certificates, eq(certificates.tourId, id))
    .where(and(eq(tours.userId, userId), eq(tours.status, "completed")))
    .groupBy(lakeId, mode);
}

/** Of every tour, the abandoned ones too: the user has been there all the same. */
export async function listCoveredSpans(db: Db, userId: string, lakeId: LakeId): Promise<RouteSpan[]> {
  const rows = await db
    .selectDistinct({ covered: tours.covered })
    .from(tours)
    .where(and(eq(tours.userId, userId), eq(tours.lakeId, lakeId)));
  return rows.flatMap((row) => row.covered);
}

/** Of every user of this phone. */
export async function listTourIdsOn(db: Db, lakeId: LakeId): Promise<string[]> {
  const rows = await db.select({ id: tours.id }).from(tours).where(eq(tours.lakeId, lakeId));
  return rows.map((row) => row.id);
}

export async function insertTour(db: Db, tour: typeof tours.$inferInsert): Promise<void> {
  await db.insert(tours).values(tour);
}

export async function updateTour(db: Db, id: string, changes: Partial<Tour>): Promise<void> {
  await db.update(tours).set(changes).where(eq(tours.id, id));
}

/** Dates a tour by the first session that it has left. */
export async function redateTour(db: Db, id: string): Promise<void> {
  const [{ startedAtMs }] = await db
    .select({ startedAtMs: min(sessions.startedAtMs) })
    .from(sessions)
    .where(eq(sessions.tourId, id));
  if (startedAtMs !== null) await updateTour(db, id, { startedAtMs });
}

export async function deleteTourIfEmpty(db: Db, id: string): Promise<void> {
  const itsSessions = db.select({ key: sessions.key }).from(sessions).where(eq(sessions.tourId, id));
  await db.delete(tours).where(and(eq(tours.id, id), eq(tours.status, "active"), notExists(itsSessions)));
}
