import type { EndpointName, InputOf, ResponseOf } from "@lake-trail/core/contracts";
import { NavigationContext } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useContext, useEffect, useState } from "react";
import { getCachedAnswer } from "@/data/cached-answers";
import { clock } from "@/services/clock";
import { answerKey, fetchAndCache, SERVER_KEY } from "@/services/server-data";
import { useOnline } from "./useDevice";
import { useCurrentUserId, useStoredQuery } from "./useStoredQuery";

/** Most replies come sooner, and a notice for each would only flicker. */
const SLOW_REPLY_MS = 1000;
/** Longer than a list's polling interval, so that a slow poll does not push the list about each minute. */
const CURRENT_FOR_MS = 2 * 60_000;

export interface ServerQuery<Data> {
  /** The newest answer that the phone has, from this run of the app or an earlier one. */
  data: Data | undefined;
  fetchedAtMs: number | undefined;
  /** There is data, but the phone is offline, the last attempt to renew it failed, or it is old and the server is slow. */
  stale: boolean;
  /** There is nothing to show. */
  isError: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Shows the last answer at once. It asks again when its screen is shown, on reconnect and on return to the app. */
export function useServerQuery<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  pollMs?: number,
): ServerQuery<ResponseOf<Name>> {
  const userId = useCurrentUserId();
  const online = useOnline();
  const key = answerKey(name, input);
  const kept = useStoredQuery(["answer", key], (db) => getCachedAnswer<ResponseOf<Name>>(db, userId, key));
  const { data, isError, errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: [SERVER_KEY, name, userId, key],
    queryFn: () => fetchAndCache(name, input, userId),
    refetchInterval: pollMs,
  });

  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener("focus", () => void refetch({ cancelRefetch: false })), [screen, refetch]);

  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_REPLY_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isFetching, key]);

  const answer = data ?? kept.data;
  const isOld = !data || clock.now() - data.fetchedAtMs > CURRENT_FOR_MS;
  // Until a first success, react-query forgets a failure as soon as it tries again.
  const hasFailed = data ? isError : errorUpdateCount > 0;
  return {
    data: answer?.value,
    fetchedAtMs: answer?.fetchedAtMs,
    stale: Boolean(answer) && (hasFailed || !online || (isSlow && isOld)),
    isError: isError && !answer && !kept.isPending,
    isFetching,
    refetch,
  };
}
