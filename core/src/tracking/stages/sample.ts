import { type LatLon, metresBetween } from "../../geo";

/**
 * How a sample follows the one before it:
 *
 * | link    | distance | moving time | coverage |
 * | ------- | -------- | ----------- | -------- |
 * | step    | yes      | yes         | yes      |
 * | creep   | yes      | no          | yes      |
 * | rest    | no       | no          | yes      |
 * | descent | no       | no          | yes      |
 * | gap     | no       | no          | no       |
 */
export type Link = "step" | "creep" | "rest" | "descent" | "gap";

/** A usable fix on its way through the stages. Never changed once made. */
export interface Sample extends LatLon {
  timeMs: number;
  /** How far off it may be: the reported accuracy, or more where the fixes scatter more than that admits. */
  errorM: number;
  /** The part of the error that changes from one fix to the next. */
  jitterM: number;
  /** The phone reported a speed of zero. Some always do, so it is only a hint. */
  readsStill: boolean;
  link: Link;
}

/** A stage keeps all that it knows in a plain JSON state, and passes on what it has decided. */
export interface Stage<Input = Sample> {
  push(input: Input): void;
  /** Decides what is still open, as at the end of a session. */
  finish(): void;
}

export function secondsBetween(from: { timeMs: number }, to: { timeMs: number }): number {
  return (to.timeMs - from.timeMs) / 1000;
}

export function mpsBetween(from: LatLon & { timeMs: number }, to: LatLon & { timeMs: number }): number {
  return from.timeMs === to.timeMs ? 0 : metresBetween(from, to) / secondsBetween(from, to);
}

/** Whether getting from one to the other takes more than `mps`, even if both errors point the worst way. */
export function outruns(from: Sample, to: Sample, mps: number): boolean {
  return metresBetween(from, to) > mps * secondsBetween(from, to) + from.errorM + to.errorM;
}
