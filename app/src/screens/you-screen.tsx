import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/common/link-row";
import { Page } from "@/components/common/page";
import { ProfileHeading } from "@/components/profile/profile-heading";
import { useSocialBadges } from "@/hooks/social/useSocialLists";

export function YouScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const badges = useSocialBadges();
  return (
    <Page>
      <ProfileHeading />
      <LinkRow
        icon="certificate-outline"
        title={t("common.you.certificates")}
        onPress={() => navigate("Certificates")}
      />
      <LinkRow icon="history" title={t("common.you.sessions")} onPress={() => navigate("Sessions")} />
      <LinkRow icon="ice-cream" title={t("common.you.coupons")} onPress={() => navigate("Coupons")} />
      <LinkRow
        icon="account-multiple-outline"
        title={t("common.you.friends")}
        badge={badges.friends}
        onPress={() => navigate("Friends")}
      />
      <LinkRow
        icon="calendar-month-outline"
        title={t("common.you.calendar")}
        badge={badges.calendar}
        onPress={() => navigate("Calendar")}
      />
      <LinkRow icon="cog-outline" title={t("common.settings")} onPress={() => navigate("Settings")} />
    </Page>
  );
}
