import type { Fix, TrackerOptions, TrackLog } from "./model";
import { cornersStage, type CornersState, newCorners } from "./stages/corners";
import { coverageStage, type CoverageState, type Covered, newCoverage } from "./stages/coverage";
import { outlierFilterStage, type OutlierFilterState, newOutlierFilter } from "./stages/outlier-filter";
import { totalsStage, type TotalsState, newTotals } from "./stages/totals";
import { newSpeedCap, speedCapStage, type SpeedCapState } from "./stages/speed-cap";
import type { Stage } from "./stages/sample";
import { newSmoothing, smoothingStage, type SmoothingState } from "./stages/smoothing";
import { newSpeedometer, speedometerStage, type SpeedometerState } from "./stages/speedometer";
import { newStops, stopsStage, type StopsState } from "./stages/stops";

export interface PipelineState {
  outlierFilter: OutlierFilterState;
  speedometer: SpeedometerState;
  smoothing: SmoothingState;
  speedCap: SpeedCapState;
  stops: StopsState;
  corners: CornersState;
  totals: TotalsState;
  coverage: CoverageState;
}

export function newPipeline(): PipelineState {
  return {
    outlierFilter: newOutlierFilter(),
    speedometer: newSpeedometer(),
    smoothing: newSmoothing(),
    speedCap: newSpeedCap(),
    stops: newStops(),
    corners: newCorners(),
    totals: newTotals(),
    coverage: newCoverage(),
  };
}

/**
 *     outlierFilter ─┬─ smoothing ── speedCap ── stops ─┬─ corners ── totals
 *           └─ speedometer              └─ coverage
 */
export function pipeline(
  state: PipelineState,
  { mode, route }: TrackerOptions,
  log: TrackLog,
  covered: Covered,
): Stage<Fix> {
  const distance = cornersStage(state.corners, totalsStage(state.totals, log));
  const results = route ? both(distance, coverageStage(state.coverage, route, covered, log.coverage)) : distance;
  const filters = smoothingStage(
    state.smoothing,
    mode,
    speedCapStage(state.speedCap, mode, stopsStage(state.stops, results)),
  );
  return outlierFilterStage(state.outlierFilter, mode, both(filters, speedometerStage(state.speedometer)));
}

function both(first: Stage, second: Stage): Stage {
  return {
    push(sample) {
      first.push(sample);
      second.push(sample);
    },
    finish() {
      first.finish();
      second.finish();
    },
  };
}
