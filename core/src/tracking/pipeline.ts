import { copyOf, type Log } from "./log";
import type { LogLengths, TrackerOptions } from "./model";
import { cornersStage, type CornersState, newCorners } from "./stages/corners";
import { coverageStage, type CoverageState, newCoverage } from "./stages/coverage";
import { CoveredStretches } from "./stages/covered-stretches";
import { type DriveContext, drivesStage, type DrivesState, isLeftOut, newDrives } from "./stages/drives";
import { holesStage, type HolesState, newHoles } from "./stages/holes";
import type { FilterOutput } from "./stages/outlier-filter";
import type { Stage } from "./stages/sample";
import { newSmoothing, smoothingStage, type SmoothingState } from "./stages/smoothing";
import { newSpeedCap, speedCapStage, type SpeedCapState } from "./stages/speed-cap";
import { newSpeedometer, speedometerStage, type SpeedometerState } from "./stages/speedometer";
import { newStops, stopsStage, type StopsState } from "./stages/stops";
import { newTotals, ownKmhOf, takeBackTotals, totalsStage, type TotalsState } from "./stages/totals";

/** The state of each stage after the outlier filter. */
export interface PipelineState {
  drives: DrivesState;
  holes: HolesState;
  speedometer: SpeedometerState;
  smoothing: SmoothingState;
  speedCap: SpeedCapState;
  stops: StopsState;
  corners: CornersState;
  totals: TotalsState;
  coverage: CoverageState;
}

interface Snapshot {
  state: PipelineState;
  lengths: LogLengths;
}

export interface Pipeline extends FilterOutput {
  stretches: CoveredStretches;
}

export function newPipeline(): PipelineState {
  return {
    drives: newDrives(),
    holes: newHoles(),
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
 * Joins the stages that follow the outlier filter:
 *
 *     ─┬─ holes ── smoothing ── speed cap ── stops ─┬─ corners ── totals
 *      ├─ speedometer                               └─ coverage
 *      └─ drives, which it leaves out of the totals and the coverage
 */
export function pipeline(
  state: PipelineState,
  options: TrackerOptions,
  log: Log,
  onTakeBack: (timeMs: number) => void,
): Pipeline {
  const { mode, route } = options;
  const stretches = new CoveredStretches(state.coverage, log);
  const distance = cornersStage(state.corners, totalsStage(state.totals, log));
  const results = route ? both(distance, coverageStage(state.coverage, route, stretches)) : distance;
  const endLine = (): void => {
    results.finish();
    Object.assign(state.corners, newCorners());
    Object.assign(state.coverage, newCoverage());
    state.totals.last = null;
  };
  const withoutDrives: Stage = {
    push(sample) {
      if (!isLeftOut(state.drives, sample.timeMs))
        results.push(state.totals.last ? sample : { ...sample, link: "skip" });
      else if (state.totals.last) endLine();
    },
    finish: results.finish,
  };

  const context: DriveContext = {
    ownKmh: () => ownKmhOf(state.totals),
    stoppedSinceMs: () => (state.stops.stopped && !state.speedCap.speeding ? state.stops.arrival!.timeMs : null),
    takeBack(timeMs) {
      onTakeBack(timeMs);
      endLine();
      stretches.takeBack(timeMs);
      takeBackTotals(state.totals, log, timeMs);
    },
  };
  const cleaning = smoothingStage(
    state.smoothing,
    mode,
    speedCapStage(state.speedCap, mode, stopsStage(state.stops, withoutDrives)),
  );
  const holes = holesStage(state.holes, options, context.ownKmh, log.lists.holes, cleaning);
  const drives = drivesStage(state.drives, mode, context, log.lists.drives);
  const speedometer = speedometerStage(state.speedometer);

  return {
    stretches,
    push(sample, after) {
      drives.push(sample, after);
      holes.push(sample, after);
      speedometer.push(sample);
    },
    finish() {
      drives.finish();
      holes.finish();
    },
    openEndedHole(hole) {
      log.lists.holes.push({ ...hole, outcome: "openEnded", distanceM: 0 });
    },
    snapshot: (): Snapshot => ({ state: copyOf(state), lengths: log.lengths() }),
    restore(snapshot) {
      const earlier = snapshot as Snapshot;
      // The stages hold on to their state objects, so these are refilled and not replaced.
      for (const stage of Object.keys(state) as (keyof PipelineState)[])
        Object.assign(state[stage], earlier.state[stage]);
      log.shortenTo(earlier.lengths);
      stretches.reread();
    },
  };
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
