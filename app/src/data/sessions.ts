import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { and, desc, eq, getTableColumns, inArray, max, ne, or, type SQL, sql } from "drizzle-orm";
import type { Db } from "./database";
import { coupons, discards, medalAwards, type Session, sessions, tours } from "./schema";

export interface SessionOnLake extends Session {
  lakeId: LakeId;
  mode: Mode;
}

function selectSessions(db: Db, condition: SQL | undefined, limit = -1): Promise<SessionOnLake[]> {
  return db
    .select({ ...getTableColumns(sessions), lakeId: tours.lakeId, mode: tours.mode })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(condition)
    .orderBy(desc(sessions.startedAtMs), desc(sessions.key))
    .limit(limit);
}

export async function getSession(db: Db, userId: string, id: string): Promise<SessionOnLake | null> {
  return (await selectSessions(db, and(eq(sessions.id, id), eq(sessions.userId, userId))))[0] ?? null;
}

/** For a screen that stays open: a sync can change a session's id, but not its key. */
export async function getSessionByKey(db: Db, userId: string, key: number): Promise<SessionOnLake | null> {
  return (await selectSessions(db, and(eq(sessions.key, key), eq(sessions.userId, userId))))[0] ?? null;
}

const OPEN_HERE = and(inArray(sessions.state, ["recording", "paused"]), eq(sessions.restored, false));

/** Those that this phone is recording or has paused: at most one for each user. */
export function listOpenSessions(db: Db): Promise<SessionOnLake[]> {
  return selectSessions(db, OPEN_HERE);
}

export type BareSession = Pick<SessionOnLake, "key" | "id" | "userId" | "tourId" | "state" | "lakeId" | "mode">;

/** The same, without the columns whose parsing can fail. */
export function listBareOpenSessions(db: Db): Promise<BareSession[]> {
  const { key, id, userId, tourId, state } = sessions;
  const columns = { key, id, userId, tourId, state, lakeId: tours.lakeId, mode: tours.mode };
  return db.select(columns).from(sessions).innerJoin(tours, eq(tours.id, tourId)).where(OPEN_HERE);
}

export const SESSIONS_PER_PAGE = 30;

/** Newest first, without the one that is open on this phone. `after` is the last session of the page before. */
export function listPastSessions(db: Db, userId: string, after: Session | null): Promise<SessionOnLake[]> {
  const past = or(eq(sessions.state, "finished"), eq(sessions.restored, true));
  const older = after
    ? sql`(${sessions.startedAtMs}, ${sessions.key}) < (${after.startedAtMs}, ${after.key})`
    : undefined;
  return selectSessions(db, and(eq(sessions.userId, userId), past, older), SESSIONS_PER_PAGE);
}

/** When each of a user's sessions ran, oldest first. `toMs` is null for one that is open. */
export function listSessionTimes(db: Db, userId: string): Promise<{ fromMs: number; toMs: number | null }[]> {
  return db
    .select({ fromMs: sessions.startedAtMs, toMs: sessions.endedAtMs })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.startedAtMs);
}

/** The ids of a tour's sessions whose Finish the server has not taken, in the order of recording. */
export async function listUnsyncedFinishes(db: Db, tourId: string): Promise<string[]> {
  const isUnsynced = and(eq(sessions.tourId, tourId), eq(sessions.state, "finished"), ne(sessions.syncState, "synced"));
  const rows = await db.select({ id: sessions.id }).from(sessions).where(isUnsynced).orderBy(sessions.key);
  return rows.map((row) => row.id);
}

export async function lastFixMsOf(db: Db, tourId: string): Promise<number> {
  const [{ lastMs }] = await db
    .select({ lastMs: max(sessions.lastFixMs) })
    .from(sessions)
    .where(eq(sessions.tourId, tourId));
  return lastMs ?? 0;
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function updateSession(db: Db, key: number, changes: Partial<Session>): Promise<void> {
  await db.update(sessions).set(changes).where(eq(sessions.key, key));
}

const REVISED = { syncState: "local", refusal: null, revision: sql`${sessions.revision} + 1` } as const;

/** A change that the server must hear of. */
export async function reviseSession(db: Db, key: number, changes: Partial<Session>): Promise<void> {
  await db
    .update(sessions)
    .set({ ...changes, ...REVISED })
    .where(eq(sessions.key, key));
}

const fixTotalsUpdates = new WeakMap<Db, { run(values: Record<string, unknown>): Promise<unknown> }>();

/** The same for each batch of fixes. Built once, since building it takes longer than measuring the batch. */
export async function reviseFixTotals(
  db: Db,
  totals: Pick<Session, "key" | "pointCount" | "lastFixMs">,
): Promise<void> {
  const given = (name: keyof typeof totals): SQL => sql`${sql.placeholder(name)}`;
  const update =
    fixTotalsUpdates.get(db) ??
    db
      .update(sessions)
      .set({ pointCount: given("pointCount"), lastFixMs: given("lastFixMs"), ...REVISED })
      .where(eq(sessions.key, given("key")))
      .prepare();
  fixTotalsUpdates.set(db, update);
  await update.run(totals);
}

/** To the server it is then a session that it has never seen. The awards that it earned stay its own. */
export async function renameSession(db: Db, session: Session, id: string): Promise<void> {
  await updateSession(db, session.key, { id, nextUploadSeq: 0 });
  for (const awards of [medalAwards, coupons]) {
    await db.update(awards).set({ sessionId: id }).where(eq(awards.sessionId, session.id));
  }
}

/** Has the server delete whatever it holds under this id, and take no more of it. */
export async function addTombstone(
  db: Db,
  { id, userId, state }: Pick<Session, "id" | "userId" | "state">,
): Promise<void> {
  await db
    .insert(discards)
    .values({ sessionId: id, userId, finished: state === "finished" })
    .onConflictDoNothing();
}

/** Deletes it with all that it holds, and leaves a tombstone. */
export async function discardSession(db: Db, session: BareSession): Promise<void> {
  await db.delete(sessions).where(eq(sessions.key, session.key));
  await addTombstone(db, session);
}
