// Time earns awards once: it belongs to the tour whose finished session brought it first. The leaderboard can move
// kilometres to the session begun first, but an award cannot be taken back, so here the order of arrival decides.
import { mergeTimes, type TimeSpan } from "@lake-trail/core/calendar";
import { MAX_FIX_AGE_MS, type NotCounted } from "@lake-trail/core/contracts";
import type { CoveredStretch } from "@lake-trail/core/tracking";
import { and, eq, gte, lte, ne } from "drizzle-orm";
import { type Placeholders, prepared } from "../db/database";
import { earnedTimes } from "../db/schema";
import type { Change } from "./context";

const TOO_OLD: NotCounted = { code: "session_too_old", message: "Fixes over a year old earn no award." };
const EARNED: NotCounted = { code: "time_earned", message: "Another tour has earned some of this time already." };

const timeOf = ({ fromMs, toMs }: CoveredStretch): TimeSpan => ({
  fromMs: Math.min(fromMs, toMs),
  toMs: Math.max(fromMs, toMs),
});

/** A stretch is judged by its middle, so that two phones' clocks may differ a little between sessions. */
const middleOf = ({ fromMs, toMs }: CoveredStretch): number => (fromMs + toMs) / 2;

function stretchesWithin(coverage: CoveredStretch[], spans: TimeSpan[]): Set<CoveredStretch> {
  let next = 0;
  const inOrder = coverage.toSorted((a, b) => middleOf(a) - middleOf(b));
  return new Set(
    inOrder.filter((stretch) => {
      while (spans[next]?.toMs < middleOf(stretch)) next++;
      return spans[next]?.fromMs <= middleOf(stretch);
    }),
  );
}

const endsOf = (spans: TimeSpan[]): TimeSpan => ({ fromMs: spans[0].fromMs, toMs: spans.at(-1)!.toMs });

type EarnedTime = typeof earnedTimes.$inferSelect;

const timesOfOtherTours = prepared((db, own: Placeholders<Omit<EarnedTime, "spans">>) => {
  const { userId, tourId, fromMs, toMs, spans } = earnedTimes;
  const overlaps = and(eq(userId, own.userId), ne(tourId, own.tourId), gte(toMs, own.fromMs), lte(fromMs, own.toMs));
  return db.select({ spans }).from(earnedTimes).where(overlaps);
});

const insertTime = prepared((db, row: Placeholders<EarnedTime>) => db.insert(earnedTimes).values(row));

/** The part of a session's coverage that counts for its tour, and why that is not all of it. */
export async function earnableCoverage(
  { db, user, now }: Change,
  tourId: string,
  coverage: CoveredStretch[],
): Promise<{ coverage: CoveredStretch[]; notCounted: NotCounted | null }> {
  if (!coverage.length) return { coverage, notCounted: null };
  const times = mergeTimes(coverage.map(timeOf));
  const others = await timesOfOtherTours(db, { userId: user.id, tourId, ...endsOf(times) });
  const earned = stretchesWithin(coverage, mergeTimes(others.flatMap(({ spans }) => spans)));
  const oldestMs = now() - MAX_FIX_AGE_MS;
  const kept = coverage.filter((stretch) => !earned.has(stretch) && middleOf(stretch) >= oldestMs);
  return { coverage: kept, notCounted: kept.length === coverage.length ? null : earned.size ? EARNED : TOO_OLD };
}

/** Keeps the time of a finished session's coverage from the user's other tours. */
export async function claimTime({ db, user }: Change, tourId: string, coverage: CoveredStretch[]): Promise<void> {
  const spans = mergeTimes(coverage.map(timeOf));
  if (spans.length) await insertTime(db, { userId: user.id, tourId, ...endsOf(spans), spans });
}
