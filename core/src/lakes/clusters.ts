import { type LatLon, METRES_PER_DEGREE, metresPerLonAt } from "../geo";
import { type Route, shorterArc } from "./route";
import { turnOffFor } from "./turn-off";

interface Cluster<Point> {
  x: number;
  y: number;
  vertex: number;
  members: Point[];
  nextInCell: Cluster<Point> | undefined;
}

/** Keeps a cell's key a small integer, which is quick to look up. Cells that share a key only cost a comparison. */
const CELLS_PER_ROW = 4099;

/** Two points are on one shore if the route between them is at most this many radii long, plus a bay's worth. */
const SAME_SHORE = { radii: 1.5, bayM: 2000 };

/**
 * Groups points that lie within `radiusM` of a group's first member, and on its shore: a narrow lake would otherwise
 * hand one shore's places to the other. A pin drawn at the first member stays on land, where an average might not.
 */
export function groupNearby<Point extends LatLon>(route: Route, points: readonly Point[], radiusM: number): Point[][] {
  if (!points.length) return [];
  const { lat: originLat, lon: originLon } = points[0];
  // A cell is two radii wide, so all that is in reach lies in the four cells round the nearest corner.
  const cellsPerLat = METRES_PER_DEGREE / (2 * radiusM);
  const cellsPerLon = metresPerLonAt(originLat) / (2 * radiusM);
  const cells = new Map<number, Cluster<Point>>();
  const groups: Point[][] = [];
  const shoreSteps = (SAME_SHORE.radii * radiusM + SAME_SHORE.bayM) / route.stepM;

  const reaching = (key: number, x: number, y: number, vertex: number): Cluster<Point> | undefined => {
    for (let cluster = cells.get(key); cluster; cluster = cluster.nextInCell) {
      const isNear = (cluster.x - x) * (cluster.x - x) + (cluster.y - y) * (cluster.y - y) < 0.25;
      if (isNear && Math.abs(shorterArc(route, cluster.vertex, vertex)) <= shoreSteps) return cluster;
    }
    return undefined;
  };

  for (const point of points) {
    const x = (point.lon - originLon) * cellsPerLon;
    const y = (point.lat - originLat) * cellsPerLat;
    const vertex = turnOffFor(route, point);
    const corner = Math.round(y) * CELLS_PER_ROW + Math.round(x);
    const near =
      reaching(corner, x, y, vertex) ??
      reaching(corner - 1, x, y, vertex) ??
      reaching(corner - CELLS_PER_ROW, x, y, vertex) ??
      reaching(corner - CELLS_PER_ROW - 1, x, y, vertex);
    if (near) {
      near.members.push(point);
    } else {
      const key = Math.floor(y) * CELLS_PER_ROW + Math.floor(x);
      const members = [point];
      cells.set(key, { x, y, vertex, members, nextInCell: cells.get(key) });
      groups.push(members);
    }
  }
  return groups;
}
