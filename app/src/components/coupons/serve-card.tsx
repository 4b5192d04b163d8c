import type { Coupon } from "@lake-trail/core/contracts";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { COMPACT_TEXT_SCALE, CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useAnnouncement, useFormats, useLargeText } from "@/hooks/common/useDevice";
import { clock } from "@/services/clock";
import { Icon } from "../common/icon";
import { dateWords, locationName, offerWords } from "./coupon-words";
import { ForStaff } from "./for-staff";

/** Long enough to be served, and too short to reach another counter. */
const SHOWN_FOR_MS = 3 * 60_000;
/** Well under a second, so that the clock skips none. */
const TICK_MS = 250;
const MARK_SIZE = 88;

/** Tells the staff to serve, just after they have confirmed. Its clock runs and its mark pulses, unlike a screenshot's. */
export function ServeCard({ coupon, onOver }: { coupon: Coupon; onOver: () => void }): ReactElement {
  const { t } = useTranslation();
  const { fill, ink } = useTrailTheme().serve;
  const still = useReducedMotion();
  const largeText = useLargeText();
  const date = dateWords(coupon, "redeemed");
  useAnnouncement(t("coupons.staff.serve"));

  return (
    <View testID="serve-card" style={[styles.card, { backgroundColor: fill }]}>
      {!largeText && (
        <View style={[styles.mark, { backgroundColor: ink }]}>
          {!still && <Animated.View style={[styles.mark, styles.ripple, RIPPLING, { backgroundColor: ink }]} />}
          <Icon name="check-bold" size={56} color={fill} />
        </View>
      )}
      <View role="alert" aria-live="assertive" style={styles.wide}>
        <ForStaff
          centred
          color={ink}
          words={(t) => t("coupons.staff.serve")}
          variants={["displaySmall", "titleLarge"]}
        />
      </View>
      <View style={[styles.wide, styles.offer, { backgroundColor: ink }]}>
        <ForStaff centred color={fill} words={offerWords(coupon.partner)} variants={["titleLarge", "titleMedium"]} />
      </View>
      <View style={styles.wide}>
        <RunningClock color={ink} onOver={onOver} />
        <ForStaff centred color={ink} words={(t) => t("coupons.staff.clockRuns")} />
      </View>
      <View style={styles.wide}>
        <Text variant="titleSmall" style={[styles.centred, { color: ink }]}>
          {coupon.code}
          {coupon.redeemedLocation && ` · ${locationName(coupon.redeemedLocation)}`}
        </Text>
        {date && <ForStaff centred color={ink} words={date} variants={["bodyMedium", "bodyMedium"]} />}
      </View>
    </View>
  );
}

function RunningClock({ color, onOver }: { color: string; onOver: () => void }): ReactElement {
  const formats = useFormats();
  const [fromMs] = useState(() => clock.now());
  const [nowMs, setNowMs] = useState(fromMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  // Setting the phone's clock back wins no time.
  const isOver = Math.abs(nowMs - fromMs) >= SHOWN_FOR_MS;
  useEffect(() => void (isOver && onOver()), [isOver, onOver]);

  const seconds = String(new Date(nowMs).getUTCSeconds()).padStart(2, "0");
  return (
    <Text
      role="timer"
      variant="displaySmall"
      maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
      style={[styles.centred, styles.clock, { color }]}
    >
      {formats.time(nowMs)}:{seconds}
    </Text>
  );
}

const RIPPLING = {
  animationName: css.keyframes({
    from: { opacity: 0.6, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.5 }] },
  }),
  animationDuration: 1200,
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-out",
} as const;

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-evenly",
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.xl,
    borderRadius: CORNER,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  ripple: { position: "absolute", zIndex: -1 },
  wide: { alignSelf: "stretch" },
  offer: { padding: SPACE.md, borderRadius: CORNER },
  centred: { textAlign: "center" },
  clock: { fontVariant: ["tabular-nums"] },
});
