import { movingKmh } from "@lake-trail/core/tracking";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ButtonRow } from "@/components/common/action-button";
import { Card, JoinedCards } from "@/components/common/card";
import { EmptyState } from "@/components/common/empty-state";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { Muted, SectionTitle } from "@/components/common/typography";
import { PrintedNameNotice } from "@/components/profile/printed-name-notice";
import { BestLapRow } from "@/components/sessions/best-lap";
import { CompletionBanner } from "@/components/sessions/completion-banner";
import { DeleteSession } from "@/components/sessions/delete-session";
import { ExportButton } from "@/components/sessions/gpx-export";
import { NewAwards } from "@/components/sessions/new-awards";
import { NewGaps } from "@/components/sessions/new-gaps";
import { PathNotice, SessionCard } from "@/components/sessions/session-card";
import { SpeedChart } from "@/components/sessions/speed-chart";
import { SplitTable } from "@/components/sessions/split-table";
import { WhatCounted } from "@/components/sessions/what-counted";
import { TourDaysLink } from "@/components/tours/day-list";
import { TourProgress } from "@/components/tours/tour-progress";
import type { ScreenProps } from "@/constants/routes";
import { useLakes } from "@/hooks/map/useLakes";
import { usePathDownload, useSessionSummary } from "@/hooks/tours/useSessions";
import type { SessionSummary } from "@/services/session-summary";

export function SummaryScreen({ route }: ScreenProps<"Summary">): ReactElement {
  const { t } = useTranslation();
  const query = useSessionSummary(route.params.sessionKey);
  return (
    <Page footer={query.data !== undefined && <WaysOn tour={query.data?.tour} />}>
      <QueryView query={query}>
        {(summary) =>
          summary ? (
            <Summary {...summary} />
          ) : (
            <EmptyState icon="history" title={t("sessions.goneTitle")} message={t("sessions.gone")} />
          )
        }
      </QueryView>
    </Page>
  );
}

function Summary(summary: SessionSummary): ReactElement {
  const { session, tour, earned, holesAndDrives, splits, speedProfile, bestLap } = summary;
  const { t } = useTranslation();
  const lake = useLakes()[session.lakeId];
  const download = usePathDownload(summary);
  const path = summary.path ?? download.data ?? null;
  const abandoned = tour.status === "abandoned";
  return (
    <>
      {summary.completedTour && <CompletionBanner tour={tour} />}
      <SessionCard lake={lake} summary={{ ...summary, path }} />
      {path === null && <PathNotice download={download} />}
      {bestLap && <BestLapRow session={session} lap={bestLap} />}
      <NewAwards lakeId={lake.id} earned={earned} />
      <WhatCounted holesAndDrives={holesAndDrives} startedAtMs={session.startedAtMs} />
      <JoinedCards>
        <Card>
          <SectionTitle>{t("sessions.tourProgress")}</SectionTitle>
          <TourProgress lake={lake} progress={tour} abandoned={abandoned} />
          <NewGaps lake={lake} session={session} tour={tour} />
          {abandoned && <Muted>{t("sessions.tourAbandoned")}</Muted>}
        </Card>
        {tour.covered.length > 0 && <TourDaysLink tourId={tour.id} />}
      </JoinedCards>
      {tour.status === "active" && <PrintedNameNotice percent={tour.percent} />}
      <SpeedChart profile={speedProfile} averageKmh={movingKmh(session)} />
      <SplitTable splits={splits} mode={session.mode} />
      <ExportButton session={session} />
      <DeleteSession session={session} tour={tour} />
    </>
  );
}

function WaysOn({ tour }: { tour: SessionSummary["tour"] | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completed = tour?.status === "completed";
  return (
    <ButtonRow>
      {completed && (
        <ActionButton
          label={t("sessions.viewCertificate")}
          onPress={() => navigation.navigate("Certificate", { tourId: tour.id })}
        />
      )}
      <ActionButton
        kind={completed ? "secondary" : "primary"}
        label={t("sessions.home")}
        onPress={() => navigation.navigate("Tabs", { screen: "Home" }, { pop: true })}
      />
    </ButtonRow>
  );
}
