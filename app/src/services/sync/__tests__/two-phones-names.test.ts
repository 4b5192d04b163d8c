import { normalSource } from "@lake-trail/core/simulation";
import { failOnce } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser, skip } from "@test/api/users";
import { rows } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchAsNewUser, launchOnline, signInOnAnotherPhone, switchPhone } from "@test/online-app";

const server = serverForTests();
let app, email;

const names = () => rows("select display_name displayName, certificate_name certificateName from profiles")[0];

beforeEach(async () => void ({ app, email } = await launchAsNewUser(server)));

async function expectEverywhere(expected: object) {
  const { user } = await expectInStep(server, email);
  expect([names(), await user.call("getMe")]).toMatchObject([expected, expected]);
}

test("an offline edit of the display name reverts neither name that another phone saved later", async () => {
  setOnline(false);
  await app.rename("Older");
  const second = await signInOnAnotherPhone(server, email);
  await second.app.rename("Newer", "Kőszegi Anna");
  await second.app.quiet();

  switchPhone(second.putAway);
  await (await launchOnline(server)).reconnect();
  await expectEverywhere({ displayName: "Newer", certificateName: "Kőszegi Anna" });
});

test("nor does it get onto a pending certificate", async () => {
  const other = () => apiUser(server, undefined, email);
  setOnline(false);
  await app.record({ lengthM: 29_000, intervalSeconds: 20 });
  await app.rename("Older");
  const first = switchPhone();
  await (await other()).call("updateMe", { body: { displayName: "Anna", certificateName: "Kőszegi Anna" } });

  switchPhone(first);
  await (await launchOnline(server)).reconnect();
  await expectEverywhere({ displayName: "Older", certificateName: "Kőszegi Anna" });
  expect(rows("select facts ->> 'name' name, corrections_left from certificates")).toEqual([
    { name: "Kőszegi Anna", corrections_left: 3 },
  ]);
});

test.each([-1, 1])("a phone whose clock is out by %d day can edit a name, and so can others after it", async (days) => {
  const other = await apiUser(server, "Second", email);
  await app.sync();
  jest.spyOn(require("@/services/clock").clock, "now").mockImplementation(() => Date.now() + days * 86_400_000);
  await app.rename("Third");
  await app.quiet();
  const held = await other.call("getMe");
  expect(held.displayName).toBe("Third");

  skip(1000);
  await other.call("updateMe", { body: { ...held, displayName: "Fourth", displayNameAtMs: Date.now() } });
  await app.sync();
  await expectEverywhere({ displayName: "Fourth" });
});

test.each([1, 2, 3])("whenever this phone has synced, each name is the one edited last (seed %d)", async (seed) => {
  const random = normalSource(seed);
  const other = await apiUser(server, undefined, email);
  const latest = { displayName: "Anna", certificateName: null };
  for (let step = 0; step < 40; step++) {
    skip(1000);
    const edit = { [random() < 0 ? "displayName" : "certificateName"]: `Name ${step}` };
    Object.assign(latest, edit);
    if (random() < 0) {
      const { displayName, certificateName } = await other.call("getMe");
      await other.call("updateMe", { body: { displayName: displayName!, certificateName, ...edit } });
    } else {
      failOnce("updateMe", random() < 0 ? "down" : "lostReply");
      await require("@/services/profile").saveProfile(edit);
      await app.quiet();
    }
    if (random() < 0.5) continue;
    await app.sync();
    expect(names()).toEqual(latest);
  }
});
