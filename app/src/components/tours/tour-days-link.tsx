import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "../common/link-row";

export function TourDaysLink({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <LinkRow icon="calendar-range" title={t("sessions.days.title")} onPress={() => navigate("TourDays", { tourId })} />
  );
}
