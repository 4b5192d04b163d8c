import { type Route, type RouteSpan, type Snap, snapToRoute, subtractSpans, twinOf, withSpan } from "../../lakes";
import type { CoveredStretch } from "../model";
import { apartM, type Sample, type Stage } from "./sample";
import { closed, grown, type OpenStretch } from "./covered-stretches";

const SNAP_EVERY_M = 20;
/** How much longer than the straight line the route between two fixes may be, before the corridor's allowance. */
const WINDING = 1.5;
/** Only this far outside the corridor is the user told so, or walking along its edge would buzz without end. */
const OFF_ROUTE_MARGIN_M = 15;

export interface CoverageState {
  snapped: Sample | null;
  /** Where it snapped: nowhere off the route, and twice where the route goes out and back along one street. */
  snaps: Snap[];
  /** The newest sample, while it is too close to `snapped` to be worth snapping. */
  waiting: Sample | null;
  open: OpenStretch | null;
  offRoute: boolean;
}

export interface Covered {
  /** The log's stretches and the open one, merged. Replaced, never changed. */
  spans: readonly RouteSpan[];
}

export function newCoverage(): CoverageState {
  return { snapped: null, snaps: [], waiting: null, open: null, offRoute: false };
}

/** Marks the route between consecutive snapped samples as covered. */
export function coverageStage(state: CoverageState, route: Route, covered: Covered, log: CoveredStretch[]): Stage {
  const { stepCount, stepM } = route;

  /** `start` and `end` may lie a lap outside the route's indices, so that the way between them has no seam. */
  function cover(start: number, end: number, startMs: number, endMs: number): void {
    const forwards = end > start;
    const laps = Math.min(start, end) < 0 ? [0, -stepCount] : Math.max(start, end) > stepCount ? [0, stepCount] : [0];
    for (const lap of laps) {
      const fromIndex = Math.max(0, Math.min(start, end) - lap);
      const toIndex = Math.min(stepCount, Math.max(start, end) - lap);
      const fresh = subtractSpans({ fromIndex, toIndex }, covered.spans);
      if (!fresh.length) continue;
      covered.spans = withSpan(covered.spans, { fromIndex, toIndex });
      const passedMs = (index: number): number =>
        Math.round(startMs + ((endMs - startMs) * (index + lap - start)) / (end - start));
      for (const span of forwards ? fresh : fresh.reverse()) {
        for (let count = 0; count < span.toIndex - span.fromIndex; count++) {
          const startIndex = forwards ? span.fromIndex + count : span.toIndex - count;
          const endIndex = startIndex + (forwards ? 1 : -1);
          state.open = grown(
            state.open,
            { startIndex, startMs: passedMs(startIndex), endIndex, endMs: passedMs(endIndex) },
            log,
          );
        }
      }
    }
  }

  function join(from: Sample, to: Sample, a: Snap, b: Snap): void {
    const ahead = (b.index - a.index + stepCount) % stepCount;
    const steps = ahead > stepCount / 2 ? ahead - stepCount : ahead;
    // Inside a corner the nearest vertex leaps from one leg to the next, by more the further off one is.
    const allowanceM = 2 * (Math.max(a.corridorM, b.corridorM) + a.offsetM + b.offsetM);
    if (steps === 0 || Math.abs(steps) * stepM > WINDING * apartM(from, to) + allowanceM) return;
    cover(a.index, a.index + steps, from.timeMs, to.timeMs);
  }

  function snap(sample: Sample): void {
    const nearest = snapToRoute(route, sample);
    const twin = nearest && twinOf(route, nearest);
    const snaps = twin ? [nearest, twin] : nearest ? [nearest] : [];
    if (sample.link !== "gap") for (const a of state.snaps) for (const b of snaps) join(state.snapped!, sample, a, b);
    state.offRoute = !nearest && (state.offRoute || !snapToRoute(route, sample, OFF_ROUTE_MARGIN_M));
    state.snapped = sample;
    state.snaps = snaps;
    state.waiting = null;
  }

  return {
    push(sample) {
      if (sample.link !== "step" && state.waiting) snap(state.waiting);
      if (sample.link !== "step" || apartM(state.snapped!, sample) >= SNAP_EVERY_M) snap(sample);
      else state.waiting = sample;
    },
    finish() {
      if (state.waiting) snap(state.waiting);
      if (state.open) log.push(closed(state.open));
    },
  };
}
