import type { CertificateFacts, ChallengeId, MedalId } from "@lake-trail/core/awards";
import type { Coupon } from "@lake-trail/core/contracts";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

// `sessionId` is the session whose Finish earned the award on this phone, if any.

export const medalAwards = sqliteTable(
  "medal_awards",
  {
    userId: text().notNull(),
    medalId: text().$type<MedalId>().notNull(),
    tourId: text().notNull(),
    sessionId: text(),
    awardedAtMs: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.medalId] })],
);

export const certificates = sqliteTable(
  "certificates",
  {
    tourId: text().primaryKey(),
    userId: text().notNull(),
    issuedAtMs: integer().notNull(),
    /** This and `verifyUrl` are null until the server confirms the certificate. */
    serial: text(),
    verifyUrl: text(),
    facts: text({ mode: "json" }).$type<CertificateFacts>().notNull(),
  },
  (table) => [index("certificates_by_user").on(table.userId, table.issuedAtMs)],
);

export const coupons = sqliteTable(
  "coupons",
  {
    userId: text().notNull(),
    challengeId: text().$type<ChallengeId>().notNull(),
    sessionId: text(),
    earnedAtMs: integer().notNull(),
    /** The coupon as the server issued it. Null while it is pending. */
    confirmed: text({ mode: "json" }).$type<Coupon>(),
    /** The idempotency key of an attempt to redeem that has had no answer yet. */
    redeemKey: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.challengeId] })],
);

export type StoredCertificate = typeof certificates.$inferSelect;
export type StoredCoupon = typeof coupons.$inferSelect;
