import { medalsReached } from "@lake-trail/core/awards";
import { formatDuration } from "@lake-trail/core/calendar";
import { readTrack } from "@lake-trail/core/files";
import { BUNDLED_LAKES, type Lake, type LakeId, routeOf } from "@lake-trail/core/lakes";
import { missingStretches, progressOf } from "@lake-trail/core/progress";
import { createTracker, type Measurement, type Mode } from "@lake-trail/core/tracking";
import { OperatorError } from "../operator-error";
import { readUserFile } from "./read-file";
import { noteRows, printReport, type ReportRow } from "./report";

interface ReplayOptions {
  mode: Mode;
  lake?: LakeId;
  json?: boolean;
}

interface Replayed extends Measurement {
  file: string;
  fixCount: number;
  speedKmh: number;
  /** What the reader assumed or left out. */
  notes: string[];
}

const LISTED_MISSING_STRETCHES = 5;

async function measure(file: string, mode: Mode, lake?: Lake): Promise<Replayed> {
  const notes: string[] = [];
  const fixes = await readUserFile(file, (text) => readTrack(text, (note) => notes.push(note)));
  const tracker = createTracker({ mode, route: lake && routeOf(lake) });
  for (const fix of fixes) tracker.push(fix);
  const { speedKmh } = tracker.read(fixes[fixes.length - 1].timeMs);
  return { ...tracker.measure(), file, fixCount: fixes.length, speedKmh, notes };
}

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

function jsonLine({ file, distanceM, movingSeconds, speedKmh, coverage, notes }: Replayed, lake?: Lake): string {
  const figures = { file, distanceM: rounded(distanceM, 1), movingSeconds, speedKmh: rounded(speedKmh, 2) };
  if (!lake) return JSON.stringify({ ...figures, notes });
  const progress = progressOf(lake, coverage);
  const medals = medalsReached(lake.id, progress).length;
  return JSON.stringify({
    ...figures,
    coveredKm: rounded(progress.coveredKm, 3),
    completed: progress.completed,
    medals,
    notes,
  });
}

function tourRows(lake: Lake, { coverage }: Replayed): ReportRow[] {
  const progress = progressOf(lake, coverage);
  const missing = progress.completed ? [] : missingStretches(lake, coverage).slice(0, LISTED_MISSING_STRETCHES);
  return [
    [lake.name, `${progress.coveredKm.toFixed(2)} of ${lake.routeLengthKm} km, ${progress.percent} %`],
    ["Completed", progress.completed ? "yes" : `no, ${progress.neededKm.toFixed(2)} km to go`],
    ["Medals", String(medalsReached(lake.id, progress).length)],
    ...missing.map(({ fromTown, toTown, km }, index): ReportRow => [
      index === 0 ? "Missing" : "",
      `${fromTown === toTown ? fromTown : `${fromTown} – ${toTown}`}, ${km.toFixed(2)} km`,
    ]),
  ];
}

function reportRows(replayed: Replayed, lake?: Lake): ReportRow[] {
  const { fixCount, distanceM, movingSeconds, speedKmh } = replayed;
  return [
    ["Fixes", String(fixCount)],
    ["Distance", `${(distanceM / 1000).toFixed(2)} km`],
    ["Moving time", formatDuration(movingSeconds)],
    ["Average speed", `${(movingSeconds > 0 ? (distanceM / movingSeconds) * 3.6 : 0).toFixed(1)} km/h`],
    ["Last speed", `${speedKmh.toFixed(1)} km/h`],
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
