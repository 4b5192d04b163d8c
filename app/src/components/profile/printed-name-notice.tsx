import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/hooks/account/useAccount";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";

/** The last quarter of a tour, after its fourth medal. */
const SHOWN_FROM_PERCENT = 75;

/** A certificate's name is frozen at issue, so a tour that nears its end offers to correct it. */
export function PrintedNameNotice({ percent }: { percent: number }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: profile } = useProfile();
  if (percent < SHOWN_FROM_PERCENT || profile === undefined) return null;

  const name = profile?.certificateName ?? profile?.displayName;
  return (
    <Notice
      icon="certificate-outline"
      title={name ? t("profile.printed.title") : undefined}
      message={name ?? t("profile.printed.missing")}
    >
      <ActionButton kind="text" label={t("profile.printed.edit")} onPress={() => navigate("EditProfile")} />
    </Notice>
  );
}
