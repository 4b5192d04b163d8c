import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/call-failure";
import { showMessage } from "@/atoms/app";
import { useUnsynced } from "@/hooks/account/useAccount";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { signOut } from "@/services/account";
import { ActionButton } from "../common/action-button";
import { ConfirmSheet } from "../common/confirm-sheet";

export function SignOutButton({ kind }: { kind: "secondary" | "text" }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton kind={kind} icon="logout" label={t("account.signOut.action")} onPress={() => setAsking(true)} />
      {asking && <SignOutSheet onDismiss={() => setAsking(false)} />}
    </>
  );
}

function SignOutSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const unsynced = useUnsynced();
  const recording = useOpenRecording()?.state === "recording";
  const leave = useMutation({
    mutationFn: signOut,
    onError: (error) => showMessage(describeFailure(error)),
    onSettled: onDismiss,
  });
  const amount = unsynced ? unsynced.waiting + unsynced.refused : 0;
  const waiting = [
    ...(amount > 0 ? [t("account.signOut.unsynced", { amount })] : []),
    ...(unsynced?.changes ?? []).map((change) => t(`account.sync.changes.${change}`)),
  ];
  const sentences = [
    waiting.join("\n"),
    unsynced && t(`account.signOut.${waiting.length > 0 ? "kept" : "synced"}`),
    recording && t("account.signOut.recording"),
  ];
  return (
    <ConfirmSheet
      visible
      title={t("account.signOut.title")}
      message={sentences.filter(Boolean).join("\n\n")}
      confirmLabel={t("account.signOut.action")}
      busy={leave.isPending}
      onConfirm={() => leave.mutate()}
      onDismiss={onDismiss}
    />
  );
}
