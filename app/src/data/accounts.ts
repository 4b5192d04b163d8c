import type { User } from "@lake-trail/core/contracts";
import { and, eq, ne, sql } from "drizzle-orm";
import { LOCAL_USER_ID } from "@/atoms/user";
import { type Db, read, write } from "./database";
import { getProfile, putProfile } from "./profiles";
import { cachedAnswers, certificates, coupons, discards, medalAwards, profiles, sessions, tours } from "./schema";
import { getSetting } from "./settings";

/** Every table with a user id. The others' rows go with their session. */
const OWNED_TABLES = [sessions, tours, discards, medalAwards, certificates, coupons, cachedAnswers, profiles];

/** For storing a reply. It fails if the user has left meanwhile, so that nothing returns to a deleted account. */
export function writeAs<T>(userId: string, work: (db: Db) => PromiseLike<T>): Promise<T> {
  return write(async (db) => {
    if ((await getSetting(db, "currentUserId")) !== userId) throw new Error("The user has signed out.");
    return work(db);
  });
}

export async function deleteUser(db: Db, userId: string): Promise<void> {
  for (const table of OWNED_TABLES) await db.delete(table).where(eq(table.userId, userId));
}

/** SQLite leaves the bytes of deleted rows in the file and its log until they are rebuilt. */
export function eraseDeletedRows(): Promise<void> {
  return read(async (db) => {
    await db.run(sql`VACUUM`);
    await db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  });
}

/** An address gets a new id only after its account was deleted, on another phone or on the web. */
export async function deleteFormerAccounts(db: Db, { id, email }: User): Promise<boolean> {
  const former = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.email, email), ne(profiles.userId, id)));
  for (const { userId } of former) await deleteUser(db, userId);
  return former.length > 0;
}

/** Gives the user what was recorded while nobody was signed in. Of an award that both hold, the user's stays. */
export async function adoptLocalData(db: Db, user: User): Promise<void> {
  if (user.displayName) await db.delete(profiles).where(eq(profiles.userId, LOCAL_USER_ID));
  for (const table of OWNED_TABLES) {
    await db.run(sql`UPDATE OR IGNORE ${table} SET user_id = ${user.id} WHERE user_id = ${LOCAL_USER_ID}`);
  }
  await deleteUser(db, LOCAL_USER_ID);
}

/** Takes the server's profile, unless the phone has an edit still to send. Says whether anything changed. */
export async function storeServerProfile(db: Db, { id, email, displayName, certificateName }: User): Promise<boolean> {
  const held = await getProfile(db, id);
  const names = held?.uploadPending ? {} : { displayName, certificateName };
  const changes = { email, ...names };
  if (held && Object.entries(changes).every(([field, value]) => held[field as keyof typeof held] === value))
    return false;
  await putProfile(db, { userId: id, ...changes });
  return true;
}
