import { Refusal, type SessionUpload, type SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import { type Placeholders, prepared } from "../db/database";
import { mergedTours, sessions, tours } from "../db/schema";
import { type Change, changeRecords, type Context } from "./context";
import { loadRecords } from "./records";

export type Tour = typeof tours.$inferSelect;

/** The sessions of the tour that a statement updates. */
const ITS_SESSIONS = sql`from sessions where tour_id = tours.id`;
/** An emptied tour stays, since medals may name it, but it does not date the next. `least` ignores its null. */
const START_UNLESS_EMPTY = sql`case when exists (select ${ITS_SESSIONS}) then ${tours.startedAtMs} end`;

export const noSuchTour = (): Refusal => new Refusal("not_found", "You have no tour with this id.");

/** Picks the tour that an id stands for, after any merge. */
export const isTourNamed = (id: string | SQL<string>): SQL =>
  eq(tours.id, sql`coalesce((select tour_id from ${mergedTours} where id = ${id}), ${id})`);

export async function ownTour({ db }: Context, userId: string, id: string): Promise<Tour> {
  const [tour] = await db.select().from(tours).where(isTourNamed(id));
  if (tour?.userId !== userId) throw noSuchTour();
  return tour;
}

type NewTour = Omit<Tour, "completedAtMs" | "coveredKm" | "movingSeconds" | "finalCoverage">;

type LakeAndMode = Pick<Tour, "userId" | "lakeId" | "mode">;

export const isActiveTour = ({ userId, lakeId, mode }: LakeAndMode | Placeholders<LakeAndMode>): SQL | undefined =>
  and(eq(tours.userId, userId), eq(tours.lakeId, lakeId), eq(tours.mode, mode), eq(tours.status, "active"));

const mergeIntoActive = prepared((db, { startedAtMs, revision, ...lakeAndMode }: Placeholders<NewTour>) =>
  db
    .update(tours)
    .set({ startedAtMs: sql`least(${START_UNLESS_EMPTY}, ${startedAtMs})`, revision })
    .where(isActiveTour(lakeAndMode))
    .returning(),
);

const insertTour = prepared((db, tour: Placeholders<NewTour>) =>
  db
    .insert(tours)
    .values({ ...tour, finalCoverage: [] })
    .returning(),
);

/** Dates a tour by the first session that it has left. */
export async function redateTour({ db }: Change, id: string): Promise<void> {
  await db
    .update(tours)
    .set({ startedAtMs: sql`coalesce((select min(started_at_ms) ${ITS_SESSIONS}), ${tours.startedAtMs})` })
    .where(eq(tours.id, id));
}

/** Adds a tour that a phone has started, or merges it into the one that is active for its lake and mode. */
export async function addTour(
  { db, user, revision }: Change,
  sent: SessionUpload["tour"],
  routeVersion: number,
): Promise<Tour> {
  const tour: NewTour = {
    ...sent,
    userId: user.id,
    status: sent.abandoned ? "abandoned" : "active",
    routeVersion,
    revision,
  };
  const [survivor] = sent.abandoned ? [] : await mergeIntoActive(db, tour);
  if (!survivor) return (await insertTour(db, tour))[0];
  await db.insert(mergedTours).values({ id: sent.id, tourId: survivor.id });
  return survivor;
}

/** A completed tour stays completed. */
export async function markAbandoned({ db, revision }: Change, tour: Tour): Promise<void> {
  if (tour.status === "active")
    await db.update(tours).set({ status: "abandoned", revision }).where(eq(tours.id, tour.id));
}

/** A phone that was offline brings the news late. If another has gone on with the tour since `atMs`, that stands. */
export function abandonTour(
  context: Context,
  userId: string,
  { id, atMs }: { id: string; atMs?: number },
): Promise<SyncRecords> {
  return changeRecords(context, userId, async (change) => {
    const tour = await ownTour(change, userId, id);
    const hasGoneOn =
      atMs !== undefined &&
      (await change.db.$count(sessions, and(eq(sessions.tourId, tour.id), gt(sessions.timelineToMs, atMs)))) > 0;
    if (!hasGoneOn) await markAbandoned(change, tour);
    return loadRecords(change, userId, { tours: { id: tour.id } });
  });
}
