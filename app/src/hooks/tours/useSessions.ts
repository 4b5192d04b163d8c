import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { read } from "@/data/database";
import { listPastSessions, type SessionOnLake, SESSIONS_PER_PAGE } from "@/data/sessions";
import { SERVER_KEY } from "@/services/server-data";
import { sessionSummary, type SessionSummary } from "@/services/session-summary";
import { downloadPath } from "@/services/session-track";
import { useCurrentUserId, useStoredOptions, useStoredQuery } from "../common/useStoredQuery";

/** Null if the user has no such session. */
export function useSessionSummary(sessionKey: number): UseQueryResult<SessionSummary | null> {
  return useStoredQuery(["summary", sessionKey], (db, userId) => sessionSummary(db, userId, sessionKey));
}

/** Asks the server only if the summary has no path, as that of a restored session has not at first. */
export function usePathDownload({ session, path }: SessionSummary): UseQueryResult<SessionSummary["path"]> {
  return useQuery({
    queryKey: [SERVER_KEY, "getPath", session.id, session.pointCount],
    queryFn: () => downloadPath(session),
    enabled: path === null,
    staleTime: Infinity,
  });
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
