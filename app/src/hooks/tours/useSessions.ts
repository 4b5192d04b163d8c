import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { read } from "@/data/database";
import { listPastSessions, type SessionOnLake, SESSIONS_PER_PAGE } from "@/data/sessions";
import { sessionSummary, type SessionSummary } from "@/services/session-summary";
import { sessionPath } from "@/services/session-track";
import { useCurrentUserId, useStoredOptions, useStoredQuery } from "../common/useStoredQuery";

/** Null if the user has no such session. */
export function useSessionSummary(sessionKey: number): UseQueryResult<SessionSummary | null> {
  return useStoredQuery(["summary", sessionKey], (db, userId) => sessionSummary(db, userId, sessionKey));
}

/** Null for a restored session whose fixes have yet to be downloaded. */
export function useSessionPath(sessionId: string): UseQueryResult<SessionSummary["path"]> {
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
