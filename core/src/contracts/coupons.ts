import { z } from "zod";
import { CHALLENGE_IDS, COUPON_STATUSES } from "../awards";
import { idSchema, latLonSchema, timeMsSchema } from "./common";

/** A counter at which a coupon can be redeemed. Its name and address identify it. */
const locationSchema = latLonSchema.extend({ name: z.string(), address: z.string() });
export type PartnerLocation = z.infer<typeof locationSchema>;

const locationNameSchema = locationSchema.pick({ name: true, address: true });
type LocationName = z.infer<typeof locationNameSchema>;

export const isSameLocation = (a: LocationName, b: LocationName): boolean =>
  a.name === b.name && a.address === b.address;

/** A partner's own name, address and position are those of its first location. */
const partnerSchema = locationSchema.extend({
  locations: z.array(locationSchema),
  /** What a coupon is good for, in the operator's words. Null means one ice cream. */
  offer: z.string().nullable(),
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
  /** Where it was redeemed. Null also if the call named none of several locations. */
  redeemedLocation: locationSchema.nullable(),
});
export type Coupon = z.infer<typeof couponSchema>;

export const couponListSchema = z.object({ coupons: z.array(couponSchema) });

export const redeemSchema = z.object({
  /** Made once for an attempt to redeem, and sent again with each retry of it. */
  idempotencyKey: idSchema,
  location: locationNameSchema.optional(),
});
export type RedeemRequest = z.infer<typeof redeemSchema>;
