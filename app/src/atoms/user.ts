// The part of jotai without React, since the location task loads this file.
import { atom } from "jotai/vanilla";

/** The current user while nobody is signed in. */
export const LOCAL_USER_ID = "local";

/** Mirrors the stored setting: change it with `setCurrentUser`. */
export const currentUserIdAtom = atom(LOCAL_USER_ID);
