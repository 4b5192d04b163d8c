import type { Profile } from "@lake-trail/core/contracts";
import uuid from "react-native-uuid";
import { isRequestRejected } from "@/api/call-failure";
import { request } from "@/api/request";
import { showMessage } from "@/atoms/app";
import { getProfile, printedNameOf, putProfile, storeServerProfile, writeAs } from "@/data/accounts";
import { correctPendingCertificates } from "@/data/certificates";
import { type Db, read, write } from "@/data/database";
import { i18n } from "@/i18n";
import { reportError } from "./log";
import { currentUserId, refreshStoredData, syncTriggers } from "./stored-data";

/** Needs no network: the server hears of it at the next sync. `work` shares the transaction. */
export async function saveProfile(
  profile: Partial<Profile>,
  work?: (db: Db, userId: string) => Promise<void>,
): Promise<void> {
  const userId = currentUserId();
  await write(async (db) => {
    await putProfile(db, { ...profile, userId, uploadPending: true });
    // The server may have issued a pending certificate already, under the old name. If not, this costs no correction.
    const correctedName = printedNameOf(await getProfile(db, userId));
    await correctPendingCertificates(db, userId, { correctedName, correctionKey: uuid.v4() });
    await work?.(db, userId);
  });
  syncTriggers.emit("profile");
  await refreshStoredData();
}

export async function pushProfile(userId: string): Promise<void> {
  const edited = await read((db) => getProfile(db, userId));
  if (!edited?.uploadPending || edited.displayName === null) return;
  const { displayName, certificateName } = edited;
  await request("updateMe", { body: { displayName, certificateName } }, userId).catch((error) => {
    // Sending it again would change nothing, and every session would wait behind it.
    if (!isRequestRejected(error)) throw error;
    reportError("sync.profile", error);
    showMessage(i18n.t("account.sync.profileRefused"));
  });
  await writeAs(userId, async (db) => {
    const now = await getProfile(db, userId);
    const unchanged = now?.displayName === displayName && now.certificateName === certificateName;
    if (unchanged) await putProfile(db, { userId, uploadPending: false });
  });
}

/** Brings an edit that was made on another phone. */
export async function pullProfile(userId: string): Promise<void> {
  const user = await request("getMe", {}, userId);
  if (await writeAs(userId, (db) => storeServerProfile(db, user))) void refreshStoredData();
}
