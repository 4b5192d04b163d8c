import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/empty-state";
import { QueryView } from "@/components/common/query-view";
import { MissingStretches } from "@/components/tours/missing-stretches";
import type { ScreenProps } from "@/constants/routes";
import { useLakes } from "@/hooks/map/useLakes";
import { useTours } from "@/hooks/tours/useTours";

export function MissingScreen({ route }: ScreenProps<"Missing">): ReactElement {
  const { lakeId, mode, gap } = route.params;
  const { t } = useTranslation();
  const lake = useLakes()[lakeId];
  return (
    <QueryView query={useTours()}>
      {({ active }) => {
        const tour = active.find((candidate) => candidate.lakeId === lakeId && candidate.mode === mode);
        if (tour) return <MissingStretches lake={lake} tour={tour} gap={gap} />;
        return (
          <EmptyState icon="flag-checkered" title={t("home.missing.noneTitle")} message={t("home.missing.none")} />
        );
      }}
    </QueryView>
  );
}
