import { budapestDayNumber, dateOfDayNumber, inCountingOrder, movesBeyond, MS_PER_HOUR } from "../calendar";
import type { LatLon } from "../geo";
import { routeOf, type RouteSpan, stepsIn, vertexAt } from "../lakes";
import { kilometresOf, nearestTown, type StepTimes } from "../progress";
import { type MeasuredTour, timesOn, type TourCoverage, tourCoverage } from "./tour-standing";

/**
 * A distance at the 0.01 km that is shown. Rounding to the millimetre comes first, or a sum's float error could put
 * 1,235 m under the half that its summary rounds up.
 */
const asShown = (metres: number): number => Math.round(Math.round(metres * 1000) / 10_000) * 10;

/** A Budapest calendar day on which a tour moved. */
export interface TourDay {
  /** As 2027-06-30. */
  date: string;
  /** The day's first and last movement. */
  startedAtMs: number;
  endedAtMs: number;
  /** Measured, as on the sessions' summaries. Time that two phones share counts once. */
  distanceM: number;
  movingSeconds: number;
  /** At the first and last new stretch, or else at the first and last repeated one. Null for a day off the route. */
  fromTown: string | null;
  toTown: string | null;
  /** Route first covered on this day, merged and in order. */
  covered: RouteSpan[];
  /** `covered` as a part of the official length. */
  coveredKm: number;
}

type Movement = Pick<TourDay, "startedAtMs" | "endedAtMs" | "distanceM" | "movingSeconds">;

/**
 * By Budapest day number. Days are split as the leaderboard splits them. Each session's running total is rounded, so
 * that its parts add up to what its summary shows, however sessions share days or cross midnight.
 */
function movementByDay({ measurements }: MeasuredTour): Map<number, Movement> {
  const days = new Map<number, Movement>();
  for (const { session, taken } of inCountingOrder(measurements)) {
    let sessionM = 0;
    for (const { fromMs, toMs, distanceM, movingSeconds } of movesBeyond(session.timeline, taken)) {
      const shownM = asShown(sessionM + distanceM) - asShown(sessionM);
      sessionM += distanceM;
      const dayNumber = budapestDayNumber(toMs);
      const day = days.get(dayNumber) ?? { startedAtMs: fromMs, endedAtMs: toMs, distanceM: 0, movingSeconds: 0 };
      days.set(dayNumber, {
        startedAtMs: Math.min(day.startedAtMs, fromMs),
        endedAtMs: Math.max(day.endedAtMs, toMs),
        distanceM: day.distanceM + shownM,
        movingSeconds: day.movingSeconds + movingSeconds,
      });
    }
  }
  return days;
}

interface NewRoute {
  spans: RouteSpan[];
  firstStep: number;
  lastStep: number;
}

/** By Budapest day number. */
function newRouteByDay(times: StepTimes): Map<number, NewRoute> {
  const days = new Map<number, NewRoute>();
  // Budapest's midnight is on a full hour, and finding the day for each of 20,000 steps would be slow.
  const dayOfHour = new Map<number, number>();
  times.forEach((timeMs, step) => {
    if (timeMs === Infinity) return;
    const hour = Math.floor(timeMs / MS_PER_HOUR);
    const dayNumber = dayOfHour.get(hour) ?? budapestDayNumber(timeMs);
    dayOfHour.set(hour, dayNumber);
    const day = days.get(dayNumber) ?? { spans: [], firstStep: step, lastStep: step };
    days.set(dayNumber, day);
    const span = day.spans[day.spans.length - 1];
    if (span?.toIndex === step) span.toIndex++;
    else day.spans.push({ fromIndex: step, toIndex: step + 1 });
    if (timeMs < times[day.firstStep]) day.firstStep = step;
    if (timeMs > times[day.lastStep]) day.lastStep = step;
  });
  return days;
}

type Passing = LatLon & { timeMs: number };

const isBefore = (a: Passing, b: Passing): boolean => (a.timeMs - b.timeMs || a.lon - b.lon) < 0;

/** Where sessions first and last covered the route, new to the tour or not, by Budapest day number. */
function endsByDay({ byRoute }: TourCoverage): Map<number, Passing[]> {
  const days = new Map<number, Passing[]>();
  const pass = ({ lat, lon }: LatLon, timeMs: number): void => {
    const here = { lat, lon, timeMs };
    const dayNumber = budapestDayNumber(timeMs);
    const ends = days.get(dayNumber);
    if (!ends) days.set(dayNumber, [here, here]);
    else if (isBefore(here, ends[0])) ends[0] = here;
    else if (isBefore(ends[1], here)) ends[1] = here;
  };
  for (const { measuredOn, stretches } of byRoute) {
    const route = routeOf(measuredOn);
    for (const { fromIndex, toIndex, fromMs, toMs } of stretches) {
      pass(vertexAt(route, fromIndex), fromMs);
      pass(vertexAt(route, toIndex), toMs);
    }
  }
  return days;
}

/** The days of a tour, complete or not, in order. Each session counts whole. */
export function tourDays(tour: MeasuredTour): TourDay[] {
  const { lake } = tour;
  const route = routeOf(lake);
  const coverage = tourCoverage(tour);
  const times = timesOn(lake, coverage);
  const newRoute = newRouteByDay(times);
  const movement = movementByDay(tour);
  // Route can be covered without any distance, on a fast descent.
  for (const [dayNumber, { firstStep, lastStep }] of newRoute) {
    const none = { startedAtMs: times[firstStep], endedAtMs: times[lastStep], distanceM: 0, movingSeconds: 0 };
    if (!movement.has(dayNumber)) movement.set(dayNumber, none);
  }
  let repeated: ReturnType<typeof endsByDay> | undefined;
  const townAt = (place: LatLon | undefined): string | null => (place ? nearestTown(lake, place) : null);

  return [...movement]
    .sort(([a], [b]) => a - b)
    .map(([dayNumber, moved]): TourDay => {
      const added = newRoute.get(dayNumber);
      const covered = added?.spans ?? [];
      const places = added
        ? [vertexAt(route, added.firstStep), vertexAt(route, added.lastStep)]
        : ((repeated ??= endsByDay(coverage)).get(dayNumber) ?? []);
      return {
        ...moved,
        date: dateOfDayNumber(dayNumber),
        movingSeconds: Math.round(moved.movingSeconds),
        fromTown: townAt(places.at(0)),
        toTown: townAt(places.at(-1)),
        covered,
        coveredKm: kilometresOf(route, stepsIn(covered)),
      };
    })
    .filter(({ distanceM, covered }) => distanceM > 0 || covered.length > 0);
}
