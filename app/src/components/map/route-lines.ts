import type { Waypoint } from "@lake-trail/core/lakes";
import type { MapLine } from "./model";

/** The circuit, cut wherever it changes between known and approximate. */
export function routeLines(waypoints: Waypoint[]): MapLine[] {
  const lines: (MapLine & { points: Waypoint[] })[] = [];
  waypoints.forEach((corner, leg) => {
    if (lines.at(-1)?.dashed !== corner.approximate) {
      lines.push({ id: `route-${leg}`, kind: "route", dashed: corner.approximate, points: [corner] });
    }
    lines.at(-1)?.points.push(waypoints[(leg + 1) % waypoints.length]);
  });
  return lines;
}
