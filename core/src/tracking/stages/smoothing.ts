import { METRES_PER_DEGREE, metresPerLonAt } from "../../geo";
import type { Mode } from "../model";
import { type Sample, secondsBetween, type Stage } from "./sample";

/** Three fixes within this time lie on a straight line but for noise, so they show how much noise there is. */
const DENSE_SPAN_S = 4.5;
/** Sparser fixes show noise only over little ground, and only a share of it is jitter: the rest is drift or a bend. */
const SPARSE = { spanM: 25, jitterShare: 0.8 };
/** A fix is not compared with neighbours further away in time than this. */
const NEIGHBOUR_S = 6;
const JITTER_MEMORY_FIXES = 30;
/** Jitter as a share of the whole error: assumed until it is measured, and a check on a too hopeful accuracy. */
const JITTER_SHARE = 0.2;
/** For purely random noise, the mean miss is this many times the mean sideways change from one miss to the next. */
const MISS_PER_SIDEWAYS_CHANGE = 0.86;
/** A hard turn or brake on a bike. A fix that needs more to be reached and left again is a spike. */
const MAX_ACCELERATION_MPS2 = 2;
/** Three fixes are averaged if they lie within this many errors. Hardly ever on a bike, where it would cut corners. */
const AVERAGED_WITHIN: Record<Mode, number> = { walk: 2, run: 2.5, bike: 0.5 };
const AVERAGED_SPAN_S = 2.5;
/** Averaging three fixes takes two thirds off the middle one's miss, and about halves the jitter. */
const AVERAGED_MISS_SHARE = 2 / 3;
const AVERAGED_JITTER = 0.5;
/**
 * Straight lines between fixes are shorter than the bend that they lie on. On a circle, moving each fix outwards by a
 * twelfth of its miss makes up for that. It is done only where three fixes span several errors: closer ones miss by noise.
 */
const ARC = { missShare: 1 / 12, aboveErrors: 4 };

/** A fix's "miss" is how far it lies from where its two neighbours say that it should. */
export interface SmoothingState {
  before: Sample | null;
  /** The fix that waits for its second neighbour. */
  middle: Sample | null;
  /** The recent mean miss, or null until one is measured. */
  jitterM: number | null;
  /**
   * The jitter across the direction of travel, which alone makes a path too long. A bend and an inexact timestamp
   * both cause misses, but neither raises this.
   */
  sidewaysJitterM: number;
  lastMissEastM: number;
  lastMissNorthM: number;
}

export function newSmoothing(): SmoothingState {
  return { before: null, middle: null, jitterM: null, sidewaysJitterM: 0, lastMissEastM: 0, lastMissNorthM: 0 };
}

/** A running mean of misses. A sharp corner misses too, so no single miss may raise it much. */
function withMiss(meanM: number, missM: number): number {
  const maxM = 3 * meanM + 0.1;
  return meanM + ((missM < maxM ? missM : maxM) - meanM) / JITTER_MEMORY_FIXES;
}

/** Measures the noise, drops spikes too small to be jumps, and averages out the swing of an arm or a pocket. */
export function smoothingStage(state: SmoothingState, mode: Mode, next: Stage): Stage {
  const averagedWithin = AVERAGED_WITHIN[mode];

  function pass(sample: Sample, lat: number, lon: number, errorM: number, jitterM: number): void {
    const { timeMs, readsStill, link } = sample;
    next.push({ timeMs, lat, lon, errorM, jitterM, readsStill, link });
    state.before = sample;
    state.middle = null;
  }

  function passUnmeasured(sample: Sample): void {
    pass(sample, sample.lat, sample.lon, sample.errorM, sample.errorM * JITTER_SHARE);
  }

  function passBetween(before: Sample, middle: Sample, after: Sample): void {
    const toMiddleS = secondsBetween(before, middle);
    const spanS = secondsBetween(before, after);
    const missLat = middle.lat - before.lat - ((after.lat - before.lat) * toMiddleS) / spanS;
    const missLon = middle.lon - before.lon - ((after.lon - before.lon) * toMiddleS) / spanS;
    const eastScale = metresPerLonAt(middle.lat);
    const spanEastM = (after.lon - before.lon) * eastScale;
    const spanNorthM = (after.lat - before.lat) * METRES_PER_DEGREE;
    const spanM = Math.sqrt(spanEastM * spanEastM + spanNorthM * spanNorthM);
    const missEastM = missLon * eastScale;
    const missNorthM = missLat * METRES_PER_DEGREE;
    const missM = Math.sqrt(missEastM * missEastM + missNorthM * missNorthM);

    const jitterM = state.jitterM ?? middle.errorM * JITTER_SHARE;
    const sidewaysM = state.jitterM === null ? jitterM : state.sidewaysJitterM;
    const isDense = spanS <= DENSE_SPAN_S;
    if (isDense || spanM <= SPARSE.spanM) {
      // A steady bend gives the same miss each time, so only the change between misses is noise.
      const across = (missEastM - state.lastMissEastM) * spanNorthM - (missNorthM - state.lastMissNorthM) * spanEastM;
      state.sidewaysJitterM = withMiss(sidewaysM, (MISS_PER_SIDEWAYS_CHANGE * Math.abs(across)) / (spanM || 1));
      state.jitterM = withMiss(jitterM, missM);
    }
    state.lastMissEastM = missEastM;
    state.lastMissNorthM = missNorthM;

    const share = isDense ? 1 : SPARSE.jitterShare;
    const bendM = (MAX_ACCELERATION_MPS2 * toMiddleS * (spanS - toMiddleS)) / 2;
    if (spanM < 2 * missM && missM > Math.max(middle.errorM, jitterM / JITTER_SHARE) + bendM) return;
    const errorM = Math.max(middle.errorM, (jitterM * share) / JITTER_SHARE);
    const isAveraged = spanS <= AVERAGED_SPAN_S && spanM <= middle.errorM * averagedWithin;
    const shift = isAveraged ? -AVERAGED_MISS_SHARE : spanM > errorM * ARC.aboveErrors ? ARC.missShare : 0;
    const jitterLeftM = sidewaysM * (isAveraged ? AVERAGED_JITTER : share);
    pass(middle, middle.lat + missLat * shift, middle.lon + missLon * shift, errorM, jitterLeftM);
  }

  return {
    push(sample) {
      const { before, middle } = state;
      const near = sample.link === "move" && secondsBetween((middle ?? before)!, sample) <= NEIGHBOUR_S;
      if (middle && near) passBetween(before!, middle, sample);
      else if (middle) passUnmeasured(middle);
      if (sample.link !== "move") state.jitterM = null;
      if (near) state.middle = sample;
      else passUnmeasured(sample);
    },
    finish() {
      if (state.middle) passUnmeasured(state.middle);
      next.finish();
    },
  };
}
