import { sleep } from "@/utils/sleep";
import { clock } from "../clock";
import { inTurn, recordingSession } from "./open-sessions";
import { RecordingError } from "./recording-error";
import { deviceRig, type Rig } from "./rig";

/** Stopping drops the batches that are on their way, so after a pause the source runs on until then. */
let drainedAtMs = 0;

export async function startSource({ source }: Rig): Promise<void> {
  const obstacle = await source.findObstacle();
  if (obstacle) throw new RecordingError(obstacle);
  try {
    await source.start();
  } catch (cause) {
    throw new RecordingError("startFailed", { cause });
  }
}

/** A task that is left registered drains the battery, and iOS relaunches the app for it. */
export async function stopSourceIfUnused(rig: Rig): Promise<void> {
  if ((await recordingSession())?.rig.source === rig.source) return;
  // If this fails, the next batch that finds no recording tries again.
  await rig.source.stop().catch(() => undefined);
}

/** Stops the phone's task if nothing is recording from it or waiting for its last batches. */
export async function stopStrayTask(): Promise<void> {
  if (clock.now() >= drainedAtMs) await stopSourceIfUnused(deviceRig);
}

export function untilDrained({ source }: Rig): Promise<void> {
  return sleep(Math.min(source.drainMs, drainedAtMs - clock.now()));
}

export async function stopSourceOnceDrained(rig: Rig): Promise<void> {
  if (rig.source.drainMs === 0) return stopSourceIfUnused(rig);
  drainedAtMs = clock.now() + rig.source.drainMs;
  untilDrained(rig)
    .then(() => inTurn(() => stopSourceIfUnused(rig)))
    .catch(() => undefined);
}
