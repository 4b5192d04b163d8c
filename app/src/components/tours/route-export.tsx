import { writeRouteGpx } from "@lake-trail/core/files";
import type { Lake } from "@lake-trail/core/lakes";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showMessage } from "@/atoms/app";
import { shareGpx } from "@/services/gpx-export";
import { LinkRow } from "../common/link-row";

/** Hands the lake's route to another app as a GPX file. */
export function RouteExport({ lake }: { lake: Lake }): ReactElement {
  const { t } = useTranslation();
  const share = useMutation({
    mutationFn: () => shareGpx(`${lake.id}-route`, writeRouteGpx(lake, t(`common.lakes.${lake.id}`))),
    onError: () => showMessage(t("sessions.exportFailed")),
  });
  return (
    <LinkRow
      icon="watch-export"
      title={t("home.routeFile.action")}
      detail={t("home.routeFile.purpose")}
      // Android rejects a share while another is open.
      onPress={() => !share.isPending && share.mutate()}
    />
  );
}
