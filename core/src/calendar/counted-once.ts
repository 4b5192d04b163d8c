import type { Totals } from "../tracking";
import { budapestDate } from "./budapest";

type Timeline = readonly Totals[];
type Amounts = Omit<Totals, "timeMs">;

interface DayDistance {
  /** The Budapest date, as 2027-06-30. */
  date: string;
  distanceM: number;
  /** The fix that brought the day to this distance. */
  reachedAtMs: number;
}

/** What one entry of a timeline added, and when its owner was on the move for it. */
interface Move extends Amounts {
  fromMs: number;
  toMs: number;
}

/** Moving time is kept in whole seconds, so a move that shows none still took up to one. */
const SHORTEST_MOVE_MS = 1000;

function movesOf(timeline: Timeline): Move[] {
  return timeline.slice(1).map((totals, index) => {
    const before = timeline[index];
    const movingSeconds = totals.movingSeconds - before.movingSeconds;
    return {
      fromMs: Math.max(before.timeMs, totals.timeMs - Math.max(movingSeconds * 1000, SHORTEST_MOVE_MS)),
      toMs: totals.timeMs,
      distanceM: totals.distanceM - before.distanceM,
      movingSeconds,
    };
  });
}

const overlap = (a: Timeline, b: Timeline): boolean =>
  a.length > 0 && b.length > 0 && a[0].timeMs < b[b.length - 1].timeMs && b[0].timeMs < a[a.length - 1].timeMs;

/**
 * The moves of a timeline, each cut by the share of its time in which a counted one moved too. Only movement takes
 * time away: a phone left recording on a table costs the other one nothing.
 */
function movesBeyond(timeline: Timeline, counted: readonly Timeline[]): Move[] {
  const taken = counted
    .filter((other) => overlap(timeline, other))
    .flatMap(movesOf)
    .sort((a, b) => a.fromMs - b.fromMs);
  let next = 0;
  return movesOf(timeline).map((move) => {
    let freeMs = 0;
    let atMs = move.fromMs;
    for (; next < taken.length && taken[next].fromMs < move.toMs; next++) {
      freeMs += Math.max(0, taken[next].fromMs - atMs);
      atMs = Math.max(atMs, taken[next].toMs);
      if (atMs > move.toMs) break;
    }
    freeMs += Math.max(0, move.toMs - atMs);
    const share = move.toMs > move.fromMs ? freeMs / (move.toMs - move.fromMs) : 1;
    return { ...move, distanceM: move.distanceM * share, movingSeconds: move.movingSeconds * share };
  });
}

/**
 * A session's leaderboard distance for each Budapest day, in order. `counted` are the timelines of the user's sessions
 * that are on the board already: time in which one of them moved is not counted again.
 */
export function distancePerDay(timeline: Timeline, counted: readonly Timeline[] = []): DayDistance[] {
  const days = new Map<string, DayDistance>();
  for (const { distanceM, toMs } of movesBeyond(timeline, counted)) {
    if (distanceM <= 0) continue;
    const date = budapestDate(toMs);
    days.set(date, { date, distanceM: (days.get(date)?.distanceM ?? 0) + distanceM, reachedAtMs: toMs });
  }
  return [...days.values()];
}

/** Sorts timelines that are not empty. Time that sessions share counts for the one begun first. */
export function byCountingOrder(a: Timeline, b: Timeline): number {
  return a[0].timeMs - b[0].timeMs || b[b.length - 1].distanceM - a[a.length - 1].distanceM;
}

/** The totals of several sessions of one user, in any order, with shared time counted once. */
export function totalsCountedOnce(timelines: readonly Timeline[]): Amounts {
  const inOrder = timelines.filter((timeline) => timeline.length > 0).sort(byCountingOrder);
  let [distanceM, movingSeconds] = [0, 0];
  let underWay: Timeline[] = [];
  for (const timeline of inOrder) {
    const [first, last] = [timeline[0], timeline[timeline.length - 1]];
    underWay = underWay.filter((other) => other[other.length - 1].timeMs > first.timeMs);
    const whole = {
      distanceM: last.distanceM - first.distanceM,
      movingSeconds: last.movingSeconds - first.movingSeconds,
    };
    for (const part of underWay.length ? movesBeyond(timeline, underWay) : [whole]) {
      distanceM += part.distanceM;
      movingSeconds += part.movingSeconds;
    }
    underWay.push(timeline);
  }
  return { distanceM, movingSeconds: Math.round(movingSeconds) };
}
