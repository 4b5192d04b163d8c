import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { OpenRecording } from "@/atoms/recording";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useCommand } from "@/hooks/recording/useCommand";
import type { ResumeFlow } from "@/hooks/recording/usePermissionFlow";
import { recorder } from "@/services/recording";
import { ActionButton } from "../common/action-button";
import { LocationQuestions } from "../location/location-questions";
import { CountPauseSheet } from "./count-pause-sheet";
import { FinishSheet } from "./finish-sheet";

interface Props {
  recording: OpenRecording;
  resume: ResumeFlow;
}

export function RecordingButtons({ recording, resume }: Props): ReactElement {
  const { t } = useTranslation();
  const [finishing, setFinishing] = useState<{ pausedM: number | null } | null>(null);
  const askToFinish = useCommand(async () => {
    setFinishing({ pausedM: await recorder.withOwnSession(async (own) => own?.distanceInPause() ?? null) });
  });
  const pause = useCommand(() => recorder.pause());
  const look = { large: true, maxFontSizeMultiplier: COMPACT_TEXT_SCALE, style: styles.button };
  const toggle =
    recording.state === "paused"
      ? ({ icon: "play", label: t("recording.resume"), busy: resume.busy, onPress: resume.begin } as const)
      : ({ icon: "pause", label: t("recording.pause"), busy: pause.isPending, onPress: () => pause.mutate() } as const);

  return (
    <>
      <View style={styles.row}>
        <ActionButton {...look} {...toggle} />
        <ActionButton {...look} kind="secondary" label={t("recording.finish")} onPress={() => askToFinish.mutate()} />
      </View>
      {finishing && <FinishSheet recording={recording} {...finishing} onDismiss={() => setFinishing(null)} />}
      <CountPauseSheet resume={resume} />
      <LocationQuestions flow={resume} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    padding: SPACE.md,
    paddingTop: SPACE.xs,
    gap: SPACE.sm,
  },
  button: { flex: 1, paddingHorizontal: SPACE.xs },
});
