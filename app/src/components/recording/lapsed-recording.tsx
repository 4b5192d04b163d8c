import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { OpenRecording } from "@/atoms/recording";
import { SPACE } from "@/constants/layout";
import { useResume } from "@/hooks/recording/usePermissionFlow";
import { Card } from "../common/card";
import { Readouts } from "./readouts";
import { RecordingButtons } from "./recording-buttons";
import { RecordingNotices } from "./recording-notices";

/** Keeps a recording in reach on Sign-in after its user's sign-in has lapsed, since signing in needs a network. */
export function LapsedRecording({ recording }: { recording: OpenRecording }): ReactElement {
  const resume = useResume(recording.state);
  return (
    <>
      <RecordingNotices recording={recording} problem={resume.problem} />
      <Card style={styles.card}>
        <Readouts recording={recording} />
        <RecordingButtons recording={recording} resume={resume} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: SPACE.sm, overflow: "hidden" },
});
