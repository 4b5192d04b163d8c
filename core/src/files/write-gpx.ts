import type { Lake } from "../lakes";
import type { Fix, Mode } from "../tracking";

const EXTENSION_NAMESPACE = "urn:lake-trail-tracker:gpx:1";
/** The names that sports apps know. */
const TRACK_TYPES: Record<Mode, string> = { walk: "walking", run: "running", bike: "cycling" };
/** XML 1.0 cannot hold these, even escaped. */
const NOT_XML = /[^\t\n\r\u{20}-\u{D7FF}\u{E000}-\u{FFFD}\u{10000}-\u{10FFFF}]/gu;
/** The tracker refuses it as it does an unknown accuracy, while a missing one would be read as good. */
const UNKNOWN_ACCURACY_M = 0;

function escaped(text: string): string {
  return text.replace(NOT_XML, "").replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Every digit, so that the fixes read back unchanged; GPX allows no exponent. */
function decimal(value: number): string {
  return String(value).includes("e") ? value.toFixed(12) : String(value);
}

function pointXml({ lat, lon, timeMs, accuracyM, speedMps, mocked }: Fix & { mocked?: boolean }): string {
  const accuracy = accuracyM !== null && Number.isFinite(accuracyM) ? accuracyM : UNKNOWN_ACCURACY_M;
  const speed = speedMps !== null && Number.isFinite(speedMps) ? `<lt:speed>${decimal(speedMps)}</lt:speed>` : "";
  const mark = mocked ? "<lt:mocked>true</lt:mocked>" : "";
  return (
    `      <trkpt lat="${decimal(lat)}" lon="${decimal(lon)}"><time>${new Date(timeMs).toISOString()}</time>` +
    `<extensions><lt:accuracy>${decimal(accuracy)}</lt:accuracy>${speed}${mark}</extensions></trkpt>`
  );
}

function gpxDocument(name: string, detailXml: string, pointsXml: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Lake Trail Tracker" xmlns="http://www.topografix.com/GPX/1/1" xmlns:lt="${EXTENSION_NAMESPACE}">
  <trk>
    <name>${escaped(name)}</name>
    ${detailXml}
    <trkseg>
${pointsXml.join("\n")}
    </trkseg>
  </trk>
</gpx>
`;
}

/** A GPX 1.1 track of fixes in any order, with a new track segment wherever their `segment` changes. */
export function writeGpx({ name, mode, fixes }: { name: string; mode: Mode; fixes: readonly Fix[] }): string {
  const inOrder = [...fixes].sort((a, b) => a.timeMs - b.timeMs);
  const points = inOrder.map((fix, index) =>
    index > 0 && fix.segment !== inOrder[index - 1].segment
      ? `    </trkseg>\n    <trkseg>\n${pointXml(fix)}`
      : pointXml(fix),
  );
  return gpxDocument(name, `<type>${TRACK_TYPES[mode]}</type>`, points);
}

/**
 * A lake's circuit as one closed track, with the credit that its licence asks for. More watches and bike computers read a
 * track than a GPX route, and none plans a way of its own between a track's points.
 */
export function writeRouteGpx({ waypoints, credits }: Lake, name: string): string {
  const ring = [...waypoints, waypoints[0]];
  const points = ring.map(({ lat, lon }) => `      <trkpt lat="${decimal(lat)}" lon="${decimal(lon)}"/>`);
  return gpxDocument(name, `<src>${escaped(credits.route)}</src>`, points);
}
