// The names on a certificate: its owner's, and those of their companions. None of this needs a network.
import uuid from "react-native-uuid";
import { getCertificate, getShownCertificate, updateCertificate } from "@/data/certificates";
import { write } from "@/data/database";
import { saveProfile } from "../profile";
import { currentUserId, refreshStoredData } from "../stored-data";

export const MAX_COMPANIONS = 5;

/** Gives the profile this name for certificates, and has the tour's certificate take it. */
export function correctName(tourId: string, name: string): Promise<void> {
  return saveProfile({ certificateName: name }, async (db, userId) => {
    if ((await getShownCertificate(db, userId, tourId))?.facts.name === name) return;
    await updateCertificate(db, userId, tourId, { correctedName: name, correctionKey: uuid.v4() });
  });
}

async function changeCompanions(tourId: string, change: (names: string[]) => string[]): Promise<void> {
  const userId = currentUserId();
  await write(async (db) => {
    const names = (await getCertificate(db, userId, tourId))?.companions ?? [];
    await updateCertificate(db, userId, tourId, { companions: change(names) });
  });
  await refreshStoredData();
}

export const addCompanion = (tourId: string, name: string): Promise<void> =>
  changeCompanions(tourId, (names) => [...new Set([...names, name])].slice(0, MAX_COMPANIONS));

export const removeCompanion = (tourId: string, name: string): Promise<void> =>
  changeCompanions(tourId, (names) => names.filter((other) => other !== name));
