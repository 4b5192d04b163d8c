import { CallFailure, isRequestRejected } from "@/api/call-failure";
import { request } from "@/api/request";
import { putProfile, writeAs } from "@/data/accounts";
import { type Db, read } from "@/data/database";
import { markUploaded, type NextUpload, PERMANENT_REFUSALS, readNextUpload } from "@/data/outbox";
import type { Session } from "@/data/schema";
import { withdrawUnconfirmed } from "@/data/server-records";
import { renameSession, updateSession } from "@/data/sessions";
import { pushProfile } from "../profile";
import { refreshStoredData } from "../stored-data";
import { updateStanding } from "../tours/evaluate-tour";
import { storeRecords } from "./download";

import uuid from "react-native-uuid";

/** Says whether the server wants more. */
async function sendChunk(userId: string, { body, session }: NextUpload): Promise<boolean> {
  const finished = body.state === "finished";
  // The name may have been edited since the round began, and a certificate keeps the one that the server holds.
  if (finished) await pushProfile(userId);
  const { status, nextSeq, records } = await request("uploadSession", { body }, userId);
  // Points that the server holds beyond those sent may be another phone's.
  const nextUploadSeq = Math.min(nextSeq, (body.points.at(-1)?.seq ?? body.fromSeq - 1) + 1);
  const advance = (db: Db): Promise<void> => updateSession(db, session.key, { nextUploadSeq });

  if (status === "receiving") {
    if (nextUploadSeq === body.fromSeq)
      throw new CallFailure("refused", { code: "points_missing", message: "No point was taken." });
    await writeAs(userId, advance);
    return true;
  }
  const endOnServerMs = records.sessions.find(({ id }) => id === session.id)?.endedAtMs ?? Infinity;
  if (finished && endOnServerMs !== body.endedAtMs && endOnServerMs < (session.lastFixMs ?? 0))
    throw new CallFailure("refused", { code: "session_conflict", message: "It was finished earlier elsewhere." });
  await storeRecords(userId, records, {
    finishedSessionId: finished ? session.id : undefined,
    async acknowledge(db) {
      await advance(db);
      await markUploaded(db, session, null);
    },
  });
  return false;
}

/**
 * A phone that was set up from a backup can go on with a session that went on differently on the old phone. Both
 * versions are kept: this one gets a new id, and the time that they share counts once.
 */
async function uploadUnderNewId(userId: string, session: Session): Promise<void> {
  const id = uuid.v4();
  await writeAs(userId, async (db) => {
    await renameSession(db, session, id);
    // The pull that brought the other version passed it over.
    await putProfile(db, { userId, syncCursor: 0 });
  });
  await uploadSession(userId, id, { mayHaveForked: false });
}

async function storeRefusal(userId: string, session: Session, failure: CallFailure): Promise<void> {
  const { code = "invalid_request", message } = failure;
  await writeAs(userId, async (db) => {
    await markUploaded(db, session, { code, message });
    if (session.state !== "finished" || !PERMANENT_REFUSALS.includes(code)) return;
    await withdrawUnconfirmed(db, session);
    await updateStanding(db, session.tourId);
  });
  void refreshStoredData();
}

/** Sends what the server lacks of a session. A refusal of it is stored with the session, and is not thrown. */
export async function uploadSession(userId: string, sessionId: string, { mayHaveForked = true } = {}): Promise<void> {
  for (let more = true; more;) {
    const next = await read((db) => readNextUpload(db, sessionId));
    if (!next) return;
    try {
      more = await sendChunk(userId, next);
    } catch (error) {
      if (!isRequestRejected(error)) throw error;
      const hasForked = mayHaveForked && error.code === "session_conflict" && next.body.state === "finished";
      if (hasForked) return uploadUnderNewId(userId, next.session);
      return storeRefusal(userId, next.session, error);
    }
  }
}
