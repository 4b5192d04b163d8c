import { MAX_HOLE_S } from "../limits";
import {
  CLEARLY_MOVING_MPS,
  departureIndex,
  type Standstill,
  leaves,
  leavingMps,
  standingBelowMps,
  strideRadiusM,
} from "./standstill";
import { apartM, mpsBetween, type Sample, secondsBetween, type Stage } from "./sample";

/** A stop up to this long is moving time; a longer one is left out whole. */
const SHORT_STOP_S = 60;
/** A briefer standstill is a turn, and its shape is kept. */
const TURN_S = 10;
/** Someone seen moving off as the minute ends is not told "stopped", unless it then drags on. */
const MOVING_OFF_FIXES = 5;
const MOVING_OFF_GRACE_S = 20;

interface Heading {
  /** A little way back. Progress is getting further from here, which drift to the side is not. */
  from: Sample;
  /** Becomes `from` once it is far enough behind. */
  mark: Sample;
  standingMps: number;
}

export interface StopsState {
  /** The last sample that made progress, and the last one passed on. */
  arrival: Sample | null;
  /** Null until the user has moved since a gap. */
  heading: Heading | null;
  standstill: Standstill | null;
  /** The standstill has turned out to be a long stop. */
  stopped: boolean;
  /** The last standstill's edge was crossed too slowly to count as moving, so its stop goes on. */
  creeping: boolean;
}

export function newStops(): StopsState {
  return { arrival: null, heading: null, standstill: null, stopped: false, creeping: false };
}

/** Finds when each stop began and ended, and replaces its drift with one link. */
export function stopsStage(state: StopsState, next: Stage): Stage {
  function arrive(sample: Sample, creeping = false): void {
    state.arrival = sample;
    state.standstill = null;
    state.stopped = state.creeping = creeping;
    if (creeping) state.heading = null;
  }

  function headFrom(from: Sample, mark: Sample, travelMps: number): void {
    state.heading = { from, mark, standingMps: standingBelowMps(travelMps, mark.errorM) };
  }

  function progresses({ from, standingMps }: Heading, arrival: Sample, sample: Sample): boolean {
    const seconds = secondsBetween(arrival, sample);
    if (state.standstill && seconds > SHORT_STOP_S) return false;
    return apartM(from, sample) - apartM(from, arrival) >= standingMps * seconds;
  }

  function advance({ mark }: Heading, arrival: Sample, sample: Sample): void {
    if (state.standstill) {
      state.standstill.samples.push(sample);
      depart(state.standstill, arrival);
    } else next.push(sample);
    arrive(sample);
    if (apartM(mark, sample) >= strideRadiusM(sample.errorM)) headFrom(mark, sample, mpsBetween(mark, sample));
  }

  /** Passes the standstill on, and says whether it was a long stop right up to its end. */
  function depart(standstill: Standstill, arrival: Sample): boolean {
    const index = departureIndex(standstill, arrival);
    const departure = standstill.samples[index] ?? arrival;
    const seconds = secondsBetween(arrival, departure);
    const metres = apartM(arrival, departure);
    const isLong =
      (seconds > SHORT_STOP_S || state.creeping) && metres < seconds * standingBelowMps(0, departure.errorM);
    if (isLong) next.push({ ...departure, link: metres > strideRadiusM(departure.errorM) ? "creep" : "rest" });
    const first = isLong ? index + 1 : seconds < TURN_S ? 0 : index;
    for (const sample of standstill.samples.slice(first)) next.push(sample);
    return isLong && secondsBetween(departure, standstill.samples[standstill.samples.length - 1]) < TURN_S / 2;
  }

  function linger(arrival: Sample, sample: Sample): void {
    const standstill = (state.standstill ??= { centre: arrival, samples: [], outside: false });
    if (leaves(standstill, arrival, sample)) {
      headFrom(arrival, sample, leavingMps(standstill, arrival));
      return arrive(sample, depart(standstill, arrival));
    }
    const overS = secondsBetween(arrival, sample) - SHORT_STOP_S;
    if (state.stopped || overS <= 0 || mpsBetween(arrival, sample) >= standingBelowMps(0, sample.errorM)) return;
    const recent = standstill.samples[Math.max(0, standstill.samples.length - 1 - MOVING_OFF_FIXES)];
    state.stopped = overS > MOVING_OFF_GRACE_S || mpsBetween(recent, sample) < CLEARLY_MOVING_MPS;
  }

  /** The line ends in a standstill. `after` starts the next one, if there is any. */
  function flush(after?: Sample): void {
    const { arrival, standstill, heading } = state;
    if (!arrival || !standstill) return;
    const last = standstill.samples[standstill.samples.length - 1];
    const isShort =
      secondsBetween(arrival, last) <= SHORT_STOP_S && !(after && secondsBetween(last, after) > MAX_HOLE_S);
    const cleared =
      apartM(standstill.centre, last) > strideRadiusM(Math.max(arrival.errorM, last.errorM), last.readsStill);
    if (cleared && leavingMps(standstill, arrival) > CLEARLY_MOVING_MPS) depart(standstill, arrival);
    else if (isShort && heading) next.push({ ...arrival, timeMs: last.timeMs, link: "step" });
  }

  return {
    push(sample) {
      const { arrival, heading } = state;
      if (sample.link !== "step") {
        flush(sample);
        arrive(sample);
        state.heading = null;
        next.push(sample);
      } else if (heading && progresses(heading, arrival!, sample)) advance(heading, arrival!, sample);
      else linger(arrival!, sample);
    },
    finish() {
      flush();
      next.finish();
    },
  };
}
