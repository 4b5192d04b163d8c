// Installs the dependencies unless those of this lock file are already there.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";

const root = new URL("..", import.meta.url);
const stamp = new URL("node_modules/.installed-lock", root);
const lockHash = () =>
  createHash("sha256")
    .update(readFileSync(new URL("package-lock.json", root)))
    .digest("hex");

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== lockHash()) {
  const verb = existsSync(new URL("node_modules/.package-lock.json", root)) ? "install --no-save" : "ci";
  // npm's output goes to stderr, so that `replay --json` prints only its results.
  execSync(`npm ${verb} --include=dev --ignore-scripts`, { cwd: root, stdio: ["ignore", 2, 2] });
  rmSync(stamp, { force: true });
  writeFileSync(stamp, lockHash());
}
