import type { LocationObstacle } from "./fix-source";

/** A browser that does not remember the user's answer goes on reporting "prompt", so the page remembers it. */
let answer: PermissionState = "prompt";

export async function findObstacle(): Promise<LocationObstacle | null> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return ({ granted: null, denied: "denied", prompt: "undecided" } as const)[state === "prompt" ? answer : state];
}

export async function askForeground(): Promise<void> {
  // The timeout starts at the user's answer, and the answer is all that is wanted.
  answer = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve("granted"),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
      { maximumAge: Infinity, timeout: 0 },
    ),
  );
}

// A browser has one location permission.
export const hasAlways = async (): Promise<boolean> => true;
export const askAlways = async (): Promise<void> => undefined;
