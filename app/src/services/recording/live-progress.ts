import { type Medal, medalsReached } from "@lake-trail/core/awards";
import { mergeSpans, type RouteSpan } from "@lake-trail/core/lakes";
import { carryCoverage, type Progress, progressOf } from "@lake-trail/core/progress";
import type { CoveredStretch } from "@lake-trail/core/tracking";
import type { LiveTrack } from "./live-track";
import type { OpenSession } from "./open-sessions";

export interface LiveProgress {
  progress: Progress;
  covered: RouteSpan[];
  medals: Medal[];
}

/** A session stays on the route that it was started on, so after an update its coverage is carried over. */
export function onNewestRoute({ before }: OpenSession, track: LiveTrack, coverage: CoveredStretch[]): CoveredStretch[] {
  const measuredOn = track.options.route.lake;
  return measuredOn.routeVersion === before.lake.routeVersion
    ? coverage
    : carryCoverage(coverage, measuredOn, before.lake);
}

export function newMedals({ before }: OpenSession, progress: Progress): Medal[] {
  return medalsReached(before.lake.id, progress).filter((medal) => !before.medalIds.includes(medal.id));
}

const known = new WeakMap<readonly RouteSpan[], { before: OpenSession["before"]; result: LiveProgress }>();

/** The tour as it stands with the session's spans. Worked out again only when either changes. */
export function liveProgress(session: OpenSession, track: LiveTrack, spans: readonly RouteSpan[]): LiveProgress {
  const { before } = session;
  const last = known.get(spans);
  if (last?.before === before) return last.result;

  const timeless = spans.map((span) => ({ ...span, fromMs: 0, toMs: 0 }));
  const covered = mergeSpans([...before.covered, ...onNewestRoute(session, track, timeless)]);
  const progress = progressOf(before.lake, covered);
  const result = { progress, covered, medals: newMedals(session, progress) };
  known.set(spans, { before, result });
  return result;
}
