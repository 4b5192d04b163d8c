import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/empty-state";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { CouponPage } from "@/components/coupons/coupon-page";
import type { ScreenProps } from "@/constants/routes";
import { useCoupons } from "@/hooks/awards/useAwards";
import { statusOf } from "@/services/coupons";

export function CouponScreen({ route }: ScreenProps<"Coupon">): ReactElement {
  const { t } = useTranslation();
  const query = useCoupons();
  const stored = query.data?.find((coupon) => coupon.challengeId === route.params.challengeId);
  if (stored && statusOf(stored) !== "withheld") return <CouponPage stored={stored} />;
  const why = stored ? "withheld" : "missing";
  return (
    <Page>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="ice-cream-off" title={t(`coupons.${why}.title`)} message={t(`coupons.${why}.message`)} />
        )}
      </QueryView>
    </Page>
  );
}
