// What the phone does for a server that was restored from a backup, and so lacks all that came after it.
import type { User } from "@lake-trail/core/contracts";
import { and, eq, gte, isNotNull, sql } from "drizzle-orm";
import { deleteUser, getProfile, getProfileOf, putProfile, RECORD_TABLES } from "./accounts";
import type { Db } from "./database";
import { isTourOver } from "./outbox";
import { certificates, fixes, profiles, sessions, tours } from "./schema";
import { deleteEmptyTours } from "./server-records";

/** Marks everything to be sent and pulled again. A session that the server still holds costs one request. */
export async function resetSync(db: Db, userId: string): Promise<void> {
  const isFromElsewhere = and(eq(sessions.userId, userId), eq(sessions.restored, true));
  const hasWholeTrack = gte(db.$count(fixes, eq(fixes.sessionKey, sessions.key)), sessions.pointCount);
  await db
    .update(sessions)
    .set({ restored: false })
    .where(and(isFromElsewhere, eq(sessions.state, "finished"), hasWholeTrack));
  // The rest come back with the pull, or from their own phone. Kept, they would show progress that can earn nothing.
  await db.delete(sessions).where(isFromElsewhere);
  await deleteEmptyTours(db, userId);

  await db.update(sessions).set({ syncState: "local", refusal: null }).where(eq(sessions.userId, userId));
  await db
    .update(tours)
    .set({ abandonPending: true })
    .where(and(eq(tours.userId, userId), isTourOver));
  await db
    .update(profiles)
    .set({ uploadPending: true })
    .where(and(eq(profiles.userId, userId), isNotNull(profiles.displayName)));
  await db
    .update(certificates)
    .set({ correctedName: sql`coalesce(${certificates.correctedName}, json_extract(${certificates.facts}, '$.name'))` })
    .where(and(eq(certificates.userId, userId), isNotNull(certificates.correctionKey)));
  await putProfile(db, { userId, syncCursor: 0 });
}

/**
 * An account that is younger than the backup gets a new id at its next sign-in. This moves what the phone holds for the
 * address to that id. Wipe a deleted account first, which looks the same.
 */
export async function adoptLostAccount(db: Db, { id: userId, email }: User): Promise<void> {
  const lost = await getProfileOf(db, email);
  if (!lost || (await getProfile(db, userId))) return;
  for (const table of RECORD_TABLES) await db.update(table).set({ userId }).where(eq(table.userId, lost.userId));
  await deleteUser(db, lost.userId);
  await putProfile(db, { ...lost, userId });
  await resetSync(db, userId);
}
