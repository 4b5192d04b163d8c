import { budapestDate } from "@lake-trail/core/calendar";
import type { Plan, PlanList } from "@lake-trail/core/contracts";
import { isToday, needsAttention } from "@lake-trail/core/social";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { usePlans } from "@/hooks/social/useSocialLists";
import { clock } from "@/services/clock";
import { ActionButton } from "../common/action-button";
import { Muted, SectionTitle } from "../common/typography";
import { CancellationNotice } from "./plan-notices";
import { PlanRow } from "./plan-row";

function PlanSection(props: PlanList & { title: string; children?: ReactNode }): ReactElement | null {
  const { title, plans, cancellations = [], children } = props;
  if (plans.length + cancellations.length === 0 && !children) return null;
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {cancellations.map((cancellation) => (
        <CancellationNotice key={cancellation.id} cancellation={cancellation} />
      ))}
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} />
      ))}
      {children}
    </View>
  );
}

/** Invitations, changes and cancellations of every month, so that nobody has to page through the calendar for them. */
export function WaitingPlans({ plans, cancellations }: PlanList): ReactElement {
  const { t } = useTranslation();
  const waiting = plans.filter((plan) => needsAttention(plan, clock.now()));
  return <PlanSection title={t("plans.calendar.waiting")} plans={waiting} cancellations={cancellations} />;
}

/** For Home. */
export function TodaysPlans(): ReactElement {
  const { t } = useTranslation();
  const { plans = [], cancellations = [] } = usePlans().data ?? {};
  const nowMs = clock.now();
  return (
    <PlanSection
      title={t("plans.today")}
      plans={plans.filter((plan) => isToday(plan, nowMs) && plan.invitation?.status !== "declined")}
      cancellations={cancellations.filter((cancellation) => isToday(cancellation, nowMs))}
    />
  );
}

interface DayProps {
  date: string;
  plans: Plan[];
  onChange: (date: string) => void;
}

export function DayPlans({ date, plans, onChange }: DayProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ofDay = plans.filter(({ startsAtMs }) => budapestDate(startsAtMs) === date);
  const next = plans.find(({ startsAtMs }) => budapestDate(startsAtMs) > date);
  return (
    <PlanSection title={formats.date(Date.parse(date))} plans={ofDay}>
      {ofDay.length === 0 && <Muted>{t("plans.calendar.none")}</Muted>}
      {next && (
        <ActionButton
          kind="text"
          label={t("plans.calendar.next", { date: formats.date(next.startsAtMs) })}
          onPress={() => onChange(budapestDate(next.startsAtMs))}
        />
      )}
    </PlanSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
});
