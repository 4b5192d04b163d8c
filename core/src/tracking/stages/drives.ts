import { FAST_KMH, KMH_PER_MPS, MAX_DESCENT_S, MAX_HOLE_S, VEHICLE_KMH } from "../limits";
import type { Drive, Mode } from "../model";
import { apartM, type Sample, secondsBetween, type TrustedStage } from "./sample";

/** Speeds are taken over hops this long, and averaged over a window of several, so that they are more than noise. */
const HOP_S = 5;
const WINDOW_S = 20;
/** A longer hop crosses a hole, and must not prove a drive by itself. */
const MAX_HOP_S = 60;
const STANDING_KMH = 4;

/** Speeds that make a drive likely, and then certain, once they have been held for so long. */
const HELD: Record<Mode, { kmh: number; likelyS: number; certainS: number }[]> = {
  walk: [{ kmh: VEHICLE_KMH.walk, likelyS: 15, certainS: 40 }],
  run: [
    { kmh: 22, likelyS: 300, certainS: 600 },
    { kmh: VEHICLE_KMH.run, likelyS: 15, certainS: 40 },
  ],
  bike: [
    { kmh: 48, likelyS: MAX_DESCENT_S, certainS: 360 },
    { kmh: VEHICLE_KMH.bike, likelyS: 15, certainS: 60 },
  ],
};
/**
 * A second at that speed adds a second to the time held. One that is `nearShare` slower adds nothing, and slower ones
 * take up to `decay` off. So noise and a car's bends do not undo it, and a cyclist's climbs do.
 */
const HOLDING = { nearShare: 0.03, decay: 2 };
/** Held for this long, the speed is no sprint, and the live distance waits for the verdict. */
const SUSPICIOUS_S = 60;

/**
 * A car gets from a crawl to town speed within seconds, again and again. A strong cyclist may touch that speed too,
 * which makes a drive only likely. A car holds it for a whole window: above any e-bike's 45 km/h, or after gaining
 * more in two hops than legs can.
 */
const PULL_AWAY = { crawlKmh: 10, withinS: 35, touchedKmh: 39, heldKmh: 47, sharpGainKmh: 32, likely: 2, certain: 3 };

/** Above this, and well above the user's own speed, going on may be a vehicle in town. */
const BRISK = { kmh: { walk: 7, run: 16, bike: 27 }, ownFactor: 1.25 };
/** How much going at the user's own pace passes for a car park or a queue. The more proof of a car, the more. */
const OWN_PACE_S: Record<Mode, { carPark: number; afterPullAway: number; inDrive: number }> = {
  walk: { carPark: 45, afterPullAway: 45, inDrive: 90 },
  run: { carPark: 45, afterPullAway: 90, inDrive: 120 },
  bike: { carPark: 90, afterPullAway: 135, inDrive: 300 },
};
/** A suspicion is dropped after this long without a new sign of a vehicle. */
const MAX_WITHOUT_SIGN_S = 900;
/** A longer stop is no red light. */
const MAX_LIGHT_S = 180;

/** A moment, with the length of all hops until then. */
interface Mark {
  timeMs: number;
  odometerM: number;
}

/** The travel since a place where the user may have got in, with the signs that they did. */
interface Suspicion {
  from: Mark;
  /** The last fast hop, or the standstill that it led to. */
  to: Mark;
  /** The user's moving speed before it. */
  ownKmh: number | null;
  /** For each row of `HELD`. */
  heldS: number[];
  fastS: number;
  pullAways: { touched: number; held: number };
  signMs: number;
  /** Time at the user's own pace, less the brisk time since. */
  ownPaceS: number;
  /** Time on the move since the last fast hop. */
  slowS: number;
  /** There has been a brisk hop since the last standstill, so the user cannot have got out. */
  aboard: boolean;
  verdict: "likely" | "certain" | null;
}

export interface DrivesState {
  hopStart: Sample | null;
  /** The ends of the hops in the window, oldest first. */
  marks: Mark[];
  /** The last crawl, and how far pulling away from it has been counted. */
  crawl: { timeMs: number; sharp: boolean; touched: boolean; held: boolean } | null;
  suspicion: Suspicion | null;
  /** The newest certain drive, in which nothing counts. `toMs` is null while the vehicle is at speed. */
  leftOut: { fromMs: number; toMs: number | null } | null;
}

/** What the drive detector needs of the stages beside it. */
export interface DriveContext {
  ownKmh(): number | null;
  /** When the long stop began that the user is in, if any. */
  stoppedSinceMs(): number | null;
  /** Takes back all that was counted after this time. */
  takeBack(timeMs: number): void;
}

export function newDrives(): DrivesState {
  return { hopStart: null, marks: [], crawl: null, suspicion: null, leftOut: null };
}

