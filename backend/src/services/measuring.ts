import { MAX_POINTS_PER_SESSION, Refusal, type TrackPoint } from "@lake-trail/core/contracts";
import { type Lake, routeOf } from "@lake-trail/core/lakes";
import { progressOf } from "@lake-trail/core/progress";
import {
  createTracker,
  type Measurement,
  type PathPoint,
  type Pause,
  segmentAt,
  type Tracker,
  TRACKER_VERSION,
  type TrackerCheckpoint,
  type TrackLog,
} from "@lake-trail/core/tracking";
import { setImmediate as otherRequests } from "node:timers/promises";
import type { ResumePoint, sessions } from "../db/schema";
import type { Context } from "./context";
import { lakeWithRoute } from "./lakes";
import type { Tour } from "./tours";
import { readPoints } from "./tracks";

/** How long measuring runs before others are served. It is a time, since a fix after a hole takes far longer. */
const SLICE_MS = 4;
const POINTS_PER_CLOCK_READ = 16;

/**
 * A measurement is written, read and sent as one piece of JSON, which blocks the event loop, so its lists are bounded.
 * A timeline gets about an entry for each minute on the move: it takes sparse fixes over weeks to reach these.
 */
export const LOG_LIMITS = { timeline: 8000, newestKeptWhole: 2000, holes: 2000 };
const QUARTER_HOUR_MS = 15 * 60_000;

/** A session's points: those stored below `nextSeq`, but for any after `cutAtMs`, and then `added`. */
export interface Track extends Pick<typeof sessions.$inferSelect, "id" | "nextSeq" | "pauses" | "resumePoint"> {
  added: TrackPoint[];
  cutAtMs: number | null;
  /** The route that the phone showed. */
  routeVersion?: number | null;
}

export interface MeasuredTrack {
  measurement: Measurement;
  hasMockedFixes: boolean;
  /** How many points had been measured before and were measured again. */
  repeatedPoints: number;
  /** Costs a copy of the tracker's state, so only an open session asks for it. */
  resumePoint(): ResumePoint;
}

const START = { nextSeq: 0, pointCount: 0, latestFixMs: -1, hasMockedFixes: false, checkpoints: [] };

function unlessNotFound(error: unknown): undefined {
  if (!(error instanceof Refusal && error.code === "not_found")) throw error;
}

/** The newest route, and the older one that the phone showed, if the server has it. */
async function routesFor(context: Context, newest: Lake, shownVersion?: number | null): Promise<Lake[]> {
  const isOlder = shownVersion && shownVersion < newest.routeVersion;
  const shown = isOlder && (await lakeWithRoute(context, newest.id, shownVersion).catch(unlessNotFound));
  return shown ? [newest, shown] : [newest];
}

/** Only what the pauses say about the time up to `latestFixMs` matters to the fixes so far. */
function conditionsOf({ production }: Context, lakes: Lake[], pauses: Pause[], latestFixMs: number): string {
  const past = pauses
    .filter(({ fromMs }) => fromMs < latestFixMs)
    .map(({ fromMs, toMs }) => [fromMs, toMs !== null && toMs <= latestFixMs ? toMs : null]);
  return JSON.stringify([TRACKER_VERSION, production, lakes.map(({ routeVersion }) => routeVersion), past]);
}

async function pointsFrom({ db }: Context, track: Track, fromSeq: number): Promise<TrackPoint[]> {
  const stored = fromSeq < track.nextSeq ? await readPoints(db, track.id, fromSeq, MAX_POINTS_PER_SESSION) : [];
  const kept = stored.filter(({ timeMs }) => timeMs <= (track.cutAtMs ?? Infinity));
  return kept.concat(track.added).sort((a, b) => a.timeMs - b.timeMs);
}

/** Goes on from the resume point, unless a late fix, a cut, a changed pause or a new route or tracker has outdated it. */
async function pointsToMeasure(
  context: Context,
  track: Track,
  lakes: Lake[],
): Promise<{ from: Omit<ResumePoint, "conditions">; points: TrackPoint[] }> {
  const from = track.resumePoint;
  if (from && from.conditions === conditionsOf(context, lakes, track.pauses, from.latestFixMs)) {
    const points = await pointsFrom(context, track, from.nextSeq);
    const firstChangeMs = Math.min(points[0]?.timeMs ?? Infinity, track.cutAtMs ?? Infinity);
    if (firstChangeMs >= from.latestFixMs) return { from, points };
  }
  return { from: START, points: await pointsFrom(context, track, 0) };
}

