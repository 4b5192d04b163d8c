import { periodKey } from "@lake-trail/core/calendar";
import {
  type Leaderboard,
  LEADERBOARD_ROWS,
  type LeaderboardFilter,
  type LeaderboardRow,
} from "@lake-trail/core/contracts";
import { and, desc, eq, sql } from "drizzle-orm";
import { standings, users } from "../db/schema";
import { rankOf, type Standing } from "../db/standings";
import type { Context } from "./context";
import { METRES_PER_SCORE } from "./counting";

const { userId, board, score, reachedAtMs } = standings;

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
