import { byCountingOrder, distancePerDay, periodKey, PERIODS } from "@lake-trail/core/calendar";
import { and, eq, gte, inArray, lte, type SQL, sql } from "drizzle-orm";
import { type Board, sessionDays, sessions, tours } from "../db/schema";
import { setStandings } from "../db/standings";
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

/** Adds the user's days up to a total for each board. */
async function updateStandings({ db, user }: Change): Promise<void> {
  const totals = new Map<Board, { distanceM: number; reachedAtMs: number }>();
  for (const day of await db.select().from(sessionDays).where(eq(sessionDays.userId, user.id))) {
    for (const key of PERIODS.map((period) => periodKey(period, day.reachedAtMs))) {
      for (const board of [`${day.lakeId} ${day.mode} ${key}`, `${day.lakeId} all ${key}`] as const) {
        const { distanceM = 0, reachedAtMs = 0 } = totals.get(board) ?? {};
        totals.set(board, {
          distanceM: distanceM + day.distanceM,
          reachedAtMs: Math.max(reachedAtMs, day.reachedAtMs),
        });
      }
    }
  }
  const due = [...totals].map(([board, { distanceM, reachedAtMs }]) => {
    return { userId: user.id, board, reachedAtMs, score: Math.round(distanceM / METRES_PER_SCORE) };
  });
  await setStandings(
    db,
    user.id,
    due.filter(({ score }) => score > 0),
  );
}

/**
 * Brings the leaderboard up to date after a session was measured or deleted; `spans` are its times before and after.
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
  await db.delete(sessionDays).where(inArray(sessionDays.sessionId, affectedIds));
  if (days.length) await db.insert(sessionDays).values(days);
  await updateStandings(change);
}
