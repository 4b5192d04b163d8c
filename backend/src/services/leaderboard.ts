import { periodKey } from "@lake-trail/core/calendar";
import {
  type Leaderboard,
  LEADERBOARD_ROWS,
  type LeaderboardFilter,
  type LeaderboardRow,
} from "@lake-trail/core/contracts";
import { and, count, desc, eq, gt, gte, lt, min, sql, sum } from "drizzle-orm";
import { type Db, type Placeholders, prepared } from "../db/database";
import { type Board, standingCounts, standings, users } from "../db/schema";
import type { Context } from "./context";
import { METRES_PER_SCORE, type Standing } from "./standings";

const { userId, board, score, reachedAtMs } = standings;

const MAX_SCORE = 2 ** 31 - 1;

const readHigherBands = prepared((db, own: Placeholders<Standing>) =>
  db
    .select({ users: sum(standingCounts.users), fromScore: min(standingCounts.band) })
    .from(standingCounts)
    .where(and(eq(standingCounts.board, own.board), gt(standingCounts.band, own.score))),
);

const countAheadInBand = prepared((db, own: Placeholders<Standing & { nextBand: number }>) => {
  const isInBand = and(eq(board, own.board), gte(score, own.score), lt(score, own.nextBand));
  const isAhead = sql`(${score} > ${own.score} or (${reachedAtMs}, ${userId}) < (${own.reachedAtMs}, ${own.userId}))`;
  return db.select({ users: count() }).from(standings).where(and(isInBand, isAhead));
});

/** The users in higher bands are known, so only those in the user's own band are counted. */
export async function rankOf(db: Db, own: Standing): Promise<number> {
  const [higher] = await readHigherBands(db, own);
  const [ahead] = await countAheadInBand(db, { ...own, nextBand: higher.fromScore ?? MAX_SCORE });
  return 1 + Number(higher.users) + ahead.users;
}

function selectNamed(db: Db) {
  const displayName = db.select({ name: users.displayName }).from(users).where(eq(users.id, userId));
  return db.select({ userId, board, score, reachedAtMs, displayName: sql<string>`${displayName}` }).from(standings);
}

const readTop = prepared((db, wanted: Placeholders<{ board: Board }>) =>
  selectNamed(db).where(eq(board, wanted.board)).orderBy(desc(score), reachedAtMs, userId).limit(LEADERBOARD_ROWS),
);

const readOwn = prepared((db, own: Placeholders<{ board: Board; userId: string }>) =>
  selectNamed(db).where(and(eq(board, own.board), eq(userId, own.userId))),
);

export async function getLeaderboard(
  context: Context,
  callerId: string,
  filter: LeaderboardFilter,
): Promise<Leaderboard> {
  const { db } = context;
  const generatedAtMs = context.now();
  const key = periodKey(filter.period, generatedAtMs);
  const wanted = { board: `${filter.lake} ${filter.mode} ${key}`, userId: callerId } as const;
  const rowOf = (standing: Standing & { displayName: string }, rank: number): LeaderboardRow => ({
    ...standing,
    rank,
    totalKm: (standing.score * METRES_PER_SCORE) / 1000,
  });

  const top = await readTop(db, wanted);
  const rows = top.map((standing, index) => rowOf(standing, index + 1));
  let me = rows.find((row) => row.userId === callerId) ?? null;
  if (!me) {
    const [own] = await readOwn(db, wanted);
    if (own) me = rowOf(own, await rankOf(db, own));
  }
  return { rows, me, periodKey: key, generatedAtMs };
}
