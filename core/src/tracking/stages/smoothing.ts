import { pointBetween } from "../../geo";
import type { Mode } from "../model";
import { apartM, type Sample, secondsBetween, type Stage } from "./sample";

/** Three fixes within this time lie on a straight line but for noise, so they show how much of it there is. */
const DENSE_SPAN_S = 4.5;
/** So do sparser ones over this little ground, though only a share of their miss is jitter: the rest is drift or bend. */
const SPARSE = { spanM: 25, jitterShare: 0.8 };
/** Further apart, neighbours say nothing about a fix. */
const NEIGHBOUR_S = 6;
const JITTER_MEMORY_FIXES = 30;
/** Jitter as a share of the whole error: assumed until it is measured, and a check on a phone that flatters itself. */
const JITTER_SHARE = 0.2;
/** A hard turn or brake on a bike. A fix that needs more to be reached and left again is a spike. */
const MAX_ACCELERATION_MPS2 = 2;
/** Three fixes are averaged if they lie within this many times their error. It would cut a cyclist's corners. */
const AVERAGED_WITHIN: Record<Mode, number> = { walk: 2, run: 2.5, bike: 0.5 };
const AVERAGED_SPAN_S = 2.5;
/** Averaging three about halves the jitter. */
const AVERAGED_JITTER = 0.5;

export interface SmoothingState {
  before: Sample | null;
  /** Waits for the fix after it. */
  middle: Sample | null;
  jitterM: number | null;
}

export function newSmoothing(): SmoothingState {
  return { before: null, middle: null, jitterM: null };
}

/** Measures the noise, drops spikes too small to be jumps, and averages out the sway of an arm or a pocket. */
export function smoothingStage(state: SmoothingState, mode: Mode, next: Stage): Stage {
  function pass(sample: Sample, lat: number, lon: number, jitterM: number, left: number): void {
    const { timeMs, readsStill, link } = sample;
    const errorM = Math.max(sample.errorM, jitterM / JITTER_SHARE);
    next.push({ timeMs, lat, lon, errorM, jitterM: jitterM * left, readsStill, link });
    state.before = sample;
    state.middle = null;
  }

  function passAsItIs(sample: Sample): void {
    pass(sample, sample.lat, sample.lon, sample.errorM * JITTER_SHARE, 1);
  }

  function passBetween(before: Sample, middle: Sample, after: Sample): void {
    const toMiddleS = secondsBetween(before, middle);
    const spanS = secondsBetween(before, after);
    const expected = pointBetween(before, after, toMiddleS / spanS);
    const missM = apartM(expected, middle);
    const known = state.jitterM ?? middle.errorM * JITTER_SHARE;
    const showsNoise = spanS <= DENSE_SPAN_S || apartM(before, after) <= SPARSE.spanM;
    // A sharp corner misses too, so no single miss may raise the estimate much.
    if (showsNoise) state.jitterM = known + (Math.min(missM, 3 * known + 0.1) - known) / JITTER_MEMORY_FIXES;

    const bendM = (MAX_ACCELERATION_MPS2 * toMiddleS * (spanS - toMiddleS)) / 2;
    if (missM > Math.max(middle.errorM, known / JITTER_SHARE) + bendM && apartM(before, after) < 2 * missM) return;
    if (state.jitterM === null) return passAsItIs(middle);
    if (spanS > DENSE_SPAN_S) return pass(middle, middle.lat, middle.lon, known * SPARSE.jitterShare, 1);
    if (spanS > AVERAGED_SPAN_S || apartM(before, after) > middle.errorM * AVERAGED_WITHIN[mode]) {
      return pass(middle, middle.lat, middle.lon, known, 1);
    }
    const mean = pointBetween(middle, expected, 2 / 3);
    pass(middle, mean.lat, mean.lon, known, AVERAGED_JITTER);
  }

  return {
    push(sample) {
      const { before, middle } = state;
      const last = middle ?? before;
      const near = sample.link === "step" && secondsBetween(last!, sample) <= NEIGHBOUR_S;
      if (middle && near) passBetween(before!, middle, sample);
      else if (middle) passAsItIs(middle);
      if (sample.link === "gap") state.jitterM = null;
      if (near) state.middle = sample;
      else passAsItIs(sample);
    },
    finish() {
      if (state.middle) passAsItIs(state.middle);
      next.finish();
    },
  };
}
