import { totalsCountedOnce } from "../calendar";
import { type Lake, mergeSpans, type Route, routeOf, type RouteSpan } from "../lakes";
import {
  carryCoverage,
  firstCoveredTimes,
  kilometresOf,
  type Progress,
  progressOf,
  stepsToComplete,
} from "../progress";
import { type CoveredStretch, type Measurement, type Mode, type Totals, totalsAt } from "../tracking";
import type { CertificateFacts } from "./certificate-facts";
import { certificateMap } from "./certificate-map";
import { type Medal, medalsReached, reachesMedal } from "./medals";

type SessionResult = Pick<Measurement, "coverage" | "timeline" | "routeVersion">;

export interface TourToSettle {
  /** In its newest version. */
  lake: Lake;
  mode: Mode;
  /** To print on the certificate. */
  name: string;
  /** Of the tour's finished sessions, in any order. */
  measurements: readonly SessionResult[];
  /** The other versions of the lake that any of them was measured on. */
  earlierLakes?: readonly Lake[];
}

export interface ReachedMedal {
  medal: Medal;
  reachedAtMs: number;
}

export interface SettledTour extends Progress {
  /** On the newest route, merged and in order. */
  covered: RouteSpan[];
  distanceM: number;
  movingSeconds: number;
  medals: ReachedMedal[];
  completedAtMs: number | null;
  certificate: CertificateFacts | null;
}

function coverageOn(lake: Lake, earlierLakes: readonly Lake[], session: SessionResult): CoveredStretch[] {
  if (session.coverage.length === 0 || session.routeVersion === lake.routeVersion) return session.coverage;
  const measuredOn = earlierLakes.find(
    ({ id, routeVersion }) => id === lake.id && routeVersion === session.routeVersion,
  );
  if (!measuredOn) throw new Error(`Route version ${session.routeVersion} of ${lake.id} is needed and was not given.`);
  return carryCoverage(session.coverage, measuredOn, lake);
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
 * Everything that follows from a tour's sessions, the same on phone and server. It knows nothing of what was awarded
 * before: callers add what is new, and never replace or withdraw what they hold.
 */
export function settleTour({ lake, mode, name, measurements, earlierLakes = [] }: TourToSettle): SettledTour {
  const route = routeOf(lake);
  const stretches = measurements.flatMap((session) => coverageOn(lake, earlierLakes, session));
  const covered = mergeSpans(stretches);
  const progress = progressOf(lake, covered);
  const timelines = measurements.map((session) => session.timeline);

  const times = firstCoveredTimes(route, stretches);
  const inOrder = times.filter(Number.isFinite).sort();
  const medals = medalsReached(lake.id, progress).map((medal) => ({
    medal,
    reachedAtMs: inOrder[stepsToReach(route, medal) - 1],
  }));
  const settled = { ...progress, ...totalsCountedOnce(timelines), covered, medals };
  if (!progress.completed) return { ...settled, completedAtMs: null, certificate: null };

  const completedAtMs = inOrder[stepsToComplete(route) - 1];
  const lastCoveredMs = inOrder[inOrder.length - 1];
  const certificate: CertificateFacts = {
    name,
    lakeId: lake.id,
    mode,
    routeLengthKm: lake.routeLengthKm,
    completedAtMs,
    ...totalsCountedOnce(timelines.map((timeline) => cutAt(timeline, lastCoveredMs))),
    ...certificateMap(route, times),
  };
  return { ...settled, completedAtMs, certificate };
}
