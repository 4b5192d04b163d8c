/** Fixes at `fromMs` and at `toMs` still belong to the recording. `toMs` is null while the pause lasts. */
export interface Pause {
  fromMs: number;
  toMs: number | null;
}

/** The segment of a fix taken at `timeMs`: how many pauses lie before it. Null inside a pause. */
export function segmentAt(timeMs: number, pauses: readonly Pause[]): number | null {
  let segment = 0;
  for (const { fromMs, toMs } of pauses) {
    if (timeMs <= fromMs) continue;
    if (toMs === null || timeMs < toMs) return null;
    segment++;
  }
  return segment;
}
