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
}

/** A session's running totals at a moment. */
export interface Totals {
  timeMs: number;
  distanceM: number;
  movingSeconds: number;
}

export interface PathPoint extends LatLon {
  timeMs: number;
  /** The first point after a pause or a gap: no line leads to it. */
  startsLine: boolean;
}

/** What the tracker has settled. It only ever appends to these lists. */
export interface TrackLog {
  /** The accepted points. */
  path: PathPoint[];
  /** No two overlap. */
  coverage: CoveredStretch[];
  /** Zero totals at the first accepted point, then the totals at the last one of each clock minute with movement. */
  timeline: Totals[];
}

/** A session's result: the same on phone and server. */
export interface Measurement extends Pick<TrackLog, "coverage" | "timeline"> {
  trackerVersion: number;
  /** Null when measured without a lake. */
  routeVersion: number | null;
  distanceM: number;
  movingSeconds: number;
}

/** `counting`, or why not. Off the route, distance still counts and progress does not. */
export type TrackerStatus = "counting" | "waiting" | "weakSignal" | "stopped" | "tooFast" | "offRoute";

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
  lastMovementMs: number | null;
  /** This session's coverage so far, merged and in order. The same array until it changes. */
  covered: readonly RouteSpan[];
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
  /** Settled since the checkpoint before. */
  log: TrackLog;
}

export interface Tracker {
  readonly log: TrackLog;
  /** Takes fixes in time order; one that is not newer than the last is ignored. */
  push(fix: Fix): void;
  /** Changes nothing. */
  read(nowMs: number): LiveReading;
  checkpoint(): TrackerCheckpoint;
  /** The result if the session ended now. Changes nothing. */
  measure(): Measurement & Pick<TrackLog, "path">;
}
