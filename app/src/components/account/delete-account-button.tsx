import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeChangeFailure, isUnanswered } from "@/api/call-failure";
import { useOnline } from "@/hooks/common/useDevice";
import { eraseAccount } from "@/services/account";
import { ActionButton } from "../common/action-button";
import { ConfirmSheet } from "../common/confirm-sheet";
import { Notice } from "../common/notice";

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({ mutationFn: eraseAccount, onSettled: () => setAsking(false) });
  return (
    <>
      {deletion.isError && (online || isUnanswered(deletion.error)) && (
        <Notice tone="error" message={describeChangeFailure(deletion.error)} />
      )}
      <ActionButton
        kind="danger"
        icon="delete-outline"
        label={t(`account.delete.${online ? "action" : "offline"}`)}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("account.delete.title")}
        message={t("account.delete.message")}
        confirmLabel={t("account.delete.confirm")}
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
