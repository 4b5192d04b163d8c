import { MS_PER_HOUR } from "@lake-trail/core/calendar";
import { clock } from "../clock";
import { lastSignMs, type OpenSession, resumedAtMs, trackOf } from "./open-sessions";

/** Fixes come every second or so, also at rest: this long without one needs explaining. */
const HOLE_MS = 2 * 60_000;

/** Longer than any lunch: whoever has not moved for so long forgot to finish. */
const IDLE_MS = 3 * MS_PER_HOUR;

/** After a restart, the batches that would fill a hole may still be queued. */
export const QUEUED_BATCHES_WAIT_MS = 3000;

const RUNTIME_STARTED_MS = clock.now();

function predatesRuntime({ rig }: OpenSession, fixMs: number): boolean {
  return rig.clock.now() - fixMs > clock.now() - RUNTIME_STARTED_MS;
}

export interface Hole {
  fromMs: number;
  toMs: number;
  /** A restart alone proves nothing, and nor does a hole. Together they mean that the OS stopped the recording. */
  kind: "interrupted" | "idle" | "signalGap";
}

/** The holes between a recording's last sign of life and these times, which are in order. */
export function findHoles(session: OpenSession, times: readonly number[]): Hole[] {
  const holes: Hole[] = [];
  let fromMs = lastSignMs(session);
  for (const toMs of times) {
    if (toMs - fromMs > HOLE_MS) {
      const restarted = !session.startedHere && predatesRuntime(session, fromMs);
      holes.push({ fromMs, toMs, kind: restarted ? "interrupted" : toMs - fromMs >= IDLE_MS ? "idle" : "signalGap" });
    }
    fromMs = Math.max(fromMs, toMs);
  }
  return holes;
}

/** When a recording last moved, if that is so long before `nowMs` that it should pause there. */
export async function idleSinceMs(session: OpenSession, nowMs: number): Promise<number | null> {
  const { tracker, newestMs } = await trackOf(session);
  const sinceMs = Math.max(tracker.read(newestMs).lastMovementMs ?? 0, resumedAtMs(session));
  return nowMs - sinceMs >= IDLE_MS ? sinceMs : null;
}
