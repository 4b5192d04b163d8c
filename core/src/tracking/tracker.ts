import { vertexAt } from "../lakes";
import { TRACKER_VERSION } from "./limits";
import { type LiveState, newLive, readLive, updateLive } from "./live";
import { copyOf, Log } from "./log";
import type { Drive, Fix, Hole, Mode, Tracker, TrackerCheckpoint, TrackerOptions } from "./model";
import { newPipeline, type Pipeline, pipeline, type PipelineState } from "./pipeline";
import { newOutlierFilter, outlierFilterStage, type OutlierFilterState } from "./stages/outlier-filter";
import type { Stage } from "./stages/sample";
import { totalsOf } from "./stages/totals";

interface TrackerState {
  filter: OutlierFilterState;
  stages: PipelineState;
  live: LiveState;
}

/** Starts a session, or resumes one from all of its checkpoints, in order. */
export function createTracker(options: TrackerOptions, checkpoints: readonly TrackerCheckpoint[] = []): Tracker {
  const foreign = checkpoints.find(({ trackerVersion }) => trackerVersion !== TRACKER_VERSION);
  if (foreign)
    throw new Error(`Tracker ${TRACKER_VERSION} cannot resume a checkpoint of tracker ${foreign.trackerVersion}.`);

  const newest = checkpoints[checkpoints.length - 1];
  const state: TrackerState = newest
    ? copyOf(newest.state as TrackerState)
    : { filter: newOutlierFilter(), stages: newPipeline(), live: newLive() };
  const { filter, stages, live } = state;
  const log = new Log(checkpoints);
  const { input, stretches } = connect(state, options, log);

  return {
    log: log.lists,
    push(fix) {
      if (!(fix.timeMs > (live.heardMs ?? -Infinity))) return;
      input.push(fix);
      updateLive(live, stages, options.mode, fix.timeMs);
    },
    read: (nowMs) => ({
      ...readLive(live, stages, options, nowMs),
      covered: stretches.seen,
      bridged: stretches.bridged,
    }),
    lastSnap() {
      const { way, snapped } = stages.coverage;
      return way ? vertexAt(options.route!, way.snaps[0].index) : (snapped ?? undefined);
    },
    checkpoint: () => ({
      trackerVersion: TRACKER_VERSION,
      timeMs: live.heardMs ?? 0,
      state: copyOf(state),
      ...log.nextPart(),
    }),
    measure() {
      const ending = copyOf({ filter, stages });
      const whole = log.copy();
      connect(ending, options, whole).input.finish();
      const { holes, drives } = whole.lists;
      return {
        trackerVersion: TRACKER_VERSION,
        routeVersion: options.route?.lake.routeVersion ?? null,
        ...totalsOf(ending.stages.totals),
        ...whole.lists,
        holes: outside(drives, holes),
      };
    },
  };
}

function connect(
  { filter, stages }: Pick<TrackerState, "filter" | "stages">,
  options: TrackerOptions,
  log: Log,
): { input: Stage<Fix> } & Pick<Pipeline, "stretches"> {
  const output = pipeline(stages, options, log, (timeMs) => {
    // A snapshot from after this time would bring back what a drive has just taken.
    filter.doubts = filter.doubts.filter(({ line }) => line.last.timeMs <= timeMs);
  });
  return { input: outlierFilterStage(filter, options.mode, output), stretches: output.stretches };
}

/** A hole within a drive that was left out has neither earned nor cost anything. */
function outside(drives: Drive[], holes: Hole[]): Hole[] {
  return holes.filter(
    (hole) => !drives.some(({ certain, fromMs, toMs }) => certain && hole.toMs > fromMs && hole.toMs <= toMs),
  );
}

function inTimeOrder(fixes: readonly Fix[]): Fix[] {
  return [...fixes].sort((a, b) => a.timeMs - b.timeMs);
}

/** Measures a whole session. Of fixes with the same time, the first counts. */
export function measureFixes(fixes: readonly Fix[], options: TrackerOptions): ReturnType<Tracker["measure"]> {
  const tracker = createTracker(options);
  for (const fix of inTimeOrder(fixes)) tracker.push(fix);
  return tracker.measure();
}

/** The fixes that the tracker trusts, in time order. Their `segment` also rises at each jump that stayed. */
export function trustedFixes(fixes: readonly Fix[], mode: Mode): Fix[] {
  const byTime = new Map(
    inTimeOrder(fixes)
      .reverse()
      .map((fix) => [fix.timeMs, fix]),
  );
  const trusted: Fix[] = [];
  const filter = outlierFilterStage(newOutlierFilter(), mode, {
    push({ timeMs, lat, lon, errorM, link }) {
      // A receiver that warms up moves its first position, which replaces those since.
      while (trusted.length && trusted[trusted.length - 1].timeMs >= timeMs) trusted.pop();
      const segment = (trusted.at(-1)?.segment ?? -1) + (link === "skip" ? 1 : 0);
      trusted.push({ timeMs, lat, lon, accuracyM: errorM, speedMps: byTime.get(timeMs)!.speedMps, segment });
    },
    finish() {},
    openEndedHole() {},
    snapshot: () => trusted.length,
    restore: (length) => void trusted.splice(length as number),
  });
  for (const fix of [...byTime.values()].reverse()) filter.push(fix);
  filter.finish();
  return trusted;
}
