import type { Place } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { ActionButton } from "../common/action-button";
import { Sheet } from "../common/sheet";
import { Tag } from "../common/tag";
import { Muted } from "../common/typography";

interface Props {
  /** More than one where their pins lie too close to tell apart. */
  places: Place[];
  onDismiss: () => void;
}

export function PlacesSheet({ places, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const alone = places.length === 1;
  return (
    <Sheet visible title={alone ? places[0].name : t("map.cluster", { total: places.length })} onDismiss={onDismiss}>
      {places.map(({ id, name, category, address, position }) => (
        <View key={id} style={styles.place}>
          {!alone && <Text variant="titleMedium">{name}</Text>}
          <Tag label={t(`map.categories.${category}`)} />
          {address ? <Text variant="bodyLarge">{address}</Text> : <Muted>{t("map.noAddress")}</Muted>}
          {position !== "exact" && <Muted>{t(`map.inexact.${position}`)}</Muted>}
        </View>
      ))}
      <ActionButton kind="secondary" label={t("common.close")} onPress={onDismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
