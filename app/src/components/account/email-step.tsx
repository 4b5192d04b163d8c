import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema, MAILS_PER_ADDRESS_BURST } from "@lake-trail/core/contracts";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { describeFailure, describeWait, hasErrorCode } from "@/api/call-failure";
import type { CodeRequest } from "@/hooks/account/useCodeRequest";
import { useOnline } from "@/hooks/common/useDevice";
import { ActionButton } from "../common/action-button";
import { LabelledInput } from "../common/labelled-input";
import { Notice } from "../common/notice";

interface Props {
  initialEmail: string;
  codeRequest: CodeRequest;
  onDone: (email: string) => void;
}

const schema = codeRequestSchema.pick({ email: true });

export function EmailStep({ initialEmail, codeRequest: { send, waitSeconds }, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { email: initialEmail } });
  const submit = handleSubmit(({ email }) => {
    if (online && !send.isPending) send.mutate(email, { onSuccess: () => onDone(email) });
  });
  const skip = handleSubmit(({ email }) => {
    send.reset();
    onDone(email);
  });

  // Signing out and in again at once meets the minute between two mails. That is no fault, so the app sits it out.
  const isQueued =
    hasErrorCode(send.error, "rate_limited") &&
    (send.error.retryAfterSeconds ?? Infinity) * 1000 <= MAILS_PER_ADDRESS_BURST.windowMs;
  const isDue = isQueued && waitSeconds === 0 && online;
  const sendQueued = useEffectEvent(() => submit());
  useEffect(() => {
    if (isDue) void sendQueued();
  }, [isDue]);

  return (
    <>
      <LabelledInput
        control={control}
        name="email"
        label={t("account.signIn.email")}
        hint={t("account.signIn.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChange={() => isQueued && send.reset()}
        onSubmitEditing={() => submit()}
      />
      {isQueued && online && <Notice icon="timer-sand" message={t("account.signIn.queued")} />}
      {send.isError && !isQueued && online && <Notice tone="error" message={describeFailure(send.error)} />}
      <ActionButton
        label={t(`account.signIn.${isQueued ? "resendIn" : "send"}`, { wait: describeWait(waitSeconds) })}
        disabled={!online || isQueued}
        busy={send.isPending}
        onPress={() => submit()}
      />
      {/* A code from before the app was closed still works, even while no new one may be sent. */}
      {send.isError && <ActionButton kind="text" label={t("account.signIn.haveCode")} onPress={() => skip()} />}
    </>
  );
}
