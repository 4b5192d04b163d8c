import { firstIndexWhere } from "../lists";
import type { RouteSpan } from "./route";

/** The union, in order, with no two spans overlapping or touching. */
export function mergeSpans(spans: readonly RouteSpan[]): RouteSpan[] {
  const merged: RouteSpan[] = [];
  for (const { fromIndex, toIndex } of [...spans].sort((a, b) => a.fromIndex - b.fromIndex)) {
    const last = merged[merged.length - 1];
    if (last && fromIndex <= last.toIndex) last.toIndex = Math.max(last.toIndex, toIndex);
    else merged.push({ fromIndex, toIndex });
  }
  return merged;
}

/** The parts of `span` outside `merged`, which is a result of `mergeSpans`. */
export function subtractSpans(span: RouteSpan, merged: readonly RouteSpan[]): RouteSpan[] {
  const left: RouteSpan[] = [];
  let { fromIndex } = span;
  for (let at = firstReaching(merged, fromIndex); at < merged.length && merged[at].fromIndex < span.toIndex; at++) {
    if (merged[at].fromIndex > fromIndex) left.push({ fromIndex, toIndex: merged[at].fromIndex });
    fromIndex = merged[at].toIndex;
  }
  if (fromIndex < span.toIndex) left.push({ fromIndex, toIndex: span.toIndex });
  return left;
}

/** `merged` with one more span, as a new list that needs no sorting. */
export function withSpan(merged: readonly RouteSpan[], span: RouteSpan): RouteSpan[] {
  let { fromIndex, toIndex } = span;
  const first = firstReaching(merged, fromIndex);
  let end = first;
  for (; end < merged.length && merged[end].fromIndex <= toIndex; end++) {
    fromIndex = Math.min(fromIndex, merged[end].fromIndex);
    toIndex = Math.max(toIndex, merged[end].toIndex);
  }
  const result = merged.slice();
  result.splice(first, end - first, { fromIndex, toIndex });
  return result;
}

/** How many steps spans that do not overlap hold. */
export function stepsIn(spans: readonly RouteSpan[]): number {
  return spans.reduce((steps, span) => steps + span.toIndex - span.fromIndex, 0);
}

function firstReaching(merged: readonly RouteSpan[], index: number): number {
  return firstIndexWhere(merged, (span) => span.toIndex >= index);
}
