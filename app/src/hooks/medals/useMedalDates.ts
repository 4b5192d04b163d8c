import type { MedalId } from "@lake-trail/core/awards";
import type { UseQueryResult } from "@tanstack/react-query";
import { listMedalAwards } from "@/data/awards";
import { useStoredQuery } from "../storage/useStoredQuery";

/** When each of the user's medals was earned. */
export type MedalDates = Partial<Record<MedalId, number>>;

export function useMedalDates(): UseQueryResult<MedalDates> {
  return useStoredQuery(["medals"], async (db, userId) =>
    Object.fromEntries((await listMedalAwards(db, userId)).map((award) => [award.medalId, award.awardedAtMs])),
  );
}
