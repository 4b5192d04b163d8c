import { PGlite } from "@electric-sql/pglite";
import { createHash, randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdtempSync, readFileSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { MIGRATIONS_FOLDER } from "../src/paths";
import { openDatabase } from "../src/services/database";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  /** Set on PostgreSQL only. */
  databaseUrl?: string;
  dataDir: string;
  remove(): Promise<void>;
}

/** Creating an embedded database takes seconds and copying one does not, so one is kept for each set of migrations. */
async function embeddedTemplate(): Promise<string> {
  const journal = readFileSync(join(MIGRATIONS_FOLDER, "meta/_journal.json"));
  const template = join(import.meta.dirname, "../.cache", `data-${createHash("sha1").update(journal).digest("hex")}`);
  if (existsSync(template)) return template;
  const draft = `${template}-${randomUUID()}`;
  await (await openDatabase({ dataDir: draft })).close();
  if (existsSync(template)) rmSync(draft, { recursive: true });
  else renameSync(draft, template);
  return template;
}

async function administer(statement: string, url = POSTGRES_URL): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function restoreEmbedded(dump: string, dataDir: string): Promise<void> {
  const client = await PGlite.create(join(dataDir, "pglite"));
  await client.exec(dump).finally(() => client.close());
}

/**
 * A fresh database, or one restored from the SQL of `dump`: on the PostgreSQL server of TEST_DATABASE_URL if that is set,
 * else an embedded one.
 */
export async function createTestDatabase(dump?: string): Promise<TestDatabase> {
  const dataDir = mkdtempSync(join(tmpdir(), "lake-trail-"));
  const removeFolder = async () => rmSync(dataDir, { recursive: true, force: true });
  if (!POSTGRES_URL) {
    if (dump) await restoreEmbedded(dump, dataDir);
    else cpSync(await embeddedTemplate(), dataDir, { recursive: true });
    return { dataDir, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const databaseUrl = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  if (dump) await administer(dump, databaseUrl);
  return { databaseUrl, dataDir, remove: () => administer(`drop database ${name} with (force)`).then(removeFolder) };
}
