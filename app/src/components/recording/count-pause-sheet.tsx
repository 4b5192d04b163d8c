import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/hooks/common/useDevice";
import type { ResumeFlow } from "@/hooks/recording/usePermissionFlow";
import { Confirmation } from "../common/confirm-sheet";
import { Sheet } from "../common/sheet";

export function useCountPauseTitle(pausedM: number | null): string {
  const { t } = useTranslation();
  return t("recording.countingPause.title", { distance: useFormats().km((pausedM ?? 0) / 1000, 1) });
}

/** Resume's question. Closing it is no answer, so the session stays paused and nothing is deleted. */
export function CountPauseSheet({ resume }: { resume: ResumeFlow }): ReactElement {
  return (
    <Sheet
      visible={resume.pausedM !== null}
      title={useCountPauseTitle(resume.pausedM)}
      onDismiss={resume.leaveUnanswered}
    >
      <CountPauseAnswers onAnswer={resume.answer} />
    </Sheet>
  );
}

export function CountPauseAnswers({
  busy,
  onAnswer,
}: {
  busy?: boolean;
  onAnswer: (count: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Confirmation
      message={t("recording.countingPause.message")}
      confirmLabel={t("recording.countingPause.yes")}
      cancelLabel={t("recording.countingPause.no")}
      busy={busy}
      onConfirm={() => onAnswer(true)}
      onDismiss={() => onAnswer(false)}
    />
  );
}
