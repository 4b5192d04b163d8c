import type { Fix, TrackerOptions, TrackLog } from "./model";
import { cornersStage, type CornersState, newCorners } from "./stages/corners";
import { coverageStage, type CoverageState, type Covered, newCoverage } from "./stages/coverage";
import { gateStage, type GateState, newGate } from "./stages/gate";
import { ledgerStage, type LedgerState, newLedger } from "./stages/ledger";
import { newPace, paceStage, type PaceState } from "./stages/pace";
import type { Stage } from "./stages/sample";
import { newSmooth, smoothStage, type SmoothState } from "./stages/smooth";
import { newSpeedometer, speedometerStage, type SpeedometerState } from "./stages/speedometer";
import { newStops, stopsStage, type StopsState } from "./stages/stops";

export interface PipelineState {
  gate: GateState;
  speedometer: SpeedometerState;
  smooth: SmoothState;
  pace: PaceState;
  stops: StopsState;
  corners: CornersState;
  ledger: LedgerState;
  coverage: CoverageState;
}

export function newPipeline(): PipelineState {
  return {
    gate: newGate(),
    speedometer: newSpeedometer(),
    smooth: newSmooth(),
    pace: newPace(),
    stops: newStops(),
    corners: newCorners(),
    ledger: newLedger(),
    coverage: newCoverage(),
  };
}

/**
 *     gate ─┬─ smooth ── pace ── stops ─┬─ corners ── ledger
 *           └─ speedometer              └─ coverage
 */
export function pipeline(
  state: PipelineState,
  { mode, route }: TrackerOptions,
  log: TrackLog,
  covered: Covered,
): Stage<Fix> {
  const distance = cornersStage(state.corners, ledgerStage(state.ledger, log));
  const results = route ? both(distance, coverageStage(state.coverage, route, covered, log.coverage)) : distance;
  const filters = smoothStage(state.smooth, mode, paceStage(state.pace, mode, stopsStage(state.stops, results)));
  return gateStage(state.gate, mode, both(filters, speedometerStage(state.speedometer)));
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
