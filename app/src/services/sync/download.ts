import type { PullReply, SyncRecords, TrackPage } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import { hasErrorCode } from "@/api/call-failure";
import { request } from "@/api/request";
import { getProfile, putProfile, writeAs } from "@/data/accounts";
import { type Db, read, write } from "@/data/database";
import { countFixes, insertFixes, nextSeqOf } from "@/data/fixes";
import { getLakeVersion } from "@/data/lakes";
import { hasUnsyncedFinish } from "@/data/outbox";
import { resetSync } from "@/data/restored-server";
import {
  deleteEmptyTours,
  deletePendingCoupons,
  deleteSessions,
  deleteUnearnedMedals,
  deleteWithdrawnAwards,
  putServerAwards,
  putServerSessions,
  putServerTour,
  putWithheldCoupons,
} from "@/data/server-records";
import { getSession } from "@/data/sessions";
import { getSetting, putSetting } from "@/data/settings";
import { saveLake } from "../lakes";
import { refreshServerData } from "../server-data";
import { currentUserId, refreshStoredData, syncTriggers } from "../stored-data";
import { deleteUnreachedMedals, updateStanding } from "../tours/evaluate-tour";

async function ensureLake(id: LakeId, routeVersion: number, placesVersion = 0): Promise<void> {
  const stored = await read((db) => getLakeVersion(db, id, routeVersion));
  if (stored && stored.placesVersion >= placesVersion) return;
  await saveLake(await request("getLake", { params: { id }, query: { routeVersion } }));
}

/** Stores what the server says of its operator, so that it can be read offline. */
async function keepOperatorText(name: "issuer" | "operatorContact", text = ""): Promise<void> {
  if (text === (await read((db) => getSetting(db, name)))) return;
  await write((db) => putSetting(db, name, text));
  void refreshStoredData();
}

export async function updateLakes(): Promise<void> {
  const { lakes, issuer, operatorContact } = await request("listLakes", {});
  await keepOperatorText("issuer", issuer);
  await keepOperatorText("operatorContact", operatorContact);
  for (const { id, routeVersion, placesVersion } of lakes) await ensureLake(id, routeVersion, placesVersion);
}

/** Fetches the routes that the sessions were measured on. Without them, their coverage would vanish. */
async function ensureRoutesOf({ tours, sessions }: SyncRecords): Promise<void> {
  for (const tour of tours) {
    const versions = sessions
      .filter(({ tourId }) => tourId === tour.id)
      .map(({ measurement }) => measurement.routeVersion);
    for (const version of new Set(versions)) if (version !== null) await ensureLake(tour.lakeId, version);
  }
}

interface Options {
  /** Notes that the request is done. It shares the records' transaction, so a kill keeps both or neither. */
  acknowledge?: (db: Db) => Promise<void>;
  /** The session whose Finish the records answer. */
  finishedSessionId?: string;
  /** These records end a pull, so the phone now holds all that the server does. */
  isLastPage?: boolean;
}

/** Stores the server's state over the phone's. Storing the same records twice changes nothing. */
export async function storeRecords(userId: string, records: SyncRecords, options: Options = {}): Promise<void> {
  await ensureRoutesOf(records);
  await writeAs(userId, async (db) => {
    await options.acknowledge?.(db);
    await deleteWithdrawnAwards(db, userId, records.withdrawnAwardIds);
    for (const tour of records.tours) await putServerTour(db, userId, tour);
    await putServerSessions(db, userId, records.sessions);
    const shortened = await deleteSessions(db, userId, records.discardedSessionIds);
    for (const { tourId, notCounted } of records.sessions) {
      if (notCounted?.code === "session_voided") await deleteUnreachedMedals(db, tourId);
    }
    await putServerAwards(db, userId, records);
    if (options.finishedSessionId) await deleteUnearnedMedals(db, records, options.finishedSessionId);
    await deleteEmptyTours(db, userId);
    // Coupons that the server has not issued after counting everything would stay pending for ever.
    if (options.isLastPage && !(await hasUnsyncedFinish(db, userId))) await deletePendingCoupons(db, userId);
    for (const id of new Set([...records.tours.map((tour) => tour.id), ...shortened])) await updateStanding(db, id);
  });
  void refreshStoredData();
}

const storedCursor = async (userId: string): Promise<number> =>
  (await read((db) => getProfile(db, userId)))?.syncCursor ?? 0;

/** Null if the server was restored from a backup. It then lacks what was sent since, which waits to be sent again. */
async function pullPage(userId: string, since: number): Promise<PullReply | null> {
  try {
    return await request("pull", { query: { since } }, userId);
  } catch (error) {
    if (!hasErrorCode(error, "cursor_unknown")) throw error;
    await writeAs(userId, (db) => resetSync(db, userId));
    void refreshStoredData();
    return null;
  }
}

/** Fetches what has changed on the server since the last pull. */
export async function pullRecords(userId: string): Promise<void> {
  for (let since = await storedCursor(userId); ;) {
    const page = await pullPage(userId, since);
    if (!page) return syncTriggers.emit("resend");
    const { records, cursor, more, withheldChallengeIds = [] } = page;
    if (cursor === since) return;
    const acknowledge = async (db: Db): Promise<void> => {
      await putProfile(db, { userId, syncCursor: cursor });
      await putWithheldCoupons(db, userId, withheldChallengeIds);
    };
    await storeRecords(userId, records, { acknowledge, isLastPage: !more });
    if (!more) return void refreshServerData("getLeaderboard");
    since = cursor;
  }
}

/** Call before sending anything: lost sessions must go first, or a later tour is merged into one that they completed. */
export async function checkForRestore(userId: string): Promise<void> {
  const since = await storedCursor(userId);
  if (since !== 0) await pullPage(userId, since);
}

/** Fetches the fixes of another phone's session, unless this phone holds them all. */
export async function downloadTrack(id: string): Promise<void> {
  const userId = currentUserId();
  const session = await read((db) => getSession(db, userId, id));
  if (!session?.restored) return;
  const [stored, nextSeq] = await read((db) => Promise.all([countFixes(db, session.key), nextSeqOf(db, session.key)]));
  if (stored >= session.pointCount) return;
  // A download that was cut off goes on where it stopped, unless earlier points are missing too.
  let fromSeq: number | null = stored === nextSeq ? nextSeq : 0;
  while (fromSeq !== null) {
    const page: TrackPage = await request("getTrack", { params: { id }, query: { fromSeq } }, userId);
    await writeAs(userId, (db) => insertFixes(db, session.key, page.points));
    fromSeq = page.nextSeq;
  }
  await refreshStoredData();
}
