import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { OpenRecording, RecordingNotice, ShownHoleOutcome } from "@/atoms/recording";
import { useFormats } from "@/hooks/common/useDevice";
import { useCommand } from "@/hooks/recording/useCommand";
import { useLocationAccess } from "@/hooks/recording/useLocationAccess";
import type { PermissionFlow } from "@/hooks/recording/usePermissionFlow";
import { clock } from "@/services/clock";
import { recorder } from "@/services/recording";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";
import { LocationProblem, type LocationProblemProps } from "../location/location-notices";
import { BatteryHelp } from "./battery-help";

interface Props {
  recording: OpenRecording;
  /** What stood in the way of the last attempt to resume. */
  problem: PermissionFlow["problem"];
}

/** What has gone wrong, and the way out. */
export function RecordingNotices({ recording, problem }: Props): ReactElement {
  const { notice, holeOutcome, saveFailed } = recording;
  const { t } = useTranslation();
  return (
    <>
      {saveFailed && <Notice tone="error" title={t("recording.saveFailedTitle")} message={t("recording.saveFailed")} />}
      {problem ? (
        <LocationProblem problem={problem} />
      ) : (
        notice && <StoredNotice notice={notice} holeOutcome={holeOutcome} />
      )}
    </>
  );
}

function holeMessage(outcome: ShownHoleOutcome, t: TFunction): string {
  if (outcome === "bridged" || outcome === "overLimit") return t(`recording.notice.signalGap.${outcome}`);
  return `${t("recording.notice.signalGap.lost")} ${t(`recording.notice.whyLost.${outcome}`)}`;
}

function StoredNotice({
  notice,
  holeOutcome,
}: {
  notice: RecordingNotice;
  holeOutcome: ShownHoleOutcome | null;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const dismiss = useCommand(() => recorder.dismissNotice());
  const { kind } = notice;
  const times = {
    time: formats.moment(notice.atMs, clock.now()),
    until: "untilMs" in notice ? formats.moment(notice.untilMs, notice.atMs) : "",
  };

  if (kind === "denied" || kind === "approximate" || kind === "servicesOff") {
    return <LocationLost problem={kind} consequence={t("recording.notice.locationLost", times)} />;
  }
  const mayBeBatterySaver = kind === "interrupted" || kind === "signalGap";
  const stillRecording = kind === "signalGap" || kind === "continued";
  return (
    <Notice
      tone={kind === "continued" || holeOutcome === "bridged" ? "info" : "warning"}
      title={t(`recording.notice.${kind}.title`, times)}
      message={holeOutcome ? holeMessage(holeOutcome, t) : t(`recording.notice.${kind}.message`, times)}
    >
      {(mayBeBatterySaver || stillRecording) && (
        <View style={styles.buttons}>
          {mayBeBatterySaver && <BatteryHelp />}
          {stillRecording && <ActionButton kind="text" label={t("common.close")} onPress={() => dismiss.mutate()} />}
        </View>
      )}
    </Notice>
  );
}

function LocationLost({ problem, consequence }: Required<Omit<LocationProblemProps, "onRetry">>): ReactElement {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const mended = access.isFetchedAfterMount && access.data?.obstacle === null;
  return mended ? (
    <Notice title={t("recording.notice.locationBack")} message={consequence} />
  ) : (
    <LocationProblem problem={problem} consequence={consequence} />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
});
