import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Switch, Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLargeText } from "@/hooks/common/useDevice";
import { useAlertSetting, useSwitchAlerts } from "@/hooks/recording/useAlerts";
import { openSystemSettings } from "@/services/system-settings";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Notice } from "../common/notice";
import { Muted } from "../common/typography";

export function AlertsSwitch(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  const on = useAlertSetting() !== "off";
  const { mutate } = useSwitchAlerts();
  return (
    <Card style={styles.row}>
      <Pressable accessible={false} tabIndex={-1} style={[styles.row, styles.grow]} onPress={() => mutate(!on)}>
        {!largeText && <Icon name="bell-outline" color={colors.primary} />}
        <View style={styles.grow}>
          <Text variant="titleSmall">{t("alerts.title")}</Text>
          <Muted>{t("alerts.detail")}</Muted>
        </View>
      </Pressable>
      <Switch aria-label={t("alerts.title")} value={on} onValueChange={(value) => mutate(value)} />
    </Card>
  );
}

/** Shows while the user wants alerts and the phone will not show them. */
export function AlertsBlockedWarning(): ReactElement | null {
  const { t } = useTranslation();
  if (useAlertSetting() !== "blocked") return null;
  return (
    <Notice tone="warning" icon="bell-off-outline" message={t("alerts.blocked")}>
      <ActionButton kind="text" label={t("alerts.allow")} onPress={openSystemSettings} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  grow: { flex: 1 },
});
