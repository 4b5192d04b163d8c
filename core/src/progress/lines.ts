import type { LatLon } from "../geo";
import { type Lake, mergeSpans, type Route, routeOf, type RouteSpan, subtractSpans, vertexAt } from "../lakes";
import { kilometresOf } from "./progress";
import { nearestTown } from "./towns";

export interface MissingStretch {
  /** The towns nearest to its ends. A short stretch has the same at both. */
  fromTown: string;
  toTown: string;
  km: number;
  line: LatLon[];
}

/** Joins the spans that meet at the seam into one, whose `toIndex` then runs on past `stepCount`. */
function joinedAtSeam(route: Route, merged: readonly RouteSpan[]): readonly RouteSpan[] {
  const [first, last] = [merged[0], merged[merged.length - 1]];
  if (merged.length < 2 || first.fromIndex > 0 || last.toIndex < route.stepCount) return merged;
  return [...merged.slice(1, -1), { fromIndex: last.fromIndex, toIndex: route.stepCount + first.toIndex }];
}

/** The span's ends and the route's corners between them. */
function lineOf(route: Route, { fromIndex, toIndex }: RouteSpan): LatLon[] {
  const { legs, stepCount } = route;
  const line = [vertexAt(route, fromIndex)];
  for (let index = fromIndex + 1, leg = legs[fromIndex]; index <= toIndex; index++) {
    if (legs[index % stepCount] === leg) continue;
    leg = legs[index % stepCount];
    const { lat, lon } = route.lake.waypoints[leg];
    line.push({ lat, lon });
  }
  line.push(vertexAt(route, toIndex));
  return line;
}

/** Spans, which may overlap, as lines to draw. */
export function spanLines(lake: Lake, spans: readonly RouteSpan[]): LatLon[][] {
  const route = routeOf(lake);
  return joinedAtSeam(route, mergeSpans(spans)).map((span) => lineOf(route, span));
}

/** What the covered spans leave of the route, longest first. */
export function missingStretches(lake: Lake, covered: readonly RouteSpan[]): MissingStretch[] {
  const route = routeOf(lake);
  const missing = subtractSpans({ fromIndex: 0, toIndex: route.stepCount }, mergeSpans(covered));
  return joinedAtSeam(route, missing)
    .map((span) => ({
      fromTown: nearestTown(lake, vertexAt(route, span.fromIndex)),
      toTown: nearestTown(lake, vertexAt(route, span.toIndex)),
      km: kilometresOf(route, span.toIndex - span.fromIndex),
      line: lineOf(route, span),
    }))
    .sort((a, b) => b.km - a.km);
}
