import { budapestDate } from "@lake-trail/core/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/common/action-button";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { StaleNotice } from "@/components/common/stale-notice";
import { MonthView } from "@/components/plans/month-view";
import { DayPlans, WaitingPlans } from "@/components/plans/plan-lists";
import type { ScreenProps } from "@/constants/routes";
import { usePlans } from "@/hooks/social/useSocialLists";
import { clock } from "@/services/clock";

export function CalendarScreen({ route, navigation }: ScreenProps<"Calendar">): ReactElement {
  const { t } = useTranslation();
  const query = usePlans();
  const date = route.params?.date ?? budapestDate(clock.now());
  const choose = (day: string): void => navigation.setParams({ date: day });
  const plus = (
    <ActionButton icon="plus" label={t("plans.titles.new")} onPress={() => navigation.navigate("PlanTour", { date })} />
  );
  return (
    <Page refreshable footer={plus}>
      <StaleNotice query={query} title={t("friends.needConnection")} />
      <QueryView remote query={query}>
        {({ plans, cancellations }) => (
          <>
            <WaitingPlans plans={plans} cancellations={cancellations} />
            <MonthView date={date} plans={plans} onChange={choose} />
            <DayPlans date={date} plans={plans} onChange={choose} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
