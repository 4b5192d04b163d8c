import type { Pause } from "@lake-trail/core/tracking";
import { and, eq, gt, max, type SQL } from "drizzle-orm";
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

function isLastPause(db: Db, sessionKey: number): SQL {
  const last = db
    .select({ id: max(pauses.id) })
    .from(pauses)
    .where(eq(pauses.sessionKey, sessionKey));
  return eq(pauses.id, last);
}

export async function updateLastPause(db: Db, sessionKey: number, changes: Partial<Pause>): Promise<void> {
  await db.update(pauses).set(changes).where(isLastPause(db, sessionKey));
}

export async function deleteLastPause(db: Db, sessionKey: number): Promise<void> {
  await db.delete(pauses).where(isLastPause(db, sessionKey));
}

export async function deletePausesAfter(db: Db, sessionKey: number, timeMs: number): Promise<void> {
  await db.delete(pauses).where(and(eq(pauses.sessionKey, sessionKey), gt(pauses.fromMs, timeMs)));
}
