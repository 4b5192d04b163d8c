export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** The app's one source of time. A source of fixes can bring its own. */
export const clock: Clock = { now: () => Date.now() };
