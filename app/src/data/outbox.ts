import {
  type ErrorCode,
  MAX_POINTS_PER_REQUEST,
  type PrintedCertificate,
  printedCertificateSchema,
  type SessionUpload,
  type TrackPoint,
} from "@lake-trail/core/contracts";
import { and, eq, gt, gte, inArray, ne, not, sql } from "drizzle-orm";
import { getProfile } from "./accounts";
import { listUnsentCorrections } from "./certificates";
import type { Db } from "./database";
import { listPauses } from "./pauses";
import { certificates, discards, fixes, type Session, sessions, tours } from "./schema";

export interface Outbox {
  discards: (typeof discards.$inferSelect)[];
  abandonedTours: { id: string; lakeAndMode: string; atMs?: number | null }[];
  /** In the order of recording, whatever their dates, so that a tour completes before the next begins. */
  sessions: (Pick<Session, "id" | "refusal"> & { lakeAndMode: string })[];
}

/** A user has at most one active tour for each value of this. */
const lakeAndMode = sql<string>`${tours.lakeId} || ' ' || ${tours.mode}`;

/**
 * A tour that is abandoned or has a confirmed certificate. A server restored from a backup may take it for active, and
 * would merge the next tour into it. So it is reported as abandoned, and its sessions can still complete it.
 */
export const isTourOver = sql`(${tours.status} = 'abandoned' OR EXISTS (
  SELECT 1 FROM ${certificates} WHERE ${certificates.tourId} = ${tours.id} AND ${certificates.serial} IS NOT NULL
))`.mapWith(Boolean);

const isUnsynced = (userId: string): ReturnType<typeof and> =>
  and(eq(sessions.userId, userId), inArray(sessions.syncState, ["local", "refused"]));

/** What the server has yet to hear of, as of one moment. */
export async function readOutbox(db: Db, userId: string): Promise<Outbox> {
  const discarded = await db.select().from(discards).where(eq(discards.userId, userId));
  const abandoned = await db
    .select({ id: tours.id, lakeAndMode, atMs: tours.abandonedAtMs })
    .from(tours)
    .where(and(eq(tours.userId, userId), eq(tours.abandonPending, true)));
  const unsynced = await db
    .select({ id: sessions.id, refusal: sessions.refusal, lakeAndMode })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(isUnsynced(userId))
    .orderBy(sessions.key);
  return { discards: discarded, abandonedTours: abandoned, sessions: unsynced };
}

export interface Unsynced {
  /** Counts of sessions. */
  waiting: number;
  refused: number;
  /** What else waits. */
  changes: ("discard" | "abandon" | "name")[];
}

export async function readUnsynced(db: Db, userId: string): Promise<Unsynced> {
  const outbox = await readOutbox(db, userId);
  const refused = await db.$count(sessions, and(eq(sessions.userId, userId), eq(sessions.syncState, "refused")));
  const changes: Unsynced["changes"] = [];
  if (outbox.discards.length > 0) changes.push("discard");
  if (outbox.abandonedTours.length > 0) changes.push("abandon");
  const corrections = await listUnsentCorrections(db, userId);
  if (corrections.length > 0 || (await getProfile(db, userId))?.uploadPending) changes.push("name");
  return { waiting: outbox.sessions.length - refused, refused, changes };
}

/** No retry gets past these, so such a session will never earn anything. */
export const PERMANENT_REFUSALS: ErrorCode[] = ["session_too_old", "too_many_days"];

/** A session that the server has refused for good, or has taken without counting all of it. */
export const isUncounted = sql`(${sessions.refusal} IS NOT NULL AND (${sessions.syncState} = 'synced'
  OR json_extract(${sessions.refusal}, '$.code') IN ${PERMANENT_REFUSALS}))`;

/** Whether the user, or one tour of theirs, has a Finish that the server has yet to count. */
export async function hasUnsyncedFinish(db: Db, userId: string, tourId?: string): Promise<boolean> {
  const inTour = tourId ? eq(sessions.tourId, tourId) : undefined;
  const found = await db
    .select({ key: sessions.key })
    .from(sessions)
    .where(and(isUnsynced(userId), eq(sessions.state, "finished"), not(isUncounted), inTour))
    .limit(1);
  return found.length > 0;
}

