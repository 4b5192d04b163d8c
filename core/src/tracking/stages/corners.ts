import { METRES_PER_DEGREE, metresPerLonAt } from "../../geo";
import { apartM, type Sample, secondsBetween, type Stage } from "./sample";

/**
 * The part of the error that sways the fixes from side to side within seconds, as a share of it. The length that sway
 * adds grows with the square of the time spent on each metre, so below a normal pace the share grows likewise.
 */
const SWAY = { share: 0.1, belowMps: 1.5, maxShare: 0.6 };
/**
 * The length that noise adds falls with the square of the move between fixes. Once moves are longer than this many
 * errors, as on a bike or with sparse fixes, ever slighter bends are worth keeping.
 */
const LONG_MOVE_ERRORS = 0.8;
/** No corner is accepted within this many errors of the point before. */
const MIN_LEG_ERRORS = 0.6;
/** A straight still gets a point this often, which keeps times true and the held samples few. */
const MAX_LEG_S = 36;
const MAX_LEG_M = 100;
/** A leg that is shorter than this many errors may take longer, so that a stroller's is not mostly noise. */
const SLOW_LEG = { errors: 4, seconds: 60 };
/** A straight ends at this share of the held samples: a corner among the newest has not shown yet. */
const STRAIGHT_SHARE = 0.8;
/** A corner is still there a few fixes later, so looking only this often saves most of the work. */
const LOOK_EVERY_FIXES = 4;

export interface CornersState {
  accepted: Sample | null;
  /** The samples since `accepted`, among which no corner has been found yet. */
  held: Sample[];
}

export function newCorners(): CornersState {
  return { accepted: null, held: [] };
}

/**
 * Picks the accepted points. Every wobble that is summed reads long and every corner that is skipped reads short, so
 * it draws straight through the noise and puts its points on the corners.
 */
export function cornersStage(state: CornersState, next: Stage): Stage {
  function accept(sample: Sample, heldCount: number): void {
    state.accepted = sample;
    state.held = state.held.slice(heldCount);
    next.push(sample);
  }

  function acceptCorners(): void {
    for (let at = firstCornerIndex(state); at >= 0; at = firstCornerIndex(state)) accept(state.held[at], at + 1);
  }

  function flush(): void {
    if (!state.held.length) return;
    acceptCorners();
    accept(state.held[state.held.length - 1], state.held.length);
  }

  function isLegOver(start: Sample, end: Sample): boolean {
    const metres = apartM(start, end);
    const maxS = metres < SLOW_LEG.errors * end.errorM ? SLOW_LEG.seconds : MAX_LEG_S;
    return metres >= MAX_LEG_M || secondsBetween(start, end) >= maxS;
  }

  return {
    push(sample) {
      if (sample.link !== "move") {
        flush();
        return accept(sample, 0);
      }
      const start = state.accepted!;
      const legIsOver = isLegOver(start, sample);
      if (state.held.push(sample) % LOOK_EVERY_FIXES === 0 || legIsOver) acceptCorners();
      if (!legIsOver || state.accepted !== start) return;
      const count = Math.ceil(state.held.length * STRAIGHT_SHARE);
      accept(state.held[count - 1], count);
    },
    finish() {
      flush();
      next.finish();
    },
  };
}

/** The earliest corner among the held samples, or -1. The way to the sharpest corner may have corners of its own. */
function firstCornerIndex({ accepted, held }: CornersState): number {
  let first = -1;
  for (let at = held.length - 1; (at = sharpestCornerIndex(accepted!, held, at)) >= 0;) first = at;
  return first;
}

/** The sample that strays furthest beyond its noise from the line between `start` and `held[endIndex]`, or -1. */
function sharpestCornerIndex(start: Sample, held: Sample[], endIndex: number): number {
  if (endIndex < 1) return -1;
  const end = held[endIndex];
  const { lat: startLat, lon: startLon } = start;
  const eastScale = metresPerLonAt(startLat);
  const endX = (end.lon - startLon) * eastScale;
  const endY = (end.lat - startLat) * METRES_PER_DEGREE;
  const lengthSquared = endX * endX + endY * endY || 1;
  const seconds = secondsBetween(start, end);
  const slowness = Math.max(1, (SWAY.belowMps * seconds) ** 2 / lengthSquared);
  const noiseShare = Math.min(1, (LONG_MOVE_ERRORS * end.errorM * (endIndex + 1)) ** 2 / lengthSquared);
  const perError = Math.min(SWAY.maxShare, SWAY.share * slowness) * noiseShare;
  // The jitter itself, and the drift that comes with it, which grows with the root of time as any random walk does.
  const perJitter = (1 + Math.sqrt(seconds)) * noiseShare;
  let corner = -1;
  let worst = 1;
  for (let index = 0; index < endIndex; index++) {
    const { lat, lon, errorM, jitterM } = held[index];
    const x = (lon - startLon) * eastScale;
    const y = (lat - startLat) * METRES_PER_DEGREE;
    const along = (x * endX + y * endY) / lengthSquared;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - endX * share;
    const offY = y - endY * share;
    const noiseM = errorM * perError + jitterM * perJitter;
    const strays = (offX * offX + offY * offY) / (noiseM * noiseM);
    if (strays <= worst || Math.hypot(x, y) < errorM * MIN_LEG_ERRORS) continue;
    corner = index;
    worst = strays;
  }
  return corner;
}
