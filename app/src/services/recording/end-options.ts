import type { Medal } from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import { carryTimes, firstCoveredTimes, type Progress, progressOf } from "@lake-trail/core/progress";
import {
  type EndSuggestion,
  type Fix,
  isUsable,
  type PathPoint,
  suggestEnd,
  totalsAt,
} from "@lake-trail/core/tracking";
import { drawnLines } from "./drawn-path";
import type { OpenSession } from "./open-session";

export interface EndPreview {
  distanceM: number;
  movingSeconds: number;
  progress: Progress;
  medals: Medal[];
  position: LatLon;
  /** The path that would be kept. */
  lines: LatLon[][];
}

export interface EndOptions {
  /** The first and the last fix. */
  fromMs: number;
  toMs: number;
  suggestion: EndSuggestion | null;
  lines: LatLon[][];
  /** Cheap enough for each move of a slider. Finish measures the cut exactly, which can differ by a few metres. */
  previewAt(timeMs: number): EndPreview;
}

/** How many of `length` times, which are in order, are at or before `timeMs`. */
function countUntil(length: number, timeAt: (index: number) => number, timeMs: number): number {
  let low = 0;
  for (let high = length; low < high;) {
    const middle = (low + high) >> 1;
    if (timeAt(middle) <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

function linesUntil(lines: PathPoint[][], timeMs: number, position: LatLon): LatLon[][] {
  return lines
    .filter((line) => line[0].timeMs < timeMs)
    .map((line) =>
      line[line.length - 1].timeMs <= timeMs ? line : [...line.filter((p) => p.timeMs < timeMs), position],
    );
}

/** The tracker keeps no path at a vehicle's speed, so the drive is drawn from the fixes themselves. */
function withDrive(path: readonly PathPoint[], fixes: readonly Fix[], boardedMs: number): PathPoint[] {
  const drive = fixes
    .filter((fix) => fix.timeMs > boardedMs && isUsable(fix))
    .map((fix, at, all) => ({ ...fix, startsLine: at > 0 && fix.segment !== all[at - 1].segment }));
  return [...path.filter((point) => point.timeMs <= boardedMs), ...drive];
}

/** What "End earlier" needs for the open session. Null if there is none, or nothing in it to cut. */
export async function endOptionsOf(session?: OpenSession): Promise<EndOptions | null> {
  if (!session) return null;
  const { pauses, before } = session;
  const track = await session.track();
  const fixes = await track.storedFixes(pauses);
  if (fixes.length < 2) return null;

  const measurement = track.tracker.measure();
  const { timeline, coverage, path } = measurement;
  const { route } = track.options;
  const stepTimes = carryTimes(firstCoveredTimes(route, coverage), route.lake, before.lake);
  for (const span of before.covered) stepTimes.fill(0, span.fromIndex, span.toIndex);
  stepTimes.sort();
  const suggestion = suggestEnd(measurement, fixes[fixes.length - 1].timeMs);
  const lines = drawnLines(suggestion?.reason === "vehicle" ? withDrive(path, fixes, suggestion.timeMs) : path);

  return {
    fromMs: fixes[0].timeMs,
    toMs: fixes[fixes.length - 1].timeMs,
    suggestion,
    lines,
    previewAt(timeMs) {
      const { distanceM, movingSeconds } = totalsAt(timeline, timeMs);
      const steps = countUntil(stepTimes.length, (at) => stepTimes[at], timeMs);
      const progress = progressOf(before.lake, [{ fromIndex: 0, toIndex: steps }]);
      const position = fixes[Math.max(0, countUntil(fixes.length, (at) => fixes[at].timeMs, timeMs) - 1)];
      const medals = session.newMedals(progress);
      return { distanceM, movingSeconds, progress, medals, position, lines: linesUntil(lines, timeMs, position) };
    },
  };
}
