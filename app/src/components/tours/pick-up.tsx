import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import type { Lake } from "@lake-trail/core/lakes";
import { gapIfStartedAt, SHORTEST_GAP_M, type Spot } from "@lake-trail/core/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { Tour } from "@/data/schema";
import { useFormats, useLargeText } from "@/hooks/common/useDevice";
import { allowanceText, spotName } from "@/i18n/route-words";
import { Icon } from "../common/icon";
import { Notice } from "../common/notice";
import { Muted } from "../common/typography";

export const PICK_UP_ICON = "flag-variant";

/** Where a tour goes on and, if the phone knows where it is, how far away that is. */
export function PickUpRow({ spot, position }: { spot: Spot; position?: LatLon | null }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  const awayM = position ? metresBetween(position, spot) : null;
  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      {!largeText && <Icon name={PICK_UP_ICON} color={colors.tertiary} />}
      <View style={styles.words}>
        <Muted variant="bodySmall">{t("home.pickUp.title")}</Muted>
        <Text variant="titleSmall">{spotName(spot, t, formats)}</Text>
        {awayM !== null && (
          <Muted>
            {t(`home.pickUp.${awayM < SHORTEST_GAP_M ? "here" : "away"}`, { distance: formats.roughDistance(awayM) })}
          </Muted>
        )}
      </View>
    </View>
  );
}

/** Before the start, when a gap is cheapest to avoid. */
export function GapWarning({
  lake,
  tour,
  position,
}: {
  lake: Lake;
  tour: Tour;
  position: LatLon;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const gap = gapIfStartedAt(lake, tour.covered, position);
  if (!gap) return null;
  return (
    <Notice
      tone="warning"
      icon="map-marker-distance"
      title={t("home.gap.ifStarted", { length: formats.roughDistance(gap.metres) })}
      message={allowanceText(gap, t, formats)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginTop: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
