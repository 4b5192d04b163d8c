import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { useCommand, useDiscard, useFinish } from "@/hooks/recording/useCommand";
import { useEndOptions, useLiveReading } from "@/hooks/recording/useRecording";
import { recorder } from "@/services/recording";
import { ActionButton } from "../common/action-button";
import { Confirmation } from "../common/confirm-sheet";
import { Figures } from "../common/figures";
import { Notice } from "../common/notice";
import { Sheet } from "../common/sheet";

interface Props {
  sessionKey: number;
  onDismiss: () => void;
}

/** Recording goes on beneath it, so a press in a pocket costs nothing. */
export function FinishSheet({ sessionKey, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<"finishing" | "discarding">("finishing");
  const discard = useDiscard();
  // One sheet for both steps: iOS cannot present a modal while it is dismissing another.
  return (
    <Sheet visible title={t(`recording.${step}.title`)} onDismiss={onDismiss}>
      {step === "finishing" ? (
        <WaysToFinish sessionKey={sessionKey} onDismiss={onDismiss} onDiscard={() => setStep("discarding")} />
      ) : (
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

function WaysToFinish({ sessionKey, onDismiss, onDiscard }: Props & { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const reading = useLiveReading();
  const options = useEndOptions().data;
  const suggestion = options?.suggestion;
  const urgesCut = suggestion && suggestion.reason !== "leftOut";
  // The readout holds its highest value, which may include the first minutes of a drive.
  const figures = options?.totalsWithoutDrives ?? reading;
  const finish = useFinish(sessionKey);
  const endEarlier = useCommand(async () => {
    onDismiss();
    await recorder.pause();
    navigate("EndEarlier");
  });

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
      {suggestion && (
        <Notice
          tone={urgesCut ? "warning" : "info"}
          message={t(`recording.finishing.${suggestion.reason}`, { time: formats.time(suggestion.timeMs) })}
        />
      )}
      <ActionButton
        large
        kind={urgesCut ? "secondary" : "primary"}
        icon="flag-checkered"
        label={t("recording.finishing.save")}
        busy={finish.isPending}
        onPress={() => finish.mutate({})}
      />
      <ActionButton
        kind={urgesCut ? "primary" : "secondary"}
        icon="content-cut"
        label={t("recording.finishing.endEarlier")}
        disabled={finish.isPending}
        onPress={() => endEarlier.mutate()}
      />
      <View style={styles.row}>
        <ActionButton
          kind="danger"
          style={styles.half}
          label={t("recording.finishing.discard")}
          disabled={finish.isPending}
          onPress={onDiscard}
        />
        <ActionButton kind="text" style={styles.half} label={t("recording.finishing.notYet")} onPress={onDismiss} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  half: { flexGrow: 1 },
});
