import { MS_PER_DAY } from "@lake-trail/core/calendar";
import type { ErrorCode, SyncRecords } from "@lake-trail/core/contracts";
import { isRefusal } from "@/api/call-failure";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { type Db, read } from "@/data/database";
import { deleteDiscard, type Outbox, readOutbox } from "@/data/outbox";
import { getProfile, putProfile } from "@/data/profiles";
import { listLeftOpen } from "@/data/server-sessions";
import { updateTour } from "@/data/tours";
import { clock } from "../clock";
import { refreshServerData } from "../server-data";
import { updateLakes } from "./lakes";
import { pullProfile, pushProfile } from "./profile";
import { storeRecords } from "./records";
import { uploadSession } from "./upload";

/** Until then, the phone that recorded an open session may still want to discard it or end it earlier. */
const LEFT_OPEN_MS = MS_PER_DAY;

/** The server has nothing to do it to: it never saw the id, or the session is already final. */
const NOTHING_TO_DO: ErrorCode[] = ["not_found", "session_conflict"];

async function carryOut(
  userId: string,
  reply: Promise<SyncRecords>,
  acknowledge?: (db: Db) => Promise<void>,
): Promise<void> {
  try {
    await storeRecords(userId, await reply, { acknowledge });
  } catch (error) {
    if (!isRefusal(error, ...NOTHING_TO_DO)) throw error;
    if (acknowledge) await writeAs(userId, acknowledge);
  }
}

async function closeLeftOpen(userId: string): Promise<void> {
  for (const id of await read((db) => listLeftOpen(db, userId, clock.now() - LEFT_OPEN_MS))) {
    await carryOut(userId, request("closeSession", { params: { id } }, userId));
  }
}

/** Returns the server's fault, if a session ran into one. Only the later sessions of its circuit wait for it. */
async function uploadAll(userId: string, sessions: Outbox["sessions"]): Promise<unknown> {
  const faults = new Map<string, unknown>();
  for (const { id, circuit } of sessions) {
    if (faults.has(circuit)) continue;
    await uploadSession(userId, id).catch((error) => {
      if (!isRefusal(error, "internal")) throw error;
      faults.set(circuit, error);
    });
  }
  return [...faults.values()][0];
}

async function pull(userId: string): Promise<void> {
  const start = (await read((db) => getProfile(db, userId)))?.syncCursor ?? 0;
  for (let page = { cursor: start, more: true }; page.more;) {
    const { records, cursor, more } = await request("pull", { query: { since: page.cursor } }, userId);
    if (cursor === page.cursor) break;
    const acknowledge = (db: Db): Promise<void> => putProfile(db, { userId, syncCursor: cursor });
    await storeRecords(userId, records, { acknowledge, complete: !more });
    page = { cursor, more };
    if (!more) void refreshServerData("getLeaderboard");
  }
}

/** Sends what the phone has and takes what the server has. It can be cut off anywhere, and run again. */
export async function syncRound(userId: string, retryRefused: boolean): Promise<void> {
  // Read at one moment, so that a tour started during the round cannot overtake the abandoning of the one before.
  const outbox = await read((db) => readOutbox(db, userId));
  await pushProfile(userId);
  for (const id of outbox.discardIds) {
    await carryOut(userId, request("discardSession", { params: { id } }, userId), (db) => deleteDiscard(db, id));
  }
  for (const id of outbox.abandonedTourIds) {
    const acknowledge = (db: Db): Promise<void> => updateTour(db, id, { abandonPending: false });
    await carryOut(userId, request("abandonTour", { params: { id } }, userId), acknowledge);
  }
  await closeLeftOpen(userId);
  const due = outbox.sessions.filter(({ refusal }) => !refusal || retryRefused || refusal.code === "fix_in_future");
  const fault = await uploadAll(userId, due);

  await pull(userId);
  await closeLeftOpen(userId);
  await pullProfile(userId);
  await updateLakes();
  if (fault) throw fault;
}
