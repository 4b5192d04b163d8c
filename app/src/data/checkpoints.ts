import type { TrackerCheckpoint } from "@lake-trail/core/tracking";
import { and, eq, gte } from "drizzle-orm";
import type { Db } from "./database";
import { checkpoints } from "./schema";

export async function listCheckpoints(db: Db, sessionKey: number): Promise<TrackerCheckpoint[]> {
  const rows = await db
    .select()
    .from(checkpoints)
    .where(eq(checkpoints.sessionKey, sessionKey))
    .orderBy(checkpoints.timeMs);
  return rows.map((row) => row.checkpoint);
}

/** Replaces the stored checkpoints from the first of these on. */
export async function putCheckpoints(db: Db, sessionKey: number, tail: readonly TrackerCheckpoint[]): Promise<void> {
  await deleteCheckpointsFrom(db, sessionKey, tail[0].timeMs);
  for (const checkpoint of tail) {
    await db.insert(checkpoints).values({ sessionKey, timeMs: checkpoint.timeMs, checkpoint });
  }
}

export async function deleteCheckpointsFrom(db: Db, sessionKey: number, timeMs: number): Promise<void> {
  await db.delete(checkpoints).where(and(eq(checkpoints.sessionKey, sessionKey), gte(checkpoints.timeMs, timeMs)));
}
