import {
  MAX_POINTS_PER_REQUEST,
  type NotCounted,
  PATHS_PER_USER,
  Refusal,
  type ResponseOf,
  type SessionUpload,
  type SyncRecords,
  type TrackPage,
} from "@lake-trail/core/contracts";
import type { Lake } from "@lake-trail/core/lakes";
import { type Measurement, measureFixes, type Mode, storedLines } from "@lake-trail/core/tracking";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { type Placeholders, prepared } from "../db/database";
import { discardedSessions, sessions, users } from "../db/schema";
import { updateTour } from "./awards";
import { type Change, changeRecords, changeRecordsIfCurrent, type Context, requireUser } from "./context";
import { claimTime, earnableCoverage } from "./earned-time";
import { lakeWithRoute } from "./lakes";
import { chargeAllowance, countUse } from "./limits";
import { type MeasuredTrack, measurePath, measureTrack } from "./measuring";
import { loadRecords, sessionRecords } from "./records";
import { recountDays } from "./session-days";
import { ownTour, redateTour, type Tour } from "./tours";
import { lastPointTimeMs, readPoints } from "./tracks";

export type Session = typeof sessions.$inferSelect;

const MOCKED: NotCounted = { code: "mocked_fixes", message: "Mocked fixes earn no rank or award, and were left out." };
export const VOIDED: NotCounted = { code: "session_voided", message: "The operator has voided this session." };

export const noSuchSession = (): Refusal => new Refusal("not_found", "You have no session with this id.");

/** Another user's session is refused. */
async function findSession({ db }: Context, userId: string, id: string): Promise<Session | undefined> {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, id));
  if (session && session.userId !== userId) throw noSuchSession();
  return session;
}

export async function ownSession(context: Context, userId: string, id: string): Promise<Session> {
  const session = await findSession(context, userId, id);
  if (!session) throw noSuchSession();
  return session;
}

export function emptyMeasurement(mode: Mode): Measurement {
  const { path: _, ...measurement } = measureFixes([], { mode });
  return measurement;
}

/** A session's row, for the user's next revision. Until its points are all there, it is open and unmeasured. */
export function newSession(
  user: Pick<typeof users.$inferSelect, "id" | "revision" | "voidedStarts">,
  upload: SessionUpload,
): Session {
  const { id, tour, startedAtMs, pauses } = upload;
  const measurement = emptyMeasurement(tour.mode);
  const notCounted = user.voidedStarts.includes(startedAtMs) ? VOIDED : null;
  return {
    ...{ id, userId: user.id, tourId: tour.id, revision: user.revision + 1 },
    ...{ state: "paused", final: false, startedAtMs, endedAtMs: null, pauses, pointCount: 0, nextSeq: 0, days: [] },
    ...{ measurement, measured: false, resumePoint: null, notCounted, timelineFromMs: null, timelineToMs: null },
  };
}

const upsertSession = prepared((db, session: Placeholders<Session>) => {
  // The update takes the inserted values, so that a measurement is not sent twice.
  const names = Object.keys(getTableColumns(sessions)).filter((name) => name !== "id");
  const set = Object.fromEntries(names.map((name) => [name, sql.raw(`excluded.${toSnakeCase(name)}`)]));
  return db
    .insert(sessions)
    .values(session)
    .onConflictDoUpdate({ target: sessions.id, set, setWhere: eq(sessions.userId, session.userId) })
    .returning({ id: sessions.id });
});

/** Refuses an id that another user has taken since it was looked up. */
export async function putSession({ db }: Change, session: Session): Promise<Session> {
  const written = await upsertSession(db, session);
  if (!written.length) throw noSuchSession();
  return session;
}

