import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/call-failure";
import { useOnline } from "@/hooks/common/useDevice";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";

/** Says why a restored session's path is not on its map yet. */
export function PathNotice({ download: { error, isFetching, refetch } }: { download: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (!useOnline()) return <Notice icon="cloud-off-outline" message={t("sessions.pathElsewhere")} />;
  if (!error || isFetching) return <Notice icon="cloud-download-outline" message={t("sessions.pathLoading")} />;
  return (
    <Notice tone="warning" message={describeFailure(error)}>
      <ActionButton kind="text" label={t("common.retry")} onPress={() => refetch()} />
    </Notice>
  );
}
