import { mergeSpans } from "../lakes";
import { TRACKER_VERSION } from "./limits";
import { type LiveState, newLive, readLive, updateLive } from "./live";
import type { Fix, Tracker, TrackerCheckpoint, TrackerOptions, TrackLog } from "./model";
import { newPipeline, pipeline, type PipelineState } from "./pipeline";
import { totalsOf } from "./stages/totals";
import { spanOf } from "./stages/covered-stretches";

interface TrackerState {
  stages: PipelineState;
  live: LiveState;
}

/** Starts a session, or resumes one from all of its checkpoints, in order. */
export function createTracker(options: TrackerOptions, checkpoints: readonly TrackerCheckpoint[] = []): Tracker {
  const foreign = checkpoints.find(({ trackerVersion }) => trackerVersion !== TRACKER_VERSION);
  if (foreign)
    throw new Error(`Tracker ${TRACKER_VERSION} cannot resume a checkpoint of tracker ${foreign.trackerVersion}.`);

  const newest = checkpoints[checkpoints.length - 1];
  const state = newest ? copyOf(newest.state as TrackerState) : { stages: newPipeline(), live: newLive() };
  const { stages, live } = state;
  const log = joined(checkpoints.map((checkpoint) => checkpoint.log));
  const { open } = stages.coverage;
  const covered = { spans: mergeSpans(open ? [...log.coverage, spanOf(open)] : log.coverage) };
  const input = pipeline(stages, options, log, covered);
  let saved = lengthsOf(log);

  return {
    log,
    push(fix) {
      if (!(fix.timeMs > (live.heardMs ?? -Infinity))) return;
      input.push(fix);
      updateLive(live, stages, options.mode, fix.timeMs);
    },
    read: (nowMs) => ({ ...readLive(live, stages, options, nowMs), covered: covered.spans }),
    checkpoint() {
      const part = {
        path: log.path.slice(saved.path),
        coverage: log.coverage.slice(saved.coverage),
        timeline: log.timeline.slice(saved.timeline),
      };
      saved = lengthsOf(log);
      return { trackerVersion: TRACKER_VERSION, timeMs: live.heardMs ?? 0, state: copyOf(state), log: part };
    },
    measure() {
      const ending = copyOf(stages);
      const whole = joined([log]);
      pipeline(ending, options, whole, { ...covered }).finish();
      const routeVersion = options.route?.lake.routeVersion ?? null;
      return { trackerVersion: TRACKER_VERSION, routeVersion, ...totalsOf(ending.totals), ...whole };
    },
  };
}

/** Measures a whole session. Of fixes with the same time, the first counts. */
export function measureFixes(fixes: readonly Fix[], options: TrackerOptions): ReturnType<Tracker["measure"]> {
  const tracker = createTracker(options);
  for (const fix of [...fixes].sort((a, b) => a.timeMs - b.timeMs)) tracker.push(fix);
  return tracker.measure();
}

function joined(logs: TrackLog[]): TrackLog {
  const all = <Entry>(lists: Entry[][]): Entry[] => ([] as Entry[]).concat(...lists);
  return {
    path: all(logs.map((log) => log.path)),
    coverage: all(logs.map((log) => log.coverage)),
    timeline: all(logs.map((log) => log.timeline)),
  };
}

function lengthsOf({ path, coverage, timeline }: TrackLog): Record<keyof TrackLog, number> {
  return { path: path.length, coverage: coverage.length, timeline: timeline.length };
}

function copyOf<Json>(value: Json): Json {
  return JSON.parse(JSON.stringify(value));
}
