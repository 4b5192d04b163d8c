import { CHALLENGES } from "@lake-trail/core/awards";
import {
  BUNDLED_LAKE_VERSIONS,
  BUNDLED_LAKES,
  isImportedRoute,
  type Lake,
  nextImportedRoute,
  withNewerPlaces,
} from "@lake-trail/core/lakes";
import { eq, lt, sql } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import type { Db, OpenDatabase } from "../db/database";
import {
  cancelledInvites,
  deletedCoupons,
  devices,
  generatedSettings,
  lakeVersions,
  mailedCodes,
  partners,
  rateLimits,
} from "../db/schema";
import { OperatorError } from "../operator-error";
import type { Context } from "./context";
import { changeLake, lakeRow, putLake, readLake } from "./lakes";

const SAMPLE_LOCATIONS = 3;

interface DatabaseSettings {
  databaseUrl?: string;
  dataDir: string;
  /** How long PostgreSQL may take to answer. Without it, as for an import, any time. */
  databaseTimeoutMs?: number;
}

/**
 * Stores a route that a release has brought, with the places in use. If it would supersede an imported route, that is
 * stored once more above it, and so stays in force.
 */
export function addBundledRoute(db: Db, bundled: Lake): Promise<void> {
  return changeLake(db, bundled.id, async (db, newest) => {
    if (await readLake(db, bundled.id, bundled.routeVersion)) return;
    await putLake(db, withNewerPlaces(bundled, newest));
    if (isImportedRoute(newest.routeVersion) && newest.routeVersion < bundled.routeVersion) {
      await putLake(db, { ...newest, routeVersion: nextImportedRoute(bundled.routeVersion) });
    }
  });
}

/** Adds the bundled routes, and a sample partner for each challenge, where they are missing. What is there stays. */
export async function seedCatalogue(db: Db): Promise<void> {
  const first = BUNDLED_LAKE_VERSIONS.filter(({ routeVersion }) => routeVersion === 1);
  await db.insert(lakeVersions).values(first.map(lakeRow)).onConflictDoNothing();
  for (const lake of BUNDLED_LAKE_VERSIONS) if (!first.includes(lake)) await addBundledRoute(db, lake);

  const samples = CHALLENGES.map(({ id, lakeId }) => {
    const towns = BUNDLED_LAKES[lakeId ?? "balaton"].towns.slice(0, SAMPLE_LOCATIONS);
    const locations = towns.map(({ name, lat, lon }) => ({ name: "Minta Fagyizó", address: name, lat, lon }));
    return { challengeId: id, locations, sample: true };
  });
  await db.insert(partners).values(samples).onConflictDoNothing();
}

/** Opens PostgreSQL if an address is given, else the embedded database in the data folder; migrated and ready for use. */
export async function openDatabase(where: DatabaseSettings): Promise<OpenDatabase> {
  const database = where.databaseUrl
    ? await (await import("../db/postgres")).openPostgres(where.databaseUrl, where.databaseTimeoutMs)
    : await (await import("../db/embedded")).openEmbedded(where.dataDir);
  await seedCatalogue(database.db);
  return database;
}

/** The demo's secret. It lives in the database, so that restarts and further processes accept the same tokens. */
export async function generatedSecret(db: Db): Promise<string> {
  const name = "secret";
  await db
    .insert(generatedSettings)
    .values({ name, value: randomBytes(32).toString("base64url") })
    .onConflictDoNothing();
  const [{ value }] = await db.select().from(generatedSettings).where(eq(generatedSettings.name, name));
  return value;
}

export async function checkDatabase({ db }: Context): Promise<void> {
  await db.execute(sql`select 1`);
}

export async function deleteExpired({ db, now }: Context): Promise<void> {
  for (const table of [cancelledInvites, deletedCoupons, devices, mailedCodes, rateLimits])
    await db.delete(table).where(lt(table.expiresAtMs, now()));
}

export async function refuseSamplePartners(db: Db): Promise<void> {
  const samples = await db.select().from(partners).where(eq(partners.sample, true));
  if (!samples.length) return;
  const challenges = samples.map(({ challengeId }) => challengeId).join(", ");
  throw new OperatorError(
    `Production mode needs real partners, and these have samples: ${challenges}. Run import-partners.`,
  );
}
