import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PermissionFlow } from "@/hooks/recording/usePermissionFlow";
import { openLocationSwitch, openSystemSettings } from "@/services/system-settings";
import { ActionButton, ButtonRow } from "../common/action-button";
import { Notice } from "../common/notice";

export interface LocationProblemProps {
  problem: NonNullable<PermissionFlow["problem"]>;
  /** What the problem has already done. */
  consequence?: string;
  onRetry?: () => void;
}

export function LocationProblem({ problem, consequence, onRetry }: LocationProblemProps): ReactElement {
  const { t } = useTranslation();
  const message = [t(`location.${problem}.message`), consequence].join(" ").trim();
  return (
    <Notice tone="error" icon="map-marker-off-outline" title={t(`location.${problem}.title`)} message={message}>
      <ButtonRow>
        <ActionButton
          label={t("common.settings")}
          onPress={problem === "servicesOff" ? openLocationSwitch : openSystemSettings}
        />
        {onRetry && <ActionButton kind="text" label={t("common.retry")} onPress={onRetry} />}
      </ButtonRow>
    </Notice>
  );
}

export function NotAlwaysWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={t("location.notAlways.title")} message={t("location.notAlways.message")}>
      <ActionButton kind="text" label={t("common.settings")} onPress={openSystemSettings} />
    </Notice>
  );
}
