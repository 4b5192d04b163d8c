import { metresBetween } from "../../geo";
import { KMH_PER_MPS, MINUTE_MS } from "../limits";
import type { Log } from "../log";
import type { Hole, Totals } from "../model";
import { countUntil, totalsAt } from "../timeline";
import type { Sample, Stage } from "./sample";

/** Six decimals of a degree are about 10 cm. */
const DEGREE_PARTS = 1e6;
/** The timeline is interpolated, so it gets an entry before a leg this much faster than those since the last. */
const SPURT_MPS = 3;
/** Less moving time than this does not show how fast someone goes. */
const OWN_SPEED_AFTER_MS = 2 * MINUTE_MS;

export interface TotalsState {
  last: Sample | null;
  /** `last` is in the path. A line's first point waits for its second, so that strays leave no dots. */
  drawn: boolean;
  distanceM: number;
  movingMs: number;
  /** When the totals last changed. */
  movedMs: number | null;
}

export function newTotals(): TotalsState {
  return { last: null, drawn: false, distanceM: 0, movingMs: 0, movedMs: null };
}

export function totalsOf({ distanceM, movingMs }: TotalsState): Omit<Totals, "timeMs"> {
  return { distanceM: Math.round(distanceM * 10) / 10, movingSeconds: Math.round(movingMs / 1000) };
}

/** The user's average moving speed, once it is known. */
export function ownKmhOf({ distanceM, movingMs }: TotalsState): number | null {
  return movingMs < OWN_SPEED_AFTER_MS ? null : (distanceM / movingMs) * 1000 * KMH_PER_MPS;
}

function rounded(degrees: number): number {
  return Math.round(degrees * DEGREE_PARTS) / DEGREE_PARTS + 0;
}

function isBridged(holes: readonly Hole[], timeMs: number): boolean {
  for (let index = holes.length - 1; index >= 0 && holes[index].toMs >= timeMs; index--) {
    if (holes[index].fromMs <= timeMs && holes[index].outcome === "bridged") return true;
  }
  return false;
}

/** Sums the accepted points, and writes the path and the timeline. */
export function totalsStage(state: TotalsState, { lists }: Log): Stage {
  const { path, timeline, holes } = lists;

  function draw({ lat, lon, timeMs }: Sample, from: Sample | null): void {
    const point = { lat: rounded(lat), lon: rounded(lon), timeMs, startsLine: !from };
    path.push(from && isBridged(holes, (from.timeMs + timeMs) / 2) ? { ...point, bridged: true } : point);
  }

  function note(timeMs: number): void {
    if (timeline.at(-1)?.timeMs !== timeMs) timeline.push({ timeMs, ...totalsOf(state) });
  }

  function isSpurt(metres: number, seconds: number): boolean {
    const noted = timeline[timeline.length - 1];
    const secondsSince = state.movingMs / 1000 - noted.movingSeconds;
    return secondsSince > 1 && metres / seconds - (state.distanceM - noted.distanceM) / secondsSince > SPURT_MPS;
  }

  function count(last: Sample, sample: Sample): void {
    const metres = metresBetween(last, sample);
    const elapsedMs = sample.timeMs - last.timeMs;
    if (state.movedMs === null) note(last.timeMs);
    else if (Math.floor(state.movedMs / MINUTE_MS) < Math.floor(sample.timeMs / MINUTE_MS)) note(state.movedMs);
    else if (isSpurt(metres, elapsedMs / 1000)) note(state.movedMs);
    state.distanceM += metres;
    if (sample.link !== "creep") state.movingMs += elapsedMs;
    state.movedMs = sample.timeMs;
  }

  return {
    push(sample) {
      const { last } = state;
      const { link } = sample;
      state.last = sample;
      if (link === "skip") state.drawn = false;
      if (link === "skip" || (link === "rest" && !state.drawn)) return;
      if (!state.drawn) draw(last!, null);
      draw(sample, last);
      state.drawn = true;
      if (link !== "rest" && link !== "descent") count(last!, sample);
    },
    finish() {
      if (state.movedMs !== null) note(state.movedMs);
    },
  };
}

/** Puts a finished stage back to what it had counted at `timeMs`. */
export function takeBackTotals(state: TotalsState, log: Log, timeMs: number): void {
  const { path, timeline } = log.lists;
  const then = totalsAt(timeline, timeMs);
  log.removeFrom("path", countUntil(path, timeMs));
  log.removeFrom("timeline", countUntil(timeline, timeMs));
  const noted = timeline.at(-1);
  state.distanceM = then.distanceM;
  state.movingMs = then.movingSeconds * 1000;
  state.movedMs = !noted
    ? null
    : then.distanceM > noted.distanceM || then.movingSeconds > noted.movingSeconds
      ? timeMs
      : noted.timeMs;
}
