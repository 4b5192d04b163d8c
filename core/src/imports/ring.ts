import { FileError } from "../files";
import { type LatLon, metresBetween } from "../geo";
import { coordinates, kilometres } from "./lines";

/** A gap up to this long, at the end or between two pieces, is closed with a straight leg. */
const MAX_GAP_M = 500;
/** Finding the order of pieces is quadratic. A map's export of Balaton's ring has under a thousand. */
const MAX_PIECES = 3000;
/** A piece that starts this near to where the one before it ended goes on from it. */
const TOUCHING_M = 10;

const endOf = (line: LatLon[]): LatLon => line[line.length - 1];

function append(line: LatLon[], piece: readonly LatLon[]): void {
  for (const point of piece) line.push(point);
}

function withNeighboursJoined(lines: readonly LatLon[][]): LatLon[][] {
  const pieces: LatLon[][] = [];
  for (const line of lines) {
    const last = pieces[pieces.length - 1];
    if (last && metresBetween(endOf(last), line[0]) <= TOUCHING_M) append(last, line);
    else pieces.push([...line]);
  }
  return pieces;
}

/** Goes on each time with the piece that has an end nearest, since exports list pieces in any order and direction. */
function chained(lines: readonly LatLon[][]): LatLon[] {
  const [chain, ...left] = withNeighboursJoined(lines);
  if (left.length >= MAX_PIECES) {
    throw new FileError(`the line is in more than ${MAX_PIECES} loose pieces. Merge them into one line first.`);
  }
  while (left.length > 0) {
    const end = endOf(chain);
    let nearest = { gapM: Infinity, index: 0, backwards: false };
    left.forEach((piece, index) => {
      const [toStartM, toEndM] = [metresBetween(end, piece[0]), metresBetween(end, endOf(piece))];
      const gapM = Math.min(toStartM, toEndM);
      if (gapM < nearest.gapM) nearest = { gapM, index, backwards: toEndM < toStartM };
    });
    if (nearest.gapM > MAX_GAP_M) {
      throw new FileError(
        `the line is open or has branches: it stops at ${coordinates(end)}, ${kilometres(nearest.gapM)} from its ` +
          `next piece. Gaps of up to ${MAX_GAP_M} m are closed; give other ways with --also.`,
      );
    }
    const [piece] = left.splice(nearest.index, 1);
    append(chain, nearest.backwards ? piece.reverse() : piece);
  }
  return chain;
}

/** A recorded lap often runs on past its start. Closing that as it is would lay the route over itself. */
function withoutOvershoot(line: LatLon[]): LatLon[] {
  let best = line.length - 1;
  for (let index = best, backM = 0; index > line.length / 2 && backM <= 2 * MAX_GAP_M; index--) {
    if (metresBetween(line[index], line[0]) < metresBetween(line[best], line[0])) best = index;
    backM += metresBetween(line[index], line[index - 1]);
  }
  return line.slice(0, best + 1);
}

/** One closed line, whose last point is its first, and the gap that was closed to make it so. */
export function closeRing(lines: readonly LatLon[][]): { ring: LatLon[]; gapM: number } {
  const line = withoutOvershoot(chained(lines));
  const gapM = metresBetween(endOf(line), line[0]);
  if (gapM > MAX_GAP_M) {
    throw new FileError(
      `the line is open: it ends at ${coordinates(endOf(line))}, ${kilometres(gapM)} from its start. ` +
        `Gaps of up to ${MAX_GAP_M} m are closed.`,
    );
  }
  return { ring: [...line, line[0]], gapM };
}
