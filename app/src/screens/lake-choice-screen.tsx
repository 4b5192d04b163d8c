import { LAKE_IDS } from "@lake-trail/core/lakes";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { JoinedCards } from "@/components/common/card";
import { LinkRow } from "@/components/common/link-row";
import { Page } from "@/components/common/page";
import { RecordsView } from "@/components/common/records-view";
import { SectionTitle } from "@/components/common/typography";
import { ActiveTourCard } from "@/components/home/active-tour-card";
import { LakeCard } from "@/components/home/lake-card";
import { TodaysPlans } from "@/components/plans/plan-lists";
import { TourDaysLink } from "@/components/tours/day-list";
import { useFormats } from "@/hooks/common/useDevice";
import { useLakes } from "@/hooks/map/useLakes";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { useTours } from "@/hooks/tours/useTours";

export function LakeChoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const lakes = useLakes();
  const open = useOpenRecording();
  return (
    <Page refreshable>
      <TodaysPlans />
      <RecordsView query={useTours()}>
        {({ active, certified, percentOf }) => (
          <>
            {active.map((tour) => (
              <JoinedCards key={tour.id}>
                <ActiveTourCard
                  lake={lakes[tour.lakeId]}
                  tour={tour}
                  onPress={() =>
                    tour.id === open?.tourId
                      ? navigate("Recording")
                      : navigate("TourStart", { lakeId: tour.lakeId, mode: tour.mode })
                  }
                />
                {tour.covered.length > 0 && <TourDaysLink tourId={tour.id} />}
              </JoinedCards>
            ))}
            <SectionTitle>{t("home.chooseLake")}</SectionTitle>
            {LAKE_IDS.map((lakeId) => (
              <JoinedCards key={lakeId}>
                <LakeCard
                  lake={lakes[lakeId]}
                  percentOf={(mode) => percentOf(lakeId, mode)}
                  onPress={() => navigate("TourStart", { lakeId })}
                />
                {certified
                  .filter((tour) => tour.lakeId === lakeId)
                  .map(({ id, mode, completedAtMs }) => (
                    <LinkRow
                      key={id}
                      icon="certificate-outline"
                      title={t("home.finished", { date: formats.date(completedAtMs) })}
                      detail={t("home.openCertificate", { mode: t(`common.modes.${mode}`) })}
                      onPress={() => navigate("Certificate", { tourId: id })}
                    />
                  ))}
              </JoinedCards>
            ))}
          </>
        )}
      </RecordsView>
    </Page>
  );
}
