import type { LatLon } from "@lake-trail/core/geo";
import { type Lake, mergeSpans, routeOf, type RouteSpan, subtractSpans } from "@lake-trail/core/lakes";
import { missingStretches, spanLines } from "@lake-trail/core/progress";
import { isBridged } from "@lake-trail/core/tracking";
import { useMemo } from "react";
import type { Lines } from "@/atoms/recording";
import type { LineKind, MapLine } from "../map/model";

/** Those that cross a hole are dashed. */
export function linesOfKind(kind: LineKind, lines: Lines): MapLine[] {
  return lines.map((points, index) => ({ id: `${kind}-${index}`, kind, points, dashed: isBridged(points) }));
}

/** The same lines for as long as the spans are the same, so that the map leaves them alone. */
export function useCoveredLines(lake: Lake, covered: readonly RouteSpan[] | null | undefined): MapLine[] {
  return useMemo(() => linesOfKind("covered", spanLines(lake, covered ?? [])), [lake, covered]);
}

/** What the spans leave of the route, dashed where the route is only approximate. */
export function missingLines(lake: Lake, covered: readonly RouteSpan[]): MapLine[] {
  const { legs, stepCount } = routeOf(lake);
  const steps: RouteSpan[] = [];
  legs.forEach((leg, index) => lake.waypoints[leg].approximate && steps.push({ fromIndex: index, toIndex: index + 1 }));
  const approximate = mergeSpans(steps);
  const exact = subtractSpans({ fromIndex: 0, toIndex: stepCount }, approximate);
  const outside = (spans: RouteSpan[]): LatLon[][] =>
    missingStretches(lake, [...covered, ...spans]).map(({ line }) => line);
  const solid = outside(approximate);
  return linesOfKind("missing", [...solid, ...outside(exact)]).map((line, at) => ({
    ...line,
    dashed: at >= solid.length,
  }));
}
