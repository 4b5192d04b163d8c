import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./confirm-sheet";

/** Asks before a form with unsaved input is left. */
export function UnsavedGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmSheet
      destructive
      visible={leaving !== null}
      title={t("common.unsaved.title")}
      message={t("common.unsaved.message")}
      confirmLabel={t("common.unsaved.leave")}
      cancelLabel={t("common.unsaved.stay")}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onDismiss={() => setLeaving(null)}
    />
  );
}
