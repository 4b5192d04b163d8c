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
import { Headline, Muted } from "../common/typography";

/** What the partner's staff look at. */
export function CouponTicket({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const formats = useFormats();
  const { confirmed } = coupon;
  const usable = statusOf(coupon) === "issued";

  return (
    <Card style={styles.ticket}>
      <Icon name="ice-cream" size={56} color={usable ? colors.tertiary : colors.outline} />
      <Headline style={styles.centred}>{confirmed?.partner.name ?? t("coupons.coupon")}</Headline>
      <Muted style={styles.centred}>
        {confirmed?.partner.address ?? t(`coupons.challenges.${coupon.challengeId}`)}
      </Muted>
      <View>
        <CouponStatusTag coupon={coupon} />
      </View>
      {confirmed && (
        <>
          <View style={[styles.stub, { borderColor: colors.outline }]}>
            <Muted>{t("coupons.code")}</Muted>
            <Text
              selectable
              variant="headlineMedium"
              maxFontSizeMultiplier={1.2}
              style={[styles.code, !usable && styles.spent]}
            >
              {confirmed.code}
            </Text>
          </View>
          <Muted style={styles.centred}>
            {confirmed.redeemedAtMs === null
              ? t("coupons.expires", { date: formats.dateTime(confirmed.expiresAtMs) })
              : t("coupons.redeemedAt", { date: formats.dateTime(confirmed.redeemedAtMs) })}
          </Muted>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: "center", paddingVertical: SPACE.xl },
  centred: { textAlign: "center", maxWidth: "100%" },
  stub: {
    alignSelf: "stretch",
    alignItems: "center",
    marginVertical: SPACE.sm,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: CORNER,
  },
  code: { letterSpacing: 2 },
  spent: { textDecorationLine: "line-through" },
});

const TONES: Record<ShownStatus, TagTone> = {
  pending: "waiting",
  issued: "good",
  redeemed: "neutral",
  expired: "neutral",
};

export function CouponStatusTag({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation();
  const status = statusOf(coupon);
  return <Tag label={t(`coupons.status.${status}`)} tone={TONES[status]} />;
}
