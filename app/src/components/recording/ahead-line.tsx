import { distanceToRoute, type Lake, routeOf } from "@lake-trail/core/lakes";
import type { RoutePosition } from "@lake-trail/core/progress";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLargeText } from "@/hooks/common/useDevice";
import { useDistanceAhead, useTownsAhead } from "@/hooks/recording/useAhead";
import { useRoutePosition } from "@/hooks/recording/useRecording";
import { Icon } from "../common/icon";
import { Muted } from "../common/typography";
import { AheadSheet, THROUGH_TOWN_M } from "./ahead-sheet";

/** From further off the route, a distance along it says nothing of how far anything is. */
const SHOWN_WITHIN_M = 3000;

/** The next town, and today's goal. It opens the sheet of all that lies ahead. */
export function AheadLine({ lake }: { lake: Lake }): ReactNode {
  const position = useRoutePosition();
  if (!position || distanceToRoute(routeOf(lake), position.point) > SHOWN_WITHIN_M) return null;
  return <Signpost lake={lake} position={position} />;
}

function Signpost({ lake, position }: { lake: Lake; position: RoutePosition }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  const [open, setOpen] = useState(false);
  const distanceAhead = useDistanceAhead();
  const ahead = useTownsAhead(lake, position);
  const { goal } = ahead;
  const [next] = ahead.towns;
  const role = next.offRouteM > THROUGH_TOWN_M ? "turnOff" : position.direction ? "next" : "nearest";
  const figuresOf = (metres: number): string => {
    const { distance, time } = distanceAhead(metres);
    return time ? `${distance} · ${time}` : distance;
  };

  return (
    <>
      <TouchableRipple role="button" accessibilityHint={t("recording.ahead.title")} onPress={() => setOpen(true)}>
        <View style={styles.frame}>
          {!largeText && <Icon name="sign-direction" color={colors.primary} />}
          <View style={styles.arms}>
            {next.item !== goal?.item && (
              <Arm name={t(`recording.ahead.${role}`, { town: next.item.name })} figures={figuresOf(next.metres)} />
            )}
            {goal && (
              <Arm
                name={t("recording.ahead.goal", { town: goal.item.name })}
                figures={goal.reached ? t("recording.ahead.reached") : figuresOf(goal.metres)}
              />
            )}
          </View>
          <Icon name="chevron-right" />
        </View>
      </TouchableRipple>
      {open && <AheadSheet lake={lake} position={position} {...ahead} onDismiss={() => setOpen(false)} />}
    </>
  );
}

function Arm({ name, figures }: { name: string; figures: string }): ReactElement {
  return (
    <View style={styles.arm}>
      <Text variant="titleSmall" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={styles.name}>
        {name}
      </Text>
      <Muted maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={styles.figures}>
        {figures}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  arms: { flex: 1, gap: 2 },
  arm: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACE.sm },
  name: { flexShrink: 1 },
  figures: { fontVariant: ["tabular-nums"] },
});
