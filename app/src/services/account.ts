import { emailSchema, type Language } from "@lake-trail/core/contracts";
import uuid from "react-native-uuid";
import { request } from "@/api/request";
import { dropTokens, saveTokens, signInEnded } from "@/api/tokens";
import { LOCAL_USER_ID, showMessage } from "@/atoms/app";
import {
  deleteUser,
  eraseDeletedRows,
  getProfile,
  getProfileOf,
  listOtherUserIds,
  putProfile,
  storeServerProfile,
} from "@/data/accounts";
import { type Db, read, write } from "@/data/database";
import { adoptLostAccount } from "@/data/restored-server";
import { getSetting, putSetting } from "@/data/settings";
import { i18n } from "@/i18n";
import { deleteExportedFiles } from "./files";
import { clearLog, reportError } from "./log";
import { queryClient } from "./query-client";
import { SERVER_KEY } from "./server-data";
import { currentUserId, refreshStoredData, setCurrentUser, syncTriggers } from "./stored-data";

// The database says who is signed in, so the app opens with no wait for the keychain or the network.

const tryDropTokens = (): Promise<void> => dropTokens().catch((error) => reportError("dropTokens", error));

export async function requestCode(email: string, language: Language): Promise<void> {
  await request("requestCode", { body: { email, language } });
}

/** Lets this phone, and no other, use a code again whose reply was lost. It is replaced once it has served. */
let idempotencyKey = uuid.v4();

export async function signIn(email: string, code: string): Promise<void> {
  const stored = await read((db) => getProfileOf(db, emailSchema.parse(email)));
  const wiped = stored && (await wipeIfDeleted(stored.userId));
  const { user, ...tokens } = await request("verifyCode", { body: { email, code, idempotencyKey } });
  await saveTokens(tokens);
  await setCurrentUser(user.id, async (db) => {
    await putSetting(db, "lapsedEmail", "");
    await putSetting(db, "wipedAccount", "");
    await adoptLostAccount(db, user);
    // An account without a name is new, and has nothing to wait for.
    if (user.displayName !== null && !(await getProfile(db, user.id)))
      await putProfile(db, { userId: user.id, firstPullPending: true });
    await storeServerProfile(db, user);
  });
  idempotencyKey = uuid.v4();
  if (wiped) showMessage(i18n.t("account.wiped.replaced"));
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

const wasDeleted = async (id: string): Promise<boolean> => (await request("checkDeletion", { params: { id } })).deleted;

/** Deletes the account on the server and then on the phone, which also stops a recording of the user's. */
export async function eraseAccount(): Promise<void> {
  const userId = currentUserId();
  await request("deleteMe", {}, userId).catch(async (error) => {
    // The reply may have been lost, this time or the last. If that cannot be found out now, a later round does.
    if (await wasDeleted(userId).catch(() => syncTriggers.emit("resend"))) return;
    throw error;
  });
  await clearCurrentUser(async (db) => {
    await deleteUser(db, userId);
    await putSetting(db, "wipedAccount", "own");
  });
  await eraseTraces().catch((error) => reportError("eraseTraces", error));
}

/** Says whether it did. */
async function wipeIfDeleted(id: string): Promise<boolean> {
  if (!(await wasDeleted(id))) return false;
  await write(async (db) => {
    const profile = await getProfile(db, id);
    const whose = profile?.email === (await getSetting(db, "lapsedEmail")) ? "own" : "earlier";
    // It is no business of someone else who is signed in.
    if (profile && currentUserId() === LOCAL_USER_ID) await putSetting(db, "wipedAccount", whose);
    await deleteUser(db, id);
  });
  await refreshStoredData();
  await eraseTraces();
  return true;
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
