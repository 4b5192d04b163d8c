import { Refusal, type SessionUpload, type SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { mergedTours, tours } from "../db/schema";
import { type Change, changeRecords, type Context } from "./context";
import { loadRecords } from "./records";

export type Tour = typeof tours.$inferSelect;

export const noSuchTour = (): Refusal => new Refusal("not_found", "You have no tour with this id.");

/** Picks the tour that an id stands for, after any merge. */
export const isTourNamed = (id: string | SQL<string>): SQL =>
  eq(tours.id, sql`coalesce((select tour_id from ${mergedTours} where id = ${id}), ${id})`);

export async function ownTour({ db }: Context, userId: string, id: string): Promise<Tour> {
  const [tour] = await db.select().from(tours).where(isTourNamed(id));
  if (tour?.userId !== userId) throw noSuchTour();
  return tour;
}

/** Adds a tour that a phone has started, or merges it into the one that is active for its lake and mode. */
export async function addTour(
  { db, user, revision }: Change,
  sent: SessionUpload["tour"],
  routeVersion: number,
): Promise<Tour> {
  const { id, lakeId, mode, startedAtMs, abandoned } = sent;
  const isRival = and(eq(tours.lakeId, lakeId), eq(tours.mode, mode), eq(tours.status, "active"));
  const [survivor] = abandoned
    ? []
    : await db
        .update(tours)
        .set({ startedAtMs: sql`least(${tours.startedAtMs}, ${startedAtMs})`, revision })
        .where(and(eq(tours.userId, user.id), isRival))
        .returning();
  if (survivor) {
    await db.insert(mergedTours).values({ id, tourId: survivor.id });
    return survivor;
  }
  const status = abandoned ? "abandoned" : "active";
  const [tour] = await db
    .insert(tours)
    .values({ id, userId: user.id, lakeId, mode, status, startedAtMs, routeVersion, finalCoverage: [], revision })
    .returning();
  return tour;
}

/** A completed tour stays completed. */
export async function markAbandoned({ db, revision }: Change, tour: Tour): Promise<void> {
  if (tour.status === "active")
    await db.update(tours).set({ status: "abandoned", revision }).where(eq(tours.id, tour.id));
}

export function abandonTour(context: Context, userId: string, id: string): Promise<SyncRecords> {
  return changeRecords(context, userId, async (change) => {
    const tour = await ownTour(change, userId, id);
    await markAbandoned(change, tour);
    return loadRecords(change, userId, { tours: { id: tour.id } });
  });
}
