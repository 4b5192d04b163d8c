import type { Lake } from "@lake-trail/core/lakes";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useLocationAccess } from "@/hooks/recording/useLocationAccess";
import { askForeground } from "@/services/location/permissions";
import { openSystemSettings } from "@/services/system-settings";
import { ConfirmSheet } from "../common/confirm-sheet";
import { MapButton } from "../map/map-controls";
import { CreditsSheet } from "./credits-sheet";

/** The data's credits and, until the position can be shown, a way to allow it. */
export function MapActions({ lake }: { lake: Lake }): ReactElement {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const [sheet, setSheet] = useState<"credits" | "location" | null>(null);
  const close = (): void => setSheet(null);
  const obstacle = access.data?.obstacle;
  const canAsk = obstacle === "undecided";

  const allow = (): void => {
    close();
    if (canAsk) void askForeground().finally(access.refetch);
    else openSystemSettings();
  };

  return (
    <View style={styles.row}>
      {obstacle && obstacle !== "approximate" && (
        <MapButton icon="crosshairs-question" label={t("map.showMe")} onPress={() => setSheet("location")} />
      )}
      <MapButton icon="information-outline" label={t("map.credits.title")} onPress={() => setSheet("credits")} />
      {sheet === "credits" && <CreditsSheet lakes={[lake]} onDismiss={close} />}
      <ConfirmSheet
        visible={sheet === "location"}
        title={t("map.showMe")}
        message={t("map.noPosition")}
        confirmLabel={t(canAsk ? "map.allow" : "common.settings")}
        onConfirm={allow}
        onDismiss={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", top: SPACE.sm, right: SPACE.sm, flexDirection: "row", gap: SPACE.xs },
});
