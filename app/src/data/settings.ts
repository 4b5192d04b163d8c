import type { Language } from "@lake-trail/core/contracts";
import { eq } from "drizzle-orm";
import type { Db } from "./database";
import { settings } from "./schema";

/** What belongs to the phone, whoever is signed in. */
export interface Settings {
  currentUserId: string;
  /** The address of a user who was signed out without asking for it, until the next sign-in; otherwise empty. */
  lapsedEmail: string;
  /** Whose deleted account was wiped, until the next sign-in: that of the user who was signed in, or of one who had left. */
  wipedAccount: "" | "own" | "earlier";
  /** Whom the server last named as the issuer of its certificates; empty if nobody. */
  issuer: string;
  /** How to reach the server's operator, as it last said; empty if it did not. */
  operatorContact: string;
  /** What is left out follows the phone. */
  appearance: { language?: Language; theme?: "light" | "dark" };
  /** The version of the location disclosure that was last accepted. */
  disclosureVersion: number;
  optionalPermissionsAsked: boolean;
  notificationsAsked: boolean;
  alertsOn: boolean;
  keepAwake: boolean;
  /** The town that a day of a tour is heading for. Unless it `wasCovered` when chosen, covering it is reaching it. */
  goal: { tourId: string; date: string; town: string | null; wasCovered: boolean };
  /** How far the time on this phone's fixes was last ahead of its own clock. */
  fixClockAheadMs: number;
}

export async function getSetting<Name extends keyof Settings>(db: Db, name: Name): Promise<Settings[Name] | undefined> {
  const row = await db.select().from(settings).where(eq(settings.name, name)).get();
  return row?.value as Settings[Name] | undefined;
}

export async function putSetting<Name extends keyof Settings>(
  db: Db,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await db.insert(settings).values({ name, value }).onConflictDoUpdate({ target: settings.name, set: { value } });
}
