// The operator's way to take a session's ranks and awards back. Nothing else withdraws a confirmed award.
import { type CertificateFacts, type MedalId, MEDALS } from "@lake-trail/core/awards";
import { and, eq, isNull, notInArray } from "drizzle-orm";
import { certificates, coupons, medals, sessions, tours, users, withdrawnAwards } from "../db/schema";
import { OperatorError } from "../operator-error";
import { evaluateStoredTour, updateProgress } from "./awards";
import { type Change, changeRecords, type Context } from "./context";
import { readChallenges } from "./coupons";
import { lakeWithRoute } from "./lakes";
import { recountDays } from "./session-days";
import { emptyMeasurement, ownSession, putSession, type Session, VOIDED } from "./sessions";
import { isActiveTour, ownTour, type Tour } from "./tours";

interface VoidedSession {
  email: string;
  /** Both as they were before. */
  session: Session;
  tour: Tour;
  withdrawn: { medalIds: MedalId[]; serial?: string; couponCodes: string[] };
  /** Coupons that are no longer earned, and stay because a partner has honoured them. */
  redeemedCodes: string[];
}

async function tellPhones({ db, user, revision }: Change, awardId: string): Promise<void> {
  await db
    .insert(withdrawnAwards)
    .values({ userId: user.id, id: awardId, revision })
    .onConflictDoUpdate({ target: [withdrawnAwards.userId, withdrawnAwards.id], set: { revision } });
}

/** The track stays, as evidence and for its owner. */
async function emptySession(change: Change, tour: Tour, session: Session): Promise<void> {
  const emptied = { measurement: emptyMeasurement(tour.mode), timelineFromMs: null, timelineToMs: null };
  await putSession(change, { ...session, ...emptied, notCounted: VOIDED, revision: change.revision });
  const voidedStarts = [...new Set([...change.user.voidedStarts, session.startedAtMs])];
  await change.db.update(users).set({ voidedStarts }).where(eq(users.id, session.userId));
  const addedSeconds = await recountDays(change, { id: session.id, tour, timeline: [] }, session.measurement.timeline);
  // On the tour's own route: carrying it over to a newer one may issue awards, and is left to the next sync.
  const lake = await lakeWithRoute(change, tour.lakeId, tour.routeVersion);
  await updateProgress(change, { ...tour, coveredKm: 0, finalCoverage: null }, { lake, addedSeconds });
}

/** For a lap that is whole without the session. The serial and the name stay. */
async function restateCertificate({ db, revision }: Change, tourId: string, facts: CertificateFacts): Promise<void> {
  const isOfTour = eq(certificates.tourId, tourId);
  const [held] = await db.select().from(certificates).where(isOfTour);
  const restated = { ...facts, name: held.facts.name };
  await db.update(certificates).set({ facts: restated, revision }).where(isOfTour);
  await db.update(tours).set({ completedAtMs: facts.completedAtMs }).where(eq(tours.id, tourId));
}

/** Returns its serial. The tour can be completed again; if the next has begun, it is abandoned, since only one is active. */
async function withdrawCertificate(change: Change, tour: Tour): Promise<string> {
  const { db } = change;
  const status = (await db.$count(tours, isActiveTour(tour))) ? "abandoned" : "active";
  await db.update(tours).set({ status, completedAtMs: null }).where(eq(tours.id, tour.id));
  const [{ serial }] = await db.delete(certificates).where(eq(certificates.tourId, tour.id)).returning();
  await tellPhones(change, tour.id);
  return serial;
}

/** Returns the serial, if the certificate is withdrawn. */
async function reviewCertificate(change: Change, tour: Tour, voided: Session): Promise<string | undefined> {
  if (tour.completedAtMs === null) return;
  const { certificate: facts } = await evaluateStoredTour(change, tour);
  if (!facts) return withdrawCertificate(change, tour);
  const wasPartOfLap = voided.measurement.timeline[0]?.timeMs <= tour.completedAtMs;
  if (wasPartOfLap) await restateCertificate(change, tour.id, facts);
}

