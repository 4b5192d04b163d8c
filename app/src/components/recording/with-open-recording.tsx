import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OpenRecording } from "@/atoms/recording";
import { useCommandRunning } from "@/hooks/recording/useCommand";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { EmptyState } from "../common/empty-state";

/** For a screen that is about the open recording. */
export function WithOpenRecording({ children }: { children: (recording: OpenRecording) => ReactNode }): ReactNode {
  const recording = useOpenRecording();
  return recording ? children(recording) : <NoRecording />;
}

function NoRecording(): ReactNode {
  const { t } = useTranslation();
  // Finish and Discard close the recording a moment before they leave the screen.
  if (useCommandRunning()) return null;
  return <EmptyState icon="map-marker-path" title={t("recording.noneTitle")} message={t("recording.none")} />;
}
