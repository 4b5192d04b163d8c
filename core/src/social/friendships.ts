import { type FriendList, MAX_FRIENDS, nameKey, type Person, Refusal, type RequestStatus } from "../contracts";

/** 16 million values, so ten namesakes all but never share one. */
export const TAG_LENGTH = 6;

/** Two users have at most one, whoever asked. */
export interface Friendship {
  requesterId: string;
  addresseeId: string;
  status: RequestStatus;
}

export interface NamedUser {
  id: string;
  displayName: string | null;
}

export function tagOf(userId: string): string {
  return userId.slice(0, TAG_LENGTH).toUpperCase();
}

export function personOf({ id, displayName }: NamedUser): Person {
  return { id, displayName: displayName ?? "", tag: tagOf(id) };
}

/** Á sorts beside A, and not after Z. */
export function sortedByName<Named extends Person>(people: Named[]): Named[] {
  return people
    .map((person) => ({
      person,
      key: `${nameKey(person.displayName)
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")} ${person.id}`,
    }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ person }) => person);
}

export function friendListOf(userId: string, friendships: (Friendship & { other: NamedUser })[]): FriendList {
  const people = (belongs: (friendship: Friendship) => boolean): Person[] =>
    sortedByName(friendships.filter(belongs).map(({ other }) => personOf(other)));
  return {
    ownTag: tagOf(userId),
    friends: people(({ status }) => status === "accepted"),
    incoming: people(({ status, addresseeId }) => status === "pending" && addresseeId === userId),
    outgoing: people(({ status, requesterId }) => status === "pending" && requesterId === userId),
  };
}

/** What a request does, given what the two users have so far. */
export function effectOfRequest(senderId: string, friendship?: Friendship): "send" | "accept" | "nothing" {
  if (!friendship || friendship.status === "declined") return "send";
  return friendship.status === "pending" && friendship.addresseeId === senderId ? "accept" : "nothing";
}

/** Takes the friend count of each user who would gain one. */
export function checkRoomForFriend(friendCounts: number[]): void {
  if (Math.max(...friendCounts) < MAX_FRIENDS) return;
  throw new Refusal("too_many_friends", `Nobody can have more than ${MAX_FRIENDS} friends.`);
}
