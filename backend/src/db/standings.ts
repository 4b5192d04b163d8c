import type { LeaderboardFilter } from "@lake-trail/core/contracts";
import { and, eq, gt, gte, lt, min, sql, sum } from "drizzle-orm";
import type { Db } from "./database";
import { asJson, queryRows } from "./raw-sql";
import { type Board, type sessionDays, standingCounts, standings } from "./schema";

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

export type SessionDay = typeof sessionDays.$inferSelect;

/** Makes `days` all that these sessions have. Returns the days that came, went or changed. */
export function replaceDays(
  db: Db,
  sessionIds: string[],
  days: SessionDay[],
): Promise<Pick<SessionDay, "lakeId" | "mode" | "date" | "reachedAtMs">[]> {
  return queryRows(
    db,
    sql`with due as (
      select * from json_to_recordset(${asJson(days)}) as ("sessionId" uuid, "userId" uuid, "lakeId" text, mode text,
        date text, "distanceM" float8, "reachedAtMs" float8)
    ), gone as (
      delete from session_days
      where session_id = any(${sql.param(sessionIds)}::uuid[]) and (session_id, date) not in (select "sessionId", date from due)
      returning *
    ), written as (
      insert into session_days as held (session_id, user_id, lake_id, mode, date, distance_m, reached_at_ms) table due
      on conflict (session_id, date) do update set distance_m = excluded.distance_m, reached_at_ms = excluded.reached_at_ms
      where (held.distance_m, held.reached_at_ms) <> (excluded.distance_m, excluded.reached_at_ms)
      returning *
    )
    select lake_id as "lakeId", mode, date, max(reached_at_ms) as "reachedAtMs"
    from (table gone union all table written) changed group by 1, 2, 3`,
  );
}

/** A board with no day of the user's is left out. */
export function addUpDays(
  db: Db,
  userId: string,
  scopes: BoardScope[],
): Promise<{ board: Board; distanceM: number; reachedAtMs: number }[]> {
  return queryRows(
    db,
    sql`select board, sum(distance_m) as "distanceM", max(reached_at_ms) as "reachedAtMs"
    from (
      select lake_id, mode, date, sum(distance_m) as distance_m, max(reached_at_ms) as reached_at_ms
      from session_days where user_id = ${userId} group by 1, 2, 3
    ) days
    join json_to_recordset(${asJson(scopes)}) as scope(board text, "lakeId" text, mode text, "firstDate" text, "lastDate" text)
      on lake_id = "lakeId" and scope.mode in (days.mode, 'all') and date between "firstDate" and "lastDate"
    group by board`,
  );
}

/** Makes these the user's standings on those boards. The caller holds the lock on the user's row. */
export async function setStandings(db: Db, userId: string, boards: Board[], due: Standing[]): Promise<void> {
  await db.execute(
    sql`with due as (
      select * from json_to_recordset(${asJson(due)}) as (board text, score integer, "reachedAtMs" float8)
    ), held as (
      select board, score from standings where user_id = ${userId} and board = any(${sql.param(boards)}::text[])
    ), gone as (
      delete from standings where user_id = ${userId} and board in (select board from held except select board from due)
    ), written as (
      insert into standings (user_id, board, score, reached_at_ms) select ${userId}::uuid, * from due
      on conflict (user_id, board) do update set score = excluded.score, reached_at_ms = excluded.reached_at_ms
    )
    select count_standings(json_agg(changes))
    from (select board, score, -1 as users from held union all select board, score, 1 from due) changes`,
  );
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
