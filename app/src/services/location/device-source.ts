import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { i18n } from "@/i18n";
import { reportError } from "../log";
import { type FixSource, type ReportedFix, toReportedFix } from "./fix-source";
import { untilInFront } from "./in-front";
import { findObstacle } from "./permissions";

/** The OS remembers this name across updates of the app: never change it. */
const TASK_NAME = "lake-trail-recording";

/** In the background, fixes wait this long in the library's memory, where a kill loses them. */
const BATCH_INTERVAL_MS = 5000;

/** Start holds up the recorder's queue while it waits for the app to be in front. */
const FRONT_TIMEOUT_MS = 5000;

const isStarted = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK_NAME);

export const deviceSource: FixSource = {
  outlivesRuntime: true,
  drainMs: 1500,
  findObstacle,
  isStarted,

  listen(receive) {
    // iOS also calls the task for each location error, with no locations.
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data, error }) => {
      if (error) reportError("locationTask", error);
      return receive((data?.locations ?? []).map(toReportedFix));
    });
  },

  async start() {
    // Android refuses to start the service from the background, and iOS would not keep it running.
    await untilInFront(FRONT_TIMEOUT_MS);
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      // Without this, Android sends a fix only every 25 m. With it, iOS has a filter, and may suspend the app.
      ...(Platform.OS === "android" && { distanceInterval: 0 }),
      timeInterval: 1000,
      deferredUpdatesInterval: BATCH_INTERVAL_MS,
      deferredUpdatesDistance: 0,
      // By default iOS pauses at a long stop and never resumes.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t("location.notificationTitle"),
        notificationBody: i18n.t("location.notificationBody"),
        killServiceOnDestroy: false,
      },
    });
  },

  async stop() {
    if (await isStarted()) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

/** Follows the phone, on screen only and never for a recording. Returns the function that stops it. */
export function watchPosition(onFix: (fix: ReportedFix) => void, { fullAccuracy = false } = {}): () => void {
  const options = fullAccuracy
    ? { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: 1000 }
    : { accuracy: Location.Accuracy.High, distanceInterval: 5 };
  const subscription = Location.watchPositionAsync({ ...options, mayShowUserSettingsDialog: false }, (position) =>
    onFix(toReportedFix(position)),
  ).catch((error) => reportError("watchPosition", error));
  return () => void subscription.then((started) => started?.remove());
}
