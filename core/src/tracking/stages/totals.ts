import { metresBetween } from "../../geo";
import { MINUTE_MS } from "../limits";
import type { Totals, TrackLog } from "../model";
import type { Sample, Stage } from "./sample";

/** Six decimals of a degree are about 10 cm. */
const DEGREE_PARTS = 1e6;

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

/** Sums the accepted points, and writes the path and the timeline. */
export function totalsStage(state: TotalsState, log: TrackLog): Stage {
  function draw({ lat, lon, timeMs }: Sample, startsLine: boolean): void {
    const round = (degrees: number): number => Math.round(degrees * DEGREE_PARTS) / DEGREE_PARTS + 0;
    log.path.push({ lat: round(lat), lon: round(lon), timeMs, startsLine });
  }

  function note(timeMs: number): void {
    log.timeline.push({ timeMs, ...totalsOf(state) });
  }

  function count(last: Sample, sample: Sample): void {
    if (state.movedMs === null) note(last.timeMs);
    else if (Math.floor(state.movedMs / MINUTE_MS) < Math.floor(sample.timeMs / MINUTE_MS)) note(state.movedMs);
    state.distanceM += metresBetween(last, sample);
    if (sample.link === "step") state.movingMs += sample.timeMs - last.timeMs;
    state.movedMs = sample.timeMs;
  }

  return {
    push(sample) {
      const { last } = state;
      const { link } = sample;
      state.last = sample;
      if (link === "gap") state.drawn = false;
      if (link === "gap" || (link === "rest" && !state.drawn)) return;
      if (!state.drawn) draw(last!, true);
      draw(sample, false);
      state.drawn = true;
      if (link === "step" || link === "creep") count(last!, sample);
    },
    finish() {
      if (state.movedMs !== null) note(state.movedMs);
    },
  };
}
