import { type Bounds, boundsOf, type LatLon, metresBetween, offsetBy } from "@lake-trail/core/geo";
import { distanceToRoute, type Lake, routeOf } from "@lake-trail/core/lakes";
import { nearestTown } from "@lake-trail/core/progress";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CORNER } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { Muted } from "../common/typography";
import { LakeMap, type LakeMapProps } from "../map/lake-map";
import type { MapPin } from "../map/model";

/** Within this of a town's centre a point is "near" it, and a map this far each way shows the town. */
const NEARBY_M = 2500;
/** The room round two points, as a share of the way between them. It keeps both clear of the map's buttons. */
const MARGIN_SHARE = 0.25;

interface Props extends Pick<LakeMapProps, "position" | "still" | "onPress"> {
  lake: Lake;
  point: LatLon | null;
  /** The place whose surroundings are shown. Without one, the whole lake is. */
  focus: LatLon | null;
  /** Laid over the map. */
  children?: ReactNode;
}

/** The place with the way to it or, without a position, with the nearest of the route. */
function frameOf(lake: Lake, focus: LatLon, from: LatLon | null): Bounds {
  const marginM = from
    ? metresBetween(focus, from) * MARGIN_SHARE
    : Math.max(NEARBY_M, distanceToRoute(routeOf(lake), focus));
  return boundsOf([focus, from ?? focus].flatMap((point) => [-marginM, marginM].map((m) => offsetBy(point, m, m))));
}

/** The meeting point on the map, and in words. */
export function MeetingMap({ lake, point, focus, position, children, ...gestures }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  // Only the first position frames the map: later ones would undo the user's own moves.
  const [firstPosition, setFirstPosition] = useState<LatLon | null>(null);
  if (position && !firstPosition) setFirstPosition(position);
  const frame = useMemo(() => (focus ? frameOf(lake, focus, firstPosition) : undefined), [lake, focus, firstPosition]);
  const pins = useMemo(
    (): MapPin[] => (point ? [{ ...point, id: "meeting", label: t("plans.meeting.label"), face: "flag" }] : []),
    [point, t],
  );

  const describe = (place: LatLon): string => {
    const town = nearestTown(lake, place);
    const metres = metresBetween(
      place,
      lake.towns.find(({ name }) => name === town)!,
    );
    return t(metres < NEARBY_M ? "plans.meeting.near" : "plans.meeting.from", {
      town,
      km: formats.km(metres / 1000, 0),
    });
  };

  return (
    <>
      <View>
        <LakeMap lake={lake} frame={frame} pins={pins} position={position} style={styles.map} {...gestures} />
        {children}
      </View>
      {point && (
        <View aria-live="polite">
          <Text variant="bodyLarge">{describe(point)}</Text>
          <Muted selectable>{`${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`}</Muted>
        </View>
      )}
      {point && position && (
        <Muted>{t("map.away.straight", { distance: formats.roughDistance(metresBetween(position, point)) })}</Muted>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 0, height: 290, borderRadius: CORNER },
});
