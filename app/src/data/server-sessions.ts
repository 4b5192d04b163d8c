import type { SyncedSession } from "@lake-trail/core/contracts";
import { and, eq, exists, gt, inArray, lt, or } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Db } from "./database";
import { putMeasurement } from "./measurements";
import { discards, fixes, measurements, paths, pauses, type Session, sessions, tours } from "./schema";
import { updateSession } from "./sessions";

/** SQLite binds at most 32,766 values to a statement. */
const ROWS_PER_INSERT = 1000;

/** Leaves out one that was discarded here, or whose tour this version of the app could not read. */
async function addRestoredSessions(db: Db, userId: string, sent: SyncedSession[]): Promise<void> {
  const discardedIds = (await db.select().from(discards)).map((row) => row.sessionId);
  const isNamed = inArray(tours.id, [...new Set(sent.map((session) => session.tourId))]);
  const tourIds = (await db.select({ id: tours.id }).from(tours).where(isNamed)).map((row) => row.id);
  const added = sent.filter(({ id, tourId }) => !discardedIds.includes(id) && tourIds.includes(tourId));
  if (added.length === 0) return;

  const rows = added.map((session) => ({ id: session.id, userId, ...restoredColumns(session) }));
  const keys = await db.insert(sessions).values(rows).returning({ id: sessions.id, key: sessions.key });
  const keyOf = Object.fromEntries(keys.map(({ id, key }) => [id, key]));
  await db.insert(measurements).values(added.map(({ id, measurement }) => ({ sessionKey: keyOf[id], measurement })));
  await addPauses(
    db,
    added.flatMap(({ id, pauses }) => pauses.map((pause) => ({ sessionKey: keyOf[id], ...pause }))),
  );
}

async function addPauses(db: Db, rows: (typeof pauses.$inferInsert)[]): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await db.insert(pauses).values(rows.slice(from, from + ROWS_PER_INSERT));
  }
}

function restoredColumns(session: SyncedSession): Omit<typeof sessions.$inferInsert, "id" | "userId"> {
  const { tourId, state, startedAtMs, endedAtMs, pointCount, measurement } = session;
  const { distanceM, movingSeconds, timeline } = measurement;
  return {
    ...{ tourId, state, startedAtMs, endedAtMs, pointCount, distanceM, movingSeconds },
    lastFixMs: timeline.at(-1)?.timeMs ?? startedAtMs,
    restored: true,
    syncState: "synced",
    refusal: session.notCounted ?? null,
  };
}

/** A session of this phone's own takes only the server's result, and only once it is finished and synced. */
async function updateHeldSession(db: Db, held: Session, sent: SyncedSession): Promise<void> {
  const sessionKey = held.key;
  if (held.restored) {
    // A track that has grown or been cut is downloaded afresh when needed.
    const outdated = held.pointCount === sent.pointCount ? [paths, pauses] : [paths, pauses, fixes];
    for (const table of outdated) await db.delete(table).where(eq(table.sessionKey, sessionKey));
    await updateSession(db, sessionKey, { ...restoredColumns(sent), tourId: held.tourId });
    await addPauses(
      db,
      sent.pauses.map((pause) => ({ sessionKey, ...pause })),
    );
  } else if (held.state !== "finished" || held.syncState !== "synced" || sent.state !== "finished") return;
  await putMeasurement(db, sessionKey, sent.measurement);
  if (sent.notCounted) await updateSession(db, sessionKey, { refusal: sent.notCounted });
}

/** Call after the tours, which moves the sessions of merged ones. */
export async function putServerSessions(db: Db, userId: string, sent: SyncedSession[]): Promise<void> {
  if (sent.length === 0) return;
  const unheld = new Map(sent.map((session) => [session.id, session]));
  for (const held of await db
    .select()
    .from(sessions)
    .where(inArray(sessions.id, [...unheld.keys()]))) {
    await updateHeldSession(db, held, unheld.get(held.id) as SyncedSession);
    unheld.delete(held.id);
  }
  if (unheld.size > 0) await addRestoredSessions(db, userId, [...unheld.values()]);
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
