import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StoredCoupon } from "@/data/schema";
import { type ShownStatus, statusOf } from "@/services/coupons";
import { Tag, type TagTone } from "../common/tag";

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
