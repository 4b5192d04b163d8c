import { firstIndexWhere } from "../lists";
import { KMH_PER_MPS } from "./limits";
import type { Measurement, Mode } from "./model";

export const SPLIT_LENGTH_M: Record<Mode, number> = { walk: 1000, run: 1000, bike: 5000 };

/** A rest below this share of a split joins the one before it, since its speed would be mostly noise. */
const SHORTEST_SHARE = 0.05;
/** The timeline has an entry a minute, so shorter pieces would only repeat its speeds. */
const SECONDS_PER_PROFILE_PIECE = 90;
const MAX_PROFILE_PIECES = 60;

type Timed = Pick<Measurement, "timeline" | "distanceM" | "movingSeconds">;

/** A piece of a session, by distance. */
export interface Split {
  /** From the session's start to the split's end. */
  untilM: number;
  distanceM: number;
  movingSeconds: number;
}

export function movingKmh({ distanceM, movingSeconds }: Omit<Split, "untilM">): number {
  return movingSeconds > 0 ? (distanceM / movingSeconds) * KMH_PER_MPS : 0;
}

/**
 * A session in pieces of `lengthM`, and its rest. They add up to its stored totals, whichever tracker measured it: the
 * timeline only says where to cut.
 */
export function splitsOf({ timeline, distanceM, movingSeconds }: Timed, lengthM: number): Split[] {
  if (distanceM <= 0) return [];
  const marks = [{ distanceM: 0, movingSeconds: 0 }, ...timeline, { distanceM, movingSeconds }];
  const secondsAt = (metres: number): number => {
    const next = firstIndexWhere(marks, (mark) => mark.distanceM >= metres);
    const [before, after] = [marks[next - 1], marks[next]];
    const share = (metres - before.distanceM) / (after.distanceM - before.distanceM);
    const seconds = before.movingSeconds + (after.movingSeconds - before.movingSeconds) * share;
    return Math.min(Math.round(seconds), movingSeconds);
  };

  const count = Math.max(1, Math.ceil(distanceM / lengthM - SHORTEST_SHARE));
  const cutsM = Array.from({ length: count - 1 }, (_, index) => (index + 1) * lengthM);
  const metres = [0, ...cutsM, distanceM];
  const seconds = [0, ...cutsM.map(secondsAt), movingSeconds];
  return metres.slice(1).map((untilM, index) => ({
    untilM,
    distanceM: untilM - metres[index],
    movingSeconds: seconds[index + 1] - seconds[index],
  }));
}

/** Of those that have the full length: a sprint over the last metres is no record. */
export function fastestSplit(splits: readonly Split[], mode: Mode): Split | undefined {
  const whole = splits.filter(({ distanceM }) => distanceM === SPLIT_LENGTH_M[mode]);
  return whole.sort((a, b) => a.movingSeconds - b.movingSeconds).at(0);
}

/** A session in equal pieces, as many as a chart of its speed can use. */
export function speedProfileOf(session: Timed): Split[] {
  const pieces = Math.min(MAX_PROFILE_PIECES, Math.ceil(session.movingSeconds / SECONDS_PER_PROFILE_PIECE));
  return splitsOf(session, session.distanceM / Math.max(1, pieces));
}