export function isLeftOut({ leftOut }: DrivesState, timeMs: number): boolean {
  return leftOut !== null && timeMs > leftOut.fromMs && timeMs < (leftOut.toMs ?? Infinity);
}

/** What the screen says while the way just travelled is a drive, or close to being proved one. */
export function driveStatus({ suspicion }: DrivesState): "driving" | "mayBeDriving" | null {
  if (!suspicion || suspicion.slowS >= WINDOW_S) return null;
  if (suspicion.verdict === "certain") return "driving";
  return suspicion.heldS[0] >= SUSPICIOUS_S || suspicion.pullAways.held >= PULL_AWAY.likely ? "mayBeDriving" : null;
}

function kmhBetween(from: Mark, to: Mark): number {
  return ((to.odometerM - from.odometerM) / secondsBetween(from, to)) * KMH_PER_MPS;
}

/**
 * Finds rides in a vehicle, also under the mode's cap. Proof takes minutes, so the way counts meanwhile and is taken
 * back once the drive is certain.
 */
export function drivesStage(state: DrivesState, mode: Mode, context: DriveContext, log: Drive[]): TrustedStage {
  const held = HELD[mode];

  function open(from: Mark, pullAways = 0): Suspicion {
    return (state.suspicion = {
      from,
      to: from,
      ownKmh: context.ownKmh(),
      heldS: held.map(() => 0),
      fastS: 0,
      pullAways: { touched: 0, held: pullAways },
      signMs: from.timeMs,
      ownPaceS: 0,
      slowS: WINDOW_S,
      aboard: false,
      verdict: null,
    });
  }

  function close({ from, to, verdict }: Suspicion): void {
    state.suspicion = null;
    if (!verdict) return;
    const certain = verdict === "certain";
    if (certain) state.leftOut = { fromMs: from.timeMs, toMs: to.timeMs };
    log.push({ fromMs: from.timeMs, toMs: to.timeMs, distanceM: Math.round(to.odometerM - from.odometerM), certain });
  }

  function extend(suspicion: Suspicion, to: Mark, isAtSpeed: boolean): void {
    suspicion.to = to;
    if (suspicion.verdict !== "certain") return;
    if (state.leftOut?.toMs !== null) context.takeBack(suspicion.from.timeMs);
    state.leftOut = { fromMs: suspicion.from.timeMs, toMs: isAtSpeed ? null : to.timeMs };
  }

  function standStill(suspicion: Suspicion, at: Mark): void {
    if (suspicion.aboard && suspicion.ownPaceS <= OWN_PACE_S[mode].carPark) extend(suspicion, at, false);
    suspicion.aboard = false;
  }

  /** Someone may get in or out at a long stop. What is too little proof before it may add up with what comes after. */
  function stopLong(from: Mark, seconds: number): void {
    const { suspicion } = state;
    if (suspicion) standStill(suspicion, state.marks[state.marks.length - 1]);
    const mayBeLight = seconds <= MAX_LIGHT_S;
    const wasCertain = suspicion?.verdict === "certain";
    if (mayBeLight && !wasCertain && suspicion?.pullAways.held) return;
    if (suspicion) close(suspicion);
    const timeMs = Math.max(from.timeMs, log.at(-1)?.toMs ?? -Infinity);
    open({ ...from, timeMs }, mayBeLight && wasCertain ? PULL_AWAY.certain - 1 : 0);
  }

  function countPullAway(suspicion: Suspicion, now: Mark, hopKmh: number, windowKmh: number): void {
    const { crawl } = state;
    if (!crawl || secondsBetween(crawl, now) > PULL_AWAY.withinS) return;
    const twoHopsAgo = state.marks.slice(-4, -2);
    crawl.sharp ||=
      twoHopsAgo.length === 2 && hopKmh - kmhBetween(twoHopsAgo[0], twoHopsAgo[1]) >= PULL_AWAY.sharpGainKmh;
    if (!crawl.touched && hopKmh >= PULL_AWAY.touchedKmh) {
      crawl.touched = true;
      suspicion.pullAways.touched++;
    }
    if (!crawl.held && windowKmh >= (crawl.sharp ? FAST_KMH.bike : PULL_AWAY.heldKmh)) {
      crawl.held = true;
      suspicion.pullAways.held++;
      suspicion.signMs = now.timeMs;
    }
  }

  function verdictOn({ heldS, fastS, pullAways, verdict }: Suspicion): Suspicion["verdict"] {
    const pullAwaysNeeded = fastS > MAX_DESCENT_S ? PULL_AWAY.likely : PULL_AWAY.certain;
    const pulledAway = pullAways.touched > 0 && pullAways.held >= pullAwaysNeeded;
    if (verdict === "certain" || pulledAway || held.some(({ certainS }, row) => heldS[row] >= certainS))
      return "certain";
    const isLikely = pullAways.touched >= PULL_AWAY.likely || held.some(({ likelyS }, row) => heldS[row] > likelyS);
    return isLikely ? "likely" : verdict;
  }

  function move(suspicion: Suspicion, before: Mark, now: Mark, hopKmh: number, windowKmh: number): void {
    const seconds = Math.min(MAX_HOP_S, secondsBetween(before, now));
    const hasSigns = suspicion.verdict !== null || suspicion.pullAways.touched > 0;
    // With no speed of the user's own to compare with, a brisk start is theirs until something speaks against it.
    const ownKmh = suspicion.ownKmh === null ? (hasSigns ? 0 : FAST_KMH[mode]) : suspicion.ownKmh * BRISK.ownFactor;
    const isBrisk = windowKmh >= Math.min(held[0].kmh, Math.max(BRISK.kmh[mode], ownKmh));
    const isFast = isBrisk && Math.min(hopKmh, windowKmh) >= FAST_KMH[mode];
    suspicion.ownPaceS = Math.max(0, suspicion.ownPaceS + (isBrisk ? -seconds : seconds));
    suspicion.slowS = isFast ? 0 : suspicion.slowS + seconds;
    suspicion.aboard ||= isBrisk;
    if (isFast) suspicion.fastS += seconds;
    held.forEach(({ kmh }, row) => {
      const share = Math.max(-HOLDING.decay, Math.min(1, 1 + (windowKmh / kmh - 1) / HOLDING.nearShare));
      suspicion.heldS[row] = Math.max(0, suspicion.heldS[row] + share * seconds);
    });
    countPullAway(suspicion, now, hopKmh, windowKmh);
    if (isFast) {
      suspicion.verdict = verdictOn(suspicion);
      if (suspicion.verdict === "certain" || suspicion.heldS[0] >= SUSPICIOUS_S) suspicion.signMs = now.timeMs;
      return extend(suspicion, now, true);
    }
    if (suspicion.verdict !== "certain" && suspicion.pullAways.touched >= PULL_AWAY.likely)
      suspicion.verdict = "likely";
    const { carPark, afterPullAway, inDrive } = OWN_PACE_S[mode];
    const allowedS = suspicion.verdict === "certain" ? inDrive : suspicion.pullAways.touched ? afterPullAway : carPark;
    const isOver = suspicion.ownPaceS > allowedS;
    if (isOver || now.timeMs - suspicion.signMs > MAX_WITHOUT_SIGN_S * 1000) close(suspicion);
  }

  function hop(from: Sample, to: Sample): void {
    const { marks } = state;
    const before = marks[marks.length - 1];
    const now = { timeMs: to.timeMs, odometerM: before.odometerM + apartM(from, to) };
    marks.push(now);
    while (secondsBetween(marks[1], now) >= WINDOW_S) marks.shift();
    const hopKmh = kmhBetween(before, now);
    const windowKmh = kmhBetween(marks[0], now);
    const stoppedSinceMs = context.stoppedSinceMs();

    if (hopKmh < PULL_AWAY.crawlKmh) state.crawl = { timeMs: now.timeMs, sharp: false, touched: false, held: false };
    if (stoppedSinceMs !== null && hopKmh < BRISK.kmh[mode]) {
      stopLong({ ...now, timeMs: stoppedSinceMs }, (now.timeMs - stoppedSinceMs) / 1000);
    } else if (windowKmh < STANDING_KMH) standStill(state.suspicion ?? open(marks[0]), now);
    else if (state.suspicion || hopKmh >= FAST_KMH[mode]) {
      move(state.suspicion ?? open(before), before, now, hopKmh, windowKmh);
    }
    const { leftOut, suspicion } = state;
    if (leftOut?.toMs === null && suspicion && suspicion.to !== now) leftOut.toMs = suspicion.to.timeMs;
  }

  function endTravel(): void {
    if (!state.suspicion) return;
    standStill(state.suspicion, state.marks[state.marks.length - 1]);
    close(state.suspicion);
  }

  return {
    push(sample, after) {
      const { hopStart } = state;
      const seconds = hopStart ? secondsBetween(hopStart, sample) : 0;
      if (sample.link === "move" && seconds < HOP_S) return;
      state.hopStart = sample;
      if (sample.link === "move" && seconds <= MAX_HOLE_S) return hop(hopStart!, sample);

      // Across a jump the speed is unknown, and in a pause or a long hole anyone may get in or out.
      const now = { timeMs: sample.timeMs, odometerM: state.marks.at(-1)?.odometerM ?? 0 };
      if (after === "start" || seconds > MAX_HOLE_S) {
        endTravel();
        open(now);
      }
      state.marks = [now];
    },
    finish: endTravel,
  };
}
