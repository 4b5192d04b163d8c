// Stores the server's tours, sessions and awards over the phone's own.
import type { ChallengeId } from "@lake-trail/core/awards";
import type { SyncedSession, SyncedTour, SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, exists, gt, inArray, isNull, lt, notExists, notInArray, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { addCoupons } from "./awards";
import { getCertificate } from "./certificates";
import type { Db } from "./database";
import { putMeasurement } from "./measurements";
import { hasUnsyncedFinish, isUncounted } from "./outbox";
import {
  certificates,
  coupons,
  discards,
  fixes,
  measurements,
  medalAwards,
  paths,
  pauses,
  type Session,
  sessions,
  type Tour,
  tours,
} from "./schema";
import { updateSession } from "./sessions";
import { getTour, updateTour } from "./tours";

type Outcome = Pick<Tour, "status" | "completedAtMs" | "abandonPending">;

/** A tour takes the server's status, unless the server has yet to hear of its end, or has lost it. */
async function outcomeOf(db: Db, userId: string, tour: SyncedTour, stored: Tour[]): Promise<Outcome> {
  const onServer = { status: tour.status, completedAtMs: tour.completedAtMs, abandonPending: false };
  if (tour.status === "completed") return onServer;
  const abandonPending = stored.some((copy) => copy.abandonPending);
  const completed = stored.find((copy) => copy.status === "completed");
  const isConfirmed = async (): Promise<boolean> => Boolean((await getCertificate(db, userId, tour.id))?.serial);
  if (completed && ((await hasUnsyncedFinish(db, userId, tour.id)) || (await isConfirmed()))) {
    return { status: "completed", completedAtMs: completed.completedAtMs, abandonPending };
  }
  return abandonPending ? { ...onServer, status: "abandoned", abandonPending } : onServer;
}

async function mergeTour(db: Db, id: string, tourId: string): Promise<void> {
  await db.update(sessions).set({ tourId }).where(eq(sessions.tourId, id));
  await db.update(medalAwards).set({ tourId }).where(eq(medalAwards.tourId, id));
  await db.run(sql`UPDATE OR IGNORE ${certificates} SET tour_id = ${tourId} WHERE tour_id = ${id}`);
  await deletePendingCertificate(db, id);
  await db.delete(tours).where(eq(tours.id, id));
}

/** Also moves into it whatever the phone holds under the ids that were merged into it. */
export async function putServerTour(db: Db, userId: string, tour: SyncedTour): Promise<void> {
  const { id, lakeId, mode, status, startedAtMs, completedAtMs, coveredKm, mergedIds } = tour;
  const stored = await db
    .select()
    .from(tours)
    .where(inArray(tours.id, [id, ...mergedIds]));
  await db
    .insert(tours)
    .values({ id, userId, lakeId, mode, status, startedAtMs, completedAtMs, coveredKm })
    .onConflictDoNothing();
  if (stored.length === 0) return;
  for (const copy of stored) if (copy.id !== id) await mergeTour(db, copy.id, id);

  const outcome = await outcomeOf(db, userId, tour, stored);
  await updateTour(db, id, { startedAtMs, coveredKm, ...outcome });
  if (outcome.status !== "completed") await deletePendingCertificate(db, id);
}

/** Takes back what the phone awarded for a session that the server will never take. Its kilometres stay on show. */
export async function withdrawUnconfirmed(db: Db, { id, key, userId, tourId }: Session): Promise<void> {
  if ((await getCertificate(db, userId, tourId))?.serial) return;
  await db
    .update(measurements)
    .set({ measurement: sql`json_set(${measurements.measurement}, '$.coverage', json_array())` })
    .where(eq(measurements.sessionKey, key));
  await db.delete(medalAwards).where(eq(medalAwards.sessionId, id));
  await db.delete(coupons).where(and(eq(coupons.sessionId, id), isNull(coupons.confirmed)));
  await deletePendingCertificate(db, tourId);
  await reopenTour(db, tourId);
}

/** For a completed tour that turns out to be short. Only one can be active, so if the next has begun it is abandoned. */
export async function reopenTour(db: Db, tourId: string): Promise<void> {
  const tour = await getTour(db, tourId);
  if (tour?.status !== "completed") return;
  const isRival = and(eq(tours.lakeId, tour.lakeId), eq(tours.mode, tour.mode), eq(tours.status, "active"));
  const hasSuccessor = (await db.$count(tours, and(eq(tours.userId, tour.userId), isRival))) > 0;
  const status = hasSuccessor ? "abandoned" : "active";
  await updateTour(db, tourId, { status, completedAtMs: null, abandonPending: hasSuccessor });
}

/** The server keeps a tour whose only session was discarded. It sends the tour again with any later session. */
export async function deleteEmptyTours(db: Db, userId: string): Promise<void> {
  const itsSessions = db.select({ key: sessions.key }).from(sessions).where(eq(sessions.tourId, tours.id));
  await db.delete(tours).where(and(eq(tours.userId, userId), eq(tours.status, "active"), notExists(itsSessions)));
}

/** SQLite binds at most 32,766 values to a statement. */
const ROWS_PER_INSERT = 1000;

/** Leaves out one that was discarded here, or whose tour this version of the app could not read. */
async function addRestoredSessions(db: Db, userId: string, sent: SyncedSession[]): Promise<void> {
  const discardedIds = (await db.select().from(discards)).map((row) => row.sessionId);
  const isNamed = inArray(tours.id, [...new Set(sent.map((session) => session.tourId))]);
  const tourIds = (await db.select({ id: tours.id }).from(tours).where(isNamed)).map((row) => row.id);
  const added = sent.filter(({ id, tourId }) => !discardedIds.includes(id) && tourIds.includes(tourId));
  if (added.length === 0) return;

  const rows = added.map((session) => ({ id: session.id, userId, ...restoredColumns(session) }));
  const keys = await db.insert(sessions).values(rows).returning({ id: sessions.id, key: sessions.key });
  const keyOf = Object.fromEntries(keys.map(({ id, key }) => [id, key]));
  await db.insert(measurements).values(added.map(({ id, measurement }) => ({ sessionKey: keyOf[id], measurement })));
  await addPauses(
    db,
    added.flatMap(({ id, pauses }) => pauses.map((pause) => ({ sessionKey: keyOf[id], ...pause }))),
  );
}

async function addPauses(db: Db, rows: (typeof pauses.$inferInsert)[]): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await db.insert(pauses).values(rows.slice(from, from + ROWS_PER_INSERT));
  }
}

