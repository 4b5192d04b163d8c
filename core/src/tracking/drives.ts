import { KMH_PER_MPS, SPEED_CAP_KMH, VEHICLE_KMH } from "./limits";
import type { Fix, Mode } from "./model";
import { isUsable } from "./stages/outlier-filter";
import { apartM, mpsBetween, secondsBetween } from "./stages/sample";

/** From getting in to the last fast stretch. */
export interface Drive {
  fromMs: number;
  toMs: number;
}

/** The way between two fixes, long enough for its speed to be more than noise. */
interface Hop {
  from: Fix;
  to: Fix;
  kmh: number;
}

const HOP_S = 10;
const STANDING_KMH = 3;
/** A car in town stays under a bike's cap, but few cyclists reach this speed on the flat. */
const FAST_KMH: Record<Mode, number> = { ...VEHICLE_KMH, bike: 40 };
/** Lights and queues that take longer split a drive in two. */
const MAX_HOLD_UP_S = 300;
const MIN_DRIVE_M = 400;
/** A descent is fast too, but no hill by these lakes gives this speed for this long. */
const OPEN_ROAD = { kmh: 48, seconds: 360 };
/** Nor does a cyclist get from a crawl to fast within half a minute, again and again. */
const PULL_AWAY = { fromKmh: 10, hops: 3, times: 2, everyS: 600 };
/** Getting in is the longest standstill in the minutes before the first fast stretch. */
const BOARDING_WITHIN_S: Record<Mode, number> = { walk: 120, run: 180, bike: 300 };
const MIN_BOARDING_S = 20;

/** The parts of a session that look like a ride in a vehicle, also one that stays under the mode's cap. */
export function drivesIn(fixes: readonly Fix[], mode: Mode): Drive[] {
  const hops = hopsOf(fixes);
  const runs: number[][] = [];
  hops.forEach((hop, index) => {
    if (hop.kmh < FAST_KMH[mode] || !(goesOn(hops[index - 1], hop) || goesOn(hop, hops[index + 1]))) return;
    const run = runs[runs.length - 1];
    if (run && secondsBetween(hops[run[run.length - 1]].to, hop.from) <= MAX_HOLD_UP_S) run.push(index);
    else runs.push([index]);
  });
  return runs
    .filter((run) => isDrive(hops, run, mode))
    .map((run) => ({ fromMs: boardingMs(hops, run[0], mode), toMs: hops[run[run.length - 1]].to.timeMs }));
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

/** Two hops that are alike and lead somewhere. An outlier goes out and back, and a jump is one hop alone. */
function goesOn(a: Hop | undefined, b: Hop | undefined): boolean {
  if (!a || !b) return false;
  return Math.min(a.kmh, b.kmh, mpsBetween(a.from, b.to) * KMH_PER_MPS) > Math.max(a.kmh, b.kmh) / 2;
}

/** `run` holds the indices of fast hops. */
function isDrive(hops: Hop[], run: number[], mode: Mode): boolean {
  const fast = run.map((index) => hops[index]);
  const secondsAbove = (kmh: number): number =>
    fast.reduce((sum, hop) => sum + (hop.kmh > kmh ? secondsBetween(hop.from, hop.to) : 0), 0);
  if (fast.reduce((sum, { from, to }) => sum + apartM(from, to), 0) < MIN_DRIVE_M) return false;
  if (secondsAbove(VEHICLE_KMH[mode]) >= 2 * HOP_S || secondsAbove(OPEN_ROAD.kmh) > OPEN_ROAD.seconds) return true;

  const pullAways = run.filter((index, at) => {
    const before = hops.slice(Math.max(0, index - PULL_AWAY.hops), index);
    return run[at - 1] !== index - 1 && before.some((hop) => hop.kmh < PULL_AWAY.fromKmh);
  });
  const seconds = secondsBetween(fast[0].from, fast[fast.length - 1].to);
  return pullAways.length >= Math.max(PULL_AWAY.times, seconds / PULL_AWAY.everyS);
}

function isStanding(hop: Hop): boolean {
  return hop.kmh < STANDING_KMH;
}

function boardingMs(hops: Hop[], firstFast: number, mode: Mode): number {
  let first = firstFast;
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
