import { apartM, type Sample, secondsBetween, type Stage } from "./sample";

/** Ten seconds, less the wobble of the phone's clock. */
const WINDOW_S = 9.9;
/** Over less, the speed would be mostly noise. */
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
      if (sample.link === "gap") state.window = [];
      const { window } = state;
      window.push(sample);
      while (window.length > 2 && secondsBetween(window[1], sample) >= WINDOW_S) window.shift();
      const seconds = secondsBetween(window[0], sample);
      const middle = window[window.length >> 1];
      const straightM = apartM(window[0], sample);
      const bentM = apartM(window[0], middle) + apartM(middle, sample);
      // A bend counts only once it is more than noise could make.
      const metres = bentM - straightM > middle.errorM / 2 ? bentM : straightM;
      state.mps = seconds < MIN_WINDOW_S ? 0 : metres / seconds;
    },
    finish() {},
  };
}
