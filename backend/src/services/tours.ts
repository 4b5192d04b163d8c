import { Refusal, type SessionUpload, type SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, sql } from "drizzle-orm";
import { mergedTours, tours } from "../db/schema";
import { type Change, changeRecords } from "./change";
import type { Context } from "./context";
import { loadRecords } from "./records";

export type Tour = typeof tours.$inferSelect;

const noSuchTour = (): Refusal => new Refusal("not_found", "You have no tour with this id.");

/** The tour that an id stands for, after any merge. Another user's is refused. */
export async function findTour({ db, user }: Change, id: string): Promise<Tour | undefined> {
  const survivor = db.select({ id: mergedTours.tourId }).from(mergedTours).where(eq(mergedTours.id, id));
  const [tour] = await db
    .select()
    .from(tours)
    .where(eq(tours.id, sql`coalesce(${survivor}, ${id})`));
  if (tour && tour.userId !== user.id) throw noSuchTour();
  return tour;
}

export async function ownTour(change: Change, id: string): Promise<Tour> {
  const tour = await findTour(change, id);
  if (!tour) throw noSuchTour();
  return tour;
}

/** Adds a tour that a phone has started, or merges it into the one that is active for its lake and mode. */
export async function addTour({ db, user, revision }: Change, sent: SessionUpload["tour"]): Promise<Tour> {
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
    .values({ id, userId: user.id, lakeId, mode, status, startedAtMs, revision })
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
    const tour = await ownTour(change, id);
    await markAbandoned(change, tour);
    return loadRecords(change, userId, { tours: eq(tours.id, tour.id) });
  });
}
