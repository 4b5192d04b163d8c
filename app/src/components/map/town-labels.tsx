import { offsetBy } from "@lake-trail/core/geo";
import { SHORES } from "@lake-trail/core/lakes";
import { Fragment, memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { FONT } from "@/constants/fonts";
import { useTrailTheme } from "@/constants/theme";
import { projection } from "@/utils/camera";
import { boxAround, crossesBox, overlap } from "@/utils/plane";
import { Icon } from "../common/icon";
import { middleOf, PIN_SIDE } from "./model";
import { DOT_SIDE, layOutTowns, type TownView } from "./town-layout";

/** A name's width is estimated, so its text gets this much more on each side rather than wrapping. */
const SPARE_WIDTH = 12;
const LAKE_NAME = { width: 76, height: 34 };

export const TownLabels = memo(function TownLabels(view: TownView): ReactElement {
  const { colors, map } = useTrailTheme();
  const color = colors.onSurfaceVariant;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      {!SHORES[view.lake.id] && <LakeName {...view} />}
      {layOutTowns(view).map(({ name, centre, box }) => (
        <Fragment key={name}>
          <View
            style={[styles.dot, { left: centre.x, top: centre.y, borderColor: color, backgroundColor: map.casing }]}
          />
          <Text
            allowFontScaling={false}
            style={[
              styles.placed,
              styles.name,
              { left: box.x - SPARE_WIDTH, top: box.y, width: box.width + 2 * SPARE_WIDTH, color },
            ]}
          >
            {name}
          </Text>
        </Fragment>
      ))}
    </View>
  );
});

/** Where no shore is known, the name alone says on which side of the route the lake lies. */
function LakeName({ lake, camera, size, pins }: TownView): ReactNode {
  const { t } = useTranslation();
  const color = useTrailTheme().map.lakeName;
  const toView = projection(lake.waypoints[0], camera, size);
  const ring = lake.waypoints.map(toView);
  const { x, y } = middleOf(lake.waypoints);
  const box = boxAround(toView(offsetBy(lake.waypoints[0], -y, x)), LAKE_NAME.width, LAKE_NAME.height);
  if (crossesBox(ring, box) || pins.some((pin) => overlap(box, boxAround(toView(pin), PIN_SIDE)))) return null;
  return (
    <View style={[styles.placed, styles.lake, { left: box.x, top: box.y }]}>
      <Icon name="waves" size={18} color={color} />
      <Text allowFontScaling={false} style={[styles.name, { color }]}>
        {t(`common.lakes.${lake.id}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  placed: { position: "absolute" },
  dot: {
    position: "absolute",
    width: DOT_SIDE,
    height: DOT_SIDE,
    margin: -DOT_SIDE / 2,
    borderRadius: DOT_SIDE / 2,
    borderWidth: 2,
  },
  name: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 16, textAlign: "center", userSelect: "none" },
  lake: { ...LAKE_NAME, alignItems: "center" },
});
