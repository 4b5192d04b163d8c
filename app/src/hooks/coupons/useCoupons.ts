import type { UseQueryResult } from "@tanstack/react-query";
import { listCoupons } from "@/data/awards";
import type { StoredCoupon } from "@/data/schema";
import { useStoredQuery } from "../storage/useStoredQuery";

/** Newest first. */
export function useCoupons(): UseQueryResult<StoredCoupon[]> {
  return useStoredQuery(["coupons"], async (db, userId) =>
    (await listCoupons(db, userId)).sort((a, b) => b.earnedAtMs - a.earnedAtMs),
  );
}
