import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showMessage } from "@/atoms/message";
import { Loaded } from "@/components/common/loaded";
import { Page } from "@/components/common/page";
import { ProfileForm } from "@/components/profile/profile-form";
import type { ScreenProps } from "@/constants/routes";
import { useProfile } from "@/hooks/profile/useProfile";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const { t } = useTranslation();
  const leave = (): void => {
    showMessage(t("profile.saved"));
    navigation.goBack();
  };
  return (
    <Page>
      <Loaded query={useProfile()}>{(profile) => <ProfileForm profile={profile} onSaved={leave} />}</Loaded>
    </Page>
  );
}
