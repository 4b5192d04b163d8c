import { MAX_POINTS_PER_SESSION } from "@lake-trail/core/contracts";
import { routeOf } from "@lake-trail/core/lakes";
import { createTracker, type Measurement, type Pause, segmentAt } from "@lake-trail/core/tracking";
import { setImmediate as otherRequests } from "node:timers/promises";
import { readPoints } from "../db/tracks";
import type { Context } from "./context";
import { lakeWithRoute } from "./lakes";
import type { Tour } from "./tours";

/** A few milliseconds of work. */
const POINTS_PER_TURN = 500;

/** Call it outside a transaction: a long day's track takes a while, and other requests are served in between. */
export async function measureTrack(
  context: Context,
  tour: Tour,
  sessionId: string,
  pauses: Pause[],
): Promise<Measurement> {
  const route = routeOf(await lakeWithRoute(context, tour.lakeId));
  const points = await readPoints(context.db, sessionId, 0, MAX_POINTS_PER_SESSION);
  points.sort((a, b) => a.timeMs - b.timeMs);

  const tracker = createTracker({ mode: tour.mode, route });
  for (const [index, { timeMs, lat, lon, accuracyM, speedMps }] of points.entries()) {
    if (index % POINTS_PER_TURN === 0) await otherRequests();
    const segment = segmentAt(timeMs, pauses);
    if (segment !== null) tracker.push({ timeMs, lat, lon, accuracyM, speedMps, segment });
  }
  const { trackerVersion, routeVersion, distanceM, movingSeconds, coverage, timeline } = tracker.measure();
  return { trackerVersion, routeVersion, distanceM, movingSeconds, coverage, timeline };
}
