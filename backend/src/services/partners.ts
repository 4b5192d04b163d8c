// Who honours each challenge's coupon, and where.
import type { ChallengeId } from "@lake-trail/core/awards";
import type { Partner, ResponseOf } from "@lake-trail/core/contracts";
import type { ImportedPartner } from "@lake-trail/core/imports";
import { and, eq, gt, inArray, isNull, type SQL, sql } from "drizzle-orm";
import { type Db, type Placeholders, prepared } from "../db/database";
import { coupons, partners, users } from "../db/schema";

function asPartner({ locations, offer, sample }: Omit<typeof partners.$inferSelect, "challengeId">): Partner {
  return { ...locations[0], locations, offer, sample };
}

const findPartner = prepared((db, { challengeId }: Placeholders<{ challengeId: ChallengeId }>) =>
  db.select().from(partners).where(eq(partners.challengeId, challengeId)),
);

export async function partnerOf(db: Db, challengeId: ChallengeId): Promise<Partner> {
  return asPartner((await findPartner(db, { challengeId }))[0]);
}

export async function listPartners(db: Db): Promise<ResponseOf<"listPartners">> {
  const rows = await db.select().from(partners).orderBy(partners.challengeId);
  return { partners: rows.map((row) => ({ challengeId: row.challengeId, ...asPartner(row) })) };
}

/** Picks the usable coupons with an older copy of this partner: one that has the name of one of its locations. */
function hasOutdatedCopy(challengeId: ChallengeId, partner: Partner, nowMs: number): SQL | undefined {
  const copy = sql`${coupons.partner}::jsonb`;
  const asJson = (value: object): SQL => sql`${JSON.stringify(value)}::text::jsonb`;
  const names = [...new Set(partner.locations.map(({ name }) => name))];
  const patterns = names.map((name) => asJson({ sample: false, locations: [{ name }] }));
  return and(
    eq(coupons.challengeId, challengeId),
    isNull(coupons.redeemedAtMs),
    gt(coupons.expiresAtMs, nowMs),
    sql`${copy} @> any(array[${sql.join(patterns, sql`, `)}]) and ${copy} <> ${asJson(partner)}`,
  );
}

/** Raises the revision of the coupons' owners, so that their phones pull the change. Returns how many coupons changed. */
async function updateCoupons(db: Db, isOutdated: SQL | undefined, partner: Partner): Promise<number> {
  const isOwner = inArray(users.id, db.select({ id: coupons.userId }).from(coupons).where(isOutdated));
  // Users are locked in the order of their ids everywhere, so that a running server cannot deadlock with this.
  const locked = db.select({ id: users.id }).from(users).where(isOwner).orderBy(users.id).for("no key update");
  const owners = db.$with("owners").as(
    db
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .where(inArray(users.id, locked))
      .returning({ id: users.id, revision: users.revision }),
  );
  const updated = await db
    .with(owners)
    .update(coupons)
    .set({ partner, revision: sql`${owners.revision}` })
    .from(owners)
    .where(and(eq(coupons.userId, owners.id), isOutdated))
    .returning({ id: coupons.id });
  return updated.length;
}

interface StoredPartners extends ResponseOf<"listPartners"> {
  /** Coupons already issued that took their partner's new locations and offer. */
  updatedCoupons: number;
}

/** Returns every challenge's partner, also those that the import left as they were. */
export function storePartners(db: Db, imported: ImportedPartner[], nowMs: number): Promise<StoredPartners> {
  return db.transaction(async (db) => {
    let updatedCoupons = 0;
    for (const { challengeId, ...given } of imported) {
      const row = { ...given, sample: false };
      await db.update(partners).set(row).where(eq(partners.challengeId, challengeId));
      const partner = asPartner(row);
      updatedCoupons += await updateCoupons(db, hasOutdatedCopy(challengeId, partner, nowMs), partner);
    }
    return { ...(await listPartners(db)), updatedCoupons };
  });
}
