import { MAX_POINTS_PER_SESSION, type TrackPoint } from "@lake-trail/core/contracts";
import { type Lake, routeOf } from "@lake-trail/core/lakes";
import { progressOf } from "@lake-trail/core/progress";
import { createTracker, type Measurement, type Mode, type Pause, segmentAt } from "@lake-trail/core/tracking";
import { setImmediate as otherRequests } from "node:timers/promises";
import { readLake } from "../db/lakes";
import { readPoints } from "../db/tracks";
import type { Context } from "./context";
import { lakeWithRoute } from "./lakes";
import type { Tour } from "./tours";

/** A few milliseconds of work. */
const POINTS_PER_TURN = 500;

async function measureOn(lake: Lake, mode: Mode, points: TrackPoint[], pauses: Pause[]): Promise<Measurement> {
  const tracker = createTracker({ mode, route: routeOf(lake) });
  for (const [index, { timeMs, lat, lon, accuracyM, speedMps }] of points.entries()) {
    if (index % POINTS_PER_TURN === 0) await otherRequests();
    const segment = segmentAt(timeMs, pauses);
    if (segment !== null) tracker.push({ timeMs, lat, lon, accuracyM, speedMps, segment });
  }
  const { trackerVersion, routeVersion, distanceM, movingSeconds, coverage, timeline } = tracker.measure();
  return { trackerVersion, routeVersion, distanceM, movingSeconds, coverage, timeline };
}

/**
 * On the newest route, or on the older one that the phone showed if the track covers more of that. Call it outside a
 * transaction: a long day's track takes a while, and other requests are served in between.
 */
export async function measureTrack(
  context: Context,
  { lakeId, mode }: Tour,
  sessionId: string,
  { pauses, routeVersion }: { pauses: Pause[]; routeVersion?: number | null },
): Promise<Measurement> {
  const points = await readPoints(context.db, sessionId, 0, MAX_POINTS_PER_SESSION);
  points.sort((a, b) => a.timeMs - b.timeMs);
  const newest = await lakeWithRoute(context, lakeId);
  const onNewest = await measureOn(newest, mode, points, pauses);

  const shown =
    routeVersion && routeVersion < newest.routeVersion && (await readLake(context.db, lakeId, routeVersion));
  if (!shown) return onNewest;
  const onShown = await measureOn(shown, mode, points, pauses);
  const isBetter = progressOf(shown, onShown.coverage).coveredKm > progressOf(newest, onNewest.coverage).coveredKm;
  return isBetter ? onShown : onNewest;
}
