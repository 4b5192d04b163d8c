import type { Coupon } from "@lake-trail/core/contracts";
import { nearestFirst } from "@lake-trail/core/geo";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { StoredCoupon } from "@/data/schema";
import { useOnline } from "@/hooks/common/useDevice";
import { useStoredQuery } from "@/hooks/common/useStoredQuery";
import { usePosition } from "@/hooks/recording/useLocationAccess";
import { statusOf } from "@/services/coupons";
import { lastLeftOffAt } from "@/services/tours/left-off";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";
import { Page } from "../common/page";
import { LocationList } from "./coupon-locations";
import { CouponTicket } from "./coupon-ticket";
import { DoNotServe, useStaffLines } from "./for-staff";
import { RedeemSheet } from "./redeem-sheet";
import { ServeCard } from "./serve-card";

/** The first thing on the page: what the staff should do with this coupon. */
function StaffCue({ stored }: { stored: StoredCoupon }): ReactElement {
  const online = useOnline();
  const linesOf = useStaffLines();
  const status = statusOf(stored);
  if (status === "issued" && online) {
    return <Notice icon="storefront-outline" message={linesOf((t) => t("coupons.staff.hint")).join("\n")} />;
  }
  const reason = status === "issued" ? "offline" : status === "withheld" ? "pending" : status;
  return (
    <DoNotServe
      final={status === "redeemed" || status === "expired"}
      reason={(t) => t(`coupons.staff.reasons.${reason}`)}
    />
  );
}

export function CouponPage({ stored }: { stored: StoredCoupon }): ReactElement {
  const { t } = useTranslation();
  const linesOf = useStaffLines();
  const [asking, setAsking] = useState(false);
  // Never stored: once this page is left, the coupon reads as redeemed earlier.
  const [justRedeemed, setJustRedeemed] = useState<Coupon | null>(null);
  const { confirmed } = stored;
  const usable = !justRedeemed && ["issued", "unanswered"].includes(statusOf(stored));
  const position = usePosition(usable);
  const leftOff = useStoredQuery(["lastLeftOffAt"], lastLeftOffAt).data;
  const near = position ?? leftOff;
  const redeemed = (coupon: Coupon): void => {
    setAsking(false);
    setJustRedeemed(coupon);
  };

  return (
    <>
      {/* A new key scrolls back to the top, where the staff's answer stands. */}
      <Page
        key={String(usable)}
        footer={
          confirmed && (
            <ActionButton
              large
              label={linesOf((t) => t("coupons.redeem")).join(" · ")}
              disabled={!usable}
              onPress={() => setAsking(true)}
            />
          )
        }
      >
        {justRedeemed ? (
          <ServeCard coupon={justRedeemed} onOver={() => setJustRedeemed(null)} />
        ) : (
          <>
            <StaffCue stored={stored} />
            <CouponTicket coupon={stored} />
          </>
        )}
        {!confirmed && <Notice icon="cloud-sync-outline" message={t("coupons.pending")} />}
        {confirmed?.partner.sample && <Notice tone="warning" message={t("coupons.sample")} />}
        {confirmed && usable && (
          <LocationList
            locations={nearestFirst(confirmed.partner.locations, near ?? confirmed.partner)}
            position={position}
          />
        )}
      </Page>
      {confirmed && asking && (
        <RedeemSheet
          stored={stored}
          coupon={confirmed}
          near={near ?? confirmed.partner}
          onRedeemed={redeemed}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
