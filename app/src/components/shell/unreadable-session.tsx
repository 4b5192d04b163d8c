import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE } from "@/constants/layout";
import type { BareSession } from "@/data/sessions";
import { useStoredOptions } from "@/hooks/common/useStoredQuery";
import { useCommand } from "@/hooks/recording/useCommand";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { useTourName } from "@/hooks/tours/useTours";
import { discardUnreadableSession, findUnreadableSession, unreadableSessionGpx } from "@/services/unreadable-session";
import { ActionButton } from "../common/action-button";
import { Confirmation } from "../common/confirm-sheet";
import { Sheet } from "../common/sheet";
import { useGpxShare } from "../sessions/gpx-export";

/** Stands in the recording bar's place for an open session that cannot be read, and offers to export or discard it. */
export function UnreadableSession(): ReactNode {
  const query = useQuery({
    ...useStoredOptions(["unreadableSession"]),
    queryFn: findUnreadableSession,
    refetchOnWindowFocus: "always",
  });
  // A passing fault ends with the recorder showing the session after all.
  return !useOpenRecording() && query.data && <Offer key={query.data.key} session={query.data} />;
}

function Offer({ session }: { session: BareSession }): ReactNode {
  const { t } = useTranslation();
  const name = useTourName()(session);
  const [step, setStep] = useState<"closed" | "offer" | "discard">("offer");
  const discard = useCommand(discardUnreadableSession);
  const share = useGpxShare(async () => ({
    name: `${session.lakeId}-${session.mode}`,
    gpx: await unreadableSessionGpx(session, name),
  }));
  const title = t("common.unreadable.title");
  const close = (): void => setStep("closed");
  return (
    <>
      <ActionButton
        kind="danger"
        icon="alert-circle-outline"
        label={title}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        onPress={() => setStep("offer")}
      />
      <Sheet
        visible={step !== "closed"}
        title={step === "discard" ? t("recording.discarding.title") : title}
        busy={discard.isPending}
        onDismiss={close}
      >
        {step === "discard" ? (
          <Confirmation
            destructive
            message={t("recording.discarding.message")}
            confirmLabel={t("recording.discarding.confirm")}
            busy={discard.isPending}
            onConfirm={() => discard.mutate(session)}
            onDismiss={() => setStep("offer")}
          />
        ) : (
          <>
            <Text variant="bodyLarge">{t("common.unreadable.message", { name })}</Text>
            <ActionButton
              icon="export-variant"
              label={t("sessions.export")}
              busy={share.isPending}
              onPress={() => share.mutate()}
            />
            <ActionButton kind="danger" label={t("recording.finishing.discard")} onPress={() => setStep("discard")} />
            <ActionButton kind="text" label={t("common.close")} onPress={close} />
          </>
        )}
      </Sheet>
    </>
  );
}