/** Stores a session, which still has its measurement from before, with a new result and all that follows from that. */
export async function storeResult(
  change: Change,
  { tour, lake }: { tour: Tour; lake: Lake },
  before: Session,
  result: MeasuredTrack,
): Promise<Session> {
  const isVoided = before.notCounted?.code === VOIDED.code;
  const measurement = isVoided ? emptyMeasurement(tour.mode) : result.measurement;
  const { timeline } = measurement;
  const { coverage, notCounted } = await earnableCoverage(change, tour.id, measurement.coverage);
  const session = await putSession(change, {
    ...before,
    measurement: { ...measurement, coverage },
    measured: true,
    resumePoint: before.final ? null : result.resumePoint(),
    notCounted: isVoided ? VOIDED : result.hasMockedFixes ? MOCKED : notCounted,
    timelineFromMs: timeline.at(0)?.timeMs ?? null,
    timelineToMs: timeline.at(-1)?.timeMs ?? null,
    revision: change.revision,
  });
  if (session.state === "finished") await claimTime(change, tour.id, coverage);
  const addedSeconds = await recountDays(change, { id: session.id, tour, timeline }, before.measurement.timeline);
  await updateTour(change, tour, { lake, session, addedSeconds });
  return session;
}

export async function closeSession(context: Context, userId: string, id: string): Promise<SyncRecords> {
  for (;;) {
    const [user] = await context.db.select().from(users).where(eq(users.id, userId));
    const session = await ownSession(context, userId, id);
    if (session.state === "finished") return sessionRecords(context, session);

    const tour = await ownTour(context, userId, session.tourId);
    const lake = await lakeWithRoute(context, tour.lakeId);
    const track = { ...session, added: [], cutAtMs: null, routeVersion: session.measurement.routeVersion };
    const result = await measureTrack(context, { lake, mode: tour.mode }, track);
    const endedAtMs = (await lastPointTimeMs(context.db, id)) ?? session.startedAtMs;
    await changeRecordsIfCurrent(context, requireUser(user), async (change) => {
      // Never refused, but charged: reopening and closing in turn could otherwise have a track measured without end.
      await chargeAllowance(change, result.repeatedPoints);
      await storeResult(change, { tour, lake }, { ...session, state: "finished", endedAtMs }, result);
    });
  }
}

/** Awards stay, and so does the time that it earned: sent again under another id, it earns nothing twice. */
async function deleteSession(change: Change, { id, userId, tourId, measurement }: Session): Promise<void> {
  const tour = await ownTour(change, userId, tourId);
  // First it is counted as one that never moved, while its days are still there to be taken off their boards.
  const addedSeconds = await recountDays(change, { id, tour, timeline: [] }, measurement.timeline);
  await change.db.delete(sessions).where(eq(sessions.id, id));
  await redateTour(change, tour.id);
  const lake = await lakeWithRoute(change, tour.lakeId);
  await updateTour(change, { ...tour, finalCoverage: null }, { lake, addedSeconds });
}

/** A phone set up from a backup may discard its old, open copy of a session that has since been finished. */
export function discardSession(
  context: Context,
  userId: string,
  id: string,
  evenIfFinished: boolean,
): Promise<SyncRecords> {
  return changeRecords(context, userId, async (change) => {
    const session = await findSession(change, userId, id);
    if (session?.final && !evenIfFinished) throw new Refusal("session_conflict", "The session has been finished.");
    if (session) await deleteSession(change, session);
    await change.db.insert(discardedSessions).values({ userId, id, revision: change.revision }).onConflictDoNothing();
    return loadRecords(change, userId, {
      discardedSessionIds: { id },
      tours: session && { id: session.tourId },
    });
  });
}

export async function getTrack(context: Context, userId: string, id: string, fromSeq: number): Promise<TrackPage> {
  await ownSession(context, userId, id);
  const points = await readPoints(context.db, id, fromSeq, MAX_POINTS_PER_REQUEST + 1);
  return { points: points.slice(0, MAX_POINTS_PER_REQUEST), nextSeq: points.at(MAX_POINTS_PER_REQUEST)?.seq ?? null };
}

export async function getPath(context: Context, userId: string, id: string): Promise<ResponseOf<"getPath">> {
  const session = await ownSession(context, userId, id);
  await countUse(context, { what: "paths fetched", who: userId, ...PATHS_PER_USER });
  return { lines: storedLines(await measurePath(context, await ownTour(context, userId, session.tourId), session)) };
}
