import { type LatLon, METRES_PER_DEGREE, metresPerLonAt } from "../../geo";
import type { HoleCause } from "../model";

/**
 * How a sample follows the one before it:
 *
 * | link    | distance | moving time | coverage |
 * | ------- | -------- | ----------- | -------- |
 * | move    | yes      | yes         | yes      |
 * | bridge  | yes      | yes         | yes      |
 * | creep   | yes      | no          | yes      |
 * | rest    | no       | no          | yes      |
 * | descent | no       | no          | yes      |
 * | skip    | no       | no          | no       |
 */
export type Link = "move" | "bridge" | "creep" | "rest" | "descent" | "skip";

/** A usable fix on its way through the stages. Never changed once made. */
export interface Sample extends LatLon {
  timeMs: number;
  /** How far off it may be: the reported accuracy, or more where the fixes scatter more than that admits. */
  errorM: number;
  /** The part of the error that changes sideways from one fix to the next. */
  jitterM: number;
  /** The phone reported a speed of zero. Some do so on the move, so it is only a hint. */
  readsStill: boolean;
  link: Link;
}

/** A stage keeps all that it knows in a plain JSON state, and passes on what it has decided. */
export interface Stage<Input = Sample> {
  push(input: Input): void;
  /** Decides what is still open, as at the end of a session. */
  finish(): void;
}

/** What lies before a trusted sample: the start of a recording or the end of a pause, a hole, or nothing unusual. */
export type Break = "start" | HoleCause | null;

/** The stages that take the outlier filter's trusted samples. */
export interface TrustedStage {
  push(sample: Sample, after: Break): void;
  finish(): void;
}

/** Flat-earth metres, for the many decisions made at each fix. What is summed uses the haversine. */
export function apartM(a: LatLon, b: LatLon): number {
  const north = (b.lat - a.lat) * METRES_PER_DEGREE;
  const east = (b.lon - a.lon) * metresPerLonAt(a.lat);
  return Math.sqrt(north * north + east * east);
}

export function secondsBetween(from: { timeMs: number }, to: { timeMs: number }): number {
  return (to.timeMs - from.timeMs) / 1000;
}

export function mpsBetween(from: LatLon & { timeMs: number }, to: LatLon & { timeMs: number }): number {
  return from.timeMs === to.timeMs ? 0 : apartM(from, to) / secondsBetween(from, to);
}

/** Whether getting from one to the other takes more than `mps`, even if both errors point the worst way. */
export function outruns(from: Sample, to: Sample, mps: number): boolean {
  return apartM(from, to) > mps * secondsBetween(from, to) + from.errorM + to.errorM;
}
