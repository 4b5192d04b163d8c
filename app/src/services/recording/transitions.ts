import type { Lake } from "@lake-trail/core/lakes";
import type { Tracker } from "@lake-trail/core/tracking";
import uuid from "react-native-uuid";
import type { PauseCause, RecordingNotice } from "@/atoms/recording";
import { deleteCheckpointsFrom } from "@/data/checkpoints";
import { type Db, write } from "@/data/database";
import { countFixes, deleteFixesAfter } from "@/data/fixes";
import { getLake } from "@/data/lakes";
import { putMeasurement, putPath } from "@/data/measurements";
import { beginPause, deletePausesAfter, endLastPause } from "@/data/pauses";
import { getSession, insertSession, reviseSession } from "@/data/sessions";
import { putSetting } from "@/data/settings";
import { getTour, updateTour } from "@/data/tours";
import { refreshStoredData, syncTriggers } from "../stored-data";
import { settleStoredTour } from "../tours/settle";
import { storedLines } from "./drawn-path";
import type { Skew } from "./fix-clock";
import {
  lastSignMs,
  markStale,
  type OpenSession,
  openSessions,
  recordingSession,
  resumedAtMs,
  trackOf,
  updateTrack,
} from "./open-sessions";
import { stopSourceIfUnused } from "./source-control";

// The changes of state. Each is one transaction, and is called in turn.

/** A write after which the open sessions are read again. */
export async function change<T>(work: (db: Db) => Promise<T>): Promise<T> {
  try {
    return await write(work);
  } finally {
    markStale();
  }
}

interface NewSession {
  userId: string;
  tourId: string;
  lake: Lake;
  startedAtMs: number;
  notice?: RecordingNotice;
}

export async function beginSession(db: Db, { lake, ...session }: NewSession): Promise<void> {
  await insertSession(db, { ...session, id: uuid.v4(), state: "recording", routeVersion: lake.routeVersion });
}

/** Gives the session that has just begun recording what only this runtime knows. */
export async function claimRecording({
  rig,
  startedHere,
}: Pick<OpenSession, "rig" | "startedHere">): Promise<OpenSession> {
  const session = await recordingSession();
  if (!session) throw new Error("The session was deleted as it began.");
  return Object.assign(session, { rig, startedHere });
}

/** `atMs` may lie before fixes that are already stored: they stay, and no longer count. */
export async function pauseSession(session: OpenSession, atMs: number, cause?: PauseCause): Promise<void> {
  const { key } = session.row;
  await change(async (db) => {
    await beginPause(db, key, atMs);
    await deleteCheckpointsFrom(db, key, atMs + 1);
    await reviseSession(db, key, { state: "paused", notice: cause ? { kind: cause, atMs } : null });
  });
  const pauses = [...session.pauses, { fromMs: atMs, toMs: null }];
  await updateTrack(session, async (track) => {
    if (atMs < track.newestMs) await track.replayFrom(atMs + 1, pauses);
  });
  await openSessions();
}

export async function resumeSession(db: Db, { row, pauses }: OpenSession, atMs: number): Promise<void> {
  await endLastPause(db, row.key, Math.max(atMs, pauses[pauses.length - 1].fromMs, (row.lastFixMs ?? 0) + 1));
  await reviseSession(db, row.key, { state: "recording", notice: null });
}

/** Sets the recording's clock. A Start or Resume that the wrong one dated, and that has no fix yet, is dated anew. */
export async function followSkew(session: OpenSession, { aheadMs, sinceMs }: Skew): Promise<void> {
  const { key, tourId, startedAtMs, lastFixMs } = session.row;
  await change(async (db) => {
    await putSetting(db, "fixClockAheadMs", aheadMs);
    if (lastFixMs === null) {
      await deletePausesAfter(db, key, -1);
      await reviseSession(db, key, { startedAtMs: sinceMs });
      const beganTour = (await getTour(db, tourId))?.startedAtMs === startedAtMs;
      if (beganTour) await updateTour(db, tourId, { startedAtMs: sinceMs });
    } else if (lastFixMs < resumedAtMs(session)) await resumeSession(db, session, sinceMs);
  });
  await openSessions();
}

/** Pauses without being asked to, by default as of the last fix, so that nothing counts for the time since. */
export async function haltSession(session: OpenSession, cause: PauseCause, atMs = lastSignMs(session)): Promise<void> {
  await pauseSession(session, atMs, cause);
  await stopSourceIfUnused(session.rig);
  syncTriggers.emit("pause");
}

/** Session, tour, medals, certificate and coupons together, so that a kill can neither lose nor double one. */
async function storeResult(
  db: Db,
  session: OpenSession,
  endedAtMs: number,
  result: ReturnType<Tracker["measure"]>,
): Promise<string> {
  const { key, id, userId } = session.row;
  const { path, ...measurement } = result;
  await deleteCheckpointsFrom(db, key, 0);
  await putMeasurement(db, key, measurement);
  await putPath(db, key, storedLines(path));
  await reviseSession(db, key, { state: "finished", endedAtMs, notice: null });
  // Read again, since a sync may have merged the tour into another.
  const { tourId } = (await getSession(db, userId, id)) ?? session.row;
  await settleStoredTour(db, tourId, id);
  return tourId;
}

/** Finishes a paused session, where it was paused or at `cutAtMs` if that is earlier. */
export async function finishSession(session: OpenSession, cutAtMs = Infinity): Promise<void> {
  const { row, pauses } = session;
  const pausedAtMs = pauses[pauses.length - 1].fromMs;
  const endedAtMs = Math.max(row.startedAtMs, Math.min(pausedAtMs, Math.floor(cutAtMs)));
  const result = await (await trackOf(session)).measureUntil(endedAtMs, pauses);
  await change(async (db) => {
    if (endedAtMs < pausedAtMs) {
      await deleteFixesAfter(db, row.key, endedAtMs);
      await deletePausesAfter(db, row.key, endedAtMs);
      await reviseSession(db, row.key, { cutAtMs: endedAtMs, pointCount: await countFixes(db, row.key) });
    }
    await storeResult(db, session, endedAtMs, result);
  });
}

/** Finishes a session that is nearly full, and goes on recording in a new one. */
export async function continueInNewSession(session: OpenSession): Promise<OpenSession> {
  const { userId, lakeId } = session.row;
  const atMs = lastSignMs(session);
  const result = (await trackOf(session)).tracker.measure();
  await change(async (db) => {
    const tourId = await storeResult(db, session, atMs, result);
    const lake = await getLake(db, lakeId);
    await beginSession(db, { userId, tourId, lake, startedAtMs: atMs + 1, notice: { kind: "continued", atMs } });
  });
  syncTriggers.emit("finish");
  void refreshStoredData();
  return claimRecording(session);
}
