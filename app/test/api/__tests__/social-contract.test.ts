// What the friends and calendar screens rely on, asked of the real server.
import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { newPhone } from "@test/app";
import { randomUUID } from "node:crypto";
import { befriend, idsOf, planBody } from "../../../../backend/test/plans";
import { serverForTests } from "../servers";
import { apiUser } from "../users";

const planWith = (...invitees: { id: string }[]) => planBody({ nowMs: Date.now() }, { inviteeIds: idsOf(invitees) });
const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

const server = serverForTests();
let anna: Awaited<ReturnType<typeof apiUser>>, bence: typeof anna;
beforeEach(async () => {
  newPhone();
  anna = await apiUser(server, "Anna");
  bence = await apiUser(server, `Őz ${randomUUID()}`);
});

test("a search finds a whole name or address, and requests are declined, withdrawn and crossed", async () => {
  const search = async (query: string) => (await anna.call("searchPeople", { body: { query } })).people;
  const [found] = await search(` ${bence.email.toUpperCase()}`);
  expect(found).toEqual({
    id: bence.id,
    displayName: expect.any(String),
    tag: (await bence.call("listFriends")).ownTag,
  });
  expect([await search(found.displayName.toLowerCase()), await search("Őz")]).toEqual([[found], []]);

  const [toBence, toAnna] = [{ userId: bence.id }, { userId: anna.id }];
  await anna.call("requestFriend", { body: toBence });
  expect(await anna.call("requestFriend", { body: toBence })).toMatchObject({ friends: [], outgoing: [found] });
  await refused(anna.call("answerFriend", { params: toBence, body: { status: "accepted" } }), "not_found");
  await bence.call("answerFriend", { params: toAnna, body: { status: "declined" } });
  await refused(anna.call("withdrawRequest", { params: toBence }), "not_found");
  await bence.call("requestFriend", { body: toAnna });
  expect(await anna.call("listFriends")).toMatchObject({ incoming: [found], outgoing: [] });
  expect(await bence.call("withdrawRequest", { params: toAnna })).toMatchObject({ outgoing: [] });
  await befriend(anna, bence);
  expect(await anna.call("listFriends")).toMatchObject({ friends: [found], incoming: [], outgoing: [] });
});

test("a plan is saved once, answered, edited, seen and deleted", async () => {
  const body = planWith(bence);
  const params = { id: body.id };
  await refused(anna.call("createPlan", { body }), "not_a_friend");
  await befriend(anna, bence);
  await refused(anna.call("createPlan", { body: { ...body, startsAtMs: Date.now() - MS_PER_DAY } }), "plan_in_past");
  await anna.call("createPlan", { body });
  expect((await anna.call("createPlan", { body })).plans).toMatchObject([{ invitation: null, revision: 0 }]);
  await refused(bence.call("updatePlan", { params, body }), "not_found");

  const answer = { params: { ...params, userId: bence.id }, body: { status: "accepted" as const } };
  await refused(anna.call("setInvite", answer), "not_found");
  await bence.call("setInvite", answer);
  await anna.call("updatePlan", { params, body: { ...body, note: " At the pier " } });
  const { plans } = await bence.call("listPlans");
  expect(plans).toMatchObject([{ note: "At the pier", invitation: { status: "accepted", changed: true } }]);
  const seen = await bence.call("markPlanSeen", { params, body: { revision: plans[0].revision } });
  expect(seen.plans[0].invitation).toEqual({ status: "accepted", changed: false });

  await anna.call("deletePlan", { params });
  expect(await bence.call("listPlans")).toMatchObject({ plans: [], cancellations: [{ ...params, ownerName: "Anna" }] });
});

test("an ended friendship cancels pending invitations both ways, and a deleted account leaves nothing", async () => {
  await befriend(anna, bence);
  const [kept, cancelled] = [planWith(), planWith(anna)];
  await anna.call("createPlan", { body: planWith(bence) });
  for (const body of [kept, cancelled]) await bence.call("createPlan", { body });
  const params = { id: kept.id, userId: anna.id };
  await bence.call("setInvite", { params, body: undefined });
  await anna.call("setInvite", { params, body: { status: "accepted" } });

  await anna.call("dropFriend", { params: { userId: bence.id } });
  const invitations = async (user) => (await user.call("listPlans")).plans.filter((plan) => plan.invitation);
  expect([await invitations(anna), await invitations(bence)]).toMatchObject([[{ id: kept.id }], []]);

  await befriend(anna, bence);
  await bence.call("deleteMe");
  expect([await invitations(anna), (await anna.call("listFriends")).friends]).toEqual([[], []]);
});
