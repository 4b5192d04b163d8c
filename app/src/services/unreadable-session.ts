import { writeGpx } from "@lake-trail/core/files";
import { getDefaultStore } from "jotai";
import { openRecordingAtom } from "@/atoms/recording";
import { read } from "@/data/database";
import { listFixes } from "@/data/fixes";
import { listPauses } from "@/data/pauses";
import { type BareSession, discardSession, listBareOpenSessions } from "@/data/sessions";
import { deleteTourIfEmpty } from "@/data/tours";
import { reportError } from "./log";
import { recorder } from "./recording";
import { currentUserId } from "./stored-data";
import { writeDeletion } from "./tours/delete-session";

// An open session that the recorder cannot load is handled here, with no tracker, route or stored JSON.

export async function findUnreadableSession(): Promise<BareSession | null> {
  if (getDefaultStore().get(openRecordingAtom)) return null;
  const own = (await read(listBareOpenSessions)).find((session) => session.userId === currentUserId());
  try {
    if (own) await recorder.check();
    return null;
  } catch (error) {
    reportError("unreadableSession", error);
    return own ?? null;
  }
}

export function unreadableSessionGpx({ key, mode }: BareSession, name: string): Promise<string> {
  return read(async (db) => writeGpx({ name, mode, fixes: await listFixes(db, key, await listPauses(db, key)) }));
}

export function discardUnreadableSession(session: BareSession): Promise<void> {
  return writeDeletion((db) => discardSession(db, session).then(() => deleteTourIfEmpty(db, session.tourId)));
}
