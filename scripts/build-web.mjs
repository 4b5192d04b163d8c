// Bundles the browser app into dist/, unless its sources are unchanged: `build-web.mjs web-demo web`.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { exportApp, ROOT } from "./expo.mjs";

const filesIn = (folder, recursive) =>
  readdirSync(join(ROOT, folder), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.parentPath.includes("__tests__"))
    .map((entry) => join(entry.parentPath, entry.name));

const sources = [
  join(ROOT, "package-lock.json"),
  ...filesIn("app", false),
  ...["app/src", "app/assets", "core/src"].flatMap((folder) => filesIn(folder, true)),
];
const hash = createHash("sha256");
for (const file of sources.sort()) hash.update(file).update(readFileSync(file));
const fingerprint = hash.digest("hex");

for (const name of process.argv.slice(2)) {
  const stamp = join(ROOT, "dist", `${name}.sources`);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) continue;
  console.error(`Bundling the browser app (${name}); the first time takes about a minute.`);
  exportApp({ platform: "web", folder: join(ROOT, "dist", name), demo: name === "web-demo" });
  writeFileSync(stamp, fingerprint);
}
