import { totalsCountedOnce } from "../calendar";
import { type Lake, mergeSpans, routeOf, type RouteSpan } from "../lakes";
import {
  carrySpans,
  carryTimes,
  countedBridges,
  firstCoveredTimes,
  MAX_BRIDGED_SHARE,
  type Progress,
  progressOf,
  type StepTimes,
} from "../progress";
import type { CoveredStretch, Measurement } from "../tracking";

export interface MeasuredTour {
  /** In its newest version. */
  lake: Lake;
  /** Of the tour's sessions, in any order. */
  measurements: readonly Pick<Measurement, "coverage" | "timeline" | "holes" | "routeVersion">[];
  /** The other versions of the lake that any of them was measured on. */
  earlierLakes?: readonly Lake[];
}

export interface TourStanding extends Progress {
  /** On the newest route, merged and in order. */
  covered: RouteSpan[];
  /** The share of the route that long holes may still give. */
  bridgeShareLeft: number;
  distanceM: number;
  movingSeconds: number;
}

export interface TourCoverage {
  /** The stretches that count, by the route that they were measured on, newest first. */
  byRoute: { measuredOn: Lake; stretches: CoveredStretch[] }[];
  bridgeShareLeft: number;
}

export function tourCoverage({ lake, measurements, earlierLakes = [] }: MeasuredTour): TourCoverage {
  const covering = measurements.filter((session) => session.coverage.length > 0);
  const versions = [...new Set(covering.map((session) => session.routeVersion))].sort((a, b) => Number(a) - Number(b));
  let bridgeShareLeft = MAX_BRIDGED_SHARE;
  const byRoute = versions.map((version) => {
    const measuredOn = [lake, ...earlierLakes].find(
      ({ id, routeVersion }) => id === lake.id && routeVersion === version,
    );
    if (!measuredOn) throw new Error(`Route version ${version} of ${lake.id} is needed and was not given.`);
    const all = covering.filter((session) => session.routeVersion === version).flatMap((session) => session.coverage);
    const seen = all.filter((stretch) => !stretch.bridged);
    if (seen.length === all.length) return { measuredOn, stretches: seen };
    const bridged = all.filter((stretch) => stretch.bridged);
    const counted = countedBridges(routeOf(measuredOn), bridged, mergeSpans(seen), bridgeShareLeft);
    bridgeShareLeft = counted.shareLeft;
    return { measuredOn, stretches: [...seen, ...counted.stretches] };
  });
  return { byRoute: byRoute.reverse(), bridgeShareLeft };
}

export function spansOn(lake: Lake, { byRoute }: TourCoverage): RouteSpan[] {
  return mergeSpans(byRoute.flatMap(({ measuredOn, stretches }) => carrySpans(stretches, measuredOn, lake)));
}

export function timesOn(lake: Lake, { byRoute }: TourCoverage): StepTimes {
  const [first = new Float64Array(), ...others] = byRoute.map(({ measuredOn, stretches }) =>
    carryTimes(firstCoveredTimes(routeOf(measuredOn), stretches), measuredOn, lake),
  );
  return others.reduce((earliest, times) => earliest.map((timeMs, step) => Math.min(timeMs, times[step])), first);
}

/** The part of `evaluateTour` that screens show. It is much quicker, since it dates nothing. */
export function tourStanding(tour: MeasuredTour): TourStanding {
  const coverage = tourCoverage(tour);
  const covered = spansOn(tour.lake, coverage);
  const totals = totalsCountedOnce(tour.measurements.map((session) => session.timeline));
  return { ...progressOf(tour.lake, covered), ...totals, covered, bridgeShareLeft: coverage.bridgeShareLeft };
}
