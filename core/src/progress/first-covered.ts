import type { Route } from "../lakes";
import type { CoveredStretch } from "../tracking";

/** For each step of a route, when it was first covered; `Infinity` for never. */
export type StepTimes = Float64Array;

/** A step is covered once its far end is reached, in either direction. */
function stepCoveredAtMs({ fromIndex, toIndex, fromMs, toMs }: CoveredStretch, step: number): number {
  const farEnd = toMs >= fromMs ? step + 1 : step;
  return Math.round(fromMs + ((toMs - fromMs) * (farEnd - fromIndex)) / (toIndex - fromIndex));
}

/** The union of the coverage of any number of sessions, in any order. */
export function firstCoveredTimes(route: Route, stretches: readonly CoveredStretch[]): StepTimes {
  const times = new Float64Array(route.stepCount).fill(Infinity);
  for (const stretch of stretches) {
    for (let step = stretch.fromIndex; step < stretch.toIndex; step++) {
      times[step] = Math.min(times[step], stepCoveredAtMs(stretch, step));
    }
  }
  return times;
}
