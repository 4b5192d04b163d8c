import { eq } from "drizzle-orm";
import type { Db } from "./database";
import { profiles, type StoredProfile } from "./schema";

export async function getProfile(db: Db, userId: string): Promise<StoredProfile | null> {
  return (await db.select().from(profiles).where(eq(profiles.userId, userId)).get()) ?? null;
}
