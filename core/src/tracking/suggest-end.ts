import { KMH_PER_MPS, MINUTE_MS, SPEED_CAP_KMH, VEHICLE_KMH } from "./limits";
import type { Fix, Mode, Totals } from "./model";
import { isUsable } from "./stages/gate";
import { mpsBetween, secondsBetween } from "./stages/sample";
import { totalsAt } from "./timeline";

export interface EndSuggestion {
  /** Keep the fixes up to and including this time. */
  timeMs: number;
  reason: "vehicle" | "standstill";
}

/** The way between two fixes, long enough for its speed to be more than noise. */
interface Hop {
  from: Fix;
  to: Fix;
  kmh: number;
}

/** Indices of the first and last fast hop. */
interface Drive {
  first: number;
  last: number;
}

const HOP_S = 10;
const STANDING_KMH = 3;
/** A car in town stays under a bike's cap, but few cyclists hold this speed on the flat. */
const FAST_KMH: Record<Mode, number> = { ...VEHICLE_KMH, bike: 42 };
/** Lights and queues that take longer split a drive in two. */
const MAX_HOLD_UP_S = 300;
const MIN_DRIVE_M = 400;
/** A descent is fast too, but not for this long, nor again and again straight from a standstill. */
const LONGEST_DESCENT_S = 360;
const PULL_AWAY = { hops: 3, times: 2 };
/** Getting in is the longest standstill in the minutes before the first fast stretch. */
const BOARDING_WITHIN_S: Record<Mode, number> = { walk: 120, run: 180, bike: 300 };
const MIN_BOARDING_S = 20;
/** From the car to the door. More is a trip that went on, as after a ferry. */
const TO_THE_DOOR = { seconds: 600, metres: 1500 };
const LONG_STANDSTILL_MS = 10 * MINUTE_MS;
/** Moving about the house does not end a standstill. */
const INDOORS_M = 150;

/** Where a session probably ended, if its tail is a drive or a long standstill. `fixes` are in time order. */
export function suggestEnd(fixes: readonly Fix[], timeline: readonly Totals[], mode: Mode): EndSuggestion | null {
  if (!fixes.length || !timeline.length) return null;
  const endMs = fixes[fixes.length - 1].timeMs;
  const boardedMs = boardingBefore(endMs, hopsOf(fixes), timeline, mode);
  if (boardedMs !== null && boardedMs > timeline[0].timeMs) return { timeMs: boardedMs, reason: "vehicle" };

  const totalM = timeline[timeline.length - 1].distanceM;
  const settled = timeline.find(({ timeMs, distanceM }, index) => {
    const restMs = (timeline[index + 1]?.timeMs ?? endMs) - timeMs;
    return index > 0 && restMs >= LONG_STANDSTILL_MS && totalM - distanceM <= INDOORS_M;
  });
  return settled ? { timeMs: settled.timeMs, reason: "standstill" } : null;
}

function hopsOf(fixes: readonly Fix[]): Hop[] {
  const hops: Hop[] = [];
  let from: Fix | undefined;
  for (const to of fixes) {
    if ((from && secondsBetween(from, to) < HOP_S) || !isUsable(to)) continue;
    if (from) hops.push({ from, to, kmh: from.segment === to.segment ? mpsBetween(from, to) * KMH_PER_MPS : 0 });
    from = to;
  }
  return hops;
}

/** The start of the drives that end the session, with at most an errand between them. */
function boardingBefore(endMs: number, hops: Hop[], timeline: readonly Totals[], mode: Mode): number | null {
  let boardedMs: number | null = null;
  for (const drive of drivesIn(hops, mode).reverse()) {
    const left = totalsAt(timeline, hops[drive.last].to.timeMs);
    const until = totalsAt(timeline, boardedMs ?? endMs);
    if (until.movingSeconds - left.movingSeconds > TO_THE_DOOR.seconds) break;
    if (until.distanceM - left.distanceM > TO_THE_DOOR.metres) break;
    boardedMs = boardingMs(hops, drive, mode);
  }
  return boardedMs;
}

function drivesIn(hops: Hop[], mode: Mode): Drive[] {
  const runs: number[][] = [];
  hops.forEach((hop, index) => {
    if (!(goesOn(hops[index - 1], hop, FAST_KMH[mode]) || goesOn(hop, hops[index + 1], FAST_KMH[mode]))) return;
    const run = runs[runs.length - 1];
    if (run && secondsBetween(hops[run[run.length - 1]].to, hop.from) <= MAX_HOLD_UP_S) run.push(index);
    else runs.push([index]);
  });
  return runs.filter((run) => isDrive(hops, run, mode)).map((run) => ({ first: run[0], last: run[run.length - 1] }));
}

/** Two hops that are fast, alike and lead somewhere. An outlier goes out and back; a jump is one hop alone. */
function goesOn(a: Hop | undefined, b: Hop | undefined, kmh: number): boolean {
  if (!a || !b || Math.min(a.kmh, b.kmh) < Math.max(kmh, a.kmh / 2, b.kmh / 2)) return false;
  return mpsBetween(a.from, b.to) * KMH_PER_MPS > Math.max(a.kmh, b.kmh) / 2;
}

function isDrive(hops: Hop[], run: number[], mode: Mode): boolean {
  const sum = (value: (hop: Hop) => number): number => run.reduce((total, index) => total + value(hops[index]), 0);
  if (sum(({ from, to, kmh }) => (kmh / KMH_PER_MPS) * secondsBetween(from, to)) < MIN_DRIVE_M) return false;
  if (run.some((index) => goesOn(hops[index], hops[index + 1], VEHICLE_KMH[mode]))) return true;
  if (sum(({ from, to }) => secondsBetween(from, to)) > LONGEST_DESCENT_S) return true;
  const pullAways = run.filter(
    (index, at) => run[at - 1] !== index - 1 && hops.slice(Math.max(0, index - PULL_AWAY.hops), index).some(isStanding),
  );
  return pullAways.length >= PULL_AWAY.times;
}

function isStanding(hop: Hop): boolean {
  return hop.kmh < STANDING_KMH;
}

function boardingMs(hops: Hop[], drive: Drive, mode: Mode): number {
  let first = drive.first;
  while (first > 0 && hops[first - 1].kmh > SPEED_CAP_KMH[mode]) first--;
  let best = { timeMs: hops[first].from.timeMs, seconds: MIN_BOARDING_S };
  for (let index = first - 1; index >= 0; index--) {
    const { to } = hops[index];
    if (secondsBetween(to, hops[first].from) > BOARDING_WITHIN_S[mode]) break;
    if (!isStanding(hops[index])) continue;
    // One stray hop in a standstill is drift.
    while (index > 0 && hops.slice(Math.max(0, index - 2), index).some(isStanding)) index--;
    const seconds = secondsBetween(hops[index].from, to);
    if (seconds >= best.seconds) best = { timeMs: hops[index].from.timeMs, seconds };
  }
  return best.timeMs;
}
