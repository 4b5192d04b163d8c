import type { SyncedSession } from "@lake-trail/core/contracts";
import { and, eq, exists, gt, inArray, lt, or } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Db } from "./database";
import { putMeasurement } from "./measurements";
import { discards, fixes, paths, pauses, sessions } from "./schema";

async function putRestoredSession(db: Db, userId: string, session: SyncedSession): Promise<number> {
  const { id, tourId, state, startedAtMs, endedAtMs, pointCount, measurement } = session;
  const lastFixMs = measurement.timeline.at(-1)?.timeMs ?? startedAtMs;
  const set = { tourId, state, endedAtMs, pointCount, lastFixMs };
  const [{ key }] = await db
    .insert(sessions)
    .values({ id, userId, startedAtMs, restored: true, syncState: "synced", ...set })
    .onConflictDoUpdate({ target: sessions.id, set })
    .returning({ key: sessions.key });
  for (const pause of session.pauses) await db.insert(pauses).values({ sessionKey: key, ...pause });
  return key;
}

/** A session of this phone's own takes only the server's result, and only once it is finished and synced. */
export async function putServerSession(db: Db, userId: string, session: SyncedSession): Promise<void> {
  const [held] = await db.select().from(sessions).where(eq(sessions.id, session.id));
  if (held && !held.restored) {
    const settled = held.state === "finished" && held.syncState === "synced" && session.state === "finished";
    if (settled) await putMeasurement(db, held.key, session.measurement);
    return;
  }
  if (held) {
    // A track that has grown or been cut is downloaded afresh when needed.
    const outdated = held.pointCount === session.pointCount ? [paths, pauses] : [paths, pauses, fixes];
    for (const table of outdated) await db.delete(table).where(eq(table.sessionKey, held.key));
  } else if (await db.select().from(discards).where(eq(discards.sessionId, session.id)).get()) return;
  await putMeasurement(db, await putRestoredSession(db, userId, session), session.measurement);
}

/** Returns the ids of the tours that lost a session. */
export async function deleteSessions(db: Db, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const deleted = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), inArray(sessions.id, ids)))
    .returning({ tourId: sessions.tourId });
  return deleted.map((session) => session.tourId);
}

/** Open sessions from elsewhere that have been silent since `silentSinceMs`, or whose tour went on on this phone. */
export async function listLeftOpen(db: Db, userId: string, silentSinceMs: number): Promise<string[]> {
  const own = alias(sessions, "own");
  const finishedHere = db
    .select({ key: own.key })
    .from(own)
    .where(and(eq(own.tourId, sessions.tourId), eq(own.restored, false), gt(own.endedAtMs, sessions.startedAtMs)));
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        inArray(sessions.state, ["recording", "paused"]),
        eq(sessions.userId, userId),
        eq(sessions.restored, true),
        or(lt(sessions.lastFixMs, silentSinceMs), exists(finishedHere)),
      ),
    );
  return rows.map((row) => row.id);
}
