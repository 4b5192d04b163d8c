import {
  type Answer,
  EMAIL_SEARCHES_PER_USER,
  emailSchema,
  FRIEND_REQUESTS_PER_USER,
  type FriendList,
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
import { between, countFriends, findPeople, lockPeople, readFriendships } from "../db/friends";
import { cancelUnacceptedInvites } from "../db/plans";
import { friendships } from "../db/schema";
import { existing } from "./accounts";
import { type Context, inTransaction } from "./context";
import { spendAllowance } from "./rate-limits";

export async function searchPeople(context: Context, userId: string, query: string): Promise<Person[]> {
  const { data: email } = emailSchema.safeParse(query);
  if (email)
    await spendAllowance(context, { what: "searches by e-mail address", who: userId, ...EMAIL_SEARCHES_PER_USER });
  return (await findPeople(context.db, userId, { nameKey: nameKey(query), email: email ?? "" })).map(personOf);
}

export async function listFriends({ db }: Context, userId: string): Promise<FriendList> {
  return friendListOf(userId, await readFriendships(db, userId));
}

/** Locks the caller and the others, and returns the others whom people can find. Only a named user may act. */
export async function lockWithOthers({ db }: Context, userId: string, otherIds: string[]): Promise<NamedUser[]> {
  const people = await lockPeople(db, [userId, ...otherIds]);
  if (!existing(people.find(({ id }) => id === userId)).displayName) {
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
    const [friendship] = await context.db.select().from(friendships).where(between(userId, otherId));
    await change(context, friendship);
  });
  return listFriends(outer, userId);
}

async function setAnswer({ db }: Context, userId: string, otherId: string, status: Answer): Promise<void> {
  if (status === "accepted") checkRoomForFriend([await countFriends(db, userId), await countFriends(db, otherId)]);
  await db.update(friendships).set({ status }).where(between(userId, otherId));
}

export function requestFriend(outer: Context, userId: string, otherId: string): Promise<FriendList> {
  return changePair(outer, [userId, otherId], async (context, friendship) => {
    const effect = effectOfRequest(userId, friendship);
    if (effect === "accept") await setAnswer(context, userId, otherId, "accepted");
    if (effect !== "send") return;

    const { db, now } = context;
    checkRoomForFriend([await countFriends(db, userId)]);
    await spendAllowance(context, { what: "friend requests", who: userId, ...FRIEND_REQUESTS_PER_USER });
    await db.delete(friendships).where(between(userId, otherId));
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
    await db.delete(friendships).where(between(userId, otherId));
  });
}

export function dropFriend(outer: Context, userId: string, otherId: string): Promise<FriendList> {
  return changePair(outer, [userId, otherId], async ({ db }, friendship) => {
    if (friendship?.status !== "accepted") throw new Refusal("not_found", "This user is not a friend.");
    await db.delete(friendships).where(between(userId, otherId));
    await cancelUnacceptedInvites(db, userId, otherId);
    await cancelUnacceptedInvites(db, otherId, userId);
  });
}
