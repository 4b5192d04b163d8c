import { MAX_POINTS_PER_REQUEST, Refusal, type SyncRecords, type TrackPage } from "@lake-trail/core/contracts";
import { eq } from "drizzle-orm";
import { discardedSessions, sessions, tours } from "../db/schema";
import { lastPointTimeMs, readPoints } from "../db/tracks";
import { settleAwards } from "./awards";
import { type Change, changeRecords } from "./change";
import type { Context } from "./context";
import { recountDays } from "./counting";
import { measureTrack } from "./measuring";
import { loadRecords, sessionRecords } from "./records";
import { ownTour, type Tour } from "./tours";

export type Session = typeof sessions.$inferSelect;

type Header = Pick<Session, "state" | "final" | "endedAtMs" | "pauses"> & { routeVersion?: number | null };

const noSuchSession = (): Refusal => new Refusal("not_found", "You have no session with this id.");

/** Another user's is refused. */
export async function findSession({ db }: Context, userId: string, id: string): Promise<Session | undefined> {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, id));
  if (session && session.userId !== userId) throw noSuchSession();
  return session;
}

async function ownSession(context: Context, userId: string, id: string): Promise<Session> {
  const session = await findSession(context, userId, id);
  if (!session) throw noSuchSession();
  return session;
}

/**
 * Measures a session and stores its header, its result and all that follows from it, in one transaction. Returns false,
 * having stored nothing, if another request changed the session meanwhile.
 */
export async function settleSession(context: Context, tour: Tour, session: Session, header: Header): Promise<boolean> {
  const measurement = await measureTrack(context, tour, session.id, header);
  const { state, final, endedAtMs, pauses } = header;
  const span = {
    timelineFromMs: measurement.timeline.at(0)?.timeMs ?? null,
    timelineToMs: measurement.timeline.at(-1)?.timeMs ?? null,
  };
  return changeRecords(context, session.userId, async (change) => {
    const now = await findSession(change, session.userId, session.id);
    if (!now || now.final || now.nextSeq !== session.nextSeq || now.pointCount !== session.pointCount) return false;
    await change.db
      .update(sessions)
      .set({ state, final, endedAtMs, pauses, ...span, measurement, revision: change.revision })
      .where(eq(sessions.id, session.id));
    await recountDays(change, session.id, [now, span]);
    await settleAwards(change, tour);
    return true;
  });
}

export async function closeSession(context: Context, userId: string, id: string): Promise<SyncRecords> {
  for (;;) {
    const { session, tour } = await changeRecords(context, userId, async (change) => {
      const session = await ownSession(change, userId, id);
      return { session, tour: await ownTour(change, session.tourId) };
    });
    if (session.state === "finished") return sessionRecords(context, userId, session);
    const endedAtMs = (await lastPointTimeMs(context.db, id)) ?? session.startedAtMs;
    const asMeasured = { pauses: session.pauses, routeVersion: session.measurement.routeVersion };
    await settleSession(context, tour, session, { state: "finished", final: false, endedAtMs, ...asMeasured });
  }
}

async function deleteSession(change: Change, session: Session): Promise<void> {
  if (session.final) throw new Refusal("session_conflict", "A finished session cannot be discarded.");
  const isThis = eq(sessions.id, session.id);
  // First it is counted as one that never moved, while its days are still there to be taken off their boards.
  await change.db.update(sessions).set({ timelineFromMs: null, timelineToMs: null }).where(isThis);
  await recountDays(change, session.id, [session]);
  await change.db.delete(sessions).where(isThis);
  await settleAwards(change, await ownTour(change, session.tourId));
}

export function discardSession(context: Context, userId: string, id: string): Promise<SyncRecords> {
  return changeRecords(context, userId, async (change) => {
    const session = await findSession(change, userId, id);
    if (session) await deleteSession(change, session);
    await change.db.insert(discardedSessions).values({ userId, id, revision: change.revision }).onConflictDoNothing();
    return loadRecords(change, userId, {
      discardedSessionIds: eq(discardedSessions.id, id),
      tours: session && eq(tours.id, session.tourId),
    });
  });
}

export async function getTrack(context: Context, userId: string, id: string, fromSeq: number): Promise<TrackPage> {
  await ownSession(context, userId, id);
  const points = await readPoints(context.db, id, fromSeq, MAX_POINTS_PER_REQUEST + 1);
  return { points: points.slice(0, MAX_POINTS_PER_REQUEST), nextSeq: points.at(MAX_POINTS_PER_REQUEST)?.seq ?? null };
}
