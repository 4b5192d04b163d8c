import type { Clock } from "../clock";
import type { ReportedFix } from "./fix-source";

/** A smaller difference between the clocks may be the delay of a delivery, and misleads nothing. */
const HARMLESS_SKEW_MS = 10_000;

/** Late batches come in a bunch, and a stale fix comes once. Only a wrong clock stays off by the same amount. */
const STEADY = { withinMs: 2000, forMs: 5000, batches: 3 };

/** A wrong clock shows itself within a few batches, so there is no point in waiting longer for them. */
export const CLOCK_CHECK_MS = 30_000;

interface ClockSkew {
  /** How far the fixes' clock is ahead of the phone's. */
  aheadMs: number;
  /** When the fixes began to show it, by their clock. */
  sinceMs: number;
}

/**
 * The time by the fixes. Android may date them by the satellites while the phone's own clock is set wrong, and Start,
 * Pause and "how long since the last fix" are all compared with those dates.
 */
export class FixClock implements Clock {
  /** A skew that has been found, and has yet to be stored and `set`. */
  newSkew: ClockSkew | null = null;
  private aheadMs = 0;
  private disagreeing: (ClockSkew & { batch: ReportedFix[] })[] = [];
  private readonly phoneLaunchMs: number;

  constructor(readonly phoneClock: Clock) {
    this.phoneLaunchMs = phoneClock.now();
  }

  now(): number {
    return this.phoneClock.now() + this.aheadMs;
  }

  /** When the app's JavaScript was started. */
  get launchedAtMs(): number {
    return this.phoneLaunchMs + this.aheadMs;
  }

  set(aheadMs: number): void {
    this.aheadMs = aheadMs;
    if (this.newSkew?.aheadMs === aheadMs) this.newSkew = null;
  }

  /** Whether the last batch disagreed with this clock, and it is too early to say why. */
  isChecking(): boolean {
    const last = this.disagreeing.at(-1);
    return last !== undefined && this.phoneClock.now() - (last.sinceMs - last.aheadMs) < CLOCK_CHECK_MS;
  }

  /** For Start and Resume, which earlier fixes must neither date nor join. */
  restartCheck(): void {
    this.disagreeing = [];
    this.newSkew = null;
  }

  /** Returns the batch that has just arrived. On finding a skew, it adds the earlier ones, which may have been dropped. */
  check(batch: ReportedFix[]): ReportedFix[] {
    if (batch.length === 0) return batch;
    const newestMs = batch.reduce((newest, fix) => Math.max(newest, fix.timeMs), -Infinity);
    const aheadMs = newestMs - this.phoneClock.now();
    const agrees = Math.abs(aheadMs - this.aheadMs) <= HARMLESS_SKEW_MS;
    const steady = Math.abs(aheadMs - (this.disagreeing[0]?.aheadMs ?? aheadMs)) <= STEADY.withinMs;
    if (agrees || !steady) this.disagreeing = [];
    if (agrees) return batch;

    this.disagreeing.push({ aheadMs, sinceMs: newestMs, batch });
    const { sinceMs } = this.disagreeing[0];
    if (this.disagreeing.length < STEADY.batches || newestMs - sinceMs < STEADY.forMs) return batch;
    this.newSkew = { aheadMs: Math.abs(aheadMs) > HARMLESS_SKEW_MS ? aheadMs : 0, sinceMs };
    return this.disagreeing.splice(0).flatMap((earlier) => earlier.batch);
  }
}
