import { budapestDayNumber, MS_PER_HOUR } from "../calendar";
import { Refusal } from "./errors";
import { MAX_DAYS_PER_SESSION, MAX_FIX_AGE_MS, MAX_FIX_AHEAD_MS, MAX_POINTS_PER_SESSION } from "./limits";
import type { SessionUpload, TrackPoint } from "./sessions";

/** How far a server has got with a session. */
export interface PointsHeld {
  nextSeq: number;
  pointCount: number;
  /** The Budapest day numbers of its points. */
  days: number[];
}

/** These leave room under the server's limits for late fixes, which still go to the session that was left. */
const SPARE_POINTS = 1000;
const SPARE_DAYS = 1;

/**
 * Whether a phone must go on in a new session before it stores these fixes. It counts every day since the start, with
 * fixes or not, so it needs no more than the session's row.
 */
export function needsNewSession(
  session: { startedAtMs: number; pointCount: number },
  fixes: readonly { timeMs: number }[],
): boolean {
  if (session.pointCount + fixes.length > MAX_POINTS_PER_SESSION - SPARE_POINTS) return true;
  const tooLate = budapestDayNumber(session.startedAtMs) + MAX_DAYS_PER_SESSION - SPARE_DAYS;
  return fixes.some(({ timeMs }) => budapestDayNumber(timeMs) >= tooLate);
}

/** `held` with the days of these points. Budapest's midnight is on a full hour, so one point an hour tells them all. */
function withDaysOf(points: readonly TrackPoint[], held: number[]): number[] {
  const hours = new Set(points.map(({ timeMs }) => Math.floor(timeMs / MS_PER_HOUR)));
  return [...new Set([...held, ...[...hours].map((hour) => budapestDayNumber(hour * MS_PER_HOUR))])];
}

/**
 * Which of an upload's points a server adds to a session, and where that leaves it. `held` is the session after any
 * cut, with at least those of its points that the upload repeats. Throws a `Refusal` if the upload cannot be taken.
 */
export function takePoints(
  upload: SessionUpload,
  held: PointsHeld & { points: readonly TrackPoint[] },
  nowMs: number,
): PointsHeld & { added: TrackPoint[] } {
  const fresh = upload.fromSeq <= held.nextSeq ? upload.points.filter(({ seq }) => seq >= held.nextSeq) : [];
  const added = fresh.filter(({ timeMs }) => timeMs <= (upload.cutAtMs ?? Infinity));
  const early = added.find(({ timeMs }) => timeMs > nowMs + MAX_FIX_AHEAD_MS);
  if (early) throw new Refusal("fix_in_future", `Point ${early.seq} is dated in the future. Check the phone's clock.`);
  const old = added.find(({ timeMs }) => timeMs < nowMs - MAX_FIX_AGE_MS);
  if (old) throw new Refusal("session_too_old", `Point ${old.seq} is over a year old. Check the phone's clock.`);
  const days = withDaysOf(added, held.days);
  if (days.length > MAX_DAYS_PER_SESSION) {
    throw new Refusal("too_many_days", `A session has fixes on at most ${MAX_DAYS_PER_SESSION} days.`);
  }

  // Skipping a point that is no repeat would lose it without a word.
  const heldTimes = new Map(held.points.map(({ seq, timeMs }) => [seq, timeMs]));
  const other = upload.points.find(({ seq, timeMs }) => (heldTimes.get(seq) ?? timeMs) !== timeMs);
  if (other) throw new Refusal("session_conflict", `The session already has a different point with seq ${other.seq}.`);

  const pointCount = held.pointCount + added.length;
  if (Math.max(pointCount, upload.pointCount) > MAX_POINTS_PER_SESSION) {
    throw new Refusal("too_many_points", `A session holds at most ${MAX_POINTS_PER_SESSION} points.`);
  }
  // Another phone went on with it, and this one's pauses would leave those points uncounted for good.
  if (upload.state === "finished" && pointCount > upload.pointCount) {
    throw new Refusal("session_conflict", `The session already has ${pointCount} points, not ${upload.pointCount}.`);
  }
  const hasNoMore = upload.state === "finished" && upload.fromSeq === held.nextSeq && upload.points.length === 0;
  if (hasNoMore && pointCount < upload.pointCount) {
    throw new Refusal("points_missing", `The session should have ${upload.pointCount} points, and has ${pointCount}.`);
  }
  return { added, days, pointCount, nextSeq: fresh.length ? fresh[fresh.length - 1].seq + 1 : held.nextSeq };
}
