import { type Coupon, isSameLocation, type PartnerLocation } from "@lake-trail/core/contracts";
import { type LatLon, nearestFirst } from "@lake-trail/core/geo";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "@/api/call-failure";
import type { StoredCoupon } from "@/data/schema";
import { useOnline } from "@/hooks/common/useDevice";
import { redeemCoupon, statusOf } from "@/services/coupons";
import { ActionButton } from "../common/action-button";
import { Sheet } from "../common/sheet";
import { LocationChoice } from "./coupon-locations";
import { offerWords } from "./coupon-words";
import { DoNotServe, ForStaff, useStaffLines } from "./for-staff";

interface Props {
  stored: StoredCoupon;
  coupon: Coupon;
  /** The location nearest to it is chosen at first. */
  near: LatLon;
  onRedeemed: (coupon: Coupon) => void;
  onDismiss: () => void;
}

type Problem = "offline" | "unanswered" | "locationGone" | "failed";

function problemOf(stored: StoredCoupon, online: boolean, error: unknown): Problem | null {
  if (!online) return "offline";
  if (statusOf(stored) === "unanswered") return "unanswered";
  if (hasErrorCode(error, "location_unknown")) return "locationGone";
  return error ? "failed" : null;
}

/** The staff's question. It closes by itself only on the server's last word: redeemed now, redeemed before, or expired. */
export function RedeemSheet({ stored, coupon, near, onRedeemed, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const linesOf = useStaffLines();
  const online = useOnline();
  // As it was at opening: a new fix must not reorder the locations under the staff's finger.
  const [openedNear] = useState(near);
  const [picked, setPicked] = useState<PartnerLocation>();
  const locations = nearestFirst(coupon.partner.locations, openedNear);
  const chosen = locations.find((location) => picked && isSameLocation(location, picked)) ?? locations[0];
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => redeemCoupon(stored, coupon, chosen),
    onSuccess: onRedeemed,
    onError: (failure) => hasErrorCode(failure, "coupon_redeemed", "coupon_expired") && onDismiss(),
  });
  const problem = problemOf(stored, online, error);

  return (
    <Sheet
      visible
      title={t(online ? "coupons.confirm.title" : "common.offline.title")}
      busy={isPending}
      onDismiss={onDismiss}
    >
      {problem ? (
        <DoNotServe reason={(t) => t(`coupons.staff.reasons.${problem}`)} />
      ) : (
        <>
          <ForStaff words={offerWords(coupon.partner)} variants={["titleMedium", "bodyLarge"]} />
          <ForStaff words={(t) => t("coupons.confirm.message")} variants={["bodyMedium", "bodyMedium"]} />
        </>
      )}
      {(online || isPending) && (
        <>
          <LocationChoice locations={locations} chosen={chosen} disabled={isPending} onChoose={setPicked} />
          <ActionButton
            large
            label={linesOf((t) =>
              t(problem === "unanswered" ? "coupons.confirm.again" : "coupons.confirm.action"),
            ).join("\n")}
            busy={isPending}
            onPress={() => mutate()}
          />
        </>
      )}
      <ActionButton
        kind="text"
        label={linesOf((t) => t(problem ? "common.close" : "common.cancel")).join(" · ")}
        onPress={onDismiss}
      />
    </Sheet>
  );
}
