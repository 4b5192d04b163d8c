import { budapestDate } from "@lake-trail/core/calendar";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CallFailure, describeFailure } from "@/api/call-failure";
import { showMessage } from "@/atoms/app";
import type { SessionOnLake } from "@/data/sessions";
import { useFormats } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import { shareGpx } from "@/services/gpx-export";
import { sessionGpx } from "@/services/session-track";
import { downloadTrack } from "@/services/sync/download";
import { ActionButton } from "../common/action-button";

export function ExportButton({ session }: { session: SessionOnLake }): ReactElement {
  const { id, lakeId, mode, startedAtMs } = session;
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useTourName();
  const share = useMutation({
    async mutationFn() {
      await downloadTrack(id);
      const gpx = await sessionGpx(id, `${nameOf(session)} · ${formats.date(startedAtMs)}`);
      if (gpx === null) throw new Error("The session has no track.");
      const started = `${budapestDate(startedAtMs)}-${formats.time(startedAtMs).replace(/\D/g, "")}`;
      await shareGpx(`${lakeId}-${mode}-${started}`, gpx);
    },
    onError: (error) => showMessage(error instanceof CallFailure ? describeFailure(error) : t("sessions.exportFailed")),
  });
  return (
    <ActionButton
      kind="secondary"
      icon="export-variant"
      label={t("sessions.export")}
      busy={share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
