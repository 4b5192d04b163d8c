// A mailbox is where mail arrives, whichever of its addresses it was sent to. Each gets each coupon once.
import type { ChallengeId } from "@lake-trail/core/awards";
import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { and, eq, gt, isNull, sql } from "drizzle-orm";
import { domainToASCII } from "node:url";
import { type Placeholders, prepared } from "../db/database";
import { coupons, deletedCoupons, users } from "../db/schema";
import { type Context, keyedHash } from "./context";

/** The privacy notice states this. */
const KEPT_AFTER_DELETION_MS = 365 * MS_PER_DAY;
const USERS_PER_BATCH = 1_000;

/** Providers that deliver more than plus-addresses to one mailbox: each of its `domains`, with or without `ignored`. */
const PROVIDERS = [
  { domains: /^(gmail|googlemail)\.com$/, name: "gmail.com", ignored: /\./g },
  { domains: /^(icloud|me|mac)\.com$/, name: "icloud.com" },
  { domains: /^(proton\.me|pm\.me|protonmail\.(com|ch))$/, name: "proton.me", ignored: /[._-]/g },
  { domains: /^(ya\.ru|yandex\.(ru|com|by|kz|ua))$/, name: "yandex.ru", ignored: /[.-]/g },
  { domains: /^yahoo\.com$/, name: "yahoo.com", ignored: /-.*/g },
];

/** Fastmail delivers anything@anna.fastmail.com to anna@fastmail.com. */
const SUBDOMAIN_ADDRESS = /^.*@([^.]+)\.(fastmail\.\w+)$/;

/** A mailbox's name, the same for all addresses known to share it. It is for comparing: no mail is sent to it. */
export function mailboxOf(email: string): string {
  const [typedName, typedDomain] = email.split("@");
  // As mail is routed: a domain has many spellings in Unicode, and one in the DNS.
  const routed = `${typedName}@${(domainToASCII(typedDomain) || typedDomain).replace(/\.$/, "")}`;
  const [name, domain] = routed.replace(SUBDOMAIN_ADDRESS, "$1@$2").split("@");
  const untagged = name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}|\+.*/gu, "");
  const provider = PROVIDERS.find(({ domains }) => domains.test(domain));
  return `${provider?.ignored ? untagged.replace(provider.ignored, "") : untagged}@${provider?.name ?? domain}`;
}

/** Gives each account that lacks it its mailbox, which SQL alone cannot work out. Call at start. */
export async function fillInMailboxes({ db }: Context): Promise<void> {
  for (;;) {
    const batch = await db
      .select({ id: users.id, email: users.email })
      .from(users)
      .where(isNull(users.mailbox))
      .limit(USERS_PER_BATCH);
    if (!batch.length) return;
    const found = JSON.stringify(batch.map(({ id, email }) => ({ id, mailbox: mailboxOf(email) })));
    await db
      .update(users)
      .set({ mailbox: sql`found.mailbox` })
      .from(sql`json_to_recordset(${found}::text::json) as found (id uuid, mailbox text)`)
      .where(eq(users.id, sql`found.id`));
  }
}

const deletedCouponKey = (context: Context, email: string, challengeId: ChallengeId): string =>
  keyedHash(context, "coupon", mailboxOf(email), challengeId);

/** Both tables are read in one statement, so that a deletion cannot move the coupon between two looks. */
const findCoupons = prepared(
  (db, wanted: Placeholders<{ mailbox: string; challengeId: ChallengeId; key: string; nowMs: number }>) => {
    const isRemembered = and(eq(deletedCoupons.key, wanted.key), gt(deletedCoupons.expiresAtMs, wanted.nowMs));
    return db
      .select({ one: sql`1` })
      .from(coupons)
      .innerJoin(users, eq(users.id, coupons.userId))
      .where(and(eq(users.mailbox, wanted.mailbox), eq(coupons.challengeId, wanted.challengeId)))
      .unionAll(
        db
          .select({ one: sql`1` })
          .from(deletedCoupons)
          .where(isRemembered),
      );
  },
);

/** Call in the transaction that would issue the coupon. Until that ends, the mailbox's other accounts wait here. */
export async function mailboxHadCoupon(context: Context, email: string, challengeId: ChallengeId): Promise<boolean> {
  const { db, now } = context;
  const mailbox = mailboxOf(email);
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('lake-trail mailboxes'), hashtext(${mailbox}))`);
  const key = deletedCouponKey(context, email, challengeId);
  return (await findCoupons(db, { mailbox, challengeId, key, nowMs: now() })).length > 0;
}

/** Call in the transaction that deletes the account, with its row locked, so that no coupon is issued meanwhile. */
export async function rememberCoupons(context: Context, user: { id: string; email: string }): Promise<void> {
  const { db, now } = context;
  const held = await db.select({ challengeId: coupons.challengeId }).from(coupons).where(eq(coupons.userId, user.id));
  if (!held.length) return;
  const expiresAtMs = now() + KEPT_AFTER_DELETION_MS;
  await db
    .insert(deletedCoupons)
    .values(held.map(({ challengeId }) => ({ key: deletedCouponKey(context, user.email, challengeId), expiresAtMs })))
    .onConflictDoUpdate({ target: deletedCoupons.key, set: { expiresAtMs } });
}
