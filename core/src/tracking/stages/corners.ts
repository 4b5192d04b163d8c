import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "../../geo";
import { apartM, type Sample, secondsBetween, type Stage } from "./sample";

/**
 * A bend is real once it strays from the straight line by a share of the error, the jitter, and the drift, which grows
 * with the root of time as any random walk does.
 */
const ERROR_SHARE = 0.1;
/** The length that noise adds falls with the square of the speed. Above a runner's, slighter bends are worth keeping. */
const RUNNER_MPS = 4;
/** No point is accepted this close to the one before, in shares of its error. */
const MIN_STEP_ERRORS = 0.6;
/** A straight still gets a point this often, which keeps times true and the window small. */
const MAX_LEG_S = 36;
/** A stroller needs longer to get a leg that is long beside the error. */
const SLOW_LEG = { seconds: 60, errors: 4 };
const MAX_LEG_M = 100;

const SETTLED_SHARE = 0.8;
/** A corner is still there a fix later, so looking at every other one halves the work. */
const LOOK_EVERY = 2;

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

  function flush(): void {
    if (!state.held.length) return;
    acceptCorners();
    accept(state.held[state.held.length - 1], state.held.length);
  }

  return {
    push(sample) {
      if (sample.link !== "step") {
        flush();
        return accept(sample, 0);
      }
      state.held.push(sample);
      if (state.held.length % LOOK_EVERY === 0) acceptCorners();
      const metres = apartM(state.accepted!, sample);
      const dueS = metres < SLOW_LEG.errors * sample.errorM ? SLOW_LEG.seconds : MAX_LEG_S;
      if (metres < MAX_LEG_M && secondsBetween(state.accepted!, sample) < dueS) return;
      const { accepted } = state;
      acceptCorners();
      // The newest samples stay held: a corner among them has not shown yet.
      const count = Math.ceil(state.held.length * SETTLED_SHARE);
      if (state.accepted === accepted) accept(state.held[count - 1], count);
    },
    finish() {
      flush();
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
  const seconds = secondsBetween(start, end);
  const jitters = 1 + Math.sqrt(seconds);
  const scale = Math.min(1, (RUNNER_MPS * seconds) ** 2 / lengthSquared);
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
    const noiseM = (errorM * ERROR_SHARE + jitterM * jitters) * scale;
    const strays = (offX * offX + offY * offY) / (noiseM * noiseM);
    if (strays <= worst || Math.hypot(x, y) < errorM * MIN_STEP_ERRORS) continue;
    corner = index;
    worst = strays;
  }
  return corner;
}
