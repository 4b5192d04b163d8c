import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import type { CertificateExport, ExportAction } from "@/hooks/awards/useCertificatePicture";
import { ActionButton } from "../common/action-button";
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

export function ExportActions({ start, running, outcome }: CertificateExport): ReactElement {
  const { t } = useTranslation();
  // Both wait for either: Android rejects a share while another is open.
  const buttonFor = (action: ExportAction): Parameters<typeof ActionButton>[0] => ({
    label: t(`certificate.${action}`),
    busy: running === action,
    disabled: running !== null && running !== action,
    onPress: () => start(action),
    style: styles.button,
  });

  return (
    <>
      {/* Not the snackbar, which would cover the buttons. */}
      {outcome && <Notice {...LOOKS[outcome]} message={t(`certificate.outcomes.${outcome}`)} />}
      <View style={styles.row}>
        <ActionButton {...buttonFor("save")} icon="tray-arrow-down" />
        <ActionButton {...buttonFor("share")} icon="share-variant-outline" kind="secondary" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  button: { flexGrow: 1 },
});
