import { totalsCountedOnce } from "../calendar";
import { type Lake, type Route, routeOf } from "../lakes";
import { carryTimes, firstCoveredTimes, kilometresOf, progressOf, stepsToComplete, type StepTimes } from "../progress";
import { type Mode, type Totals, totalsAt } from "../tracking";
import type { CertificateFacts } from "./certificate-facts";
import { certificateMap } from "./certificate-map";
import { type Medal, medalsReached, reachesMedal } from "./medals";
import {
  type MeasuredTour,
  spansOn,
  type TourCoverage,
  tourCoverage,
  type TourStanding,
  tourStanding,
} from "./tour-standing";

export interface TourToEvaluate extends MeasuredTour {
  mode: Mode;
  /** To print on the certificate. */
  name: string;
}

export interface ReachedMedal {
  medal: Medal;
  reachedAtMs: number;
}

export interface TourResult extends TourStanding {
  medals: ReachedMedal[];
  completedAtMs: number | null;
  certificate: CertificateFacts | null;
}

function timesOn(lake: Lake, { byRoute }: TourCoverage): StepTimes {
  const [first = new Float64Array(), ...others] = byRoute.map(({ measuredOn, stretches }) =>
    carryTimes(firstCoveredTimes(routeOf(measuredOn), stretches), measuredOn, lake),
  );
  return others.reduce((earliest, times) => earliest.map((timeMs, step) => Math.min(timeMs, times[step])), first);
}

function stepsToReach(route: Route, medal: Medal): number {
  const completing = stepsToComplete(route);
  let steps = Math.min(completing, Math.ceil((medal.thresholdKm / route.lake.routeLengthKm) * route.stepCount));
  while (reachesMedal(medal, { coveredKm: kilometresOf(route, steps - 1), completed: false })) steps--;
  return steps;
}

function cutAt(timeline: Totals[], timeMs: number): Totals[] {
  const before = timeline.filter((totals) => totals.timeMs < timeMs);
  if (before.length === 0 || before.length === timeline.length) return before;
  return [...before, { ...totalsAt(timeline, timeMs), timeMs }];
}

/**
 * Everything that follows from a tour's finished sessions, the same on phone and server. It knows nothing of what was awarded
 * before: callers add what is new, and never replace or withdraw what they hold.
 */
export function evaluateTour(tour: TourToEvaluate): TourResult {
  const standing = tourStanding(tour);
  const coverage = tourCoverage(tour);
  // What was earned on the route that a session was made on stays earned, whatever an update has changed since.
  const routes = [
    tour.lake,
    ...coverage.byRoute.map(({ measuredOn }) => measuredOn).filter((other) => other !== tour.lake),
  ];
  const laps = routes.map((lake) => ({ lake, ...progressOf(lake, spansOn(lake, coverage)) }));
  const medalCount = (lap: (typeof laps)[number]): number => medalsReached(tour.lake.id, lap).length;
  const { lake, ...progress } = laps.reduce((best, lap) => (medalCount(lap) > medalCount(best) ? lap : best));
  const route = routeOf(lake);

  const times = timesOn(lake, coverage);
  const inOrder = times.filter(Number.isFinite).sort();
  const medals = medalsReached(lake.id, progress).map((medal) => ({
    medal,
    reachedAtMs: inOrder[stepsToReach(route, medal) - 1],
  }));
  if (!progress.completed) return { ...standing, medals, completedAtMs: null, certificate: null };

  const completedAtMs = inOrder[stepsToComplete(route) - 1];
  const lastCoveredMs = inOrder[inOrder.length - 1];
  const certificate: CertificateFacts = {
    name: tour.name,
    lakeId: lake.id,
    mode: tour.mode,
    routeLengthKm: lake.routeLengthKm,
    completedAtMs,
    ...totalsCountedOnce(tour.measurements.map(({ timeline }) => cutAt(timeline, lastCoveredMs))),
    ...certificateMap(route, times),
  };
  return { ...standing, ...progress, coveredKm: standing.coveredKm, medals, completedAtMs, certificate };
}
