import { MAX_SEARCH_MATCHES } from "@lake-trail/core/contracts";
import type { Friendship, NamedUser } from "@lake-trail/core/social";
import { and, desc, eq, inArray, isNotNull, ne, or, type SQL, sql } from "drizzle-orm";
import type { Db } from "./database";
import { friendships, users } from "./schema";

const { requesterId, addresseeId, status } = friendships;

export const NAMED_USER = { id: users.id, displayName: users.displayName };

const involving = (userId: string): SQL | undefined => or(eq(requesterId, userId), eq(addresseeId, userId));

export function between(oneId: string, otherId: string): SQL | undefined {
  return or(
    and(eq(requesterId, oneId), eq(addresseeId, otherId)),
    and(eq(requesterId, otherId), eq(addresseeId, oneId)),
  );
}

/**
 * Makes every other change to these users' friends and plans wait for this transaction, in any process.
 * Rows are locked in order of id, so that two such transactions cannot wait for each other.
 */
export function lockPeople(db: Db, ids: string[]): Promise<NamedUser[]> {
  return db.select(NAMED_USER).from(users).where(inArray(users.id, ids)).orderBy(users.id).for("no key update");
}

/** The owner of the address comes before anyone who took that address as a name. */
export function findPeople(db: Db, seekerId: string, wanted: { nameKey: string; email: string }): Promise<NamedUser[]> {
  const hasAddress = eq(users.email, wanted.email);
  return db
    .select(NAMED_USER)
    .from(users)
    .where(and(or(hasAddress, eq(users.nameKey, wanted.nameKey)), ne(users.id, seekerId), isNotNull(users.displayName)))
    .orderBy(desc(hasAddress), desc(users.createdAtMs), users.id)
    .limit(MAX_SEARCH_MATCHES);
}

export function readFriendships(db: Db, userId: string): Promise<(Friendship & { other: NamedUser })[]> {
  const otherId = sql`case when ${requesterId} = ${userId} then ${addresseeId} else ${requesterId} end`;
  return db
    .select({ requesterId, addresseeId, status, other: NAMED_USER })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherId))
    .where(involving(userId));
}

export function countFriends(db: Db, userId: string): Promise<number> {
  return db.$count(friendships, and(involving(userId), eq(status, "accepted")));
}
