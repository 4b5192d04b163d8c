import { FileError, isXml, readGpx, refuseEmpty, refuseOver, unplacedNote } from "../files";
import { type LatLon, metresBetween, pointBetween } from "../geo";
import { isJson, readGeoJson } from "./geojson";

/** Closer points add only a recording's jitter to a line. */
const MIN_SPACING_M = 5;
/** At that spacing these are over 2,500 km, which no route with all its other ways comes near. */
const MAX_SPACED_POINTS = 500_000;

function thinned(line: LatLon[]): LatLon[] {
  const kept = [line[0]];
  for (const point of line) if (metresBetween(kept[kept.length - 1], point) >= MIN_SPACING_M) kept.push(point);
  return kept;
}

/** The lines of a GPX or GeoJSON file, in its order. Times play no part. `note` is told what was left out. */
export function readLines(text: string, note?: (sentence: string) => void): LatLon[][] {
  refuseEmpty(text);
  const lines: LatLon[][] = [];
  let [pointCount, unplaced] = [0, 0];
  const add = (part: { lines: LatLon[][]; unplaced: number }): void => {
    unplaced += part.unplaced;
    for (const line of part.lines) {
      const spaced = thinned(line);
      if (spaced.length < 2) continue;
      refuseOver(MAX_SPACED_POINTS, (pointCount += spaced.length), `points over ${MIN_SPACING_M} m apart`);
      lines.push(spaced);
    }
  };
  if (isXml(text)) add(readGpx(text, (position) => position));
  else if (isJson(text)) readGeoJson(text, add);
  else throw new FileError("it is neither GPX nor GeoJSON.");
  if (unplaced > 0) note?.(unplacedNote(unplaced));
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
