import simplify from "simplify-js";
import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "./sphere";

/** Keeps the ends, and the points without which the line would move by more than the tolerance. */
export function simplifyLine<Point extends LatLon>(line: readonly Point[], toleranceM: number): Point[] {
  if (line.length === 0) return [];
  const metresPerLon = METRES_PER_DEGREE * Math.cos(line[0].lat * RADIANS_PER_DEGREE);
  const flat = line.map((point) => ({ x: point.lon * metresPerLon, y: point.lat * METRES_PER_DEGREE, point }));
  return (simplify(flat, toleranceM, true) as typeof flat).map(({ point }) => point);
}
