import { Refusal, type SessionUpload, takePoints, type UploadReply } from "@lake-trail/core/contracts";
import { measureFixes } from "@lake-trail/core/tracking";
import { and, eq } from "drizzle-orm";
import { discardedSessions, sessions, tours } from "../db/schema";
import { appendPoints, deletePointsAfter, readPoints } from "../db/tracks";
import { notePrintedCertificate } from "./certificates";
import { type Change, changeRecords } from "./change";
import type { Context } from "./context";
import { loadRecords, sessionRecords } from "./records";
import { findSession, type Session, settleSession } from "./sessions";
import { addTour, findTour, markAbandoned, ownTour, type Tour } from "./tours";

/** Until its points are all there, a session is an open one with nothing measured. */
async function addSession({ db, user, revision }: Change, upload: SessionUpload, tour: Tour): Promise<Session> {
  const { id, startedAtMs, pauses } = upload;
  const measurement = measureFixes([], { mode: tour.mode });
  const [session] = await db
    .insert(sessions)
    .values({ id, userId: user.id, tourId: tour.id, state: "paused", startedAtMs, pauses, measurement, revision })
    .returning();
  return session;
}

async function storePoints({ db, now }: Change, session: Session, upload: SessionUpload): Promise<Session> {
  const { id, nextSeq } = session;
  const repeats = upload.points.filter(({ seq }) => seq < nextSeq);
  const points = repeats.length ? await readPoints(db, id, repeats[0].seq, repeats.length) : [];
  const cut = upload.cutAtMs === null ? 0 : await deletePointsAfter(db, id, upload.cutAtMs);
  const { added, ...position } = takePoints(upload, { nextSeq, pointCount: session.pointCount - cut, points }, now());
  await appendPoints(db, id, added);
  const stored = { ...position, pauses: upload.pauses };
  await db.update(sessions).set(stored).where(eq(sessions.id, session.id));
  return { ...session, ...stored };
}

/** A request that was overtaken by a later one has older pauses, which would leave the later points uncounted. */
function isOutdated(upload: SessionUpload, session: Session): boolean {
  return session.final || (upload.state !== "finished" && upload.pointCount < session.pointCount);
}

/** Null for a session that was discarded. */
async function receive(change: Change, upload: SessionUpload): Promise<{ session: Session; tour: Tour } | null> {
  const { db, user } = change;
  const named = await findTour(change, upload.tour.id);
  const known = await findSession(change, user.id, upload.id);
  const isTombstone = and(eq(discardedSessions.userId, user.id), eq(discardedSessions.id, upload.id));
  if (!known && (await db.$count(discardedSessions, isTombstone))) return null;
  if (!user.displayName) throw new Refusal("profile_required", "Set a display name before uploading.");

  const isElsewhere = known && known.tourId !== named?.id;
  const tour = isElsewhere ? await ownTour(change, known.tourId) : (named ?? (await addTour(change, upload.tour)));
  if (tour.lakeId !== upload.tour.lakeId || tour.mode !== upload.tour.mode) {
    throw new Refusal("session_conflict", `The session belongs to a ${tour.mode} tour of ${tour.lakeId}.`);
  }
  if (upload.tour.abandoned) await markAbandoned(change, tour);
  if (upload.tour.certificate) await notePrintedCertificate(change, tour.id, upload.tour.id, upload.tour.certificate);

  const session = known ?? (await addSession(change, upload, tour));
  return { tour, session: isOutdated(upload, session) ? session : await storePoints(change, session, upload) };
}

/** Points are committed before they are measured. If the server dies in between, the phone's retry does the rest. */
export async function uploadSession(context: Context, userId: string, upload: SessionUpload): Promise<UploadReply> {
  for (;;) {
    const received = await changeRecords(context, userId, (change) => receive(change, upload));
    if (!received) {
      const records = await loadRecords(context, userId, { discardedSessionIds: eq(discardedSessions.id, upload.id) });
      return { status: "discarded", nextSeq: upload.fromSeq, tourId: upload.tour.id, records };
    }

    const { session, tour } = received;
    const position = { nextSeq: session.nextSeq, tourId: tour.id };
    if (!session.final && session.pointCount < upload.pointCount) {
      const records = await loadRecords(context, userId, { tours: eq(tours.id, tour.id) });
      return { status: "receiving", ...position, records };
    }

    const { state, endedAtMs, pauses, routeVersion } = upload;
    const header = { state, endedAtMs, pauses, routeVersion, final: state === "finished" };
    if (isOutdated(upload, session) || (await settleSession(context, tour, session, header))) {
      return { status: "measured", ...position, records: await sessionRecords(context, userId, session) };
    }
  }
}
