// What the operator's commands change on the server reaches each phone with its next sync.
import { serverForTests } from "@test/api/servers";
import { rows } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchAsNewUser, launchOnline, signInOnAnotherPhone, switchPhone } from "@test/online-app";

const server = serverForTests();
const LAP = { lengthM: 29_100, intervalSeconds: 20 };
let app, email;

const held = () => ({
  reasons: rows("select refusal from sessions order by started_at_ms").map((row) => JSON.parse(row.refusal)?.code),
  awards: ["medal_awards", "certificates", "coupons"].map((name) => rows(`select * from ${name}`).length),
  tours: rows("select status, percent from tours order by started_at_ms"),
});
const VOIDED = { reasons: ["session_voided"], awards: [0, 0, 0], tours: [{ status: "active", percent: 0 }] };
const ownRank = async () => (await app.request("getLeaderboard", { query: { lake: "velence" } })).me?.rank;

beforeEach(async () => void ({ app, email } = await launchAsNewUser(server)));

test("a new display name replaces the phone's, also beside an unsent edit of the full name", async () => {
  await app.rename("Rude name");
  await app.quiet();
  setOnline(false);
  await app.rename("Rude name", "Kiss Anna");
  await server.renameUser({ email, name: "Rider 7" });
  await app.reconnect();
  expect(rows("select display_name, certificate_name from profiles")).toEqual([
    { display_name: "Rider 7", certificate_name: "Kiss Anna" },
  ]);
});

test("a corrected name reaches the certificate, under its serial and at no cost to its owner", async () => {
  await app.record(LAP);
  const [{ serial }] = rows("select serial from certificates");
  await server.renameCertificate({ serial, name: "Kőrösi Anna" });
  await app.sync();
  expect((await expectInStep(server, email)).certificates).toMatchObject([{ serial, facts: { name: "Kőrösi Anna" } }]);
  expect(rows("select corrections_left from certificates")).toEqual([{ corrections_left: 3 }]);
});

test("a voided lap loses its rank and awards on both phones, and a real one earns them again", async () => {
  const id = await app.record(LAP);
  const { app: second, putAway } = await signInOnAnotherPhone(server, email);
  app = second;
  expect([held().awards, await ownRank()]).toEqual([[5, 1, 1], 1]);

  await server.voidSession(id);
  await app.sync();
  expect([held(), await ownRank()]).toEqual([VOIDED, undefined]);
  switchPhone(putAway);
  app = await launchOnline(server);
  expect(held()).toEqual(VOIDED);
  await expectInStep(server, email);

  await app.record(LAP);
  expect([held().awards, await ownRank()]).toEqual([[5, 1, 1], 1]);
  await signInOnAnotherPhone(server, email);
  expect(held().awards).toEqual([5, 1, 1]);
  await expectInStep(server, email);
});

test("a phone that has begun the next tour offline keeps what that one earned", async () => {
  const id = await app.record(LAP);
  setOnline(false);
  await app.record({ lengthM: 3500 });
  await server.voidSession(id);
  await app.reconnect();
  expect(held()).toMatchObject({ awards: [1, 0, 0], tours: [{ status: "active" }] });
  await expectInStep(server, email);
});

test("a session that is voided while open earns nothing at its Finish", async () => {
  await app.ride({ ...LAP, lengthM: 10_000 });
  await app.sync();
  await server.voidSession(rows("select id from sessions")[0].id);
  await app.record({ ...LAP, fromM: 10_000, lengthM: 19_100 });
  expect([held(), await ownRank()]).toEqual([VOIDED, undefined]);
  await expectInStep(server, email);
});

test("nor does it once it has changed mode, and with that its id", async () => {
  await app.ride({ ...LAP, lengthM: 10_000 });
  await app.sync();
  await server.voidSession(rows("select id from sessions")[0].id);
  for (const mode of ["run", "bike"]) await app.recorder.changeMode(mode);
  await app.record({ ...LAP, fromM: 10_000, lengthM: 19_100 });
  expect([held(), await ownRank()]).toEqual([VOIDED, undefined]);
  await expectInStep(server, email);
});

test("a lap that was finished offline keeps only the medals that it reaches without its voided first day", async () => {
  const id = await app.record({ ...LAP, lengthM: 20_000 });
  setOnline(false);
  await app.record({ ...LAP, fromM: 19_900, lengthM: 9300 });
  expect(held().awards).toEqual([5, 1, 1]);
  await server.voidSession(id);
  await app.reconnect();
  expect(held().awards).toEqual([2, 0, 0]);
  await expectInStep(server, email);
});
