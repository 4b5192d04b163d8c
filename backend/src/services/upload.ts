import {
  MAX_FIX_AHEAD_MS,
  MAX_POINTS_PER_SESSION,
  Refusal,
  type SessionUpload,
  type TrackPoint,
  type UploadReply,
} from "@lake-trail/core/contracts";
import { measureFixes } from "@lake-trail/core/tracking";
import { and, eq } from "drizzle-orm";
import { discardedSessions, sessions, tours } from "../db/schema";
import { appendPoints, deletePointsAfter, readPoints } from "../db/tracks";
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

/** Skipping a point that is no repeat would lose it without a word. */
async function checkRepeats({ db }: Change, sessionId: string, repeats: TrackPoint[]): Promise<void> {
  if (!repeats.length) return;
  const held = await readPoints(db, sessionId, repeats[0].seq, repeats.length);
  const heldTimes = new Map(held.map(({ seq, timeMs }) => [seq, timeMs]));
  const other = repeats.find(({ seq, timeMs }) => (heldTimes.get(seq) ?? timeMs) !== timeMs);
  if (other) throw new Refusal("session_conflict", `The session already has a different point with seq ${other.seq}.`);
}

async function storePoints(change: Change, session: Session, upload: SessionUpload): Promise<Session> {
  const { db } = change;
  const { cutAtMs, pauses } = upload;
  const followsOn = upload.fromSeq <= session.nextSeq;
  const fresh = followsOn ? upload.points.filter(({ seq }) => seq >= session.nextSeq) : [];
  const kept = fresh.filter(({ timeMs }) => timeMs <= (cutAtMs ?? Infinity));
  const early = kept.find(({ timeMs }) => timeMs > change.now() + MAX_FIX_AHEAD_MS);
  if (early) {
    throw new Refusal("fix_in_future", `Point ${early.seq} is dated in the future. Check the phone's clock.`);
  }
  await checkRepeats(
    change,
    session.id,
    upload.points.filter(({ seq }) => seq < session.nextSeq),
  );

  const cut = cutAtMs === null ? 0 : await deletePointsAfter(db, session.id, cutAtMs);
  const pointCount = session.pointCount - cut + kept.length;
  if (Math.max(pointCount, upload.pointCount) > MAX_POINTS_PER_SESSION) {
    throw new Refusal("too_many_points", `A session holds at most ${MAX_POINTS_PER_SESSION} points.`);
  }
  const hasNoMore = upload.state === "finished" && followsOn && !upload.points.length;
  if (hasNoMore && upload.fromSeq === session.nextSeq && pointCount < upload.pointCount) {
    throw new Refusal("points_missing", `The session should have ${upload.pointCount} points, and has ${pointCount}.`);
  }

  await appendPoints(db, session.id, kept);
  const stored = { pointCount, pauses, nextSeq: fresh.length ? fresh[fresh.length - 1].seq + 1 : session.nextSeq };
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
