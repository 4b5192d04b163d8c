import { and, eq } from "drizzle-orm";
import type { Db } from "./database";
import { cachedAnswers } from "./schema";

export interface CachedAnswer<Value> {
  value: Value;
  fetchedAtMs: number;
}

export async function getCachedAnswer<Value>(db: Db, userId: string, key: string): Promise<CachedAnswer<Value> | null> {
  const row = await db
    .select()
    .from(cachedAnswers)
    .where(and(eq(cachedAnswers.userId, userId), eq(cachedAnswers.key, key)))
    .get();
  return row ? { value: row.value as Value, fetchedAtMs: row.fetchedAtMs } : null;
}

export async function putCachedAnswer(
  db: Db,
  userId: string,
  key: string,
  answer: CachedAnswer<unknown>,
): Promise<void> {
  await db
    .insert(cachedAnswers)
    .values({ userId, key, ...answer })
    .onConflictDoUpdate({ target: [cachedAnswers.userId, cachedAnswers.key], set: answer });
}
