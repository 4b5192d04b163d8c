import {
  byCountingOrder,
  distancePerDay,
  periodAt,
  PERIODS,
  type TimeSpan,
  totalsBeyond,
  withMovingTime,
} from "@lake-trail/core/calendar";
import type { Totals } from "@lake-trail/core/tracking";
import { inArray, sql } from "drizzle-orm";
import { setImmediate as otherRequests } from "node:timers/promises";
import { readMeasurements } from "../db/measurements";
import { type Board, tours } from "../db/schema";
import { addUpDays, type BoardScope, replaceDays, type SessionDay, setStandings } from "../db/standings";
import type { Change } from "./change";
import type { Tour } from "./tours";

/** A score counts hundredths of a kilometre. */
export const METRES_PER_SCORE = 10;

/** As `byCountingOrder`. */
const COUNTING_ORDER = sql`timeline_from_ms, (measurement->>'distanceM')::float8 desc, id`;

interface TimedSession {
  id: string;
  tour: Pick<Tour, "id" | "lakeId" | "mode">;
  timeline: Totals[];
}

/** Stores these sessions' days, and adds the user's days up anew for each board that this changes. */
async function storeDays({ db, user }: Change, sessionIds: string[], days: SessionDay[]): Promise<void> {
  const scopes = new Map<Board, BoardScope>();
  for (const { lakeId, mode: dayMode, reachedAtMs } of await replaceDays(db, sessionIds, days)) {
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

const comesBefore = (a: TimedSession, b: TimedSession): boolean =>
  (byCountingOrder(a.timeline, b.timeline) || (a.id < b.id ? -1 : 1)) < 0;

/** A session, unless it never moved, among the user's others that reach into `span`, in counting order. */
async function* withOverlapping(change: Change, own: TimedSession, span: TimeSpan): AsyncGenerator<TimedSession> {
  const { db, user } = change;
  const overlaps = sql`user_id = ${user.id} and id <> ${own.id}
    and timeline_to_ms >= ${span.fromMs} and timeline_from_ms <= ${span.toMs}`;
  let isWaiting = own.timeline.length > 0;
  for await (const page of readMeasurements(db, overlaps, COUNTING_ORDER)) {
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
