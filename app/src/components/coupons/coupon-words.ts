// Sentences about a coupon, for the list and for the staff.
import type { Coupon, Partner, PartnerLocation } from "@lake-trail/core/contracts";
import type { ShownStatus } from "@/services/coupons";
import type { Words } from "./for-staff";

export const locationName = ({ name, address }: PartnerLocation): string => `${name}, ${address}`;

export const offerWords =
  (partner?: Partner): Words =>
  (t) =>
    partner?.offer ?? t("coupons.defaultOffer");

/** The only location, or how many there are, after their name if they share one. */
export const locationWords =
  ({ locations }: Partner): Words =>
  (t) => {
    const [first] = locations;
    if (locations.length === 1) return locationName(first);
    const amount = t("coupons.locations.amount", { amount: locations.length });
    return locations.every(({ name }) => name === first.name) ? `${first.name}, ${amount}` : amount;
  };

/** Null while the phone does not know whether or when the coupon was redeemed. */
export function dateWords({ expiresAtMs, redeemedAtMs }: Coupon, status: ShownStatus): Words | null {
  if (status !== "issued" && status !== "expired" && status !== "redeemed") return null;
  const timeMs = status === "redeemed" ? redeemedAtMs : expiresAtMs;
  return timeMs === null ? null : (t, formats) => t(`coupons.dates.${status}`, { date: formats.dateTime(timeMs) });
}
