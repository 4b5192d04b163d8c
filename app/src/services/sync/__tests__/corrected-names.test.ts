import { callsOf, duringNext, failOnce } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { rows } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchAsNewUser, onServer } from "@test/online-app";
import { randomUUID } from "node:crypto";

const server = serverForTests();
const LAP = { lengthM: 29_000, intervalSeconds: 20 };
let app, email;

const tourId = () => rows("select tour_id from certificates")[0].tour_id;
const names = () => require("@/services/certificate/names");
const shown = () =>
  app.read((db) => require("@/data/certificates").getShownCertificate(db, app.currentUserId(), tourId()));

async function correct(name: string) {
  await names().correctName(tourId(), name);
  await app.quiet();
}

async function expectEverywhere(name: string, correctionsLeft: number) {
  expect((await expectInStep(server, email)).certificates).toMatchObject([{ facts: { name } }]);
  expect(await shown()).toMatchObject({ facts: { name }, correctionsLeft, correctedName: null, nameUnsynced: false });
}

beforeEach(async () => void ({ app, email } = await launchAsNewUser(server)));

test("corrections made offline show at once, and count as one even when the reply is lost", async () => {
  await app.record(LAP);
  await app.rename("Panni");
  await app.quiet();
  await expectEverywhere("Anna", 3);

  setOnline(false);
  await correct("Kis Anna");
  await correct("Kiss Anna");
  expect(await shown()).toMatchObject({ facts: { name: "Kiss Anna" }, nameUnsynced: true, issuer: "Lake Trail Demo" });
  failOnce("renameCertificate", "lostReply");
  await app.reconnect();
  await app.sync();
  expect(callsOf("renameCertificate")).toHaveLength(2);
  await expectEverywhere("Kiss Anna", 2);
});

test("one that is made while the one before is on its way is not lost", async () => {
  await app.record(LAP);
  duringNext("renameCertificate", () => names().correctName(tourId(), "Kiss Anna"));
  await correct("Kis Anna");
  await expectEverywhere("Kiss Anna", 1);
});

test.each([
  ["has yet to issue it", () => setOnline(false), 3],
  ["has issued it unknown to the phone", () => failOnce("uploadSession", "lostReply"), 2],
])("a pending certificate gets the name that it shows, when the server %s", async (_, cutOff, left) => {
  cutOff();
  await app.record(LAP);
  setOnline(false);
  await app.rename("Anna", "Kiss Anna");
  expect(await shown()).toMatchObject({ serial: null, facts: { name: "Kiss Anna" } });
  await app.reconnect();
  await expectEverywhere("Kiss Anna", left);
});

test("when another phone has used the corrections up, the server's name comes back and the user is told", async () => {
  await app.record(LAP);
  const { user } = await onServer(server, email);
  for (const name of ["One", "Two", "Three"]) {
    await user.call("renameCertificate", { params: { id: tourId() }, body: { name, idempotencyKey: randomUUID() } });
  }
  await correct("Four");
  await expectEverywhere("Three", 0);
  expect(JSON.stringify(app.store.get(require("@/atoms/app").messageAtom))).toContain("no corrections left");
  expect(app.failure()).toBeNull();
});

test("a server that was restored from a backup gets the correction again", async () => {
  await app.record(LAP);
  const backup = await server.backUp();
  await correct("Kiss Anna");
  await server.restore(backup);
  await app.sync();
  await expectEverywhere("Kiss Anna", 2);
});

test("five different companions are kept, whatever the server sends", async () => {
  setOnline(false);
  await app.record(LAP);
  for (const name of ["Aa", "Bb", "Aa", "Cc", "Dd", "Ee", "Ff"]) await names().addCompanion(tourId(), name);
  await names().removeCompanion(tourId(), "Bb");
  await app.reconnect();
  expect(await shown()).toMatchObject({ serial: expect.any(String), companions: ["Aa", "Cc", "Dd", "Ee"] });
});

test("companions stay when a pending certificate is worked out again without a deleted session", async () => {
  setOnline(false);
  const spare = await app.record({ lengthM: 1000 });
  await app.record(LAP);
  await names().addCompanion(tourId(), "Aa");
  await app.deleteSession(spare);
  expect(await shown()).toMatchObject({ companions: ["Aa"] });
});

test("they stay on a certificate that was earned again after a withdrawal, when everything is pulled anew", async () => {
  await server.voidSession(await app.record(LAP));
  await app.sync();
  await app.record(LAP);
  await names().addCompanion(tourId(), "Aa");
  const backup = await server.backUp();
  await app.record({ lengthM: 500 });
  await server.restore(backup);
  await app.sync();
  await expectInStep(server, email);
  expect(await shown()).toMatchObject({ companions: ["Aa"] });
});
