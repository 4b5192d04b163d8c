import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { SignOutButton } from "@/components/account/sign-out-button";
import { Loaded } from "@/components/common/loaded";
import { Page } from "@/components/common/page";
import { ProfileForm } from "@/components/profile/profile-form";
import { useProfile } from "@/hooks/profile/useProfile";

/** Saving a name is what moves the navigator on to Home. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Text variant="bodyLarge">{t("account.setup.intro")}</Text>
      <Loaded query={useProfile()}>{(profile) => <ProfileForm profile={profile} />}</Loaded>
      <SignOutButton kind="text" />
    </Page>
  );
}
