import { QueryClient } from "@tanstack/react-query";

/** Nothing waits silently for the network: stored data must load offline, and a request should fail and say so. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});