/**
 * Thins an overlong timeline to the last entry of each quarter of an hour, which changes no total and no day's distance.
 * The newest entries and holes stay, since a resumed tracker looks back at them.
 */
function withinLimits({ timeline, holes }: Omit<TrackLog, "path">): Pick<TrackLog, "timeline" | "holes"> {
  const quarterAt = (index: number): number => Math.floor(timeline[index].timeMs / QUARTER_HOUR_MS);
  const thinnedBefore = timeline.length > LOG_LIMITS.timeline ? timeline.length - LOG_LIMITS.newestKeptWhole : 0;
  return {
    timeline: timeline.filter((_, at) => at === 0 || at >= thinnedBefore || quarterAt(at) < quarterAt(at + 1)),
    holes: holes.slice(-LOG_LIMITS.holes),
  };
}

/** A checkpoint that needs no earlier ones. No figure depends on the path, which is most of the log. */
function wholeCheckpoint(tracker: Tracker): TrackerCheckpoint {
  const logFrom = { path: 0, coverage: 0, timeline: 0, holes: 0, drives: 0 };
  return { ...tracker.checkpoint(), log: { ...tracker.log, ...withinLimits(tracker.log), path: [] }, logFrom };
}

/** In production, mocked fixes are as good as none. */
function countedPoints({ production }: Context, points: TrackPoint[]): TrackPoint[] {
  return production ? points.filter(({ mocked }) => !mocked) : points;
}

async function pushAll(tracker: Tracker, points: TrackPoint[], pauses: Pause[]): Promise<void> {
  let sliceStartMs = performance.now();
  for (let index = 0; index < points.length; index++) {
    if (index % POINTS_PER_CLOCK_READ === 0 && performance.now() - sliceStartMs > SLICE_MS) {
      await otherRequests();
      sliceStartMs = performance.now();
    }
    const { timeMs, lat, lon, accuracyM, speedMps } = points[index];
    const segment = segmentAt(timeMs, pauses);
    if (segment !== null) tracker.push({ timeMs, lat, lon, accuracyM, speedMps, segment });
  }
}

/**
 * Measures on the newest route, or on the one that the phone showed if that is covered more.
 * Call it outside a transaction: a long track takes a while, and others are served in between.
 */
export async function measureTrack(
  context: Context,
  { lake, mode }: { lake: Lake; mode: Tour["mode"] },
  track: Track,
): Promise<MeasuredTrack> {
  const lakes = await routesFor(context, lake, track.routeVersion);
  const { from, points } = await pointsToMeasure(context, track, lakes);
  const trusted = countedPoints(context, points);
  const hasMockedFixes = from.hasMockedFixes || trusted.length < points.length;

  const trackers = lakes.map((one, at) => {
    return createTracker({ mode, route: routeOf(one) }, from.checkpoints.slice(at, at + 1));
  });
  for (const tracker of trackers) await pushAll(tracker, trusted, track.pauses);
  const [onNewest, onShown] = trackers.map((tracker): Measurement => {
    const { path: _, ...measurement } = tracker.measure();
    return { ...measurement, ...withinLimits(measurement) };
  });
  const coversMore =
    onShown && progressOf(lakes[1], onShown.coverage).coveredKm > progressOf(lake, onNewest.coverage).coveredKm;

  const latestFixMs = points.at(-1)?.timeMs ?? from.latestFixMs;
  return {
    measurement: coversMore ? onShown : onNewest,
    hasMockedFixes,
    repeatedPoints: (track.resumePoint?.pointCount ?? 0) - from.pointCount,
    resumePoint: () => ({
      nextSeq: (track.added.at(-1)?.seq ?? track.nextSeq - 1) + 1,
      pointCount: from.pointCount + points.length,
      latestFixMs,
      hasMockedFixes,
      conditions: conditionsOf(context, lakes, track.pauses, latestFixMs),
      checkpoints: trackers.map(wholeCheckpoint),
    }),
  };
}

/** The accepted points of a stored session. Only a bridge depends on the route, so most tracks are spared the snapping. */
export async function measurePath(
  context: Context,
  { lakeId, mode }: Tour,
  session: typeof sessions.$inferSelect,
): Promise<PathPoint[]> {
  const { holes, routeVersion } = session.measurement;
  const lake = holes?.length && routeVersion ? await lakeWithRoute(context, lakeId, routeVersion) : undefined;
  const tracker = createTracker({ mode, route: lake && routeOf(lake) });
  const points = await pointsFrom(context, { ...session, added: [], cutAtMs: null }, 0);
  await pushAll(tracker, countedPoints(context, points), session.pauses);
  return tracker.measure().path;
}
