import type { Cancellation, Plan, PlanDetails } from "@lake-trail/core/contracts";
import { metresBetween } from "@lake-trail/core/geo";
import { changedDetails } from "@lake-trail/core/social";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormats, useOnline } from "@/hooks/common/useDevice";
import { useSocialChange } from "@/hooks/social/useSocialChange";
import { useUnseenChange } from "@/hooks/social/useSocialLists";
import { useTourName } from "@/hooks/tours/useTours";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";

/** What the organiser has edited since the invitee last looked. */
export function ChangeNotice({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const change = useUnseenChange(plan);
  if (!change) return null;

  const { before = plan } = change;
  const lines: Record<keyof PlanDetails, string> = {
    lakeId: t("plans.change.lakeId", {
      now: t(`common.lakes.${plan.lakeId}`),
      was: t(`common.lakes.${before.lakeId}`),
    }),
    mode: t("plans.change.mode", { now: t(`common.modes.${plan.mode}`), was: t(`common.modes.${before.mode}`) }),
    startsAtMs: t("plans.change.startsAtMs", {
      now: formats.moment(plan.startsAtMs, before.startsAtMs),
      was: formats.moment(before.startsAtMs, plan.startsAtMs),
    }),
    meetingPoint: t("plans.change.meetingPoint", {
      distance: formats.roughDistance(metresBetween(before.meetingPoint, plan.meetingPoint)),
    }),
    note: t(plan.note ? "plans.change.note" : "plans.change.noNote"),
  };
  const message = changedDetails(before, plan)
    .map((detail) => lines[detail])
    .join("\n");
  return (
    <Notice
      tone="warning"
      title={t("plans.change.title", { name: plan.owner.displayName })}
      message={message || t("plans.change.check")}
    />
  );
}

export function whoCancelled({ ownerName, reason }: Cancellation, t: TFunction): string {
  return t(`plans.cancelled.${ownerName ? reason : "unnamed"}`, { name: ownerName });
}

export function CancellationNotice({ cancellation }: { cancellation: Cancellation }): ReactElement {
  const { id, startsAtMs } = cancellation;
  const { t } = useTranslation();
  const formats = useFormats();
  const online = useOnline();
  const nameOf = useTourName();
  const { mutate, isPending } = useSocialChange("leavePlan");
  return (
    <Notice
      tone="warning"
      icon="calendar-remove-outline"
      title={whoCancelled(cancellation, t)}
      message={`${nameOf(cancellation)}\n${formats.dateTime(startsAtMs)}`}
    >
      <ActionButton
        kind="text"
        label={t("plans.cancelled.dismiss")}
        disabled={!online}
        busy={isPending}
        onPress={() => mutate({ params: { id } })}
      />
    </Notice>
  );
}
