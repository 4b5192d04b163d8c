import type { ErrorCode } from "@lake-trail/core/contracts";
import { i18n } from "@/i18n";
import type { en } from "@/i18n/en";
import { CallFailure } from "./call-failure";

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
