// An upload is read, checked and measured outside any transaction, and then stored in one. Within a process a user's calls
// take turns; if another process has changed the user's records meanwhile, the upload starts over.
import { budapestDayNumber } from "@lake-trail/core/calendar";
import {
  type PointsHeld,
  Refusal,
  type SessionUpload,
  takePoints,
  type TrackPoint,
  type UploadReply,
} from "@lake-trail/core/contracts";
import { and, eq, max, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { type Placeholders, prepared } from "../db/database";
import { discardedSessions, lakeVersions, sessions, tours, uploadedPoints, users } from "../db/schema";
import { carryProgressOver } from "./awards";
import { notePrintedCertificate } from "./certificates";
import { type Change, changeRecords, changeRecordsIfCurrent, type Context, requireUser } from "./context";
import { lakeWithRoute } from "./lakes";
import { chargeAllowance, checkAllowance } from "./limits";
import { measureTrack } from "./measuring";
import { loadRecords, sessionRecords } from "./records";
import { newSession, noSuchSession, putSession, type Session, storeResult } from "./sessions";
import { addTour, isTourNamed, markAbandoned, noSuchTour, ownTour, type Tour } from "./tours";
import { appendPoints, countPointsAfter, deletePointsAfter, readPoints } from "./tracks";

/** What an upload names is read in one statement, so that its parts are of one moment. */
const selectHeld = prepared((db, sent: Placeholders<Record<"userId" | "id" | "tourId" | "lakeId", string>>) => {
  const newest = db.select({ version: max(lakeVersions.routeVersion) }).from(lakeVersions);
  return db
    .select({
      user: {
        id: users.id,
        displayName: users.displayName,
        revision: users.revision,
        voidedStarts: users.voidedStarts,
      },
      session: sessions,
      tour: tours,
      discardedId: discardedSessions.id,
      usedPoints: uploadedPoints,
      newestRoute: sql<number>`${newest.where(eq(lakeVersions.lakeId, sent.lakeId))}`,
    })
    .from(users)
    .leftJoin(sessions, eq(sessions.id, sent.id))
    .leftJoin(tours, isTourNamed(sent.tourId))
    .leftJoin(discardedSessions, and(eq(discardedSessions.userId, users.id), eq(discardedSessions.id, sent.id)))
    .leftJoin(uploadedPoints, eq(uploadedPoints.userId, users.id))
    .where(eq(users.id, sent.userId));
});

/** All that the server holds of what an upload names. */
type Held = Awaited<ReturnType<typeof selectHeld>>[number];

/** Other users' ids are refused. */
async function readHeld(context: Context, userId: string, { id, tour: sent }: SessionUpload): Promise<Held> {
  const [found] = await selectHeld(context.db, { userId, id, tourId: sent.id, lakeId: sent.lakeId });
  const held = requireUser(found);
  const { session, tour } = held;
  if (tour && tour.userId !== userId) throw noSuchTour();
  if (session && session.userId !== userId) throw noSuchSession();
  return session && session.tourId !== tour?.id
    ? { ...held, tour: await ownTour(context, userId, session.tourId) }
    : held;
}

/** What an upload does to a session's points. */
interface PointChanges {
  after: PointsHeld;
  added: TrackPoint[];
  cutCount: number;
}

async function pointChanges({ db, now }: Context, session: Session, upload: SessionUpload): Promise<PointChanges> {
  const { id, nextSeq } = session;
  const { cutAtMs } = upload;
  const repeats = upload.points.filter(({ seq }) => seq < nextSeq);
  const points = repeats.length ? await readPoints(db, id, repeats[0].seq, repeats.length) : [];
  const cutCount = cutAtMs === null || nextSeq === 0 ? 0 : await countPointsAfter(db, id, cutAtMs);
  const days = session.days.filter((day) => cutAtMs === null || day <= budapestDayNumber(cutAtMs));
  const kept = { nextSeq, days, pointCount: session.pointCount - cutCount, points };
  const { added, ...after } = takePoints(upload, kept, now());
  return { after, added, cutCount };
}

/** A request that was overtaken by a later one has older pauses, which would leave the later points uncounted. */
function isOutdated(upload: SessionUpload, session: Session): boolean {
  return session.final || (upload.state !== "finished" && upload.pointCount < session.pointCount);
}

const isReceiving = (upload: SessionUpload, { pointCount }: PointsHeld): boolean => pointCount < upload.pointCount;

function isRepeat(upload: SessionUpload, session: Session, { after, cutCount }: PointChanges): boolean {
  if (cutCount > 0 || after.nextSeq !== session.nextSeq || !isDeepStrictEqual(upload.pauses, session.pauses))
    return false;
  return (
    isReceiving(upload, after) || (session.measured && upload.state === session.state && upload.state !== "finished")
  );
}

async function noteTourNews(change: Change, tour: Tour, sent: SessionUpload["tour"]): Promise<void> {
  if (sent.abandoned) await markAbandoned(change, tour);
  if (sent.certificate) await notePrintedCertificate(change, tour.id, sent.id, sent.certificate);
}

/** Resolves to the session as it is stored, or to null if another process was quicker. */
async function storeUpload(
  context: Context,
  held: Held,
  before: Session,
  upload: SessionUpload,
  { after, added, cutCount }: PointChanges,
): Promise<Session | null> {
  checkAllowance(context, held.usedPoints);
  const { id, state, endedAtMs, pauses, cutAtMs, routeVersion, tour: sent } = upload;
  const lake = await lakeWithRoute(context, sent.lakeId, held.newestRoute);
  const track = { ...before, pauses, added, cutAtMs, routeVersion };
  const result = isReceiving(upload, after) ? null : await measureTrack(context, { lake, mode: sent.mode }, track);

  return changeRecordsIfCurrent(context, held.user, async (change) => {
    await chargeAllowance(change, added.length + pauses.length + (result?.repeatedPoints ?? 0));
    const tour = held.tour ?? (await addTour(change, sent, lake.routeVersion));
    await noteTourNews(change, tour, sent);
    const session = { ...before, ...after, pauses, tourId: tour.id };
    const stored = result
      ? await storeResult(change, { tour, lake }, { ...session, state, endedAtMs, final: state === "finished" }, result)
      : await putSession(change, { ...session, measured: false, resumePoint: cutCount ? null : session.resumePoint });
    if (cutCount) await deletePointsAfter(change.db, id, cutAtMs!);
    await appendPoints(change.db, id, added);
    return stored;
  });
}

/** Resolves to the session that the upload leaves, or to null if it has to start over. */
async function applyUpload(context: Context, held: Held, upload: SessionUpload): Promise<Session | null> {
  const { user, session, tour } = held;
  if (!user.displayName) throw new Refusal("profile_required", "Set a display name before uploading.");
  if (tour && (tour.lakeId !== upload.tour.lakeId || tour.mode !== upload.tour.mode)) {
    throw new Refusal("session_conflict", `The session belongs to a ${tour.mode} tour of ${tour.lakeId}.`);
  }
  const before = session ?? newSession(user, upload);
  if (!isOutdated(upload, before)) {
    const changes = await pointChanges(context, before, upload);
    if (!session || !isRepeat(upload, session, changes)) return storeUpload(context, held, before, upload, changes);
  }
  if (tour && (upload.tour.certificate || (upload.tour.abandoned && tour.status === "active"))) {
    await changeRecords(context, user.id, (change) => noteTourNews(change, tour, upload.tour));
  }
  return before;
}

export async function uploadSession(context: Context, userId: string, upload: SessionUpload): Promise<UploadReply> {
  for (;;) {
    await carryProgressOver(context, userId);
    const held = await readHeld(context, userId, upload);
    if (held.discardedId) {
      const records = await loadRecords(context, userId, { discardedSessionIds: { id: upload.id } });
      return { status: "discarded", nextSeq: upload.fromSeq, tourId: upload.tour.id, records };
    }
    const session = await applyUpload(context, held, upload);
    if (!session) continue;

    const { nextSeq, tourId } = session;
    if (session.final || !isReceiving(upload, session)) {
      return { status: "measured", nextSeq, tourId, records: await sessionRecords(context, session, upload.tour.id) };
    }
    const records = await loadRecords(context, userId, { tours: { id: tourId } }, upload.tour.id);
    return { status: "receiving", nextSeq, tourId, records };
  }
}
