import type { LatLon } from "../geo";
import type { Route, RouteSpan } from "../lakes";

export const MODES = ["walk", "bike", "run"] as const;
export type Mode = (typeof MODES)[number];

/** A position as the phone reported it, usable or not. */
export interface Fix extends LatLon {
  timeMs: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** Rises at each resume. Nothing is counted between fixes of different segments. */
  segment: number;
}

/** Route covered for the first time in a session. Times in between are interpolated; it stays within one clock hour. */
export interface CoveredStretch extends RouteSpan {
  /** When `fromIndex` was passed: later than `toMs` for someone going against the route's direction. */
  fromMs: number;
  toMs: number;
  /** Not seen, but bridged across a long hole. A tour takes only so much of that: see `countedBridges`. */
  bridged?: true;
}

/** Why there was no trusted fix: none came, they were too inaccurate, they jumped about, or the position stuck. */
export const HOLE_CAUSES = ["silence", "weak", "wild", "frozen"] as const;
export type HoleCause = (typeof HOLE_CAUSES)[number];

/** `bridged`, or why not. An `openEnded` hole reaches the start, a pause or the end, so nobody knows where it led. */
export const HOLE_OUTCOMES = ["bridged", "tooLong", "tooFast", "offRoute", "openEnded"] as const;
export type HoleOutcome = (typeof HOLE_OUTCOMES)[number];

/** Time without a trusted fix, in which the user moved or may have. */
export interface Hole {
  fromMs: number;
  toMs: number;
  cause: HoleCause;
  outcome: HoleOutcome;
  /** What the bridge earned, or else the straight line between the ends. 0 if open-ended. */
  distanceM: number;
}

/** A ride in a vehicle, from getting in to getting out. */
export interface Drive {
  fromMs: number;
  toMs: number;
  distanceM: number;
  /** A certain drive is left out. One in doubt counts, and "End earlier" offers to cut it. */
  certain: boolean;
}

/** A session's running totals at a moment. */
export interface Totals {
  timeMs: number;
  distanceM: number;
  movingSeconds: number;
}

export interface PathPoint extends LatLon {
  timeMs: number;
  /** The first point after a pause, or after a way that did not count: no line leads to it. */
  startsLine: boolean;
  /** The line that leads to this point crosses a hole, and is drawn dashed. */
  bridged?: true;
}

/** What the tracker has decided. The lists grow, except that a drive or wrong fixes can take back their last entries. */
export interface TrackLog {
  /** The accepted points. */
  path: PathPoint[];
  /** No two overlap, except that a bridged stretch can be seen later. */
  coverage: CoveredStretch[];
  /** Zero totals at the first accepted point, then the totals at the last one of each clock minute and before a spurt. */
  timeline: Totals[];
  holes: Hole[];
  drives: Drive[];
}

/** A session's result: the same on phone and server. Those stored by tracker 2 have no holes or drives. */
export interface Measurement
  extends Pick<TrackLog, "coverage" | "timeline">, Partial<Pick<TrackLog, "holes" | "drives">> {
  trackerVersion: number;
  /** Null when measured without a lake. */
  routeVersion: number | null;
  distanceM: number;
  movingSeconds: number;
}

/** `counting`, or why not. Off the route, distance still counts and progress does not. */
export type TrackerStatus =
  "counting" | "waiting" | "weakSignal" | "stopped" | "tooFast" | "driving" | "mayBeDriving" | "offRoute";

/** Whether the way since leaving the route will cover it on rejoining. */
export type SideWayOutlook = "willCount" | "tooFar";

export interface LiveReading {
  status: TrackerStatus;
  /** Includes what is still undecided, and never goes down. */
  distanceM: number;
  speedKmh: number;
  /** Ticks on between fixes, and steps back when a stop turns out to be long. */
  movingSeconds: number;
  position: LatLon | null;
  /** How far the route is, while the status is `offRoute`. */
  offRouteM: number | null;
  /** Null on the route, and off it when no unbroken track leads there from the route. */
  sideWay: SideWayOutlook | null;
  lastMovementMs: number | null;
  /** The route that this session has seen, merged and in order. The same array until it changes. */
  covered: readonly RouteSpan[];
  /** The route that it has bridged across long holes. The same array until it changes. */
  bridged: readonly CoveredStretch[];
}

export interface TrackerOptions {
  mode: Mode;
  route?: Route;
}

/** Plain JSON whose size does not grow with the session: each holds only its own part of the log. */
export interface TrackerCheckpoint {
  trackerVersion: number;
  /** The newest fix that it includes. */
  timeMs: number;
  /** Opaque outside the tracker. Only the newest checkpoint's state is needed to resume. */
  state: unknown;
  /** Decided since the checkpoint before. */
  log: TrackLog;
  /** How many entries of each list come before `log`. Any further ones of earlier checkpoints were taken back. */
  logFrom: LogLengths;
}

export type LogLengths = Record<keyof TrackLog, number>;

export interface Tracker {
  readonly log: TrackLog;
  /** Takes fixes in time order; one that is not newer than the last is ignored. */
  push(fix: Fix): void;
  /** Changes nothing. */
  read(nowMs: number): LiveReading;
  /** Where the coverage has got to. The position runs ahead of that, and the path ends up to 100 m behind. */
  lastSnap(): LatLon | undefined;
  checkpoint(): TrackerCheckpoint;
  /** The result if the session ended now. Changes nothing. */
  measure(): Measurement & TrackLog;
}
