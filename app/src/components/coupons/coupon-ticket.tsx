import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { StoredCoupon } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { type ShownStatus, statusOf } from "@/services/coupons";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Tag, type TagTone } from "../common/tag";
import { Muted } from "../common/typography";
import { dateWords, locationName, locationWords, offerWords } from "./coupon-words";
import { ForStaff } from "./for-staff";

/** What the coupon is good for, its code and its date. */
export function CouponTicket({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const formats = useFormats();
  const { confirmed } = coupon;
  const status = statusOf(coupon);
  const spent = status === "redeemed" || status === "expired";
  const date = confirmed && dateWords(confirmed, status);

  return (
    <Card style={styles.ticket}>
      <Icon name="ice-cream" size={40} color={spent ? colors.outline : colors.tertiary} />
      <ForStaff centred words={offerWords(confirmed?.partner)} variants={["titleLarge", "titleMedium"]} />
      <Muted style={styles.centred}>{t(`coupons.challenges.${coupon.challengeId}`)}</Muted>
      <View>
        <CouponStatusTag coupon={coupon} />
      </View>
      {confirmed && (
        <View style={[styles.stub, { borderColor: colors.outline }]}>
          <Text
            selectable
            variant="headlineMedium"
            maxFontSizeMultiplier={1.2}
            style={[styles.code, spent && styles.spent]}
          >
            {confirmed.code}
          </Text>
        </View>
      )}
      {date && (
        <ForStaff centred words={date} variants={["bodyMedium", "bodyMedium"]} color={colors.onSurfaceVariant} />
      )}
      {confirmed && (
        <Text variant="titleSmall" style={styles.centred}>
          {confirmed.redeemedLocation
            ? locationName(confirmed.redeemedLocation)
            : locationWords(confirmed.partner)(t, formats)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: "center" },
  centred: { textAlign: "center", maxWidth: "100%" },
  stub: {
    alignSelf: "stretch",
    alignItems: "center",
    marginVertical: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: CORNER,
  },
  code: { letterSpacing: 2 },
  spent: { textDecorationLine: "line-through" },
});

const TONES: Record<ShownStatus, TagTone> = {
  pending: "waiting",
  withheld: "neutral",
  unanswered: "waiting",
  issued: "good",
  redeemed: "neutral",
  expired: "neutral",
};

export function CouponStatusTag({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation();
  const status = statusOf(coupon);
  return <Tag label={t(`coupons.status.${status}`)} tone={TONES[status]} />;
}
