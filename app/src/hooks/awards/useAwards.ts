import type { Medal, MedalId } from "@lake-trail/core/awards";
import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { listCoupons, listMedalAwards } from "@/data/awards";
import { getShownCertificate, listCertificates, type ShownCertificate } from "@/data/certificates";
import type { StoredCertificate, StoredCoupon } from "@/data/schema";
import { useStoredQuery } from "../common/useStoredQuery";

/** When each of the user's medals was earned. */
export type MedalDates = Partial<Record<MedalId, number>>;

export function useMedalDates(): UseQueryResult<MedalDates> {
  return useStoredQuery(["medals"], async (db, userId) =>
    Object.fromEntries((await listMedalAwards(db, userId)).map((award) => [award.medalId, award.awardedAtMs])),
  );
}

export function useMedalTitle(): (medal: Pick<Medal, "id">) => string {
  const { t } = useTranslation();
  return (medal) => t(`medals.titles.${medal.id}`);
}

export function useCertificates(): UseQueryResult<StoredCertificate[]> {
  return useStoredQuery(["certificates"], listCertificates);
}

export function useCertificate(tourId: string): UseQueryResult<ShownCertificate | null> {
  return useStoredQuery(["certificate", tourId], (db, userId) => getShownCertificate(db, userId, tourId));
}

/** Newest first. */
export function useCoupons(): UseQueryResult<StoredCoupon[]> {
  return useStoredQuery(["coupons"], async (db, userId) =>
    (await listCoupons(db, userId)).sort((a, b) => b.earnedAtMs - a.earnedAtMs),
  );
}
