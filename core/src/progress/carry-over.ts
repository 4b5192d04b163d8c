import { type Lake, nearestVertex, type Route, routeOf, type RouteSpan, vertexAt } from "../lakes";
import type { StepTimes } from "./first-covered";

// Coverage on another version of a route, whatever its start and direction. Each new step takes after the nearest old
// one, however far: a shore that was finished must not get holes where the line has moved.

/** About 80 m. Where two lines run side by side, the steps between two searches need none of their own. */
const STEPS_PER_SEARCH = 8;

const nearestOldSteps = new WeakMap<Route, WeakMap<Route, Uint32Array>>();

function findOldSteps(from: Route, to: Route): Uint32Array {
  const steps = new Uint32Array(to.stepCount);
  const search = (step: number): number => (steps[step] = nearestVertex(from, vertexAt(to, step)));
  search(0);
  for (let first = 0; first < to.stepCount - 1; first += STEPS_PER_SEARCH) {
    const last = Math.min(first + STEPS_PER_SEARCH, to.stepCount - 1);
    const pace = (search(last) - steps[first]) / (last - first);
    for (let step = first + 1; step < last; step++) {
      if (Math.abs(pace) <= 2) steps[step] = Math.round(steps[first] + pace * (step - first));
      else search(step);
    }
  }
  return steps;
}

/** Kept for each pair of routes, since every tour asks for the same. */
function oldStepsOf(from: Route, to: Route): Uint32Array {
  const byOld = nearestOldSteps.get(to) ?? new WeakMap<Route, Uint32Array>();
  const steps = byOld.get(from) ?? findOldSteps(from, to);
  nearestOldSteps.set(to, byOld.set(from, steps));
  return steps;
}

export function carryTimes(times: StepTimes, from: Lake, to: Lake): StepTimes {
  if (from.routeVersion === to.routeVersion) return times;
  return Float64Array.from(oldStepsOf(routeOf(from), routeOf(to)), (oldStep) => times[oldStep]);
}

export function carrySpans(spans: readonly RouteSpan[], from: Lake, to: Lake): readonly RouteSpan[] {
  if (from.routeVersion === to.routeVersion) return spans;
  const wasCovered = new Uint8Array(routeOf(from).stepCount);
  for (const { fromIndex, toIndex } of spans) wasCovered.fill(1, fromIndex, toIndex);

  const oldSteps = oldStepsOf(routeOf(from), routeOf(to));
  const carried: RouteSpan[] = [];
  for (let fromIndex = 0, toIndex = 1; fromIndex < oldSteps.length; fromIndex = toIndex++) {
    if (!wasCovered[oldSteps[fromIndex]]) continue;
    while (toIndex < oldSteps.length && wasCovered[oldSteps[toIndex]]) toIndex++;
    carried.push({ fromIndex, toIndex });
  }
  return carried;
}
