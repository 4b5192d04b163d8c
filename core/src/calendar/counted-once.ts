import type { Totals } from "../tracking";
import { budapestDayNumber, dateOfDayNumber } from "./budapest";

type Timeline = readonly Totals[];
type Amounts = Omit<Totals, "timeMs">;

interface DayDistance {
  /** The Budapest date, as 2027-06-30. */
  date: string;
  distanceM: number;
  /** The fix that brought the day to this distance. */
  reachedAtMs: number;
}

export interface TimeSpan {
  fromMs: number;
  toMs: number;
}

/** What one entry of a timeline added, and when its owner was on the move for it. */
type Move = Amounts & TimeSpan;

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

/** The union, in order, with no two spans overlapping or touching. */
export function mergeTimes(spans: readonly TimeSpan[]): TimeSpan[] {
  const merged: TimeSpan[] = [];
  for (const { fromMs, toMs } of [...spans].sort((a, b) => a.fromMs - b.fromMs)) {
    const last = merged[merged.length - 1];
    if (last && fromMs <= last.toMs) last.toMs = Math.max(last.toMs, toMs);
    else merged.push({ fromMs, toMs });
  }
  return merged;
}

/** `taken` with the time in which a session moved. A phone left recording on a table takes none. */
export function withMovingTime(taken: readonly TimeSpan[], timeline: Timeline): TimeSpan[] {
  return mergeTimes([...taken, ...movesOf(timeline)]);
}

/** The moves of a timeline, each cut by the share of its time that is taken. */
export function movesBeyond(timeline: Timeline, taken: readonly TimeSpan[]): Move[] {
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

/** A session's leaderboard distance for each Budapest day, in order, without the time that others have `taken`. */
export function distancePerDay(timeline: Timeline, taken: readonly TimeSpan[] = []): DayDistance[] {
  const days = new Map<number, Omit<DayDistance, "date">>();
  for (const { distanceM, toMs } of movesBeyond(timeline, taken)) {
    if (distanceM <= 0) continue;
    const day = budapestDayNumber(toMs);
    days.set(day, { distanceM: (days.get(day)?.distanceM ?? 0) + distanceM, reachedAtMs: toMs });
  }
  return [...days].map(([day, reached]) => ({ date: dateOfDayNumber(day), ...reached }));
}

/** What a session adds to those that have `taken` time. */
export function totalsBeyond(timeline: Timeline, taken: readonly TimeSpan[]): Amounts {
  if (timeline.length === 0) return { distanceM: 0, movingSeconds: 0 };
  const [first, last] = [timeline[0], timeline[timeline.length - 1]];
  if (taken.length === 0) {
    return { distanceM: last.distanceM - first.distanceM, movingSeconds: last.movingSeconds - first.movingSeconds };
  }
  const moves = movesBeyond(timeline, taken);
  const sumOf = (amount: keyof Amounts): number => moves.reduce((sum, move) => sum + move[amount], 0);
  return { distanceM: sumOf("distanceM"), movingSeconds: sumOf("movingSeconds") };
}

/** Sorts timelines that are not empty. Time that sessions share counts for the one begun first. */
export function byCountingOrder(a: Timeline, b: Timeline): number {
  return a[0].timeMs - b[0].timeMs || b[b.length - 1].distanceM - a[a.length - 1].distanceM;
}

/** Those of one user's sessions that moved, each with the time that the ones before it have `taken`. */
export function inCountingOrder<Session extends { timeline: Timeline }>(
  sessions: readonly Session[],
): { session: Session; taken: TimeSpan[] }[] {
  const inOrder = sessions
    .filter(({ timeline }) => timeline.length > 0)
    .sort((a, b) => byCountingOrder(a.timeline, b.timeline));
  let takenSoFar: TimeSpan[] = [];
  return inOrder.map((session, index) => {
    const { timeline } = session;
    const taken = takenSoFar.filter(({ toMs }) => toMs > timeline[0].timeMs);
    const overlapsNext = inOrder[index + 1]?.timeline[0].timeMs < timeline[timeline.length - 1].timeMs;
    takenSoFar = overlapsNext ? withMovingTime(taken, timeline) : taken;
    return { session, taken };
  });
}

/** The totals of several sessions of one user, in any order, with shared time counted once. */
export function totalsCountedOnce(timelines: readonly Timeline[]): Amounts {
  let [distanceM, movingSeconds] = [0, 0];
  for (const { session, taken } of inCountingOrder(timelines.map((timeline) => ({ timeline })))) {
    const added = totalsBeyond(session.timeline, taken);
    distanceM += added.distanceM;
    movingSeconds += added.movingSeconds;
  }
  return { distanceM, movingSeconds: Math.round(movingSeconds) };
}
