import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import { type Lake, type Place, routeOf, snapToRoute } from "@lake-trail/core/lakes";
import { type Direction, inOrderAhead, townOfPlace } from "@lake-trail/core/progress";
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

/** A place that lies nearer than this to the route is on the way. */
export const DETOUR_M = 300;

interface Viewpoint {
  lake: Lake;
  /** The user's position, if it is known. */
  from?: LatLon | null;
  /** Which way round they are going, if they are under way. */
  direction?: Direction | null;
}

interface Props extends Viewpoint {
  /** More than one where their pins lie too close to tell apart. */
  places: Place[];
  onDismiss: () => void;
}

export function PlacesSheet({ places, onDismiss, ...viewpoint }: Props): ReactElement {
  const { t } = useTranslation();
  const alone = places.length === 1;
  return (
    <Sheet visible title={alone ? places[0].name : t("map.cluster", { total: places.length })} onDismiss={onDismiss}>
      {places.map((place) => (
        <PlaceFacts key={place.id} {...viewpoint} place={place} oneOfMany={!alone} />
      ))}
      <ActionButton kind="secondary" label={t("common.close")} onPress={onDismiss} />
    </Sheet>
  );
}

export function PlaceFacts(props: Viewpoint & { place: Place; oneOfMany?: boolean }): ReactElement {
  const { lake, place, from, oneOfMany } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.place}>
      {oneOfMany && <Text variant="titleMedium">{place.name}</Text>}
      <Tag label={t(`map.categories.${place.category}`)} />
      <Fact icon="map-marker-outline" text={place.address ?? t("map.nearTown", { town: townOfPlace(lake, place) })} />
      {from && <HowFar {...props} from={from} />}
      {place.position !== "exact" && <Muted>{t(`map.inexact.${place.position}`)}</Muted>}
      <ActionButton
        kind={oneOfMany ? "text" : "primary"}
        icon="open-in-new"
        label={t("map.openInMaps")}
        onPress={() => openInMapsApp(place, place.name)}
      />
    </View>
  );
}

/** From the route it is the shorter way round, since a straight line may cross the water. */
function HowFar({ lake, place, from, direction = null }: Viewpoint & { place: Place; from: LatLon }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const of = (metres: number): { distance: string } => ({ distance: formats.roughDistance(metres) });
  const route = routeOf(lake);
  const snap = snapToRoute(route, from);
  if (!snap) return <Fact icon="map-marker-distance" text={t("map.away.straight", of(metresBetween(from, place)))} />;

  const [[nearest], [onward]] = [null, direction].map((way) =>
    inOrderAhead(route, { index: snap.index, direction: way }, [place]),
  );
  const side = onward.metres === nearest.metres ? "ahead" : "behind";
  return (
    <>
      <Fact icon="map-marker-distance" text={t(`map.away.${direction ? side : "route"}`, of(nearest.metres))} />
      {nearest.offRouteM >= DETOUR_M && (
        <Fact icon="sign-direction" text={t("recording.status.offRoute", of(nearest.offRouteM))} />
      )}
    </>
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
