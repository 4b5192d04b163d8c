import { inCountingOrder, totalsBeyond } from "../calendar";
import { type LatLon, roundedPoint, simplifyLine } from "../geo";
import { BUNDLED_LAKES, type Lake, type LakeId, routeOf, type Town, vertexAt } from "../lakes";
import { spanLines, type StepTimes, townsPassed } from "../progress";
import { type Mode, type Totals, totalsAt } from "../tracking";
import { type TourDay, tourDays } from "./tour-days";
import { type MeasuredTour, timesOn, tourCoverage, tourStanding } from "./tour-standing";

/** A line may move by this share of the circuit's length: about a pixel on the saved image. */
const TOLERANCE_SHARE = 1 / 5000;
/** Up to this far after the last new stretch is the way to the finish. More is the way home, or a second lap. */
const RIDING_ON_M = 1000;
/** A tour has a direction if this much of its route was first covered in it. */
const ONE_WAY_SHARE = 0.9;

export const DIRECTIONS = ["clockwise", "anticlockwise", "both"] as const;
export type Direction = (typeof DIRECTIONS)[number];

// The optional facts are missing from the certificates of release 0.1.0.

/** A `TourDay` as it is frozen. */
export interface CertificateDay {
  /** As 2027-06-30. */
  date: string;
  /** Both are empty for a day off the route. */
  fromTown: string;
  toTown: string;
  distanceM?: number;
  movingSeconds?: number;
  /** Route first covered on this day, as a part of the official length. */
  coveredKm: number;
  /** Pieces of the route's line, simplified. Never the raw track, which may lead to someone's door. */
  lines: LatLon[][];
}

/** How the tour went round. */
interface CertificateLap {
  startedAtMs: number;
  endedAtMs: number;
  direction: Direction;
  /** In the order in which they were first passed. */
  towns: string[];
  /** The part of the total distance that was bridged across holes. */
  bridgedM: number;
}

