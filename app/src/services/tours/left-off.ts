import { tourStanding } from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import { routeOf, vertexAt } from "@lake-trail/core/lakes";
import { type NewGap, newGaps } from "@lake-trail/core/progress";
import type { Db } from "@/data/database";
import { getLakeVersion } from "@/data/lakes";
import { getLastCovering } from "@/data/measurements";
import type { Session, Tour } from "@/data/schema";
import { getLatestTour } from "@/data/tours";
import { measuredTour } from "./evaluate-tour";

/** Where the tour's finished sessions last covered the route. After a Finish on a side way, that is where it branched off. */
export async function leftOffAt(db: Db, tour: Pick<Tour, "id" | "lakeId">): Promise<LatLon | null> {
  const measurement = (await getLastCovering(db, tour.id))?.measurement;
  const last = measurement?.coverage.at(-1);
  const measuredOn = await getLakeVersion(db, tour.lakeId, measurement?.routeVersion ?? 0);
  if (!last || !measuredOn) return null;
  return vertexAt(routeOf(measuredOn), last.fromMs <= last.toMs ? last.toIndex : last.fromIndex);
}

/** The same for the user's latest session: the best guess at where they are, until the GPS knows. */
export async function lastLeftOffAt(db: Db, userId: string): Promise<LatLon | null> {
  const tour = await getLatestTour(db, userId);
  return tour ? leftOffAt(db, tour) : null;
}

/** The gaps that a session left in its tour. Null once the tour is over or has moved on, when they are no longer news. */
export async function gapsLeftBy(db: Db, session: Session, tour: Tour): Promise<NewGap[] | null> {
  if (tour.status !== "active" || (await getLastCovering(db, tour.id))?.sessionKey !== session.key) return null;
  const measured = await measuredTour(db, tour);
  const earlier = measured.measurements.filter(({ timeline }) => timeline[0]?.timeMs < session.startedAtMs);
  const before = tourStanding({ ...measured, measurements: earlier }).covered;
  return newGaps(routeOf(measured.lake), before, tourStanding(measured).covered);
}
