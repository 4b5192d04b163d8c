import { type Lake, mergeSpans, type Route, routeOf, type RouteSpan, stepsIn } from "../lakes";

export const COMPLETION_PERCENT = 98;

export interface Progress {
  coveredKm: number;
  /** Whole and rounded down, so that it never shows completion early. A completed tour reads 100. */
  percent: number;
  completed: boolean;
  /** Still to cover for completion, rounded up to 0.01 km: 0 only once completed. */
  neededKm: number;
}

/** A share of the line is that share of the stated length, since no drawn line has exactly that length. */
export function kilometresOf(route: Route, steps: number): number {
  return (steps / route.stepCount) * route.lake.routeLengthKm;
}

/** The reverse of `kilometresOf`, not rounded. Times `stepM`, it is the real distance. */
export function stepsOf(route: Route, kilometres: number): number {
  return (kilometres / route.lake.routeLengthKm) * route.stepCount;
}

export function stepsToComplete(route: Route): number {
  return Math.ceil((route.stepCount * COMPLETION_PERCENT) / 100);
}

/** The spans may overlap and come in any order, so a tour's and a live session's can be passed together. */
export function progressOf(lake: Lake, spans: readonly RouteSpan[]): Progress {
  const route = routeOf(lake);
  const steps = stepsIn(mergeSpans(spans));
  const neededSteps = Math.max(0, stepsToComplete(route) - steps);
  return {
    coveredKm: kilometresOf(route, steps),
    percent: neededSteps === 0 ? 100 : Math.floor((steps * 100) / route.stepCount),
    completed: neededSteps === 0,
    neededKm: Math.ceil(kilometresOf(route, neededSteps) * 100) / 100,
  };
}
