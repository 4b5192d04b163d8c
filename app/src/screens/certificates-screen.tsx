import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CertificateRow } from "@/components/certificate/certificate-row";
import { BlankState } from "@/components/common/blank-state";
import { Loaded } from "@/components/common/loaded";
import { Page } from "@/components/common/page";
import type { ScreenProps } from "@/constants/routes";
import { useCertificates } from "@/hooks/certificate/useCertificates";

export function CertificatesScreen({ navigation }: ScreenProps<"Certificates">): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Loaded query={useCertificates()}>
        {(certificates) =>
          certificates.length > 0 ? (
            certificates.map((certificate) => (
              <CertificateRow
                key={certificate.tourId}
                certificate={certificate}
                onPress={() => navigation.navigate("Certificate", { tourId: certificate.tourId })}
              />
            ))
          ) : (
            <BlankState
              icon="certificate-outline"
              title={t("certificate.empty.title")}
              message={t("certificate.empty.message")}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
