import { eq, lt, sql } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import type { Db } from "../db/database";
import { deletedCoupons, devices, generatedSettings, mailedCodes, rateLimits } from "../db/schema";
import type { Context } from "./context";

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
  for (const table of [deletedCoupons, devices, mailedCodes, rateLimits])
    await db.delete(table).where(lt(table.expiresAtMs, now()));
}
