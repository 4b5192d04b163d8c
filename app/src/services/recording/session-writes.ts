// The parts of which `SessionStore` builds its transactions.
import type { Lake } from "@lake-trail/core/lakes";
import { progressOf } from "@lake-trail/core/progress";
import { type Mode, storedLines, type Tracker } from "@lake-trail/core/tracking";
import uuid from "react-native-uuid";
import { deleteCheckpointsFrom, putMeasurement, putPath } from "@/data/measurements";
import type { Db } from "@/data/database";
import { insertFixes } from "@/data/fixes";
import { deleteLastPause, deletePausedFixes, insertPause, listPausedFixes, updateLastPause } from "@/data/pauses";
import { getSession, insertSession, reviseSession } from "@/data/sessions";
import { insertTour, listActiveTours } from "@/data/tours";
import { evaluateStoredTour } from "../tours/evaluate-tour";
import type { OpenSession } from "./open-session";

/** The id of the user's active tour of that lake and mode, which is started if there is none. */
export async function activeTourId(db: Db, userId: string, lake: Lake, mode: Mode, nowMs: number): Promise<string> {
  const active = (await listActiveTours(db, userId)).find((tour) => tour.lakeId === lake.id && tour.mode === mode);
  if (active) return active.id;
  const id = uuid.v4();
  const { neededKm } = progressOf(lake, []);
  await insertTour(db, { id, userId, lakeId: lake.id, mode, status: "active", startedAtMs: nowMs, neededKm });
  return id;
}

type NewSession = Pick<Parameters<typeof insertSession>[1], "userId" | "tourId" | "startedAtMs" | "notice" | "alerted">;

export function insertRecording(db: Db, { routeVersion }: Lake, session: NewSession): Promise<void> {
  return insertSession(db, { ...session, id: uuid.v4(), state: "recording", routeVersion });
}

/** Makes the open pause's fixes the session's own. Gives the time from which it is then still paused. */
export async function adoptPausedFixes(db: Db, session: OpenSession): Promise<number> {
  const { row, pauses } = session;
  const points = (await listPausedFixes(db, row.key)).map((fix, at) => ({ ...fix, seq: row.pointCount + at }));
  if (points.length === 0) return pauses[pauses.length - 1].fromMs;
  const lastFixMs = points[points.length - 1].timeMs;
  await insertFixes(db, row.key, points);
  await deleteLastPause(db, row.key);
  for (const part of session.restOfPause(points)) await insertPause(db, row.key, part);
  await deletePausedFixes(db, row.key);
  await reviseSession(db, row.key, { pointCount: row.pointCount + points.length, lastFixMs, notice: null });
  return lastFixMs;
}

/** Also dates anew a Resume that has been stored, and the end of its pause if it left one. */
export async function storeResume(db: Db, session: OpenSession, atMs: number): Promise<void> {
  const { key, lastFixMs } = session.row;
  const last = session.pauses.at(-1);
  const pause = last?.toMs === null || last?.toMs === session.resumedAtMs ? last : undefined;
  const resumedAtMs = Math.max(atMs, pause?.fromMs ?? 0, (lastFixMs ?? 0) + 1);
  if (pause) await updateLastPause(db, key, { toMs: resumedAtMs });
  await deletePausedFixes(db, key);
  await reviseSession(db, key, { state: "recording", notice: null, resumedAtMs, watchedFromMs: null });
}

/** Stores session, tour, medals, certificate and coupons together, so that a kill can neither lose nor double one. */
export async function storeFinish(
  db: Db,
  { row }: OpenSession,
  endedAtMs: number,
  { path, ...measurement }: ReturnType<Tracker["measure"]>,
): Promise<string> {
  await deleteCheckpointsFrom(db, row.key, 0);
  await putMeasurement(db, row.key, measurement);
  await putPath(db, row.key, storedLines(path));
  await deletePausedFixes(db, row.key);
  await reviseSession(db, row.key, { state: "finished", endedAtMs, notice: null, watchedFromMs: null, alerted: null });
  // The tour is read again, since a sync may have merged it into another.
  const { tourId } = (await getSession(db, row.userId, row.id)) ?? row;
  await evaluateStoredTour(db, tourId, row.id);
  return tourId;
}
