import { firstIndexWhere } from "../lists";
import type { Totals } from "./model";

/** How many of the entries, which are in time order, are at or before `timeMs`. */
export function countUntil(entries: readonly { timeMs: number }[], timeMs: number): number {
  return firstIndexWhere(entries, (entry) => entry.timeMs > timeMs);
}

/** A session's totals at any moment: zero before it, and final after it. */
export function totalsAt(timeline: readonly Totals[], timeMs: number): Totals {
  const next = countUntil(timeline, timeMs);
  if (next === 0) return { timeMs, distanceM: 0, movingSeconds: 0 };
  const before = timeline[next - 1];
  const after = timeline[next];
  if (!after) return { ...before, timeMs };

  // Any rest between two entries comes first: the entry before it is the last moment of movement.
  const movingSeconds = after.movingSeconds - before.movingSeconds;
  const movingMs = Math.min(after.timeMs - before.timeMs, Math.max(1, movingSeconds * 1000));
  const share = Math.max(0, 1 - (after.timeMs - timeMs) / movingMs);
  return {
    timeMs,
    distanceM: before.distanceM + (after.distanceM - before.distanceM) * share,
    movingSeconds: before.movingSeconds + Math.round(movingSeconds * share),
  };
}
