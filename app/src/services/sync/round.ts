import { MS_PER_DAY } from "@lake-trail/core/calendar";
import type { ErrorCode, PullReply, SyncRecords } from "@lake-trail/core/contracts";
import { hasErrorCode, isRequestRejected } from "@/api/call-failure";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { type Db, read } from "@/data/database";
import { deleteDiscard, overtakenTourOf, readOutbox } from "@/data/outbox";
import { getProfile, putProfile } from "@/data/profiles";
import { syncAfresh } from "@/data/restored-server";
import { listLeftOpen } from "@/data/server-records";
import { updateTour } from "@/data/tours";
import { clock } from "../clock";
import { reportError } from "../log";
import { refreshServerData } from "../server-data";
import { refreshStoredData, syncTriggers } from "../stored-data";
import { storeRecords, updateLakes } from "./download";
import { pullProfile, pushProfile } from "../profile";
import { uploadSession } from "./upload";

/** Until then, the phone that recorded an open session may still want to discard it or end it earlier. */
const LEFT_OPEN_MS = MS_PER_DAY;

/** The server has nothing to do it to: it never saw the id, or the session is already final. */
const NOTHING_TO_DO: ErrorCode[] = ["not_found", "session_conflict"];

/** Their cause goes with time or a profile edit, so the session is tried again in each round. */
const PASSING_REFUSALS: ErrorCode[] = ["fix_in_future", "profile_required"];

async function carryOut(
  userId: string,
  reply: Promise<SyncRecords>,
  acknowledge?: (db: Db) => Promise<void>,
): Promise<void> {
  try {
    await storeRecords(userId, await reply, { acknowledge });
  } catch (error) {
    if (!hasErrorCode(error, ...NOTHING_TO_DO)) throw error;
    if (acknowledge) await writeAs(userId, acknowledge);
  }
}

const storedCursor = async (userId: string): Promise<number> =>
  (await read((db) => getProfile(db, userId)))?.syncCursor ?? 0;

/** Null if the server was restored from a backup. It then lacks what was sent since, which waits to be sent again. */
async function pullPage(userId: string, since: number): Promise<PullReply | null> {
  try {
    return await request("pull", { query: { since } }, userId);
  } catch (error) {
    if (!hasErrorCode(error, "cursor_unknown")) throw error;
    await writeAs(userId, (db) => syncAfresh(db, userId));
    void refreshStoredData();
    return null;
  }
}

async function pull(userId: string): Promise<void> {
  for (let since = await storedCursor(userId); ;) {
    const page = await pullPage(userId, since);
    if (!page) return syncTriggers.emit("resend");
    const { records, cursor, more } = page;
    if (cursor === since) return;
    const acknowledge = (db: Db): Promise<void> => putProfile(db, { userId, syncCursor: cursor });
    await storeRecords(userId, records, { acknowledge, complete: !more });
    if (!more) return void refreshServerData("getLeaderboard");
    since = cursor;
  }
}

/** Call before sending anything: lost sessions must go first, or a later tour is merged into one that they completed. */
async function checkForRestore(userId: string): Promise<void> {
  const since = await storedCursor(userId);
  if (since !== 0) await pullPage(userId, since);
}

/** Sends what the phone has and takes what the server has. It can be cut off anywhere, and run again. */
export async function syncRound(userId: string, retryRefused: boolean): Promise<void> {
  const faults: unknown[] = [];
  /** Says whether it went through. A request that the server cannot handle must not hold up all the others for good. */
  const attempt = (work: Promise<void>): Promise<boolean> =>
    work.then(
      () => true,
      (error: unknown) => {
        if (!isRequestRejected(error) && !hasErrorCode(error, "internal")) throw error;
        reportError("sync.request", error);
        faults.push(error);
        return false;
      },
    );
  const closeLeftOpen = async (): Promise<void> => {
    for (const id of await read((db) => listLeftOpen(db, userId, clock.now() - LEFT_OPEN_MS))) {
      await attempt(carryOut(userId, request("closeSession", { params: { id } }, userId)));
    }
  };

  const waiting = await read((db) => readOutbox(db, userId));
  const mayUpload = Object.values(waiting).some((list) => list.length > 0) && (await attempt(checkForRestore(userId)));
  // Read at one moment, so that a tour started during the round cannot overtake the abandoning of the one before.
  const outbox = await read((db) => readOutbox(db, userId));
  await attempt(pushProfile(userId));
  for (const id of outbox.discardIds) {
    const acknowledge = (db: Db): Promise<void> => deleteDiscard(db, id);
    await attempt(carryOut(userId, request("discardSession", { params: { id } }, userId), acknowledge));
  }
  // On these, a later tour would be merged into the one that the server still takes for active.
  const heldUp = new Set<string>();
  const abandon = async (id: string, circuit: string): Promise<void> => {
    const acknowledge = (db: Db): Promise<void> => updateTour(db, id, { abandonPending: false });
    const reply = request("abandonTour", { params: { id } }, userId);
    if (!(await attempt(carryOut(userId, reply, acknowledge)))) heldUp.add(circuit);
  };
  for (const { id, circuit } of outbox.abandonedTours) await abandon(id, circuit);
  await closeLeftOpen();
  const uploadAll = async (): Promise<void> => {
    for (const { id, circuit, refusal } of mayUpload ? outbox.sessions : []) {
      const isDue = !refusal || retryRefused || PASSING_REFUSALS.includes(refusal.code);
      if (isDue && !heldUp.has(circuit) && !(await attempt(uploadSession(userId, id)))) heldUp.add(circuit);
      const overtakenId = await read((db) => overtakenTourOf(db, id));
      if (overtakenId) await abandon(overtakenId, circuit);
    }
  };
  // Past the day's allowance the sessions wait, maybe for hours, and the rest of the round need not.
  await uploadAll().catch((error: unknown) => {
    if (!hasErrorCode(error, "rate_limited")) throw error;
    faults.unshift(error);
  });

  await attempt(pull(userId));
  await closeLeftOpen();
  await attempt(pullProfile(userId));
  await updateLakes();
  if (faults.length > 0) throw faults[0];
}
