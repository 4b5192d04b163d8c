// The season's figures, for the operator.
import type { CertificateFacts } from "@lake-trail/core/awards";
import { periodKey } from "@lake-trail/core/calendar";
import type { PartnerLocation } from "@lake-trail/core/contracts";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { certificates, coupons, deletedCouponCounts } from "../db/schema";

/** The location and its address are empty for coupons that are not tied to one. */
type CouponCount = typeof deletedCouponCounts.$inferSelect;

/** One for each month, challenge and location, in that order. */
function addedUp(counts: CouponCount[]): CouponCount[] {
  const sums = new Map<string, CouponCount>();
  for (const count of counts) {
    const key = [count.month, count.challengeId, count.location, count.address].join("\n");
    const { issued = 0, redeemed = 0 } = sums.get(key) ?? {};
    sums.set(key, { ...count, issued: issued + count.issued, redeemed: redeemed + count.redeemed });
  }
  return [...sums].sort(([a], [b]) => a.localeCompare(b, "hu")).map(([, sum]) => sum);
}

/** A coupon is issued for all its partner's locations, so its issue counts for one only where there is no other. */
async function countCoupons(db: Db, isWanted?: SQL): Promise<CouponCount[]> {
  const { challengeId, issuedAtMs, redeemedAtMs, redeemedLocation, partner } = coupons;
  const onlyLocation = sql<PartnerLocation | null>`case json_array_length(${partner}->'locations')
    when 1 then ${partner}->'locations'->0 end`;
  const rows = await db
    .select({ challengeId, issuedAtMs, redeemedAtMs, redeemedLocation, onlyLocation })
    .from(coupons)
    .where(isWanted);
  const counts = rows.flatMap((row) => {
    const at = (timeMs: number, place: PartnerLocation | null): CouponCount => ({
      ...{ month: periodKey("month", timeMs), challengeId: row.challengeId },
      ...{ location: place?.name ?? "", address: place?.address ?? "", issued: 0, redeemed: 0 },
    });
    const issue = { ...at(row.issuedAtMs, row.onlyLocation), issued: 1 };
    if (row.redeemedAtMs === null) return [issue];
    return [issue, { ...at(row.redeemedAtMs, row.redeemedLocation ?? row.onlyLocation), redeemed: 1 }];
  });
  return addedUp(counts);
}

/** Call in the transaction that deletes the account. Partners are paid by the report, so its past must not change. */
export async function keepCouponCounts(db: Db, userId: string): Promise<void> {
  const counts = await countCoupons(db, eq(coupons.userId, userId));
  if (!counts.length) return;
  const { month, challengeId, location, address, issued, redeemed } = deletedCouponCounts;
  await db
    .insert(deletedCouponCounts)
    .values(counts)
    .onConflictDoUpdate({
      target: [month, challengeId, location, address],
      set: { issued: sql`${issued} + excluded.issued`, redeemed: sql`${redeemed} + excluded.redeemed` },
    });
}

export async function couponReport(db: Db): Promise<CouponCount[]> {
  return addedUp([...(await countCoupons(db)), ...(await db.select().from(deletedCouponCounts))]);
}

export interface Finisher extends Omit<CertificateFacts, "outline" | "days"> {
  serial: string;
}

/** One for each certificate, of all users or of one, by lake and then in the order of finishing. */
export async function listFinishers(db: Db, userId?: string): Promise<Finisher[]> {
  // The drawings are nearly all of a certificate's size.
  const facts = sql<Omit<Finisher, "serial">>`${certificates.facts}::jsonb - 'outline' - 'days'`;
  const rows = await db
    .select({ serial: certificates.serial, facts })
    .from(certificates)
    .where(userId ? eq(certificates.userId, userId) : undefined);
  return rows
    .map((row) => ({ ...row.facts, serial: row.serial }))
    .sort((a, b) => a.lakeId.localeCompare(b.lakeId) || a.completedAtMs - b.completedAtMs);
}
