import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SessionOnLake } from "@/data/sessions";
import { useFormats } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import type { BestLap } from "@/services/session-summary";
import { LinkRow } from "../common/link-row";

export function BestLapRow({ session, lap }: { session: SessionOnLake; lap: BestLap }): ReactElement {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const tour = useTourName()(session);
  return (
    <LinkRow
      icon="trophy-outline"
      title={t("sessions.bestLap.title", { time: duration(lap.seconds) })}
      detail={
        lap.leadSeconds === null
          ? t("sessions.bestLap.only", { tour })
          : t("sessions.bestLap.lead", { tour, lead: duration(lap.leadSeconds) })
      }
    />
  );
}
