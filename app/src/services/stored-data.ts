import { getDefaultStore } from "jotai";
import { currentUserIdAtom } from "@/atoms/app";
import { type Db, write } from "@/data/database";
import { putSetting } from "@/data/settings";
import { createSignal } from "@/utils/async";
import { queryClient } from "./query-client";

/** The first part of the key of every query that reads the database. */
export const STORED_KEY = "stored";

export const storedDataChanged = createSignal();

/** What the server should hear of soon. Each is emitted once it is stored. */
export const syncTriggers = createSignal<
  "pause" | "mode" | "finish" | "discard" | "abandon" | "profile" | "coupon" | "resend"
>();

/** Call after any write. Resolves when the queries on screen have been read again. */
export function refreshStoredData(): Promise<void> {
  storedDataChanged.emit();
  return queryClient.invalidateQueries({ queryKey: [STORED_KEY] });
}

export function currentUserId(): string {
  return getDefaultStore().get(currentUserIdAtom);
}

/** `work` shares the transaction. The user before keeps their data, and the recorder pauses their recording. */
export async function setCurrentUser(userId: string, work?: (db: Db) => Promise<void>): Promise<void> {
  await write(async (db) => {
    await work?.(db);
    await putSetting(db, "currentUserId", userId);
  });
  getDefaultStore().set(currentUserIdAtom, userId);
  // Not awaited: a sign-out drops its tokens next, and after a slow query those could be the next user's.
  void refreshStoredData();
}
