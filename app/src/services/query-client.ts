import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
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

/** Makes react-query's `onlineManager` and `focusManager` follow the phone. The rest of the app asks those two. */
export function followDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const update = (state: NetworkState): void => setOnline(state.isConnected !== false);
    // If a read fails, the app goes on as it was, and finds out by trying.
    const ask = (): void => void getNetworkStateAsync().then(update, (error) => reportError("networkState", error));
    ask();
    // A suspended app is not told of changes.
    const subscriptions = [addNetworkStateListener(update), AppState.addEventListener("change", ask)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => subscription.remove();
  });
}
