import type { Profile } from "@lake-trail/core/contracts";
import { write } from "@/data/database";
import { putProfile } from "@/data/profiles";
import { currentUserId, refreshStoredData, syncTriggers } from "./stored-data";

/** Needs no network: the server hears of it at the next sync. */
export async function saveProfile(profile: Profile): Promise<void> {
  const userId = currentUserId();
  await write((db) => putProfile(db, { ...profile, userId, uploadPending: true }));
  syncTriggers.emit("profile");
  await refreshStoredData();
}
