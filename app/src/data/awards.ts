import type { ChallengeId, MedalId } from "@lake-trail/core/awards";
import { and, eq } from "drizzle-orm";
import type { Db } from "./database";
import { certificates, coupons, medalAwards, type Session } from "./schema";

// Each award is added once, and adding it again changes nothing.

export async function addMedalAwards(db: Db, awards: (typeof medalAwards.$inferInsert)[]): Promise<void> {
  if (awards.length > 0) await db.insert(medalAwards).values(awards).onConflictDoNothing();
}

export async function addCertificate(db: Db, certificate: typeof certificates.$inferInsert): Promise<void> {
  await db.insert(certificates).values(certificate).onConflictDoNothing();
}

export async function addCoupons(db: Db, earned: (typeof coupons.$inferInsert)[]): Promise<void> {
  if (earned.length > 0) await db.insert(coupons).values(earned).onConflictDoNothing();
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
  /** Its Finish completed the tour. */
  certificate: boolean;
}

export async function earnedBy(db: Db, { id, userId, tourId }: Session): Promise<Earned> {
  const itsCertificate = and(eq(certificates.tourId, tourId), eq(certificates.sessionId, id));
  const isIts = (award: { sessionId: string | null }): boolean => award.sessionId === id;
  return {
    medalIds: (await listMedalAwards(db, userId))
      .filter(isIts)
      .map((award) => award.medalId)
      .sort(),
    challengeIds: (await listCoupons(db, userId)).filter(isIts).map((coupon) => coupon.challengeId),
    certificate: (await db.select({ id: certificates.tourId }).from(certificates).where(itsCertificate)).length > 0,
  };
}
