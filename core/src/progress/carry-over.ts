import { type Lake, nearestVertex, type Route, routeOf, vertexAt } from "../lakes";
import type { CoveredStretch } from "../tracking";
import { stepCoveredAtMs } from "./first-covered";

const nearestOldSteps = new WeakMap<Route, WeakMap<Route, Uint32Array>>();

/** Kept for each pair of routes, since every session of every tour asks for the same. */
function oldStepsOf(from: Route, to: Route): Uint32Array {
  const byOld = nearestOldSteps.get(to) ?? new WeakMap<Route, Uint32Array>();
  const steps =
    byOld.get(from) ?? new Uint32Array(to.stepCount).map((_, step) => nearestVertex(from, vertexAt(to, step)));
  nearestOldSteps.set(to, byOld.set(from, steps));
  return steps;
}

/**
 * A session's coverage on another version of the route, whatever its start and direction. Each new step takes after
 * the nearest old one, however far: a shore that was finished must not get holes where the line has moved.
 */
export function carryCoverage(coverage: readonly CoveredStretch[], from: Lake, to: Lake): CoveredStretch[] {
  const oldRoute = routeOf(from);
  const owners = new Array<CoveredStretch | undefined>(oldRoute.stepCount).fill(undefined);
  for (const stretch of coverage) owners.fill(stretch, stretch.fromIndex, stretch.toIndex);

  const oldSteps = oldStepsOf(oldRoute, routeOf(to));
  const carried: CoveredStretch[] = [];
  for (let fromIndex = 0, toIndex = 1; fromIndex < oldSteps.length; fromIndex = toIndex++) {
    const owner = owners[oldSteps[fromIndex]];
    if (!owner) continue;
    while (toIndex < oldSteps.length && owners[oldSteps[toIndex]] === owner) toIndex++;
    const fromMs = stepCoveredAtMs(owner, oldSteps[fromIndex]);
    carried.push({ fromIndex, toIndex, fromMs, toMs: stepCoveredAtMs(owner, oldSteps[toIndex - 1]) });
  }
  return carried;
}
