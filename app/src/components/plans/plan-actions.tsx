import type { Answer, Plan } from "@lake-trail/core/contracts";
import { isUpcoming } from "@lake-trail/core/social";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useOnline } from "@/hooks/common/useDevice";
import { useCurrentUserId } from "@/hooks/common/useStoredQuery";
import { useSocialChange } from "@/hooks/social/useSocialChange";
import { clock } from "@/services/clock";
import { ActionButton } from "../common/action-button";
import { ConfirmSheet } from "../common/confirm-sheet";
import { Muted } from "../common/typography";

/** An invitee may change their mind until the start. */
export function InviteeActions({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const userId = useCurrentUserId();
  const { mutate, isPending, variables } = useSocialChange("setInvite");
  if (!isUpcoming(plan, clock.now())) return <Muted>{t("account.failures.plan_in_past")}</Muted>;

  const button = (status: Answer, kind: "primary" | "secondary"): ReactElement | false =>
    plan.invitation?.status !== status && (
      <ActionButton
        kind={kind}
        style={styles.button}
        label={t(`friends.answer.${status}`)}
        disabled={!online || isPending}
        busy={isPending && variables.body?.status === status}
        onPress={() => mutate({ params: { id: plan.id, userId }, body: { status } })}
      />
    );
  return (
    <View style={styles.row}>
      {button("declined", "secondary")}
      {button("accepted", "primary")}
    </View>
  );
}

interface OwnerProps {
  plan: Plan;
  isDeleting: boolean;
  onDelete: () => void;
}

export function OwnerActions({ plan, isDeleting, onDelete }: OwnerProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { navigate } = useNavigation();
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onDelete();
  };
  return (
    <View style={styles.row}>
      <ActionButton
        kind="danger"
        style={styles.button}
        label={t("plans.delete.button")}
        disabled={!online}
        busy={isDeleting}
        onPress={() => setAsking(true)}
      />
      <ActionButton
        style={styles.button}
        label={t("plans.edit")}
        disabled={!online || isDeleting}
        onPress={() => navigate("PlanTour", { plan })}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("plans.delete.title")}
        message={t("plans.delete.message")}
        confirmLabel={t("plans.delete.confirm")}
        onConfirm={confirm}
        onDismiss={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  button: { flexGrow: 1 },
});
