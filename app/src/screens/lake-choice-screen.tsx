import { LAKE_IDS } from "@lake-trail/core/lakes";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { SectionTitle } from "@/components/common/typography";
import { ActiveTourCard } from "@/components/home/active-tour-card";
import { LakeCard } from "@/components/home/lake-card";
import { useLakes } from "@/hooks/map/useLakes";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { useTours } from "@/hooks/tours/useTours";

export function LakeChoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const lakes = useLakes();
  const open = useOpenRecording();
  return (
    <Page>
      <QueryView query={useTours()}>
        {({ active, percentOf }) => (
          <>
            {active.map((tour) => (
              <ActiveTourCard
                key={tour.id}
                lake={lakes[tour.lakeId]}
                tour={tour}
                onPress={() =>
                  tour.id === open?.tourId
                    ? navigate("Recording")
                    : navigate("TourStart", { lakeId: tour.lakeId, mode: tour.mode })
                }
              />
            ))}
            <SectionTitle>{t("home.chooseLake")}</SectionTitle>
            {LAKE_IDS.map((lakeId) => (
              <LakeCard
                key={lakeId}
                lake={lakes[lakeId]}
                percentOf={(mode) => percentOf(lakeId, mode)}
                onPress={() => navigate("TourStart", { lakeId })}
              />
            ))}
          </>
        )}
      </QueryView>
    </Page>
  );
}
