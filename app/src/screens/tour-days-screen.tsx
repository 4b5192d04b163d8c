import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/empty-state";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { DayList } from "@/components/tours/day-list";
import type { ScreenProps } from "@/constants/routes";
import { useTourDays } from "@/hooks/tours/useTours";

export function TourDaysScreen({ route }: ScreenProps<"TourDays">): ReactElement {
  const { t } = useTranslation();
  const query = useTourDays(route.params.tourId);
  if (query.data) return <DayList {...query.data} />;
  return (
    <Page>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="calendar-range" title={t("sessions.days.emptyTitle")} message={t("sessions.days.empty")} />
        )}
      </QueryView>
    </Page>
  );
}
