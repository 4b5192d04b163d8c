import type { LeaderboardFilter } from "@lake-trail/core/contracts";
import { and, eq, gt, gte, inArray, lt, min, type SQL, sql, sum } from "drizzle-orm";
import type { Db } from "./database";
import { type Board, sessionDays, standingCounts, standings } from "./schema";

export type Standing = typeof standings.$inferSelect;

const MAX_SCORE = 2 ** 31 - 1;

/** Which of a user's days count on a board. */
export interface BoardScope {
  board: Board;
  lakeId: string;
  mode: LeaderboardFilter["mode"];
  firstDate: string;
  lastDate: string;
}

/** A board with no day of the user's is left out. */
export function addUpDays(
  db: Db,
  userId: string,
  scopes: BoardScope[],
): Promise<{ board: Board; distanceM: number; reachedAtMs: number }[]> {
  const { lakeId, mode, date, distanceM, reachedAtMs } = sessionDays;
  const board = sql<Board>`scope.board`;
  return db
    .select({ board, distanceM: sql<number>`sum(${distanceM})`, reachedAtMs: sql<number>`max(${reachedAtMs})` })
    .from(sessionDays)
    .innerJoin(
      sql`json_to_recordset(${JSON.stringify(scopes)}::text::json)
        as scope(board text, "lakeId" text, mode text, "firstDate" text, "lastDate" text)`,
      sql`${lakeId} = scope."lakeId" and scope.mode in (${mode}, 'all') and ${date} between "firstDate" and "lastDate"`,
    )
    .where(eq(sessionDays.userId, userId))
    .groupBy(board);
}

/** Makes these the user's standings on those boards, writing what differs. The caller holds the lock on the user's row. */
export async function setStandings(db: Db, userId: string, boards: Board[], due: Standing[]): Promise<void> {
  const isOwnOn = (list: Board[]): SQL | undefined => and(eq(standings.userId, userId), inArray(standings.board, list));
  const held = await db.select().from(standings).where(isOwnOn(boards));
  const keyOf = ({ board, score, reachedAtMs }: Standing): string => `${board} ${score} ${reachedAtMs}`;
  const [heldKeys, dueKeys] = [new Set(held.map(keyOf)), new Set(due.map(keyOf))];
  const removed = held.filter((standing) => !dueKeys.has(keyOf(standing)));
  const added = due.filter((standing) => !heldKeys.has(keyOf(standing)));

  if (removed.length) await db.delete(standings).where(isOwnOn(removed.map(({ board }) => board)));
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
