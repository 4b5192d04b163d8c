import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { reportError } from "./log";

/** A key's first two words name its query or mutation. Its other parts hold ids and input. */
function nameOf(key: readonly unknown[] = ["action"]): string {
  return key
    .filter((part) => /^[a-z ]+$/i.test(String(part)))
    .slice(0, 2)
    .join(".");
}

/** Nothing waits silently for the network: stored data must load offline, and a request should fail and say so. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error, { queryKey }) => reportError(nameOf(queryKey), error) }),
  mutationCache: new MutationCache({
    onError: (error, _, __, { options }) => reportError(nameOf(options.mutationKey), error),
  }),
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});
