import type { LocationObstacle } from "../location/fix-source";

/** `alreadyOpen`: another recording is in the way. `startFailed`: the OS would not send fixes. */
export type RecordingRefusal = LocationObstacle | "alreadyOpen" | "startFailed";

/** A command that was turned down, and changed nothing. Any other error is a failed read or write. */
export class RecordingError extends Error {
  constructor(
    readonly reason: RecordingRefusal,
    options?: ErrorOptions,
  ) {
    super(`Recording refused: ${reason}`, options);
  }
}
