import { Refusal } from "./errors";
import { MAX_FIX_AHEAD_MS, MAX_POINTS_PER_SESSION } from "./limits";
import type { SessionUpload, TrackPoint } from "./sessions";

interface Position {
  nextSeq: number;
  pointCount: number;
}

/**
 * Which of an upload's points a server adds to a session, and where that leaves it. `held` is the session after any
 * cut, with at least those of its points that the upload repeats. Throws a `Refusal` if the upload cannot be taken.
 */
export function takePoints(
  upload: SessionUpload,
  held: Position & { points: readonly TrackPoint[] },
  nowMs: number,
): Position & { added: TrackPoint[] } {
  const fresh = upload.fromSeq <= held.nextSeq ? upload.points.filter(({ seq }) => seq >= held.nextSeq) : [];
  const added = fresh.filter(({ timeMs }) => timeMs <= (upload.cutAtMs ?? Infinity));
  const early = added.find(({ timeMs }) => timeMs > nowMs + MAX_FIX_AHEAD_MS);
  if (early) throw new Refusal("fix_in_future", `Point ${early.seq} is dated in the future. Check the phone's clock.`);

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
  return { added, pointCount, nextSeq: fresh.length ? fresh[fresh.length - 1].seq + 1 : held.nextSeq };
}
