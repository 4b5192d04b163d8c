import { type LatLon, pointBetween } from "../../geo";
import { KMH_PER_MPS } from "../limits";
import { apartM, mpsBetween, type Sample, secondsBetween } from "./sample";

const MOVING_MPS = 1 / KMH_PER_MPS;
/** Above this, nobody is taken for standing: an unhurried walk is twice as fast. */
export const CLEARLY_MOVING_MPS = 0.7;
/** The error under open sky. Worse fixes blur a stroll, so the bar for moving comes down, at most by half. */
const OPEN_SKY_ERROR_M = 5;
const BLUR_ERROR_M = 15;

/** A standstill ends this far from its centre: soon for someone who strides off, later for what may be drift. */
const STRIDE_OFF = { errors: 2.3, minM: 12 };
const DRIFT_OFF = { errors: 3.5, minM: 25 };
const READS_STILL_MIN_M = 45;
const MAX_RADIUS_M = 90;

/** The centre starts as if the place of arrival had been seen for a while, and follows slow drift. */
const CENTRE_PRIOR_S = 20;
const CENTRE_MEMORY_S = 600;
/** Enough to find the departure of the slowest stroll. */
const MAX_SAMPLES = 120;

/** The time since the last progress: a corner, a red light or lunch. */
export interface Standstill {
  centre: LatLon;
  /** The newest samples. */
  samples: Sample[];
  /** The newest lies outside the standstill's radius. It takes two in a row to leave. */
  outside: boolean;
}

/** Slower than this is standing. Half the travelling speed tells it from travel best, within limits. */
export function standingBelowMps(travelMps: number, errorM: number): number {
  const blur = Math.min(1, Math.max(0, errorM - OPEN_SKY_ERROR_M) / BLUR_ERROR_M);
  return Math.max(MOVING_MPS * (1 - blur / 2), Math.min(travelMps / 2, CLEARLY_MOVING_MPS));
}

export function strideRadiusM(errorM: number, readsStill = false): number {
  return Math.max(readsStill ? READS_STILL_MIN_M : STRIDE_OFF.minM, errorM * STRIDE_OFF.errors);
}

/** Adds a sample, and says whether the user has left. */
export function leaves(standstill: Standstill, arrival: Sample, sample: Sample): boolean {
  const { samples } = standstill;
  const previous = samples[samples.length - 1] ?? arrival;
  if (samples.push(sample) > MAX_SAMPLES) samples.shift();

  const wasOutside = standstill.outside;
  standstill.outside = isOutside(standstill, arrival, sample);
  if (standstill.outside) return wasOutside;
  const memoryS = Math.min(CENTRE_MEMORY_S, CENTRE_PRIOR_S + secondsBetween(arrival, sample));
  standstill.centre = pointBetween(standstill.centre, sample, secondsBetween(previous, sample) / memoryS);
  return false;
}

function isOutside(standstill: Standstill, arrival: Sample, sample: Sample): boolean {
  const awayM = apartM(standstill.centre, sample);
  const errorM = Math.max(sample.errorM, arrival.errorM);
  if (awayM < strideRadiusM(errorM, sample.readsStill)) return false;
  if (awayM > Math.min(MAX_RADIUS_M, Math.max(DRIFT_OFF.minM, errorM * DRIFT_OFF.errors))) return true;
  return leavingMps(standstill, arrival) > CLEARLY_MOVING_MPS;
}

/** The speed over the last stretch that is long enough to clear the noise. */
export function leavingMps({ samples }: Standstill, arrival: Sample): number {
  const exit = samples[samples.length - 1];
  const clearM = strideRadiusM(exit.errorM) * 0.75;
  let index = samples.length - 2;
  while (index >= 0 && apartM(samples[index], exit) < clearM) index--;
  return mpsBetween(samples[index] ?? arrival, exit);
}

/** The index of the sample from which the user made for the newest one, or -1 if that began at the arrival. */
export function departureIndex(standstill: Standstill, arrival: Sample): number {
  const exit = standstill.samples[standstill.samples.length - 1];
  const standingMps = standingBelowMps(leavingMps(standstill, arrival), exit.errorM);
  const gainM = (from: Sample): number => apartM(from, exit) - standingMps * secondsBetween(from, exit);
  const gains = [arrival, ...standstill.samples].map(gainM);
  return gains.indexOf(Math.max(...gains)) - 1;
}
