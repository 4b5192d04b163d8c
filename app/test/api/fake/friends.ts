// It has no daily limits: a test that needs that refusal asks the network for it.
import { type Answer, emailSchema, MAX_SEARCH_MATCHES, nameKey, Refusal } from "@lake-trail/core/contracts";
import { checkRoomForFriend, effectOfRequest, friendListOf, type Friendship, personOf } from "@lake-trail/core/social";
import { type Handlers, ownedBy, type State, userWith } from "./state";

const involves = (friendship: Friendship, userId: string) =>
  friendship.requesterId === userId || friendship.addresseeId === userId;

export function friendsOf(state: State, userId: string) {
  const withOthers = state.friendships
    .filter((friendship) => involves(friendship, userId))
    .flatMap((friendship) => {
      const other = userWith(
        state,
        friendship.requesterId === userId ? friendship.addresseeId : friendship.requesterId,
      );
      return other ? [{ ...friendship, other }] : [];
    });
  return friendListOf(userId, withOthers);
}

export function friendHandlers(state: State): Handlers {
  const notFound = () => new Refusal("not_found", "There is no such user, request or friend.");
  const checkRoom = (...ids: string[]) => checkRoomForFriend(ids.map((id) => friendsOf(state, id).friends.length));
  const drop = (friendship?: Friendship) => (state.friendships = state.friendships.filter((row) => row !== friendship));

  function between(userId: string, otherId: string) {
    if (!userWith(state, userId)!.displayName) throw new Refusal("profile_required", "Set a display name first.");
    if (userId === otherId || !userWith(state, otherId)?.displayName) throw notFound();
    return state.friendships.find((friendship) => involves(friendship, userId) && involves(friendship, otherId));
  }

  function answer(friendship: Friendship, status: Answer) {
    if (status === "accepted") checkRoom(friendship.requesterId, friendship.addresseeId);
    friendship.status = status;
  }

  function cancelInvites(ownerId: string, inviteeId: string) {
    const planIds = ownedBy(state.plans, ownerId).map(({ id }) => id);
    state.invites = state.invites.filter(
      ({ planId, userId, status }) => userId !== inviteeId || status === "accepted" || !planIds.includes(planId),
    );
  }

  return {
    searchPeople({ user, body: { query } }) {
      const others = state.users.filter((other) => other !== user && other.displayName).reverse();
      const byAddress = others.filter(({ email }) => email === emailSchema.safeParse(query).data);
      const byName = others.filter(({ displayName }) => nameKey(displayName!) === nameKey(query));
      return { people: [...new Set([...byAddress, ...byName])].slice(0, MAX_SEARCH_MATCHES).map(personOf) };
    },

    listFriends: ({ user }) => friendsOf(state, user.id),

    requestFriend({ user, body }) {
      const friendship = between(user.id, body.userId);
      const effect = effectOfRequest(user.id, friendship);
      if (effect === "accept") answer(friendship!, "accepted");
      if (effect === "send") {
        checkRoom(user.id);
        drop(friendship).push({ requesterId: user.id, addresseeId: body.userId, status: "pending" });
      }
      return friendsOf(state, user.id);
    },

    answerFriend({ user, params, body: { status } }) {
      const friendship = between(user.id, params.userId);
      if (friendship?.addresseeId !== user.id || !["pending", status].includes(friendship.status)) throw notFound();
      if (friendship.status === "pending") answer(friendship, status);
      return friendsOf(state, user.id);
    },

    withdrawRequest({ user, params }) {
      const friendship = between(user.id, params.userId);
      if (friendship?.requesterId !== user.id || friendship.status !== "pending") throw notFound();
      drop(friendship);
      return friendsOf(state, user.id);
    },

    dropFriend({ user, params }) {
      const friendship = between(user.id, params.userId);
      if (friendship?.status !== "accepted") throw notFound();
      drop(friendship);
      cancelInvites(user.id, params.userId);
      cancelInvites(params.userId, user.id);
      return friendsOf(state, user.id);
    },
  };
}
