import type { Medal } from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import type { Progress } from "@lake-trail/core/progress";
import {
  countUntil,
  type CoveredStretch,
  drawnLines,
  distanceIfCycled,
  type EndSuggestion,
  firstSteps,
  type Fix,
  isUsable,
  type PathPoint,
  suggestEnd,
  type Totals,
  totalsAt,
} from "@lake-trail/core/tracking";
import type { Lines } from "@/atoms/recording";
import { cutTimeOf } from "./live-track";
import type { OpenSession } from "./open-session";

/** A cut that takes off less than this is not worth urging. */
const WORTH_CUTTING_M = 100;

interface EndPreview {
  distanceM: number;
  movingSeconds: number;
  progress: Progress;
  medals: Medal[];
  position: LatLon;
  /** The path that would be kept. */
  lines: Lines;
}

export interface EndOptions {
  /** The first and the last fix. */
  fromMs: number;
  toMs: number;
  /** `leftOut`: the session ends in a drive that counts for nothing as it is. */
  suggestion: { timeMs: number; reason: EndSuggestion["reason"] | "leftOut" } | null;
  /** Null unless a drive is left out. */
  totalsWithoutDrives: Totals | null;
  /** What it measures by bike. Null unless that is clearly more. */
  cycledM: number | null;
  /** The whole way, with the drive that ends it. */
  lines: Lines;
  /** Cheap enough for each move of a slider. Finish measures the cut exactly, which can differ by a few metres. */
  previewAt(timeMs: number): EndPreview;
}

function coverageUntil(coverage: readonly CoveredStretch[], timeMs: number): CoveredStretch[] {
  return coverage.flatMap((stretch) => {
    const { fromIndex, toIndex, fromMs, toMs } = stretch;
    if (Math.max(fromMs, toMs) <= timeMs) return stretch;
    const steps = Math.floor(((toIndex - fromIndex) * (timeMs - Math.min(fromMs, toMs))) / Math.abs(toMs - fromMs));
    return steps > 0 ? firstSteps(stretch, steps) : [];
  });
}

function linesUntil(lines: PathPoint[][], timeMs: number, { lat, lon }: LatLon): Lines {
  return lines
    .filter((line) => line[0].timeMs < timeMs)
    .map((line) =>
      line[line.length - 1].timeMs <= timeMs
        ? line
        : [...line.filter((point) => point.timeMs < timeMs), { lat, lon, bridged: line[1].bridged }],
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
  const { pauses } = session;
  const track = await session.track();
  const fixes = await track.storedFixes(pauses);
  if (fixes.length < 2) return null;

  const measurement = track.tracker.measure();
  const { timeline, coverage, path } = measurement;
  const toMs = fixes[fixes.length - 1].timeMs;
  const end = suggestEnd(measurement, toMs);
  const endsInDrive = end?.reason === "vehicle";
  const isLeftOut = endsInDrive && measurement.distanceM - totalsAt(timeline, end.timeMs).distanceM < WORTH_CUTTING_M;
  const counted = drawnLines(path);

  return {
    fromMs: fixes[0].timeMs,
    toMs,
    suggestion: isLeftOut ? { ...end, reason: "leftOut" } : end,
    totalsWithoutDrives: measurement.drives.some((drive) => drive.certain) ? totalsAt(timeline, toMs) : null,
    cycledM: distanceIfCycled(fixes, track.options, measurement.distanceM),
    lines: endsInDrive ? drawnLines(withDrive(path, fixes, end.timeMs)) : counted,
    previewAt(chosenMs) {
      const timeMs = cutTimeOf(measurement, chosenMs);
      const { distanceM, movingSeconds } = totalsAt(timeline, timeMs);
      const { progress, medals } = session.tourWith(coverageUntil(coverage, timeMs), track.options.route.lake);
      const position = fixes[Math.max(0, countUntil(fixes, timeMs) - 1)];
      return { distanceM, movingSeconds, progress, medals, position, lines: linesUntil(counted, timeMs, position) };
    },
  };
}
