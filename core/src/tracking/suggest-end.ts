import { MINUTE_MS } from "./limits";
import type { Drive, Totals, TrackLog } from "./model";
import { totalsAt } from "./timeline";

export interface EndSuggestion {
  /** Keep the fixes up to and including this time. */
  timeMs: number;
  reason: "vehicle" | "standstill";
}

/** From the car to the door. More is a trip that went on, as after a ferry. */
const TO_THE_DOOR = { seconds: 600, metres: 1500 };
const LONG_STANDSTILL_MS = 10 * MINUTE_MS;
/** Moving about the house does not end a standstill. */
const INDOORS_M = 150;

/** Where a session probably ended, if its tail is a drive or a long standstill. `endMs` is its last fix's time. */
export function suggestEnd(
  { timeline, drives }: Pick<TrackLog, "timeline" | "drives">,
  endMs: number,
): EndSuggestion | null {
  if (!timeline.length) return null;
  const boardedMs = boardingBefore(endMs, drives, timeline);
  if (boardedMs !== null) return { timeMs: boardedMs, reason: "vehicle" };

  const totalM = timeline[timeline.length - 1].distanceM;
  const arrival = timeline.find(({ timeMs, distanceM }, index) => {
    const restMs = (timeline[index + 1]?.timeMs ?? endMs) - timeMs;
    return index > 0 && restMs >= LONG_STANDSTILL_MS && totalM - distanceM <= INDOORS_M;
  });
  return arrival ? { timeMs: arrival.timeMs, reason: "standstill" } : null;
}

/** The start of the drives that end the session, with at most an errand between them. */
function boardingBefore(endMs: number, drives: readonly Drive[], timeline: readonly Totals[]): number | null {
  let boardedMs: number | null = null;
  for (const { fromMs, toMs } of [...drives].reverse()) {
    const left = totalsAt(timeline, toMs);
    const until = totalsAt(timeline, boardedMs ?? endMs);
    if (until.movingSeconds - left.movingSeconds > TO_THE_DOOR.seconds) break;
    if (until.distanceM - left.distanceM > TO_THE_DOOR.metres) break;
    boardedMs = fromMs;
  }
  return boardedMs;
}
