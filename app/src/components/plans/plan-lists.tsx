import { budapestDate } from "@lake-trail/core/calendar";
import type { Plan } from "@lake-trail/core/contracts";
import { needsAttention } from "@lake-trail/core/social";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { clock } from "@/services/clock";
import { ActionButton } from "../common/action-button";
import { Muted, SectionTitle } from "../common/typography";
import { PlanRow } from "./plan-row";

function PlanSection({ title, plans, children }: { title: string; plans: Plan[]; children?: ReactNode }): ReactElement {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} />
      ))}
      {children}
    </View>
  );
}

/** Invitations and changed plans of every month, so that nobody has to page through the calendar for them. */
export function WaitingPlans({ plans }: { plans: Plan[] }): ReactElement | null {
  const { t } = useTranslation();
  const waiting = plans.filter((plan) => needsAttention(plan, clock.now()));
  return waiting.length > 0 ? <PlanSection title={t("plans.calendar.waiting")} plans={waiting} /> : null;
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
