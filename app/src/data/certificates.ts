import { and, eq, isNotNull, type SQLWrapper } from "drizzle-orm";
import type { Db } from "./database";
import { certificates, type StoredCertificate } from "./schema";

/** Newest first. */
export async function listCertificates(db: Db, userId: string): Promise<StoredCertificate[]> {
  const held = await db.select().from(certificates).where(eq(certificates.userId, userId));
  return held.sort((a, b) => b.facts.completedAtMs - a.facts.completedAtMs);
}

export async function getCertificate(db: Db, userId: string, tourId: string): Promise<StoredCertificate | null> {
  const isIt = and(eq(certificates.userId, userId), eq(certificates.tourId, tourId));
  return (await db.select().from(certificates).where(isIt).get()) ?? null;
}

/** The tours whose completion the server has confirmed. */
export function certifiedTourIds(db: Db): SQLWrapper {
  return db.select({ id: certificates.tourId }).from(certificates).where(isNotNull(certificates.serial));
}

export async function isCertified(db: Db, tourId: string): Promise<boolean> {
  return (await db.$count(certificates, and(eq(certificates.tourId, tourId), isNotNull(certificates.serial)))) > 0;
}
