import { metresBetween } from "../geo";
import { FAST_KMH, KMH_PER_MPS, SPEED_CAP_KMH } from "./limits";
import type { Fix, Mode, TrackerOptions } from "./model";
import { isUsable } from "./stages/outlier-filter";
import { measureFixes } from "./tracker";

/** Over this long, GPS noise hardly changes a speed. */
const LEG_MS = 30_000;
/** Less is a dash for the ferry, not the wrong mode. */
const WORTH_ASKING_M = 300;

/** Whether the fixes hold a stretch that is too fast for the mode, at a bike's speed. Far cheaper than measuring. */
export function looksLikeCycling(fixes: readonly Fix[], mode: Mode): boolean {
  let from: Fix | undefined;
  let stretchM = 0;
  for (const fix of fixes) {
    if (!isUsable(fix)) continue;
    if (from?.segment !== fix.segment) from = fix;
    if (fix.timeMs - from.timeMs < LEG_MS) continue;
    const metres = metresBetween(from, fix);
    const kmh = (metres / (fix.timeMs - from.timeMs)) * 1000 * KMH_PER_MPS;
    stretchM = kmh > SPEED_CAP_KMH[mode] && kmh < FAST_KMH.bike ? stretchM + metres : 0;
    if (stretchM >= WORTH_ASKING_M) return true;
    from = fix;
  }
  return false;
}

/** What a session measures as a ride, if that is clearly more than its `countedM`. `fixes` are in time order. */
export function distanceIfCycled(fixes: readonly Fix[], options: TrackerOptions, countedM: number): number | null {
  if (!looksLikeCycling(fixes, options.mode)) return null;
  const { distanceM } = measureFixes(fixes, { ...options, mode: "bike" });
  return distanceM - countedM >= WORTH_ASKING_M ? distanceM : null;
}
