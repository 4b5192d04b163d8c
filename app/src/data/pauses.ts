import type { Pause } from "@lake-trail/core/tracking";
import { and, eq, gt, max } from "drizzle-orm";
import type { Db } from "./database";
import { pauses } from "./schema";

export function listPauses(db: Db, sessionKey: number): Promise<Pause[]> {
  return db
    .select({ fromMs: pauses.fromMs, toMs: pauses.toMs })
    .from(pauses)
    .where(eq(pauses.sessionKey, sessionKey))
    .orderBy(pauses.id);
}

export async function beginPause(db: Db, sessionKey: number, fromMs: number): Promise<void> {
  await db.insert(pauses).values({ sessionKey, fromMs });
}

export async function endLastPause(db: Db, sessionKey: number, toMs: number): Promise<void> {
  const last = db
    .select({ id: max(pauses.id) })
    .from(pauses)
    .where(eq(pauses.sessionKey, sessionKey));
  await db.update(pauses).set({ toMs }).where(eq(pauses.id, last));
}

export async function deletePausesAfter(db: Db, sessionKey: number, timeMs: number): Promise<void> {
  await db.delete(pauses).where(and(eq(pauses.sessionKey, sessionKey), gt(pauses.fromMs, timeMs)));
}
