import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

/** Makes react-query's `onlineManager` and `focusManager` follow the phone. The rest of the app asks those two. */
export function followDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const update = (state: NetworkState): void => setOnline(state.isConnected !== false);
    // If the first read fails, the app counts as online and finds out by trying.
    getNetworkStateAsync().then(update, () => undefined);
    const subscription = addNetworkStateListener(update);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => subscription.remove();
  });
}
