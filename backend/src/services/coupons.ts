import { type ChallengeId, challengesMet, couponExpiresAtMs } from "@lake-trail/core/awards";
import { type Coupon, partnerSchema, Refusal, type ResponseOf } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import { and, desc, eq, gt, isNull, ne, not, sql, sum } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { type Placeholders, prepared } from "../db/database";
import { coupons, partners, sessionDays, sessions, tours, userDays } from "../db/schema";
import { type Change, changeRecords, type Context } from "./context";
import { mailboxHadCoupon } from "./mailboxes";
import { couponAt } from "./records";

/** Codes have no 0, O, 1 or I, which staff would misread. */
const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

/** One character for each byte, for people to read out. */
export const readableCode = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");

const findPartner = prepared((db, { challengeId }: Placeholders<{ challengeId: ChallengeId }>) =>
  db.select().from(partners).where(eq(partners.challengeId, challengeId)),
);

const insertCoupon = prepared((db, row: Placeholders<typeof coupons.$inferInsert>) =>
  db.insert(coupons).values(row).onConflictDoNothing({ target: coupons.code }).returning({ id: coupons.id }),
);

async function issueCoupon({ db, user, revision, now }: Change, challengeId: ChallengeId): Promise<void> {
  const partner = partnerSchema.parse((await findPartner(db, { challengeId }))[0]);
  const issuedAtMs = now();
  const coupon = { userId: user.id, challengeId, partner, issuedAtMs, expiresAtMs: couponExpiresAtMs(issuedAtMs) };
  let issued;
  do issued = await insertCoupon(db, { ...coupon, code: readableCode(randomBytes(CODE_LENGTH)), revision });
  while (!issued.length);
}

const readAchievements = prepared((db, { userId }: Placeholders<{ userId: string }>) => {
  const completed = db
    .selectDistinct({ lakeId: tours.lakeId })
    .from(tours)
    .where(and(eq(tours.userId, userId), eq(tours.status, "completed")));
  const held = db.select({ challengeId: coupons.challengeId }).from(coupons).where(eq(coupons.userId, userId));
  const openIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), not(sessions.final), ne(sessions.state, "finished")));
  const openM = db
    .select({ distanceM: sum(sessionDays.distanceM) })
    .from(sessionDays)
    .where(eq(sessionDays.sessionId, sql`any(array${openIds})`));
  return db
    .select({
      completedLakeIds: sql<LakeId[]>`array${completed}`,
      heldIds: sql<ChallengeId[]>`array${held}`,
      distanceM: sql<number>`coalesce(${sum(userDays.distanceM)}, 0) - coalesce(${openM}, 0)`,
    })
    .from(userDays)
    .where(eq(userDays.userId, userId));
});

/** Issues one for each challenge that the user's finished sessions meet and whose coupon the mailbox has not had. */
export async function issueCoupons(change: Change): Promise<void> {
  const { db, user } = change;
  const [{ heldIds, ...achieved }] = await readAchievements(db, { userId: user.id });
  for (const { id } of challengesMet(achieved)) {
    if (!heldIds.includes(id) && !(await mailboxHadCoupon(change, user.email, id))) await issueCoupon(change, id);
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
