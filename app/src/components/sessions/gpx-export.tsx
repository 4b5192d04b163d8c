import { budapestDate } from "@lake-trail/core/calendar";
import { writeRouteGpx } from "@lake-trail/core/files";
import type { Lake } from "@lake-trail/core/lakes";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CallFailure, describeFailure } from "@/api/call-failure";
import { showMessage } from "@/atoms/app";
import type { SessionOnLake } from "@/data/sessions";
import { useFormats } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import { sessionGpx } from "@/services/session-track";
import { shareTextFile } from "@/services/share-file";
import { downloadTrack } from "@/services/sync/download";
import { ActionButton } from "../common/action-button";
import { LinkRow } from "../common/link-row";

/** Makes a GPX file, whose `name` is without its extension, and shares it or says why it could not. */
export function useGpxShare(make: () => Promise<{ name: string; gpx: string }>): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn() {
      const { name, gpx } = await make();
      await shareTextFile({ name: `${name}.gpx`, mimeType: "application/gpx+xml", uti: "com.topografix.gpx" }, gpx);
    },
    onError: (error) => showMessage(error instanceof CallFailure ? describeFailure(error) : t("sessions.exportFailed")),
  });
}

export function ExportButton({ session }: { session: SessionOnLake }): ReactElement {
  const { id, lakeId, mode, startedAtMs } = session;
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useTourName();
  const share = useGpxShare(async () => {
    await downloadTrack(id);
    const gpx = await sessionGpx(id, `${nameOf(session)} · ${formats.date(startedAtMs)}`);
    if (gpx === null) throw new Error("The session has no track.");
    const started = `${budapestDate(startedAtMs)}-${formats.time(startedAtMs).replace(/\D/g, "")}`;
    return { name: `${lakeId}-${mode}-${started}`, gpx };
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

/** Hands the lake's route to another app as a GPX file. */
export function RouteExport({ lake }: { lake: Lake }): ReactElement {
  const { t } = useTranslation();
  const share = useGpxShare(async () => ({
    name: `${lake.id}-route`,
    gpx: writeRouteGpx(lake, t(`common.lakes.${lake.id}`)),
  }));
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
