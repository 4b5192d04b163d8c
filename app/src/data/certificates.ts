import { and, eq, isNotNull, isNull } from "drizzle-orm";
import type { Db } from "./database";
import { getProfile, printedNameOf } from "./accounts";
import { certificates, type StoredCertificate } from "./schema";
import { getSetting } from "./settings";

const isOf = (userId: string, tourId: string): ReturnType<typeof and> =>
  and(eq(certificates.userId, userId), eq(certificates.tourId, tourId));

/** Adding it again changes nothing. */
export async function addCertificate(db: Db, certificate: typeof certificates.$inferInsert): Promise<void> {
  await db.insert(certificates).values(certificate).onConflictDoNothing();
}

/** Newest first. */
export async function listCertificates(db: Db, userId: string): Promise<StoredCertificate[]> {
  const held = await db.select().from(certificates).where(eq(certificates.userId, userId));
  return held.sort((a, b) => b.facts.completedAtMs - a.facts.completedAtMs);
}

export async function getCertificate(db: Db, userId: string, tourId: string): Promise<StoredCertificate | null> {
  return (await db.select().from(certificates).where(isOf(userId, tourId)).get()) ?? null;
}

export interface ShownCertificate extends StoredCertificate {
  issuer?: string;
  /** The public page still has another name. */
  nameUnsynced: boolean;
}

/** With the name that it will have once this phone has synced. */
export async function getShownCertificate(db: Db, userId: string, tourId: string): Promise<ShownCertificate | null> {
  const stored = await getCertificate(db, userId, tourId);
  if (!stored) return null;
  const { serial, facts, correctedName } = stored;
  const name = correctedName ?? (serial ? facts.name : printedNameOf(await getProfile(db, userId)));
  return {
    ...stored,
    facts: { ...facts, name },
    issuer: await getSetting(db, "issuer"),
    nameUnsynced: serial !== null && name !== facts.name,
  };
}

type Correction = Pick<StoredCertificate, "correctedName" | "correctionKey">;

export async function updateCertificate(
  db: Db,
  userId: string,
  tourId: string,
  change: Correction | Pick<StoredCertificate, "companions">,
): Promise<void> {
  await db.update(certificates).set(change).where(isOf(userId, tourId));
}

export async function correctPendingCertificates(db: Db, userId: string, correction: Correction): Promise<void> {
  await db
    .update(certificates)
    .set(correction)
    .where(and(eq(certificates.userId, userId), isNull(certificates.serial)));
}

/** For when the profile's name, which these corrections were to give, has lost to a later edit on another phone. */
export async function redirectCorrections(db: Db, userId: string, from: string, to: string): Promise<void> {
  await db
    .update(certificates)
    .set({ correctedName: to })
    .where(and(eq(certificates.userId, userId), eq(certificates.correctedName, from)));
}

interface UnsentCorrection {
  tourId: string;
  name: string;
  idempotencyKey: string;
}

/** Only of confirmed certificates: the server has no other to rename. */
export async function listUnsentCorrections(db: Db, userId: string): Promise<UnsentCorrection[]> {
  const rows = await db
    .select()
    .from(certificates)
    .where(and(eq(certificates.userId, userId), isNotNull(certificates.serial), isNotNull(certificates.correctedName)));
  return rows.map((row) => ({ tourId: row.tourId, name: row.correctedName!, idempotencyKey: row.correctionKey! }));
}

/** Changes nothing if the name has been corrected again since. */
export async function markCorrectionSent(db: Db, { tourId, idempotencyKey }: UnsentCorrection): Promise<void> {
  await db
    .update(certificates)
    .set({ correctedName: null })
    .where(and(eq(certificates.tourId, tourId), eq(certificates.correctionKey, idempotencyKey)));
}
