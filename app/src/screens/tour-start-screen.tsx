import type { Mode } from "@lake-trail/core/tracking";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/common/action-button";
import { LinkRow } from "@/components/common/link-row";
import { Notice } from "@/components/common/notice";
import { Page } from "@/components/common/page";
import { ModePicker } from "@/components/common/pickers";
import { RecordsView } from "@/components/common/records-view";
import { SectionTitle } from "@/components/common/typography";
import { GpsReadiness } from "@/components/location/gps-readiness";
import { LocationProblem, NotAlwaysWarning } from "@/components/location/location-notices";
import { LocationQuestions } from "@/components/location/location-questions";
import { AlertsBlockedWarning } from "@/components/recording/alert-settings";
import { CountPauseSheet } from "@/components/recording/count-pause-sheet";
import { PrintedNameNotice } from "@/components/profile/printed-name-notice";
import { RouteExport } from "@/components/sessions/gpx-export";
import { AbandonTour } from "@/components/tours/abandon-tour";
import { GapWarning } from "@/components/tours/pick-up";
import { FarWarning, SeparateTourNotice } from "@/components/tours/start-notices";
import { TourOverview } from "@/components/tours/tour-overview";
import type { ScreenProps } from "@/constants/routes";
import { DemoCard } from "@/demo";
import { useLakes } from "@/hooks/map/useLakes";
import { usePosition } from "@/hooks/recording/useLocationAccess";
import { usePermissionFlow, useResume } from "@/hooks/recording/usePermissionFlow";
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
  const lastMode = tours.data?.lastMode ?? null;
  // A tour under way at this lake comes before the mode last used at another. A first tour has no mode to guess from.
  const likelyTour = toursHere.find((active) => active.mode === lastMode) ?? toursHere.at(0);
  const mode = chosenMode ?? likelyTour?.mode ?? lastMode;
  const tour = toursHere.find((active) => active.mode === mode);
  const openHere = open?.lakeId === lakeId && open.mode === mode;

  const showRecording = (): void => navigation.replace("Recording");
  const flow = usePermissionFlow(async () => {
    if (mode) await recorder.start({ lakeId, mode }).then(showRecording);
  });
  const resumeOpen = useResume(open?.state, showRecording);
  const { access, problem } = flow;

  const action = open ? (
    <ActionButton
      large
      label={t(openHere ? "home.start.resume" : "home.start.goToRecording")}
      busy={resumeOpen.busy}
      onPress={openHere ? resumeOpen.begin : showRecording}
    />
  ) : (
    <ActionButton
      large
      icon={mode ? "play" : undefined}
      label={t(tour ? "home.start.resume" : mode ? "home.start.new" : "home.start.chooseMode")}
      disabled={!mode || problem !== null}
      busy={flow.busy}
      onPress={flow.begin}
    />
  );
  const footer = (
    <>
      {!open && access?.obstacle === null && <GpsReadiness />}
      {action}
    </>
  );

  return (
    <Page footer={tours.data && footer}>
      {open && !openHere && (
        <Notice title={t("home.start.otherOpenTitle")} message={t("home.start.otherOpen", { tour: nameOf(open) })} />
      )}
      {problem && <LocationProblem problem={problem} onRetry={open ? undefined : flow.begin} />}
      {access?.disclosureSeen && !access.obstacle && !access.always && <NotAlwaysWarning />}
      <AlertsBlockedWarning />
      <FarWarning lake={lake} position={position} />
      <RecordsView query={tours}>
        {() => (
          <>
            <SectionTitle>{t("home.start.mode")}</SectionTitle>
            <ModePicker value={mode} onChange={setMode} />
            {mode && !tour && <SeparateTourNotice others={toursHere} />}
            {mode && !open && (
              <DemoCard lake={lake} mode={mode} covered={tour?.covered ?? []} onStarted={showRecording} />
            )}
            {tour && !open && position && <GapWarning lake={lake} tour={tour} position={position} />}
            <TourOverview lake={lake} tour={tour} position={position} />
            {tour && (
              <LinkRow
                icon="map-marker-path"
                title={t("home.missing.title")}
                onPress={() => navigation.navigate("Missing", { lakeId, mode: tour.mode })}
              />
            )}
            <RouteExport lake={lake} />
            {tour && <PrintedNameNotice percent={tour.percent} />}
            {tour && !openHere && <AbandonTour tourId={tour.id} />}
          </>
        )}
      </RecordsView>
      <CountPauseSheet resume={resumeOpen} />
      <LocationQuestions flow={open ? resumeOpen : flow} />
    </Page>
  );
}
