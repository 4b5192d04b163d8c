import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CertificatePage } from "@/components/certificate/certificate-page";
import { CertificateViewer } from "@/components/certificate/certificate-viewer";
import { ActionButton } from "@/components/common/action-button";
import { Notice } from "@/components/common/notice";
import { QueryView } from "@/components/common/query-view";
import type { Printable } from "@/constants/certificate";
import type { ScreenProps } from "@/constants/routes";
import { useCertificateFonts } from "@/hooks/awards/useCertificatePicture";

function Picture({ certificate, companion }: { certificate: Printable; companion?: string }): ReactElement {
  const copy = useMemo(() => ({ ...certificate, companion }), [certificate, companion]);
  return <QueryView query={useCertificateFonts()}>{() => <CertificateViewer certificate={copy} />}</QueryView>;
}

export function CertificateScreen({ route, navigation }: ScreenProps<"Certificate">): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  return (
    <CertificatePage tourId={tourId}>
      {(certificate) => (
        <>
          {certificate.nameUnsynced && <Notice icon="timer-sand" message={t("certificate.name.waiting")} />}
          <Picture certificate={certificate} />
          <View style={styles.row}>
            <ActionButton
              kind="text"
              icon="pencil-outline"
              style={styles.button}
              label={t("certificate.name.title")}
              onPress={() => navigation.navigate("CorrectName", { tourId })}
            />
            <ActionButton
              kind="text"
              icon="account-multiple-outline"
              style={styles.button}
              label={t("certificate.companions.title")}
              onPress={() => navigation.navigate("Companions", { tourId })}
            />
          </View>
        </>
      )}
    </CertificatePage>
  );
}

export function CompanionCopyScreen({ route }: ScreenProps<"CompanionCopy">): ReactElement {
  const { tourId, companion } = route.params;
  return (
    <CertificatePage tourId={tourId}>
      {(certificate) => <Picture certificate={certificate} companion={companion} />}
    </CertificatePage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
