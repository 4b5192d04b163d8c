import type { LatLon } from "../geo";
import {
  type Lake,
  type Route,
  routeOf,
  type RouteSpan,
  shorterArc,
  snapToRoute,
  stepsIn,
  vertexAt,
  withSpan,
} from "../lakes";
import { lineOf, missingSpans } from "./lines";
import { progressOf, stepsToComplete } from "./progress";
import { stepsAlong, verticesNear } from "./route-position";
import { type Spot, spotAt } from "./spots";
import { nearestTown } from "./towns";

// Every span here is one of `missingSpans`, and so may run on past the seam. Covered spans are merged.

/** A shorter gap is what a pause or a cold receiver leaves anywhere, and is not worth turning round for. */
export const SHORTEST_GAP_M = 50;
/** While the longest piece is more of the ring than this, it is the rest of the lake and was not left out. */
const REST_OF_LAKE_SHARE = 0.05;
/** This far outside the corridor, as in a car park, someone who starts will join the route at its nearest point. */
const JOINS_WITHIN_M = 300;

/** A piece of the route that is not covered yet. */
export interface Gap {
  /** Its `toIndex` may run on past the seam. */
  span: RouteSpan;
  /** Nearest to its start, middle and end, without repeats in a row. Where that is one town, `middle` tells gaps apart. */
  towns: string[];
  middle: Spot;
  /** Real ones, not a share of the stated length. */
  metres: number;
}

export interface NewGap extends Pick<Gap, "span" | "metres"> {
  /** The user has gone on from it. Otherwise they are at it, and may be closing it. */
  leftBehind: boolean;
  /** What the tour may still leave out if this gap and its other short ones stay. Below 0, they cannot all stay. */
  allowanceLeftM: number;
}

export function gapOf(lake: Lake, span: RouteSpan): Gap {
  const route = routeOf(lake);
  const { fromIndex, toIndex } = span;
  const middle = spotAt(lake, Math.floor((fromIndex + toIndex) / 2));
  const towns = [
    nearestTown(lake, vertexAt(route, fromIndex)),
    middle.town,
    nearestTown(lake, vertexAt(route, toIndex)),
  ];
  return {
    span,
    towns: towns.filter((town, at) => town !== towns[at - 1]),
    middle,
    metres: (toIndex - fromIndex) * route.stepM,
  };
}

/** A tour's gaps with their lines, longest first. */
export function missingStretches(lake: Lake, covered: readonly RouteSpan[]): (Gap & { line: LatLon[] })[] {
  const route = routeOf(lake);
  return missingSpans(route, covered)
    .map((span) => ({ ...gapOf(lake, span), line: lineOf(route, span) }))
    .sort((a, b) => b.metres - a.metres);
}

function spanContains(route: Route, outer: RouteSpan, inner: RouteSpan): boolean {
  const spare = stepsIn([outer]) - stepsIn([inner]);
  return stepsIn([outer]) === route.stepCount || stepsAlong(route, outer.fromIndex, inner.fromIndex, 1) <= spare;
}

/** 0 within the span. */
function stepsOutside(route: Route, span: RouteSpan, index: number): number {
  if (spanContains(route, span, { fromIndex: index, toIndex: index })) return 0;
  return Math.min(stepsAlong(route, index, span.fromIndex, 1), stepsAlong(route, span.toIndex, index, 1));
}

const isWorthTelling = (route: Route, span: RouteSpan): boolean => stepsIn([span]) * route.stepM >= SHORTEST_GAP_M;

/** Going on from where coverage ends only shortens what is missing. Going on from anywhere else cuts it in pieces. */
function spansLeftOut(route: Route, wasMissing: readonly RouteSpan[], missing: readonly RouteSpan[]): RouteSpan[] {
  const unchanged = new Map(wasMissing.map((span) => [span.fromIndex, span.toIndex]));
  const changed = missing.filter((span) => unchanged.get(span.fromIndex) !== span.toIndex);
  if (changed.length < 2) return [];
  return wasMissing.flatMap((whole) => {
    const pieces = changed.filter((span) => spanContains(route, whole, span) && isWorthTelling(route, span));
    if (pieces.length < 2) return [];
    pieces.sort((a, b) => stepsIn([b]) - stepsIn([a]));
    return stepsIn([pieces[0]]) > REST_OF_LAKE_SHARE * route.stepCount ? pieces.slice(1) : pieces;
  });
}

/**
 * The gaps that a session has left in its tour: nearest first to someone who has covered the route up to `point`, or else
 * shortest first. None once the tour is complete.
 */
export function newGaps(
  route: Route,
  before: readonly RouteSpan[],
  covered: readonly RouteSpan[],
  point?: LatLon,
): NewGap[] {
  const missing = missingSpans(route, covered);
  const spans = spansLeftOut(route, missingSpans(route, before), missing);
  const allowance = route.stepCount - stepsToComplete(route);
  if (spans.length === 0 || stepsIn(missing) <= allowance) return [];

  const userAt = point ? verticesNear(route, point) : [];
  const stepsAway = (span: RouteSpan): number => Math.min(...userAt.map((index) => stepsOutside(route, span, index)));
  const isBehind = (span: RouteSpan): boolean => stepsAway(span) * route.stepM >= SHORTEST_GAP_M;
  // A gap longer than the whole allowance must be covered anyway, and so uses none of it.
  const skipped = missing.filter((span) => stepsIn([span]) <= allowance && isBehind(span));
  const stepsLeft = allowance - stepsIn(skipped);
  return spans
    .sort((a, b) => (point ? stepsAway(a) - stepsAway(b) : stepsIn([a]) - stepsIn([b])))
    .map((span) => ({
      span,
      metres: stepsIn([span]) * route.stepM,
      allowanceLeftM: (stepsLeft - (skipped.includes(span) ? 0 : stepsIn([span]))) * route.stepM,
      leftBehind: isBehind(span),
    }));
}

/** The gap between the covered route and `point`, which going on from there would leave. Null far from the route. */
export function gapIfStartedAt(lake: Lake, covered: readonly RouteSpan[], point: LatLon): NewGap | null {
  const route = routeOf(lake);
  const snap = snapToRoute(route, point, JOINS_WITHIN_M);
  if (!snap) return null;
  return newGaps(route, covered, withSpan(covered, { fromIndex: snap.index, toIndex: snap.index + 1 }))[0] ?? null;
}

/**
 * Where to go on so that no gap is left: the end of the covered route that is nearest to where the user left off.
 * Null before anything is covered, and once the tour is complete.
 */
export function pickUpSpot(lake: Lake, covered: readonly RouteSpan[], leftOffAt: LatLon): Spot | null {
  if (covered.length === 0 || progressOf(lake, covered).completed) return null;
  const route = routeOf(lake);
  const [here] = verticesNear(route, leftOffAt);
  const [nearest] = missingSpans(route, covered)
    .filter((span) => isWorthTelling(route, span))
    .flatMap(({ fromIndex, toIndex }) => [fromIndex, toIndex % route.stepCount])
    .sort((a, b) => Math.abs(shorterArc(route, here, a)) - Math.abs(shorterArc(route, here, b)));
  return nearest === undefined ? null : spotAt(lake, nearest);
}
