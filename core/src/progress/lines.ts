import type { LatLon } from "../geo";
import { type Lake, mergeSpans, type Route, routeOf, type RouteSpan, subtractSpans, vertexAt } from "../lakes";

/** Joins the spans that meet at the seam into one, whose `toIndex` then runs on past `stepCount`. */
function joinedAtSeam(route: Route, merged: readonly RouteSpan[]): readonly RouteSpan[] {
  const [first, last] = [merged[0], merged[merged.length - 1]];
  if (merged.length < 2 || first.fromIndex > 0 || last.toIndex < route.stepCount) return merged;
  return [...merged.slice(1, -1), { fromIndex: last.fromIndex, toIndex: route.stepCount + first.toIndex }];
}

/** The span's ends and the route's corners between them. */
export function lineOf(route: Route, { fromIndex, toIndex }: RouteSpan): LatLon[] {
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

/** What the covered spans leave of the route. The last may run on past `stepCount`. */
export function missingSpans(route: Route, covered: readonly RouteSpan[]): readonly RouteSpan[] {
  return joinedAtSeam(route, subtractSpans({ fromIndex: 0, toIndex: route.stepCount }, mergeSpans(covered)));
}
