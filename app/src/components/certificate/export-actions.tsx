import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { showMessage } from "@/atoms/app";
import { CORNER } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { CertificateExport, ExportAction } from "@/hooks/awards/useCertificatePicture";
import { shareLink } from "@/services/share-file";
import { ActionButton, ButtonRow } from "../common/action-button";
import { IconButton } from "../common/icon";
import { Notice } from "../common/notice";

const SAVED = { icon: "check-circle-outline" } as const;
const FAILED = { tone: "error" } as const;
const LOOKS = {
  gallery: SAVED,
  download: SAVED,
  refused: { tone: "warning" },
  saveFailed: FAILED,
  shareFailed: FAILED,
} as const;

interface Props extends CertificateExport {
  /** To the public page. A pending certificate and a companion's copy have none. */
  link: string | null;
}

export function ExportActions({ start, running, outcome, link }: Props): ReactElement {
  const { t } = useTranslation();
  // Both wait for either: Android rejects a share while another is open.
  const buttonFor = (action: ExportAction): Parameters<typeof ActionButton>[0] => ({
    label: t(`certificate.${action}`),
    busy: running === action,
    disabled: running !== null && running !== action,
    onPress: () => start(action),
  });

  return (
    <>
      {/* Not the snackbar, which would cover the buttons. */}
      {outcome && <Notice {...LOOKS[outcome]} message={t(`certificate.outcomes.${outcome}`)} />}
      <ButtonRow>
        <ActionButton {...buttonFor("save")} icon="tray-arrow-down" />
        <ActionButton {...buttonFor("share")} icon="share-variant-outline" kind="secondary" />
        {link && <LinkButton link={link} />}
      </ButtonRow>
    </>
  );
}

function LinkButton({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const share = useMutation({
    mutationFn: () => shareLink(link),
    onSuccess: (wentTo) => wentTo === "clipboard" && showMessage(t("certificate.link.copied")),
    onError: () => showMessage(t("certificate.link.failed")),
  });
  return (
    <IconButton
      icon="link-variant"
      label={t("certificate.link.share")}
      color={colors.onPrimaryContainer}
      style={[styles.link, { backgroundColor: colors.primaryContainer }]}
      onPress={() => share.isPending || share.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: CORNER },
});
