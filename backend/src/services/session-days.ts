import {
  byCountingOrder,
  distancePerDay,
  type TimeSpan,
  totalsBeyond,
  withMovingTime,
} from "@lake-trail/core/calendar";
import type { Totals } from "@lake-trail/core/tracking";
import { and, eq, gte, inArray, lte, ne, sql } from "drizzle-orm";
import { setImmediate as otherRequests } from "node:timers/promises";
import { type Placeholders, prepared } from "../db/database";
import { sessions, tours } from "../db/schema";
import type { Change } from "./context";
import { readMeasurements, SESSION_SIZE } from "./session-pages";
import { type SessionDay, storeDays } from "./standings";
import type { Tour } from "./tours";

/** The user's other sessions that reach into a span of time, ordered as `byCountingOrder` does. */
const listOverlapping = prepared((db, own: Placeholders<TimeSpan & { userId: string; id: string }>) => {
  const { id, userId, timelineFromMs: fromMs, timelineToMs: toMs } = sessions;
  return db
    .select(SESSION_SIZE)
    .from(sessions)
    .where(and(eq(userId, own.userId), ne(id, own.id), gte(toMs, own.fromMs), lte(fromMs, own.toMs)))
    .orderBy(fromMs, sql`(measurement->>'distanceM')::float8 desc`, id);
});

interface TimedSession {
  id: string;
  tour: Pick<Tour, "id" | "lakeId" | "mode">;
  timeline: Totals[];
}

const comesBefore = (a: TimedSession, b: TimedSession): boolean =>
  (byCountingOrder(a.timeline, b.timeline) || (a.id < b.id ? -1 : 1)) < 0;

/** A session, unless it never moved, among the user's others that reach into `span`, in counting order. */
async function* withOverlapping(change: Change, own: TimedSession, span: TimeSpan): AsyncGenerator<TimedSession> {
  const { db, user } = change;
  const overlapping = await listOverlapping(db, { userId: user.id, id: own.id, ...span });
  let isWaiting = own.timeline.length > 0;
  for await (const page of readMeasurements(db, overlapping)) {
    const isNamed = inArray(tours.id, [...new Set(page.map(({ tourId }) => tourId))]);
    const named = await db.select({ id: tours.id, lakeId: tours.lakeId, mode: tours.mode }).from(tours).where(isNamed);
    for (const { id, tourId, measurement } of page) {
      const other = { id, tour: named.find((tour) => tour.id === tourId)!, timeline: measurement.timeline };
      if (isWaiting && comesBefore(own, other)) {
        isWaiting = false;
        yield own;
      }
      yield other;
      await otherRequests();
    }
  }
  if (isWaiting) yield own;
}

/**
 * Brings the leaderboard up to date for a session whose timeline was `before`, and returns the moving time that its tour
 * gains. Shared time counts for the session begun first, whichever arrived first, so those begun later are counted anew.
 */
export async function recountDays(change: Change, own: TimedSession, before: Totals[]): Promise<number> {
  const ends = [before, own.timeline].flatMap((timeline) => (timeline.length ? [timeline[0], timeline.at(-1)!] : []));
  if (!ends.length) return 0;
  const times = ends.map(({ timeMs }) => timeMs);
  const span = { fromMs: Math.min(...times), toMs: Math.max(...times) };

  const [recountedIds, days]: [string[], SessionDay[]] = [[own.id], []];
  let [taken, takenInTour]: TimeSpan[][] = [[], []];
  let previous: Totals[] = [];
  for await (const session of withOverlapping(change, own, span)) {
    const { id: sessionId, tour, timeline } = session;
    taken = withMovingTime(taken, previous).filter(({ toMs }) => toMs > timeline[0].timeMs);
    previous = timeline;
    if (session !== own && tour.id === own.tour.id) takenInTour = withMovingTime(takenInTour, timeline);
    if (timeline[0].timeMs < span.fromMs) continue;
    const owner = { sessionId, userId: change.user.id, lakeId: tour.lakeId, mode: tour.mode };
    recountedIds.push(sessionId);
    days.push(...distancePerDay(timeline, taken).map((day) => ({ ...owner, ...day })));
  }
  await storeDays(change, recountedIds, days);
  return totalsBeyond(own.timeline, takenInTour).movingSeconds - totalsBeyond(before, takenInTour).movingSeconds;
}
