import { metresBetween } from "../geo";
import { distanceToRoute, mergeSpans, type RouteSpan, snapToRoute, subtractSpans, withSpan } from "../lakes";
import { SPEED_CAP_KMH, TRACKER_VERSION } from "./limits";
import type { Fix, Totals, Tracker, TrackerCheckpoint, TrackerOptions, TrackLog } from "./model";

interface State {
  timeMs: number;
  anchor: Fix | null;
  totals: Totals | null;
  speedKmh: number;
}

export function createTracker({ mode, route }: TrackerOptions, checkpoints: TrackerCheckpoint[] = []): Tracker {
  const log: TrackLog = {
    path: checkpoints.flatMap((c) => c.log.path),
    coverage: checkpoints.flatMap((c) => c.log.coverage),
    timeline: checkpoints.flatMap((c) => c.log.timeline),
  };
  const s: State = { timeMs: -1, anchor: null, totals: null, speedKmh: 0, ...(checkpoints.at(-1)?.state as object) };
  let saved = [log.path.length, log.coverage.length, log.timeline.length];
  let covered: RouteSpan[] = mergeSpans(log.coverage);
  const cover = (from: Fix, to: Fix): void => {
    const [a, b] = [from, to].map((fix) => route && snapToRoute(route, fix)?.index);
    if (a == null || b == null || a === b || Math.abs(a - b) > 100) return;
    for (const span of subtractSpans({ fromIndex: Math.min(a, b), toIndex: Math.max(a, b) }, covered)) {
      log.coverage.push({ ...span, fromMs: to.timeMs, toMs: to.timeMs });
      covered = withSpan(covered, span);
    }
  };
  return {
    log,
    push(fix) {
      if (fix.timeMs <= s.timeMs) return;
      s.timeMs = fix.timeMs;
      if (!fix.accuracyM || fix.accuracyM < 0 || fix.accuracyM > 30) return;
      const { anchor } = s;
      const metres = anchor ? metresBetween(anchor, fix) : 0;
      if (anchor?.segment === fix.segment && metres < 15) return;
      const seconds = anchor ? (fix.timeMs - anchor.timeMs) / 1000 : 1;
      s.speedKmh = (metres / seconds) * 3.6;
      const joined = anchor?.segment === fix.segment && s.speedKmh < SPEED_CAP_KMH[mode];
      s.anchor = fix;
      log.path.push({ lat: fix.lat, lon: fix.lon, timeMs: fix.timeMs, startsLine: !joined });
      if (!s.totals) log.timeline.push((s.totals = { timeMs: fix.timeMs, distanceM: 0, movingSeconds: 0 }));
      if (!joined) return;
      if (s.totals.distanceM && Math.floor(s.totals.timeMs / 60_000) < Math.floor(fix.timeMs / 60_000))
        log.timeline.push(s.totals);
      const movingSeconds = s.totals.movingSeconds + Math.round(seconds > 60 ? 0 : seconds);
      s.totals = { timeMs: fix.timeMs, distanceM: s.totals.distanceM + metres, movingSeconds };
      cover(anchor, fix);
    },
    read() {
      const off = route && s.anchor && !snapToRoute(route, s.anchor) ? distanceToRoute(route, s.anchor) : null;
      return {
        status: !s.anchor ? "waiting" : off ? "offRoute" : "counting",
        distanceM: s.totals?.distanceM ?? 0,
        movingSeconds: s.totals?.movingSeconds ?? 0,
        speedKmh: s.speedKmh,
        position: s.anchor,
        offRouteM: off,
        lastMovementMs: s.totals?.timeMs ?? null,
        covered,
      };
    },
    checkpoint() {
      const part = {
        path: log.path.slice(saved[0]),
        coverage: log.coverage.slice(saved[1]),
        timeline: log.timeline.slice(saved[2]),
      };
      saved = [log.path.length, log.coverage.length, log.timeline.length];
      return { trackerVersion: TRACKER_VERSION, timeMs: s.timeMs, state: { ...s }, log: part };
    },
    measure: () => ({
      trackerVersion: TRACKER_VERSION,
      routeVersion: route?.lake.routeVersion ?? null,
      distanceM: s.totals?.distanceM ?? 0,
      movingSeconds: s.totals?.movingSeconds ?? 0,
      path: [...log.path],
      coverage: [...log.coverage],
      timeline: s.totals?.distanceM ? [...log.timeline, s.totals] : [...log.timeline],
    }),
  };
}

/** Measures a whole session. Of fixes with the same time, the first counts. */
export function measureFixes(fixes: readonly Fix[], options: TrackerOptions): ReturnType<Tracker["measure"]> {
  const tracker = createTracker(options);
  for (const fix of [...fixes].sort((a, b) => a.timeMs - b.timeMs)) tracker.push(fix);
  return tracker.measure();
}
