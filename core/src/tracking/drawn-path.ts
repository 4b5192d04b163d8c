import { type LatLon, metresBetween, roundedPoint, simplifyLine } from "../geo";
import type { PathPoint } from "./model";

/** A point of a path on the map. `bridged` says that the line to it crosses a hole. */
export type LinePoint = LatLon & Pick<PathPoint, "bridged">;

/** A map rebuilds a whole line at each change, and long ones have crashed it. */
const DRAWN_POINTS_LIMIT = 2000;
/** The tail is redrawn at each fix. At this length it becomes a piece, which is not. */
const TAIL_POINTS = 60;
/** Leaves room for the tail, with the point that joins it to the last piece and the live position. */
const PIECES_BUDGET = DRAWN_POINTS_LIMIT - TAIL_POINTS - 2;
/** Thinning aims well below the budget, so that it is seldom needed. */
const THINNED_BUDGET = PIECES_BUDGET * 0.7;
/** Each piece is a view of its own on the map. */
const MAX_NEW_PIECES = 40;
/** Less than a GPS can tell. */
const FINEST_TOLERANCE_M = 2;

const pointsIn = (lines: readonly PathPoint[][]): number => lines.reduce((sum, line) => sum + line.length, 0);

/** Whether a line crosses a hole. Its first point belongs to the line before, so the second tells. */
export function isBridged(line: readonly LinePoint[]): boolean {
  return line[1]?.bridged === true;
}

/** Splits at pauses and skips, and where a bridge begins or ends. A line of one point is left out. */
function linesOf(path: readonly PathPoint[]): PathPoint[][] {
  const lines: PathPoint[][] = [];
  for (const point of path) {
    const line = lines.at(-1);
    if (!line || point.startsLine) lines.push([point]);
    else if (line.length > 1 && line[1].bridged !== point.bridged) lines.push([line[line.length - 1], point]);
    else line.push(point);
  }
  return lines.filter((line) => line.length > 1);
}

/** Simplifies ever more coarsely, and leaves out lines shorter than the tolerance, until they fit. */
function thinned(lines: PathPoint[][], budget: number): PathPoint[][] {
  let result = lines.map((line) => simplifyInParts(line));
  for (let toleranceM = FINEST_TOLERANCE_M * 1.5; pointsIn(result) > budget; toleranceM *= 1.5) {
    result = result
      .map((line) => simplifyLine(line, toleranceM))
      .filter((line) => line.length > 2 || metresBetween(line[0], line[1]) > toleranceM);
  }
  return result;
}

/** In short parts, which keeps the time in step with the length of the line. */
function simplifyInParts(line: PathPoint[]): PathPoint[] {
  const kept = [line[0]];
  for (let from = 0; from < line.length - 1; from += TAIL_POINTS) {
    kept.push(...simplifyLine(line.slice(from, from + TAIL_POINTS + 1), FINEST_TOLERANCE_M).slice(1));
  }
  return kept;
}

/** A whole path as lines that a map can draw. */
export function drawnLines(path: readonly PathPoint[]): PathPoint[][] {
  return thinned(linesOf(path), DRAWN_POINTS_LIMIT);
}

export function storedLines(path: readonly PathPoint[]): LinePoint[][] {
  return drawnLines(path).map((line) => line.map((point) => ({ ...roundedPoint(point), bridged: point.bridged })));
}

/** The tracker's path as it changes: simplified pieces that seldom do, and a short tail that is never a bridge. */
export class GrowingPath {
  pieces: PathPoint[][] = [];
  tail: PathPoint[] = [];
  /** The path as it was last seen. The tracker never reuses a point, so identity tells what it has taken back. */
  private readonly seen: PathPoint[] = [];
  private newPieces = 0;
  /** The index in the path of the tail's first point. */
  private tailFrom = 0;

  /** Catches up with a path that may have lost its last points, and gained others, since the call before. */
  follow(path: readonly PathPoint[]): void {
    const { seen } = this;
    let same = Math.min(seen.length, path.length);
    while (same > 0 && seen[same - 1] !== path[same - 1]) same--;
    if (same === seen.length && same === path.length) return;
    const takenBack = seen.splice(same);
    if (takenBack.length > 0 && same <= this.tailFrom) this.removeFromPieces(new Set(takenBack));
    for (let at = same; at < path.length; at++) seen.push(path[at]);

    const rest = path.slice(this.tailFrom);
    if (rest.length <= TAIL_POINTS && !rest.some((point, at) => at > 0 && (point.startsLine || point.bridged))) {
      this.tail = rest;
      return;
    }
    this.pieces = [...this.pieces, ...linesOf(rest).map(simplifyInParts)];
    if (++this.newPieces > MAX_NEW_PIECES || pointsIn(this.pieces) > PIECES_BUDGET) this.compact();
    this.tailFrom = path.length - 1;
    this.tail = path.slice(this.tailFrom);
  }

  /** The tail then starts where the pieces end, since simplifying may have dropped the points after that. */
  private removeFromPieces(points: Set<PathPoint>): void {
    this.pieces = this.pieces
      .map((piece) => (points.has(piece[piece.length - 1]) ? piece.filter((point) => !points.has(point)) : piece))
      .filter((piece) => piece.length > 1);
    const end = this.pieces.at(-1)?.at(-1);
    this.tailFrom = end ? this.seen.lastIndexOf(end) : 0;
  }

  private compact(): void {
    const joined: PathPoint[][] = [];
    for (const piece of this.pieces) {
      const last = joined.at(-1);
      if (last?.at(-1) === piece[0] && isBridged(last) === isBridged(piece)) last.push(...piece.slice(1));
      else joined.push([...piece]);
    }
    this.pieces = pointsIn(joined) > THINNED_BUDGET ? thinned(joined, THINNED_BUDGET) : joined;
    this.newPieces = 0;
  }
}
