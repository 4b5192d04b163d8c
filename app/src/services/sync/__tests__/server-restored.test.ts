import { failOnce } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { newPhone, rows } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchOnline, onPhone, switchPhone } from "@test/online-app";

const server = serverForTests();
let app, email, restoreEmptyServer;

beforeEach(async () => {
  newPhone();
  app = await launchOnline(server);
  restoreEmptyServer = (server as any).backUp();
  email = await app.signInAs();
});

test("a server that was restored from a backup gets back the sessions that it lost", async () => {
  await app.record({ lengthM: 3000 });
  const restoreBackup = (server as any).backUp();
  await app.record({ fromM: 2900, lengthM: 26_500 });
  await app.record({ lengthM: 500 });
  const { sessions, tours } = onPhone(app.currentUserId());
  restoreBackup();
  await app.sync();
  expect(await expectInStep(server, email)).toMatchObject({ sessions, tours, certificates: [{}] });
});

test("a restored server is noticed even when the phone has new sessions to send", async () => {
  await app.record({ lengthM: 3000 });
  const restoreBackup = (server as any).backUp();
  await app.record({ fromM: 2900, lengthM: 26_500 });
  setOnline(false);
  for (let fromM = 0; fromM < 3000; fromM += 500) await app.record({ fromM, lengthM: 500 });
  const { tours } = onPhone(app.currentUserId());
  restoreBackup();
  await app.reconnect();
  expect(await expectInStep(server, email)).toMatchObject({ tours, certificates: [{}] });
});

test("so is one that another phone has added to since", async () => {
  await app.record({ lengthM: 3000 });
  const restoreBackup = (server as any).backUp();
  await app.record({ fromM: 3000, lengthM: 1000 });
  restoreBackup();

  const first = switchPhone();
  app = await launchOnline(server);
  await app.signInAs(email);
  for (let fromM = 4000; fromM < 7000; fromM += 1000) await app.record({ fromM, lengthM: 1000 });
  switchPhone(first);
  app = await launchOnline(server);

  const { sessions, tours } = await expectInStep(server, email);
  expect([sessions.length, Math.round(tours[0].km)]).toEqual([5, 7]);
});

describe("an account that is younger than the backup", () => {
  async function loseAccount() {
    restoreEmptyServer();
    await app.sync();
    await app.quiet();
    expect(app.currentUserId()).toBe("local");
  }

  test("gets its name, tours, awards and open recording back at the next sign-in", async () => {
    await app.rename("Anna", "Kovács Anna");
    await app.record({ lengthM: 29_000 });
    await app.record({ lengthM: 500 });
    await app.abandonTour(rows("select id from tours where status = 'active'")[0].id);
    await app.ride({ lengthM: 500 });
    await app.quiet();
    const { tours, medals } = onPhone(app.currentUserId());
    await loseAccount();

    await app.signInAs(email);
    expect(app.shown("openRecording")).toMatchObject({ state: "recording" });
    await app.record({ fromM: 500, lengthM: 500 });
    const now = await expectInStep(server, email);
    expect(now).toMatchObject({ medals, tours: tours.map(({ id, status }) => ({ id, status })), coupons: [{}] });
    expect(now.certificates).toMatchObject([{ facts: { name: "Kovács Anna" } }]);
    expect(rows("select user_id from profiles")).toEqual([{ user_id: now.user.id }]);
  });

  test("keeps a name that was chosen on another phone meanwhile", async () => {
    await app.record({ lengthM: 500 });
    await loseAccount();
    await (await apiUser(server, undefined, email)).call("updateMe", { body: { displayName: "Second" } });
    await app.signInAs(email);
    expect((await expectInStep(server, email)).sessions).toHaveLength(1);
    expect(rows("select display_name from profiles")).toEqual([{ display_name: "Second" }]);
  });

  test("gives nothing to another address", async () => {
    await app.record({ lengthM: 500 });
    const userId = app.currentUserId();
    await loseAccount();
    expect((await expectInStep(server, await app.signInAs())).sessions).toEqual([]);
    expect(onPhone(userId).sessions).toHaveLength(1);
  });
});

test("an account that was deleted elsewhere does not come back with a sign-in under its address", async () => {
  await app.record({ lengthM: 500 });
  await app.signOut();
  await app.quiet();
  await (await apiUser(server, undefined, email)).call("deleteMe");
  failOnce("checkDeletion", "down");
  await expect(app.signInAs(email)).rejects.toMatchObject({ kind: "unreachable" });

  await app.signInAs(email);
  expect([(await expectInStep(server, email)).sessions, rows("select * from fixes")]).toEqual([[], []]);
});
