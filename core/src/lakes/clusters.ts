import { type LatLon, METRES_PER_DEGREE, metresPerLonAt } from "../geo";

interface Cluster<Point> {
  x: number;
  y: number;
  members: Point[];
  nextInCell: Cluster<Point> | undefined;
}

/** Keeps a cell's key a small integer, which is quick to look up. Cells that share a key only cost a comparison. */
const CELLS_PER_ROW = 4099;

/**
 * Groups points that lie within `radiusM` of a group's first member. Pins drawn at the first members are therefore
 * at least that far apart, and stay on the shore where an average would fall in the water.
 */
export function groupNearby<Point extends LatLon>(points: readonly Point[], radiusM: number): Point[][] {
  if (!points.length) return [];
  const { lat: originLat, lon: originLon } = points[0];
  // A cell is two radii wide, so all that is in reach lies in the four cells round the nearest corner.
  const cellsPerLat = METRES_PER_DEGREE / (2 * radiusM);
  const cellsPerLon = metresPerLonAt(originLat) / (2 * radiusM);
  const cells = new Map<number, Cluster<Point>>();
  const groups: Point[][] = [];

  const reaching = (key: number, x: number, y: number): Cluster<Point> | undefined => {
    let cluster = cells.get(key);
    while (cluster && (cluster.x - x) * (cluster.x - x) + (cluster.y - y) * (cluster.y - y) >= 0.25) {
      cluster = cluster.nextInCell;
    }
    return cluster;
  };

  for (const point of points) {
    const x = (point.lon - originLon) * cellsPerLon;
    const y = (point.lat - originLat) * cellsPerLat;
    const corner = Math.round(y) * CELLS_PER_ROW + Math.round(x);
    const near =
      reaching(corner, x, y) ??
      reaching(corner - 1, x, y) ??
      reaching(corner - CELLS_PER_ROW, x, y) ??
      reaching(corner - CELLS_PER_ROW - 1, x, y);
    if (near) {
      near.members.push(point);
    } else {
      const key = Math.floor(y) * CELLS_PER_ROW + Math.floor(x);
      const members = [point];
      cells.set(key, { x, y, members, nextInCell: cells.get(key) });
      groups.push(members);
    }
  }
  return groups;
}
