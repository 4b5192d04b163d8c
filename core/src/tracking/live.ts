import { metresBetween } from "../geo";
import { distanceToRoute } from "../lakes";
import { KMH_PER_MPS, SPEED_CAP_KMH } from "./limits";
import type { LiveReading, Mode, TrackerOptions, TrackerStatus } from "./model";
import type { PipelineState } from "./pipeline";
import { CLEARLY_MOVING_MPS } from "./stages/halt";
import { secondsBetween } from "./stages/sample";

/** The signal counts as lost after a few of its usual intervals, which differ between phones, within these limits. */
const PATIENCE = { intervals: 2.5, minMs: 15_000, maxMs: 150_000 };
/** How much of a long interval is still remembered one fix later. */
const INTERVAL_MEMORY = 0.9;
/** The readout catches up at a few times the current speed instead of leaping. */
const CATCH_UP = { speeds: 2.5, minMps: 1.5 };
/** A vehicle that has been slow for this long may have been left, so "too fast" would be a false claim. */
const SLOW_AGAIN_S = 30;

export interface LiveState {
  /** The newest fix of any kind, and the newest trusted one. */
  heardMs: number | null;
  trustedMs: number | null;
  intervalMs: number;
  distanceM: number;
}

export function newLive(): LiveState {
  return { heardMs: null, trustedMs: null, intervalMs: 0, distanceM: 0 };
}

/** Moves the readout on after each fix, so that it does not depend on when it is read. */
export function updateLive(live: LiveState, stages: PipelineState, mode: Mode, timeMs: number): void {
  live.heardMs = timeMs;
  if (stages.gate.trusted?.timeMs !== timeMs) return;
  const elapsedMs = timeMs - (live.trustedMs ?? timeMs);
  live.trustedMs = timeMs;
  if (stages.gate.trusted.link === "step") {
    live.intervalMs = Math.max(Math.min(elapsedMs, PATIENCE.maxMs), live.intervalMs * INTERVAL_MEMORY);
  }
  const reachM = (Math.max(CATCH_UP.minMps, CATCH_UP.speeds * stages.speedometer.mps) * elapsedMs) / 1000;
  live.distanceM += Math.max(0, Math.min(reachM, expectedDistanceM(stages, mode) - live.distanceM));
}

/** The settled distance, and as much of the undecided as will very likely follow. */
function expectedDistanceM({ gate, ledger, pace, speedometer, stops }: PipelineState, mode: Mode): number {
  const sureM = ledger.distanceM + metresBetween(ledger.last!, stops.arrival!);
  const { mps } = speedometer;
  const newest = gate.trusted!;
  // A tenth of the error a second is the whole error over the speedometer's window.
  const strides =
    mps > Math.max(CLEARLY_MOVING_MPS, newest.errorM / 10) && mps * KMH_PER_MPS < SPEED_CAP_KMH[mode] * 1.2;
  return strides && !pace.speeding && !stops.stopped ? sureM + metresBetween(stops.arrival!, newest) : sureM;
}

export function readLive(
  live: LiveState,
  stages: PipelineState,
  { route }: TrackerOptions,
  nowMs: number,
): Omit<LiveReading, "covered"> {
  const { gate, ledger, pace, speedometer, stops } = stages;
  const patienceMs = Math.min(PATIENCE.maxMs, Math.max(PATIENCE.minMs, PATIENCE.intervals * live.intervalMs));
  const isRecent = (timeMs: number | null): boolean => timeMs !== null && nowMs - timeMs <= patienceMs;
  const status = isRecent(live.trustedMs) ? statusOf(stages) : isRecent(live.heardMs) ? "weakSignal" : "waiting";
  const position = gate.trusted && { lat: gate.trusted.lat, lon: gate.trusted.lon };

  let movingMs = ledger.movingMs;
  if (stops.arrival) {
    const tickedToMs = Math.max(live.trustedMs!, Math.min(nowMs, live.trustedMs! + patienceMs));
    movingMs += (stops.stopped || pace.speeding ? stops.arrival.timeMs : tickedToMs) - ledger.last!.timeMs;
  }
  const showsSpeed = status === "counting" || status === "offRoute" || status === "tooFast";
  return {
    status,
    distanceM: live.distanceM,
    speedKmh: showsSpeed ? speedometer.mps * KMH_PER_MPS : 0,
    movingSeconds: Math.round(movingMs / 1000),
    position,
    offRouteM: status === "offRoute" ? Math.round(distanceToRoute(route!, position!)) : null,
    lastMovementMs: stops.heading ? stops.arrival!.timeMs : ledger.movedMs,
  };
}

function statusOf({ coverage, pace, speedometer, stops }: PipelineState): TrackerStatus {
  if (pace.speeding) {
    if (secondsBetween(pace.held[0], pace.held[pace.held.length - 1]) < SLOW_AGAIN_S) return "tooFast";
    if (speedometer.mps < CLEARLY_MOVING_MPS) return "stopped";
  } else if (stops.stopped) return "stopped";
  return coverage.offRoute ? "offRoute" : "counting";
}
