import type { CertificateFacts } from "@lake-trail/core/awards";
import { toBudapestClock } from "@lake-trail/core/calendar";
import { MAX_NAME_CORRECTIONS, type PrintedCertificate, Refusal, type SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, ne, sql } from "drizzle-orm";
import { type Placeholders, prepared } from "../db/database";
import { certificates, finisherCounts, printedCertificates, tours } from "../db/schema";
import { type Change, changeRecords, type Context, keyedHash } from "./context";
import { readableCode } from "./coupons";
import { loadRecords } from "./records";
import { ownTour, type Tour } from "./tours";

const LAKE_LETTERS = 3;
const NUMBER_DIGITS = 4;
const CHECK_LETTERS = 4;
const TOKEN_LENGTH = 24;
/** Release 0.1.0 made tokens up at random. They are shorter, so a phone cannot pass off a derived one as such. */
const RANDOM_TOKEN = /^[\w-]{22}$/;

/** The token is derived, so that a certificate issued again after a restore has the address that was printed. */
const tokenFor = (change: Change, tourId: string): string =>
  keyedHash(change, "certificate", change.user.email, tourId).slice(0, TOKEN_LENGTH);

/**
 * A restore sets the count of finishers back, and nothing in the database shows it. The check letters keep two people
 * with one number apart, and prove to the server that it gave a serial which it has lost.
 */
function withCheckLetters(change: Change, tourId: string, number: string): string {
  const hash = Buffer.from(keyedHash(change, "serial", change.user.email, tourId, number), "base64url");
  return `${number}-${readableCode(hash.subarray(0, CHECK_LETTERS))}`;
}

const countFinisher = prepared((db, count: Placeholders<{ lakeId: string; year: number }>) => {
  const { lakeId, year, finishers } = finisherCounts;
  return db
    .insert(finisherCounts)
    .values({ ...count, finishers: 1 })
    .onConflictDoUpdate({ target: [lakeId, year], set: { finishers: sql`${finishers} + 1` } })
    .returning();
});

/** The next finisher's number, as VEL-2027-0042. Counted in the issuing transaction, so that none is skipped. */
async function nextNumber({ db }: Change, { lakeId, completedAtMs }: CertificateFacts): Promise<string> {
  const { year } = toBudapestClock(completedAtMs);
  const [{ finishers }] = await countFinisher(db, { lakeId, year });
  return `${lakeId.slice(0, LAKE_LETTERS).toUpperCase()}-${year}-${String(finishers).padStart(NUMBER_DIGITS, "0")}`;
}

const completeTour = prepared((db, { id, ...set }: Placeholders<Pick<Tour, "id" | "completedAtMs" | "revision">>) =>
  db
    .update(tours)
    .set({ ...set, status: "completed" })
    .where(and(eq(tours.id, id), ne(tours.status, "completed")))
    .returning({ id: tours.id }),
);

const findPrinted = prepared((db, { tourId }: Placeholders<{ tourId: string }>) =>
  db.select().from(printedCertificates).where(eq(printedCertificates.tourId, tourId)),
);

const insertCertificate = prepared((db, row: Placeholders<typeof certificates.$inferInsert>) =>
  db.insert(certificates).values(row),
);

/** Completes the tour and issues its certificate, unless that has been done. */
export async function issueCertificate(change: Change, tourId: string, facts: CertificateFacts): Promise<void> {
  const { db, user, revision } = change;
  const completed = await completeTour(db, { id: tourId, completedAtMs: facts.completedAtMs, revision });
  if (!completed.length) return;
  const [printed] = await findPrinted(db, { tourId });
  // Also for a serial that comes back, since a restored count lacks this finisher.
  const number = await nextNumber(change, facts);
  await insertCertificate(db, {
    userId: user.id,
    tourId,
    serial: printed?.serial ?? withCheckLetters(change, tourId, number),
    token: printed?.token ?? tokenFor(change, tourId),
    issuedAtMs: change.now(),
    facts,
    revision,
  });
}

/**
 * Notes the serial and address that a phone holds for a tour, in case a restore has lost them. That earns nothing: the
 * tour's sessions must complete it again. The phone's `sentTourId` differs from `tourId` if the tour has been merged.
 */
export async function notePrintedCertificate(
  change: Change,
  tourId: string,
  sentTourId: string,
  { serial, verifyUrl }: PrintedCertificate,
): Promise<void> {
  const { db, revision } = change;
  const token = verifyUrl.slice(verifyUrl.lastIndexOf("/") + 1);
  const isOwnToken = RANDOM_TOKEN.test(token) || token === tokenFor(change, sentTourId);
  if (!isOwnToken) return;
  const [holder] = await db.select().from(certificates).where(eq(certificates.token, token));
  if (holder && (holder.tourId !== tourId || holder.serial === serial)) return;

  const isOwnSerial = serial === withCheckLetters(change, sentTourId, serial.slice(0, -CHECK_LETTERS - 1));
  // One note a tour, so that check letters cannot be found by trying them all.
  const noted = await db
    .insert(printedCertificates)
    .values({ tourId, token, serial: isOwnSerial ? serial : null })
    .onConflictDoNothing()
    .returning();
  // Another phone may have sent the lap first.
  if (noted.length && isOwnSerial) {
    await db.update(certificates).set({ serial, revision }).where(eq(certificates.tourId, tourId));
  }
}

/**
 * Puts another name on a certificate, under the same serial and address. The owner's correction has an idempotency key,
 * and counts once however often it is sent. The operator's has none, and is neither counted nor limited.
 */
export function renameCertificate(
  context: Context,
  userId: string,
  tourId: string,
  { name, idempotencyKey }: { name: string; idempotencyKey?: string },
): Promise<SyncRecords> {
  return changeRecords(context, userId, async (change) => {
    const { db, revision } = change;
    const { id } = await ownTour(change, userId, tourId);
    const [held] = await db.select().from(certificates).where(eq(certificates.tourId, id));
    if (!held) throw new Refusal("not_found", "This tour has no certificate.");

    const isDone = name === held.facts.name || held.correctionKeys.some((key) => key === idempotencyKey);
    if (!isDone) {
      const correctionKeys = held.correctionKeys.concat(idempotencyKey ?? []);
      if (correctionKeys.length > MAX_NAME_CORRECTIONS) {
        throw new Refusal(
          "too_many_corrections",
          `A certificate's name can be corrected ${MAX_NAME_CORRECTIONS} times.`,
        );
      }
      const facts = { ...held.facts, name };
      await db.update(certificates).set({ facts, correctionKeys, revision }).where(eq(certificates.id, held.id));
    }
    return loadRecords(change, userId, { certificates: { id } });
  });
}

type FoundCertificate = typeof certificates.$inferSelect & {
  /** The print that bears this address may show a serial which could not be given back. */
  hasNewSerial: boolean;
};

export async function findCertificate({ db }: Context, token: string): Promise<FoundCertificate | undefined> {
  if (!/^[\w-]+$/.test(token)) return undefined;
  const [printed] = await db.select().from(printedCertificates).where(eq(printedCertificates.token, token));
  const [certificate] = await db
    .select()
    .from(certificates)
    .where(printed ? eq(certificates.tourId, printed.tourId) : eq(certificates.token, token));
  return certificate && { ...certificate, hasNewSerial: printed?.serial === null };
}
