import { and, eq } from "drizzle-orm";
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
