import { distanceToRoute } from "../lakes";
import { KMH_PER_MPS } from "./limits";
import type { LiveReading, Mode, TrackerOptions, TrackerStatus } from "./model";
import type { PipelineState } from "./pipeline";
import { driveStatus } from "./stages/drives";
import { apartM, mpsBetween, secondsBetween } from "./stages/sample";
import { leadOverCapM } from "./stages/speed-cap";
import { CLEARLY_MOVING_MPS, strideRadiusM } from "./stages/standstill";

/** The signal counts as lost after a few of its usual intervals, which differ between phones, within these limits. */
const PATIENCE = { intervals: 2.5, minMs: 15_000, maxMs: 150_000 };
/** How much of a long interval is still remembered one fix later. */
const INTERVAL_MEMORY = 0.9;
/** The readout catches up at a few times the current speed, or faster from far behind, instead of leaping. */
const CATCH_UP = { speeds: 2.5, minMps: 1.5, withinS: 8 };
/** How much of the speed may be noise, and for how long such a change is eased in. */
const STEADY = { mpsPerJitterM: 0.5, memoryMs: 8000 };

/** Slow for this long, yet not standing as at a red light: "too fast" would now be a false claim. */
const GOT_OFF = { seconds: 30, mps: 0.9 };

export interface LiveState {
  /** The newest fix of any kind, and the newest trusted one. */
  heardMs: number | null;
  trustedMs: number | null;
  intervalMs: number;
  distanceM: number;
  mps: number;
}

export function newLive(): LiveState {
  return { heardMs: null, trustedMs: null, intervalMs: 0, distanceM: 0, mps: 0 };
}

/** Moves the readout on after each fix, so that it does not depend on when it is read. */
export function updateLive(live: LiveState, stages: PipelineState, mode: Mode, timeMs: number): void {
  live.heardMs = timeMs;
  if (stages.holes.last?.timeMs !== timeMs) return;
  const elapsedMs = timeMs - (live.trustedMs ?? timeMs);
  live.trustedMs = timeMs;
  if (stages.holes.last.link === "move") {
    live.intervalMs = Math.max(Math.min(elapsedMs, PATIENCE.maxMs), live.intervalMs * INTERVAL_MEMORY);
  }
  live.mps = steadied(live.mps, stages, elapsedMs);
  const behindM = Math.max(0, expectedDistanceM(stages, mode) - live.distanceM);
  const catchUpMps = Math.max(CATCH_UP.minMps, CATCH_UP.speeds * stages.speedometer.mps, behindM / CATCH_UP.withinS);
  live.distanceM += Math.min(behindM, (catchUpMps * elapsedMs) / 1000);
}

/** The speed of the last ten seconds, held still against changes that the measured jitter explains. */
function steadied(shownMps: number, { smoothing, speedometer }: PipelineState, elapsedMs: number): number {
  const noiseMps = Math.min((smoothing.jitterM ?? 0) * STEADY.mpsPerJitterM, speedometer.mps);
  const kept = Math.max(0, 1 - elapsedMs / STEADY.memoryMs);
  return speedometer.mps + kept * Math.max(-noiseMps, Math.min(noiseMps, shownMps - speedometer.mps));
}

/** The decided distance, and as much of the undecided as will very likely follow. */
function expectedDistanceM(stages: PipelineState, mode: Mode): number {
  const { drives, holes, totals, speedCap, speedometer, stops } = stages;
  // The readout cannot step back, so it waits while a drive may yet be taken back.
  if (driveStatus(drives)) return 0;
  const arrival = stops.arrival!;
  const newest = holes.last!;
  const sureM = totals.distanceM + apartM(totals.last ?? arrival, arrival);
  if (speedCap.speeding || stops.stopped || speedometer.mps < CLEARLY_MOVING_MPS) return sureM;
  if (leadOverCapM(speedCap.held[0], newest, mode) > newest.errorM / 2) return sureM;
  const aheadM = apartM(arrival, newest);
  const mayBeDrift = (stops.standstill || !stops.heading) && aheadM < strideRadiusM(arrival.errorM, newest.readsStill);
  return mayBeDrift ? sureM : sureM + aheadM;
}

export function readLive(
  live: LiveState,
  stages: PipelineState,
  { route }: TrackerOptions,
  nowMs: number,
): Omit<LiveReading, "covered" | "bridged"> {
  const { coverage, holes, totals, speedCap, stops } = stages;
  const patienceMs = Math.min(PATIENCE.maxMs, Math.max(PATIENCE.minMs, PATIENCE.intervals * live.intervalMs));
  const isRecent = (timeMs: number | null): boolean => timeMs !== null && nowMs - timeMs <= patienceMs;
  const status = isRecent(live.trustedMs) ? statusOf(stages) : isRecent(live.heardMs) ? "weakSignal" : "waiting";
  const position = holes.last && { lat: holes.last.lat, lon: holes.last.lon };

  let movingMs = totals.movingMs;
  if (stops.arrival && totals.last) {
    const tickedToMs = Math.max(live.trustedMs!, Math.min(nowMs, live.trustedMs! + patienceMs));
    movingMs +=
      (stops.stopped || speedCap.speeding || status === "driving" ? stops.arrival.timeMs : tickedToMs) -
      totals.last.timeMs;
  }
  const showsSpeed = status !== "waiting" && status !== "weakSignal" && status !== "stopped";
  return {
    status,
    distanceM: live.distanceM,
    speedKmh: showsSpeed ? live.mps * KMH_PER_MPS : 0,
    movingSeconds: Math.round(movingMs / 1000),
    position,
    offRouteM: status === "offRoute" ? Math.round(distanceToRoute(route!, position!)) : null,
    sideWay: coverage.offRoute ? (coverage.way?.outlook ?? null) : null,
    lastMovementMs: stops.heading ? stops.arrival!.timeMs : totals.movedMs,
  };
}

function statusOf({ coverage, drives, speedCap, stops }: PipelineState): TrackerStatus {
  if (speedCap.speeding) {
    const [slowed, newest] = [speedCap.held[0], speedCap.held[speedCap.held.length - 1]];
    if (
      secondsBetween(slowed, newest) < GOT_OFF.seconds ||
      mpsBetween(slowed, speedCap.speeding.gainingSince) < GOT_OFF.mps
    )
      return "tooFast";
  } else if (stops.stopped) return "stopped";
  return driveStatus(drives) ?? (coverage.offRoute ? "offRoute" : "counting");
}
