import {
  challengesMet,
  evaluateTour,
  type MeasuredTour,
  medalsReached,
  type TourStanding,
  tourStanding,
} from "@lake-trail/core/awards";
import { totalsCountedOnce } from "@lake-trail/core/calendar";
import type { Lake } from "@lake-trail/core/lakes";
import { addCoupons, addMedalAwards, deleteMedalsOfTour, listCoupons } from "@/data/awards";
import { addCertificate } from "@/data/certificates";
import type { Db } from "@/data/database";
import { getLake, getLakeVersion } from "@/data/lakes";
import { listMeasurements, listTimelines, summedDistanceM } from "@/data/measurements";
import { getProfile, printedNameOf } from "@/data/accounts";
import type { Tour } from "@/data/schema";
import { getTour, listCompletedCircuits, updateTour } from "@/data/tours";
import { clock } from "../clock";

const COMPLETED = { status: "completed", percent: 100, neededKm: 0 } as const;

/** A session left open on another phone counts too: a Finish here closes it. */
export async function measuredTour(db: Db, { id, lakeId }: Pick<Tour, "id" | "lakeId">): Promise<MeasuredTour> {
  const measurements = await listMeasurements(db, id);
  const earlierLakes = new Set<Lake>();
  for (const measurement of measurements) {
    const measuredOn = await getLakeVersion(db, lakeId, measurement.routeVersion ?? 0);
    // Coverage on a route that has yet to be fetched counts once `saveLake` has stored it.
    if (measuredOn) earlierLakes.add(measuredOn);
    else measurement.coverage = [];
  }
  return { lake: await getLake(db, lakeId), measurements, earlierLakes: [...earlierLakes] };
}

function storeStanding(db: Db, tour: Tour, standing: TourStanding): Promise<void> {
  const { coveredKm, percent, neededKm, distanceM, movingSeconds, covered } = standing;
  const figures = { coveredKm, percent, neededKm, distanceM, movingSeconds, covered };
  if (tour.status !== "completed") return updateTour(db, tour.id, figures);
  // A completed tour keeps its kilometres when a session of it is deleted.
  return updateTour(db, tour.id, { ...figures, ...COMPLETED, coveredKm: Math.max(coveredKm, tour.coveredKm) });
}

// Call these in the transaction that changed the sessions.

/** For sessions and routes from the server. It awards nothing, since the server sends what they earned. */
export async function updateStanding(db: Db, tourId: string): Promise<void> {
  const tour = await getTour(db, tourId);
  if (tour) await storeStanding(db, tour, tourStanding(await measuredTour(db, tour)));
}

/** For a tour with a voided session. The server withdraws only what it gave, and a Finish offline may have added more. */
export async function deleteUnreachedMedals(db: Db, tourId: string): Promise<void> {
  const tour = await getTour(db, tourId);
  if (!tour || tour.status === "completed") return;
  const reachedIds = medalsReached(tour.lakeId, tourStanding(await measuredTour(db, tour))).map(({ id }) => id);
  await deleteMedalsOfTour(db, tourId, reachedIds);
}

/** For the Finish of `sessionId`, which is credited with the awards that the user does not hold yet. */
export async function evaluateStoredTour(db: Db, tourId: string, sessionId: string): Promise<void> {
  const tour = await getTour(db, tourId);
  if (!tour) return;
  const { userId, mode } = tour;
  const name = printedNameOf(await getProfile(db, userId));
  const { medals, certificate: facts, ...standing } = evaluateTour({ ...(await measuredTour(db, tour)), mode, name });

  await storeStanding(db, tour, standing);
  await addMedalAwards(
    db,
    medals.map(({ medal, reachedAtMs }) => ({
      userId,
      tourId,
      sessionId,
      medalId: medal.id,
      awardedAtMs: reachedAtMs,
    })),
  );
  if (facts && tour.status === "active") {
    await updateTour(db, tourId, { ...COMPLETED, completedAtMs: facts.completedAtMs });
    await addCertificate(db, { userId, tourId, issuedAtMs: clock.now(), facts });
  }
  await addPendingCoupons(db, userId, sessionId);
}

async function addPendingCoupons(db: Db, userId: string, sessionId: string): Promise<void> {
  const held = new Set((await listCoupons(db, userId)).map((coupon) => coupon.challengeId));
  const completedLakeIds = (await listCompletedCircuits(db, userId)).map((circuit) => circuit.lakeId);
  const newlyMet = (distanceM: number): ReturnType<typeof challengesMet> =>
    challengesMet({ completedLakeIds, distanceM }).filter((challenge) => !held.has(challenge.id));

  let met = newlyMet(await summedDistanceM(db, userId));
  // The exact distance needs every session, so it is worked out only when the plain sum would earn a coupon.
  if (met.some((challenge) => challenge.rule === "distance_total")) {
    met = newlyMet(totalsCountedOnce(await listTimelines(db, userId)).distanceM);
  }
  await addCoupons(
    db,
    met.map(({ id }) => ({ userId, challengeId: id, sessionId, earnedAtMs: clock.now() })),
  );
}
