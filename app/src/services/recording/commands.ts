import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { getLake } from "@/data/lakes";
import { discardSession, updateSession } from "@/data/sessions";
import { deleteTourIfEmpty } from "@/data/tours";
import { currentUserId, refreshStoredData, syncTriggers } from "../stored-data";
import { activeTourId } from "../tours/active-tour";
import { giveCues } from "./cues";
import { forgetEvidence } from "./fix-clock";
import { receiveFixes, storeWaitingFixes } from "./intake";
import { inTurn, lastSignMs, type OpenSession, ownSession, recordingSession } from "./open-sessions";
import { RecordingError } from "./recording-error";
import { deviceRig, type Rig } from "./rig";
import { startSource, stopSourceIfUnused, stopSourceOnceDrained, untilDrained } from "./source-control";
import { beginSession, change, claimRecording, finishSession, pauseSession, resumeSession } from "./transitions";
import { publish } from "./view";

// What the user can do. Each acts on the current user's own session, and a second tap changes nothing.

function command<T>(work: (own: OpenSession | undefined) => Promise<T>): Promise<T> {
  return inTurn(async () => {
    await storeWaitingFixes();
    const result = await work(await ownSession());
    await publish();
    return result;
  });
}

/** The source starts first: if it cannot, nothing claims to be recording. */
async function record(rig: Rig, store: (nowMs: number) => Promise<void>): Promise<void> {
  const nowMs = rig.clock.now();
  forgetEvidence();
  await startSource(rig);
  try {
    // The phone has changed hands, and its new holder's way must not go into another's session.
    const others = await recordingSession();
    if (others) await pauseSession(others, lastSignMs(others), "interrupted");
    await store(nowMs);
    await giveCues(await claimRecording({ rig, startedHere: true }));
    if (others) await stopSourceIfUnused(others.rig);
  } finally {
    await stopSourceIfUnused(rig);
  }
}

export interface StartOptions {
  lakeId: LakeId;
  mode: Mode;
  /** Another clock and source of fixes, for this session only. */
  rig?: Rig;
}

/** Starts a session on the active tour of that lake and mode, or on a new tour. Throws a `RecordingError` if refused. */
export async function startRecording({ lakeId, mode, rig = deviceRig }: StartOptions): Promise<void> {
  await command(async (own) => {
    if (own?.row.lakeId === lakeId && own.row.mode === mode) return resume(own);
    if (own) throw new RecordingError("alreadyOpen");
    if (rig !== deviceRig) rig.source.listen(receiveFixes);
    const userId = currentUserId();
    await record(rig, (startedAtMs) =>
      change(async (db) => {
        const lake = await getLake(db, lakeId);
        const tourId = await activeTourId(db, userId, lake, mode, startedAtMs);
        await beginSession(db, { userId, tourId, lake, startedAtMs });
      }),
    );
  });
  await refreshStoredData();
}

async function resume(own: OpenSession | undefined): Promise<void> {
  if (own?.row.state !== "paused") return;
  await record(own.rig, (nowMs) => change((db) => resumeSession(db, own, nowMs)));
}

/** Throws a `RecordingError` if refused. */
export function resumeRecording(): Promise<void> {
  return command(resume);
}

async function pause(own: OpenSession | undefined): Promise<boolean> {
  if (own?.row.state !== "recording") return false;
  await pauseSession(own, Math.max(own.rig.clock.now(), lastSignMs(own)));
  await stopSourceOnceDrained(own.rig);
  return true;
}

export async function pauseRecording(): Promise<void> {
  if (await command(pause)) syncTriggers.emit("pause");
}

/** Makes the session and its awards final. With `cutAtMs`, everything after that moment is deleted first. */
export async function finishRecording(sessionKey: number, cutAtMs?: number): Promise<void> {
  const paused = async (own: OpenSession | undefined): Promise<OpenSession | undefined> => {
    if (own?.row.key !== sessionKey) return undefined;
    await pause(own);
    return own;
  };
  const draining = await command(paused);
  if (!draining) return;
  await untilDrained(draining.rig);
  await command(async (own) => {
    const session = await paused(own);
    if (!session) return;
    await finishSession(session, cutAtMs);
    await stopSourceIfUnused(session.rig);
    syncTriggers.emit("finish");
  });
  await refreshStoredData();
}

/** Deletes the open session, and its tour if that has no other. It works while fixes cannot be stored. */
export async function discardRecording(): Promise<void> {
  await inTurn(async () => {
    const own = await ownSession();
    if (!own) return;
    await change(async (db) => {
      await discardSession(db, own.row);
      await deleteTourIfEmpty(db, own.row.tourId);
    });
    await stopSourceIfUnused(own.rig);
    await publish();
    syncTriggers.emit("discard");
  });
  await refreshStoredData();
}

export function dismissNotice(): Promise<void> {
  return command(async (own) => {
    if (own) await change((db) => updateSession(db, own.row.key, { notice: null }));
  });
}
