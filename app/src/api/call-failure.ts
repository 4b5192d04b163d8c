import type { ErrorBody, ErrorCode } from "@lake-trail/core/contracts";
import { i18n } from "@/i18n";
import type { en } from "@/i18n/en";

/**
 * `offline`: the phone has no network, and nothing was sent. `unreachable`: no usable answer came, so the request may
 * or may not have been carried out. `refused`: the server turned it down, and `code` says why.
 */
type FailureKind = "offline" | "unreachable" | "refused";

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

/** Refusals of the caller, which any other request would meet too. */
const GENERAL_REFUSALS: ErrorCode[] = ["unauthorized", "refresh_refused", "rate_limited"];

/** The server refused the content of this one request. */
export function isRequestRejected(error: unknown): error is CallFailure {
  return (
    error instanceof CallFailure && error.kind === "refused" && !GENERAL_REFUSALS.some((code) => code === error.code)
  );
}

type Wording = keyof typeof en.account.failures;

export function describeWait(seconds: number): string {
  if (seconds <= 90) return i18n.t("account.wait.seconds", { amount: Math.ceil(seconds) });
  if (seconds <= 90 * 60) return i18n.t("account.wait.minutes", { amount: Math.ceil(seconds / 60) });
  return i18n.t("account.wait.hours", { amount: Math.ceil(seconds / 3600) });
}

/** A code that has no sentence of its own gets a general one. */
export function describeRefusal(code: ErrorCode, retryAfterSeconds = 60): string {
  const wording = i18n.exists(`account.failures.${code}`) ? (code as Wording) : "refused";
  return i18n.t(`account.failures.${wording}`, { wait: describeWait(retryAfterSeconds) });
}

/** A sentence in the user's language for anything that a request threw. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof CallFailure)) return i18n.t("common.failed.message");
  return error.code ? describeRefusal(error.code, error.retryAfterSeconds) : i18n.t(`account.failures.${error.kind}`);
}

/** The request left the phone and no word came back, so it may have been carried out. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof CallFailure && error.kind === "unreachable" && !error.code;
}

/** The same as `describeFailure` for a request that changes something, where a lost reply must not be told as a failure. */
export function describeChangeFailure(error: unknown): string {
  return isUnanswered(error) ? i18n.t("account.failures.unanswered") : describeFailure(error);
}
