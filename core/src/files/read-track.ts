import type { LatLon } from "../geo";
import type { Fix } from "../tracking";
import { FileError } from "./file-error";
import { isXml, readGpx } from "./read-gpx";
import { type Column, POSITION_COLUMNS, readTable } from "./table";
import { readTime } from "./times";
import { isAbsent, readOptionalNumber, readPosition } from "./values";

/** Most files carry no accuracy; this is a phone's under open sky. */
const ASSUMED_ACCURACY_M = 5;

const COLUMNS = {
  time: {
    names: ["t_ms", "time_ms", "timestamp_ms", "timestamp", "date_time", "time", "time_utc", "t", "időpont", "idő"],
    required: true,
  },
  milliseconds: { names: ["t_ms", "time_ms", "timestamp_ms"] },
  ...POSITION_COLUMNS,
  accuracy: {
    names: [
      "accuracy_m",
      "accuracy",
      "horizontal_accuracy",
      "horizontal_accuracy_m",
      "h_acc",
      "acc",
      "pontosság",
      "pontosság_m",
    ],
  },
  speed: { names: ["speed_mps", "speed_m_s", "speed"] },
  segment: { names: ["segment", "segment_id", "szakasz"] },
} satisfies Record<string, Column>;

function fixAt({ lat, lon }: LatLon, timeMs: number, written: { accuracy: string; speed: string }): Fix {
  const accuracyM = readOptionalNumber(written.accuracy, "accuracy") ?? ASSUMED_ACCURACY_M;
  return { lat, lon, timeMs, accuracyM, speedMps: readOptionalNumber(written.speed, "speed"), segment: 0 };
}

function readGpxFixes(text: string): Fix[] {
  const segments = readGpx(text, (point) => fixAt(point, point.time === "" ? NaN : readTime(point.time), point));
  segments.forEach((fixes, segment) => fixes.forEach((fix) => (fix.segment = segment)));
  return segments.flat();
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

function readCsvFixes(text: string): Fix[] {
  const fixes: Fix[] = [];
  const segments = new Map<string, number>();
  let segment = 0;
  readTable(text, COLUMNS, (row) => {
    if (!isAbsent(row.segment)) segments.set(row.segment, (segment = segments.get(row.segment) ?? segments.size));
    // Loggers go on writing rows while they have no position.
    if (isAbsent(row.lat) && isAbsent(row.lon) && row.time !== "") return;
    refuseDoubtfulAccuracy(row);
    const timeMs = isAbsent(row.time) ? NaN : readTime(row.time, row.milliseconds !== "");
    const fix = fixAt(readPosition(row.lat, row.lon), timeMs, row);
    fix.segment = segment;
    fixes.push(fix);
  });
  return fixes;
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

/** The fixes of a GPX or CSV recording, in time order. Throws a `FileError` that names the cause. */
export function readTrack(text: string): Fix[] {
  const fixes = isXml(text) ? readGpxFixes(text) : readCsvFixes(text);
  if (fixes.length === 0) throw new FileError("the file has a header but no positions.", "empty");
  refuseTimeless(fixes);
  return fixes.sort((a, b) => a.timeMs - b.timeMs);
}
