// Android may date fixes by the satellites, while the phone's own clock is set wrong. Start, Pause and "how long since
// the last fix" are compared with those dates, so a recording keeps the fixes' time.
import { type Clock, clock } from "../clock";
import type { ReportedFix } from "../location/fix-source";

/** Less may be the delay of a delivery, and misleads nothing. */
const HARMLESS_SKEW_MS = 10_000;

/** Late batches come in a bunch, and a stale fix comes once. Only another clock stays off by the same amount. */
const STEADY = { withinMs: 2000, forMs: 5000, batches: 3 };

/** Another clock shows itself within a few batches. Once they stop coming, there is nothing more to wait for. */
export const DOUBT_MS = 30_000;

export interface Skew {
  /** How far the fixes' clock is ahead of the phone's. */
  aheadMs: number;
  /** By the fixes' clock, when they began to show it. */
  sinceMs: number;
}

let aheadMs = 0;
let evidence: (Skew & { batch: ReportedFix[] })[] = [];
let found: Skew | null = null;

export const fixClock: Clock = { now: () => clock.now() + aheadMs };

export function setFixClock(storedAheadMs: number): void {
  aheadMs = storedAheadMs;
  if (found?.aheadMs === aheadMs) found = null;
}

/** A skew that `fixClock` has yet to be set to. */
export function foundSkew(): Skew | null {
  return found;
}

/** Whether the last batch disagreed with `fixClock`, and it is too early to say why. */
export function isClockInDoubt(): boolean {
  const last = evidence.at(-1);
  if (!last) return false;
  const arrivedAtMs = last.sinceMs - last.aheadMs;
  return clock.now() - arrivedAtMs < DOUBT_MS;
}

/** Call at Start and Resume, which earlier fixes must neither date nor join. */
export function forgetEvidence(): void {
  evidence = [];
  found = null;
}

/** Call as a batch arrives. Returns it, and on finding a skew the batches before it too, which may have been refused. */
export function compareClocks(batch: ReportedFix[]): ReportedFix[] {
  if (batch.length === 0) return batch;
  const newestMs = batch.reduce((newest, fix) => Math.max(newest, fix.timeMs), -Infinity);
  const arrival = { aheadMs: newestMs - clock.now(), sinceMs: newestMs, batch };
  if (Math.abs(arrival.aheadMs - aheadMs) <= HARMLESS_SKEW_MS) {
    evidence = [];
    return batch;
  }

  if (evidence.length > 0 && Math.abs(arrival.aheadMs - evidence[0].aheadMs) > STEADY.withinMs) evidence = [];
  evidence.push(arrival);
  const { sinceMs } = evidence[0];
  if (evidence.length < STEADY.batches || newestMs - sinceMs < STEADY.forMs) return batch;
  found = { aheadMs: Math.abs(arrival.aheadMs) > HARMLESS_SKEW_MS ? arrival.aheadMs : 0, sinceMs };
  return evidence.splice(0).flatMap((earlier) => earlier.batch);
}
