import { type CouponStatus, couponStatusAt } from "@lake-trail/core/awards";
import type { Coupon, PartnerLocation } from "@lake-trail/core/contracts";
import uuid from "react-native-uuid";
import { CallFailure, hasErrorCode, isRequestRejected } from "@/api/call-failure";
import { request } from "@/api/request";
import { updateCoupon } from "@/data/awards";
import { write } from "@/data/database";
import type { StoredCoupon } from "@/data/schema";
import { clock } from "./clock";
import { refreshStoredData, syncTriggers } from "./stored-data";

/** `unanswered`: this phone asked to redeem it, and does not know yet whether that worked. */
export type ShownStatus = CouponStatus | "pending" | "withheld" | "unanswered";

/** An issued coupon also expires by the phone's clock. */
export function statusOf({ confirmed, withheld, redeemKey }: StoredCoupon): ShownStatus {
  if (!confirmed) return withheld ? "withheld" : "pending";
  const status = confirmed.status === "issued" ? couponStatusAt(confirmed, clock.now()) : confirmed.status;
  // A pull may say "redeemed" first, but only the retry can tell whether it was by this phone.
  return redeemKey && status !== "expired" ? "unanswered" : status;
}

type CouponChange = Parameters<typeof updateCoupon>[2];

/** What a failed attempt has shown about the coupon. */
function changeAfter(error: unknown, coupon: Coupon, earlierKey: string | null): CouponChange | null {
  if (hasErrorCode(error, "coupon_redeemed")) return { confirmed: { ...coupon, status: "redeemed" }, redeemKey: null };
  if (hasErrorCode(error, "coupon_expired")) return { confirmed: { ...coupon, status: "expired" }, redeemKey: null };
  if (isRequestRejected(error)) return { redeemKey: null };
  const mayHaveWorked = !(error instanceof CallFailure) || error.kind === "unreachable";
  return mayHaveWorked ? null : { redeemKey: earlierKey };
}

/** Resolves once for each coupon, which is the staff's cue to serve. A refusal also updates its status. */
export async function redeemCoupon(stored: StoredCoupon, coupon: Coupon, location: PartnerLocation): Promise<Coupon> {
  const store = (change: CouponChange): Promise<void> => write((db) => updateCoupon(db, stored, change));
  // Kept until an answer comes: after a lost reply, the retry must be told "done", not "already redeemed".
  const idempotencyKey = stored.redeemKey ?? uuid.v4();
  await store({ redeemKey: idempotencyKey });
  try {
    const input = { params: { id: coupon.id }, body: { idempotencyKey, location } };
    const confirmed = await request("redeemCoupon", input, stored.userId);
    await store({ confirmed, redeemKey: null });
    // Not awaited, or the screen would say "redeemed earlier" before it says to serve.
    void refreshStoredData();
    return confirmed;
  } catch (error) {
    const change = changeAfter(error, coupon, stored.redeemKey);
    if (change) await store(change);
    // The server knows more than the phone: where it was redeemed, or its new locations.
    if (isRequestRejected(error)) syncTriggers.emit("coupon");
    await refreshStoredData();
    throw error;
  }
}
