import { BUNDLED_LAKES, type Lake, SHORES } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ActionButton } from "../common/action-button";
import { Sheet } from "../common/sheet";
import { Muted } from "../common/typography";

export function CreditsSheet({ lakes, onDismiss }: { lakes: Lake[]; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const shores = [...new Set(lakes.flatMap(({ id }) => SHORES[id]?.credit ?? []))].join("; ");
  // The others are names, or an operator's own words.
  const translated = (credit: string): string =>
    credit.replace(BUNDLED_LAKES.balaton.credits.places, t("map.credits.bundledPlaces"));
  return (
    <Sheet visible title={t("map.credits.title")} onDismiss={onDismiss}>
      {(["route", "towns", "places"] as const).map((part) => (
        <Text key={part} variant="bodyLarge">
          {t(`map.credits.${part}`, {
            source: [...new Set(lakes.flatMap((lake) => translated(lake.credits[part]).split("; ")))].join("; "),
          })}
        </Text>
      ))}
      <Text variant="bodyLarge">{shores ? t("map.credits.shore", { source: shores }) : t("map.credits.noShore")}</Text>
      <Muted>{t("map.credits.note")}</Muted>
      <ActionButton kind="secondary" label={t("common.close")} onPress={onDismiss} />
    </Sheet>
  );
}
