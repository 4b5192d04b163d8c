// Gathers drizzle-kit's SQL files into one JSON file, which Metro and jest load and watch like any other source.
import { readMigrationFiles } from "drizzle-orm/migrator";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

const migrationsFolder = join(import.meta.dirname, "../src/data/migrations");
const scripts = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(""));
writeFileSync(join(migrationsFolder, "bundle.json"), `${JSON.stringify(scripts, null, 2)}\n`);
