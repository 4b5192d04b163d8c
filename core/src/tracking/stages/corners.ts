import { METRES_PER_DEGREE, metresBetween, RADIANS_PER_DEGREE } from "../../geo";
import { type Sample, secondsBetween, type Stage } from "./sample";

/** A bend is real once it strays this far from the straight line: a share of the slow error, and all of the jitter. */
const ERROR_SHARE = 0.15;
const JITTERS = 3;
/** No point is accepted this close to the one before, in shares of its error. */
const MIN_STEP_ERRORS = 0.6;
/** A straight still gets a point this often, which keeps times true and the window small. */
const MAX_LEG_S = 30;
const MAX_LEG_M = 100;

export interface CornersState {
  accepted: Sample | null;
  /** Since then, all near enough to one straight line. */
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
    for (let at = cornerIndex(state.accepted!, state.held); at >= 0; at = cornerIndex(state.accepted!, state.held)) {
      accept(state.held[at], at + 1);
    }
  }

  function settle(): void {
    const { held } = state;
    if (held.length) accept(held[held.length - 1], held.length);
  }

  return {
    push(sample) {
      if (sample.link !== "step") {
        settle();
        return accept(sample, 0);
      }
      state.held.push(sample);
      acceptCorners();
      if (secondsBetween(state.accepted!, sample) >= MAX_LEG_S || metresBetween(state.accepted!, sample) >= MAX_LEG_M)
        settle();
    },
    finish() {
      settle();
      next.finish();
    },
  };
}

/** The sample that strays furthest beyond its noise from the line between `start` and the newest, or -1. */
function cornerIndex(start: Sample, held: Sample[]): number {
  const end = held[held.length - 1];
  const eastScale = METRES_PER_DEGREE * Math.cos(start.lat * RADIANS_PER_DEGREE);
  const endX = (end.lon - start.lon) * eastScale;
  const endY = (end.lat - start.lat) * METRES_PER_DEGREE;
  const lengthSquared = endX * endX + endY * endY || 1;
  let corner = -1;
  let worst = 1;
  for (let index = 0; index < held.length - 1; index++) {
    const { lat, lon, errorM, jitterM } = held[index];
    const x = (lon - start.lon) * eastScale;
    const y = (lat - start.lat) * METRES_PER_DEGREE;
    const along = (x * endX + y * endY) / lengthSquared;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - endX * share;
    const offY = y - endY * share;
    const noiseM = errorM * ERROR_SHARE + jitterM * JITTERS;
    const strays = (offX * offX + offY * offY) / (noiseM * noiseM);
    if (strays <= worst || Math.hypot(x, y) < errorM * MIN_STEP_ERRORS) continue;
    corner = index;
    worst = strays;
  }
  return corner;
}
