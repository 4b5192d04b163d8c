import type { ExpoConfig } from "expo/config";
import { withDangerousMod, withEntitlementsPlist } from "expo/config-plugins";
import { version } from "./package.json";

const APP_ID = process.env.APP_ID || "app.laketrail.tracker";
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);
const apiUrl = process.env.API_URL || undefined;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

// Expo sets NODE_ENV to "production" while it bundles the script of a release build, however that was started.
if (process.env.NODE_ENV === "production" && apiUrl && !apiUrl.startsWith("https://")) {
  throw new Error("API_URL must start with https:// in a release build: codes, tokens and tracks travel there.");
}

const BRAND_COLOR = "#0B5560";

const PURPOSES = {
  en: {
    whileInUse: "Your location measures your distance, speed and progress round the lake, and shows you on the map.",
    always: "Your location keeps measuring your trip round the lake while the phone is locked or the app is closed.",
    motion: "The app does not read your motion activity.",
    addPhoto: "Your certificate is saved to your photos when you ask for it.",
  },
  hu: {
    whileInUse:
      "A helyzetedből mérjük a távot, a sebességet és a haladásodat a tó körül, és ez alapján látszol a térképen.",
    always: "A helyzetedből akkor is mérjük az utadat a tó körül, ha a telefon le van zárva vagy az app nincs nyitva.",
    motion: "Az app nem olvassa a mozgási adataidat.",
    addPhoto: "Az okleveledet a fotóid közé mentjük, amikor kéred.",
  },
};

const purposeStrings = ({ whileInUse, always, motion, addPhoto }: typeof PURPOSES.en): Record<string, string> => ({
  NSLocationWhenInUseUsageDescription: whileInUse,
  NSLocationAlwaysAndWhenInUseUsageDescription: always,
  NSLocationAlwaysUsageDescription: always,
  NSPhotoLibraryAddUsageDescription: addPhoto,
  // Never shown, but the App Store asks for these of any app whose libraries link the photo and motion APIs.
  NSMotionUsageDescription: motion,
  NSPhotoLibraryUsageDescription: addPhoto,
});

const config: ExpoConfig = {
  name: "Lake Trail Tracker",
  slug: "lake-trail-tracker",
  version,
  scheme: "laketrail",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: purposeStrings(PURPOSES.en) }, hu: { ios: purposeStrings(PURPOSES.hu) } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: purposeStrings(PURPOSES.en),
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    permissions: [
      // Every fix arrives through a persisted job: without this the process crashes on the first one.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.POST_NOTIFICATIONS",
    ],
    blockedPermissions: [
      // Expo's template asks to draw over other apps.
      "android.permission.SYSTEM_ALERT_WINDOW",
      // expo-notifications brings this for push messages, and the app's notifications are all local.
      "com.google.android.c2dm.permission.RECEIVE",
      // The app only adds pictures, and Play rejects needless access to the whole gallery.
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.READ_MEDIA_AUDIO",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-media-library", { granularPermissions: [] }],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(PURPOSES) }],
    "expo-sqlite",
    "expo-font",
    "@react-native-community/datetimepicker",
  ],
  extra: {
    apiUrl,
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

/** Runs only when a native project is written: a browser takes the address from its page. */
function withAddressCheck(unchecked: ExpoConfig, platform: "android" | "ios"): ExpoConfig {
  return withDangerousMod(unchecked, [
    platform,
    (project) => {
      if (/^https?:\/\/./.test(apiUrl ?? "")) return project;
      throw new Error("Set API_URL to the server's address, such as https://api.example.org: nobody could sign in.");
    },
  ]);
}

/** expo-notifications' plugin always adds the push entitlement. This runs after it, since mods run last to first. */
const withoutPush = (pushing: ExpoConfig): ExpoConfig =>
  withEntitlementsPlist(pushing, (project) => {
    delete project.modResults["aps-environment"];
    return project;
  });

export default withAddressCheck(withAddressCheck(withoutPush(config), "android"), "ios");
