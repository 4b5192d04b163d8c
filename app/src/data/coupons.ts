import { and, eq } from "drizzle-orm";
import type { Db } from "./database";
import { coupons, type StoredCoupon } from "./schema";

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
