import { CHALLENGE_IDS } from "@lake-trail/core/awards";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/common/link-row";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { Muted, SectionTitle } from "@/components/common/typography";
import { CouponStatusTag } from "@/components/coupons/coupon-ticket";
import type { ScreenProps } from "@/constants/routes";
import { useCoupons } from "@/hooks/awards/useAwards";
import { useServerQuery } from "@/hooks/common/useServerQuery";

export function CouponsScreen({ navigation }: ScreenProps<"Coupons">): ReactElement {
  const { t } = useTranslation();
  const partners = useServerQuery("listPartners", {}).data?.partners;
  return (
    <Page refreshable>
      <QueryView query={useCoupons()}>
        {(coupons) => {
          const toEarn = CHALLENGE_IDS.filter((id) => !coupons.some((coupon) => coupon.challengeId === id));
          return (
            <>
              {coupons.length > 0 && <SectionTitle>{t("coupons.yours")}</SectionTitle>}
              {coupons.map((coupon) => (
                <LinkRow
                  key={coupon.challengeId}
                  icon="ice-cream"
                  title={t(`coupons.challenges.${coupon.challengeId}`)}
                  detail={coupon.confirmed?.partner.name}
                  onPress={() => navigation.navigate("Coupon", { challengeId: coupon.challengeId })}
                >
                  <CouponStatusTag coupon={coupon} />
                </LinkRow>
              ))}
              {toEarn.length > 0 && (
                <>
                  <SectionTitle>{t("coupons.toEarn")}</SectionTitle>
                  <Muted>{t("coupons.toEarnHint")}</Muted>
                </>
              )}
              {toEarn.map((id) => (
                <LinkRow
                  key={id}
                  icon="lock-outline"
                  title={t(`coupons.challenges.${id}`)}
                  detail={partners?.find((partner) => partner.challengeId === id)?.name}
                />
              ))}
            </>
          );
        }}
      </QueryView>
    </Page>
  );
}
