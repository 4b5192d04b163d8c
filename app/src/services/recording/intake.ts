import { MAX_POINTS_PER_SESSION } from "@lake-trail/core/contracts";
import { AppState } from "react-native";
import { sleep } from "@/utils/sleep";
import type { ReportedFix } from "../location/fix-source";
import { giveCues } from "./cues";
import { foundSkew, isClockInDoubt } from "./fix-clock";
import { findHoles, type Hole, idleSinceMs, QUEUED_BATCHES_WAIT_MS } from "./holes";
import {
  inTurn,
  lastSignMs,
  markStale,
  type OpenSession,
  openSessions,
  recordingSession,
  resumedAtMs,
} from "./open-sessions";
import { deviceRig } from "./rig";
import { stopStrayTask } from "./source-control";
import { fixesFor, storeFixes } from "./store-fixes";
import { continueInNewSession, followSkew, haltSession } from "./transitions";
import { publish, showSaveFailed } from "./view";

/** A runtime without a screen may be discarded once the task returns, so a failed write is first retried within it. */
const RETRY_DELAYS_MS = [100, 500];
const LATER_RETRY_MS = 5000;

/** Bounds a transaction after a long wait. */
const FIXES_PER_WRITE = 1000;

/** Leaves room under the server's limit for batches that arrive after a pause. */
const FULL_SESSION_POINTS = MAX_POINTS_PER_SESSION - 1000;

/** Received and not yet stored. Nothing leaves it until it is stored or belongs to no recording. */
let waiting: ReportedFix[] = [];
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** The one that is recording, or else the last that was: its late batches still count. */
async function receivingSession(): Promise<OpenSession | undefined> {
  return (await recordingSession()) ?? [...(await openSessions())].sort((a, b) => resumedAtMs(b) - resumedAtMs(a))[0];
}

function endingHole(session: OpenSession, fixes: ReportedFix[]): Hole | undefined {
  const times = session.row.state === "recording" ? fixes.map((fix) => fix.timeMs) : [];
  return findHoles(session, times).find((hole) => hole.kind !== "signalGap");
}

async function takeIn(batch: ReportedFix[]): Promise<void> {
  let session = await receivingSession();
  if (!session) return;
  const skew = foundSkew();
  if (skew && session.row.state === "recording" && session.rig === deviceRig) await followSkew(session, skew);
  const all = fixesFor(session, batch);
  const hole = endingHole(session, all);
  const fixes = hole ? all.filter((fix) => fix.timeMs <= hole.fromMs) : all;

  for (let from = 0; from < fixes.length; from += FIXES_PER_WRITE) {
    const part = fixes.slice(from, from + FIXES_PER_WRITE);
    const full = session.row.state === "recording" && session.row.pointCount + part.length > FULL_SESSION_POINTS;
    if (full) session = await continueInNewSession(session);
    await storeFixes(session, fixesFor(session, part));
  }
  if (session.row.state !== "recording") return;
  if (hole?.kind === "interrupted") return haltSession(session, "interrupted");
  // A Start or Resume that the wrong clock dated only seems to lie hours back.
  if (hole && (session.row.lastFixMs ?? 0) < resumedAtMs(session) && isClockInDoubt()) return;
  const sinceMs = await idleSinceMs(session, hole?.toMs ?? lastSignMs(session));
  if (sinceMs !== null) await haltSession(session, "idle", sinceMs);
}

/** Call in turn. If it fails, the fixes go on waiting; taking them in twice does no harm. */
export async function storeWaitingFixes(): Promise<void> {
  if (waiting.length === 0) return;
  const batch = waiting;
  waiting = [];
  try {
    await takeIn(batch);
    showSaveFailed(false);
  } catch (error) {
    waiting = batch.concat(waiting);
    markStale();
    showSaveFailed(true);
    throw error;
  }
}

/** Whether to give queued batches a moment before calling a hole an interruption. */
export async function looksInterrupted(): Promise<boolean> {
  const session = await recordingSession();
  if (!session || session.startedHere) return false;
  return endingHole(session, fixesFor(session, waiting))?.kind === "interrupted";
}

async function storeAndShow(): Promise<void> {
  await storeWaitingFixes();
  const session = await recordingSession();
  if (session) await giveCues(session);
  await stopStrayTask();
  // Nobody sees a locked screen, and the return to the app brings it up to date.
  if (AppState.currentState !== "background") await publish();
}

const succeeds = (work: () => Promise<void>): Promise<boolean> =>
  inTurn(work).then(
    () => true,
    () => false,
  );

/** The way in for every fix. It never throws, since the task manager would drop the batch. */
export async function receiveFixes(batch: ReportedFix[]): Promise<void> {
  waiting = waiting.concat(batch);
  if (await inTurn(looksInterrupted).catch(() => false)) await sleep(QUEUED_BATCHES_WAIT_MS);
  for (const delayMs of [0, ...RETRY_DELAYS_MS]) {
    await sleep(delayMs);
    if (await succeeds(storeAndShow)) return;
  }
  clearTimeout(retryTimer);
  retryTimer = setTimeout(() => void receiveFixes([]), LATER_RETRY_MS);
}
