import type { Mode } from "@lake-trail/core/tracking";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/common/action-button";
import { LinkRow } from "@/components/common/link-row";
import { Notice } from "@/components/common/notice";
import { Page } from "@/components/common/page";
import { ModePicker } from "@/components/common/pickers";
import { QueryView } from "@/components/common/query-view";
import { TapGuard } from "@/components/common/tap-guard";
import { SectionTitle } from "@/components/common/typography";
import { LocationProblem, NotAlwaysWarning } from "@/components/location/location-notices";
import { LocationQuestions } from "@/components/location/location-questions";
import { PrintedNameNotice } from "@/components/profile/printed-name-notice";
import { AbandonTour } from "@/components/tours/abandon-tour";
import { FarWarning } from "@/components/tours/far-warning";
import { RouteExport } from "@/components/tours/route-export";
import { TourOverview } from "@/components/tours/tour-overview";
import type { ScreenProps } from "@/constants/routes";
import { DemoCard } from "@/demo";
import { useLakes } from "@/hooks/map/useLakes";
import { useCommand } from "@/hooks/recording/useCommand";
import { usePosition } from "@/hooks/recording/useLocationAccess";
import { usePermissionFlow } from "@/hooks/recording/usePermissionFlow";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { useTourName, useTours } from "@/hooks/tours/useTours";
import { recorder } from "@/services/recording";

export function TourStartScreen({ route, navigation }: ScreenProps<"TourStart">): ReactElement {
  const { lakeId } = route.params;
  const { t } = useTranslation();
  const nameOf = useTourName();
  const lake = useLakes()[lakeId];
  const tours = useTours();
  const open = useOpenRecording();
  const position = usePosition(useIsFocused());
  const [chosenMode, setMode] = useState<Mode | undefined>(route.params.mode);

  const toursHere = tours.data?.active.filter((tour) => tour.lakeId === lakeId) ?? [];
  const mode = chosenMode ?? toursHere[0]?.mode ?? "walk";
  const tour = toursHere.find((active) => active.mode === mode);
  const openHere = open?.lakeId === lakeId && open.mode === mode;

  const showRecording = (): void => navigation.replace("Recording");
  const flow = usePermissionFlow(() => recorder.start({ lakeId, mode }).then(showRecording));
  const resumeOpen = useCommand(() => recorder.resume().finally(showRecording));
  const { access, problem } = flow;

  const action = open ? (
    <ActionButton
      large
      label={t(openHere ? "home.start.resume" : "home.start.goToRecording")}
      busy={resumeOpen.isPending}
      onPress={openHere ? () => resumeOpen.mutate() : showRecording}
    />
  ) : (
    <ActionButton
      large
      icon="play"
      label={t(tour ? "home.start.resume" : "home.start.new")}
      disabled={problem !== null}
      busy={flow.busy}
      onPress={flow.begin}
    />
  );

  return (
    <Page footer={tours.data && <TapGuard>{action}</TapGuard>}>
      {open && !openHere && (
        <Notice title={t("home.start.otherOpenTitle")} message={t("home.start.otherOpen", { tour: nameOf(open) })} />
      )}
      {problem && <LocationProblem problem={problem} onRetry={open ? undefined : flow.begin} />}
      {access?.disclosureSeen && !access.obstacle && !access.always && <NotAlwaysWarning />}
      <FarWarning lake={lake} position={position} />
      <QueryView query={tours}>
        {() => (
          <>
            <SectionTitle>{t("home.start.mode")}</SectionTitle>
            <ModePicker value={mode} onChange={setMode} />
            {!open && <DemoCard lake={lake} mode={mode} covered={tour?.covered ?? []} onStarted={showRecording} />}
            <TourOverview lake={lake} tour={tour} />
            {tour && (
              <LinkRow
                icon="map-marker-path"
                title={t("home.missing.title")}
                onPress={() => navigation.navigate("Missing", { lakeId, mode })}
              />
            )}
            <RouteExport lake={lake} />
            {tour && <PrintedNameNotice percent={tour.percent} />}
            {tour && !openHere && <AbandonTour tourId={tour.id} />}
          </>
        )}
      </QueryView>
      <LocationQuestions flow={flow} />
    </Page>
  );
}
