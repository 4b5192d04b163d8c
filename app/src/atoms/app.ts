import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
// The part of jotai without React, since the location task loads this file.
import { atom, getDefaultStore } from "jotai/vanilla";

/** The current user while nobody is signed in. */
export const LOCAL_USER_ID = "local";

/** Mirrors the stored setting: change it with `setCurrentUser`. */
export const currentUserIdAtom = atom(LOCAL_USER_ID);

/** The newest version of each lake that this phone holds. */
export const lakesAtom = atom(BUNDLED_LAKES);

interface SyncStatus {
  running: boolean;
  /** Why the last round stopped early. Null if it did not. */
  failure: unknown;
}

export const syncStatusAtom = atom<SyncStatus>({ running: false, failure: null });

/** What the app's one snackbar shows. An object, so that the same text can be shown twice in a row. */
export const messageAtom = atom<{ text: string } | null>(null);

export function showMessage(text: string): void {
  getDefaultStore().set(messageAtom, { text });
}
