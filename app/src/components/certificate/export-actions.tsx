import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import type { CertificateExport, ExportAction } from "@/hooks/certificate/useCertificateExport";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";

export function ExportActions({ start, running, problem }: CertificateExport): ReactElement {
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
      {problem && <Notice tone={problem === "refused" ? "warning" : "error"} message={t(`certificate.${problem}`)} />}
      <View style={styles.row}>
        <ActionButton {...buttonFor("save")} icon="tray-arrow-down" />
        <ActionButton {...buttonFor("share")} icon="share-variant-outline" kind="secondary" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
