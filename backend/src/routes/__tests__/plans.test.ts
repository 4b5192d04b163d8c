import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { needsAttention } from "@lake-trail/core/social";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { befriend, idsOf, planBody } from "../../../test/plans";
import { testServer, type TestUser } from "../../../test/server";
import { crowd, twoFriends } from "../../../test/social";

const server = testServer();

const plansOf = async (user: TestUser) => (await user.call("listPlans")).plans;
const cancellationsOf = async (user: TestUser) => (await user.call("listPlans")).cancellations;
const edit = (user: TestUser, body: ReturnType<typeof planBody>) =>
  user.send("updatePlan", { params: { id: body.id }, body });
const answer = (user: TestUser, id: string, status: string, userId = user.id) =>
  user.send("setInvite", { params: { id, userId }, body: { status } });
const invite = (user: TestUser, id: string, userId: string) => user.send("setInvite", { params: { id, userId } });

async function plan(owner: TestUser, ...invitees: TestUser[]) {
  const body = planBody(server, { inviteeIds: idsOf(invitees) });
  await owner.call("createPlan", { body });
  return body;
}

describe("planning", () => {
  it("shows an invitation as pending, and then with its answer to both", async () => {
    const [anna, bence] = await twoFriends(server);
    const { id, meetingPoint, startsAtMs } = await plan(anna, bence);
    expect(await plansOf(bence)).toMatchObject([
      {
        id,
        meetingPoint,
        startsAtMs,
        owner: { displayName: "Anna" },
        invitation: { status: "pending", changed: false },
      },
    ]);
    for (const status of ["declined", "accepted"]) {
      expect((await answer(bence, id, status)).body.plans[0].invitation.status).toBe(status);
      expect(await plansOf(anna)).toMatchObject([{ invitation: null, invitees: [{ id: bence.id, status }] }]);
    }
    expect(JSON.stringify(await plansOf(bence))).not.toContain("@");
  });

  it("plans a tour once when its reply was lost", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = planBody(server, { inviteeIds: [bence.id, bence.id] });
    await Promise.all([1, 2, 3].map(() => anna.call("createPlan", { body })));
    expect(await plansOf(bence)).toMatchObject([{ invitees: [{ id: bence.id }], invitation: { changed: false } }]);
  });

  it("takes only a start in the future, and no answer after it", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    const now = { startsAtMs: server.nowMs };
    expect((await anna.send("createPlan", { body: planBody(server, now) })).body.code).toBe("plan_in_past");
    expect((await edit(anna, { ...body, ...now })).body.code).toBe("plan_in_past");

    server.nowMs = body.startsAtMs;
    await bence.renew();
    expect((await answer(bence, body.id, "accepted")).body.code).toBe("plan_in_past");
    expect(await plansOf(bence)).toHaveLength(1);
    server.nowMs += 365 * MS_PER_DAY;
    await bence.renew();
    expect(await plansOf(bence)).toEqual([]);
  });

  it("invites only accepted friends, and saves nothing otherwise", async () => {
    const [anna, bence] = await twoFriends(server);
    const asked = await server.signIn();
    await anna.call("requestFriend", { body: { userId: asked.id } });
    for (const id of [asked.id, anna.id, randomUUID()]) {
      const { status, body } = await anna.send("createPlan", {
        body: planBody(server, { inviteeIds: [bence.id, id] }),
      });
      expect([status, body.code]).toEqual([404, "not_a_friend"]);
    }
    expect(await plansOf(anna)).toEqual([]);

    const { id } = await plan(anna);
    expect((await invite(anna, id, asked.id)).body.code).toBe("not_a_friend");
    expect((await invite(anna, id, bence.id)).body.plans[0].invitees).toMatchObject([{ status: "pending" }]);
  });

  it("keeps a note of 200 characters as text, and names what is wrong with another", async () => {
    const anna = await server.signIn();
    const save = (note: string) => anna.send("createPlan", { body: planBody(server, { note }) });
    expect((await save(" <b>9:00</b>\r\n'; -- ")).body.plans[0].note).toBe("<b>9:00</b>\n'; --");
    expect((await save("🚲".repeat(200))).status).toBe(200);
    expect((await save("x".repeat(201))).body.message).toBe("note: The note is over 200 characters.");
    expect((await save("a\0b")).body.message).toContain("control");
  });

  it("stops at 50 invitees", async () => {
    const anna = await server.signIn();
    const [extra, ...fifty] = await crowd(server, 51, { friendOf: anna });
    const body = planBody(server, { inviteeIds: fifty });
    expect((await anna.call("createPlan", { body })).plans[0].invitees).toHaveLength(50);
    expect((await edit(anna, { ...body, inviteeIds: [...fifty, extra] })).body.message).toContain("at most 50");
    expect((await invite(anna, body.id, extra)).body.code).toBe("too_many_invitees");
  });

  it("stops at 100 future plans, also when they come at once, and still edits them", async () => {
    const anna = await server.signIn();
    const soon = planBody(server, { startsAtMs: server.nowMs + 1000 });
    await anna.call("createPlan", { body: soon });
    const create = () => anna.send("createPlan", { body: planBody(server) });
    const replies = await Promise.all(Array.from({ length: 102 }, create));
    expect(replies.filter(({ body }) => body.code === "too_many_plans")).toHaveLength(3);
    expect((await edit(anna, { ...soon, note: "Early" })).status).toBe(200);
    server.nowMs = soon.startsAtMs;
    expect((await create()).body.plans).toHaveLength(101);
  });
});

