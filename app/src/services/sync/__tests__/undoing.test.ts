import { duringNext, failOnce } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { alongRoute, rows, travel } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import {
  expectInStep,
  launchAsNewUser,
  launchOnline,
  onPhone,
  signInOnAnotherPhone,
  switchPhone,
} from "@test/online-app";

const server = serverForTests();
let app, email;

beforeEach(async () => void ({ app, email } = await launchAsNewUser(server)));

const held = () => onPhone(app.currentUserId());
const boardKm = async (user, mode = "all") =>
  (await user.call("getLeaderboard", { query: { lake: "velence", mode } })).me?.totalKm ?? 0;

test("a session that changes mode while it is being uploaded moves whole, and leaves nothing on the old board", async () => {
  await app.startRecording({ lakeId: "velence", mode: "run" });
  await travel(alongRoute({ lengthM: 3000, speedKmh: 15, intervalSeconds: 3 }), 500);
  duringNext("uploadSession", () => app.recorder.changeMode("bike"));
  await app.sync();
  await app.record({ fromM: 3000, lengthM: 2000, intervalSeconds: 3 });

  const { user, sessions } = await expectInStep(server, email);
  expect(sessions).toHaveLength(1);
  expect(rows("select mode from tours")).toEqual([{ mode: "bike" }]);
  expect(await boardKm(user, "run")).toBe(0);
  expect(await boardKm(user, "bike")).toBeCloseTo(5, 1);
});

test("a deletion made offline on a second phone, whose reply is lost, reaches the board and the first phone", async () => {
  const mistake = await app.record({ lengthM: 8000 });
  await app.record({ fromM: 8000, lengthM: 2000 });
  const { medals } = held();
  const second = await signInOnAnotherPhone(server, email);
  app = second.app;
  setOnline(false);
  await app.deleteSession(mistake);
  const offline = held();
  expect(offline.tours[0].km).toBeCloseTo(2, 0);
  expect([offline.medals, medals.length]).toEqual([medals, 2]);

  failOnce("discardSession", "lostReply");
  await app.reconnect();
  await app.sync();
  expect(await expectInStep(server, email)).toMatchObject(offline);
  switchPhone(second.putAway);
  app = await launchOnline(server);
  const { user, sessions } = await expectInStep(server, email);
  expect(rows("select count(*) as n from fixes")).toEqual([{ n: sessions[0].pointCount }]);
  expect(rows("select started_at_ms from tours")).toEqual(rows("select started_at_ms from sessions"));
  expect(await boardKm(user)).toBeCloseTo(2, 1);
});

test("a confirmed lap keeps its tour and awards without its session, also on a new phone", async () => {
  const lap = await app.record({ lengthM: 29_500 });
  const expected = { ...held(), sessions: [], tours: [{ status: "completed", km: 28.9 }] };
  expect(expected.certificates).toMatchObject([{ serial: expect.any(String) }]);
  await app.deleteSession(lap);
  await app.quiet();
  expect(await expectInStep(server, email)).toMatchObject(expected);
  await signInOnAnotherPhone(server, email);
  expect(await expectInStep(server, email)).toMatchObject(expected);
});

test("pending awards outlast the deletion of a session that they do not need, and go with one that they do", async () => {
  const needed = await app.record({ lengthM: 10_000 });
  setOnline(false);
  const spare = await app.record({ lengthM: 1000 });
  await app.record({ fromM: 9900, lengthM: 19_500 });
  await app.deleteSession(spare);
  expect(held()).toMatchObject({ tours: [{ status: "completed" }], certificates: [{ serial: null }], coupons: [null] });

  await app.deleteSession(needed);
  const { medals } = held();
  const short = { tours: [{ status: "active" }], certificates: [], coupons: [] };
  expect(held()).toMatchObject(short);
  await app.reconnect();
  expect(await expectInStep(server, email)).toMatchObject({ ...short, medals: medals.map(({ id }) => ({ id })) });
  await app.record({ lengthM: 10_000 });
  expect(await expectInStep(server, email)).toMatchObject({ certificates: [{}], coupons: [{}] });
});

test.each([
  ["before", ["active"]],
  ["after", ["abandoned", "active"]],
])("a tour is abandoned offline %s another phone rides on it, and the later act stands", async (when, statuses) => {
  await app.record({ lengthM: 1000 });
  const [{ id }] = held().tours;
  setOnline(false);
  if (when === "before") await app.abandonTour(id);
  const second = await signInOnAnotherPhone(server, email);
  await second.app.record({ fromM: 1000, lengthM: 8000 });

  switchPhone(second.putAway);
  app = await launchOnline(server);
  if (when === "after") await app.abandonTour(id);
  await app.record({ fromM: 9000, lengthM: 1000 });
  await app.reconnect();
  await expectInStep(server, email);
  expect(rows("select status from tours order by started_at_ms").map(({ status }) => status)).toEqual(statuses);
});
