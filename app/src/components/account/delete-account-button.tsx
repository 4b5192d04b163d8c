import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeChangeFailure, isUnanswered } from "@/api/call-failure";
import { useOnline } from "@/hooks/common/useDevice";
import { eraseAccount } from "@/services/account";
import { DestructiveButton } from "../common/confirm-sheet";
import { Notice } from "../common/notice";

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const deletion = useMutation({ mutationFn: eraseAccount });
  return (
    <>
      {deletion.isError && (online || isUnanswered(deletion.error)) && (
        <Notice tone="error" message={describeChangeFailure(deletion.error)} />
      )}
      <DestructiveButton
        button={{
          icon: "delete-outline",
          label: t(`account.delete.${online ? "action" : "offline"}`),
          disabled: !online,
        }}
        title={t("account.delete.title")}
        message={t("account.delete.message")}
        confirmLabel={t("account.delete.confirm")}
        busy={deletion.isPending}
        onConfirm={(close) => deletion.mutate(undefined, { onSettled: close })}
      />
    </>
  );
}
