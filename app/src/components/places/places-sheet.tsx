import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import { type Lake, type Place, routeOf, snapToRoute, turnOffFor, vertexAt } from "@lake-trail/core/lakes";
import { metresAlongRoute, nearestTown } from "@lake-trail/core/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { openInMapsApp } from "@/services/links";
import { ActionButton } from "../common/action-button";
import { Icon } from "../common/icon";
import { Sheet } from "../common/sheet";
import { Tag } from "../common/tag";
import { Muted } from "../common/typography";

interface Props {
  lake: Lake;
  /** More than one where their pins lie too close to tell apart. */
  places: Place[];
  /** The user's position, if it is known. */
  from?: LatLon | null;
  onDismiss: () => void;
}

export function PlacesSheet({ lake, places, from, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const alone = places.length === 1;

  // From the route, a place across the water is as far as the shorter way round, and then the way off the route.
  const howFar = (start: LatLon, place: Place): string => {
    const route = routeOf(lake);
    const snap = snapToRoute(route, start);
    const turnOff = vertexAt(route, turnOffFor(route, place));
    const metres = snap
      ? metresAlongRoute(route, { index: snap.index, direction: null }, turnOff) + metresBetween(turnOff, place)
      : metresBetween(start, place);
    return t(snap ? "map.away.route" : "map.away.straight", { distance: formats.roughDistance(metres) });
  };

  return (
    <Sheet visible title={alone ? places[0].name : t("map.cluster", { total: places.length })} onDismiss={onDismiss}>
      {places.map((place) => (
        <View key={place.id} style={styles.place}>
          {!alone && <Text variant="titleMedium">{place.name}</Text>}
          <Tag label={t(`map.categories.${place.category}`)} />
          <Fact
            icon="map-marker-outline"
            text={place.address ?? t("map.nearTown", { town: nearestTown(lake, place) })}
          />
          {from && <Fact icon="map-marker-distance" text={howFar(from, place)} />}
          {place.position !== "exact" && <Muted>{t(`map.inexact.${place.position}`)}</Muted>}
          <ActionButton
            kind={alone ? "primary" : "text"}
            icon="open-in-new"
            label={t("map.openInMaps")}
            onPress={() => openInMapsApp(place, place.name)}
          />
        </View>
      ))}
      <ActionButton kind="secondary" label={t("common.close")} onPress={onDismiss} />
    </Sheet>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <Text variant="bodyLarge" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { gap: SPACE.md },
  fact: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  words: { flex: 1 },
});
