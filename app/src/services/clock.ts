export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** The app's one source of time. A recording can be given another, through `startRecording`. */
export const clock: Clock = { now: () => Date.now() };
