import { type LatLon, pointBetween } from "../../geo";
import { KMH_PER_MPS, MAX_HOLE_S, SPEED_CAP_KMH, VEHICLE_KMH } from "../limits";
import type { Fix, Mode } from "../model";
import { apartM, outruns, type Sample, secondsBetween, type Stage } from "./sample";

const MAX_ACCURACY_M = 30;

/** Fixes closer in time add nothing, and dropping them bounds every later window. */
const MIN_INTERVAL_S = 0.5;
/** For a few seconds after a good fix, a straight line is better than one this many times worse. */
const WORSE_FACTOR = 2.5;
const WORSE_FOR_S = 5;
/** Reflections and Wi-Fi guesses seldom last this long, so a jump that does is the new position. */
const JUMP_STAYS_S = 30;
const JUMP_STAYS_FIXES = 3;

/** A vehicle may brake, speed up or turn between fixes, as long as the new one is this near its expected way. */
const DETOUR = 2;
/** A receiver that has just woken closes in on the position. A better fix that rules out the start moves it. */
const WARM_UP = { seconds: 10, aboveM: 10, betterShare: 0.75 };

/** A phone whose speed stays zero over this distance has no speed to report. */
const ZERO_SPEED_WITHIN_M = 100;

export interface OutlierFilterState {
  segment: number;
  /** Where the reported speed became zero. */
  zeroSince: LatLon | null;
  /** The last two usable fixes, trusted or not. */
  before: Sample | null;
  latest: Sample | null;
  trusted: Sample | null;
  /** The first of the line that `trusted` is on. */
  lineStart: Sample | null;
  /** How many fixes vouch for `trusted`. */
  trustedCount: number;
  /** The fixes since a jump, which agree with each other. */
  suspects: Sample[];
}

export function newOutlierFilter(): OutlierFilterState {
  return {
    segment: 0,
    zeroSince: null,
    before: null,
    latest: null,
    trusted: null,
    lineStart: null,
    trustedCount: 0,
    suspects: [],
  };
}

export function isUsable({ lat, lon, accuracyM }: Fix): boolean {
  return (
    accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  );
}

/** Drops poor fixes and outliers, and marks a gap at each pause, long hole and jump that stays. */
export function outlierFilterStage(state: OutlierFilterState, mode: Mode, next: Stage): Stage<Fix> {
  const reachMps = (mode === "bike" ? VEHICLE_KMH.bike : SPEED_CAP_KMH[mode]) / KMH_PER_MPS;

  function trust(sample: Sample): void {
    state.trusted = sample;
    if (sample.link === "gap") state.lineStart = sample;
    state.trustedCount = sample.link === "gap" ? 1 : state.trustedCount + 1;
    next.push(sample);
  }

  function trustSuspects(): void {
    state.suspects.splice(0).forEach((sample, index) => trust(index ? sample : { ...sample, link: "gap" }));
  }

  /** A vehicle is no jump: it goes on as it went, and the next stages must see it to name it. */
  function keepsGoing(before: Sample | null, latest: Sample, sample: Sample): boolean {
    if (!before) return false;
    const expected = pointBetween(before, latest, secondsBetween(before, sample) / secondsBetween(before, latest));
    return apartM(latest, sample) + apartM(sample, expected) <= DETOUR * apartM(latest, expected);
  }

  function suspect(sample: Sample, follows: boolean): void {
    if (!follows) state.suspects = [];
    const count = state.suspects.push(sample);
    const first = state.suspects[0];
    if (count < JUMP_STAYS_FIXES) return;
    const travels = count > JUMP_STAYS_FIXES && outruns(first, sample, reachMps);
    if (travels || count > state.trustedCount || secondsBetween(first, sample) >= JUMP_STAYS_S) trustSuspects();
  }

  function warmsUp(first: Sample, sample: Sample): boolean {
    if (first.errorM <= WARM_UP.aboveM || sample.errorM > first.errorM * WARM_UP.betterShare) return false;
    const metres = apartM(first, sample);
    return (
      secondsBetween(first, sample) <= WARM_UP.seconds &&
      metres > sample.errorM &&
      metres <= first.errorM + sample.errorM
    );
  }

  function judge(sample: Sample, latest: Sample, trusted: Sample): void {
    const follows = !outruns(latest, sample, reachMps) || keepsGoing(state.before, latest, sample);
    if (warmsUp(state.lineStart!, sample) && !state.suspects.length)
      return trust({ ...sample, timeMs: state.lineStart!.timeMs, link: "gap" });
    if (!state.suspects.length) return follows ? trust(sample) : suspect(sample, false);
    // Waiting makes any jump look reachable, so only a fix that comes back ends it.
    const cameBack = apartM(trusted, sample) < apartM(latest, sample);
    const bridges = secondsBetween(trusted, sample) <= MAX_HOLE_S && !outruns(trusted, sample, reachMps);
    if (!cameBack || !bridges) return suspect(sample, follows);
    state.suspects = [];
    trust(sample);
  }

  return {
    push(fix) {
      if (!isUsable(fix)) return;
      const { latest, trusted } = state;
      const errorM = fix.accuracyM!;
      const seconds = latest && fix.segment === state.segment ? secondsBetween(latest, fix) : Infinity;
      if (seconds < MIN_INTERVAL_S || (seconds < WORSE_FOR_S && errorM > latest!.errorM * WORSE_FACTOR)) return;

      const link = seconds > MAX_HOLE_S ? "gap" : "step";
      const { timeMs, lat, lon } = fix;
      state.zeroSince = fix.speedMps === 0 ? (state.zeroSince ?? { lat, lon }) : null;
      const readsStill = state.zeroSince !== null && apartM(state.zeroSince, fix) < ZERO_SPEED_WITHIN_M;
      const sample: Sample = { timeMs, lat, lon, errorM, jitterM: 0, readsStill, link };
      if (link === "step") judge(sample, latest!, trusted!);
      else {
        trustSuspects();
        trust(sample);
      }
      state.segment = fix.segment;
      state.before = link === "step" ? latest : null;
      state.latest = sample;
    },
    finish() {
      if (state.suspects.length >= JUMP_STAYS_FIXES) trustSuspects();
      next.finish();
    },
  };
}
