import type { User } from "@lake-trail/core/contracts";
import { eq, ne, sql } from "drizzle-orm";
import { type Db, read, write } from "./database";
import { emptyWriteLog } from "./pauses";
import {
  cachedAnswers,
  certificates,
  coupons,
  discards,
  medalAwards,
  profiles,
  sessions,
  type StoredProfile,
  tours,
} from "./schema";
import { getSetting, putSetting } from "./settings";

export async function getProfile(db: Db, userId: string): Promise<StoredProfile | null> {
  return (await db.select().from(profiles).where(eq(profiles.userId, userId)).get()) ?? null;
}

export async function getProfileOf(db: Db, email: string): Promise<StoredProfile | null> {
  return (await db.select().from(profiles).where(eq(profiles.email, email)).get()) ?? null;
}

/** Fields that are left out keep their value. */
export async function putProfile(db: Db, profile: typeof profiles.$inferInsert): Promise<void> {
  await db.insert(profiles).values(profile).onConflictDoUpdate({ target: profiles.userId, set: profile });
}

export const RECORD_TABLES = [sessions, tours, discards, medalAwards, certificates, coupons];

/** Every table with a user id. The others' rows go with their session. */
const OWNED_TABLES = [...RECORD_TABLES, cachedAnswers, profiles];

/** For storing a reply. It fails if the user has left meanwhile, so that nothing returns to a deleted account. */
export function writeAs<T>(userId: string, work: (db: Db) => PromiseLike<T>): Promise<T> {
  return write(async (db) => {
    if ((await getSetting(db, "currentUserId")) !== userId) throw new Error("The user has signed out.");
    return work(db);
  });
}

export async function deleteUser(db: Db, userId: string): Promise<void> {
  const profile = await getProfile(db, userId);
  if (profile?.email === (await getSetting(db, "lapsedEmail"))) await putSetting(db, "lapsedEmail", "");
  for (const table of OWNED_TABLES) await db.delete(table).where(eq(table.userId, userId));
}

/** SQLite leaves the bytes of deleted rows in the file and its log until they are rebuilt. */
export function eraseDeletedRows(): Promise<void> {
  return read(async (db) => {
    await db.run(sql`VACUUM`);
    await emptyWriteLog(db);
  });
}

/** Those who have signed out, and whose data stays on this phone. */
export async function listOtherUserIds(db: Db, userId: string): Promise<string[]> {
  const rows = await db.select({ id: profiles.userId }).from(profiles).where(ne(profiles.userId, userId));
  return rows.map((row) => row.id);
}

/** Takes the server's profile, unless the phone has an edit still to send. Says whether anything changed. */
export async function storeServerProfile(db: Db, user: User): Promise<boolean> {
  const { id, email, displayName, displayNameAtMs, certificateName, certificateNameAtMs } = user;
  const held = await getProfile(db, id);
  const names = held?.uploadPending ? {} : { displayName, displayNameAtMs, certificateName, certificateNameAtMs };
  const changes = { email, ...names };
  if (held && Object.entries(changes).every(([field, value]) => held[field as keyof typeof held] === value))
    return false;
  await putProfile(db, { userId: id, ...changes });
  return true;
}

/** The name that a new certificate gets. */
export const printedNameOf = (profile: StoredProfile | null): string =>
  profile?.certificateName ?? profile?.displayName ?? "";
