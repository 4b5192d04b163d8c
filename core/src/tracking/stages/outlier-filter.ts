import { type LatLon, pointBetween } from "../../geo";
import { KMH_PER_MPS, SPEED_CAP_KMH, VEHICLE_KMH } from "../limits";
import type { Fix, Hole, HoleCause, Mode } from "../model";
import {
  type Doubt,
  IMPOSSIBLE_MPS,
  isContradicted,
  type Line,
  MAX_DOUBTS,
  outlasts,
  WENT_SOMEWHERE_M,
} from "./doubts";
import {
  apartM,
  type Break,
  mpsBetween,
  outruns,
  type Sample,
  secondsBetween,
  type Stage,
  type TrustedStage,
} from "./sample";

const MAX_ACCURACY_M = 30;

/** Fixes closer in time add nothing, and dropping them bounds every later window. */
const MIN_INTERVAL_S = 0.5;
/** For a few seconds after a good fix, a straight line is better than one this many times worse. */
const WORSE_FACTOR = 2.5;
const WORSE_FOR_S = 5;
/** After this few outliers, a fix that comes back is trusted at once. After more, it may be a lucky hit of a scatter. */
const FEW_OUTLIERS = 2;
/** Scattered fixes do not agree with each other so many times in a row, or sparse ones for so long. */
const AGREEING = { fixes: 5, sparseFixes: 3, sparseS: 10 };
/** Reflections and Wi-Fi guesses seldom last this long, so a jump that does is the new position. */
const JUMP_STAYS_S = 30;
/** A hole lasts several of the phone's usual intervals, within these limits. */
const HOLE = { intervals: 2.5, minS: 30, maxS: 150 };
/** A receiver may take this long to find the sky, so only a longer wait at a start or an end is worth telling. */
const OPEN_ENDED_HOLE_S = 120;
/** Some phones report each position twice. One that stays the same for this long may be stuck. */
const FROZEN_S = 3;

/** A vehicle may brake, speed up or turn between fixes, as long as the new one is this near its expected way. */
const DETOUR = 2;
/** A receiver that has just woken closes in on the position. A better fix that rules out the start moves it. */
const WARM_UP = { seconds: 10, aboveM: 10, betterShare: 0.75 };

/** A phone whose speed stays zero over this distance has no speed to report. */
const ZERO_SPEED_WITHIN_M = 100;

export interface OutlierFilterState {
  /** The current segment, with the times of its first and its newest fix of any kind. */
  segment: { number: number; fromMs: number; toMs: number } | null;
  /** Where the reported speed became zero. */
  zeroSince: LatLon | null;
  /** The last two usable fixes, trusted or not. */
  before: Sample | null;
  latest: Sample | null;
  /** Null until the segment has a usable fix. */
  line: Line | null;
  /** Between the last two trusted fixes. */
  intervalS: number;
  /** When a trusted position last differed from the one before it. */
  changedMs: number;
  /** The newest untrusted fixes, as far back as they agree with each other. */
  suspects: Sample[];
  /** How many usable fixes have come since the last trusted one, and what a hole there would be put down to. */
  untrusted: number;
  cause: HoleCause;
  /** Oldest first. */
  doubts: Doubt[];
}

/** The stages after the filter, which it can put back to an earlier moment. */
export interface FilterOutput extends TrustedStage {
  openEndedHole(hole: Pick<Hole, "fromMs" | "toMs" | "cause">): void;
  snapshot(): unknown;
  restore(snapshot: unknown): void;
}

export function newOutlierFilter(): OutlierFilterState {
  return {
    segment: null,
    zeroSince: null,
    before: null,
    latest: null,
    line: null,
    intervalS: 0,
    changedMs: 0,
    suspects: [],
    untrusted: 0,
    cause: "silence",
    doubts: [],
  };
}

export function isUsable({ lat, lon, accuracyM }: Fix): boolean {
  return (
    accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  );
}

/** A vehicle is no jump: it goes on as it went, and the next stages must see it to name it. */
function keepsGoing(before: Sample | null, latest: Sample, sample: Sample): boolean {
  if (!before || Math.max(mpsBetween(before, latest), mpsBetween(latest, sample)) > IMPOSSIBLE_MPS) return false;
  const expected = pointBetween(before, latest, secondsBetween(before, sample) / secondsBetween(before, latest));
  return apartM(latest, sample) + apartM(sample, expected) <= DETOUR * apartM(latest, expected);
}

