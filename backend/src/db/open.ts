import type { OpenDatabase } from "./database";
import { seedCatalogue } from "./seed";

interface DatabaseSettings {
  databaseUrl?: string;
  dataDir: string;
  /** How long PostgreSQL may take to answer. Without it, as for an import, any time. */
  databaseTimeoutMs?: number;
}

/** PostgreSQL if an address is given, else the embedded database in the data folder; migrated and ready for use. */
export async function openDatabase(where: DatabaseSettings): Promise<OpenDatabase> {
  const database = where.databaseUrl
    ? await (await import("./postgres")).openPostgres(where.databaseUrl, where.databaseTimeoutMs)
    : await (await import("./embedded")).openEmbedded(where.dataDir);
  await seedCatalogue(database.db);
  return database;
}
