import { native, phone, setAppState } from "./phone";

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const ActivityType = { Other: 1, AutomotiveNavigation: 2, Fitness: 3, OtherNavigation: 4, Airborne: 5 };
export const PermissionStatus = { GRANTED: "granted", UNDETERMINED: "undetermined", DENIED: "denied" };

const response = (status: string) => ({ status, granted: status === "granted", canAskAgain: status !== "denied" });

/** Approximate access is "granted" too, and only the foreground response tells it apart. */
function foreground() {
  const { foreground: status, precise } = phone.permissions;
  return phone.os === "ios"
    ? { ...response(status), ios: { accuracy: precise ? "full" : "reduced" } }
    : {
        ...response(status),
        canAskAgain: status !== "denied" || phone.androidAsksAgain,
        android: { accuracy: status !== "granted" ? "none" : precise ? "fine" : "coarse" },
      };
}

export const hasServicesEnabledAsync = native(() => phone.servicesOn);
export const getForegroundPermissionsAsync = native(foreground);
export const getBackgroundPermissionsAsync = native(() => response(phone.permissions.always));

export const requestForegroundPermissionsAsync = native(() => {
  if (phone.permissions.foreground !== "granted" && foreground().canAskAgain) {
    const answer = phone.answers.foreground;
    phone.prompts.push("foreground");
    phone.androidAsksAgain = phone.permissions.foreground === "undetermined";
    phone.permissions.foreground = answer === "denied" ? "denied" : "granted";
    phone.permissions.precise = answer !== "approximate";
    phone.allowedOnce = answer === "once";
    if (phone.os === "ios") {
      // The answer comes while the dialog is still closing.
      setAppState("inactive");
      setImmediate(() => setAppState("active"));
    }
  }
  return foreground();
});

export const requestBackgroundPermissionsAsync = native(() => {
  if (phone.allowedOnce || phone.permissions.foreground !== "granted") return response("denied");
  // iOS does not notice its own dialog unless the app was active when it opened, and answers for the user.
  if (phone.os === "ios" && phone.appState !== "active") return response("denied");
  if (phone.permissions.always !== "granted") {
    phone.prompts.push("always");
    phone.permissions.always = phone.answers.always;
  }
  return response(phone.permissions.always);
});

export const watchPositionAsync = native((options, listener) => {
  phone.watches.set(listener, options);
  if (phone.lastPosition) listener(phone.lastPosition);
  return { remove: () => phone.watches.delete(listener) };
});

export const hasStartedLocationUpdatesAsync = native((name) => phone.registeredTasks.has(name));

export const startLocationUpdatesAsync = native((name, options) => {
  if (phone.permissions.foreground !== "granted") throw new Error("Not authorized to use location services");
  if (phone.os === "ios" && !phone.servicesOn) throw new Error("Location services are disabled");
  if (phone.os === "android" && phone.appState !== "active") {
    throw new Error("Foreground service cannot be started when the application is in the background");
  }
  phone.registeredTasks.set(name, options);
  // With location off, Android reports success and requests nothing.
  phone.gpsRunning = phone.servicesOn;
});

export const stopLocationUpdatesAsync = native((name) => {
  if (!phone.registeredTasks.delete(name)) throw new Error(`Task '${name}' not found`);
  phone.gpsRunning = false;
});