function restoredColumns(session: SyncedSession): Omit<typeof sessions.$inferInsert, "id" | "userId"> {
  const { tourId, state, startedAtMs, endedAtMs, pointCount, measurement } = session;
  const { distanceM, movingSeconds, timeline } = measurement;
  return {
    ...{ tourId, state, startedAtMs, endedAtMs, pointCount, distanceM, movingSeconds },
    lastFixMs: timeline.at(-1)?.timeMs ?? startedAtMs,
    restored: true,
    syncState: "synced",
    refusal: session.notCounted ?? null,
  };
}

/** A session of this phone's own takes only the server's result, and only once it is finished and synced. */
async function updateStoredSession(db: Db, stored: Session, sent: SyncedSession): Promise<void> {
  const sessionKey = stored.key;
  if (stored.restored) {
    // A track that has grown or been cut is downloaded afresh when needed.
    const outdated = stored.pointCount === sent.pointCount ? [paths, pauses] : [paths, pauses, fixes];
    for (const table of outdated) await db.delete(table).where(eq(table.sessionKey, sessionKey));
    await updateSession(db, sessionKey, { ...restoredColumns(sent), tourId: stored.tourId });
    await addPauses(
      db,
      sent.pauses.map((pause) => ({ sessionKey, ...pause })),
    );
  } else if (stored.state !== "finished" || stored.syncState !== "synced" || sent.state !== "finished") return;
  await putMeasurement(db, sessionKey, sent.measurement);
  if (sent.notCounted) await updateSession(db, sessionKey, { refusal: sent.notCounted });
}

/** Call after the tours, which moves the sessions of merged ones. */
export async function putServerSessions(db: Db, userId: string, sent: SyncedSession[]): Promise<void> {
  if (sent.length === 0) return;
  const unknown = new Map(sent.map((session) => [session.id, session]));
  for (const stored of await db
    .select()
    .from(sessions)
    .where(inArray(sessions.id, [...unknown.keys()]))) {
    await updateStoredSession(db, stored, unknown.get(stored.id) as SyncedSession);
    unknown.delete(stored.id);
  }
  if (unknown.size > 0) await addRestoredSessions(db, userId, [...unknown.values()]);
}

/** Returns the ids of the tours that lost a session. */
export async function deleteSessions(db: Db, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const deleted = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), inArray(sessions.id, ids)))
    .returning({ tourId: sessions.tourId });
  return deleted.map((session) => session.tourId);
}

