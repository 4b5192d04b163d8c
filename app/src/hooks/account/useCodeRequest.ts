import { MAILS_PER_ADDRESS_BURST } from "@lake-trail/core/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { hasErrorCode } from "@/api/call-failure";
import { requestCode } from "@/services/account";
import { clock } from "@/services/clock";
import { useLanguage } from "../common/useDevice";

export interface CodeRequest {
  /** Takes the address. */
  send: UseMutationResult<void, Error, string>;
  /** Until the server will mail that address again. */
  waitSeconds: number;
}

export function useCodeRequest(): CodeRequest {
  const language = useLanguage();
  const [{ untilMs, nowMs }, setWait] = useState({ untilMs: 0, nowMs: 0 });
  const waitFor = (waitMs: number): void => setWait({ untilMs: clock.now() + waitMs, nowMs: clock.now() });
  const send = useMutation({
    mutationFn: (email: string) => requestCode(email, language),
    onSuccess: () => waitFor(MAILS_PER_ADDRESS_BURST.windowMs),
    onError: (error) => waitFor(hasErrorCode(error, "rate_limited") ? (error.retryAfterSeconds ?? 0) * 1000 : 0),
  });

  const waiting = untilMs > nowMs;
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setInterval(() => setWait((wait) => ({ ...wait, nowMs: clock.now() })), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  return { send, waitSeconds: Math.max(0, Math.ceil((untilMs - nowMs) / 1000)) };
}
