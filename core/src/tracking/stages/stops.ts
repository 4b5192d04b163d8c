import { MAX_HOLE_S } from "../limits";
import {
  CLEARLY_MOVING_MPS,
  departureIndex,
  endsInMovement,
  leaves,
  leavingMps,
  newestOf,
  newStandstill,
  standingBelowMps,
  type Standstill,
  strideRadiusM,
} from "./standstill";
import { apartM, mpsBetween, type Sample, secondsBetween, type Stage } from "./sample";

/** A stop up to this long is moving time; a longer one is left out whole. */
const SHORT_STOP_S = 60;
/** A standstill briefer than this is a turn, and its shape is kept. */
const TURN_S = 10;
/** Someone seen moving off as the minute ends is not told "stopped", unless it then drags on. */
const MOVING_OFF_FIXES = 5;
const MOVING_OFF_GRACE_S = 20;
/**
 * Fixes that turn worse, as on going indoors, drift off at once. Once the error is above `aboveM` and has
 * grown by more than `factor`, progress takes `errors` times the excess in extra metres.
 */
const WORSENING = { aboveM: 10, factor: 1.1, errors: 4 };
/** After a long stop, fixes within this many errors of its place are still drift. */
const REST_ERRORS = 1.5;

interface Heading {
  /** A sample a little way back. Progress is getting further from it, which drift to the side is not. */
  from: Sample;
  /** Replaces `from` once it is far enough behind. */
  nextFrom: Sample;
  /** Slower progress than this starts a standstill. */
  standingMps: number;
}

export interface StopsState {
  /** The last sample that made progress, which is also the last one passed on. */
  arrival: Sample | null;
  /** Null until the user has moved on this line. */
  heading: Heading | null;
  standstill: Standstill | null;
  /** The standstill has turned out to be a long stop. */
  stopped: boolean;
  /** The user left the last standstill too slowly to count as moving, so its stop goes on. */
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

  function setHeading(from: Sample, nextFrom: Sample, travelMps: number): void {
    state.heading = { from, nextFrom, standingMps: standingBelowMps(travelMps, nextFrom.errorM) };
  }

  function progresses({ from, standingMps }: Heading, arrival: Sample, sample: Sample): boolean {
    const seconds = secondsBetween(arrival, sample);
    if (state.standstill && seconds > SHORT_STOP_S) return false;
    return apartM(from, sample) - apartM(from, arrival) >= standingMps * seconds + worseningM(from, sample);
  }

  /** Whether the user never stood, but went on in another direction. */
  function hasTurned(arrival: Sample, sample: Sample): boolean {
    if (!state.heading || state.stopped) return false;
    const metres = apartM(arrival, sample) - worseningM(state.heading.from, sample);
    const walkedM = CLEARLY_MOVING_MPS * secondsBetween(arrival, sample);
    return metres > Math.max(walkedM, strideRadiusM(Math.max(arrival.errorM, sample.errorM), sample.readsStill));
  }

  function advance({ nextFrom }: Heading, arrival: Sample, sample: Sample): void {
    const { standstill } = state;
    if (standstill && secondsBetween(arrival, sample) >= TURN_S) {
      standstill.samples.push(sample);
      passStandstill(standstill, arrival);
    } else {
      if (standstill) for (const held of standstill.samples) next.push(held);
      next.push(sample);
    }
    arrive(sample);
    if (apartM(nextFrom, sample) >= strideRadiusM(sample.errorM)) {
      setHeading(nextFrom, sample, mpsBetween(nextFrom, sample));
    }
  }

