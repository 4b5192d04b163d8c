import type { SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, exists, isNull, notInArray, sql } from "drizzle-orm";
import type { Db } from "./database";
import { isUncounted } from "./outbox";
import { certificates, coupons, medalAwards, sessions } from "./schema";

/** Stores the server's awards over the phone's. `sessionId` is credited with those that the phone did not hold. */
export async function putServerAwards(
  db: Db,
  userId: string,
  records: SyncRecords,
  sessionId: string | null,
): Promise<void> {
  const owner = { userId, sessionId };
  for (const { medalId, tourId, awardedAtMs } of records.medals) {
    const set = { tourId, awardedAtMs };
    await db
      .insert(medalAwards)
      .values({ ...owner, medalId, ...set })
      .onConflictDoUpdate({ target: [medalAwards.userId, medalAwards.medalId], set });
  }
  for (const { tourId, serial, verifyUrl, issuedAtMs, facts } of records.certificates) {
    const set = { serial, verifyUrl, issuedAtMs, facts };
    await db
      .insert(certificates)
      .values({ userId, tourId, ...set })
      .onConflictDoUpdate({ target: certificates.tourId, set });
  }
  for (const confirmed of records.coupons) {
    await db
      .insert(coupons)
      .values({ ...owner, challengeId: confirmed.challengeId, earnedAtMs: confirmed.issuedAtMs, confirmed })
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

export async function deletePendingCoupons(db: Db, userId: string): Promise<void> {
  await db.delete(coupons).where(and(eq(coupons.userId, userId), isNull(coupons.confirmed)));
}
