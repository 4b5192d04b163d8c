import type { ErrorCode } from "@lake-trail/core/contracts";
import { CallFailure, isRefusal } from "@/api/call-failure";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { type Db, read } from "@/data/database";
import { markUploaded, type NextUpload, readNextUpload } from "@/data/outbox";
import { updateSession } from "@/data/sessions";
import { refreshStoredData } from "../stored-data";
import { pushProfile } from "./profile";
import { storeRecords } from "./records";

/** These say nothing against the session, and would meet every other one too. */
const GENERAL_REFUSALS: ErrorCode[] = ["unauthorized", "refresh_refused", "rate_limited", "profile_required"];

/** Says whether the server wants more. */
async function sendChunk(userId: string, { body, session }: NextUpload): Promise<boolean> {
  const finished = body.state === "finished";
  // The name may have been edited since the round began, and a certificate keeps the one that the server holds.
  if (finished) await pushProfile(userId);
  const { status, nextSeq, records } = await request("uploadSession", { body }, userId);
  const advance = (db: Db): Promise<void> => updateSession(db, session.key, { nextUploadSeq: nextSeq });

  if (status === "receiving") {
    if (nextSeq === body.fromSeq)
      throw new CallFailure("refused", { code: "points_missing", message: "No point was taken." });
    await writeAs(userId, advance);
    return true;
  }
  await storeRecords(userId, records, {
    earnedBy: finished ? session.id : undefined,
    async acknowledge(db) {
      await advance(db);
      await markUploaded(db, session, null);
    },
  });
  return false;
}

/** Sends what the server lacks of a session. A refusal of it is stored with the session, and is not thrown. */
export async function uploadSession(userId: string, sessionId: string): Promise<void> {
  for (let more = true; more;) {
    const next = await read((db) => readNextUpload(db, sessionId));
    if (!next) return;
    try {
      more = await sendChunk(userId, next);
    } catch (error) {
      if (!(error instanceof CallFailure) || error.kind !== "refused" || isRefusal(error, ...GENERAL_REFUSALS))
        throw error;
      const { code = "invalid_request", message } = error;
      await writeAs(userId, (db) => markUploaded(db, next.session, { code, message }));
      return void refreshStoredData();
    }
  }
}
