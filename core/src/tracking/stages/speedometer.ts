import { apartM, type Sample, secondsBetween, type Stage } from "./sample";

/** The speed is averaged over ten seconds, less a little, since fixes do not come exactly on the second. */
const WINDOW_S = 9.9;
/** Over a shorter time, the speed would be mostly noise. */
const MIN_WINDOW_S = 3;

export interface SpeedometerState {
  /** The last ten seconds, or the last two samples if they are further apart. */
  window: Sample[];
  mps: number;
}

export function newSpeedometer(): SpeedometerState {
  return { window: [], mps: 0 };
}

/** The current speed. It comes from trusted fixes directly: accepted points are too far apart to show it steadily. */
export function speedometerStage(state: SpeedometerState): Stage {
  return {
    push(sample) {
      if (sample.link !== "move") state.window = [];
      const { window } = state;
      window.push(sample);
      while (window.length > 2 && secondsBetween(window[1], sample) >= WINDOW_S) window.shift();
      const seconds = secondsBetween(window[0], sample);
      state.mps = seconds < MIN_WINDOW_S ? 0 : metresVia(window[0], window[window.length >> 1], sample) / seconds;
    },
    finish() {},
  };
}

/** The way through three samples. Its bend counts only once it is more than noise could make. */
function metresVia(first: Sample, middle: Sample, last: Sample): number {
  const straightM = apartM(first, last);
  const bentM = apartM(first, middle) + apartM(middle, last);
  return bentM - straightM > middle.errorM / 2 ? bentM : straightM;
}
