import type { RouteSpan } from "../../lakes";
import { MINUTE_MS } from "../limits";
import type { CoveredStretch } from "../model";

const HOUR_MS = 60 * MINUTE_MS;
/** Times within a stretch are interpolated, so it is kept short. */
const MAX_STRETCH_MS = MINUTE_MS;

/** A covered stretch that may still grow, in the order of travel: `endIndex` is the lower one going backwards. */
export interface OpenStretch {
  startIndex: number;
  startMs: number;
  endIndex: number;
  endMs: number;
}

export function spanOf({ startIndex, endIndex }: OpenStretch): RouteSpan {
  return { fromIndex: Math.min(startIndex, endIndex), toIndex: Math.max(startIndex, endIndex) };
}

export function closed(open: OpenStretch): CoveredStretch {
  const [fromMs, toMs] = open.startIndex < open.endIndex ? [open.startMs, open.endMs] : [open.endMs, open.startMs];
  return { ...spanOf(open), fromMs, toMs };
}

/** `open` grown by one new step; or else the step on its own, once `open` is written to `log`. */
export function grown(open: OpenStretch | null, step: OpenStretch, log: CoveredStretch[]): OpenStretch {
  // Budapest's midnight is on a full hour, so a stretch within one hour has one date.
  const hourStartMs = Math.floor(step.endMs / HOUR_MS) * HOUR_MS;
  if (open?.endIndex === step.startIndex && open.startMs >= Math.max(hourStartMs, step.endMs - MAX_STRETCH_MS)) {
    return { startIndex: open.startIndex, startMs: open.startMs, endIndex: step.endIndex, endMs: step.endMs };
  }
  if (open) log.push(closed(open));
  return { ...step, startMs: Math.max(step.startMs, hourStartMs) };
}
