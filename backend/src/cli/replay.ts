import { medalsReached, tourStanding } from "@lake-trail/core/awards";
import { formatDuration } from "@lake-trail/core/calendar";
import { readTrack } from "@lake-trail/core/files";
import { BUNDLED_LAKES, type Lake, type LakeId, routeOf } from "@lake-trail/core/lakes";
import { missingStretches } from "@lake-trail/core/progress";
import {
  createTracker,
  type HoleCause,
  type HoleOutcome,
  type Measurement,
  type Mode,
  movingKmh,
  type TrackLog,
} from "@lake-trail/core/tracking";
import { OperatorError } from "../operator-error";
import { readUserFile } from "./read-file";
import { km, listRows, noteRows, printReport, type ReportRow } from "./report";

interface ReplayOptions {
  mode: Mode;
  lake?: LakeId;
  json?: boolean;
}

interface Replayed extends Omit<Measurement, keyof TrackLog>, TrackLog {
  file: string;
  fixCount: number;
  speedKmh: number;
  /** What the reader assumed or left out. */
  notes: string[];
}

const LISTED_MISSING_STRETCHES = 5;
const CAUSES: Record<HoleCause, string> = {
  silence: "no fixes",
  weak: "weak fixes",
  wild: "wild fixes",
  frozen: "a frozen position",
};
const OUTCOMES: Record<HoleOutcome, string> = {
  bridged: "bridged",
  tooLong: "lost, too long to bridge",
  tooFast: "lost, too fast to bridge",
  offRoute: "lost, not on the route",
  openEnded: "at a start or an end",
};

async function measure(file: string, mode: Mode, lake?: Lake): Promise<Replayed> {
  const notes: string[] = [];
  const fixes = await readUserFile(file, (text) => readTrack(text, (note) => notes.push(note)));
  const tracker = createTracker({ mode, route: lake && routeOf(lake) });
  for (const fix of fixes) tracker.push(fix);
  const { speedKmh } = tracker.read(fixes[fixes.length - 1].timeMs);
  return { ...tracker.measure(), file, fixCount: fixes.length, speedKmh, notes };
}

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

function jsonLine(replayed: Replayed, lake?: Lake): string {
  const { file, distanceM, movingSeconds, speedKmh, holes, drives, notes } = replayed;
  const figures = {
    file,
    distanceM: rounded(distanceM, 1),
    movingSeconds,
    speedKmh: rounded(speedKmh, 2),
    holes,
    drives,
  };
  if (!lake) return JSON.stringify({ ...figures, notes });
  const progress = tourStanding({ lake, measurements: [replayed] });
  const medals = medalsReached(lake.id, progress).length;
  return JSON.stringify({
    ...figures,
    coveredKm: rounded(progress.coveredKm, 3),
    completed: progress.completed,
    medals,
    notes,
  });
}

function tourRows(lake: Lake, replayed: Replayed): ReportRow[] {
  const progress = tourStanding({ lake, measurements: [replayed] });
  const missing = progress.completed ? [] : missingStretches(lake, progress.covered).slice(0, LISTED_MISSING_STRETCHES);
  return [
    [lake.name, `${progress.coveredKm.toFixed(2)} of ${lake.routeLengthKm} km, ${progress.percent} %`],
    ["Completed", progress.completed ? "yes" : `no, ${progress.neededKm.toFixed(2)} km to go`],
    ["Medals", String(medalsReached(lake.id, progress).length)],
    ...listRows(
      "Missing",
      missing.map(({ towns, metres }) => `${towns.join(" – ")}, ${km(metres)}`),
    ),
  ];
}

function leftOutRows({ holes, drives }: Replayed): ReportRow[] {
  const lasted = ({ fromMs, toMs }: { fromMs: number; toMs: number }): string =>
    formatDuration(Math.round((toMs - fromMs) / 1000));
  return [
    ...holes.map((hole): ReportRow => {
      const length = hole.outcome === "openEnded" ? "" : `${km(hole.distanceM)} `;
      return ["Hole", `${lasted(hole)} of ${CAUSES[hole.cause]}, ${length}${OUTCOMES[hole.outcome]}`];
    }),
    ...drives.map((drive): ReportRow => [
      "Drive",
      `${lasted(drive)}, ${km(drive.distanceM)} ${drive.certain ? "left out" : "kept, in doubt"}`,
    ]),
  ];
}

function reportRows(replayed: Replayed, lake?: Lake): ReportRow[] {
  const { fixCount, distanceM, movingSeconds, speedKmh } = replayed;
  return [
    ["Fixes", String(fixCount)],
    ["Distance", km(distanceM)],
    ["Moving time", formatDuration(movingSeconds)],
    ["Average speed", `${movingKmh(replayed).toFixed(1)} km/h`],
    ["Last speed", `${speedKmh.toFixed(1)} km/h`],
    ...leftOutRows(replayed),
    ...(lake ? tourRows(lake, replayed) : []),
    ...noteRows(replayed.notes),
  ];
}

/** A bad file is reported and fails the command, but does not keep the others from being measured. */
export async function replay(files: string[], options: ReplayOptions): Promise<void> {
  // A reader such as `head` may close the pipe before the last file.
  process.stdout.on("error", (error: NodeJS.ErrnoException) => process.exit(error.code === "EPIPE" ? 0 : 1));
  const lake = options.lake && BUNDLED_LAKES[options.lake];
  for (const file of files) {
    try {
      const replayed = await measure(file, options.mode, lake);
      if (options.json) console.log(jsonLine(replayed, lake));
      else printReport(file, reportRows(replayed, lake));
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      console.error(error.message);
      process.exitCode = 1;
    }
  }
}
