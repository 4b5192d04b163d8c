import type { CertificateFacts, ChallengeId, MedalId } from "@lake-trail/core/awards";
import type { Partner, PartnerLocation } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import { doublePrecision, index, integer, json, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { ownerId, parentId } from "./accounts";
import { tours } from "./tours";

export const medals = pgTable(
  "medals",
  {
    userId: ownerId(),
    medalId: text().$type<MedalId>().notNull(),
    lakeId: text().$type<LakeId>().notNull(),
    tourId: parentId(tours),
    awardedAtMs: doublePrecision().notNull(),
    revision: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.medalId] }), index().on(table.tourId)],
);

export const certificates = pgTable(
  "certificates",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    tourId: uuid()
      .notNull()
      .unique()
      .references(() => tours.id, { onDelete: "cascade" }),
    serial: text().notNull().unique(),
    /** The unguessable part of the verification address. */
    token: text().notNull().unique(),
    issuedAtMs: doublePrecision().notNull(),
    facts: json().$type<CertificateFacts>().notNull(),
    /** The idempotency key of each correction of the name that its owner has made. */
    correctionKeys: json().$type<string[]>().notNull().default([]),
    revision: integer().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** What a phone has shown of a certificate that a restore lost. It applies once the tour is complete again. */
export const printedCertificates = pgTable("printed_certificates", {
  tourId: uuid()
    .primaryKey()
    .references(() => tours.id, { onDelete: "cascade" }),
  token: text().notNull().unique(),
  /** Null unless its check letters prove it to be this user's. */
  serial: text(),
});

/** Never goes down, so that a deleted account's serial is not given out again. */
export const finisherCounts = pgTable(
  "finisher_counts",
  { lakeId: text().$type<LakeId>().notNull(), year: integer().notNull(), finishers: integer().notNull() },
  (table) => [primaryKey({ columns: [table.lakeId, table.year] })],
);

export const coupons = pgTable(
  "coupons",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    challengeId: text().$type<ChallengeId>().notNull(),
    /** A copy: an import may bring it up to date, but never moves a coupon to another partner. */
    partner: json().$type<Partner>().notNull(),
    code: text().notNull().unique(),
    issuedAtMs: doublePrecision().notNull(),
    expiresAtMs: doublePrecision().notNull(),
    redeemedAtMs: doublePrecision(),
    redeemedLocation: json().$type<PartnerLocation>(),
    idempotencyKey: uuid(),
    revision: integer().notNull(),
  },
  (table) => [unique("one_coupon_per_challenge").on(table.userId, table.challengeId)],
);

/** The coupons of deleted accounts, so that signing in again does not earn them anew. */
export const deletedCoupons = pgTable("deleted_coupons", {
  /** A keyed hash of mailbox and challenge. */
  key: text().primaryKey(),
  expiresAtMs: doublePrecision().notNull(),
});

/** What the coupons of deleted accounts add to the operator's report. It names nobody. */
export const deletedCouponCounts = pgTable(
  "deleted_coupon_counts",
  {
    /** In Budapest, as 2027-06. */
    month: text().notNull(),
    challengeId: text().$type<ChallengeId>().notNull(),
    location: text().notNull(),
    address: text().notNull(),
    issued: integer().notNull(),
    redeemed: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.month, table.challengeId, table.location, table.address] })],
);

/** What is left of an award that the operator has withdrawn, so that a pull can tell the phones. */
export const withdrawnAwards = pgTable(
  "withdrawn_awards",
  { userId: ownerId(), id: text().notNull(), revision: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
