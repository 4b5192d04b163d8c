import { type Route, routeOf } from "../lakes";
import { kilometresOf, progressOf, stepsToComplete } from "../progress";
import type { Mode } from "../tracking";
import { type CertificateFacts, factsOfTour } from "./certificate-facts";
import { type Medal, medalsReached, reachesMedal } from "./medals";
import { type MeasuredTour, spansOn, timesOn, tourCoverage, type TourStanding, tourStanding } from "./tour-standing";

interface TourToEvaluate extends MeasuredTour {
  mode: Mode;
  /** To print on the certificate. */
  name: string;
}

interface ReachedMedal {
  medal: Medal;
  reachedAtMs: number;
}

export interface TourResult extends TourStanding {
  medals: ReachedMedal[];
  completedAtMs: number | null;
  certificate: CertificateFacts | null;
}

function stepsToReach(route: Route, medal: Medal): number {
  const completing = stepsToComplete(route);
  let steps = Math.min(completing, Math.ceil((medal.thresholdKm / route.lake.routeLengthKm) * route.stepCount));
  while (reachesMedal(medal, { coveredKm: kilometresOf(route, steps - 1), completed: false })) steps--;
  return steps;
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
  const facts = factsOfTour({ lake, measurements: tour.measurements, earlierLakes: routes }, times);
  const certificate = { name: tour.name, mode: tour.mode, completedAtMs, ...facts };
  return { ...standing, ...progress, coveredKm: standing.coveredKm, medals, completedAtMs, certificate };
}
