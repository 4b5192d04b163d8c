import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { printedNameOf } from "@/data/accounts";
import { useProfile } from "@/hooks/account/useAccount";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";

/** The last quarter of a tour, after its fourth medal. */
const SHOWN_FROM_PERCENT = 75;

interface Props {
  percent: number;
  /** Closes a sheet that would cover the form. */
  onEdit?: () => void;
}

/** A confirmed certificate has few corrections, so a tour that nears its end shows the name. */
export function PrintedNameNotice({ percent, onEdit }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: profile } = useProfile();
  // After a lapsed sign-in there is no profile, nor a screen to edit it on.
  if (percent < SHOWN_FROM_PERCENT || !profile) return null;

  const edit = (): void => {
    onEdit?.();
    navigate("EditProfile");
  };
  return (
    <Notice icon="certificate-outline" title={t("profile.printed.title")} message={printedNameOf(profile)}>
      <ActionButton kind="text" label={t("profile.printed.edit")} onPress={edit} />
    </Notice>
  );
}
