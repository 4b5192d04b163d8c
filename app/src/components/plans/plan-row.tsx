import type { Plan, RequestStatus } from "@lake-trail/core/contracts";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MODE_ICONS } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import { LinkRow } from "../common/link-row";
import { Tag, type TagTone } from "../common/tag";

export function PlanRow({ plan }: { plan: Plan }): ReactElement {
  const { id, mode, startsAtMs, owner, invitation } = plan;
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const nameOf = useTourName();
  const when = formats.dateTime(startsAtMs);
  return (
    <LinkRow
      icon={MODE_ICONS[mode]}
      title={nameOf(plan)}
      detail={invitation ? `${when}\n${t("plans.invitedBy", { name: owner.displayName })}` : when}
      onPress={() => navigate("Plan", { planId: id })}
    >
      <View style={styles.tags}>
        {invitation ? <StatusTag status={invitation.status} /> : <Tag label={t("plans.own")} tone="good" />}
        {invitation?.changed && <Tag label={t("plans.changed")} tone="waiting" />}
      </View>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, marginTop: SPACE.xs },
});

const TONES: Record<RequestStatus, TagTone> = { pending: "waiting", accepted: "good", declined: "neutral" };

export function StatusTag({ status }: { status: RequestStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`plans.status.${status}`)} tone={TONES[status]} />;
}
