import { type Bounds, boundsOf, type LatLon, metresBetween, offsetBy } from "@lake-trail/core/geo";
import type { LakeId } from "@lake-trail/core/lakes";
import { nearestTown } from "@lake-trail/core/progress";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CORNER } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { useLakes } from "@/hooks/map/useLakes";
import { Muted } from "../common/typography";
import { LakeMap } from "../map/lake-map";

/** Within this of a town's centre a point is "near" it, and a map this far each way shows the town and the route. */
const NEARBY_M = 2500;

interface Props {
  lakeId: LakeId;
  point: LatLon | null;
  /** The place whose surroundings are shown. Without one, the whole lake is. */
  focus: LatLon | null;
  /** Without it, the map is a still picture. */
  onPress?: (point: LatLon) => void;
}

/** The meeting point on the map, and in words. */
export function MeetingMap({ lakeId, point, focus, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const lake = useLakes()[lakeId];
  const frame = useMemo(
    (): Bounds | undefined => (focus ? boundsOf([-NEARBY_M, NEARBY_M].map((m) => offsetBy(focus, m, m))) : undefined),
    [focus],
  );

  const describe = (place: LatLon): string => {
    const town = nearestTown(lake, place);
    const metres = Math.min(...lake.towns.map((centre) => metresBetween(centre, place)));
    return t(metres < NEARBY_M ? "plans.meeting.near" : "plans.meeting.from", {
      town,
      km: formats.km(metres / 1000, 0),
    });
  };

  return (
    <>
      <LakeMap
        lake={lake}
        frame={frame}
        still={!onPress}
        onPress={onPress}
        pins={point ? [{ ...point, id: "meeting", label: t("plans.meeting.label"), face: "flag" }] : []}
        style={styles.map}
      />
      {point && (
        <View aria-live="polite">
          <Text variant="bodyLarge">{describe(point)}</Text>
          <Muted selectable>{`${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`}</Muted>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 0, height: 260, borderRadius: CORNER },
});
