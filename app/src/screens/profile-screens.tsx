import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { showMessage } from "@/atoms/app";
import { SignOutButton } from "@/components/account/sign-out-button";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { ProfileForm } from "@/components/profile/profile-form";
import type { ScreenProps } from "@/constants/routes";
import { useProfile } from "@/hooks/account/useAccount";

/** Saving a name is what moves the navigator on to Home. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Text variant="bodyLarge">{t("account.setup.intro")}</Text>
      <QueryView query={useProfile()}>{(profile) => <ProfileForm profile={profile} />}</QueryView>
      <SignOutButton kind="text" />
    </Page>
  );
}

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const { t } = useTranslation();
  const leave = (): void => {
    showMessage(t("profile.saved"));
    navigation.goBack();
  };
  return (
    <Page>
      <QueryView query={useProfile()}>{(profile) => <ProfileForm profile={profile} onSaved={leave} />}</QueryView>
    </Page>
  );
}
