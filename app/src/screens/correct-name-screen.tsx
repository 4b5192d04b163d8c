import { MAX_NAME_CORRECTIONS } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showMessage } from "@/atoms/app";
import { CertificatePage } from "@/components/certificate/certificate-page";
import { NameForm } from "@/components/certificate/name-form";
import { EmptyState } from "@/components/common/empty-state";
import { Notice } from "@/components/common/notice";
import type { ScreenProps } from "@/constants/routes";
import { useProfile } from "@/hooks/account/useAccount";
import { correctName } from "@/services/certificate/names";

export function CorrectNameScreen({ route, navigation }: ScreenProps<"CorrectName">): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  // Someone who has put the profile right first need not type the name again.
  const profileName = useProfile().data?.certificateName;
  const most = MAX_NAME_CORRECTIONS;
  const leave = (): void => {
    showMessage(t("certificate.name.saved"));
    navigation.goBack();
  };
  return (
    <CertificatePage tourId={tourId}>
      {({ facts, serial, correctionsLeft: left }) =>
        left > 0 ? (
          <>
            <Notice message={serial ? t("certificate.name.left", { left, most }) : t("certificate.name.free")} />
            <NameForm
              initialName={profileName ?? facts.name}
              label={t("certificate.name.label")}
              hint={t("certificate.name.hint")}
              submitLabel={t("common.save")}
              save={(name) => correctName(tourId, name)}
              onSaved={leave}
            />
          </>
        ) : (
          <EmptyState
            icon="certificate-outline"
            title={t("certificate.name.usedUp")}
            message={t("certificate.name.usedUpMessage", { most })}
          />
        )
      }
    </CertificatePage>
  );
}
