import { periodKey } from "@lake-trail/core/calendar";
import {
  type Leaderboard,
  LEADERBOARD_ROWS,
  type LeaderboardFilter,
  type LeaderboardRow,
} from "@lake-trail/core/contracts";
import { and, desc, eq, gt, gte, lt, min, sql, sum } from "drizzle-orm";
import type { Db } from "../db/database";
import { standingCounts, standings, users } from "../db/schema";
import type { Context } from "./context";
import { METRES_PER_SCORE, type Standing } from "./standings";

const { userId, board, score, reachedAtMs } = standings;

const MAX_SCORE = 2 ** 31 - 1;

/** The users in higher bands are known, so only those in the user's own band are counted. */
export async function rankOf(db: Db, own: Standing): Promise<number> {
  const [higher] = await db
    .select({ users: sum(standingCounts.users), fromScore: min(standingCounts.band) })
    .from(standingCounts)
    .where(and(eq(standingCounts.board, own.board), gt(standingCounts.band, own.score)));
  const isInBand = and(eq(board, own.board), gte(score, own.score), lt(score, higher.fromScore ?? MAX_SCORE));
  const isAhead = sql`(${score} > ${own.score} or (${reachedAtMs}, ${userId}) < (${own.reachedAtMs}, ${own.userId}))`;
  return 1 + Number(higher.users) + (await db.$count(standings, and(isInBand, isAhead)));
}

export async function getLeaderboard(
  context: Context,
  callerId: string,
  filter: LeaderboardFilter,
): Promise<Leaderboard> {
  const { db } = context;
  const generatedAtMs = context.now();
  const key = periodKey(filter.period, generatedAtMs);
  const isOnBoard = eq(board, `${filter.lake} ${filter.mode} ${key}`);
  const displayName = db.select({ name: users.displayName }).from(users).where(eq(users.id, userId));
  const named = () =>
    db.select({ userId, board, score, reachedAtMs, displayName: sql<string>`${displayName}` }).from(standings);
  const rowOf = (standing: Standing & { displayName: string }, rank: number): LeaderboardRow => ({
    ...standing,
    rank,
    totalKm: (standing.score * METRES_PER_SCORE) / 1000,
  });

  const top = await named().where(isOnBoard).orderBy(desc(score), reachedAtMs, userId).limit(LEADERBOARD_ROWS);
  const rows = top.map((standing, index) => rowOf(standing, index + 1));
  let me = rows.find((row) => row.userId === callerId) ?? null;
  if (!me) {
    const [own] = await named().where(and(isOnBoard, eq(userId, callerId)));
    if (own) me = rowOf(own, await rankOf(db, own));
  }
  return { rows, me, periodKey: key, generatedAtMs };
}
