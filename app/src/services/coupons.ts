import { type CouponStatus, couponStatusAt } from "@lake-trail/core/awards";
import type { Coupon } from "@lake-trail/core/contracts";
import uuid from "react-native-uuid";
import { hasErrorCode } from "@/api/call-failure";
import { request } from "@/api/request";
import { updateCoupon } from "@/data/awards";
import { write } from "@/data/database";
import type { StoredCoupon } from "@/data/schema";
import { clock } from "./clock";
import { refreshStoredData } from "./stored-data";

export type ShownStatus = CouponStatus | "pending";

/** The status from the server, except that an issued coupon also expires by the phone's clock. */
export function statusOf({ confirmed }: StoredCoupon): ShownStatus {
  if (!confirmed) return "pending";
  return confirmed.status === "issued" ? couponStatusAt(confirmed, clock.now()) : confirmed.status;
}

/** Throws if the coupon was not redeemed by this attempt. A refusal also updates its status. */
export async function redeemCoupon(stored: StoredCoupon, coupon: Coupon): Promise<void> {
  // Kept until an answer comes: after a lost reply, the retry must be told "done", not "already redeemed".
  const idempotencyKey = stored.redeemKey ?? uuid.v4();
  await write((db) => updateCoupon(db, stored, { redeemKey: idempotencyKey }));
  const storeCoupon = (confirmed: Coupon): Promise<void> =>
    write((db) => updateCoupon(db, stored, { confirmed, redeemKey: null }));
  try {
    await storeCoupon(
      await request("redeemCoupon", { params: { id: coupon.id }, body: { idempotencyKey } }, stored.userId),
    );
  } catch (error) {
    if (hasErrorCode(error, "coupon_redeemed")) await storeCoupon({ ...coupon, status: "redeemed" });
    if (hasErrorCode(error, "coupon_expired")) await storeCoupon({ ...coupon, status: "expired" });
    throw error;
  } finally {
    await refreshStoredData();
  }
}
