// Bundles the `lake-trail` command, so that an installed copy needs neither TypeScript nor the app's libraries.
import { build } from "esbuild";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./expo.mjs";

const outdir = join(ROOT, "dist/cli");
rmSync(outdir, { recursive: true, force: true });

await build({
  entryPoints: [join(ROOT, "backend/src/cli/main.ts")],
  outdir,
  outExtension: { ".js": ".mjs" },
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  // PGlite loads its WebAssembly from beside its own files.
  external: ["@electric-sql/pglite"],
  // The CommonJS libraries in the bundle still call `require` for Node's own modules.
  banner: {
    js: 'import { createRequire as requireAt } from "node:module"; const require = requireAt(import.meta.url);',
  },
  logLevel: "warning",
});
