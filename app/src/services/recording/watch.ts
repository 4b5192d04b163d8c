import { AppState } from "react-native";
import { sleep } from "@/utils/sleep";
import { findHoles, idleSinceMs, QUEUED_BATCHES_WAIT_MS } from "./holes";
import { looksInterrupted, storeWaitingFixes } from "./intake";
import { inTurn, lastSignMs, markStale, type OpenSession, recordingSession } from "./open-sessions";
import { isDraining, stopSourceIfUnused } from "./source-control";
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

/** Returns true if it must be called again, with `waited`, once queued batches have had their chance. */
async function inspect(waited: boolean): Promise<boolean> {
  if (!waited && (await looksInterrupted())) return true;
  await storeWaitingFixes();
  const session = await recordingSession();
  if (!session && !isDraining()) await stopSourceIfUnused();
  if (!session || (await haltIfCutOff(session))) return false;

  const nowMs = (checkedAtMs = session.rig.clock.now());
  const interrupted = findHoles(session, [nowMs])[0]?.kind === "interrupted";
  const sinceMs = await idleSinceMs(session, nowMs);
  if (interrupted || sinceMs !== null) {
    if (!waited) return true;
    await (interrupted || sinceMs === null
      ? haltSession(session, "interrupted")
      : haltSession(session, "idle", sinceMs));
  } else if (AppState.currentState === "active" && (!session.startedHere || isSilent(session))) {
    // "Started" only means registered: a restart may have lost the options, or the request itself.
    await session.rig.source.start().catch(() => undefined);
  }
  return false;
}

function isSilent(session: OpenSession): boolean {
  return session.rig.clock.now() - lastSignMs(session) > SILENCE_MS;
}

async function inspectAndShow(waited: boolean): Promise<void> {
  // A write that fails here must not keep the recording off the screen. The next check tries it again.
  const undecided = await inspect(waited).catch(() => false);
  await publish();
  if (undecided)
    void sleep(QUEUED_BATCHES_WAIT_MS).then(() => inTurn(() => inspectAndShow(true)).catch(() => undefined));
}

/** Finds out whether the recording is really running, and pauses it with a notice if it is not. */
export function checkRecording(): Promise<void> {
  return inTurn(() => inspectAndShow(false));
}

/** Moves the clock on between fixes. Call each second while a recording is on screen. */
export function tickRecording(): Promise<void> {
  return inTurn(async () => {
    const session = await recordingSession();
    const due = session && isSilent(session) && Math.abs(session.rig.clock.now() - checkedAtMs) > SILENCE_MS;
    await (due ? inspectAndShow(false) : publish());
  });
}

/** Follows a write by others: a sync, a new route, another user, a deleted account. */
export function reloadRecording(): Promise<void> {
  markStale();
  return inTurn(async () => {
    if (!isDraining()) await stopSourceIfUnused();
    await publish();
  });
}
