import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/call-failure";
import type { Session } from "@/data/schema";
import { useOnline } from "@/hooks/common/useDevice";
import { SERVER_KEY } from "@/services/server-data";
import { downloadTrack } from "@/services/sync/download";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";

/** Stands where a restored session's path is missing, and fetches it. */
export function TrackDownload({ session: { id, pointCount } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { error, isFetching, refetch } = useQuery({
    queryKey: [SERVER_KEY, "getTrack", id, pointCount],
    queryFn: () => downloadTrack(id).then(() => null),
  });
  if (!online) return <Notice icon="cloud-off-outline" message={t("sessions.pathElsewhere")} />;
  if (!error || isFetching) return <Notice icon="cloud-download-outline" message={t("sessions.pathLoading")} />;
  return (
    <Notice tone="warning" message={describeFailure(error)}>
      <ActionButton kind="text" label={t("common.retry")} onPress={() => refetch()} />
    </Notice>
  );
}
