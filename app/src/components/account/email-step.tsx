import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/call-failure";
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

export function EmailStep({ initialEmail, codeRequest: { send }, onDone }: Props): ReactElement {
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
        onSubmitEditing={() => submit()}
      />
      {send.isError && online && <Notice tone="error" message={describeFailure(send.error)} />}
      <ActionButton
        label={t("account.signIn.send")}
        disabled={!online}
        busy={send.isPending}
        onPress={() => submit()}
      />
      {/* A code from before the app was closed still works, even while no new one may be sent. */}
      {send.isError && <ActionButton kind="text" label={t("account.signIn.haveCode")} onPress={() => skip()} />}
    </>
  );
}
