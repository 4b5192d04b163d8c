import type { CertificateFacts } from "@lake-trail/core/awards";
import { toBudapestClock } from "@lake-trail/core/calendar";
import { and, eq, ne, sql } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { certificates, finisherCounts, tours } from "../db/schema";
import type { Change } from "./change";
import type { Context } from "./context";

const TOKEN_BYTES = 16;
const LAKE_LETTERS = 3;
const SERIAL_DIGITS = 4;

/** Counted in the issuing transaction, so that the numbers have no gaps. */
async function nextSerial({ db }: Change, { lakeId, completedAtMs }: CertificateFacts): Promise<string> {
  const { year } = toBudapestClock(completedAtMs);
  const [{ finishers }] = await db
    .insert(finisherCounts)
    .values({ lakeId, year, finishers: 1 })
    .onConflictDoUpdate({
      target: [finisherCounts.lakeId, finisherCounts.year],
      set: { finishers: sql`${finisherCounts.finishers} + 1` },
    })
    .returning();
  return `${lakeId.slice(0, LAKE_LETTERS).toUpperCase()}-${year}-${String(finishers).padStart(SERIAL_DIGITS, "0")}`;
}

/** Completes the tour and issues its certificate, unless that has been done. */
export async function issueCertificate(change: Change, tourId: string, facts: CertificateFacts): Promise<void> {
  const { db, user, revision } = change;
  const completed = await db
    .update(tours)
    .set({ status: "completed", completedAtMs: facts.completedAtMs, revision })
    .where(and(eq(tours.id, tourId), ne(tours.status, "completed")))
    .returning();
  if (!completed.length) return;
  await db.insert(certificates).values({
    userId: user.id,
    tourId,
    serial: await nextSerial(change, facts),
    token: randomBytes(TOKEN_BYTES).toString("base64url"),
    issuedAtMs: change.now(),
    facts,
    revision,
  });
}

export async function findCertificate(
  { db }: Context,
  token: string,
): Promise<typeof certificates.$inferSelect | undefined> {
  if (!/^[\w-]+$/.test(token)) return undefined;
  const [certificate] = await db.select().from(certificates).where(eq(certificates.token, token));
  return certificate;
}
