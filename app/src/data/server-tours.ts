import type { SyncedTour } from "@lake-trail/core/contracts";
import { and, eq, inArray, isNull, notExists, sql } from "drizzle-orm";
import { getCertificate } from "./awards";
import type { Db } from "./database";
import { hasUnsyncedFinish } from "./outbox";
import { certificates, coupons, measurements, medalAwards, type Session, sessions, type Tour, tours } from "./schema";
import { deletePendingCertificate } from "./server-awards";
import { getTour, updateTour } from "./tours";

type Outcome = Pick<Tour, "status" | "completedAtMs" | "abandonPending">;

/** The server's word holds, except over what it has yet to hear of or has lost. `held` are the phone's copies of the tour. */
async function outcomeOf(db: Db, userId: string, tour: SyncedTour, held: Tour[]): Promise<Outcome> {
  const servers = { status: tour.status, completedAtMs: tour.completedAtMs, abandonPending: false };
  if (tour.status === "completed") return servers;
  const abandonPending = held.some((copy) => copy.abandonPending);
  const completed = held.find((copy) => copy.status === "completed");
  const isConfirmed = async (): Promise<boolean> => Boolean((await getCertificate(db, userId, tour.id))?.serial);
  if (completed && ((await hasUnsyncedFinish(db, userId, tour.id)) || (await isConfirmed()))) {
    return { status: "completed", completedAtMs: completed.completedAtMs, abandonPending };
  }
  return abandonPending ? { ...servers, status: "abandoned", abandonPending } : servers;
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
  const held = await db
    .select()
    .from(tours)
    .where(inArray(tours.id, [id, ...mergedIds]));
  await db
    .insert(tours)
    .values({ id, userId, lakeId, mode, status, startedAtMs, completedAtMs, coveredKm })
    .onConflictDoNothing();
  if (held.length === 0) return;
  for (const copy of held) if (copy.id !== id) await mergeTour(db, copy.id, id);

  const outcome = await outcomeOf(db, userId, tour, held);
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
