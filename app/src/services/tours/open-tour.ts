import { type MeasuredTour, type TourStanding, tourStanding } from "@lake-trail/core/awards";
import {
  type Lake,
  mergeSpans,
  routeOf,
  type RouteSpan,
  stepsIn,
  subtractSpans,
  withSpan,
} from "@lake-trail/core/lakes";
import { carrySpans, wholeBridges } from "@lake-trail/core/progress";
import type { CoveredStretch, LiveReading } from "@lake-trail/core/tracking";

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
    return {
      routeVersion,
      timeline: [],
      coverage: [...seen, ...wholeBridges(all.filter((stretch) => stretch.bridged))],
    };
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

/** A tour's covered route as its open session grows. It equals `standingWith`, without counting the bridges at each fix. */
export class LiveCoverage {
  /** Without the open session. */
  readonly before: readonly RouteSpan[];
  private covered: readonly RouteSpan[] = [];
  private session: Pick<LiveReading, "covered" | "bridged"> = { covered: [], bridged: [] };
  private bridges: CoveredStretch[] = [];
  /** At the tour's limit, its bridges: seeing one of their steps lets another count. */
  private limited: RouteSpan[] = [];

  constructor(
    private readonly tour: MeasuredTour,
    private readonly measuredOn: Lake,
  ) {
    this.before = this.countAfresh();
  }

  /** The same array until the session's coverage changes. */
  follow({ covered, bridged }: Pick<LiveReading, "covered" | "bridged">): readonly RouteSpan[] {
    const last = this.session;
    if (covered === last.covered && bridged === last.bridged) return this.covered;
    this.session = { covered, bridged };
    if (bridged !== last.bridged) this.bridges = wholeBridges(bridged);

    const changed = covered.filter((span, at) => span !== last.covered[at]);
    const fresh = changed.flatMap((span) => subtractSpans(span, last.covered));
    const onlyGrew = bridged === last.bridged && stepsIn(covered) === stepsIn(last.covered) + stepsIn(fresh);
    const freesNothing = stepsIn(fresh.flatMap((span) => subtractSpans(span, this.limited))) === stepsIn(fresh);
    const onNewestRoute = this.measuredOn.routeVersion === this.tour.lake.routeVersion;
    if (!onlyGrew || !freesNothing || !onNewestRoute) return this.countAfresh();
    return (this.covered = fresh.reduce(withSpan, this.covered));
  }

  private countAfresh(): readonly RouteSpan[] {
    const own = [...undated(this.session.covered), ...this.bridges];
    const { covered, bridgeShareLeft } = standingWith(this.tour, own, this.measuredOn);
    const all = bridgeShareLeft > 0 ? [] : [...this.tour.measurements.flatMap(({ coverage }) => coverage), ...own];
    this.limited = mergeSpans(all.filter((stretch) => stretch.bridged));
    return (this.covered = covered);
  }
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
