import { type ChallengeId, challengesMet, couponExpiresAtMs } from "@lake-trail/core/awards";
import { type Coupon, partnerSchema, Refusal, type ResponseOf } from "@lake-trail/core/contracts";
import { and, desc, eq, gt, isNull, ne, notInArray, sum } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { coupons, partners, sessionDays, sessions, tours } from "../db/schema";
import { type Change, changeRecords, type Context } from "./context";
import { mailboxHadCoupon } from "./mailboxes";
import { couponAt } from "./records";

/** Codes have no 0, O, 1 or I, which staff would misread. */
const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

/** One character for each byte, for people to read out. */
export const readableCode = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");

async function issueCoupon({ db, user, revision, now }: Change, challengeId: ChallengeId): Promise<void> {
  const [partner] = await db.select().from(partners).where(eq(partners.challengeId, challengeId));
  const issuedAtMs = now();
  const coupon = { userId: user.id, challengeId, partner: partnerSchema.parse(partner), issuedAtMs, revision };
  let issued;
  do {
    issued = await db
      .insert(coupons)
      .values({ ...coupon, code: readableCode(randomBytes(CODE_LENGTH)), expiresAtMs: couponExpiresAtMs(issuedAtMs) })
      .onConflictDoNothing({ target: coupons.code })
      .returning();
  } while (!issued.length);
}

/** One for each challenge that the user's finished sessions meet and whose coupon the user's mailbox has not had. */
export async function issueCoupons(change: Change): Promise<void> {
  const { db, user } = change;
  const completed = await db
    .selectDistinct({ lakeId: tours.lakeId })
    .from(tours)
    .where(and(eq(tours.userId, user.id), eq(tours.status, "completed")));
  const open = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, user.id), ne(sessions.state, "finished")));
  const [{ distanceM }] = await db
    .select({ distanceM: sum(sessionDays.distanceM) })
    .from(sessionDays)
    .where(and(eq(sessionDays.userId, user.id), notInArray(sessionDays.sessionId, open)));
  const held = await db.select({ challengeId: coupons.challengeId }).from(coupons).where(eq(coupons.userId, user.id));

  const met = challengesMet({ completedLakeIds: completed.map(({ lakeId }) => lakeId), distanceM: Number(distanceM) });
  for (const { id } of met) {
    const isHeld = held.some(({ challengeId }) => challengeId === id);
    if (!isHeld && !(await mailboxHadCoupon(change, user.email, id))) await issueCoupon(change, id);
  }
}

export async function listPartners({ db }: Context): Promise<ResponseOf<"listPartners">> {
  return { partners: await db.select().from(partners).orderBy(partners.challengeId) };
}

export async function listCoupons({ db, now }: Context, userId: string): Promise<ResponseOf<"listCoupons">> {
  const rows = await db.select().from(coupons).where(eq(coupons.userId, userId)).orderBy(desc(coupons.issuedAtMs));
  return { coupons: rows.map((row) => couponAt(row, now())) };
}

export function redeemCoupon(context: Context, userId: string, id: string, idempotencyKey: string): Promise<Coupon> {
  return changeRecords(context, userId, async ({ db, revision }) => {
    const nowMs = context.now();
    const isOwn = and(eq(coupons.id, id), eq(coupons.userId, userId));
    await db
      .update(coupons)
      .set({ redeemedAtMs: nowMs, idempotencyKey, revision })
      .where(and(isOwn, isNull(coupons.redeemedAtMs), gt(coupons.expiresAtMs, nowMs)));

    const [coupon] = await db.select().from(coupons).where(isOwn);
    if (!coupon) throw new Refusal("not_found", "You have no coupon with this id.");
    if (coupon.idempotencyKey === idempotencyKey) return couponAt(coupon, nowMs);
    if (coupon.redeemedAtMs !== null) throw new Refusal("coupon_redeemed", "This coupon has already been redeemed.");
    throw new Refusal("coupon_expired", "This coupon has expired.");
  });
}
