import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import type { OpenRecording } from "@/atoms/recording";
import { NoticeStack } from "@/components/common/notice-stack";
import { AheadLine } from "@/components/recording/ahead-line";
import { NewGapNotice } from "@/components/recording/gap-notices";
import { KeepAwakeButton } from "@/components/recording/keep-awake-button";
import { LiveAwards } from "@/components/recording/live-awards";
import { LiveMap } from "@/components/recording/live-map";
import { LiveProgress } from "@/components/recording/live-progress";
import { CyclingQuestion } from "@/components/recording/mode-change";
import { Readouts } from "@/components/recording/readouts";
import { RecordingButtons } from "@/components/recording/recording-buttons";
import { RecordingNotices } from "@/components/recording/recording-notices";
import { OfflineStrip } from "@/components/recording/strip";
import { WithOpenRecording } from "@/components/recording/with-open-recording";
import { ErrorBoundary } from "@/components/shell/failures";
import { FarAtStart } from "@/components/tours/start-notices";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { PlaybackNotice } from "@/demo";
import { useLakes } from "@/hooks/map/useLakes";
import { useResume } from "@/hooks/recording/usePermissionFlow";
import { useTourName } from "@/hooks/tours/useTours";

export function RecordingScreen(): ReactElement {
  return <WithOpenRecording>{(recording) => <Dashboard recording={recording} />}</WithOpenRecording>;
}

const headerRight = (): ReactElement => <KeepAwakeButton />;

/** Reads nothing that changes with a fix: each part below follows what it shows. */
function Dashboard({ recording }: { recording: OpenRecording }): ReactElement {
  const { lakeId, mode } = recording;
  const navigation = useNavigation();
  const lake = useLakes()[lakeId];
  const resume = useResume(recording.state);
  const title = useTourName()(recording);
  useLayoutEffect(() => navigation.setOptions({ title, headerRight }), [navigation, title]);

  const map = (
    <ErrorBoundary quiet name="LiveMap">
      <LiveMap lake={lake} mode={mode} />
    </ErrorBoundary>
  );
  return (
    <>
      <OfflineStrip />
      <View style={styles.column}>
        <ErrorBoundary quiet name="AheadLine">
          <AheadLine lake={lake} />
        </ErrorBoundary>
        <PlaybackNotice recording={recording} />
      </View>
      <NoticeStack above={map}>
        {mode !== "bike" && <CyclingQuestion key={mode} recording={recording} />}
        <RecordingNotices recording={recording} problem={resume.problem} />
        <NewGapNotice
          lake={lake}
          recording={recording}
          onShow={(gap) => navigation.navigate("Missing", { lakeId, mode, gap })}
        />
        <FarAtStart lake={lake} />
        <LiveAwards />
      </NoticeStack>
      <View style={styles.column}>
        <Readouts recording={recording} />
        <LiveProgress lake={lake} onShowMissing={() => navigation.navigate("Missing", { lakeId, mode })} />
        <RecordingButtons recording={recording} resume={resume} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
});
