import { callsOf, duringNext, failOnce } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser, mailedCode, newEmail, skip, visitor } from "@test/api/users";
import { newPhone, rows, travel, alongRoute } from "@test/app";
import { phone, setOnline } from "@test/fakes/phone";
import { expectInStep, launchOnline, onPhone, onServer, switchPhone, syncStates } from "@test/online-app";

const server = serverForTests();
let app;

const heldRefreshToken = () => ({ refreshToken: phone.keychain.get("refreshToken")!.value });
const cycleOn = (fromM: number) => travel(alongRoute({ fromM, lengthM: 500, speedKmh: 20, intervalSeconds: 10 }));
const tablesWithRows = () =>
  rows(
    "select name from sqlite_master where type = 'table' and name not in ('settings', 'sqlite_sequence', 'lake_versions')",
  )
    .map(({ name }) => name)
    .filter((name) => rows(`select 1 from ${name} limit 1`).length);
const wipedAccount = () => app.read((db) => require("@/data/settings").getSetting(db, "wipedAccount"));

beforeEach(async () => {
  newPhone("ios");
  app = await launchOnline(server);
});

test("a second user neither sees nor uploads the first one's sessions, which sync when she returns", async () => {
  const anna = await app.signInAs();
  setOnline(false);
  await app.ride({ lengthM: 3000 });
  await app.finish();
  await app.signOut();
  expect([...phone.keychain.keys()]).toEqual(["tokensToRevoke"]);
  setOnline(true);

  const bela = await app.signInAs();
  expect(callsOf("uploadSession")).toEqual([]);
  expect(Object.values(onPhone(app.currentUserId())).flat()).toEqual([]);
  await app.ride({ fromM: 9000, lengthM: 500 });
  await app.finish();
  await app.quiet();
  expect(await expectInStep(server, bela)).toMatchObject({ sessions: [{}], medals: [] });
  expect(syncStates()).toEqual(["local", "synced"]);

  await app.signOut();
  await app.signInAs(anna);
  expect(await expectInStep(server, anna)).toMatchObject({ sessions: [{}], medals: [{ id: "velence-1" }] });
});

test("signing out pauses the recording and turns location off, so nobody else's way goes into it", async () => {
  const email = await app.signInAs();
  await app.ride({ lengthM: 500 });
  await app.signOut();
  await app.quiet();
  expect([app.currentUserId(), phone.gpsRunning, phone.keychain.size]).toEqual(["local", false, 0]);

  await app.signInAs();
  await cycleOn(500);
  await app.signInAs(email);
  await app.finish();
  await app.quiet();
  const { sessions } = await expectInStep(server, email);
  expect(sessions[0].measurement.distanceM / 1000).toBeCloseTo(0.5, 1);
});

test.each([
  ["a refused refresh", () => visitor.call("signOut", { body: heldRefreshToken() }).then(() => app.sync())],
  ["a keychain that a backup did not bring", () => (phone.keychain.clear(), app.sync())],
])("%s stops no recording and loses none of it", async (_, lapse) => {
  const email = await app.signInAs();
  const tokens = heldRefreshToken();
  await app.ride({ lengthM: 500 });
  await lapse();
  await app.quiet();
  expect([app.currentUserId(), app.shown("openRecording").state, phone.gpsRunning]).toEqual([
    "local",
    "recording",
    true,
  ]);
  expect(phone.keychain.size).toBe(0);
  expect(callsOf("signOut").map((call) => JSON.parse(call.body!))).not.toContainEqual(
    expect.not.objectContaining(tokens),
  );

  await cycleOn(500);
  await app.signInAs(email);
  await app.finish();
  await app.quiet();
  const { sessions } = await expectInStep(server, email);
  expect(sessions[0].measurement.distanceM / 1000).toBeCloseTo(1, 1);
});

test.each([
  ["on reconnect", () => app.reconnect()],
  ["at the next launch", async () => (switchPhone({ keychain: phone.keychain }), (app = await launchOnline(server)))],
  ["after a failed try", async () => (failOnce("signOut", "down"), await app.reconnect(), app.sync())],
  ["while someone else signs in", () => (setOnline(true), app.signInAs())],
])("a sign-out made offline is revoked %s", async (_, connect) => {
  await app.signInAs();
  const body = heldRefreshToken();
  setOnline(false);
  await app.signOut();
  await app.quiet();

  await connect();
  await expect(visitor.call("refreshTokens", { body })).rejects.toMatchObject({ code: "refresh_refused" });
  expect(phone.keychain.has("tokensToRevoke")).toBe(false);
});

