import type { ReactElement } from "react";
import { Page } from "@/components/common/page";
import { RecordsView } from "@/components/common/records-view";
import { MedalGrids } from "@/components/medals/medal-grid";
import { useMedalDates } from "@/hooks/awards/useAwards";

export function MedalsScreen(): ReactElement {
  return (
    <Page refreshable>
      <RecordsView query={useMedalDates()}>{(dates) => <MedalGrids dates={dates} />}</RecordsView>
    </Page>
  );
}
