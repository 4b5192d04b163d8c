import simplify from "simplify-js";
import { type LatLon, METRES_PER_DEGREE, metresPerLonAt } from "./sphere";

/** The algorithm is quadratic on a zigzag, so a long line is taken in parts. */
const POINTS_PER_PART = 2000;

/** Keeps the ends, and the points without which the line would move by more than the tolerance. */
export function simplifyLine<Point extends LatLon>(line: readonly Point[], toleranceM: number): Point[] {
  if (line.length === 0) return [];
  const metresPerLon = metresPerLonAt(line[0].lat);
  const flat = line.map((point) => ({ x: point.lon * metresPerLon, y: point.lat * METRES_PER_DEGREE, point }));
  const kept = [line[0]];
  for (let from = 0; from < flat.length - 1; from += POINTS_PER_PART) {
    const part = simplify(flat.slice(from, from + POINTS_PER_PART + 1), toleranceM, true) as typeof flat;
    for (const { point } of part.slice(1)) kept.push(point);
  }
  return kept;
}