test("a token beside an empty database is revoked, and signing in brings everything back", async () => {
  const email = await app.signInAs();
  await app.ride({ lengthM: 3000 });
  await app.finish();
  await app.quiet();
  const tokens = heldRefreshToken();

  switchPhone({ keychain: phone.keychain });
  app = await launchOnline(server);
  expect([app.currentUserId(), phone.keychain.size]).toEqual(["local", 0]);
  await expect(visitor.call("refreshTokens", { body: tokens })).rejects.toMatchObject({ code: "refresh_refused" });
  await app.signInAs(email);
  expect(await expectInStep(server, email)).toMatchObject({ sessions: [{}], medals: [{}] });
});

test("a locked keychain signs nobody out, and a locked screen does not even stop a sync", async () => {
  await app.signInAs();
  const userId = app.currentUserId();
  phone.lock = "lockedSinceBoot";
  app = await launchOnline(server);
  await app.ride({ lengthM: 500 });
  await app.finish();
  await app.quiet();
  expect([app.currentUserId(), syncStates()]).toEqual([userId, ["local"]]);

  phone.lock = "locked";
  skip(20 * 60_000);
  await app.sync();
  expect(syncStates()).toEqual(["synced"]);
});

test("a code whose reply was lost works on the retry, and then no more, also on this phone", async () => {
  const email = newEmail();
  const code = await mailedCode(server, email);
  failOnce("verifyCode", "lostReply");
  await expect(app.signIn(email, code)).rejects.toMatchObject({ kind: "unreachable" });
  await expect(visitor.call("verifyCode", { body: { email, code } })).rejects.toMatchObject({ code: "code_expired" });
  await app.signIn(email, code);
  expect(await app.request("getMe", {})).toMatchObject({ email });

  await app.signOut();
  await expect(app.signIn(email, code)).rejects.toMatchObject({ code: "code_expired" });
});

describe("deleting the account", () => {
  let email;
  beforeEach(async () => {
    email = await app.signInAs();
    await app.ride({ lengthM: 3000 });
    await app.finish();
    await app.quiet();
    await app.ride({ fromM: 3000, lengthM: 500 });
  });

  test("wipes the user, even with a reply on its way, and stops the task", async () => {
    await require("../server-data").fetchAndCache("listCoupons", {}, app.currentUserId());
    for (const name of ["velence-bike.gpx", "certificate.png", "errors.txt", "font.ttf"])
      phone.files.set(`cache/${name}`, "data");
    require("../log").reportError("earlier", new Error("A fault"));
    duringNext("uploadSession", () => app.eraseAccount());
    await app.sync();

    expect([app.currentUserId(), tablesWithRows(), phone.keychain.size]).toEqual(["local", [], 0]);
    expect([phone.registeredTasks.size, phone.gpsRunning]).toEqual([0, false]);
    expect(Object.fromEntries(phone.files)).toEqual({ "cache/font.ttf": "data", "documents/errors.log": "" });
    expect(Buffer.from(phone.sqlite.file.export()).includes(email)).toBe(false);
    expect((await onServer(server, email)).records.sessions).toEqual([]);
  });

  test("is confirmed although its reply was lost", async () => {
    failOnce("deleteMe", "lostReply");
    await app.eraseAccount();
    expect([app.currentUserId(), tablesWithRows(), await wipedAccount()]).toEqual(["local", [], "own"]);
  });

  test("is completed and confirmed at the next launch if the connection went with its reply", async () => {
    failOnce("deleteMe", "lostReply");
    duringNext("deleteMe", () => setOnline(false));
    await expect(app.eraseAccount()).rejects.toMatchObject({ kind: "unreachable" });
    phone.online = true;
    app = await launchOnline(server);
    expect([app.currentUserId(), tablesWithRows(), phone.gpsRunning]).toEqual(["local", [], false]);
    expect(await wipedAccount()).toBe("own");
  });

  test("that never reached the server costs nothing, also when the sign-in lapses later", async () => {
    failOnce("deleteMe", "down");
    await expect(app.eraseAccount()).rejects.toMatchObject({ kind: "unreachable" });
    await visitor.call("signOut", { body: heldRefreshToken() });
    await app.sync();
    expect([app.currentUserId(), syncStates().length]).toEqual(["local", 2]);
  });

  test.each([
    ["signed in", () => undefined, "own"],
    ["signed out", () => app.signOut(), "earlier"],
    ["another user's", () => app.signOut().then(() => app.signInAs()), ""],
  ])("elsewhere wipes a phone that is %s, at its next round", async (_, prepare, told) => {
    const userId = app.currentUserId();
    await prepare();
    await app.quiet();
    await (await apiUser(server, undefined, email)).call("deleteMe");
    await app.sync();
    await app.quiet();
    expect([Object.values(onPhone(userId)).flat(), rows("select * from fixes"), phone.gpsRunning]).toEqual([
      [],
      [],
      false,
    ]);
    expect(await wipedAccount()).toBe(told);
    expect(Buffer.from(phone.sqlite.file.export()).includes(email)).toBe(false);
  });
});
