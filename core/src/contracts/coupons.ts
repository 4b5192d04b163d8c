import { z } from "zod";
import { CHALLENGE_IDS, COUPON_STATUSES } from "../awards";
import { idSchema, latLonSchema, timeMsSchema } from "./common";

export const partnerSchema = latLonSchema.extend({
  name: z.string(),
  address: z.string(),
  /** A made-up partner of the demo, which must be marked as such wherever it is shown. */
  sample: z.boolean(),
});
export type Partner = z.infer<typeof partnerSchema>;

/** Who honours each challenge's coupon. */
export const partnerListSchema = z.object({
  partners: z.array(partnerSchema.extend({ challengeId: z.enum(CHALLENGE_IDS) })),
});

export const couponSchema = z.object({
  id: idSchema,
  challengeId: z.enum(CHALLENGE_IDS),
  partner: partnerSchema,
  code: z.string(),
  /** As of the reply. Expiry is no change that a pull reports: compare `expiresAtMs` with the clock. */
  status: z.enum(COUPON_STATUSES),
  issuedAtMs: timeMsSchema,
  expiresAtMs: timeMsSchema,
  redeemedAtMs: timeMsSchema.nullable(),
});
export type Coupon = z.infer<typeof couponSchema>;

export const couponListSchema = z.object({ coupons: z.array(couponSchema) });

/** The key is made once for an attempt to redeem, and sent again with each retry of it. */
export const redeemSchema = z.object({ idempotencyKey: idSchema });
