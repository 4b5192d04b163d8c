import { getDefaultStore } from "jotai";
import { currentUserIdAtom, LOCAL_USER_ID } from "@/atoms/app";
import { read } from "@/data/database";
import { getSetting } from "@/data/settings";
import { loadAppearance } from "./appearance";
import { storeBundledLakes, loadLakes } from "./lakes";
import { reportError } from "./log";
import { recorder } from "./recording";
import { connectRecorder } from "./recording/view";

/** Loads what the first screen needs: its language and theme, the user, the lakes and any open recording. It can be tried again. */
export async function openStorage(): Promise<void> {
  await loadAppearance();
  const userId = await read((db) => getSetting(db, "currentUserId"));
  getDefaultStore().set(currentUserIdAtom, userId ?? LOCAL_USER_ID);
  // A full disk must not keep the app from opening. The next launch tries again.
  await storeBundledLakes().catch((error) => reportError("storeBundledLakes", error));
  await loadLakes();
  // Nor must a session that cannot be read. `findUnreadableSession` finds it, and the user decides.
  await connectRecorder(recorder).catch((error) => reportError("connectRecorder", error));
}