describe("changes", () => {
  it("marks an edited plan as changed until the invitee has seen that edit, and keeps the answer", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    await answer(bence, body.id, "accepted");
    const seen = async (revision: number) =>
      (await bence.call("markPlanSeen", { params: { id: body.id }, body: { revision } })).plans[0].invitation;

    await edit(anna, { ...body, mode: "run" });
    const [shown] = await plansOf(bence);
    expect(shown).toMatchObject({ mode: "run", invitation: { status: "accepted", changed: true } });
    await edit(anna, { ...body, mode: "run", meetingPoint: { lat: 47.6, lon: 20.7 } });
    expect(await seen(shown.revision)).toMatchObject({ changed: true });
    expect(await seen(shown.revision + 1)).toMatchObject({ changed: false });
    expect(await seen(shown.revision)).toMatchObject({ changed: false });
  });

  it("gives each invitee the details that they last saw, through any number of edits", async () => {
    const [anna, bence] = await twoFriends(server);
    const csilla = await server.signIn("Csilla");
    await befriend(csilla, anna);
    const body = await plan(anna, bence, csilla);
    await edit(anna, { ...body, mode: "run" });
    await csilla.call("markPlanSeen", { params: body, body: { revision: 1 } });
    await edit(anna, { ...body, mode: "run", note: "At the pier" });
    await edit(anna, { ...body, mode: "walk", note: "At the pier" });

    const { id: _, inviteeIds: __, ...first } = body;
    expect((await plansOf(bence))[0].before).toEqual(first);
    expect((await plansOf(csilla))[0].before).toEqual({ ...first, mode: "run" });
  });

  it("corrects the note after the start, as news for that day, but neither backdates the tour nor invites", async () => {
    const [anna, bence] = await twoFriends(server);
    const csilla = await server.signIn("Csilla");
    await befriend(csilla, anna);
    const body = planBody(server, { startsAtMs: server.nowMs + 1000, inviteeIds: [bence.id] });
    await anna.call("createPlan", { body });
    server.nowMs += 2000;

    expect((await edit(anna, { ...body, note: "We are in the café" })).status).toBe(200);
    const [shown] = await plansOf(bence);
    expect(shown.note).toBe("We are in the café");
    expect([0, MS_PER_DAY].map((laterMs) => needsAttention(shown, server.nowMs + laterMs))).toEqual([true, false]);
    expect((await edit(anna, { ...body, startsAtMs: body.startsAtMs - 1 })).body.code).toBe("plan_in_past");
    expect((await invite(anna, body.id, csilla.id)).body.code).toBe("plan_in_past");
  });

  it("adds and drops invitees without calling the plan changed", async () => {
    const [anna, bence] = await twoFriends(server);
    const csilla = await server.signIn("Csilla");
    await befriend(csilla, anna);
    const body = await plan(anna, bence);
    await edit(anna, { ...body, inviteeIds: [bence.id, csilla.id] });
    expect(await plansOf(bence)).toMatchObject([{ invitation: { changed: false } }]);
    await edit(anna, { ...body, inviteeIds: [csilla.id] });
    expect([await plansOf(bence), idsOf(await plansOf(csilla))]).toEqual([[], [body.id]]);
  });

  it("takes a deleted plan off every calendar, and no edit revives it", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    await Promise.all([edit(anna, body), anna.call("deletePlan", { params: { id: body.id } }), edit(anna, body)]);
    expect((await edit(anna, body)).status).toBe(404);
    expect([await plansOf(anna), await plansOf(bence)]).toEqual([[], []]);
  });

  it("cancels the unaccepted invitations of both when a friendship ends, and no others", async () => {
    const [anna, bence] = await twoFriends(server);
    const csilla = await server.signIn("Csilla");
    await befriend(csilla, bence);
    const [accepted, declined, fromCsilla] = [
      await plan(anna, bence),
      await plan(anna, bence),
      await plan(csilla, bence),
    ];
    await plan(anna, bence);
    const toBoth = await plan(bence, anna, csilla);
    await answer(bence, accepted.id, "accepted");
    await answer(bence, declined.id, "declined");

    await anna.call("dropFriend", { params: { userId: bence.id } });
    expect(idsOf(await plansOf(bence)).sort()).toEqual(idsOf([accepted, fromCsilla, toBoth]).sort());
    expect(idsOf(await plansOf(anna))).not.toContain(toBoth.id);
    expect(idsOf(await plansOf(csilla))).toContain(toBoth.id);
    expect((await edit(anna, { ...accepted, note: "Still on" })).status).toBe(200);
    expect((await edit(anna, declined)).body.code).toBe("not_a_friend");
  });

  it("leaves no invitation that was sent as the friendship ended", async () => {
    const [anna, bence] = await twoFriends(server);
    const create = () => anna.send("createPlan", { body: planBody(server, { inviteeIds: [bence.id] }) });
    const remove = () => bence.send("dropFriend", { params: { userId: anna.id } });
    const replies = await Promise.all([create, create, create, remove, create, create].map((send) => send()));
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await plansOf(bence)).toEqual([]);
  });

  it("clears a deleted account's friendships, requests, plans and invitations, even in mid-edit", async () => {
    const [anna, bence] = await twoFriends(server);
    const asked = await server.signIn();
    await bence.call("requestFriend", { body: { userId: asked.id } });
    await plan(bence, anna);
    const body = await plan(anna, bence);

    const replies = await Promise.all([edit(anna, body), bence.send("deleteMe"), edit(anna, body)]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await plansOf(anna)).toMatchObject([{ id: body.id, invitees: [] }]);
    expect(await anna.call("listFriends")).toMatchObject({ friends: [] });
    expect(await asked.call("listFriends")).toMatchObject({ incoming: [] });
  });

  it("gives 404 for another user's plan or invitation, and changes nothing", async () => {
    const [anna, bence] = await twoFriends(server);
    const stranger = await server.signIn();
    await befriend(bence, stranger);
    const body = await plan(anna, bence);
    const [before, params] = [await plansOf(anna), { id: body.id }];
    const taken = { ...body, note: "Mine now", inviteeIds: [] };

    const replies = await Promise.all([
      ...[bence, stranger].flatMap((user) => [
        user.send("createPlan", { body: taken }),
        edit(user, taken),
        user.send("deletePlan", { params }),
        invite(user, body.id, stranger.id),
      ]),
      ...[anna, stranger].map((user) => user.send("leavePlan", { params })),
      answer(stranger, body.id, "accepted"),
      answer(stranger, body.id, "accepted", bence.id),
      answer(anna, body.id, "accepted", bence.id),
      stranger.send("markPlanSeen", { params, body: { revision: 1 } }),
    ]);
    expect(new Set(replies.map((reply) => `${reply.status} ${reply.body.code}`))).toEqual(new Set(["404 not_found"]));
    expect([await plansOf(anna), await plansOf(stranger)]).toEqual([before, []]);
  });
});

