import type { ReactElement } from "react";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { MedalGrids } from "@/components/medals/medal-grid";
import { useMedalDates } from "@/hooks/awards/useAwards";

export function MedalsScreen(): ReactElement {
  return (
    <Page refreshable>
      <QueryView query={useMedalDates()}>{(dates) => <MedalGrids dates={dates} />}</QueryView>
    </Page>
  );
}
