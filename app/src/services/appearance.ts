// The language and the theme that the user has chosen over the phone's.
import { atom, getDefaultStore } from "jotai";
import { Appearance } from "react-native";
import { read, write } from "@/data/database";
import { getSetting, putSetting, type Settings } from "@/data/settings";
import { setLanguage } from "@/i18n";

type Chosen = Settings["appearance"];

/** Mirrors the stored setting: change it with `chooseAppearance`. */
export const appearanceAtom = atom<Chosen>({});

function apply(chosen: Chosen): void {
  setLanguage(chosen.language);
  // This reaches what the OS draws: dialogs, pickers and the keyboard. A browser has no such call.
  Appearance.setColorScheme?.(chosen.theme ?? "unspecified");
  getDefaultStore().set(appearanceAtom, chosen);
}

export async function loadAppearance(): Promise<void> {
  apply((await read((db) => getSetting(db, "appearance"))) ?? {});
}

export async function chooseAppearance(change: Chosen): Promise<void> {
  await write(async (db) => putSetting(db, "appearance", { ...(await getSetting(db, "appearance")), ...change }));
  await loadAppearance();
}