describe("leaving", () => {
  it("makes no edit news to someone who has declined", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    await answer(bence, body.id, "declined");
    await edit(anna, { ...body, note: "Do come" });
    expect((await plansOf(bence))[0].invitation).toEqual({ status: "declined", changed: false });
  });

  it("takes the tour off the invitee's calendar, and the invitee off the tour", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    expect(await bence.call("leavePlan", { params: body })).toEqual({ plans: [], cancellations: [] });
    expect(await plansOf(anna)).toMatchObject([{ invitees: [] }]);
  });

  it("is not undone by an edit that was begun before it, but only by a new invitation", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    await bence.call("leavePlan", { params: body });
    await anna.send("updatePlan", { params: body, body: { ...body, note: "At ten", keptIds: [bence.id] } });
    expect([await plansOf(anna), await plansOf(bence)]).toMatchObject([[{ note: "At ten", invitees: [] }], []]);
    await edit(anna, body);
    expect(await plansOf(bence)).toHaveLength(1);
  });

  it("is what declining does once the friendship has ended, and no edit undoes it", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    await answer(bence, body.id, "accepted");
    await bence.call("dropFriend", { params: { userId: anna.id } });
    await answer(bence, body.id, "declined");
    expect((await edit(anna, { ...body, note: "Do come" })).body.code).toBe("not_a_friend");
    expect(await bence.call("listPlans")).toEqual({ plans: [], cancellations: [] });
  });
});

