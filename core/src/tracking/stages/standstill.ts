import { type LatLon, pointBetween } from "../../geo";
import { KMH_PER_MPS } from "../limits";
import { apartM, mpsBetween, type Sample, secondsBetween } from "./sample";

const MOVING_MPS = 1 / KMH_PER_MPS;
/** Above this, nobody is taken for standing: an unhurried walk is twice as fast. */
export const CLEARLY_MOVING_MPS = 0.7;
/** The errors of fixes under open sky and indoors. Between them, the rules change gradually. */
const OPEN_SKY_ERROR_M = 5;
const INDOOR_ERROR_M = 20;

/** Someone who strides off has left a standstill this far from its centre. */
const STRIDE_RADIUS = { errors: 2.3, minM: 12 };
/** While the phone reports zero speed, the stride radius is at least this. */
const READS_STILL_RADIUS_M = 45;
/** Slower movement may be drift up to this far out. Indoors, phones understate their error the most. */
const DRIFT_RADIUS = { errors: 3.5, indoorErrors: 4.5, minM: 25, maxM: 130 };
/** With an error above this, drift can be as fast as a walker, so striding off takes more speed. */
const FAST_DRIFT_ERROR_M = 6;
/**
 * Indoors the reported accuracy comes and goes while the drift stays, so a poor one is remembered for a share of the
 * time stood. A poor first fix is then soon forgotten.
 */
const ERROR_MEMORY = { share: 0.5, maxS: 120 };

/** The centre starts as if the place of arrival had been seen for a while, and follows slow drift. */
const CENTRE_PRIOR_S = 20;
const CENTRE_MEMORY_S = 600;
/** Poor fixes further out than this leave the centre where it is, or it would follow someone who walks away. */
const CENTRE_WITHIN_ERRORS = 1.5;
/** At this many samples every other one is dropped. The rest reach back far enough to date a slow departure. */
const MAX_SAMPLES = 120;

/** The time since the user last made progress: a corner, a red light or lunch. */
export interface Standstill {
  /** The mean position, in which a good fix weighs more than a poor one. */
  centre: LatLon;
  /** The weight of all that `centre` holds: seconds divided by the squared error. */
  weight: number;
  /** The worst recent error. */
  errorM: number;
  /** The samples since the arrival, the older ones thinned out. */
  samples: Sample[];
  /** The newest sample lies outside the standstill's radius. It takes two in a row to leave. */
  outside: boolean;
}

export function newStandstill(arrival: Sample): Standstill {
  const { errorM } = arrival;
  return { centre: arrival, weight: CENTRE_PRIOR_S / errorM ** 2, errorM, samples: [], outside: false };
}

/** From 0 under open sky to 1 indoors. */
function poorness(errorM: number): number {
  return Math.min(1, Math.max(0, errorM - OPEN_SKY_ERROR_M) / (INDOOR_ERROR_M - OPEN_SKY_ERROR_M));
}

/**
 * Slower than this is standing. Half the travelling speed tells standing from travel best, within limits. Poor fixes
 * blur a stroll, so they lower the bottom limit, at most by half.
 */
export function standingBelowMps(travelMps: number, errorM: number): number {
  return Math.max(MOVING_MPS * (1 - poorness(errorM) / 2), Math.min(travelMps / 2, CLEARLY_MOVING_MPS));
}

export function strideRadiusM(errorM: number, readsStill = false): number {
  return Math.max(readsStill ? READS_STILL_RADIUS_M : STRIDE_RADIUS.minM, errorM * STRIDE_RADIUS.errors);
}

function driftRadiusM(errorM: number): number {
  const { errors, indoorErrors, minM, maxM } = DRIFT_RADIUS;
  return Math.min(maxM, Math.max(minM, errorM * (errors + (indoorErrors - errors) * poorness(errorM))));
}

export function newestOf({ samples }: Standstill): Sample {
  return samples[samples.length - 1];
}

/** Adds a sample, and says whether the user has left. */
export function leaves(standstill: Standstill, arrival: Sample, sample: Sample): boolean {
  const { samples } = standstill;
  const seconds = secondsBetween(samples[samples.length - 1] ?? arrival, sample);
  if (samples.length >= MAX_SAMPLES) standstill.samples = samples.filter((_, index) => index % 2 === 1);
  standstill.samples.push(sample);
  if (sample.errorM < standstill.errorM) {
    const memoryS = Math.min(ERROR_MEMORY.maxS, secondsBetween(arrival, sample) * ERROR_MEMORY.share);
    standstill.errorM /= 1 + seconds / memoryS;
  }
  if (sample.errorM > standstill.errorM) standstill.errorM = sample.errorM;

  const wasOutside = standstill.outside;
  const awayM = apartM(standstill.centre, sample);
  standstill.outside = isOutside(standstill, arrival, awayM, sample.readsStill);
  if (standstill.outside) return wasOutside;
  if (awayM > DRIFT_RADIUS.minM && awayM > standstill.errorM * CENTRE_WITHIN_ERRORS) return false;
  const weight = seconds / (sample.errorM * sample.errorM);
  standstill.weight = standstill.weight / (1 + seconds / CENTRE_MEMORY_S) + weight;
  standstill.centre = pointBetween(standstill.centre, sample, weight / standstill.weight);
  return false;
}

function isOutside(standstill: Standstill, arrival: Sample, awayM: number, readsStill: boolean): boolean {
  const { errorM } = standstill;
  if (awayM < strideRadiusM(errorM, readsStill)) return false;
  const stridingMps = CLEARLY_MOVING_MPS * Math.max(1, errorM / FAST_DRIFT_ERROR_M) ** 2;
  return awayM > driftRadiusM(errorM) || leavingMps(standstill, arrival) > stridingMps;
}

/** For a standstill that no more fixes will follow: whether the user was leaving it, or strolling all along. */
export function endsInMovement(standstill: Standstill, arrival: Sample): boolean {
  const { errorM, outside } = standstill;
  const last = newestOf(standstill);
  const strolledM = errorM + standingBelowMps(0, errorM) * secondsBetween(arrival, last);
  return outside || apartM(arrival, last) > Math.max(strolledM, strideRadiusM(errorM, last.readsStill));
}

/** The speed over the last stretch that is long enough to clear the noise. */
export function leavingMps({ samples }: Standstill, arrival: Sample): number {
  const exit = samples[samples.length - 1];
  const clearM = strideRadiusM(exit.errorM) * 0.75;
  let index = samples.length - 2;
  while (index >= 0 && apartM(samples[index], exit) < clearM) index--;
  return mpsBetween(samples[index] ?? arrival, exit);
}

/** The index of the sample from which the user headed for the newest one, or -1 if that began at the arrival. */
export function departureIndex(standstill: Standstill, arrival: Sample, isLongStop: boolean): number {
  const exit = newestOf(standstill);
  const standingMps = standingBelowMps(leavingMps(standstill, arrival), exit.errorM);
  // A sample on the far side of a long stop has drifted there, and its way back is no part of the departure.
  const furthestM = isLongStop ? Math.max(apartM(standstill.centre, exit), apartM(arrival, exit)) : Infinity;
  const gainM = (from: Sample): number =>
    Math.min(apartM(from, exit), furthestM) - standingMps * secondsBetween(from, exit);
  const gains = [arrival, ...standstill.samples].map(gainM);
  return gains.indexOf(Math.max(...gains)) - 1;
}
