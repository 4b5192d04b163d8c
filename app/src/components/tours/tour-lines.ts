import type { LatLon } from "@lake-trail/core/geo";
import type { Lake, RouteSpan } from "@lake-trail/core/lakes";
import { spanLines } from "@lake-trail/core/progress";
import { useMemo } from "react";
import type { LineKind, MapLine } from "../map/model";

export function linesOfKind(kind: LineKind, lines: readonly (readonly LatLon[])[]): MapLine[] {
  return lines.map((points, index) => ({ id: `${kind}-${index}`, kind, points }));
}

/** The same lines for as long as the spans are the same, so that the map leaves them alone. */
export function useCoveredLines(lake: Lake, covered: readonly RouteSpan[] | null | undefined): MapLine[] {
  return useMemo(() => linesOfKind("covered", spanLines(lake, covered ?? [])), [lake, covered]);
}
