import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { OpenRecording } from "@/atoms/recording";
import { useFormats } from "@/hooks/common/useDevice";
import { useCommand, useCommandRunning, useDiscard, useFinish } from "@/hooks/recording/useCommand";
import { useEndOptions, useLiveProgress, useLiveReading } from "@/hooks/recording/useRecording";
import { clock } from "@/services/clock";
import { recorder } from "@/services/recording";
import { SHORTEST_SESSION_M } from "@/services/recording/session-store";
import { ActionButton, ButtonRow } from "../common/action-button";
import { Confirmation } from "../common/confirm-sheet";
import { Figures } from "../common/figures";
import { Notice } from "../common/notice";
import { Sheet } from "../common/sheet";
import { PrintedNameNotice } from "../profile/printed-name-notice";
import { CountPauseAnswers, useCountPauseTitle } from "./count-pause-sheet";
import { RejoinNotice } from "./gap-notices";
import { CyclingOffer, OtherModes } from "./mode-change";

interface Props {
  recording: OpenRecording;
  onDismiss: () => void;
}

type Step = "countingPause" | "finishing" | "changingMode" | "discarding";

/** Recording goes on beneath it, so a press in a pocket costs nothing. */
export function FinishSheet({ recording, pausedM, onDismiss }: Props & { pausedM: number | null }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>(pausedM === null ? "finishing" : "countingPause");
  const pauseTitle = useCountPauseTitle(pausedM);
  const answer = useCommand(async (count: boolean) => {
    if (count) await recorder.countPause();
    setStep("finishing");
  });
  const discard = useDiscard();
  // One sheet for all steps: iOS cannot present a modal while it is dismissing another.
  return (
    <Sheet
      visible
      title={step === "countingPause" ? pauseTitle : t(`recording.${step}.title`)}
      busy={useCommandRunning()}
      onDismiss={onDismiss}
    >
      {step === "countingPause" && <CountPauseAnswers busy={answer.isPending} onAnswer={answer.mutate} />}
      {step === "finishing" && <WaysToFinish recording={recording} onDismiss={onDismiss} onStep={setStep} />}
      {step === "changingMode" && <OtherModes recording={recording} onDone={() => setStep("finishing")} />}
      {step === "discarding" && (
        <Confirmation
          destructive
          message={t("recording.discarding.message")}
          confirmLabel={t("recording.discarding.confirm")}
          cancelLabel={t("recording.discarding.keep")}
          busy={discard.isPending}
          onConfirm={() => discard.mutate()}
          onDismiss={() => setStep("finishing")}
        />
      )}
    </Sheet>
  );
}

function WaysToFinish({ recording, onDismiss, onStep }: Props & { onStep: (step: Step) => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const reading = useLiveReading();
  const progress = useLiveProgress();
  const { data: options, isPending: measuring } = useEndOptions();
  const cycledM = options?.cycledM ?? null;
  // What a walk has left out as a drive may be the very ride that is on offer.
  const suggestion = cycledM !== null && options?.suggestion?.reason === "leftOut" ? null : options?.suggestion;
  const urgesCut = suggestion && suggestion.reason !== "leftOut";
  // The readout holds its highest value, which may include the first minutes of a drive or a ride.
  const figures = (cycledM === null ? options?.totalsWithoutDrives : options?.previewAt(options.toMs)) ?? reading;
  const readsZero = (figures?.distanceM ?? 0) < SHORTEST_SESSION_M;
  // Fixes that wait to be stored are not in the figures, and a drive is kept for its summary.
  const isEmpty = readsZero && !recording.saveFailed && !options?.totalsWithoutDrives;
  const finish = useFinish(recording.sessionKey);
  const endEarlier = (): void => {
    onDismiss();
    navigate("EndEarlier");
  };

  return (
    <>
      {figures && (
        <Figures
          figures={[
            { label: t("recording.distance"), value: formats.km(figures.distanceM / 1000) },
            { label: t("recording.movingTime"), value: formats.duration(figures.movingSeconds) },
          ]}
        />
      )}
      {cycledM !== null && <CyclingOffer recording={recording} cycledM={cycledM} />}
      {isEmpty && !measuring && cycledM === null && <Notice message={t("recording.finishing.empty")} />}
      {suggestion && !isEmpty && (
        <Notice
          tone={urgesCut ? "warning" : "info"}
          message={t(`recording.finishing.${suggestion.reason}`, {
            time: formats.moment(suggestion.timeMs, clock.now()),
          })}
        />
      )}
      {!isEmpty && <RejoinNotice recording={recording} />}
      {progress?.completed && <PrintedNameNotice percent={progress.percent} onEdit={onDismiss} />}
      {/* A ride that reads zero would be lost here with one tap, so it goes only by Discard, which asks first. */}
      {!(readsZero && cycledM !== null) && (
        <ActionButton
          large
          kind={urgesCut || cycledM !== null ? "secondary" : "primary"}
          icon="flag-checkered"
          label={t(isEmpty ? "recording.finishing.withoutSaving" : "recording.finishing.save")}
          // The mode is final at Finish, so a quick thumb must not get ahead of the offer.
          disabled={measuring && recording.mode !== "bike"}
          busy={finish.isPending}
          onPress={() => finish.mutate({})}
        />
      )}
      <ButtonRow>
        {!isEmpty && (
          <ActionButton
            kind={urgesCut ? "primary" : "secondary"}
            icon="content-cut"
            label={t("recording.finishing.endEarlier")}
            onPress={endEarlier}
          />
        )}
        <ActionButton
          kind="secondary"
          icon="swap-horizontal"
          label={t("recording.mode.change")}
          onPress={() => onStep("changingMode")}
        />
      </ButtonRow>
      <ButtonRow>
        <ActionButton kind="danger" label={t("recording.finishing.discard")} onPress={() => onStep("discarding")} />
        <ActionButton kind="text" label={t("recording.finishing.notYet")} onPress={onDismiss} />
      </ButtonRow>
    </>
  );
}
