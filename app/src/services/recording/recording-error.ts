import type { LocationObstacle } from "../location/fix-source";

/** A command that was turned down, and changed nothing. Any other error is a failed read or write. */
export class RecordingError extends Error {
  constructor(
    /** `alreadyOpen`: another recording is in the way. `startFailed`: the OS would not send fixes. */
    readonly reason: LocationObstacle | "alreadyOpen" | "startFailed",
    options?: ErrorOptions,
  ) {
    super(`Recording refused: ${reason}`, options);
  }
}
