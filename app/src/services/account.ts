import type { Language } from "@lake-trail/core/contracts";
import { request } from "@/api/request";
import { dropTokens, saveTokens, signInEnded } from "@/api/tokens";
import { LOCAL_USER_ID } from "@/atoms/user";
import {
  adoptLocalData,
  deleteFormerAccounts,
  deleteUser,
  eraseDeletedRows,
  storeServerProfile,
  writeAs,
} from "@/data/accounts";
import { type Db, read } from "@/data/database";
import { getProfile, putProfile } from "@/data/profiles";
import { putSetting } from "@/data/settings";
import { clock } from "./clock";
import { queryClient } from "./query-client";
import { SERVER_KEY } from "./server-data";
import { currentUserId, setCurrentUser } from "./stored-data";

// The database says who is signed in, so the app opens with no wait for the keychain or the network.

const ignore = (): void => undefined;

export async function requestCode(email: string, language: Language): Promise<void> {
  await request("requestCode", { body: { email, language } });
}

export async function signIn(email: string, code: string): Promise<void> {
  const { user, ...tokens } = await request("verifyCode", { body: { email, code } });
  await saveTokens(tokens);
  let deleted = false;
  await setCurrentUser(user.id, async (db) => {
    await putSetting(db, "lapsedEmail", "");
    deleted = await deleteFormerAccounts(db, user);
    await adoptLocalData(db, user);
    await storeServerProfile(db, user);
    await putProfile(db, { userId: user.id, deletionAskedAtMs: null });
  });
  if (deleted) await eraseDeletedRows().catch(ignore);
}

/** Tokens that a locked keychain or a kill leaves behind go at the next launch. */
async function leave(work?: (db: Db) => Promise<void>): Promise<void> {
  await setCurrentUser(LOCAL_USER_ID, work);
  queryClient.removeQueries({ queryKey: [SERVER_KEY] });
  await dropTokens().catch(ignore);
}

/** Works offline. */
export function signOut(): Promise<void> {
  return leave();
}

async function wipe(userId: string): Promise<void> {
  await leave((db) => deleteUser(db, userId));
  await eraseDeletedRows().catch(ignore);
}

/** Deletes the account on the server and then on the phone, which also stops a recording of the user's. */
export async function deleteAccount(): Promise<void> {
  const userId = currentUserId();
  // First, so that a sign-in which had already lapsed is not taken for a deletion.
  await request("getMe", {}, userId);
  await writeAs(userId, (db) => putProfile(db, { userId, deletionAskedAtMs: clock.now() }));
  await request("deleteMe", {}, userId);
  await wipe(userId);
}

/** If the answer to a deletion was lost, the refused token is how the phone learns that it went through. */
async function endSignIn(userId: string): Promise<void> {
  const profile = await read((db) => getProfile(db, userId));
  if (!profile || userId !== currentUserId()) return;
  if (profile.deletionAskedAtMs !== null) await wipe(userId);
  else await leave((db) => putSetting(db, "lapsedEmail", profile.email ?? ""));
}

/** Call once the database is open. Returns the function that stops it. */
export function watchSignIn(): () => void {
  // An iPhone keeps the keychain through an uninstall, and whoever installs the app anew may be someone else.
  if (currentUserId() === LOCAL_USER_ID) dropTokens().catch(ignore);
  // If this fails, the next request is refused too, and tries again.
  return signInEnded.subscribe((userId) => void endSignIn(userId).catch(ignore));
}
