import type { Answer, Plan } from "@lake-trail/core/contracts";
import { isToday, isUpcoming } from "@lake-trail/core/social";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/hooks/common/useDevice";
import { useCurrentUserId } from "@/hooks/common/useStoredQuery";
import { useSocialChange } from "@/hooks/social/useSocialChange";
import { clock } from "@/services/clock";
import { ActionButton, ButtonRow } from "../common/action-button";
import { DestructiveButton } from "../common/confirm-sheet";
import { Muted } from "../common/typography";

/** The owner edits, and an invitee may change their mind until the start. On the day, both can set off, offline too. */
export function PlanActions({ plan }: { plan: Plan }): ReactElement {
  const { id, lakeId, mode, invitation } = plan;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const userId = useCurrentUserId();
  const { mutate, isPending, variables } = useSocialChange("setInvite");
  const disabled = !useOnline() || isPending;
  const canStart = isToday(plan, clock.now()) && invitation?.status !== "declined";
  const canAnswer = invitation !== null && isUpcoming(plan, clock.now());
  if (invitation && !canAnswer && !canStart) return <Muted>{t("account.failures.plan_in_past")}</Muted>;

  const mainKind = canStart ? "secondary" : "primary";
  const answer = (status: Answer, kind: "primary" | "secondary"): ReactElement | false =>
    canAnswer &&
    invitation.status !== status && (
      <ActionButton
        kind={kind}
        label={t(`friends.answer.${status}`)}
        disabled={disabled}
        busy={isPending && variables.body?.status === status}
        onPress={() => mutate({ params: { id, userId }, body: { status } })}
      />
    );
  return (
    <ButtonRow>
      {answer("declined", "secondary")}
      {answer("accepted", mainKind)}
      {!invitation && (
        <ActionButton
          kind={mainKind}
          label={t("plans.edit")}
          disabled={disabled}
          onPress={() => navigate("PlanTour", { plan })}
        />
      )}
      {canStart && (
        <ActionButton icon="play" label={t("plans.start")} onPress={() => navigate("TourStart", { lakeId, mode })} />
      )}
    </ButtonRow>
  );
}

/** The owner deletes a plan, and an invitee leaves it. */
export function RemovePlan({
  plan,
  busy,
  onConfirm,
}: {
  plan: Plan;
  busy: boolean;
  onConfirm: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const words = plan.invitation ? "plans.leave" : "plans.delete";
  return (
    <DestructiveButton
      button={{ label: t(`${words}.button`), disabled: !online, busy }}
      title={t(`${words}.title`)}
      message={t(`${words}.message`)}
      confirmLabel={t(`${words}.confirm`)}
      busy={busy}
      onConfirm={onConfirm}
    />
  );
}
