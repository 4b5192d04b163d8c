import { type MeasuredTour, type TourStanding, tourStanding } from "@lake-trail/core/awards";
import { type Lake, mergeSpans, routeOf, type RouteSpan, stepsIn, subtractSpans } from "@lake-trail/core/lakes";
import { carrySpans } from "@lake-trail/core/progress";
import type { CoveredStretch } from "@lake-trail/core/tracking";

/** Only bridges need their times: they count earliest first. */
export function undated(seen: readonly RouteSpan[]): CoveredStretch[] {
  return seen.map((span) => ({ ...span, fromMs: 0, toMs: 0 }));
}

/** A tour with only what its coverage depends on, so that `standingWith` is quick enough to follow the fixes. */
export function coverageOnly(tour: MeasuredTour): MeasuredTour {
  const versions = new Set(tour.measurements.map((session) => session.routeVersion));
  const measurements = [...versions].map((routeVersion) => {
    const all = tour.measurements.flatMap((session) => (session.routeVersion === routeVersion ? session.coverage : []));
    const seen = undated(mergeSpans(all.filter((stretch) => !stretch.bridged)));
    return { routeVersion, timeline: [], coverage: [...seen, ...all.filter((stretch) => stretch.bridged)] };
  });
  return { ...tour, measurements };
}

/** What Finish would make of the tour's route with one more session, which stays on the route that it began on. */
export function standingWith(
  { lake, measurements, earlierLakes = [] }: MeasuredTour,
  coverage: CoveredStretch[],
  measuredOn: Lake,
): Omit<TourStanding, "distanceM" | "movingSeconds"> {
  return tourStanding({
    lake,
    earlierLakes: [...earlierLakes, measuredOn],
    measurements: [...measurements, { coverage, timeline: [], routeVersion: measuredOn.routeVersion }],
  });
}

/** How much of the bridged route a tour lacks, which only its limit on bridges can cause. */
export function metresOverLimit(
  { lake, covered }: { lake: Lake; covered: readonly RouteSpan[] },
  bridged: readonly RouteSpan[],
  measuredOn: Lake,
): number {
  const missing = carrySpans(mergeSpans(bridged), measuredOn, lake).flatMap((span) => subtractSpans(span, covered));
  return stepsIn(missing) * routeOf(lake).stepM;
}
