import { LAKE_IDS } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { Loaded } from "@/components/common/loaded";
import { Page } from "@/components/common/page";
import { MedalGrid } from "@/components/medals/medal-grid";
import { useMedalDates } from "@/hooks/medals/useMedalDates";

export function MedalsScreen(): ReactElement {
  return (
    <Page>
      <Loaded query={useMedalDates()}>
        {(dates) => LAKE_IDS.map((lakeId) => <MedalGrid key={lakeId} lakeId={lakeId} dates={dates} />)}
      </Loaded>
    </Page>
  );
}
