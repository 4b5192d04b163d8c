import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/recording/useCommand";
import { abandonTour } from "@/services/tours/abandon-tour";
import { DestructiveButton } from "../common/confirm-sheet";

export function AbandonTour({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const abandon = useCommand(abandonTour);
  return (
    <DestructiveButton
      button={{ icon: "flag-off-outline", label: t("home.abandon.action") }}
      title={t("home.abandon.title")}
      message={t("home.abandon.message")}
      confirmLabel={t("home.abandon.confirm")}
      cancelLabel={t("home.abandon.keep")}
      busy={abandon.isPending}
      onConfirm={(close) => abandon.mutate(tourId, { onSettled: close })}
    />
  );
}