/** Frozen at issue, but for the name. It carries its own geometry, so that a route update cannot change it. */
export interface CertificateFacts {
  name: string;
  lakeId: LakeId;
  mode: Mode;
  routeLengthKm: number;
  completedAtMs: number;
  /** Both are the sum of the days. */
  distanceM: number;
  movingSeconds: number;
  /** The whole circuit, simplified; the last point joins the first. */
  outline: LatLon[];
  /** Where on the route the tour began. */
  start: LatLon;
  days: CertificateDay[];
  lap?: CertificateLap;
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function withoutRidingOn(timeline: Totals[], lastCoveredMs: number): Totals[] {
  const then = totalsAt(timeline, lastCoveredMs);
  if ((timeline.at(-1)?.distanceM ?? 0) - then.distanceM <= RIDING_ON_M) return timeline;
  return [...timeline.filter(({ timeMs }) => timeMs < lastCoveredMs), then];
}

/** Each hole as its session's summary lists it, but for time that another phone had earned. */
function bridgedMetres(measurements: MeasuredTour["measurements"]): number {
  const bridges = inCountingOrder(measurements).flatMap(({ session: { timeline, holes = [] }, taken }) =>
    holes
      .filter(({ outcome, fromMs }) => outcome === "bridged" && fromMs < timeline[timeline.length - 1].timeMs)
      .map(({ fromMs, toMs, distanceM }) => {
        const start = { timeMs: fromMs, distanceM: 0, movingSeconds: 0 };
        const end = { timeMs: toMs, distanceM, movingSeconds: (toMs - fromMs) / 1000 };
        return totalsBeyond([start, end], taken).distanceM;
      }),
  );
  return Math.round(sum(bridges));
}

function directionOf({ waypoints }: Lake, times: StepTimes): Direction {
  let [forwards, backwards] = [0, 0];
  for (let step = 1; step < times.length; step++) {
    if (times[step] > times[step - 1]) forwards++;
    if (times[step] < times[step - 1]) backwards++;
  }
  if (Math.max(forwards, backwards) < ONE_WAY_SHARE * (forwards + backwards)) return "both";
  // The shoelace formula: a ring that runs clockwise on a map has a positive sum.
  const area = sum(
    waypoints.map((to, index) => {
      const from = waypoints.at(index - 1)!;
      return (to.lon - from.lon) * (to.lat + from.lat);
    }),
  );
  return area * (forwards - backwards) > 0 ? "clockwise" : "anticlockwise";
}

/** A tour's days on its circuit, and their sum. */
export interface TourMap extends Omit<CertificateFacts, "name" | "mode" | "completedAtMs" | "lap"> {
  days: Required<CertificateDay>[];
}

function mapOfDays(lake: Lake, times: StepTimes, days: TourDay[]): TourMap {
  const route = routeOf(lake);
  const drawn = (line: LatLon[]): LatLon[] =>
    simplifyLine(line, route.stepCount * route.stepM * TOLERANCE_SHARE).map(roundedPoint);
  const firstCoveredMs = times.reduce((first, timeMs) => Math.min(first, timeMs));
  return {
    lakeId: lake.id,
    routeLengthKm: lake.routeLengthKm,
    distanceM: sum(days.map((day) => day.distanceM)),
    movingSeconds: sum(days.map((day) => day.movingSeconds)),
    outline: drawn(lake.waypoints),
    start: roundedPoint(vertexAt(route, times.indexOf(firstCoveredMs))),
    days: days.map(({ date, fromTown, toTown, distanceM, movingSeconds, coveredKm, covered }) => ({
      date,
      fromTown: fromTown ?? "",
      toTown: toTown ?? "",
      distanceM,
      movingSeconds,
      coveredKm,
      lines: spanLines(lake, covered).map(drawn),
    })),
  };
}

/** Of a tour as it stands, with each session whole. Null until it has covered some of the route. */
export function tourMap(tour: MeasuredTour): TourMap | null {
  const times = timesOn(tour.lake, tourCoverage(tour));
  return times.some(Number.isFinite) ? mapOfDays(tour.lake, times, tourDays(tour)) : null;
}

/** The moving time that a certificate for this session alone would print. Null unless it went round the lake. */
export function lapSeconds(measuredOn: Lake, session: MeasuredTour["measurements"][number]): number | null {
  if (!tourStanding({ lake: measuredOn, measurements: [session] }).completed) return null;
  const lastCoveredMs = session.coverage.reduce((last, { fromMs, toMs }) => Math.max(last, fromMs, toMs), 0);
  return withoutRidingOn(session.timeline, lastCoveredMs).at(-1)?.movingSeconds ?? null;
}

/** What the certificate of a completed tour says of the way. `times` are on the route of `tour.lake`. */
export function factsOfTour(
  tour: MeasuredTour,
  times: StepTimes,
): Omit<CertificateFacts, "name" | "mode" | "completedAtMs"> {
  const { lake } = tour;
  const lastCoveredMs = times.filter(Number.isFinite).reduce((last, timeMs) => Math.max(last, timeMs));
  const measurements = tour.measurements.map((session) => ({
    ...session,
    timeline: withoutRidingOn(session.timeline, lastCoveredMs),
  }));
  const days = tourDays({ ...tour, measurements });
  return {
    ...mapOfDays(lake, times, days),
    lap: {
      startedAtMs: days[0].startedAtMs,
      endedAtMs: days[days.length - 1].endedAtMs,
      direction: directionOf(lake, times),
      towns: townsPassed(lake, times),
      bridgedM: bridgedMetres(measurements),
    },
  };
}

/** Days that end at the town they began at, and are shorter than this share of the route, stayed near that town. */
const NEAR_A_TOWN_SHARE = 0.15;

/** What the picture and the public page print in a line of days. Each has its own words for the kinds. */
interface Journey {
  kind: "oneWay" | "near" | "roundTrip" | "offRoute";
  from: string;
  to: string;
  /** Measured. For a certificate of release 0.1.0 it is a part of the official length, and there is no time. */
  km: number;
  movingSeconds: number | null;
}

export function journeyKind(
  { from, to, km }: Pick<Journey, "from" | "to" | "km">,
  routeLengthKm: number,
): Journey["kind"] {
  if (from !== to) return "oneWay";
  return km < routeLengthKm * NEAR_A_TOWN_SHARE ? "near" : "roundTrip";
}

/** For one day, or for consecutive ones that share a line. */
export function journeyOf(days: readonly CertificateDay[], routeLengthKm: number): Journey {
  const km = sum(days.map(({ distanceM, coveredKm }) => distanceM ?? coveredKm * 1000)) / 1000;
  const times = days.flatMap((day) => day.movingSeconds ?? []);
  const onRoute = days.filter(({ fromTown }) => fromTown);
  const [from, to] = [onRoute.at(0)?.fromTown ?? "", onRoute.at(-1)?.toTown ?? ""];
  const journey = { from, to, km, movingSeconds: times.length > 0 ? sum(times) : null };
  return { ...journey, kind: onRoute.length > 0 ? journeyKind(journey, routeLengthKm) : "offRoute" };
}

const MOST_TOWNS = 12;

/** Those that a certificate has room for. */
export const mainTowns = (lakeId: LakeId): Town[] => BUNDLED_LAKES[lakeId].towns.slice(0, MOST_TOWNS);

/** The lap of a tour that took one day. Its towns are then the start, the main ones on the way, and the finish. */
export function oneDayLap({ lakeId, days, lap }: CertificateFacts): CertificateLap | null {
  if (!lap || days.length > 1) return null;
  const [{ fromTown, toTown }] = days;
  const main = mainTowns(lakeId).map(({ name }) => name);
  const between = lap.towns.filter((town) => main.includes(town) && town !== fromTown && town !== toTown);
  return { ...lap, towns: [fromTown, ...between, toTown] };
}
