import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Text } from "react-native-paper";
import { openSystemSettings } from "@/services/system-settings";
import { ActionButton } from "../common/action-button";
import { Sheet } from "../common/sheet";

export function BatteryHelp(): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const hide = (): void => setShown(false);
  const platform = Platform.OS === "android" || Platform.OS === "ios" ? Platform.OS : "browser";
  return (
    <>
      <ActionButton
        kind="text"
        icon="battery-alert-variant-outline"
        label={t("recording.battery.action")}
        onPress={() => setShown(true)}
      />
      <Sheet visible={shown} title={t("recording.battery.title")} onDismiss={hide}>
        <Text variant="bodyLarge">{t(`recording.battery.${platform}`)}</Text>
        {platform !== "browser" && <ActionButton label={t("common.settings")} onPress={openSystemSettings} />}
        <ActionButton kind="text" label={t("common.close")} onPress={hide} />
      </Sheet>
    </>
  );
}