type Reach = Pick<typeof medals.$inferSelect, "medalId" | "tourId" | "awardedAtMs">;

/** Each time that a tour of the user's reached a medal of this lake, earliest first. */
async function medalsReachedAt(change: Change, lakeId: Tour["lakeId"]): Promise<Reach[]> {
  const reaches: Reach[] = [];
  const isAtLake = and(eq(tours.userId, change.user.id), eq(tours.lakeId, lakeId));
  for (const tour of await change.db.select().from(tours).where(isAtLake)) {
    const result = await evaluateStoredTour(change, tour);
    for (const { id: medalId } of MEDALS[lakeId]) {
      // A completed tour has them all, even if its sessions have been deleted.
      const awardedAtMs = result.medals.find(({ medal }) => medal.id === medalId)?.reachedAtMs ?? tour.completedAtMs;
      if (awardedAtMs !== null) reaches.push({ medalId, tourId: tour.id, awardedAtMs });
    }
  }
  return reaches.sort((a, b) => a.awardedAtMs - b.awardedAtMs);
}

/** Moves each of the tour's medals to where it is now first reached. Returns those that no tour reaches, which go. */
async function reviewMedals(change: Change, tour: Tour): Promise<MedalId[]> {
  const { db, revision } = change;
  const reaches = await medalsReachedAt(change, tour.lakeId);
  const withdrawnIds: MedalId[] = [];
  for (const { medalId } of await db.select().from(medals).where(eq(medals.tourId, tour.id)).orderBy(medals.medalId)) {
    const isThisMedal = and(eq(medals.tourId, tour.id), eq(medals.medalId, medalId));
    const first = reaches.find((reach) => reach.medalId === medalId);
    if (first) {
      await db
        .update(medals)
        .set({ ...first, revision })
        .where(isThisMedal);
    } else {
      await db.delete(medals).where(isThisMedal);
      await tellPhones(change, medalId);
      withdrawnIds.push(medalId);
    }
  }
  return withdrawnIds;
}

/** Returns the codes of the coupons whose challenge is no longer met. */
async function reviewCoupons(change: Change): Promise<{ couponCodes: string[]; redeemedCodes: string[] }> {
  const { db, user } = change;
  const { metIds } = await readChallenges(change);
  const withheld = user.withheldChallengeIds?.filter((id) => metIds.includes(id));
  await db
    .update(users)
    .set({ withheldChallengeIds: withheld?.length ? withheld : null })
    .where(eq(users.id, user.id));

  const isUnearned = and(eq(coupons.userId, user.id), notInArray(coupons.challengeId, metIds));
  const withdrawn = await db
    .delete(coupons)
    .where(and(isUnearned, isNull(coupons.redeemedAtMs)))
    .returning();
  for (const { challengeId } of withdrawn) await tellPhones(change, challengeId);
  const redeemed = await db.select().from(coupons).where(isUnearned);
  return { couponCodes: withdrawn.map(({ code }) => code), redeemedCodes: redeemed.map(({ code }) => code) };
}

/**
 * From now on the session counts for nothing, whatever its phone still sends. Its tour's awards and the user's coupons are
 * judged again by the sessions that remain, and what is withdrawn can be earned anew.
 */
export async function voidSession(context: Context, id: string): Promise<VoidedSession> {
  const [owner] = await context.db.select({ id: sessions.userId }).from(sessions).where(eq(sessions.id, id));
  if (!owner) throw new OperatorError(`There is no session ${id}. find-user lists a user's sessions.`);
  return changeRecords(context, owner.id, async (change) => {
    const session = await ownSession(change, owner.id, id);
    const tour = await ownTour(change, owner.id, session.tourId);
    await emptySession(change, tour, session);
    // In this order: medals and coupons depend on whether the tour is still completed.
    const serial = await reviewCertificate(change, tour, session);
    const medalIds = await reviewMedals(change, tour);
    const { couponCodes, redeemedCodes } = await reviewCoupons(change);
    return { email: change.user.email, session, tour, withdrawn: { medalIds, serial, couponCodes }, redeemedCodes };
  });
}
