import { periodKey } from "@lake-trail/core/calendar";
import type { Leaderboard, LeaderboardFilter } from "@lake-trail/core/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { type CachedAnswer, getCachedAnswer } from "@/data/cached-answers";
import { clock } from "@/services/clock";
import { cacheAnswer } from "@/services/server-data";
import { type ServerQuery, useServerQuery } from "../common/useServerQuery";
import { useCurrentUserId, useStoredQuery } from "../common/useStoredQuery";

/** Kept among the user's cached answers, so that it comes and goes with the board that it names. */
const LAST_BOARD = "lastBoard";

/** The filter of the last board that this user was shown, which can therefore be shown offline. */
export function useLastBoard(): UseQueryResult<CachedAnswer<LeaderboardFilter> | null> {
  return useStoredQuery([LAST_BOARD], (db, userId) => getCachedAnswer<LeaderboardFilter>(db, userId, LAST_BOARD));
}

interface BoardQuery extends ServerQuery<Leaderboard> {
  /** A time in the board's week, month or year, if that has ended since it was fetched. */
  pastPeriodMs?: number;
}

export function useLeaderboard({ lake, period, mode }: LeaderboardFilter): BoardQuery {
  const userId = useCurrentUserId();
  const query = useServerQuery("getLeaderboard", { query: { lake, period, mode } });
  const { data, fetchedAtMs } = query;
  useEffect(() => {
    if (fetchedAtMs) void cacheAnswer(userId, LAST_BOARD, { value: { lake, period, mode }, fetchedAtMs });
  }, [userId, lake, period, mode, fetchedAtMs]);

  if (!data || !fetchedAtMs) return query;
  // Counted on from the server's time, so that a phone with a wrong date does not take a fresh board for an old one.
  const nowMs = data.generatedAtMs + clock.now() - fetchedAtMs;
  return periodKey(period, nowMs) === data.periodKey ? query : { ...query, pastPeriodMs: data.generatedAtMs };
}
