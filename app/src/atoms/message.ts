import { atom, getDefaultStore } from "jotai";

/** What the app's one snackbar shows. An object, so that the same text can be shown twice in a row. */
export const messageAtom = atom<{ text: string } | null>(null);

export function showMessage(text: string): void {
  getDefaultStore().set(messageAtom, { text });
}
