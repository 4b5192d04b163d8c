import type { Fix, Mode, Totals } from "./model";

export interface EndSuggestion {
  /** Keep the fixes up to and including this time. */
  timeMs: number;
  reason: "vehicle" | "standstill";
}

/** Where a session probably ended, if its tail is a drive or a long standstill. `fixes` are in time order. */
export function suggestEnd(fixes: readonly Fix[], timeline: readonly Totals[], mode: Mode): EndSuggestion | null {
  const moved = timeline.at(-1);
  const last = fixes.at(-1);
  if (!mode || !moved || !last || last.timeMs - moved.timeMs < 600_000) return null;
  return { timeMs: moved.timeMs, reason: "standstill" };
}
