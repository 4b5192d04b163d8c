import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteAccountButton } from "@/components/account/delete-account-button";
import { SignOutButton } from "@/components/account/sign-out-button";
import { SyncCard } from "@/components/account/sync-card";
import { LinkRow } from "@/components/common/link-row";
import { Page } from "@/components/common/page";
import { Muted, SectionTitle } from "@/components/common/typography";
import { CreditsSheet } from "@/components/places/credits-sheet";
import { AlertsBlockedWarning, AlertsSwitch } from "@/components/recording/alert-settings";
import { AppearanceCard } from "@/components/settings/appearance-card";
import { ShareLogRow } from "@/components/shell/failures";
import type { ScreenProps } from "@/constants/routes";
import { useProfile } from "@/hooks/account/useAccount";
import { useLakes } from "@/hooks/map/useLakes";
import { openPrivacyNotice } from "@/services/links";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const lakes = Object.values(useLakes());
  const [creditsShown, setCreditsShown] = useState(false);
  return (
    <Page>
      <LinkRow
        icon="account-edit-outline"
        title={t("profile.title")}
        detail={profile?.displayName ?? undefined}
        onPress={() => navigation.navigate("EditProfile")}
      />
      <LinkRow
        icon="help-circle-outline"
        title={t("settings.help.title")}
        onPress={() => navigation.navigate("Help")}
      />
      <AlertsSwitch />
      <AlertsBlockedWarning />
      <AppearanceCard />
      <LinkRow icon="ruler" title={t("account.settings.units")} detail={t("account.settings.metric")} />
      <LinkRow icon="shield-lock-outline" title={t("account.settings.privacy")} onPress={openPrivacyNotice} />
      <LinkRow icon="map-outline" title={t("map.credits.title")} onPress={() => setCreditsShown(true)} />
      {creditsShown && <CreditsSheet lakes={lakes} onDismiss={() => setCreditsShown(false)} />}
      <ShareLogRow />

      <SectionTitle>{t("account.sync.title")}</SectionTitle>
      <SyncCard />

      <SectionTitle>{t("account.settings.account")}</SectionTitle>
      <Muted>{profile?.email}</Muted>
      <SignOutButton kind="secondary" />
      <DeleteAccountButton />
    </Page>
  );
}
