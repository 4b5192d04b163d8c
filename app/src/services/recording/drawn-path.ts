import { type LatLon, metresBetween, roundedPoint, simplifyLine } from "@lake-trail/core/geo";
import type { PathPoint } from "@lake-trail/core/tracking";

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

/** Splits at pauses and gaps. A line of one point is left out. */
function linesOf(path: readonly PathPoint[]): PathPoint[][] {
  const lines: PathPoint[][] = [];
  for (const point of path) {
    if (point.startsLine || lines.length === 0) lines.push([point]);
    else lines[lines.length - 1].push(point);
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

export function storedLines(path: readonly PathPoint[]): LatLon[][] {
  return drawnLines(path).map((line) => line.map(roundedPoint));
}

/** A growing path: simplified pieces that seldom change, and a short tail. */
export class GrowingPath {
  pieces: PathPoint[][] = [];
  tail: PathPoint[] = [];
  private newPieces = 0;
  /** The index in the path of the tail's first point. */
  private tailFrom = 0;

  /** `path` is the one of the call before, with more points at its end. */
  extend(path: readonly PathPoint[]): void {
    if (this.tailFrom + this.tail.length === path.length) return;
    const rest = path.slice(this.tailFrom);
    if (rest.length <= TAIL_POINTS && !rest.some((point, at) => at > 0 && point.startsLine)) {
      this.tail = rest;
      return;
    }
    this.pieces = [...this.pieces, ...linesOf(rest).map(simplifyInParts)];
    if (++this.newPieces > MAX_NEW_PIECES || pointsIn(this.pieces) > PIECES_BUDGET) this.compact();
    this.tailFrom = path.length - 1;
    this.tail = path.slice(this.tailFrom);
  }

  /** Forgets what came after `settled`, which is the start of the path so far. */
  rewind(settled: readonly PathPoint[]): void {
    this.tail = [];
    if (this.tailFrom < settled.length) return;
    const untilMs = settled.at(-1)?.timeMs ?? -1;
    this.pieces = this.pieces
      .map((piece) => (piece[piece.length - 1].timeMs <= untilMs ? piece : piece.filter((p) => p.timeMs <= untilMs)))
      .filter((piece) => piece.length > 1);
    const drawnUntilMs = this.pieces.at(-1)?.at(-1)?.timeMs ?? -1;
    this.tailFrom = Math.max(0, settled.length - 1);
    while (this.tailFrom > 0 && settled[this.tailFrom].timeMs > drawnUntilMs) this.tailFrom--;
  }

  private compact(): void {
    const joined: PathPoint[][] = [];
    for (const piece of this.pieces) {
      const last = joined.at(-1);
      if (last?.at(-1)?.timeMs === piece[0].timeMs) last.push(...piece.slice(1));
      else joined.push([...piece]);
    }
    this.pieces = pointsIn(joined) > THINNED_BUDGET ? thinned(joined, THINNED_BUDGET) : joined;
    this.newPieces = 0;
  }
}
