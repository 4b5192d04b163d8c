import {
  type Answer,
  EMAIL_SEARCHES_PER_USER,
  emailSchema,
  FRIEND_REQUESTS_PER_USER,
  type FriendList,
  MAX_SEARCH_MATCHES,
  nameKey,
  type Person,
  Refusal,
} from "@lake-trail/core/contracts";
import {
  checkRoomForFriend,
  effectOfRequest,
  friendListOf,
  type Friendship,
  type NamedUser,
  personOf,
} from "@lake-trail/core/social";
import { and, desc, eq, inArray, isNotNull, ne, not, or, type SQL, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { friendships, plannedTours, tourInvites, users } from "../db/schema";
import { type Context, inTransaction, requireUser } from "./context";
import { countUse } from "./limits";

const { requesterId, addresseeId, status } = friendships;

export const NAMED_USER = { id: users.id, displayName: users.displayName };

const involving = (userId: string): SQL | undefined => or(eq(requesterId, userId), eq(addresseeId, userId));

function isPair(oneId: string, otherId: string): SQL | undefined {
  return or(
    and(eq(requesterId, oneId), eq(addresseeId, otherId)),
    and(eq(requesterId, otherId), eq(addresseeId, oneId)),
  );
}

function countFriends(db: Db, userId: string): Promise<number> {
  return db.$count(friendships, and(involving(userId), eq(status, "accepted")));
}

export async function areFriends(db: Db, oneId: string, otherId: string): Promise<boolean> {
  return (await db.$count(friendships, and(isPair(oneId, otherId), eq(status, "accepted")))) > 0;
}

/** The owner of an address comes before anyone who took that address as a name. */
export async function searchPeople(context: Context, userId: string, query: string): Promise<Person[]> {
  const { data: email } = emailSchema.safeParse(query);
  if (email) await countUse(context, { what: "searches by e-mail address", who: userId, ...EMAIL_SEARCHES_PER_USER });
  const hasAddress = eq(users.email, email ?? "");
  const isFindable = and(isNotNull(users.displayName), not(users.hidden));
  const found = await context.db
    .select(NAMED_USER)
    .from(users)
    .where(and(or(hasAddress, eq(users.nameKey, nameKey(query))), ne(users.id, userId), isFindable))
    .orderBy(desc(hasAddress), desc(users.createdAtMs), users.id)
    .limit(MAX_SEARCH_MATCHES);
  return found.map(personOf);
}

export async function listFriends({ db }: Context, userId: string): Promise<FriendList> {
  const otherId = sql`case when ${requesterId} = ${userId} then ${addresseeId} else ${requesterId} end`;
  const rows = await db
    .select({ requesterId, addresseeId, status, other: NAMED_USER })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherId))
    .where(involving(userId));
  return friendListOf(userId, rows);
}

/**
 * Makes other changes to these users' friends and plans wait for this transaction, and returns the others whom people can
 * find. Only a named user may act. Rows are locked in order of id, so that two transactions cannot wait for each other.
 */
export async function lockWithOthers({ db }: Context, userId: string, otherIds: string[]): Promise<NamedUser[]> {
  const isInvolved = inArray(users.id, [userId, ...otherIds]);
  const people = await db.select(NAMED_USER).from(users).where(isInvolved).orderBy(users.id).for("no key update");
  if (!requireUser(people.find(({ id }) => id === userId)).displayName) {
    throw new Refusal("profile_required", "Set a display name first.");
  }
  return people.filter(({ id, displayName }) => id !== userId && displayName);
}

/** Runs `change` on what the two users have so far, with nothing else changing it meanwhile. */
async function changePair(
  outer: Context,
  [userId, otherId]: [string, string],
  change: (context: Context, friendship?: Friendship) => Promise<unknown>,
): Promise<FriendList> {
  await inTransaction(outer, async (context) => {
    const [other] = await lockWithOthers(context, userId, [otherId]);
    if (!other) throw new Refusal("not_found", "There is no other user with this id.");
    const [friendship] = await context.db.select().from(friendships).where(isPair(userId, otherId));
    await change(context, friendship);
  });
  return listFriends(outer, userId);
}

async function setAnswer({ db }: Context, userId: string, otherId: string, status: Answer): Promise<void> {
  if (status === "accepted") checkRoomForFriend([await countFriends(db, userId), await countFriends(db, otherId)]);
  await db.update(friendships).set({ status }).where(isPair(userId, otherId));
}

export function requestFriend(outer: Context, userId: string, otherId: string): Promise<FriendList> {
  return changePair(outer, [userId, otherId], async (context, friendship) => {
    const effect = effectOfRequest(userId, friendship);
    if (effect === "accept") await setAnswer(context, userId, otherId, "accepted");
    if (effect !== "send") return;

    const { db, now } = context;
    checkRoomForFriend([await countFriends(db, userId)]);
    await countUse(context, { what: "friend requests", who: userId, ...FRIEND_REQUESTS_PER_USER });
    await db.delete(friendships).where(isPair(userId, otherId));
    await db
      .insert(friendships)
      .values({ requesterId: userId, addresseeId: otherId, status: "pending", createdAtMs: now() });
  });
}

export function answerFriend(outer: Context, userId: string, otherId: string, status: Answer): Promise<FriendList> {
  return changePair(outer, [userId, otherId], async (context, friendship) => {
    if (friendship?.addresseeId === userId && friendship.status === status) return;
    if (friendship?.addresseeId !== userId || friendship.status !== "pending") {
      throw new Refusal("not_found", "No request from this user is waiting.");
    }
    await setAnswer(context, userId, otherId, status);
  });
}

export function withdrawRequest(outer: Context, userId: string, otherId: string): Promise<FriendList> {
  return changePair(outer, [userId, otherId], async ({ db }, friendship) => {
    if (friendship?.requesterId !== userId || friendship.status !== "pending") {
      throw new Refusal("not_found", "No request to this user is waiting.");
    }
    await db.delete(friendships).where(isPair(userId, otherId));
  });
}

async function cancelUnacceptedInvites(db: Db, ownerId: string, inviteeId: string): Promise<void> {
  const { userId, status, plannedTourId } = tourInvites;
  const planIds = db.select({ id: plannedTours.id }).from(plannedTours).where(eq(plannedTours.ownerId, ownerId));
  await db
    .delete(tourInvites)
    .where(and(eq(userId, inviteeId), ne(status, "accepted"), inArray(plannedTourId, planIds)));
}

export function dropFriend(outer: Context, userId: string, otherId: string): Promise<FriendList> {
  return changePair(outer, [userId, otherId], async ({ db }, friendship) => {
    if (friendship?.status !== "accepted") throw new Refusal("not_found", "This user is not a friend.");
    await db.delete(friendships).where(isPair(userId, otherId));
    await cancelUnacceptedInvites(db, userId, otherId);
    await cancelUnacceptedInvites(db, otherId, userId);
  });
}
