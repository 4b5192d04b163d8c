import { MAX_HOLE_S, MAX_LONG_HOLE_S } from "../limits";
import { apartM, mpsBetween, type Sample, secondsBetween } from "./sample";

// Wrong fixes can agree with each other for minutes, too long to wait for. So they are counted, and the tracker keeps
// a snapshot from before them. If the fixes then jump back, it returns to the snapshot, as if none had come.

/** Trusted samples that follow one another without a skip. */
export interface Line {
  first: Sample;
  last: Sample;
  count: number;
  /** It has been `WENT_SOMEWHERE_M` from its start, which a Wi-Fi guess or a cached position never gets. */
  travelled: boolean;
}

/** The samples since a jump, a hole or a frozen position, which may yet turn out to be wrong. */
export interface Doubt {
  kind: "jump" | "hole" | "frozen";
  /** The line as it stood before them, and the later stages' state at that moment. */
  line: Line;
  snapshot: unknown;
  first: Sample;
  travelled: boolean;
}

export const WENT_SOMEWHERE_M = 100;
/** No vehicle by these lakes is faster, so the fixes on one side of such a jump are wrong. */
export const IMPOSSIBLE_MPS = 55;
/** A shorter jump leaves the track about right, so undoing it is not worth a long hole. */
const FAR_JUMP_M = 300;
/** Each holds a snapshot, and checkpoints must stay small. */
export const MAX_DOUBTS = 2;

/** For how long samples that travel stay in doubt. Only after an impossible jump can they be wrong for all that. */
function travellingDoubtS({ kind, line, first }: Doubt): number {
  if (kind !== "jump" || !line.travelled || mpsBetween(line.last, first) < IMPOSSIBLE_MPS) return 0;
  return apartM(line.last, first) > FAR_JUMP_M ? MAX_LONG_HOLE_S : MAX_HOLE_S;
}

/** Updates a doubt with a newly trusted sample, and says whether it still stands. */
export function outlasts(doubt: Doubt, sample: Sample): boolean {
  doubt.travelled ||= apartM(doubt.first, sample) > (doubt.kind === "frozen" ? 0 : WENT_SOMEWHERE_M);
  return secondsBetween(doubt.line.last, sample) <= (doubt.travelled ? travellingDoubtS(doubt) : MAX_LONG_HOLE_S);
}

/**
 * Whether the move from `last` to `sample` speaks against the doubted samples: they went nowhere, or ceased for longer
 * than they had lasted, or it undoes the jump that led to them. A second jump ahead does not.
 */
export function isContradicted({ line, first, travelled }: Doubt, last: Sample, sample: Sample): boolean {
  if (!travelled || secondsBetween(last, sample) > secondsBetween(first, last)) return true;
  const afterBoth = { lat: first.lat + sample.lat - last.lat, lon: first.lon + sample.lon - last.lon };
  return apartM(line.last, afterBoth) < Math.max(apartM(line.last, first), apartM(last, sample));
}
