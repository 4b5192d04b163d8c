import { NAME_FIELDS, type Profile } from "@lake-trail/core/contracts";
import uuid from "react-native-uuid";
import { isRequestRejected } from "@/api/call-failure";
import { request } from "@/api/request";
import { showMessage } from "@/atoms/app";
import { getProfile, printedNameOf, putProfile, storeServerProfile, writeAs } from "@/data/accounts";
import { correctPendingCertificates, redirectCorrections } from "@/data/certificates";
import { type Db, read, write } from "@/data/database";
import { i18n } from "@/i18n";
import { clock } from "./clock";
import { reportError } from "./log";
import { currentUserId, refreshStoredData, syncTriggers } from "./stored-data";

/** Needs no network: the server hears of it at the next sync. `work` shares the transaction. */
export async function saveProfile(
  profile: Partial<Profile>,
  work?: (db: Db, userId: string) => Promise<void>,
): Promise<void> {
  const userId = currentUserId();
  await write(async (db) => {
    const held = await getProfile(db, userId);
    for (const field of NAME_FIELDS) {
      if (profile[field] === undefined || profile[field] === held?.[field]) continue;
      // Later than the edit that it replaces, also on a phone whose clock is behind.
      const atMs = Math.max(clock.now(), (held?.[`${field}AtMs`] ?? 0) + 1);
      await putProfile(db, { userId, [field]: profile[field], [`${field}AtMs`]: atMs, uploadPending: true });
    }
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
  const { displayName, displayNameAtMs, certificateName, certificateNameAtMs } = edited;
  const body = { displayName, displayNameAtMs, certificateName, certificateNameAtMs };
  const user = await request("updateMe", { body }, userId).catch((error) => {
    // Sending it again would change nothing, and every session would wait behind it.
    if (!isRequestRejected(error)) throw error;
    reportError("sync.profile", error);
    showMessage(i18n.t("account.sync.profileRefused"));
  });
  await writeAs(userId, async (db) => {
    const now = await getProfile(db, userId);
    if (NAME_FIELDS.some((field) => now?.[field] !== edited[field])) return;
    await putProfile(db, { userId, uploadPending: false });
    if (!user) return;
    await storeServerProfile(db, user);
    await redirectCorrections(db, userId, printedNameOf(edited), printedNameOf(await getProfile(db, userId)));
  });
  void refreshStoredData();
}

/** Brings an edit that was made on another phone. */
export async function pullProfile(userId: string): Promise<void> {
  const user = await request("getMe", {}, userId);
  if (await writeAs(userId, (db) => storeServerProfile(db, user))) void refreshStoredData();
}
