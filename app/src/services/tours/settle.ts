import { challengesMet, type SettledTour, settleTour } from "@lake-trail/core/awards";
import { totalsCountedOnce } from "@lake-trail/core/calendar";
import type { Lake } from "@lake-trail/core/lakes";
import type { Measurement } from "@lake-trail/core/tracking";
import { addCertificate, addCoupons, addMedalAwards, listCoupons } from "@/data/awards";
import type { Db } from "@/data/database";
import { getLake, getLakeVersion } from "@/data/lakes";
import { listMeasurements, listOpenMeasurements, summedDistanceM } from "@/data/measurements";
import { getProfile } from "@/data/profiles";
import { getTour, listCompletedCircuits, updateTour } from "@/data/tours";
import { clock } from "../clock";

const COMPLETED = { status: "completed", percent: 100, neededKm: 0 } as const;

/**
 * Works out a tour's progress from its finished sessions, and adds the awards that the user does not hold yet. It
 * takes none away. Call it in the transaction that changed the sessions; `sessionId` is credited with what is new.
 */
export async function settleStoredTour(db: Db, tourId: string, sessionId: string | null = null): Promise<void> {
  const tour = await getTour(db, tourId);
  if (!tour) return;
  const { userId, lakeId, mode } = tour;

  const earlierLakes = new Set<Lake>();
  const finished = await listMeasurements(db, { tourId });
  const leftOpen = await listOpenMeasurements(db, tourId);
  for (const measurement of [...finished, ...leftOpen]) {
    const measuredOn = await getLakeVersion(db, lakeId, measurement.routeVersion ?? 0);
    // Coverage on a route that has yet to be fetched counts once `saveLake` has stored it.
    if (measuredOn) earlierLakes.add(measuredOn);
    else measurement.coverage = [];
  }
  const profile = await getProfile(db, userId);
  const name = profile?.certificateName ?? profile?.displayName ?? "";
  const lake = await getLake(db, lakeId);
  const settle = (measurements: Measurement[]): SettledTour =>
    settleTour({ lake, mode, name, measurements, earlierLakes: [...earlierLakes] });
  const progress = settle([...finished, ...leftOpen]);
  // A session left open on another phone shows as progress. It earns awards with a Finish here, which closes it.
  const settled = sessionId || leftOpen.length === 0 ? progress : settle(finished);

  const { coveredKm, percent, neededKm, distanceM, movingSeconds, covered } = progress;
  const { certificate } = settled;
  const completes = tour.status === "active" && certificate !== null;
  await updateTour(db, tourId, {
    ...{ coveredKm, percent, neededKm, distanceM, movingSeconds, covered },
    ...(completes || tour.status === "completed" ? COMPLETED : {}),
    completedAtMs: completes ? settled.completedAtMs : tour.completedAtMs,
  });
  await addMedalAwards(
    db,
    settled.medals.map(({ medal, reachedAtMs }) => ({
      ...{ userId, tourId, sessionId },
      medalId: medal.id,
      awardedAtMs: reachedAtMs,
    })),
  );
  if (completes) await addCertificate(db, { tourId, userId, sessionId, issuedAtMs: clock.now(), facts: certificate });
  if (completes || sessionId) await addPendingCoupons(db, userId, sessionId);
}

async function addPendingCoupons(db: Db, userId: string, sessionId: string | null): Promise<void> {
  const held = new Set((await listCoupons(db, userId)).map((coupon) => coupon.challengeId));
  const completedLakeIds = (await listCompletedCircuits(db, userId)).map((circuit) => circuit.lakeId);
  const newlyMet = (distanceM: number): ReturnType<typeof challengesMet> =>
    challengesMet({ completedLakeIds, distanceM }).filter((challenge) => !held.has(challenge.id));

  let met = newlyMet(await summedDistanceM(db, userId));
  // The exact distance needs every session, so it is worked out only when the plain sum would earn a coupon.
  if (met.some((challenge) => challenge.rule === "distance_total")) {
    const timelines = (await listMeasurements(db, { userId })).map((measurement) => measurement.timeline);
    met = newlyMet(totalsCountedOnce(timelines).distanceM);
  }
  await addCoupons(
    db,
    met.map(({ id }) => ({ userId, challengeId: id, sessionId, earnedAtMs: clock.now() })),
  );
}
