import { eq } from "drizzle-orm";
import type { Db } from "./database";
import { profiles, type StoredProfile } from "./schema";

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
