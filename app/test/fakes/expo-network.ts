import { nativeCalls, phone } from "./phone";

export const getNetworkStateAsync = nativeCalls()(() => ({ isConnected: phone.online }));

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  phone.networkListeners.add(listener);
  return { remove: () => phone.networkListeners.delete(listener) };
}
