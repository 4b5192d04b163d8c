import { emailSchema, type Language } from "@lake-trail/core/contracts";
import { request } from "@/api/request";
import { dropTokens, saveTokens, signInEnded } from "@/api/tokens";
import { LOCAL_USER_ID } from "@/atoms/app";
import {
  deleteUser,
  eraseDeletedRows,
  getProfile,
  getProfileOf,
  listOtherUserIds,
  storeServerProfile,
} from "@/data/accounts";
import { type Db, read, write } from "@/data/database";
import { adoptLostAccount } from "@/data/restored-server";
import { putSetting } from "@/data/settings";
import { deleteExportedFiles } from "./files";
import { clearLog, reportError } from "./log";
import { queryClient } from "./query-client";
import { SERVER_KEY } from "./server-data";
import { currentUserId, refreshStoredData, setCurrentUser } from "./stored-data";

// The database says who is signed in, so the app opens with no wait for the keychain or the network.

const tryDropTokens = (): Promise<void> => dropTokens().catch((error) => reportError("dropTokens", error));

export async function requestCode(email: string, language: Language): Promise<void> {
  await request("requestCode", { body: { email, language } });
}

export async function signIn(email: string, code: string): Promise<void> {
  // First, since a failure after the next call would cost the code.
  const stored = await read((db) => getProfileOf(db, emailSchema.parse(email)));
  if (stored) await wipeIfDeleted(stored.userId);
  const { user, ...tokens } = await request("verifyCode", { body: { email, code } });
  await saveTokens(tokens);
  await setCurrentUser(user.id, async (db) => {
    await putSetting(db, "lapsedEmail", "");
    await adoptLostAccount(db, user);
    await storeServerProfile(db, user);
  });
}

/** Tokens that a locked keychain or a kill leaves behind go at the next launch. */
async function clearCurrentUser(work?: (db: Db) => Promise<void>): Promise<void> {
  await setCurrentUser(LOCAL_USER_ID, work);
  queryClient.removeQueries({ queryKey: [SERVER_KEY] });
  await tryDropTokens();
}

/** Works offline. */
export function signOut(): Promise<void> {
  return clearCurrentUser();
}

async function eraseTraces(): Promise<void> {
  await eraseDeletedRows();
  deleteExportedFiles();
  clearLog();
}

/** Deletes the account on the server and then on the phone, which also stops a recording of the user's. */
export async function eraseAccount(): Promise<void> {
  const userId = currentUserId();
  await request("deleteMe", {}, userId);
  await clearCurrentUser((db) => deleteUser(db, userId));
  await eraseTraces().catch((error) => reportError("eraseTraces", error));
}

async function wipeIfDeleted(id: string): Promise<void> {
  if (!(await request("checkDeletion", { params: { id } })).deleted) return;
  await write((db) => deleteUser(db, id));
  await refreshStoredData();
  await eraseTraces();
}

/** Wipes the signed-out users whose account was deleted elsewhere, or here with the reply lost. */
export async function wipeDeletedAccounts(): Promise<void> {
  for (const id of await read((db) => listOtherUserIds(db, currentUserId()))) await wipeIfDeleted(id);
}

async function endSignIn(userId: string): Promise<void> {
  const profile = await read((db) => getProfile(db, userId));
  if (profile && userId === currentUserId())
    await clearCurrentUser((db) => putSetting(db, "lapsedEmail", profile.email ?? ""));
}

/** Call once the database is open. Returns the function that stops it. */
export function watchSignIn(): () => void {
  // An iPhone keeps the keychain through an uninstall, and whoever installs the app anew may be someone else.
  if (currentUserId() === LOCAL_USER_ID) void tryDropTokens();
  // If this fails, the next request is refused too, and tries again.
  return signInEnded.subscribe((userId) => void endSignIn(userId).catch((error) => reportError("endSignIn", error)));
}
