import { zodResolver } from "@hookform/resolvers/zod";
import { codeAnswerSchema } from "@lake-trail/core/contracts";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { describeFailure, describeWait } from "@/api/call-failure";
import { showMessage } from "@/atoms/app";
import { COMPACT_TEXT_SCALE } from "@/constants/layout";
import type { CodeRequest } from "@/hooks/account/useCodeRequest";
import { useOnline } from "@/hooks/common/useDevice";
import { signIn } from "@/services/account";
import { ActionButton, ButtonsWait } from "../common/action-button";
import { LabelledInput } from "../common/labelled-input";
import { Notice } from "../common/notice";

interface Props {
  email: string;
  codeRequest: CodeRequest;
  hint: ReactNode;
  onBack: () => void;
}

const schema = codeAnswerSchema.pick({ code: true });

export function CodeStep({ email, codeRequest: { send, waitSeconds }, hint, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(schema), defaultValues: { code: "" } });
  const verify = useMutation({ mutationFn: (code: string) => signIn(email, code) });
  const busy = verify.isPending || send.isPending;
  const submit = handleSubmit(({ code }) => {
    if (online && !busy) verify.mutate(code);
  });
  const onResent = (): void => {
    reset();
    showMessage(t("account.signIn.resent"));
  };
  const resend = (): void => {
    verify.reset();
    send.mutate(email, { onSuccess: onResent });
  };
  const failure = verify.error ?? send.error;

  // Both steps are one screen, which Android's back button would leave, and the app with it.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      if (!busy) onBack();
      return true;
    });
    return () => listener.remove();
  }, [busy, onBack]);

  return (
    <ButtonsWait value={busy}>
      <Text variant="bodyLarge">{t("account.signIn.sentTo", { email })}</Text>
      {hint}
      <LabelledInput
        control={control}
        name="code"
        label={t("account.signIn.code")}
        hint={t("account.signIn.codeHint")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      {failure && online && <Notice tone="error" message={describeFailure(failure)} />}
      <ActionButton
        label={t("account.signIn.submit")}
        disabled={!online}
        busy={verify.isPending}
        onPress={() => submit()}
      />
      <ActionButton
        kind="secondary"
        label={t(`account.signIn.${waitSeconds > 0 ? "resendIn" : "resend"}`, { wait: describeWait(waitSeconds) })}
        disabled={!online || waitSeconds > 0}
        busy={send.isPending}
        onPress={resend}
      />
      <ActionButton kind="text" label={t("account.signIn.otherEmail")} onPress={onBack} />
    </ButtonsWait>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, letterSpacing: 3, fontVariant: ["tabular-nums"] },
});
