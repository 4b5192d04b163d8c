import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { PermissionFlow } from "@/hooks/recording/usePermissionFlow";
import { openPrivacyNotice } from "@/services/links";
import { openSystemSettings } from "@/services/system-settings";
import { ActionButton } from "../common/action-button";
import { Icon } from "../common/icon";
import { Sheet } from "../common/sheet";

const DISCLOSED = [
  { point: "what", icon: "map-marker-path" },
  { point: "background", icon: "cellphone-lock" },
  { point: "sharing", icon: "shield-account-outline" },
] as const;

/** The sheets of a `PermissionFlow`. */
export function LocationQuestions({ flow }: { flow: PermissionFlow }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  return (
    <>
      <Sheet visible={flow.question === "disclosure"} title={t("location.disclosure.title")} onDismiss={flow.decline}>
        {DISCLOSED.map(({ point, icon }) => (
          <View key={point} style={styles.point}>
            <Icon name={icon} color={colors.primary} />
            <Text variant="bodyMedium" style={styles.words}>
              {t(`location.disclosure.${point}`)}
            </Text>
          </View>
        ))}
        <View style={styles.buttons}>
          <ActionButton
            kind="text"
            icon="open-in-new"
            label={t("account.settings.privacy")}
            onPress={openPrivacyNotice}
          />
          <ActionButton label={t("location.disclosure.accept")} onPress={flow.agree} />
          <ActionButton kind="text" label={t("location.disclosure.decline")} onPress={flow.decline} />
        </View>
      </Sheet>
      <Sheet visible={flow.question === "notAlways"} title={t("location.notAlways.title")} onDismiss={flow.decline}>
        <Text variant="bodyLarge">{t("location.notAlways.message")}</Text>
        <ActionButton label={t("location.notAlways.anyway")} onPress={flow.agree} />
        <ActionButton kind="secondary" label={t("common.settings")} onPress={openSystemSettings} />
        <ActionButton kind="text" label={t("common.cancel")} onPress={flow.decline} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: SPACE.md },
  words: { flex: 1 },
  buttons: { gap: SPACE.xs },
});
