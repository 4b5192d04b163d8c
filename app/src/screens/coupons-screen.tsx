import { CHALLENGES } from "@lake-trail/core/awards";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/common/page";
import { RecordsView } from "@/components/common/records-view";
import { Muted, SectionTitle } from "@/components/common/typography";
import { ChallengeRow, CouponRow } from "@/components/coupons/coupon-rows";
import { useCoupons } from "@/hooks/awards/useAwards";
import { useServerQuery } from "@/hooks/common/useServerQuery";

export function CouponsScreen(): ReactElement {
  const { t } = useTranslation();
  const partners = useServerQuery("listPartners", {}).data?.partners;
  return (
    <Page refreshable>
      <RecordsView query={useCoupons()}>
        {(coupons) => {
          const toEarn = CHALLENGES.filter(({ id }) => !coupons.some((coupon) => coupon.challengeId === id));
          return (
            <>
              {coupons.length > 0 && <SectionTitle>{t("coupons.yours")}</SectionTitle>}
              {coupons.map((coupon) => (
                <CouponRow key={coupon.challengeId} coupon={coupon} />
              ))}
              {toEarn.length > 0 && (
                <>
                  <SectionTitle>{t("coupons.toEarn")}</SectionTitle>
                  <Muted>{t("coupons.toEarnHint")}</Muted>
                </>
              )}
              {toEarn.map((challenge) => (
                <ChallengeRow
                  key={challenge.id}
                  challenge={challenge}
                  partner={partners?.find(({ challengeId }) => challengeId === challenge.id)}
                />
              ))}
            </>
          );
        }}
      </RecordsView>
    </Page>
  );
}
