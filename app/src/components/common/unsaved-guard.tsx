import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "./action-button";
import { Confirmation } from "./confirm-sheet";
import { Sheet } from "./sheet";

interface Props {
  unsaved: boolean;
  saving: boolean;
  /** The last save got no reply, so it may have worked. */
  unanswered?: boolean;
}

/**
 * Asks before a form with unsaved input is left. A save cannot be called back, so while one runs the form can be neither
 * left nor changed. It stands after the form's fields, which it covers then.
 */
export function UnsavedGuard({ unsaved, saving, unanswered }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<{ action: NavigationAction; saving: boolean } | null>(null);
  const stay = (): void => setLeaving(null);
  usePreventRemove(unsaved || saving, ({ data }) => setLeaving({ action: data.action, saving }));
  // The sheet must not hide how the save ended.
  if (leaving && leaving.saving !== saving) stay();
  useEffect(() => {
    if (saving) Keyboard.dismiss();
  }, [saving]);

  return (
    <>
      {saving && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      <Sheet
        visible={leaving !== null}
        title={t(saving ? "common.saving.title" : `common.unsaved.${unanswered ? "unansweredTitle" : "title"}`)}
        onDismiss={stay}
      >
        {saving ? (
          <>
            <Text variant="bodyLarge">{t("common.saving.message")}</Text>
            <ActionButton kind="text" label={t("common.close")} onPress={stay} />
          </>
        ) : (
          <Confirmation
            destructive
            message={t(`common.unsaved.${unanswered ? "unanswered" : "message"}`)}
            confirmLabel={t("common.unsaved.leave")}
            cancelLabel={t("common.unsaved.stay")}
            onConfirm={() => leaving && navigation.dispatch(leaving.action)}
            onDismiss={stay}
          />
        )}
      </Sheet>
    </>
  );
}
