import { byCountingOrder, distancePerDay, periodAt, PERIODS } from "@lake-trail/core/calendar";
import { and, eq, gte, inArray, lte, type SQL, sql } from "drizzle-orm";
import { type Board, sessionDays, sessions, tours } from "../db/schema";
import { addUpDays, type BoardScope, setStandings } from "../db/standings";
import type { Change } from "./change";

/** A score counts hundredths of a kilometre. */
export const METRES_PER_SCORE = 10;

type Span = Pick<typeof sessions.$inferSelect, "timelineFromMs" | "timelineToMs">;

/** The user's sessions that have movement between the earliest and the latest end of these spans. */
function within({ user }: Change, spans: Span[]): SQL | undefined {
  const ends = spans.flatMap((span) => [span.timelineFromMs, span.timelineToMs]).filter((end) => end !== null);
  if (!ends.length) return sql`false`;
  return and(
    eq(sessions.userId, user.id),
    lte(sessions.timelineFromMs, Math.max(...ends)),
    gte(sessions.timelineToMs, Math.min(...ends)),
  );
}

/** Adds the user's days up anew for each board that these days count on. */
async function updateStandings({ db, user }: Change, days: (typeof sessionDays.$inferSelect)[]): Promise<void> {
  const scopes = new Map<Board, BoardScope>();
  for (const { lakeId, mode: dayMode, reachedAtMs } of days) {
    for (const { key, firstDate, lastDate } of PERIODS.map((period) => periodAt(period, reachedAtMs))) {
      for (const mode of [dayMode, "all"] as const) {
        const board = `${lakeId} ${mode} ${key}` as const;
        scopes.set(board, { board, lakeId, mode, firstDate, lastDate });
      }
    }
  }
  if (!scopes.size) return;
  const due = (await addUpDays(db, user.id, [...scopes.values()])).map(({ board, distanceM, reachedAtMs }) => {
    return { userId: user.id, board, reachedAtMs, score: Math.round(distanceM / METRES_PER_SCORE) };
  });
  await setStandings(
    db,
    user.id,
    [...scopes.keys()],
    due.filter(({ score }) => score > 0),
  );
}

/**
 * Brings the leaderboard up to date after a session was measured; `spans` are its times before and after.
 * Shared time counts for the session begun first, whichever arrived first, so those that it overlaps are counted anew.
 */
export async function recountDays(change: Change, sessionId: string, spans: Span[]): Promise<void> {
  const { db, user } = change;
  const { id, timelineFromMs, timelineToMs } = sessions;
  const affected = await db.select({ id, timelineFromMs, timelineToMs }).from(sessions).where(within(change, spans));
  const affectedIds = [sessionId, ...affected.map((session) => session.id)];
  const neighbours = await db
    .select({ id, measurement: sessions.measurement, lakeId: tours.lakeId, mode: tours.mode })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(within(change, affected))
    .orderBy(id);
  neighbours.sort((a, b) => byCountingOrder(a.measurement.timeline, b.measurement.timeline));

  const timelines = neighbours.map(({ measurement }) => measurement.timeline);
  const days = neighbours.flatMap(({ id, lakeId, mode }, index) =>
    (affectedIds.includes(id) ? distancePerDay(timelines[index], timelines.slice(0, index)) : []).map((day) => ({
      ...day,
      sessionId: id,
      userId: user.id,
      lakeId,
      mode,
    })),
  );
  const earlier = await db.delete(sessionDays).where(inArray(sessionDays.sessionId, affectedIds)).returning();
  if (days.length) await db.insert(sessionDays).values(days);
  await updateStandings(change, [...earlier, ...days]);
}
