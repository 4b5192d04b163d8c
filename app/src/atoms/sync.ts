import { atom } from "jotai";

export interface SyncStatus {
  running: boolean;
  /** Why the last round stopped early. Null if it did not. */
  failure: unknown;
}

export const syncStatusAtom = atom<SyncStatus>({ running: false, failure: null });
