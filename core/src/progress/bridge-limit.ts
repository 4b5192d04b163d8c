import { type Route, type RouteSpan, stepsIn, subtractSpans, withSpan } from "../lakes";
import { type CoveredStretch, firstSteps } from "../tracking";

/** The most of a tour's route that long holes can give. */
export const MAX_BRIDGED_SHARE = 0.2;

interface CountedBridges {
  stretches: CoveredStretch[];
  /** The share of the route that later holes may still give. */
  shareLeft: number;
}

/** The part of a stretch that lies on `span`, with its own times. */
function partOn({ fromIndex, toIndex, fromMs, toMs }: CoveredStretch, span: RouteSpan): CoveredStretch {
  const timeAt = (index: number): number =>
    Math.round(fromMs + ((toMs - fromMs) * (index - fromIndex)) / (toIndex - fromIndex));
  return { ...span, fromMs: timeAt(span.fromIndex), toMs: timeAt(span.toIndex), bridged: true };
}

const isBackwards = ({ fromMs, toMs }: CoveredStretch): boolean => fromMs > toMs;

function earliestFirst(stretches: readonly CoveredStretch[]): CoveredStretch[] {
  return [...stretches].sort((a, b) => Math.min(a.fromMs, a.toMs) - Math.min(b.fromMs, b.toMs));
}

/** One stretch for each bridge, where the tracker logs one for each minute. The same route counts, with rougher times. */
export function wholeBridges(bridged: readonly CoveredStretch[]): CoveredStretch[] {
  const bridges: CoveredStretch[] = [];
  for (const stretch of earliestFirst(bridged)) {
    const last = bridges.at(-1);
    const [low, high] = isBackwards(stretch) ? [stretch, last] : [last, stretch];
    if (low && high && low.toIndex === high.fromIndex && isBackwards(low) === isBackwards(high)) {
      bridges[bridges.length - 1] = { ...low, toIndex: high.toIndex, toMs: high.toMs };
    } else bridges.push(stretch);
  }
  return bridges;
}

/**
 * The bridged stretches that count, earliest first, until they add `share` of the route to `covered`, which is merged.
 * Going over a bridged stretch again frees its part of the share.
 */
export function countedBridges(
  route: Route,
  bridged: readonly CoveredStretch[],
  covered: readonly RouteSpan[],
  share = MAX_BRIDGED_SHARE,
): CountedBridges {
  const limit = Math.floor(share * route.stepCount);
  const stretches: CoveredStretch[] = [];
  let [stepsLeft, stepsBridged] = [limit, 0];
  for (const stretch of earliestFirst(bridged)) {
    // What was within the limit when it was bridged keeps that date, even if it has been seen since.
    stepsBridged += stepsIn([stretch]);
    if (stepsBridged <= limit) stretches.push(stretch);
    const unseen = subtractSpans(stretch, covered);
    for (const span of isBackwards(stretch) ? unseen.reverse() : unseen) {
      const steps = Math.min(stepsLeft, stepsIn([span]));
      if (steps === 0) break;
      const part = firstSteps(partOn(stretch, span), steps);
      if (stepsBridged > limit) stretches.push(part);
      covered = withSpan(covered, part);
      stepsLeft -= steps;
    }
  }
  return { stretches, shareLeft: stepsLeft / route.stepCount };
}
