import { AppState } from "react-native";

/** Resolves once the app is on screen with no system dialog over it. A dialog answers a moment before that. */
export function untilInFront(timeoutMs?: number): Promise<void> {
  if (AppState.currentState === "active") return Promise.resolve();
  return new Promise((resolve, reject) => {
    const giveUp = (): void => {
      subscription.remove();
      reject(new Error("The app is not on screen."));
    };
    const timer = timeoutMs === undefined ? undefined : setTimeout(giveUp, timeoutMs);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      clearTimeout(timer);
      subscription.remove();
      resolve();
    });
  });
}
