import { KMH_PER_MPS, MAX_DESCENT_S, SPEED_CAP_KMH, VEHICLE_KMH } from "../limits";
import type { Mode } from "../model";
import { apartM, mpsBetween, outruns, type Sample, secondsBetween, type Stage } from "./sample";

/** A shorter burst is a dash across a road or a GPS catching up, not speed that is held. */
const HELD_S = 8;
/** A speed that stays too close to the cap to tell for this long gets the benefit of the doubt. */
const MAX_UNDECIDED_S = 120;
/** In a vehicle, slowness that ends sooner is a red light or a bus stop. */
const HOLD_UP_S = 75;
const MARK_EVERY_S = 5;

interface Speeding {
  inVehicle: boolean;
  /** Since when the user has been ahead of a second pacer, at a vehicle's speed. */
  vehicleSince: Sample;
  /** Since when the user has been gaining on the first one again, as after a red light. */
  gainingSince: Sample;
  /** A sample every few seconds: the whole way while it may be a bike's descent, else only the latest. */
  marks: Sample[];
  mayBeDescent: boolean;
}

export interface SpeedCapState {
  /** The last decided sample, then those that speak for a change between slow enough and too fast. */
  held: Sample[];
  speeding: Speeding | null;
}

export function newSpeedCap(): SpeedCapState {
  return { held: [], speeding: null };
}

/** How far ahead of a pacer who goes at the mode's cap. */
export function leadOverCapM(from: Sample, to: Sample, mode: Mode): number {
  return apartM(from, to) - (SPEED_CAP_KMH[mode] / KMH_PER_MPS) * secondsBetween(from, to);
}

/**
 * Takes out what was travelled above the mode's cap. It races the user against a pacer that goes at the cap, and
 * changes its mind only when the lead is more than GPS error can explain; the verdict then holds from the race's start.
 */
export function speedCapStage(state: SpeedCapState, mode: Mode, next: Stage): Stage {
  const capMps = SPEED_CAP_KMH[mode] / KMH_PER_MPS;
  const vehicleMps = VEHICLE_KMH[mode] / KMH_PER_MPS;

  function release(): void {
    const { held } = state;
    for (let index = 1; index < held.length; index++) next.push(held[index]);
    state.held = held.slice(-1);
  }

  function whileSlow(sample: Sample): void {
    if (sample.link !== "move") {
      flush();
      state.held = [sample];
      return next.push(sample);
    }
    const start = state.held[0];
    const seconds = secondsBetween(start, sample);
    const lead = leadOverCapM(start, sample, mode);
    state.held.push(sample);
    if (lead <= 0) return release();
    if (seconds >= HELD_S && lead > start.errorM + sample.errorM) {
      state.speeding = {
        inVehicle: false,
        vehicleSince: start,
        gainingSince: sample,
        marks: [start],
        mayBeDescent: mode === "bike",
      };
      speedOn(state.speeding);
    } else if (seconds > MAX_UNDECIDED_S) release();
  }

  /** Writes off everything held as too fast. */
  function speedOn(speeding: Speeding): void {
    for (const sample of state.held.slice(1)) {
      const mark = speeding.marks[speeding.marks.length - 1];
      if (sample.link === "skip") speeding.mayBeDescent = false;
      if (secondsBetween(mark, sample) < MARK_EVERY_S) continue;
      speeding.marks.push(sample);
      speeding.inVehicle ||= outruns(speeding.vehicleSince, sample, vehicleMps);
      if (mpsBetween(speeding.vehicleSince, sample) <= vehicleMps) speeding.vehicleSince = sample;
    }
    state.held = state.held.slice(-1);
    speeding.gainingSince = state.held[0];
    const seconds = secondsBetween(speeding.marks[0], state.held[0]);
    if (speeding.inVehicle || seconds > MAX_DESCENT_S) speeding.mayBeDescent = false;
    if (!speeding.mayBeDescent) speeding.marks = speeding.marks.slice(-1);
  }

  function whileSpeeding(speeding: Speeding, sample: Sample): void {
    const start = state.held[0];
    const seconds = secondsBetween(start, sample);
    const lead = leadOverCapM(start, sample, mode);
    state.held.push(sample);
    if (leadOverCapM(speeding.gainingSince, sample, mode) <= 0) speeding.gainingSince = sample;
    if (lead >= 0 || outruns(speeding.gainingSince, sample, capMps)) return speedOn(speeding);
    if (seconds >= HOLD_UP_S || (!speeding.inVehicle && -lead > start.errorM + sample.errorM)) slowDown(speeding);
  }

  function slowDown({ mayBeDescent, marks }: Speeding): void {
    const [start, ...since] = state.held;
    if (mayBeDescent) {
      for (const mark of marks.slice(1)) if (mark.timeMs < start.timeMs) next.push({ ...mark, link: "descent" });
    }
    next.push({ ...start, link: mayBeDescent ? "descent" : "skip" });
    state.speeding = null;
    state.held = [start];
    since.forEach(push);
  }

  function flush(): void {
    while (state.speeding) slowDown(state.speeding);
    const { held } = state;
    if (held.length > 1 && outruns(held[0], held[held.length - 1], capMps)) state.held = [];
    else release();
  }

  function push(sample: Sample): void {
    // A vehicle's speed goes on across a skip, since its fixes look like jumps. A bridge is never that fast.
    if (state.speeding && (sample.link === "move" || sample.link === "skip")) whileSpeeding(state.speeding, sample);
    else whileSlow(sample);
  }

  return {
    push,
    finish() {
      flush();
      next.finish();
    },
  };
}
