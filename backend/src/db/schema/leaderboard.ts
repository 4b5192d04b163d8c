import type { LeaderboardFilter } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { doublePrecision, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { ownerId, parentId } from "./accounts";
import { sessions } from "./tours";

/** Lake, mode and period in one short key, as "tisza bike 2027-06". */
export type Board = `${LakeId} ${LeaderboardFilter["mode"]} ${string}`;

const dayColumns = () => ({
  userId: ownerId(),
  lakeId: text().$type<LakeId>().notNull(),
  mode: text().$type<Mode>().notNull(),
  date: text().notNull(),
  distanceM: doublePrecision().notNull(),
  reachedAtMs: doublePrecision().notNull(),
});

/** What a session adds to the leaderboard on one Budapest day, once overlaps with others are taken off. */
export const sessionDays = pgTable(
  "session_days",
  {
    sessionId: parentId(sessions),
    ...dayColumns(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.date] }), index().on(table.userId, table.date)],
);

/** The sums of `sessionDays`, so that a user's total adds up days, however many sessions they had. */
export const userDays = pgTable("user_days", dayColumns(), (table) => [
  primaryKey({ columns: [table.userId, table.date, table.lakeId, table.mode] }),
]);

/** Each user's total on each board, kept up at upload so that reading a board adds nothing up. */
export const standings = pgTable(
  "standings",
  {
    userId: ownerId(),
    board: text().$type<Board>().notNull(),
    /** Hundredths of a kilometre: the precision at which users tie. */
    score: integer().notNull(),
    reachedAtMs: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.board] }),
    index("standings_rank").on(table.board, table.score.desc().nullsFirst(), table.reachedAtMs, table.userId),
  ],
);

/**
 * How many of a board's standings lie in each narrow band of scores, so that a rank need not count them one by one.
 * Only the SQL function `count_standings` writes it, which a trigger also calls for each deleted user.
 */
export const standingCounts = pgTable(
  "standing_counts",
  {
    board: text().$type<Board>().notNull(),
    /** The band's lowest score. */
    band: integer().notNull(),
    users: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.board, table.band] })],
);