function warmsUp(first: Sample, sample: Sample): boolean {
  if (secondsBetween(first, sample) > WARM_UP.seconds) return false;
  if (first.errorM <= WARM_UP.aboveM || sample.errorM > first.errorM * WARM_UP.betterShare) return false;
  const metres = apartM(first, sample);
  return metres > sample.errorM && metres <= first.errorM + sample.errorM;
}

/**
 * Decides which fixes to trust. Weak, wild and frozen ones become a hole, the same as silence would leave, and a jump
 * that stays becomes a skip.
 */
export function outlierFilterStage(state: OutlierFilterState, mode: Mode, next: FilterOutput): Stage<Fix> {
  const reachMps = (mode === "bike" ? VEHICLE_KMH.bike : SPEED_CAP_KMH[mode]) / KMH_PER_MPS;
  const reaches = (from: Sample, to: Sample): boolean => !outruns(from, to, reachMps);

  function isHole(seconds: number): boolean {
    return seconds > HOLE.minS && seconds > Math.min(HOLE.maxS, HOLE.intervals * state.intervalS);
  }

  function trust(sample: Sample, after: Break): void {
    if (state.doubts.length) state.doubts = state.doubts.filter((doubt) => outlasts(doubt, sample));
    state.untrusted = 0;
    state.cause = "silence";
    next.push(sample, after);
  }

  function startLine(sample: Sample, after: Break): void {
    const first: Sample = { ...sample, link: "skip" };
    state.line = { first, last: first, count: 1, travelled: false };
    state.changedMs = first.timeMs;
    trust(first, after);
  }

  function extendLine(sample: Sample): void {
    const line = state.line!;
    const { last } = line;
    const seconds = secondsBetween(last, sample);
    const after = isHole(seconds) ? state.cause : null;
    if (sample.lat !== last.lat || sample.lon !== last.lon) state.changedMs = sample.timeMs;
    const frozenMs = state.changedMs + FROZEN_S * 1000;
    if (last.timeMs < frozenMs && sample.timeMs >= frozenMs) doubt("frozen", sample);
    else if (after && state.changedMs === sample.timeMs) doubt(after === "wild" ? "jump" : "hole", sample);
    line.last = sample;
    line.count++;
    line.travelled ||= apartM(line.first, sample) > WENT_SOMEWHERE_M;
    state.intervalS = seconds;
    trust(sample, after);
  }

  /** Samples that are in doubt already, and have gone nowhere, are no place to return to. */
  function doubt(kind: Doubt["kind"], first: Sample): void {
    const newest = state.doubts.at(-1);
    if (newest?.kind === "jump" && !newest.travelled) return;
    state.doubts.push({ kind, line: { ...state.line! }, snapshot: next.snapshot(), first, travelled: false });
    if (state.doubts.length > MAX_DOUBTS) state.doubts.splice(-2, 1);
  }

  function undo(index: number): void {
    const [{ kind, line, snapshot }] = state.doubts.splice(index);
    next.restore(snapshot);
    state.line = line;
    state.intervalS = 0;
    state.cause = kind === "frozen" ? "frozen" : "wild";
  }

  /**
   * Whether the sample can be reached from the line, or from before a doubt, which is then undone. The line must be much
   * the nearer of the two, and more than a few seconds old.
   */
  function comesBack(sample: Sample): boolean {
    const { doubts, line } = state;
    const { last, count } = line!;
    const isBrief = doubts.length > 0 && secondsBetween(doubts[doubts.length - 1].first, last) < JUMP_STAYS_S;
    const distances = doubts.map((doubt) => {
      const leadsHere = doubt.line.count >= AGREEING.fixes && reaches(doubt.line.last, sample);
      return leadsHere && isContradicted(doubt, last, sample) ? apartM(doubt.line.last, sample) : Infinity;
    });
    const undoneM = Math.min(...distances);
    const staysOnLine = undoneM === Infinity || (!isBrief && apartM(last, sample) < undoneM / 2);
    if (staysOnLine && count >= AGREEING.fixes && reaches(last, sample)) return true;
    if (undoneM < Infinity) undo(distances.indexOf(undoneM));
    return undoneM < Infinity;
  }

  function jump(first: Sample): void {
    const newest = state.doubts.at(-1);
    if (newest?.kind === "jump" && !newest.travelled) undo(state.doubts.length - 1);
    const { last, count } = state.line!;
    if (count < AGREEING.fixes) {
      // A few stray fixes say nothing of where the user was.
      noteWait(last.timeMs, first.timeMs);
      return startLine(first, "start");
    }
    const after = isHole(secondsBetween(last, first)) ? state.cause : "wild";
    doubt("jump", first);
    startLine(first, after);
  }

  /** Trusts the suspects if they come back or, failing that, if the jump to them `stays`. */
  function judgeSuspects(stays: boolean): void {
    const [first, ...rest] = state.suspects;
    if (comesBack(first)) extendLine(first);
    else if (stays) jump(first);
    else return;
    state.suspects = [];
    rest.forEach(extendLine);
  }

  function suspect(sample: Sample, agrees: boolean): void {
    if (!agrees && state.suspects.splice(0).length) state.cause = "wild";
    state.untrusted++;
    const count = state.suspects.push(sample);
    const first = state.suspects[0];
    const seconds = secondsBetween(first, sample);
    if (count < (seconds < AGREEING.sparseS ? AGREEING.fixes : AGREEING.sparseFixes)) return;
    judgeSuspects(seconds >= JUMP_STAYS_S || count > state.line!.count || !reaches(first, sample));
  }

  function judge(sample: Sample, latest: Sample, { first, last }: Line): void {
    const agrees = reaches(latest, sample) || keepsGoing(state.before, latest, sample);
    if (!state.suspects.length) {
      if (warmsUp(first, sample)) return startLine({ ...sample, timeMs: first.timeMs }, "start");
      if (!agrees) return suspect(sample, false);
      // After a hole any place looks reachable, so wrong fixes can end there without a jump back.
      if (state.doubts.at(-1)?.kind === "jump" && isHole(secondsBetween(last, sample))) comesBack(sample);
      return extendLine(sample);
    }
    // Waiting makes any jump look reachable, so only a fix that leaves the suspects can end it.
    const cameBack = apartM(last, sample) < apartM(latest, sample) && reaches(last, sample);
    if (!cameBack) return suspect(sample, agrees);
    if (state.untrusted > FEW_OUTLIERS) return suspect(sample, agrees && reaches(last, state.suspects[0]));
    state.suspects = [];
    extendLine(sample);
  }

  function noteWait(fromMs: number, toMs: number): void {
    if (toMs - fromMs > OPEN_ENDED_HOLE_S * 1000) next.openEndedHole({ fromMs, toMs, cause: state.cause });
  }

  function endSegment(): void {
    if (state.suspects.length >= AGREEING.sparseFixes) judgeSuspects(true);
    const { segment, line } = state;
    if (segment) noteWait(line?.last.timeMs ?? segment.fromMs, segment.toMs);
    Object.assign(state, newOutlierFilter());
  }

  return {
    push(fix) {
      const { timeMs, lat, lon } = fix;
      if (fix.segment !== state.segment?.number) endSegment();
      const segment = (state.segment ??= { number: fix.segment, fromMs: timeMs, toMs: timeMs });
      segment.toMs = timeMs;
      if (!isUsable(fix)) {
        state.cause = "weak";
        return;
      }
      const { latest, line } = state;
      const errorM = fix.accuracyM!;
      const seconds = latest ? secondsBetween(latest, fix) : Infinity;
      if (seconds < MIN_INTERVAL_S || (seconds < WORSE_FOR_S && errorM > latest!.errorM * WORSE_FACTOR)) return;

      state.zeroSince = fix.speedMps === 0 ? (state.zeroSince ?? { lat, lon }) : null;
      const readsStill = state.zeroSince !== null && apartM(state.zeroSince, fix) < ZERO_SPEED_WITHIN_M;
      const sample: Sample = { timeMs, lat, lon, errorM, jitterM: 0, readsStill, link: "move" };
      if (line) judge(sample, latest!, line);
      else {
        noteWait(segment.fromMs, timeMs);
        startLine(sample, "start");
      }
      state.before = latest;
      state.latest = sample;
    },
    finish() {
      endSegment();
      next.finish();
    },
  };
}
