// Bundles the app for Android and iOS, compiles each with Hermes, and checks that no simulator, API fake or server
// secret went into either.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { exportApp, ROOT } from "./expo.mjs";

const FORBIDDEN_SOURCES = /\/(app\/src\/demo\/(?!absent)|core\/src\/simulation\/|app\/test\/|backend\/|__tests__\/)/;

const HERMES_PROGRAMS = { linux: "linux64-bin/hermesc", darwin: "osx-bin/hermesc", win32: "win64-bin/hermesc.exe" };

/** Uses the compiler and options of a release build, and gives the size of the bytecode. */
function compileWithHermes(script) {
  const reactNative = createRequire(join(ROOT, "app/package.json")).resolve("react-native/package.json");
  const hermes = dirname(createRequire(reactNative).resolve("hermes-compiler/package.json"));
  const compiler = join(hermes, "hermesc", HERMES_PROGRAMS[process.platform]);
  // The compiler for Linux is published for x86-64 only.
  const [program, ...args] =
    process.platform === "linux" && process.arch !== "x64" ? ["qemu-x86_64", compiler] : [compiler];
  execFileSync(program, [...args, "-w", "-O", "-emit-binary", "-out", `${script}.hbc`, script], { stdio: "inherit" });
  return statSync(`${script}.hbc`).size;
}

const secret = randomUUID();
for (const name of ["SERVER_SECRET", "DATABASE_URL", "SMTP_URL"]) process.env[name] = secret;

for (const platform of ["android", "ios"]) {
  const folder = mkdtempSync(join(tmpdir(), "lake-trail-bundle-"));
  exportApp({ platform, folder, sourceMaps: true });
  const scripts = join(folder, "_expo/static/js", platform);
  const scriptName = readdirSync(scripts).find((file) => file.endsWith(".js"));
  const script = join(scripts, scriptName);
  const bundle = readFileSync(script, "utf8");
  const { sources } = JSON.parse(readFileSync(`${script}.map`, "utf8"));
  const ours = sources.filter((source) => !source.includes("node_modules"));
  const bytecodeBytes = compileWithHermes(script);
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
    `${platform}: ${(bytecodeBytes / 1e6).toFixed(1)} MB of Hermes bytecode, ${ours.length} files of ours, none for demo or test`,
  );
}