/**
 * The tour of a refused session, if this phone has completed it and begun the next. The server takes it for active, and
 * would merge the next into it. So it is told to abandon the tour, which the session can still complete.
 */
export async function overtakenTourOf(db: Db, sessionId: string): Promise<string | null> {
  const [refused] = await db
    .select({ key: sessions.key, userId: sessions.userId, tourId: tours.id, lakeAndMode })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(and(eq(sessions.id, sessionId), eq(sessions.syncState, "refused"), eq(tours.status, "completed")));
  if (!refused) return null;
  const isLater = and(eq(sessions.userId, refused.userId), gt(sessions.key, refused.key), eq(sessions.restored, false));
  const onNextTour = await db
    .select({ key: sessions.key })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(and(isLater, eq(lakeAndMode, refused.lakeAndMode), ne(tours.id, refused.tourId)))
    .limit(1);
  return onNextTour.length > 0 ? refused.tourId : null;
}

type PointRow = [number, number, number, number, number | null, number | null, 0 | 1];

async function listPoints(db: Db, sessionKey: number, fromSeq: number): Promise<TrackPoint[]> {
  const { seq, timeMs, lat, lon, accuracyM, speedMps, mocked } = fixes;
  // As bare values, which spares Drizzle's mapping of 35,000 cells.
  const rows = (await db
    .select({ seq, timeMs, lat, lon, accuracyM, speedMps, mocked })
    .from(fixes)
    .where(and(eq(fixes.sessionKey, sessionKey), gte(seq, fromSeq)))
    .orderBy(seq)
    .limit(MAX_POINTS_PER_REQUEST)
    .values()) as PointRow[];
  return rows.map(([seq, timeMs, lat, lon, accuracyM, speedMps, mocked]) => {
    return { seq, timeMs, lat, lon, accuracyM, speedMps, mocked: mocked === 1 };
  });
}

/** A server that has lost a confirmed certificate needs these, to issue it again as it was printed. */
async function printedCertificateOf(db: Db, tourId: string): Promise<PrintedCertificate | undefined> {
  const [held] = await db
    .select({ serial: certificates.serial, verifyUrl: certificates.verifyUrl })
    .from(certificates)
    .where(eq(certificates.tourId, tourId));
  return printedCertificateSchema.safeParse(held).data;
}

export interface NextUpload {
  body: SessionUpload;
  /** The session as it was when the body was read. */
  session: Session;
}

/** Null once the session is synced or gone. */
export async function readNextUpload(db: Db, sessionId: string): Promise<NextUpload | null> {
  const [found] = await db
    .select({ session: sessions, tour: tours, over: isTourOver })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(and(eq(sessions.id, sessionId), ne(sessions.syncState, "synced")));
  if (!found) return null;
  const { session, tour, over } = found;
  const { id, key, state, startedAtMs, endedAtMs, pointCount, cutAtMs, routeVersion, nextUploadSeq: fromSeq } = session;
  const { lakeId, mode } = tour;
  const abandoned = over || (await overtakenTourOf(db, id)) !== null;
  const body = {
    ...{ id, state, startedAtMs, endedAtMs, pointCount, cutAtMs, routeVersion, fromSeq },
    tour: {
      id: tour.id,
      lakeId,
      mode,
      startedAtMs: tour.startedAtMs,
      abandoned,
      certificate: await printedCertificateOf(db, tour.id),
    },
    pauses: await listPauses(db, key),
    points: await listPoints(db, key, fromSeq),
  };
  return { body, session };
}

/** A session that has changed during its upload stays unsynced. */
export async function markUploaded(db: Db, { key, revision }: Session, refusal: Session["refusal"]): Promise<void> {
  await db
    .update(sessions)
    .set({ syncState: refusal ? "refused" : "synced", refusal })
    .where(and(eq(sessions.key, key), eq(sessions.revision, revision)));
}

export async function deleteDiscard(db: Db, sessionId: string): Promise<void> {
  await db.delete(discards).where(eq(discards.sessionId, sessionId));
}
