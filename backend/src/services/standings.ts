import { periodAt, PERIODS } from "@lake-trail/core/calendar";
import type { LeaderboardFilter } from "@lake-trail/core/contracts";
import { and, eq, max, sql, sum } from "drizzle-orm";
import { type Db, inList, type Placeholders, prepared, rowsOf } from "../db/database";
import { type Board, sessionDays, standings, userDays } from "../db/schema";
import type { Change } from "./context";

export type Standing = typeof standings.$inferSelect;

export type SessionDay = typeof sessionDays.$inferSelect;

type UserDay = typeof userDays.$inferSelect;

/** A score counts hundredths of a kilometre. */
export const METRES_PER_SCORE = 10;

const deleteStandings = prepared((db, { userId, boards }: Placeholders<{ userId: string; boards: Board[] }>) =>
  db
    .delete(standings)
    .where(and(eq(standings.userId, userId), inList(standings.board, boards)))
    .returning(),
);

const insertAndCount = prepared((db, { due, counts }: Placeholders<{ due: Standing[]; counts: object[] }>) => {
  const inserted = db.$with("inserted").as(db.insert(standings).select(rowsOf(standings, due)));
  return db
    .with(inserted)
    .select({ done: sql`1` })
    .from(sql`count_standings(${counts}::text::json)`);
});

/** Makes `due` the user's standings on those boards. The caller holds the lock on the user's row. */
export async function setStandings(db: Db, userId: string, boards: Board[], due: Standing[]): Promise<void> {
  const gone = await deleteStandings(db, { userId, boards });
  const counts = [...gone.map((row) => ({ ...row, users: -1 })), ...due.map((row) => ({ ...row, users: 1 }))];
  await insertAndCount(db, { due, counts });
}

/** Which of a user's days count on a board. */
interface BoardScope {
  board: Board;
  lakeId: string;
  mode: LeaderboardFilter["mode"];
  firstDate: string;
  lastDate: string;
}

function boardsOf(days: UserDay[]): Map<Board, BoardScope> {
  const scopes = new Map<Board, BoardScope>();
  for (const { lakeId, mode: dayMode, reachedAtMs } of days) {
    for (const { key, firstDate, lastDate } of PERIODS.map((period) => periodAt(period, reachedAtMs))) {
      for (const mode of [dayMode, "all"] as const) {
        const board = `${lakeId} ${mode} ${key}` as const;
        scopes.set(board, { board, lakeId, mode, firstDate, lastDate });
      }
    }
  }
  return scopes;
}

/** The user's total on each of these boards that has a day of theirs. */
const addUpBoards = prepared((db, own: Placeholders<{ userId: string; scopes: BoardScope[] }>) => {
  const { userId, lakeId, mode, date, distanceM, reachedAtMs } = userDays;
  const board = sql<Board>`board`;
  return db
    .select({ board, distanceM: sum(distanceM).mapWith(Number), reachedAtMs: max(reachedAtMs).mapWith(Number) })
    .from(userDays)
    .innerJoin(
      sql`json_to_recordset(${own.scopes}::text::json)
        as scope(board text, "lakeId" text, mode text, "firstDate" text, "lastDate" text)`,
      sql`${lakeId} = "lakeId" and scope.mode in (${mode}, 'all') and ${date} between "firstDate" and "lastDate"`,
    )
    .where(eq(userId, own.userId))
    .groupBy(board);
});

const deleteDays = prepared((db, { sessionIds }: Placeholders<{ sessionIds: string[] }>) =>
  db.delete(sessionDays).where(inList(sessionDays.sessionId, sessionIds)).returning(),
);

const insertDays = prepared((db, { days }: Placeholders<{ days: SessionDay[] }>) =>
  db.insert(sessionDays).select(rowsOf(sessionDays, days)),
);

type UserDates = Placeholders<{ userId: string; dates: string[] }>;

const deleteUserDays = prepared((db, { userId, dates }: UserDates) =>
  db.delete(userDays).where(and(eq(userDays.userId, userId), inList(userDays.date, dates))),
);

const addUpUserDays = prepared((db, own: UserDates) => {
  const { userId, lakeId, mode, date, distanceM, reachedAtMs } = sessionDays;
  const sums = db
    .select({ userId, lakeId, mode, date, distanceM: sum(distanceM).as("m"), reachedAtMs: max(reachedAtMs).as("ms") })
    .from(sessionDays)
    .where(and(eq(userId, own.userId), inList(date, own.dates)))
    .groupBy(userId, lakeId, mode, date);
  return db.insert(userDays).select(sums);
});

/** Adds the user's days up anew for each board that these days count on. A hidden user stands on none. */
async function updateBoards({ db, user }: Change, days: UserDay[]): Promise<void> {
  const boards = boardsOf(days);
  const totals = user.hidden ? [] : await addUpBoards(db, { userId: user.id, scopes: [...boards.values()] });
  const due = totals
    .map(({ distanceM, ...total }) => ({ ...total, userId: user.id, score: Math.round(distanceM / METRES_PER_SCORE) }))
    .filter(({ score }) => score > 0);
  await setStandings(db, user.id, [...boards.keys()], due);
}

/** Makes `days` all that these sessions have, and updates the boards that this touches. */
export async function storeDays(change: Change, sessionIds: string[], days: SessionDay[]): Promise<void> {
  const { db, user } = change;
  const gone = await deleteDays(db, { sessionIds });
  const touched = new Map([...gone, ...days].map((day) => [`${day.lakeId} ${day.mode} ${day.date}`, day]));
  if (!touched.size) return;
  await insertDays(db, { days });
  const userDates = { userId: user.id, dates: [...touched.values()].map(({ date }) => date) };
  await deleteUserDays(db, userDates);
  await addUpUserDays(db, userDates);
  await updateBoards(change, [...touched.values()]);
}

export async function recountStandings(change: Change): Promise<void> {
  await updateBoards(change, await change.db.select().from(userDays).where(eq(userDays.userId, change.user.id)));
}
