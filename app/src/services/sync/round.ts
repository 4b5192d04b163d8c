import { MS_PER_DAY } from "@lake-trail/core/calendar";
import type { ErrorCode, SyncRecords } from "@lake-trail/core/contracts";
import { hasErrorCode, isRequestRejected } from "@/api/call-failure";
import { request } from "@/api/request";
import { showMessage } from "@/atoms/app";
import { getProfile, putProfile, writeAs } from "@/data/accounts";
import { listUnsentCorrections, markCorrectionSent } from "@/data/certificates";
import { type Db, read } from "@/data/database";
import { deleteDiscard, hasUnsyncedFinish, type Outbox, overtakenTourOf, readOutbox } from "@/data/outbox";
import { listLeftOpen } from "@/data/server-records";
import { updateTour } from "@/data/tours";
import { i18n } from "@/i18n";
import { clock } from "../clock";
import { reportError } from "../log";
import { pullProfile, pushProfile } from "../profile";
import { refreshStoredData } from "../stored-data";
import { checkForRestore, pullRecords, storeRecords, updateLakes } from "./download";
import { uploadSession } from "./upload";

/** Another phone's open session is closed after this long. Until then, that phone may still discard or shorten it. */
const LEFT_OPEN_MS = MS_PER_DAY;

/** Refusals that count as done: the server never saw the id, or the session is already final. */
const NOTHING_TO_DO: ErrorCode[] = ["not_found", "session_conflict"];

/** Refusals whose cause goes with time or a profile edit, so the session is tried again in each round. */
const TEMPORARY_REFUSALS: ErrorCode[] = ["fix_in_future", "profile_required"];

interface Round {
  userId: string;
  /** Failures that did not stop the round. The first is thrown at its end. */
  failures: unknown[];
  /** Each `lakeAndMode` whose uploads wait, or the server would merge a later tour into one that is over. */
  blocked: Set<string>;
}

/** Sends what the phone has and takes what the server has. It can be cut off anywhere, and run again. */
export async function syncRound(userId: string, retryRefused: boolean): Promise<void> {
  const round: Round = { userId, failures: [], blocked: new Set() };
  const hasChanges = Object.values(await read((db) => readOutbox(db, userId))).some((list) => list.length > 0);
  const mayUpload = hasChanges && (await attempt(round, checkForRestore(userId)));
  // Read at one moment, so that a tour started during the round cannot overtake the abandoning of the one before.
  const outbox = await read((db) => readOutbox(db, userId));

  await attempt(round, pushProfile(userId));
  for (const { sessionId, finished } of outbox.discards) await sendDiscard(round, sessionId, finished);
  for (const tour of outbox.abandonedTours) await sendAbandon(round, tour);
  await closeSessionsLeftOpen(round);
  if (mayUpload) await uploadSessions(round, outbox.sessions, retryRefused);
  await sendCorrections(round);

  if (await attempt(round, pullRecords(userId))) await endFirstPull(userId);
  await closeSessionsLeftOpen(round);
  await attempt(round, pullProfile(userId));
  await updateLakes();
  if (round.failures.length > 0) throw round.failures[0];
}

/** Says whether `work` succeeded. A request that the server cannot handle must not hold up all the others for good. */
async function attempt(round: Round, work: Promise<void>): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    if (!isRequestRejected(error) && !hasErrorCode(error, "internal")) throw error;
    reportError("sync.request", error);
    round.failures.push(error);
    return false;
  }
}

async function storeReply(
  userId: string,
  reply: Promise<SyncRecords>,
  acknowledge?: (db: Db) => Promise<void>,
): Promise<void> {
  try {
    await storeRecords(userId, await reply, { acknowledge });
  } catch (error) {
    if (!hasErrorCode(error, ...NOTHING_TO_DO)) throw error;
    if (acknowledge) await writeAs(userId, acknowledge);
    void refreshStoredData();
  }
}

async function endFirstPull(userId: string): Promise<void> {
  if (!(await read((db) => getProfile(db, userId)))?.firstPullPending) return;
  // The records first, or the screens would show their old, empty results as known.
  await refreshStoredData();
  await writeAs(userId, (db) => putProfile(db, { userId, firstPullPending: false }));
  void refreshStoredData();
}

async function sendDiscard(round: Round, id: string, finished: boolean): Promise<void> {
  const { userId } = round;
  const reply = request("discardSession", { params: { id }, query: { finished: String(finished) } }, userId);
  const pullAgainIfKept = async (error: unknown): Promise<never> => {
    // It was finished elsewhere, and the pull that brought that passed it over.
    if (hasErrorCode(error, "session_conflict"))
      await writeAs(userId, (db) => putProfile(db, { userId, syncCursor: 0 }));
    throw error;
  };
  const acknowledge = (db: Db): Promise<void> => deleteDiscard(db, id);
  await attempt(round, storeReply(userId, reply.catch(pullAgainIfKept), acknowledge));
}

async function sendAbandon(round: Round, { id, lakeAndMode, atMs }: Outbox["abandonedTours"][number]): Promise<void> {
  const reply = request("abandonTour", { params: { id }, query: { atMs: atMs ?? undefined } }, round.userId);
  const acknowledge = (db: Db): Promise<void> => updateTour(db, id, { abandonPending: false, abandonedAtMs: null });
  if (!(await attempt(round, storeReply(round.userId, reply, acknowledge)))) round.blocked.add(lakeAndMode);
}

async function sendCorrections(round: Round): Promise<void> {
  const { userId } = round;
  for (const correction of await read((db) => listUnsentCorrections(db, userId))) {
    const { tourId: id, ...body } = correction;
    // A restored server has no certificate to rename until it has the lap again.
    if (await read((db) => hasUnsyncedFinish(db, userId, id))) continue;
    const acknowledge = (db: Db): Promise<void> => markCorrectionSent(db, correction);
    const giveUp = async (error: unknown): Promise<void> => {
      if (!hasErrorCode(error, "too_many_corrections")) throw error;
      await writeAs(userId, acknowledge);
      showMessage(i18n.t("account.failures.too_many_corrections"));
      void refreshStoredData();
    };
    const reply = request("renameCertificate", { params: { id }, body }, userId);
    await attempt(round, storeReply(userId, reply, acknowledge).catch(giveUp));
  }
}

async function closeSessionsLeftOpen(round: Round): Promise<void> {
  const { userId } = round;
  for (const id of await read((db) => listLeftOpen(db, userId, clock.now() - LEFT_OPEN_MS))) {
    await attempt(round, storeReply(userId, request("closeSession", { params: { id } }, userId)));
  }
}

async function uploadSessions(round: Round, sessions: Outbox["sessions"], retryRefused: boolean): Promise<void> {
  const { userId, blocked } = round;
  try {
    for (const { id, lakeAndMode, refusal } of sessions) {
      const isDue = !refusal || retryRefused || TEMPORARY_REFUSALS.includes(refusal.code);
      const failed = isDue && !blocked.has(lakeAndMode) && !(await attempt(round, uploadSession(userId, id)));
      if (failed) blocked.add(lakeAndMode);
      const overtakenId = await read((db) => overtakenTourOf(db, id));
      if (overtakenId) await sendAbandon(round, { id: overtakenId, lakeAndMode });
    }
  } catch (error) {
    // Past the day's allowance the sessions wait, maybe for hours, and the rest of the round need not.
    if (!hasErrorCode(error, "rate_limited")) throw error;
    round.failures.unshift(error);
  }
}
