import { looksLikeCycling, type Mode, MODES } from "@lake-trail/core/tracking";
import { keepPreviousData, type UseMutationResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { showMessage } from "@/atoms/app";
import { liveReadingAtom, type OpenRecording } from "@/atoms/recording";
import { MODE_ICONS } from "@/constants/icons";
import { useFormats } from "@/hooks/common/useDevice";
import { useCommand } from "@/hooks/recording/useCommand";
import { END_OPTIONS_KEY } from "@/hooks/recording/useRecording";
import { useTourName } from "@/hooks/tours/useTours";
import { recorder } from "@/services/recording";
import type { OpenSession } from "@/services/recording/open-session";
import { ActionButton, ButtonRow } from "../common/action-button";
import { Notice } from "../common/notice";

/** A rider stops before looking at the phone, so the question outlasts the speed by this long. */
const LATELY_MS = 15 * 60_000;

const tooFastAtom = atom((get) => get(liveReadingAtom)?.status === "tooFast");

async function hasCycledLately(session?: OpenSession): Promise<boolean> {
  if (!session) return false;
  const track = await session.track();
  return looksLikeCycling(await track.storedFixes(session.pauses, track.newestMs - LATELY_MS), session.row.mode);
}

function useChangeMode({ lakeId }: OpenRecording): UseMutationResult<void, Error, Mode> {
  const { t } = useTranslation();
  const nameOf = useTourName();
  const queryClient = useQueryClient();
  return useCommand(async (mode) => {
    await recorder.changeMode(mode);
    await queryClient.invalidateQueries({ queryKey: END_OPTIONS_KEY });
    showMessage(t("recording.mode.changed", { tour: nameOf({ lakeId, mode }) }));
  });
}

function SwitchToBike({ recording }: { recording: OpenRecording }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeMode(recording);
  return (
    <ActionButton
      icon={MODE_ICONS.bike}
      label={t("recording.mode.toBike")}
      style={styles.wide}
      busy={change.isPending}
      onPress={() => change.mutate("bike")}
    />
  );
}

/** For a walk or a run that is too fast, or lately was. */
export function CyclingQuestion({ recording }: { recording: OpenRecording }): ReactElement | null {
  const { t } = useTranslation();
  const [declined, setDeclined] = useState(false);
  const tooFast = useAtomValue(tooFastAtom);
  // Read again when the speed passes the cap, either way, and on each return to the app: never for each fix.
  const cycledLately = useQuery({
    queryKey: ["cycledLately", tooFast],
    queryFn: () => recorder.withOwnSession(hasCycledLately),
    placeholderData: keepPreviousData,
    enabled: !declined,
    gcTime: 0,
  }).data;
  if (declined || !(tooFast || cycledLately)) return null;
  return (
    <Notice tone="warning" icon="speedometer" title={t("recording.mode.question")} message={t("recording.mode.offer")}>
      <ButtonRow>
        <SwitchToBike recording={recording} />
        <ActionButton kind="text" label={t("recording.mode.no")} onPress={() => setDeclined(true)} />
      </ButtonRow>
    </Notice>
  );
}

export function CyclingOffer({ recording, cycledM }: { recording: OpenRecording; cycledM: number }): ReactElement {
  const { t } = useTranslation();
  const distance = useFormats().km(cycledM / 1000);
  return (
    <Notice
      tone="warning"
      icon="speedometer"
      title={t("recording.mode.questionAtFinish")}
      message={t("recording.mode.offerAtFinish", { distance })}
    >
      <SwitchToBike recording={recording} />
    </Notice>
  );
}

/** Any other mode: for a run begun as a walk, a walk begun as a ride, or a switch made by mistake. */
export function OtherModes({ recording, onDone }: { recording: OpenRecording; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeMode(recording);
  const [others] = useState(MODES.filter((mode) => mode !== recording.mode));
  return (
    <>
      <Text variant="bodyLarge">{t("recording.changingMode.message")}</Text>
      {others.map((mode) => (
        <ActionButton
          key={mode}
          kind="secondary"
          icon={MODE_ICONS[mode]}
          label={t(`common.modes.${mode}`)}
          busy={change.isPending && change.variables === mode}
          disabled={change.isPending}
          onPress={() => change.mutate(mode, { onSuccess: onDone })}
        />
      ))}
      <ActionButton kind="text" label={t("common.cancel")} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 3 },
});
