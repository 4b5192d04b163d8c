import type { Profile } from "@lake-trail/core/contracts";
import { isRequestRejected } from "@/api/call-failure";
import { request } from "@/api/request";
import { showMessage } from "@/atoms/app";
import { getProfile, putProfile, storeServerProfile, writeAs } from "@/data/accounts";
import { read, write } from "@/data/database";
import { i18n } from "@/i18n";
import { reportError } from "./log";
import { currentUserId, refreshStoredData, syncTriggers } from "./stored-data";

/** Needs no network: the server hears of it at the next sync. */
export async function saveProfile(profile: Profile): Promise<void> {
  const userId = currentUserId();
  await write((db) => putProfile(db, { ...profile, userId, uploadPending: true }));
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
