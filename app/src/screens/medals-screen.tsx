import type { ReactElement } from "react";
import { Loaded } from "@/components/common/loaded";
import { Page } from "@/components/common/page";
import { MedalGrids } from "@/components/medals/medal-grid";
import { useMedalDates } from "@/hooks/medals/useMedalDates";

export function MedalsScreen(): ReactElement {
  return (
    <Page>
      <Loaded query={useMedalDates()}>{(dates) => <MedalGrids dates={dates} />}</Loaded>
    </Page>
  );
}
