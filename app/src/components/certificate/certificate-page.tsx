import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ShownCertificate } from "@/data/certificates";
import { useCertificate } from "@/hooks/awards/useAwards";
import { EmptyState } from "../common/empty-state";
import { Page } from "../common/page";
import { QueryView } from "../common/query-view";

interface Props {
  tourId: string;
  children: (certificate: ShownCertificate) => ReactNode;
}

/** A page about one certificate, which says so if sync has taken that away. */
export function CertificatePage({ tourId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const missing = (
    <EmptyState
      icon="certificate-outline"
      title={t("certificate.missing.title")}
      message={t("certificate.missing.message")}
    />
  );
  return (
    <Page>
      <QueryView query={useCertificate(tourId)}>
        {(certificate) => (certificate ? children(certificate) : missing)}
      </QueryView>
    </Page>
  );
}
