import type { OpenDatabase } from "./database";
import { seedCatalogue } from "./seed";

/** PostgreSQL if an address is given, else the embedded database in the data folder; migrated and ready for use. */
export async function openDatabase(where: { databaseUrl?: string; dataDir: string }): Promise<OpenDatabase> {
  const database = where.databaseUrl
    ? await (await import("./postgres")).openPostgres(where.databaseUrl)
    : await (await import("./embedded")).openEmbedded(where.dataDir);
  await seedCatalogue(database.db);
  return database;
}
