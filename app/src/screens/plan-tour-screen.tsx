import { budapestDate } from "@lake-trail/core/calendar";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { describeChangeFailure, isUnanswered } from "@/api/call-failure";
import { ActionButton } from "@/components/common/action-button";
import { ConfirmSheet } from "@/components/common/confirm-sheet";
import { FieldMessage } from "@/components/common/labelled-input";
import { Notice } from "@/components/common/notice";
import { Page } from "@/components/common/page";
import { UnsavedGuard } from "@/components/common/unsaved-guard";
import { PlanFields } from "@/components/plans/plan-fields";
import type { ScreenProps } from "@/constants/routes";
import { useFormats, useOnline } from "@/hooks/common/useDevice";
import { usePlanForm } from "@/hooks/social/usePlanForm";

export function PlanTourScreen({ route, navigation }: ScreenProps<"PlanTour">): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const online = useOnline();
  const { control, invitable, submit, farPoint, fault, failure, isSaving, isUnsaved, savedStartMs } = usePlanForm(
    route.params,
  );

  // In an effect, so that the guard has let go by then.
  useEffect(() => {
    if (savedStartMs !== undefined) navigation.popTo("Calendar", { date: budapestDate(savedStartMs) });
  }, [savedStartMs, navigation]);

  const footer = (
    <>
      {!online && <Notice icon="cloud-off-outline" message={t("friends.needConnection")} />}
      {online && failure && <Notice tone="error" message={describeChangeFailure(failure)} />}
      {fault && <FieldMessage error={fault} />}
      <ActionButton label={t("common.save")} disabled={!online} busy={isSaving} onPress={submit} />
    </>
  );
  return (
    <Page footer={footer}>
      <PlanFields control={control} invitable={invitable} />
      {farPoint && (
        <ConfirmSheet
          visible
          title={t("plans.far.title", { km: formats.km(farPoint.km, 0) })}
          message={t("plans.far.message")}
          confirmLabel={t("plans.far.confirm")}
          onConfirm={farPoint.save}
          onDismiss={farPoint.keepEditing}
        />
      )}
      <UnsavedGuard unsaved={isUnsaved} saving={isSaving} unanswered={isUnanswered(failure)} />
    </Page>
  );
}
