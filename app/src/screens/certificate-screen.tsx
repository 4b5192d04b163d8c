import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CertificateViewer } from "@/components/certificate/certificate-viewer";
import { EmptyState } from "@/components/common/empty-state";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import type { ScreenProps } from "@/constants/routes";
import { useCertificate } from "@/hooks/awards/useAwards";
import { useCertificateFonts } from "@/hooks/awards/useCertificatePicture";

export function CertificateScreen({ route }: ScreenProps<"Certificate">): ReactElement {
  const { t } = useTranslation();
  const fonts = useCertificateFonts();
  return (
    <Page>
      <QueryView query={useCertificate(route.params.tourId)}>
        {(certificate) =>
          certificate ? (
            <QueryView query={fonts}>{() => <CertificateViewer certificate={certificate} />}</QueryView>
          ) : (
            <EmptyState
              icon="certificate-outline"
              title={t("certificate.missing.title")}
              message={t("certificate.missing.message")}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
