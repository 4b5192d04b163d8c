import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { reportError } from "./log";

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
