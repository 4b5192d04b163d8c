import { challengesMet, medalsReached, tourStanding } from "@lake-trail/core/awards";
import { deletePendingCouponsExcept, deleteMedalsOfSession } from "@/data/awards";
import { getCertificate, updateCertificate } from "@/data/certificates";
import { type Db, read, write } from "@/data/database";
import { summedDistanceM } from "@/data/measurements";
import { emptyWriteLog } from "@/data/pauses";
import type { Session, Tour } from "@/data/schema";
import { deletePendingCertificate, reopenTour } from "@/data/server-records";
import { discardSession, getSessionByKey, listUnsyncedFinishes } from "@/data/sessions";
import { deleteTourIfEmpty, getTour, listCompletedCircuits, redateTour, updateTour } from "@/data/tours";
import { reportError } from "../log";
import { currentUserId, refreshStoredData, syncTriggers } from "../stored-data";
import { evaluateStoredTour, measuredTour, updateStanding } from "./evaluate-tour";

/** For `work` that deletes a session outside the recorder. No trace of its fixes stays, and the server is told. */
export async function writeDeletion(work: (db: Db) => Promise<void>): Promise<void> {
  await write(work);
  await read(emptyWriteLog).catch((error) => reportError("emptyWriteLog", error));
  syncTriggers.emit("discard");
  await refreshStoredData();
}

/** Deletes a finished session, with its track, kilometres and coverage. Confirmed awards stay. It needs no network. */
export function deleteSession(sessionKey: number): Promise<void> {
  return writeDeletion(async (db) => {
    const session = await getSessionByKey(db, currentUserId(), sessionKey);
    const tour = session && (await getTour(db, session.tourId));
    if (session?.state !== "finished" || !tour) return;
    const unsyncedIds = await listUnsyncedFinishes(db, tour.id);
    await discardSession(db, session);
    await evaluateWithout(db, session, tour, unsyncedIds);
    await deleteTourIfEmpty(db, tour.id);
    await redateTour(db, tour.id);
  });
}

/** The server will judge the tour's unsynced sessions without the deleted one, so what they earned is judged again. */
async function evaluateWithout(db: Db, deleted: Session, tour: Tour, unsyncedIds: string[]): Promise<void> {
  const { userId } = tour;
  const standing = tourStanding(await measuredTour(db, tour));
  const lastUnsyncedId = unsyncedIds.filter((id) => id !== deleted.id).at(-1);
  const reachedIds = medalsReached(tour.lakeId, standing).map(({ id }) => id);
  for (const id of unsyncedIds) await deleteMedalsOfSession(db, id, id === deleted.id ? [] : reachedIds);

  const certificate = await getCertificate(db, userId, tour.id);
  if (certificate?.serial === null) {
    await deletePendingCertificate(db, tour.id);
    // A lap that is still whole is completed again below, with new totals.
    if (standing.completed && lastUnsyncedId) await updateTour(db, tour.id, { status: "active" });
    else await reopenTour(db, tour.id);
  }
  await (lastUnsyncedId ? evaluateStoredTour(db, tour.id, lastUnsyncedId) : updateStanding(db, tour.id));
  if (certificate) {
    const { companions, correctedName, correctionKey } = certificate;
    await updateCertificate(db, userId, tour.id, { companions, correctedName, correctionKey });
  }

  const completedLakeIds = (await listCompletedCircuits(db, userId)).map(({ lakeId }) => lakeId);
  const met = challengesMet({ completedLakeIds, distanceM: await summedDistanceM(db, userId) });
  await deletePendingCouponsExcept(
    db,
    userId,
    met.map(({ id }) => id),
  );
}
