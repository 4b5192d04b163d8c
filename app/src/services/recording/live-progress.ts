import { type Medal, medalsReached } from "@lake-trail/core/awards";
import { mergeSpans, type RouteSpan } from "@lake-trail/core/lakes";
import { carrySpans, type Progress, progressOf } from "@lake-trail/core/progress";
import type { LiveTrack } from "./live-track";
import type { OpenSession } from "./open-sessions";

export interface LiveProgress {
  progress: Progress;
  covered: RouteSpan[];
  medals: Medal[];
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

  // A session stays on the route that it was started on.
  const covered = mergeSpans([...before.covered, ...carrySpans(spans, track.options.route.lake, before.lake)]);
  const progress = progressOf(before.lake, covered);
  const result = { progress, covered, medals: newMedals(session, progress) };
  known.set(spans, { before, result });
  return result;
}
