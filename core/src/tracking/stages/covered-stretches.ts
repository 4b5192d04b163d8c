import { mergeSpans, type Route, type RouteSpan, subtractSpans, withSpan } from "../../lakes";
import { MINUTE_MS } from "../limits";
import type { Log } from "../log";
import type { CoveredStretch } from "../model";
import { totalsAt } from "../timeline";

const HOUR_MS = 60 * MINUTE_MS;
/** Times within a stretch are interpolated, so it is kept short. */
const MAX_STRETCH_MS = MINUTE_MS;

/** A way along the route, in the order of travel: `endIndex` is the lower one going backwards. */
export interface Passage {
  startIndex: number;
  startMs: number;
  endIndex: number;
  endMs: number;
  bridged: boolean;
}

function stretchOf({ startIndex, startMs, endIndex, endMs, bridged }: Passage): CoveredStretch {
  const stretch =
    startIndex < endIndex
      ? { fromIndex: startIndex, toIndex: endIndex, fromMs: startMs, toMs: endMs }
      : { fromIndex: endIndex, toIndex: startIndex, fromMs: endMs, toMs: startMs };
  return bridged ? { ...stretch, bridged } : stretch;
}

/** The steps of a stretch that were passed first. */
export function firstSteps(stretch: CoveredStretch, steps: number): CoveredStretch {
  const { fromIndex, toIndex, fromMs, toMs } = stretch;
  const elapsedMs = Math.round((Math.abs(toMs - fromMs) * steps) / (toIndex - fromIndex));
  return fromMs <= toMs
    ? { ...stretch, toIndex: fromIndex + steps, toMs: fromMs + elapsedMs }
    : { ...stretch, fromIndex: toIndex - steps, fromMs: toMs + elapsedMs };
}

/** Writes the log's coverage: each step of the route the first time that it is seen, and the first time bridged. */
export class CoveredStretches {
  /** Both are replaced and never changed, so that a reader can tell a change by identity. */
  seen: readonly RouteSpan[] = [];
  bridged: readonly CoveredStretch[] = [];

  /** `state.open` is the newest stretch, which may still grow and so is not in the log yet. */
  constructor(
    private readonly state: { open: Passage | null },
    private readonly log: Log,
  ) {
    this.reread();
  }

  /** Catches up with a state and a log that were put back. */
  reread(): void {
    const { open } = this.state;
    const all = open ? [...this.log.lists.coverage, stretchOf(open)] : this.log.lists.coverage;
    this.seen = mergeSpans(all.filter((stretch) => !stretch.bridged));
    this.bridged = all.filter((stretch) => stretch.bridged);
  }

  /** The passage's indices may lie a lap outside the route's, so that the way between them has no seam. */
  cover({ stepCount }: Route, passage: Passage): void {
    const low = Math.min(passage.startIndex, passage.endIndex);
    const high = Math.max(passage.startIndex, passage.endIndex);
    for (const lap of low < 0 ? [0, -stepCount] : high > stepCount ? [0, stepCount] : [0]) {
      const span = { fromIndex: Math.max(0, low - lap), toIndex: Math.min(stepCount, high - lap) };
      const fresh = subtractSpans(span, passage.bridged ? mergeSpans([...this.seen, ...this.bridged]) : this.seen);
      if (!fresh.length) continue;
      this.addSteps(fresh, passage, lap);
      if (passage.bridged) this.reread();
      else this.seen = withSpan(this.seen, span);
    }
  }

  close(): void {
    if (this.state.open) this.log.lists.coverage.push(stretchOf(this.state.open));
    this.state.open = null;
  }

  /** Takes back what was covered after `timeMs`. The timeline, which must still be whole, shows where that was. */
  takeBack(timeMs: number): void {
    this.close();
    const { coverage, timeline } = this.log.lists;
    const distanceAt = (atMs: number): number => totalsAt(timeline, atMs).distanceM;
    const first = coverage.findIndex(({ fromMs, toMs }) => Math.max(fromMs, toMs) > timeMs);
    if (first < 0) return;
    for (const stretch of this.log.removeFrom("coverage", first)) {
      const { fromIndex, toIndex, fromMs, toMs } = stretch;
      const [startM, endM] = [Math.min(fromMs, toMs), Math.max(fromMs, toMs)].map(distanceAt);
      const share = Math.max(fromMs, toMs) <= timeMs ? 1 : (distanceAt(timeMs) - startM) / (endM - startM || Infinity);
      const steps = Math.floor(share * (toIndex - fromIndex));
      if (steps > 0) coverage.push(firstSteps(stretch, steps));
    }
    this.reread();
  }

  private addSteps(spans: RouteSpan[], { startIndex, startMs, endIndex, endMs, bridged }: Passage, lap: number): void {
    const direction = Math.sign(endIndex - startIndex);
    const stepMs = (endMs - startMs) / Math.abs(endIndex - startIndex);
    for (const span of direction > 0 ? spans : spans.reverse()) {
      for (let count = 0; count < span.toIndex - span.fromIndex; count++) {
        const from = direction > 0 ? span.fromIndex + count : span.toIndex - count;
        const fromMs = startMs + stepMs * Math.abs(from + lap - startIndex);
        this.addStep({
          startIndex: from,
          startMs: Math.round(fromMs),
          endIndex: from + direction,
          endMs: Math.round(fromMs + stepMs),
          bridged,
        });
      }
    }
  }

  private addStep(step: Passage): void {
    const { open } = this.state;
    // Budapest's midnight is on a full hour, so a stretch within one hour has one date.
    const hourStartMs = Math.floor(step.endMs / HOUR_MS) * HOUR_MS;
    const joins = open?.endIndex === step.startIndex && open.bridged === step.bridged;
    if (joins && open.startMs >= Math.max(hourStartMs, step.endMs - MAX_STRETCH_MS)) {
      open.endIndex = step.endIndex;
      open.endMs = step.endMs;
    } else {
      this.close();
      this.state.open = { ...step, startMs: Math.max(step.startMs, hourStartMs) };
    }
  }
}
