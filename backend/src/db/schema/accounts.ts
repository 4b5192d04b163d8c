import type { ChallengeId } from "@lake-trail/core/awards";
import type { NotNull } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  type PgColumn,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  uuid,
} from "drizzle-orm/pg-core";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** What the address has in common with its aliases. Null only until the first start after an upgrade. */
    mailbox: text(),
    displayName: text(),
    /** What a search compares the display name by. */
    nameKey: text(),
    certificateName: text(),
    /** When each name was last edited. An earlier edit that arrives later is passed over. */
    displayNameAtMs: doublePrecision().notNull().default(0),
    certificateNameAtMs: doublePrecision().notNull().default(0),
    /** Challenges that the user has met without a coupon, because the mailbox has had it. */
    withheldChallengeIds: json().$type<ChallengeId[]>(),
    /** The operator keeps the user off the leaderboard and out of searches. */
    hidden: boolean().notNull().default(false),
    /** When each voided session began. That tells it under a new id, which a change of mode gives it. */
    voidedStarts: json().$type<number[]>().notNull().default([]),
    createdAtMs: doublePrecision().notNull(),
    /** Rises with each change to the user's records, and each changed row takes the new value, by which a pull finds it. */
    revision: integer().notNull().default(0),
  },
  (table) => [index().on(table.nameKey), index().on(table.mailbox)],
);

/** A column for the id of a row in `parent`. Deleting that row deletes this one. */
export function parentId(parent: { id: PgColumn }): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => parent.id, { onDelete: "cascade" });
}

export const ownerId = (): ReturnType<typeof parentId> => parentId(users);

export const devices = pgTable(
  "devices",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    /** Of the newest refresh token that has been used. */
    generation: integer().notNull().default(0),
    expiresAtMs: doublePrecision().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A user who is merely missing may have been lost with a restore, so phones wipe their copy only for one of these. */
export const deletedAccounts = pgTable("deleted_accounts", {
  /** A hash of the user's id. */
  key: text().primaryKey(),
});

export const mailedCodes = pgTable("mailed_codes", {
  /** A keyed hash of purpose and address. */
  key: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  /** A keyed hash of the idempotency key that the code was used with. Null until then. */
  spentBy: text(),
  expiresAtMs: doublePrecision().notNull(),
});

export const rateLimits = pgTable("rate_limits", {
  /** A keyed hash of the limit's name and of whom it counts. */
  key: text().primaryKey(),
  used: integer().notNull(),
  expiresAtMs: doublePrecision().notNull(),
});

/** Values that the server makes up once, and all its processes share. */
export const generatedSettings = pgTable("generated_settings", {
  name: text().primaryKey(),
  value: text().notNull(),
});
