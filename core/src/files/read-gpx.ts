import { SaxesParser } from "saxes";
import type { LatLon } from "../geo";
import { FileError, located } from "./file-error";
import { plainWord, readPosition } from "./values";

/** Its fields are as the file spells them, and "" where it has none. */
interface GpxPoint extends LatLon {
  time: string;
  accuracy: string;
  speed: string;
}

type Field = "time" | "accuracy" | "speed";

/** GPX has no element for accuracy in metres, so each app names its own extension. `hdop` is not a length. */
const FIELDS = new Map<string, Field>([
  ["time", "time"],
  ["speed", "speed"],
  ["accuracy", "accuracy"],
  ["accuracyhorizontal", "accuracy"],
  ["horizontalaccuracy", "accuracy"],
  ["hacc", "accuracy"],
]);

function pointAt(lat: string, lon: string): GpxPoint {
  const position = readPosition(lat.trim(), lon.trim());
  return { lat: position.lat, lon: position.lon, time: "", accuracy: "", speed: "" };
}

export function isXml(text: string): boolean {
  return /^\s*</.test(text);
}

/**
 * Reads the segments of all tracks or, in a file that has none, its routes. It streams, since a document tree of a
 * large file takes ten times as long to build. A `FileError` from `readPoint` gets the point's line number.
 */
export function readGpx<Point>(text: string, readPoint: (point: GpxPoint) => Point): Point[][] {
  const start = text.indexOf("<");
  const parser = new SaxesParser();
  const tracks: Point[][] = [[]];
  const routes: Point[][] = [[]];
  const localNames = new Map<string, string>();
  let [depth, pointDepth] = [0, 0];
  let point: GpxPoint | null = null;
  let field: Field | undefined;
  /** Garmin's planners keep the road to the next route point inside that point, as `rpt` elements. */
  const onward: GpxPoint[] = [];

  const localName = (name: string): string => {
    if (!localNames.has(name)) localNames.set(name, plainWord(name.slice(name.indexOf(":") + 1)));
    return localNames.get(name) ?? name;
  };
  const addText = (content: string): void => {
    if (point && field) point[field] += content.trim();
  };

  parser.on("error", (error) => {
    throw new FileError(`the XML is damaged or cut short: ${error.message.replace(/^[\d:]+ /, "").slice(0, 80)}`);
  });
  parser.on("text", addText);
  parser.on("cdata", addText);
  parser.on("opentag", ({ name: fullName, attributes: { lat = "", lon = "" } }) => {
    const name = localName(fullName);
    if (++depth === 1 && name !== "gpx") throw new FileError("the file is XML, but not GPX. Export it as GPX.");
    if (point && name === "rpt") onward.push(pointAt(lat, lon));
    else if (point) {
      field = FIELDS.get(name);
      if (field && point[field] !== "") field = undefined;
    } else if (name === "trkpt" || name === "rtept") {
      point = pointAt(lat, lon);
      pointDepth = depth;
    } else if (name === "trk" || name === "trkseg") tracks.push([]);
    else if (name === "rte") routes.push([]);
  });
  parser.on("closetag", ({ name }) => {
    field = undefined;
    if (depth-- !== pointDepth || !point) return;
    const lines = localName(name) === "trkpt" ? tracks : routes;
    for (const each of [point, ...onward.splice(0)]) lines[lines.length - 1].push(readPoint(each));
    point = null;
  });

  try {
    parser.write(text.slice(start)).close();
  } catch (error) {
    throw located(error, `line ${parser.line + text.slice(0, start).split("\n").length - 1}`);
  }
  const hasPoints = (line: Point[]): boolean => line.length > 0;
  const lines = (tracks.some(hasPoints) ? tracks : routes).filter(hasPoints);
  if (lines.length === 0) throw new FileError("the GPX file has no track points.", "empty");
  return lines;
}