/** Open sessions from elsewhere that have been silent since `silentSinceMs`, or whose tour went on on this phone. */
export async function listLeftOpen(db: Db, userId: string, silentSinceMs: number): Promise<string[]> {
  const own = alias(sessions, "own");
  const finishedHere = db
    .select({ key: own.key })
    .from(own)
    .where(and(eq(own.tourId, sessions.tourId), eq(own.restored, false), gt(own.endedAtMs, sessions.startedAtMs)));
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        inArray(sessions.state, ["recording", "paused"]),
        eq(sessions.userId, userId),
        eq(sessions.restored, true),
        or(lt(sessions.lastFixMs, silentSinceMs), exists(finishedHere)),
      ),
    );
  return rows.map((row) => row.id);
}

/** Call before the tours: one whose certificate is confirmed stays completed, whatever the server says. */
export async function deleteWithdrawnAwards(db: Db, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.delete(medalAwards).where(and(eq(medalAwards.userId, userId), sql`${medalAwards.medalId} IN ${ids}`));
  await db.delete(certificates).where(and(eq(certificates.userId, userId), sql`${certificates.tourId} IN ${ids}`));
  await db.delete(coupons).where(and(eq(coupons.userId, userId), sql`${coupons.challengeId} IN ${ids}`));
}

export async function putServerAwards(db: Db, userId: string, records: SyncRecords): Promise<void> {
  for (const { medalId, tourId, awardedAtMs } of records.medals) {
    const set = { tourId, awardedAtMs };
    await db
      .insert(medalAwards)
      .values({ userId, medalId, ...set })
      .onConflictDoUpdate({ target: [medalAwards.userId, medalAwards.medalId], set });
  }
  for (const { tourId, serial, verifyUrl, issuedAtMs, facts, correctionsLeft } of records.certificates) {
    const set = { serial, verifyUrl, issuedAtMs, facts, correctionsLeft };
    await db
      .insert(certificates)
      .values({ userId, tourId, ...set })
      .onConflictDoUpdate({ target: certificates.tourId, set });
  }
  for (const confirmed of records.coupons) {
    await db
      .insert(coupons)
      .values({ userId, challengeId: confirmed.challengeId, earnedAtMs: confirmed.issuedAtMs, confirmed })
      .onConflictDoUpdate({
        target: [coupons.userId, coupons.challengeId],
        set: { confirmed },
        // A reply that was on its way while the coupon was redeemed must not make it usable again.
        setWhere: sql`json_extract(${coupons.confirmed}, '$.status') IS NOT 'redeemed' OR ${confirmed.status} = 'redeemed'`,
      });
  }
}

/**
 * Call with the reply to a Finish, which lists all the user's medals. Where the server has not counted a session of that
 * tour, the phone's other medals for the tour rest on that session, and go.
 */
export async function deleteUnearnedMedals(db: Db, records: SyncRecords, sessionId: string): Promise<void> {
  const tourId = records.sessions.find(({ id }) => id === sessionId)?.tourId;
  if (!tourId) return;
  const uncounted = db
    .select({ key: sessions.key })
    .from(sessions)
    .where(and(eq(sessions.tourId, tourId), isUncounted));
  const confirmedIds = records.medals.map(({ medalId }) => medalId);
  await db
    .delete(medalAwards)
    .where(and(eq(medalAwards.tourId, tourId), notInArray(medalAwards.medalId, confirmedIds), exists(uncounted)));
}

export async function deletePendingCertificate(db: Db, tourId: string): Promise<void> {
  await db.delete(certificates).where(and(eq(certificates.tourId, tourId), isNull(certificates.serial)));
}

/** A withheld coupon stays in the list, to say why it will not come. */
export async function putWithheldCoupons(db: Db, userId: string, challengeIds: ChallengeId[]): Promise<void> {
  await addCoupons(
    db,
    challengeIds.map((challengeId) => ({ userId, challengeId, earnedAtMs: 0 })),
  );
  await db
    .update(coupons)
    .set({ withheld: inArray(coupons.challengeId, challengeIds) })
    .where(eq(coupons.userId, userId));
}

export async function deletePendingCoupons(db: Db, userId: string): Promise<void> {
  await db
    .delete(coupons)
    .where(and(eq(coupons.userId, userId), isNull(coupons.confirmed), eq(coupons.withheld, false)));
}
