// Bundles the app for Android and iOS, and checks that no simulator, API fake or server secret went into either.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportApp } from "./expo.mjs";

const FORBIDDEN_SOURCES = /\/(app\/src\/demo\/(?!absent)|core\/src\/simulation\/|app\/test\/|backend\/|__tests__\/)/;

const secret = randomUUID();
for (const name of ["SERVER_SECRET", "DATABASE_URL", "SMTP_URL"]) process.env[name] = secret;

for (const platform of ["android", "ios"]) {
  const folder = mkdtempSync(join(tmpdir(), "lake-trail-bundle-"));
  exportApp({ platform, folder, sourceMaps: true });
  const scripts = join(folder, "_expo/static/js", platform);
  const read = (ending) =>
    readFileSync(
      join(
        scripts,
        readdirSync(scripts).find((file) => file.endsWith(ending)),
      ),
      "utf8",
    );
  const bundle = read(".js");
  const ours = JSON.parse(read(".js.map")).sources.filter((source) => !source.includes("node_modules"));
  rmSync(folder, { recursive: true });

  assert(
    ours.some((source) => source.includes("/app/src/demo/absent")),
    "The source map does not list the app's files.",
  );
  assert.deepEqual(
    ours.filter((source) => FORBIDDEN_SOURCES.test(source)),
    [],
  );
  assert(!bundle.includes(secret), "A server setting is in the bundle.");
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of script, ${ours.length} files of ours, none for demo or test`,
  );
}
