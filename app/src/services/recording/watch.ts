import { AppState } from "react-native";
import { DOUBT_MS, isClockInDoubt } from "./fix-clock";
import { findHoles, idleSinceMs, QUEUED_BATCHES_WAIT_MS } from "./holes";
import { looksInterrupted, storeWaitingFixes } from "./intake";
import { inTurn, lastSignMs, markStale, type OpenSession, recordingSession } from "./open-sessions";
import { stopStrayTask } from "./source-control";
import { haltSession } from "./transitions";
import { publish } from "./view";

/** On screen, this long without a fix is a reason to see whether location is still on and allowed. */
const SILENCE_MS = 10_000;

let checkedAtMs = 0;

/** Pauses a recording whose source has plainly stopped, and says whether it did. */
async function haltIfCutOff(session: OpenSession): Promise<boolean> {
  const { source } = session.rig;
  const obstacle = await source.findObstacle();
  const lost = !(await source.isStarted()) || !(session.startedHere || source.outlivesRuntime);
  // A browser forgets a one-time permission at a reload, and the reload is what happened.
  if (obstacle === "undecided") await haltSession(session, lost ? "interrupted" : "denied");
  else if (obstacle || lost) await haltSession(session, obstacle ?? "interrupted");
  return obstacle !== null || lost;
}

/** Returns how long to wait and look again, if a hole cannot be judged after `waitedMs`, and otherwise 0. */
async function inspect(waitedMs: number): Promise<number> {
  if (waitedMs === 0 && (await looksInterrupted())) return QUEUED_BATCHES_WAIT_MS;
  await storeWaitingFixes();
  await stopStrayTask();
  const session = await recordingSession();
  if (!session || (await haltIfCutOff(session))) return 0;

  checkedAtMs = session.rig.clock.now();
  if (findHoles(session, [checkedAtMs])[0]?.kind === "interrupted") {
    if (waitedMs === 0) return QUEUED_BATCHES_WAIT_MS;
    await haltSession(session, "interrupted");
    return 0;
  }
  const sinceMs = await idleSinceMs(session, checkedAtMs);
  if (sinceMs === null) return 0;
  // A clock that has just been set forward only seems to have left the last movement hours behind. Fixes will tell.
  if (waitedMs < DOUBT_MS || isClockInDoubt()) return DOUBT_MS;
  await haltSession(session, "idle", sinceMs);
  return 0;
}

async function inspectAndShow(waitedMs = 0): Promise<void> {
  // A write that fails here must not keep the recording off the screen. The next check tries it again.
  const waitMs = await inspect(waitedMs).catch(() => 0);
  await publish();
  if (waitMs > 0) setTimeout(() => inTurn(() => inspectAndShow(waitMs)).catch(() => undefined), waitMs);
}

function isSilent(session: OpenSession): boolean {
  return session.rig.clock.now() - lastSignMs(session) > SILENCE_MS;
}

/** At launch and on each return to the app: pauses the recording, with a notice, if it is not really running. */
export function checkRecording(): Promise<void> {
  return inTurn(async () => {
    await inspectAndShow();
    const session = await recordingSession();
    // "Started" only means registered: a restart may have lost the options, or the request itself.
    if (session && AppState.currentState === "active" && (!session.startedHere || isSilent(session))) {
      await session.rig.source.start().catch(() => undefined);
    }
  });
}

/** Moves the clock on between fixes. Call each second while a recording is on screen. */
export function tickRecording(): Promise<void> {
  return inTurn(async () => {
    const session = await recordingSession();
    const due = session && isSilent(session) && Math.abs(session.rig.clock.now() - checkedAtMs) > SILENCE_MS;
    await (due ? inspectAndShow() : publish());
  });
}

/** Follows a write by others: a sync, a new route, another user, a deleted account. */
export function reloadRecording(): Promise<void> {
  markStale();
  return inTurn(async () => {
    await stopStrayTask();
    await publish();
  });
}
