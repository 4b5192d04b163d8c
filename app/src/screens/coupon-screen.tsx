import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/empty-state";
import { Notice } from "@/components/common/notice";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { CouponTicket } from "@/components/coupons/coupon-ticket";
import { RedeemAction } from "@/components/coupons/redeem-action";
import type { ScreenProps } from "@/constants/routes";
import { useCoupons } from "@/hooks/awards/useAwards";
import { statusOf } from "@/services/coupons";

export function CouponScreen({ route }: ScreenProps<"Coupon">): ReactElement {
  const { t } = useTranslation();
  const query = useCoupons();
  const stored = query.data?.find((coupon) => coupon.challengeId === route.params.challengeId);
  return (
    <Page footer={stored?.confirmed && <RedeemAction stored={stored} coupon={stored.confirmed} />}>
      <QueryView query={query}>
        {() =>
          stored ? (
            <>
              <CouponTicket coupon={stored} />
              {stored.confirmed?.partner.sample && <Notice tone="warning" message={t("coupons.sample")} />}
              {statusOf(stored) === "issued" && <Notice message={t("coupons.redeemHint")} />}
              {!stored.confirmed && <Notice icon="cloud-sync-outline" message={t("coupons.pending")} />}
            </>
          ) : (
            <EmptyState icon="ice-cream" title={t("coupons.missing.title")} message={t("coupons.missing.message")} />
          )
        }
      </QueryView>
    </Page>
  );
}