  /** Passes on a standstill that has ended, and says whether it was a long stop right up to its newest sample. */
  function passStandstill(standstill: Standstill, arrival: Sample): boolean {
    const { samples } = standstill;
    const index = departureIndex(standstill, arrival, state.stopped);
    const departure = samples[index] ?? arrival;
    const seconds = secondsBetween(arrival, departure);
    const metres = apartM(arrival, departure);
    const isLong =
      (seconds > SHORT_STOP_S || state.creeping) && metres < seconds * standingBelowMps(0, departure.errorM);
    let wayOut = samples.slice(index + 1);
    if (!isLong) {
      const before = samples.slice(0, index + 1);
      wayOut = [...(seconds < TURN_S ? before : outlineOf(arrival, before)), ...wayOut];
    } else if (metres > strideRadiusM(departure.errorM)) next.push({ ...departure, link: "creep" });
    else {
      // The way goes on from the place where it stopped, or the slow metres into and out of each stop would be lost.
      const { lat, lon } = state.heading ? arrival : standstill.centre;
      const rest: Sample = { ...departure, lat, lon, link: "rest" };
      next.push(rest);
      wayOut = clearOf(rest, wayOut);
    }
    for (const sample of wayOut) next.push(sample);
    return isLong && secondsBetween(departure, newestOf(standstill)) < TURN_S / 2;
  }

  function linger(arrival: Sample, sample: Sample): void {
    const standstill = (state.standstill ??= newStandstill(arrival));
    if (leaves(standstill, arrival, sample) || hasTurned(arrival, sample)) {
      const creeping = passStandstill(standstill, arrival);
      setHeading(arrival, sample, leavingMps(standstill, arrival));
      return arrive(sample, creeping);
    }
    const overS = secondsBetween(arrival, sample) - SHORT_STOP_S;
    if (state.stopped || overS <= 0 || mpsBetween(arrival, sample) >= standingBelowMps(0, sample.errorM)) return;
    const recent = standstill.samples[Math.max(0, standstill.samples.length - 1 - MOVING_OFF_FIXES)];
    state.stopped = overS > MOVING_OFF_GRACE_S || mpsBetween(recent, sample) < CLEARLY_MOVING_MPS;
  }

  /** Decides a standstill in which the line ends. `after` starts the next line, if there is one. */
  function flush(after?: Sample): void {
    const { arrival, standstill, heading } = state;
    if (!arrival || !standstill) return;
    const last = newestOf(standstill);
    const seconds = secondsBetween(arrival, last);
    const isShort = seconds <= SHORT_STOP_S && !(after && secondsBetween(last, after) > MAX_HOLE_S);
    if ((heading && seconds < TURN_S) || endsInMovement(standstill, arrival)) passStandstill(standstill, arrival);
    else if (isShort && heading) next.push({ ...arrival, timeMs: last.timeMs, link: "move" });
  }

  return {
    push(sample) {
      const { arrival, heading } = state;
      if (sample.link !== "move") {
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

/** The metres of apparent progress that the fixes' turning worse can explain. */
function worseningM(from: Sample, to: Sample): number {
  if (to.errorM <= WORSENING.aboveM) return 0;
  return Math.max(0, to.errorM - Math.max(WORSENING.aboveM, from.errorM * WORSENING.factor)) * WORSENING.errors;
}

/**
 * The last sample, and those before it that are too far apart to be drift. A short stop has none of those; a slow walk
 * with poor fixes, which can look like a standstill for minutes, keeps its bends.
 */
function outlineOf(start: Sample, samples: Sample[]): Sample[] {
  const end = samples[samples.length - 1];
  const outline = [start];
  for (const sample of samples) {
    const clearM = Math.min(apartM(outline[outline.length - 1], sample), apartM(sample, end));
    if (sample === end || clearM > strideRadiusM(sample.errorM)) outline.push(sample);
  }
  return outline.slice(1);
}

/** The newest sample, and those before it that have got clear of `rest` for good. */
function clearOf(rest: Sample, samples: Sample[]): Sample[] {
  let first = samples.length - 1;
  while (first > 0 && apartM(rest, samples[first - 1]) > REST_ERRORS * samples[first - 1].errorM) first--;
  return samples.slice(first);
}
