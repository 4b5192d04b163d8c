import { type Lake, mergeSpans, routeOf, type RouteSpan, subtractSpans } from "@lake-trail/core/lakes";
import { type Direction, spanLines } from "@lake-trail/core/progress";
import type { LineKind } from "@/constants/theme";
import { isBridged } from "@lake-trail/core/tracking";
import { useMemo } from "react";
import type { Lines } from "@/atoms/recording";
import type { MapLine } from "../map/model";

/** Reaches beyond the edge of a following map, and is well short of half the smallest ring. */
const AHEAD_M = 6000;

/** Those that cross a hole are dashed. */
export function linesOfKind(kind: LineKind, lines: Lines): MapLine[] {
  return lines.map((points, index) => ({ id: `${kind}-${index}`, kind, points, dashed: isBridged(points) }));
}

/** The same lines for as long as the spans are the same, so that the map leaves them alone. */
export function useCoveredLines(lake: Lake, covered: readonly RouteSpan[] | null | undefined): MapLine[] {
  return useMemo(() => linesOfKind("covered", spanLines(lake, covered ?? [])), [lake, covered]);
}

/** Parts of the route, dashed where it is only approximate. */
function routePartLines(kind: LineKind, lake: Lake, spans: readonly RouteSpan[]): MapLine[] {
  const { legs } = routeOf(lake);
  const approximate: RouteSpan[] = [];
  for (const { fromIndex, toIndex } of spans) {
    for (let index = fromIndex; index < toIndex; index++) {
      if (lake.waypoints[legs[index]].approximate) approximate.push({ fromIndex: index, toIndex: index + 1 });
    }
  }
  const dashed = mergeSpans(approximate);
  const solid = spanLines(
    lake,
    spans.flatMap((span) => subtractSpans(span, dashed)),
  );
  return linesOfKind(kind, [...solid, ...spanLines(lake, dashed)]).map((line, at) => ({
    ...line,
    dashed: at >= solid.length,
  }));
}

/** What the spans leave of the route. */
export function missingLines(lake: Lake, covered: readonly RouteSpan[]): MapLine[] {
  const whole = { fromIndex: 0, toIndex: routeOf(lake).stepCount };
  return routePartLines("missing", lake, subtractSpans(whole, mergeSpans(covered)));
}

/** The next stretch of the route: both ways round, until the direction is known. */
export function aheadLines(lake: Lake, index: number, direction: Direction | null): MapLine[] {
  const { stepM, stepCount } = routeOf(lake);
  const steps = Math.round(AHEAD_M / stepM);
  const fromIndex = (index - (direction === 1 ? 0 : steps) + stepCount) % stepCount;
  const toIndex = fromIndex + (direction ? steps : 2 * steps);
  const pastSeam = toIndex > stepCount ? [{ fromIndex: 0, toIndex: toIndex - stepCount }] : [];
  return routePartLines("ahead", lake, [{ fromIndex, toIndex: Math.min(toIndex, stepCount) }, ...pastSeam]);
}