describe("a cancellation", () => {
  it("reaches those who had not declined, until they dismiss it or the tour's day is over", async () => {
    const [anna, bence] = await twoFriends(server);
    const [csilla, dani] = [await server.signIn("Csilla"), await server.signIn("Dani")];
    for (const friend of [csilla, dani]) await befriend(friend, anna);
    const { id, lakeId, mode, startsAtMs } = await plan(anna, bence, csilla, dani);
    await answer(bence, id, "accepted");
    await answer(dani, id, "declined");
    await anna.call("deletePlan", { params: { id } });

    const told = [{ id, lakeId, mode, startsAtMs, ownerName: "Anna", reason: "deleted" }];
    expect(await Promise.all([anna, bence, csilla, dani].map(cancellationsOf))).toEqual([[], told, told, []]);
    expect((await bence.call("leavePlan", { params: { id } })).cancellations).toEqual([]);
    for (const [afterMs, left] of [
      [1000, told],
      [MS_PER_DAY, []],
    ] as const) {
      server.nowMs = startsAtMs + afterMs;
      await csilla.renew();
      expect(await cancellationsOf(csilla)).toEqual(left);
    }
  });

  it("tells a dropped invitee of the tour as they knew it, and goes when they are invited again", async () => {
    const [anna, bence] = await twoFriends(server);
    const body = await plan(anna, bence);
    await edit(anna, { ...body, mode: "run", inviteeIds: [] });
    expect(await cancellationsOf(bence)).toMatchObject([{ mode: "bike", reason: "uninvited" }]);
    await edit(anna, body);
    expect(await bence.call("listPlans")).toMatchObject({ plans: [{ id: body.id }], cancellations: [] });
  });

  it("names nobody when the owner's account is deleted", async () => {
    const [anna, bence] = await twoFriends(server);
    const { id } = await plan(anna, bence);
    await anna.call("deleteMe");
    expect(await cancellationsOf(bence)).toMatchObject([{ id, ownerName: null, reason: "deleted" }]);
  });

  it("does not fail on an invitee whose account is being deleted", async () => {
    const [anna, bence] = await twoFriends(server);
    const [body] = [await plan(anna, bence), await plan(bence, anna)];
    const replies = await Promise.all([bence.send("deleteMe"), anna.send("deletePlan", { params: body })]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  });
});
