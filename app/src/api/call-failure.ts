import type { ErrorBody, ErrorCode } from "@lake-trail/core/contracts";

/**
 * `offline`: the phone has no network, and nothing was sent. `unreachable`: no usable answer came, so the request may
 * or may not have been carried out. `refused`: the server turned it down, and `code` says why.
 */
export type FailureKind = "offline" | "unreachable" | "refused";

export class CallFailure extends Error {
  readonly code?: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly kind: FailureKind,
    { message, code, retryAfterSeconds }: Partial<ErrorBody>,
  ) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is CallFailure & { code: ErrorCode } {
  return error instanceof CallFailure && codes.some((code) => code === error.code);
}

/** These say nothing against the request, and would meet every other one too. */
const GENERAL_REFUSALS: ErrorCode[] = ["unauthorized", "refresh_refused", "rate_limited"];

/** The server objects to what this one request holds. */
export function isRequestRejected(error: unknown): error is CallFailure {
  return (
    error instanceof CallFailure && error.kind === "refused" && !GENERAL_REFUSALS.some((code) => code === error.code)
  );
}
