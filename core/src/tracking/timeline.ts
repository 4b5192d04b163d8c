import type { Totals } from "./model";

/** A session's totals at any moment: zero before it, and final after it. */
export function totalsAt(timeline: readonly Totals[], timeMs: number): Totals {
  let next = 0;
  for (let high = timeline.length; next < high;) {
    const middle = (next + high) >> 1;
    if (timeline[middle].timeMs <= timeMs) next = middle + 1;
    else high = middle;
  }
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
