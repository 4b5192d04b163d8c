import type { Coupon } from "@lake-trail/core/contracts";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CallFailure, describeFailure } from "@/api/call-failure";
import type { StoredCoupon } from "@/data/schema";
import { useOnline } from "@/hooks/common/useDevice";
import { redeemCoupon, statusOf } from "@/services/coupons";
import { ActionButton } from "../common/action-button";
import { ConfirmSheet } from "../common/confirm-sheet";
import { Notice } from "../common/notice";

export function RedeemAction({ stored, coupon }: { stored: StoredCoupon; coupon: Coupon }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [confirming, setConfirming] = useState(false);
  const redeem = useMutation({ mutationFn: () => redeemCoupon(stored, coupon), onSettled: () => setConfirming(false) });
  const usable = statusOf(stored) === "issued";
  const wasOffline = redeem.error instanceof CallFailure && redeem.error.kind === "offline";
  const ask = (): void => {
    redeem.reset();
    setConfirming(true);
  };

  return (
    <>
      {usable && !online ? (
        <Notice tone="warning" icon="cloud-off-outline" message={t("coupons.connect")} />
      ) : (
        redeem.error && !wasOffline && <Notice tone="error" message={describeFailure(redeem.error)} />
      )}
      <ActionButton large label={t("coupons.redeem")} disabled={!usable} onPress={ask} />
      <ConfirmSheet
        visible={confirming}
        title={t("coupons.confirm.title")}
        message={t("coupons.confirm.message", { code: coupon.code, partner: coupon.partner.name })}
        confirmLabel={t("coupons.confirm.action")}
        busy={redeem.isPending}
        onConfirm={() => redeem.mutate()}
        onDismiss={() => setConfirming(false)}
      />
    </>
  );
}
