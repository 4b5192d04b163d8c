import { type ChallengeId, challengesMet, type MedalId } from "@lake-trail/core/awards";
import { and, eq, isNull, lte, notInArray } from "drizzle-orm";
import type { Db } from "./database";
import { summedDistanceM } from "./measurements";
import { coupons, medalAwards, type Session, type StoredCoupon, tours } from "./schema";

// Each award is added once, and adding it again changes nothing.

export async function addMedalAwards(db: Db, awards: (typeof medalAwards.$inferInsert)[]): Promise<void> {
  if (awards.length > 0) await db.insert(medalAwards).values(awards).onConflictDoNothing();
}

export async function addCoupons(db: Db, earned: (typeof coupons.$inferInsert)[]): Promise<void> {
  if (earned.length > 0) await db.insert(coupons).values(earned).onConflictDoNothing();
}

export async function deleteMedalsOfSession(db: Db, sessionId: string, exceptIds: MedalId[]): Promise<void> {
  await db
    .delete(medalAwards)
    .where(and(eq(medalAwards.sessionId, sessionId), notInArray(medalAwards.medalId, exceptIds)));
}

export async function deleteMedalsOfTour(db: Db, tourId: string, exceptIds: MedalId[]): Promise<void> {
  await db.delete(medalAwards).where(and(eq(medalAwards.tourId, tourId), notInArray(medalAwards.medalId, exceptIds)));
}

export async function deletePendingCouponsExcept(db: Db, userId: string, keptIds: ChallengeId[]): Promise<void> {
  await db
    .delete(coupons)
    .where(and(eq(coupons.userId, userId), isNull(coupons.confirmed), notInArray(coupons.challengeId, keptIds)));
}

export function listMedalAwards(db: Db, userId: string): Promise<(typeof medalAwards.$inferSelect)[]> {
  return db.select().from(medalAwards).where(eq(medalAwards.userId, userId));
}

export function listCoupons(db: Db, userId: string): Promise<(typeof coupons.$inferSelect)[]> {
  return db.select().from(coupons).where(eq(coupons.userId, userId));
}

export interface Earned {
  medalIds: MedalId[];
  challengeIds: ChallengeId[];
}

async function challengesMetAt(db: Db, userId: string, timeMs: number): Promise<ChallengeId[]> {
  const completed = await db
    .selectDistinct({ lakeId: tours.lakeId })
    .from(tours)
    .where(and(eq(tours.userId, userId), lte(tours.completedAtMs, timeMs)));
  const distanceM = await summedDistanceM(db, userId, timeMs);
  return challengesMet({ completedLakeIds: completed.map((tour) => tour.lakeId), distanceM }).map(({ id }) => id);
}

/** An award belongs to the session whose Finish gave it on this phone, or else to the one in which it was reached. */
export async function earnedBy(db: Db, { id, userId, tourId, startedAtMs, endedAtMs }: Session): Promise<Earned> {
  const endMs = endedAtMs ?? 0;
  const metBefore = await challengesMetAt(db, userId, startedAtMs);
  const metDuring = (await challengesMetAt(db, userId, endMs)).filter((met) => !metBefore.includes(met));
  const belongsHere = ({ sessionId }: { sessionId: string | null }, reachedHere: boolean): boolean =>
    sessionId ? sessionId === id : reachedHere;

  const medals = (await listMedalAwards(db, userId)).filter((medal) =>
    belongsHere(medal, medal.tourId === tourId && medal.awardedAtMs >= startedAtMs && medal.awardedAtMs <= endMs),
  );
  return {
    medalIds: medals.map((medal) => medal.medalId).sort(),
    challengeIds: (await listCoupons(db, userId))
      .filter((coupon) => belongsHere(coupon, metDuring.includes(coupon.challengeId)))
      .map((coupon) => coupon.challengeId),
  };
}

export async function updateCoupon(
  db: Db,
  { userId, challengeId }: Pick<StoredCoupon, "userId" | "challengeId">,
  change: Partial<Pick<StoredCoupon, "confirmed" | "redeemKey">>,
): Promise<void> {
  await db
    .update(coupons)
    .set(change)
    .where(and(eq(coupons.userId, userId), eq(coupons.challengeId, challengeId)));
}
