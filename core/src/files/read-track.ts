import type { LatLon } from "../geo";
import type { Fix } from "../tracking";
import { FileError } from "./file-error";
import { ACCURACY, SPEED, TIME } from "./labels";
import { MAX_POINTS, MAX_SEGMENTS, refuseOver } from "./limits";
import { isXml, readGpx } from "./read-gpx";
import { type Column, POSITION_COLUMNS, readTable } from "./table";
import { readTime } from "./times";
import { isAbsent, readOptionalPosition, readOptionalQuantity, unplacedNote } from "./values";

/** Most files carry no accuracy; this is a phone's under open sky. */
const ASSUMED_ACCURACY_M = 5;
/** With latitude and longitude swapped, it is a stretch of the Arabian desert. */
const HUNGARY = { south: 45.7, north: 48.6, west: 16.1, east: 22.9 };

const COLUMNS = {
  time: { ...TIME, required: true },
  ...POSITION_COLUMNS,
  accuracy: ACCURACY,
  speed: SPEED,
  segment: { names: ["segment", "segment_id", "szakasz"] },
} satisfies Record<string, Column>;

type Field = "time" | "accuracy" | "speed";

interface WrittenTrack {
  /** A missing time is NaN, and a missing accuracy null. */
  fixes: Fix[];
  /** How many points were left out for having no position. */
  unplaced: number;
}

function fixAt({ lat, lon }: LatLon, written: Record<Field, string>, scales: Partial<Record<Field, number>>): Fix {
  return {
    lat,
    lon,
    timeMs: isAbsent(written.time) ? NaN : readTime(written.time, scales.time),
    accuracyM: readOptionalQuantity(written.accuracy, "accuracy", ACCURACY.units, scales.accuracy),
    speedMps: readOptionalQuantity(written.speed, "speed", SPEED.units, scales.speed),
    segment: 0,
  };
}

function readGpxTrack(text: string): WrittenTrack {
  const { lines, unplaced } = readGpx(text, (position, point) => fixAt(position, point, point.scales));
  lines.forEach((fixes, segment) => fixes.forEach((fix) => (fix.segment = segment)));
  return { fixes: lines.flat(), unplaced };
}

/** Beside latitudes with a decimal point, "1,250" could be a good fix or a useless one. */
function refuseDoubtfulAccuracy({ accuracy, lat }: { accuracy: string; lat: string }): void {
  const mark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(accuracy)?.[1];
  if (mark && lat.includes(mark === "," ? "." : ",")) {
    throw new FileError(
      `the accuracy "${accuracy}" is ambiguous. Save the file without thousands separators.`,
      "number",
    );
  }
}

function readCsvTrack(text: string): WrittenTrack {
  const fixes: Fix[] = [];
  const segments = new Map<string, number>();
  let [segment, unplaced] = [0, 0];
  readTable(text, COLUMNS, (row, scales) => {
    if (!isAbsent(row.segment)) segments.set(row.segment, (segment = segments.get(row.segment) ?? segments.size));
    refuseOver(MAX_SEGMENTS, segments.size, "segments");
    const position = readOptionalPosition(row.lat, row.lon);
    if (!position) return void unplaced++;
    refuseDoubtfulAccuracy(row);
    const fix = fixAt(position, row, scales);
    fix.segment = segment;
    refuseOver(MAX_POINTS, fixes.push(fix), "points");
  });
  return { fixes, unplaced };
}

function refuseTimeless(fixes: Fix[]): void {
  const timeless = fixes.filter((fix) => Number.isNaN(fix.timeMs));
  if (timeless.length === fixes.length) {
    throw new FileError("its points have no times, so it is a planned route and not a recording.", "time");
  }
  if (timeless.length > 0) {
    const first = fixes.indexOf(timeless[0]) + 1;
    throw new FileError(
      `the time is missing at ${timeless.length} of its ${fixes.length} points, first at point ${first}.`,
      "time",
    );
  }
  if (fixes.length > 1 && fixes.every((fix) => fix.timeMs === fixes[0].timeMs)) {
    throw new FileError("all its points have the same time, so no speed can be worked out.", "time");
  }
}

/** Measured as they stand, swapped positions would give a distance that looks right and is not. */
function refuseSwapped(fixes: Fix[]): void {
  const { south, north, west, east } = HUNGARY;
  const swapped = fixes.filter(({ lat, lon }) => lon >= south && lon <= north && lat >= west && lat <= east);
  if (swapped.length <= fixes.length / 2) return;
  throw new FileError(
    `its latitudes and longitudes are swapped: latitude ${swapped[0].lat}, longitude ${swapped[0].lon} is in Arabia. ` +
      "Exchange their names.",
    "number",
  );
}

/**
 * The fixes of a GPX or CSV recording, in time order. `note` is told, in a sentence each, what was assumed or left out.
 * Throws a `FileError` that names the cause.
 */
export function readTrack(text: string, note?: (sentence: string) => void): Fix[] {
  const { fixes, unplaced } = isXml(text) ? readGpxTrack(text) : readCsvTrack(text);
  if (fixes.length === 0) throw new FileError("the file has a header but no positions.", "empty");
  refuseTimeless(fixes);
  refuseSwapped(fixes);

  const assumed = fixes.filter((fix) => fix.accuracyM === null);
  for (const fix of assumed) fix.accuracyM = ASSUMED_ACCURACY_M;
  if (assumed.length > 0) {
    note?.(`No accuracy found for ${assumed.length} of ${fixes.length} fixes: ${ASSUMED_ACCURACY_M} m assumed.`);
  }
  if (unplaced > 0) note?.(unplacedNote(unplaced));
  return fixes.sort((a, b) => a.timeMs - b.timeMs);
}
