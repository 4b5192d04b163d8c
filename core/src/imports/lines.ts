import { FileError, isXml, readGpx, refuseEmpty } from "../files";
import { type LatLon, metresBetween, pointBetween } from "../geo";
import { isJson, readGeoJson } from "./geojson";

/** Closer points add only a recording's jitter to a line. */
const MIN_SPACING_M = 5;

function thinned(line: LatLon[]): LatLon[] {
  const kept = [line[0]];
  for (const point of line) if (metresBetween(kept[kept.length - 1], point) >= MIN_SPACING_M) kept.push(point);
  return kept;
}

function linesIn(text: string): LatLon[][] {
  if (isXml(text)) return readGpx(text, ({ lat, lon }) => ({ lat, lon }));
  if (isJson(text)) return readGeoJson(text).flatMap((feature) => feature.lines);
  throw new FileError("it is neither GPX nor GeoJSON.");
}

/** The lines of a GPX or GeoJSON file, in its order. Times play no part. */
export function readLines(text: string): LatLon[][] {
  refuseEmpty(text);
  const lines = linesIn(text)
    .map(thinned)
    .filter((line) => line.length > 1);
  if (lines.length === 0) throw new FileError("it holds no line, only single points or nothing.");
  return lines;
}

export function lengthOfLine(line: readonly LatLon[]): number {
  return line.reduce((metres, point, index) => metres + (index && metresBetween(line[index - 1], point)), 0);
}

/** The same line, with points added so that no leg is longer than `legM`. */
export function withShortLegs(line: readonly LatLon[], legM: number): LatLon[] {
  return line.flatMap((point, index) => {
    const next = line[index + 1];
    const parts = next ? Math.max(1, Math.ceil(metresBetween(point, next) / legM)) : 1;
    return Array.from({ length: parts }, (_, part) => (part === 0 ? point : pointBetween(point, next, part / parts)));
  });
}

/** For messages: a length, and a position to paste into a map. */
export const kilometres = (metres: number): string => `${(metres / 1000).toFixed(metres < 10_000 ? 2 : 1)} km`;
export const coordinates = ({ lat, lon }: LatLon): string => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
