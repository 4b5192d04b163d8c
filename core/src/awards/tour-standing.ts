import { totalsCountedOnce } from "../calendar";
import { type Lake, mergeSpans, type RouteSpan } from "../lakes";
import { carrySpans, type Progress, progressOf } from "../progress";
import type { CoveredStretch, Measurement } from "../tracking";

export interface MeasuredTour {
  /** In its newest version. */
  lake: Lake;
  /** Of the tour's sessions, in any order. */
  measurements: readonly Pick<Measurement, "coverage" | "timeline" | "routeVersion">[];
  /** The other versions of the lake that any of them was measured on. */
  earlierLakes?: readonly Lake[];
}

export interface TourStanding extends Progress {
  /** On the newest route, merged and in order. */
  covered: RouteSpan[];
  distanceM: number;
  movingSeconds: number;
}

export type CoverageByRoute = { measuredOn: Lake; stretches: CoveredStretch[] }[];

/** Newest route first. */
export function coverageByRoute({ lake, measurements, earlierLakes = [] }: MeasuredTour): CoverageByRoute {
  const covering = measurements.filter((session) => session.coverage.length > 0);
  return [...new Set(covering.map((session) => session.routeVersion))]
    .map((version) => {
      const measuredOn = [lake, ...earlierLakes].find(
        ({ id, routeVersion }) => id === lake.id && routeVersion === version,
      );
      if (!measuredOn) throw new Error(`Route version ${version} of ${lake.id} is needed and was not given.`);
      const sessions = covering.filter((session) => session.routeVersion === version);
      return { measuredOn, stretches: sessions.flatMap((session) => session.coverage) };
    })
    .sort((a, b) => b.measuredOn.routeVersion - a.measuredOn.routeVersion);
}

export function spansOn(lake: Lake, coverage: CoverageByRoute): RouteSpan[] {
  return mergeSpans(coverage.flatMap(({ measuredOn, stretches }) => carrySpans(stretches, measuredOn, lake)));
}

/** The part of `settleTour` that screens show. It is much quicker, since it dates nothing. */
export function tourStanding(tour: MeasuredTour): TourStanding {
  const covered = spansOn(tour.lake, coverageByRoute(tour));
  const totals = totalsCountedOnce(tour.measurements.map((session) => session.timeline));
  return { ...progressOf(tour.lake, covered), ...totals, covered };
}
