import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Lines } from "@/atoms/recording";
import { type Earned, earnedBy } from "@/data/awards";
import { read } from "@/data/database";
import type { Tour } from "@/data/schema";
import { getSessionByKey, listPastSessions, type SessionOnLake, SESSIONS_PER_PAGE } from "@/data/sessions";
import { getTour } from "@/data/tours";
import { type SessionGaps, sessionGaps } from "@/services/session-gaps";
import { sessionPath } from "@/services/session-track";
import { useCurrentUserId, useStoredOptions, useStoredQuery } from "../common/useStoredQuery";

export interface SessionSummary {
  session: SessionOnLake;
  /** As it stands now. */
  tour: Tour;
  earned: Earned;
  gaps: SessionGaps;
}

/** Null if the user has no such session. */
export function useSessionSummary(sessionKey: number): UseQueryResult<SessionSummary | null> {
  return useStoredQuery(["summary", sessionKey], async (db, userId) => {
    const session = await getSessionByKey(db, userId, sessionKey);
    const tour = session && (await getTour(db, session.tourId));
    if (!session || !tour) return null;
    return { session, tour, earned: await earnedBy(db, session), gaps: await sessionGaps(db, sessionKey, tour) };
  });
}

/** Null for a restored session whose fixes have yet to be downloaded. */
export function useSessionPath(sessionId: string): UseQueryResult<Lines | null> {
  return useQuery({ ...useStoredOptions(["path", sessionId]), queryFn: () => sessionPath(sessionId) });
}

/** Newest first; `fetchNextPage` adds more. */
export function usePastSessions(): UseInfiniteQueryResult<SessionOnLake[]> {
  const userId = useCurrentUserId();
  return useInfiniteQuery({
    ...useStoredOptions(["sessions"]),
    initialPageParam: null as SessionOnLake | null,
    queryFn: ({ pageParam }) => read((db) => listPastSessions(db, userId, pageParam)),
    getNextPageParam: (page) => (page.length === SESSIONS_PER_PAGE ? page[page.length - 1] : null),
    select: ({ pages }) => pages.flat(),
  });
}
