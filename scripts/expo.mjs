import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "..");
const APP = join(ROOT, "app");

/** Bundles the app for one platform. Only a demo bundle has the simulator. */
export function exportApp({ platform, folder, demo = false, sourceMaps = false }) {
  const cli = createRequire(join(APP, "package.json")).resolve("expo/bin/cli");
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1", LAKE_TRAIL_DEMO: demo ? "1" : "" };
  // A browser calls the server that it came from, so the http address of a development build must not stop its export.
  if (platform === "web") env.API_URL = "";
  const args = [cli, "export", "--platform", platform, "--output-dir", folder, "--no-bytecode"];
  if (sourceMaps) args.push("--source-maps");
  const run = spawnSync(process.execPath, args, { cwd: APP, env, encoding: "utf8" });
  if (run.status !== 0) {
    console.error(run.stdout, run.stderr);
    process.exit(1);
  }
}
