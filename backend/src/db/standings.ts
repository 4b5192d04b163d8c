import { and, eq, gt, gte, inArray, lt, sql, sum } from "drizzle-orm";
import type { Db } from "./database";
import { standingCounts, standings } from "./schema";

export type Standing = typeof standings.$inferSelect;

/** Scores that agree in their first three digits share a band: 100 m wide at 30 km, and 1 km at 200 km. */
const BAND_DIGITS = 3;

function bandOf(score: number): { from: number; to: number } {
  const width = 10 ** Math.max(0, String(score).length - BAND_DIGITS);
  const from = score - (score % width);
  return { from, to: from + width };
}

/** A user has one standing on a board, so a band gains one or loses one, unless the user stays within it. */
async function updateCounts(db: Db, removed: Standing[], added: Standing[]): Promise<void> {
  const changes = new Map<string, typeof standingCounts.$inferInsert>();
  for (const [list, users] of [
    [removed, -1],
    [added, 1],
  ] as const) {
    for (const { board, score } of list) {
      const band = bandOf(score).from;
      const key = `${board} ${band}`;
      if (!changes.delete(key)) changes.set(key, { board, band, users });
    }
  }
  if (!changes.size) return;

  // Users share these rows. Taken in one order, their locks cannot deadlock.
  const inOrder = [...changes].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, change]) => change);
  const { board, band, users } = standingCounts;
  const counts = await db
    .insert(standingCounts)
    .values(inOrder)
    .onConflictDoUpdate({ target: [board, band], set: { users: sql`${users} + excluded.users` } })
    .returning();
  const emptied = counts.filter((count) => count.users === 0).map((count) => sql`(${count.board}, ${count.band})`);
  if (emptied.length) await db.delete(standingCounts).where(sql`(${board}, ${band}) in ${emptied}`);
}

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
  await updateCounts(db, removed, added);
}

export async function rankOf(db: Db, own: Standing): Promise<number> {
  const { board, score, reachedAtMs, userId } = standings;
  const band = bandOf(own.score);
  const inHigherBands = db
    .select({ users: sum(standingCounts.users) })
    .from(standingCounts)
    .where(and(eq(standingCounts.board, own.board), gt(standingCounts.band, band.from)));
  const isAhead = sql`(${score} > ${own.score} or (${reachedAtMs}, ${userId}) < (${own.reachedAtMs}, ${own.userId}))`;
  const [{ rank }] = await db
    .select({ rank: sql`1 + count(*) + coalesce(${inHigherBands}, 0)`.mapWith(Number) })
    .from(standings)
    .where(and(eq(board, own.board), gte(score, own.score), lt(score, band.to), isAhead));
  return rank;
}
