import { execFileSync } from "node:child_process";
import { join } from "node:path";

/** The manifest and plist as a native build would get them, with every plugin applied. */
function resolve(settings: Record<string, string>) {
  const unset = { API_URL: "", GOOGLE_MAPS_ANDROID_KEY: "", GOOGLE_MAPS_IOS_KEY: "" };
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", ...unset, ...settings };
  const args = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const config = JSON.parse(execFileSync(process.execPath, args, { cwd: join(__dirname, ".."), env }).toString());
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = (removed: boolean) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  const metaData = Object.fromEntries(
    manifest.application[0]["meta-data"].map(({ $ }) => [
      $["android:name"],
      $["android:value"] ?? $["android:resource"],
    ]),
  );
  return { config, ios, plist: ios.infoPlist, granted: permissions(false), removed: permissions(true), metaData };
}

describe("with no settings", () => {
  let build;
  beforeAll(() => (build = resolve({})));

  test("Android may record in the background, and does not crash at the first fix", () => {
    expect(build.granted).toEqual(
      expect.arrayContaining([
        "RECEIVE_BOOT_COMPLETED",
        "ACCESS_FINE_LOCATION",
        "ACCESS_BACKGROUND_LOCATION",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_LOCATION",
        "POST_NOTIFICATIONS",
      ]),
    );
    expect(build.metaData["expo.modules.location.foreground_service_icon"]).toMatch(/^@drawable/);
  });

  test("Android may add a picture, and not read the gallery", () => {
    expect(build.granted).toContain("WRITE_EXTERNAL_STORAGE");
    expect(build.granted.filter((name) => name.startsWith("READ_MEDIA"))).toEqual([]);
    expect(build.removed).toEqual(
      expect.arrayContaining(["IMAGES", "VIDEO", "AUDIO", "VISUAL_USER_SELECTED"].map((kind) => `READ_MEDIA_${kind}`)),
    );
  });

  test("iOS may record in the background, and write to the database while locked", () => {
    expect(build.plist.UIBackgroundModes).toContain("location");
    expect(build.plist.UIUserInterfaceStyle).toBe("Automatic");
    expect(build.ios.entitlements).not.toHaveProperty(["com.apple.developer.default-data-protection"]);
  });

  test("notifications are local: they have an icon, and nothing asks for push", () => {
    expect(build.metaData["expo.modules.notifications.default_notification_icon"]).toMatch(/^@drawable/);
    expect(build.ios.entitlements).not.toHaveProperty(["aps-environment"]);
    expect(build.plist.UIBackgroundModes).not.toContain("remote-notification");
    expect(build.removed).toContain("com.google.android.c2dm.permission.RECEIVE");
  });

  test("every iOS prompt has our own words, in both languages", () => {
    const { en, hu } = build.config.locales;
    const prompts = Object.keys(build.plist).filter((key) =>
      /^NS(Location|Photo|Motion|FaceID).*Description$/.test(key),
    );
    expect(prompts.sort()).toEqual(Object.keys(hu.ios).sort());
    for (const key of prompts) {
      expect(build.plist[key]).toBe(en.ios[key]);
      expect(hu.ios[key]).not.toBe(en.ios[key]);
    }
  });

  test("the app knows that it has no map key", () => {
    expect(build.config.extra).toEqual({ hasMapsKey: { android: false, ios: false } });
    expect(build.metaData).not.toHaveProperty(["com.google.android.geo.API_KEY"]);
  });
});

test("map keys, the build number and the API's address come from the environment", () => {
  const build = resolve({
    GOOGLE_MAPS_ANDROID_KEY: "a-key",
    GOOGLE_MAPS_IOS_KEY: "i-key",
    API_URL: "https://api.test",
    BUILD_NUMBER: "7",
  });

  expect(build.metaData["com.google.android.geo.API_KEY"]).toBe("a-key");
  expect([build.plist.CFBundleVersion, build.config.android.versionCode]).toEqual(["7", 7]);
  expect(build.plist.GMSApiKey).toBe("i-key");
  expect(build.config.extra).toEqual({ apiUrl: "https://api.test", hasMapsKey: { android: true, ios: true } });
});

test("a development build may call the server in clear, and a release build may not", () => {
  const API_URL = "http://192.0.2.7:8080";
  expect(resolve({ API_URL }).config.extra.apiUrl).toBe(API_URL);

  // The command by which a native release build bundles its script. It deletes its output file first.
  const output = join(__dirname, "../.cache/refused.bundle");
  const bundle = ["export:embed", "--platform", "android", "--dev", "false", "--bundle-output", output];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_ENV: undefined, API_URL };
  const args = [require.resolve("expo/bin/cli"), ...bundle];
  expect(() => execFileSync(process.execPath, args, { cwd: join(__dirname, ".."), env, stdio: "pipe" })).toThrow(
    "API_URL must start with https://",
  );
});
