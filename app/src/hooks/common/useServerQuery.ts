import type { EndpointName, InputOf, ResponseOf } from "@lake-trail/core/contracts";
import { NavigationContext } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useContext, useEffect } from "react";
import { getCachedAnswer } from "@/data/cached-answers";
import { answerKey, fetchAndCache, SERVER_KEY } from "@/services/server-data";
import { useOnline } from "./useDevice";
import { useCurrentUserId, useStoredQuery } from "./useStoredQuery";

export interface ServerQuery<Data> {
  /** The newest answer that the phone has, from this run of the app or an earlier one. */
  data: Data | undefined;
  fetchedAtMs: number | undefined;
  /** There is data, but the phone is offline or the last attempt to renew it failed. */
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
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [SERVER_KEY, name, userId, key],
    queryFn: () => fetchAndCache(name, input, userId),
    refetchInterval: pollMs,
  });

  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener("focus", () => void refetch({ cancelRefetch: false })), [screen, refetch]);

  const answer = data ?? kept.data;
  return {
    data: answer?.value,
    fetchedAtMs: answer?.fetchedAtMs,
    stale: Boolean(answer) && (isError || !online),
    isError: isError && !answer && !kept.isPending,
    isFetching,
    refetch,
  };
}
