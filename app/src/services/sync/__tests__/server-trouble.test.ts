import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { failOnce, network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { alongRoute, rows, travel } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchAsNewUser, onPhone, onServer, signInOnAnotherPhone, syncStates } from "@test/online-app";
import { randomUUID } from "node:crypto";

const server = serverForTests();
let app, email;

beforeEach(async () => {
  ({ app, email } = await launchAsNewUser(server));
});

test("a name that the server refuses is reported, and holds up no session", async () => {
  network.fault = (call) => call.name === "updateMe" && refusal("invalid_request");
  await app.rename("Second");
  await app.record({ lengthM: 500 });
  expect([syncStates(), rows("select display_name from profiles")]).toEqual([["synced"], [{ display_name: "Anna" }]]);
  expect(app.store.get(require("@/atoms/app").messageAtom).text).toMatch(/did not accept your new name/);
});

test("a refused session keeps its reason and its points, blocks no other, and is tried again on request", async () => {
  setOnline(false);
  await app.record({ lengthM: 500 });
  await app.record({ fromM: 500, lengthM: 500 });
  failOnce("uploadSession", refusal("too_many_points"));
  await app.reconnect();
  await app.sync();
  expect([syncStates(), app.failure()]).toEqual([["refused", "synced"], null]);
  expect(JSON.parse(rows("select refusal from sessions")[0].refusal)).toMatchObject({ code: "too_many_points" });

  await app.sync({ retryRefused: true });
  expect((await expectInStep(server, email)).sessions).toHaveLength(2);
});

test("a session that makes the server fail holds up only its own circuit", async () => {
  setOnline(false);
  const poisoned = await app.record({ lengthM: 500 });
  await app.record({ fromM: 500, lengthM: 500 });
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  await travel(alongRoute({ lengthM: 200 }));
  await app.finish();
  network.fault = (call) => call.body?.includes(poisoned) && refusal("internal");
  await app.reconnect();
  expect([syncStates(), app.failure().code]).toEqual([["local", "local", "synced"], "internal"]);
});

describe("a later server", () => {
  /** Rewrites the replies of one endpoint. */
  function rewrite(name: string, edit: (reply: any) => unknown) {
    const { answer } = server;
    server.answer = async (call) => {
      const reply = await answer(call);
      if (call.name !== name) return reply;
      const body = JSON.parse(reply.text);
      edit(body);
      return { ...reply, text: JSON.stringify(body) };
    };
  }

  test("with new fields, challenges, medals, modes and lakes stalls nothing", async () => {
    await app.record({ lengthM: 29_000 });
    const { records: known } = await onServer(server, email);
    rewrite("pull", ({ records }) => {
      const [tourId, id] = [randomUUID(), randomUUID()];
      records.badges = [{ name: "Early bird" }];
      records.tours.unshift({ ...records.tours[0], id: tourId, mode: "kayak" });
      records.sessions.unshift({ ...records.sessions[0], id, tourId, calories: 300 });
      records.medals.push({ ...records.medals[0], medalId: "velence-6" });
      records.coupons.push({ ...records.coupons[0], challengeId: "distance-500", status: "reserved" });
    });
    rewrite("listLakes", ({ lakes }) => lakes.push({ ...lakes[0], id: "ferto" }));
    ({ app } = await signInOnAnotherPhone(server, email));
    expect([app.failure(), onPhone(app.currentUserId())]).toEqual([null, known]);
  });

  test("whose reason for refusing a session is new blocks no other", async () => {
    setOnline(false);
    await app.record({ lengthM: 500 });
    await app.record({ fromM: 500, lengthM: 500 });
    failOnce("uploadSession", { status: 422, text: JSON.stringify({ code: "looks_driven", message: "No." }) });
    await app.reconnect();
    expect([syncStates(), app.failure()]).toEqual([["refused", "synced"], null]);
  });

  test("whose reply to an upload cannot be read still brings the rest", async () => {
    rewrite("uploadSession", (reply) => (reply.status = "queued"));
    await (await apiUser(server, undefined, email)).call("updateMe", { body: { displayName: "Second" } });
    await app.record({ lengthM: 500 });
    expect([syncStates(), rows("select display_name from profiles")]).toEqual([
      ["local"],
      [{ display_name: "Second" }],
    ]);
  });
});

test.each(["updateMe", "discardSession", "abandonTour"])(
  "a server that keeps failing on %s still gets the other sessions, and loses nothing",
  async (failing) => {
    await app.discardAndAbandonOffline();
    await app.rename("Second");
    await app.record({ fromM: 9000, lengthM: 500 });
    await app.startRecording({ lakeId: "tisza", mode: "walk" });
    await travel(alongRoute({ lake: BUNDLED_LAKES.tisza, lengthM: 200 }));
    await app.pauseRecording();
    network.fault = (call) => call.name === failing && refusal("internal");
    await app.reconnect();
    expect([syncStates().at(-1), app.failure().code]).toEqual(["synced", "internal"]);

    network.fault = () => undefined;
    await app.finish();
    await app.quiet();
    const { tours, sessions } = await expectInStep(server, email);
    expect([tours.map((tour) => tour.status).sort(), sessions.length]).toEqual([["abandoned", "active", "active"], 3]);
  },
);

test("a first name that the server refuses leads back to Profile setup, and the sessions follow the next", async () => {
  await app.signOut();
  email = await app.signInAs("new@example.com");
  setOnline(false);
  await app.rename("Refused");
  await app.record({ lengthM: 500 });
  failOnce("updateMe", refusal("invalid_request"));
  await app.reconnect();
  expect(rows(`select display_name from profiles where email = '${email}'`)).toEqual([{ display_name: null }]);
  await app.rename("Accepted");
  await app.quiet();
  expect((await expectInStep(server, email)).sessions).toHaveLength(1);
});
