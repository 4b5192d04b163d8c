import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/recording/useCommand";
import { abandonTour } from "@/services/tours/abandon-tour";
import { ActionButton } from "../common/action-button";
import { ConfirmSheet } from "../common/confirm-sheet";

export function AbandonTour({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const abandon = useCommand(() => abandonTour(tourId).finally(() => setAsking(false)));
  return (
    <>
      <ActionButton
        kind="danger"
        icon="flag-off-outline"
        label={t("home.abandon.action")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("home.abandon.title")}
        message={t("home.abandon.message")}
        confirmLabel={t("home.abandon.confirm")}
        cancelLabel={t("home.abandon.keep")}
        busy={abandon.isPending}
        onConfirm={() => abandon.mutate()}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
