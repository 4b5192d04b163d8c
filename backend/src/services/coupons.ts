import { type ChallengeId, challengesMet, couponExpiresAtMs, couponStatusAt } from "@lake-trail/core/awards";
import {
  type Coupon,
  isSameLocation,
  type PartnerLocation,
  type RedeemRequest,
  Refusal,
  type ResponseOf,
} from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import { and, desc, eq, isNull, ne, not, sql, sum } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { type Placeholders, prepared } from "../db/database";
import { coupons, sessionDays, sessions, tours, userDays, users } from "../db/schema";
import { type Change, changeRecords, type Context } from "./context";
import { mailboxHadCoupon } from "./mailboxes";
import { partnerOf } from "./partners";
import { couponAt } from "./records";

/** Codes have no 0, O, 1 or I, which staff would misread. */
const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

/** One character for each byte, for people to read out. */
export const readableCode = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");

const insertCoupon = prepared((db, row: Placeholders<typeof coupons.$inferInsert>) =>
  db.insert(coupons).values(row).onConflictDoNothing({ target: coupons.code }).returning({ id: coupons.id }),
);

async function issueCoupon({ db, user, revision, now }: Change, challengeId: ChallengeId): Promise<void> {
  const partner = await partnerOf(db, challengeId);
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

/** The challenges that the user's finished sessions meet, and those whose coupon the user holds. */
export async function readChallenges({ db, user }: Change): Promise<Record<"metIds" | "heldIds", ChallengeId[]>> {
  const [{ heldIds, ...achieved }] = await readAchievements(db, { userId: user.id });
  return { heldIds, metIds: challengesMet(achieved).map(({ id }) => id) };
}

/** Issues one for each challenge that is met and whose coupon the mailbox has not had. */
export async function issueCoupons(change: Change): Promise<void> {
  const { db, user } = change;
  const { metIds, heldIds } = await readChallenges(change);
  const withheld: ChallengeId[] = [];
  for (const id of metIds) {
    if (heldIds.includes(id)) continue;
    if (await mailboxHadCoupon(change, user.email, id)) withheld.push(id);
    else await issueCoupon(change, id);
  }
  const withheldChallengeIds = withheld.length ? withheld : null;
  if (!withheldChallengeIds && !user.withheldChallengeIds) return;
  await db.update(users).set({ withheldChallengeIds }).where(eq(users.id, user.id));
}

export async function listCoupons({ db, now }: Context, userId: string): Promise<ResponseOf<"listCoupons">> {
  const rows = await db.select().from(coupons).where(eq(coupons.userId, userId)).orderBy(desc(coupons.issuedAtMs));
  return { coupons: rows.map((row) => couponAt(row, now())) };
}

/** The location that a redeem names, or else the only one. */
function chosenLocation(locations: PartnerLocation[], named: RedeemRequest["location"]): PartnerLocation | null {
  if (!named) return locations.length === 1 ? locations[0] : null;
  const location = locations.find((each) => isSameLocation(each, named));
  if (!location) throw new Refusal("location_unknown", "This coupon is not good at that location.");
  return location;
}

export function redeemCoupon(context: Context, userId: string, id: string, request: RedeemRequest): Promise<Coupon> {
  const { idempotencyKey } = request;
  return changeRecords(context, userId, async ({ db, revision }) => {
    const nowMs = context.now();
    const isOwn = and(eq(coupons.id, id), eq(coupons.userId, userId));
    const [coupon] = await db.select().from(coupons).where(isOwn);
    if (!coupon) throw new Refusal("not_found", "You have no coupon with this id.");
    if (coupon.idempotencyKey === idempotencyKey) return couponAt(coupon, nowMs);
    const status = couponStatusAt(coupon, nowMs);
    if (status === "redeemed") throw new Refusal("coupon_redeemed", "This coupon has already been redeemed.");
    if (status === "expired") throw new Refusal("coupon_expired", "This coupon has expired.");

    const redeemedLocation = chosenLocation(coupon.partner.locations, request.location);
    const [redeemed] = await db
      .update(coupons)
      .set({ redeemedAtMs: nowMs, redeemedLocation, idempotencyKey, revision })
      .where(and(isOwn, isNull(coupons.redeemedAtMs)))
      .returning();
    return couponAt(redeemed, nowMs);
  });
}
