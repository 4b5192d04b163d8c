import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CertificateViewer } from "@/components/certificate/certificate-viewer";
import { BlankState } from "@/components/common/blank-state";
import { Loaded } from "@/components/common/loaded";
import { Page } from "@/components/common/page";
import type { ScreenProps } from "@/constants/routes";
import { useCertificateFonts } from "@/hooks/certificate/useCertificateFonts";
import { useCertificate } from "@/hooks/certificate/useCertificates";

export function CertificateScreen({ route }: ScreenProps<"Certificate">): ReactElement {
  const { t } = useTranslation();
  const fonts = useCertificateFonts();
  return (
    <Page>
      <Loaded query={useCertificate(route.params.tourId)}>
        {(certificate) =>
          certificate ? (
            <Loaded query={fonts}>{() => <CertificateViewer certificate={certificate} />}</Loaded>
          ) : (
            <BlankState
              icon="certificate-outline"
              title={t("certificate.missing.title")}
              message={t("certificate.missing.message")}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
