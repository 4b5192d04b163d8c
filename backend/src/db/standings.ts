import { and, eq, gt, gte, inArray, lt, min, sql, sum } from "drizzle-orm";
import type { Db } from "./database";
import { standingCounts, standings } from "./schema";

export type Standing = typeof standings.$inferSelect;

const MAX_SCORE = 2 ** 31 - 1;

/** Makes these a user's only standings, writing just what differs. The caller holds the lock on the user's row. */
export async function setStandings(db: Db, userId: string, due: Standing[]): Promise<void> {
  const isOwn = eq(standings.userId, userId);
  const held = await db.select().from(standings).where(isOwn);
  const keyOf = ({ board, score, reachedAtMs }: Standing): string => `${board} ${score} ${reachedAtMs}`;
  const [heldKeys, dueKeys] = [new Set(held.map(keyOf)), new Set(due.map(keyOf))];
  const removed = held.filter((standing) => !dueKeys.has(keyOf(standing)));
  const added = due.filter((standing) => !heldKeys.has(keyOf(standing)));

  const boards = removed.map(({ board }) => board);
  if (boards.length) await db.delete(standings).where(and(isOwn, inArray(standings.board, boards)));
  if (added.length) await db.insert(standings).values(added);
  const changes = [
    ...removed.map(({ board, score }) => ({ board, score, users: -1 })),
    ...added.map(({ board, score }) => ({ board, score, users: 1 })),
  ];
  if (changes.length) await db.execute(sql`select count_standings(${JSON.stringify(changes)}::text::json)`);
}

/** The users in higher bands are known, so only those in the user's own band are counted. */
export async function rankOf(db: Db, own: Standing): Promise<number> {
  const { board, score, reachedAtMs, userId } = standings;
  const [higher] = await db
    .select({ users: sum(standingCounts.users), fromScore: min(standingCounts.band) })
    .from(standingCounts)
    .where(and(eq(standingCounts.board, own.board), gt(standingCounts.band, own.score)));
  const isInBand = and(eq(board, own.board), gte(score, own.score), lt(score, higher.fromScore ?? MAX_SCORE));
  const isAhead = sql`(${score} > ${own.score} or (${reachedAtMs}, ${userId}) < (${own.reachedAtMs}, ${own.userId}))`;
  return 1 + Number(higher.users) + (await db.$count(standings, and(isInBand, isAhead)));
}
