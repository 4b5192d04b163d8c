import { callsOf, failOnce, network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { rows } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchAsNewUser, launchOnline, onPhone, switchPhone } from "@test/online-app";
import fc from "fast-check";

const server = serverForTests();
let app, email, emptyBackup;

const toursShown = () => rows("select status, round(covered_km) km from tours order by started_at_ms");
const abandonActiveTour = () => app.abandonTour(rows("select id from tours where status = 'active'")[0].id);

/** Takes up a phone that was put away, or a new one with the user signed in. Gives the one that is put away now. */
async function takePhone(which?: object) {
  const putAway = switchPhone(which);
  app = await launchOnline(server);
  if (!which) await app.signInAs(email);
  return putAway;
}

beforeEach(async () => {
  emptyBackup = await server.backUp();
  ({ app, email } = await launchAsNewUser(server));
});

test("a server that was restored from a backup gets back the sessions that it lost", async () => {
  await app.record({ lengthM: 3000 });
  const backup = await server.backUp();
  await app.record({ fromM: 2900, lengthM: 26_500 });
  await app.record({ lengthM: 500 });
  const { sessions, tours } = onPhone(app.currentUserId());
  await server.restore(backup);
  await app.sync();
  expect(await expectInStep(server, email)).toMatchObject({ sessions, tours, certificates: [{}] });
});

test("a restored server is noticed even when the phone has new sessions to send", async () => {
  await app.record({ lengthM: 3000 });
  const backup = await server.backUp();
  await app.record({ fromM: 2900, lengthM: 26_500 });
  setOnline(false);
  for (let fromM = 0; fromM < 3000; fromM += 500) await app.record({ fromM, lengthM: 500 });
  const { tours } = onPhone(app.currentUserId());
  await server.restore(backup);
  await app.reconnect();
  expect(await expectInStep(server, email)).toMatchObject({ tours, certificates: [{}] });
});

test("so is one that another phone has added to since", async () => {
  await app.record({ lengthM: 3000 });
  const backup = await server.backUp();
  await app.record({ fromM: 3000, lengthM: 1000 });
  await server.restore(backup);

  const first = await takePhone();
  for (let fromM = 4000; fromM < 7000; fromM += 1000) await app.record({ fromM, lengthM: 1000 });
  await takePhone(first);

  const { sessions, tours } = await expectInStep(server, email);
  expect([sessions.length, Math.round(tours[0].km)]).toEqual([5, 7]);
});

test("a certificate that is issued again has the name chosen after the backup", async () => {
  await app.record({ lengthM: 500 });
  const backup = await server.backUp();
  await app.rename("Anna", "Kovács Anna");
  await app.record({ fromM: 400, lengthM: 29_000 });
  await server.restore(backup);
  await app.sync();
  expect((await expectInStep(server, email)).certificates).toMatchObject([{ facts: { name: "Kovács Anna" } }]);
});

test("the lap is sent again with the serial and address that may have been printed", async () => {
  await app.record({ lengthM: 500 });
  const backup = await server.backUp();
  await app.record({ fromM: 400, lengthM: 29_000 });
  const [printed] = rows("select serial, verify_url verifyUrl from certificates");
  await server.restore(backup);
  await app.sync();
  expect(JSON.parse(callsOf("uploadSession").at(-1)!.body!).tour.certificate).toEqual(printed);
});

test("a downloaded session's summary keeps its awards", async () => {
  const id = await app.record({ lengthM: 29_000 });
  const earned = () =>
    app.read(async (db) => {
      const session = await require("@/data/sessions").getSession(db, app.currentUserId(), id);
      return require("@/data/awards").earnedBy(db, session);
    });
  const atFinish = await earned();
  expect([atFinish.medalIds.length, atFinish.challengeIds]).toEqual([5, ["complete-velence"]]);

  await takePhone();
  const backup = await server.backUp();
  await require("../download").downloadTrack(id);
  await app.record({ lengthM: 500 });
  await server.restore(backup);
  await app.sync();
  expect(await earned()).toEqual(atFinish);
});

describe("the next tour does not merge into one that ended after the backup", () => {
  test("if that was abandoned, and recorded on an earlier phone", async () => {
    await app.record({ lengthM: 20_000 });
    await takePhone();
    const backup = await server.backUp();
    await abandonActiveTour();
    await app.record({ fromM: 19_900, lengthM: 9500 });
    const before = toursShown();
    await server.restore(backup);
    await app.sync();
    expect([(await expectInStep(server, email)).certificates, toursShown()]).toEqual([[], before]);
  });

  test("if another phone completed that, and syncs later", async () => {
    await app.record({ lengthM: 3000 });
    const first = await takePhone();
    const backup = await server.backUp();
    const second = await takePhone(first);
    await app.record({ fromM: 2900, lengthM: 26_500 });
    const finisher = await takePhone(second);
    await app.record({ lengthM: 10_000 });
    const before = toursShown();
    await server.restore(backup);
    await app.sync();
    expect(toursShown().map((tour) => tour.status)).toEqual(["completed", "active"]);

    await takePhone(await takePhone(finisher));
    await expectInStep(server, email);
    expect(toursShown()).toEqual(before);
  });

  test.each(["pull", "abandonTour", "uploadSession"])("if the server fails once on %s", async (failing) => {
    await app.record({ lengthM: 3000 });
    const backup = await server.backUp();
    await app.record({ fromM: 2900, lengthM: 26_500 });
    setOnline(false);
    await app.record({ lengthM: 10_000 });
    const before = toursShown();
    await server.restore(backup);
    failOnce(failing, refusal("internal"));
    await app.reconnect();
    await app.sync();
    await expectInStep(server, email);
    expect(toursShown()).toEqual(before);
  });
});

const RUNS = Number(process.env.SYNC_RUNS ?? 4);

test(
  "whenever the backup was made, and whatever fails after the restore, the tours end up as they were",
  async () => {
    const outing = fc.record({ lengthM: fc.constantFrom(3000, 16_000, 29_500), abandons: fc.boolean() });
    const outings = (maxLength: number) => fc.array(outing, { maxLength });
    const faults = fc.array(fc.constantFrom(undefined, undefined, "lostReply", "down", refusal("internal")), {
      size: "medium",
    });
    const go = async (steps) => {
      for (const { lengthM, abandons } of steps) {
        const [{ km = 0 } = {}] = rows("select covered_km km from tours where status = 'active'");
        await app.record({ fromM: km * 1000, lengthM });
        if (abandons && toursShown().at(-1).status === "active") await abandonActiveTour();
        await app.quiet();
      }
    };

    const property = fc.asyncProperty(
      outings(2),
      outings(3),
      outings(2),
      faults,
      async (kept, lost, unsent, faults) => {
        ({ app, email } = await launchAsNewUser(server));
        await go(kept);
        const backup = await server.backUp();
        await go(lost);
        setOnline(false);
        await go(unsent);
        const { tours, sessions } = onPhone(app.currentUserId());

        await server.restore(backup);
        const left = [...faults];
        network.fault = () => left.shift();
        await app.reconnect();
        while (left.length > 0 || app.failure()) await app.sync();
        expect(await expectInStep(server, email)).toMatchObject({ tours, sessions });
      },
    );
    await fc.assert(property, { seed: 1, numRuns: RUNS, endOnFailure: true });
  },
  RUNS * 30_000,
);

describe("an account that is younger than the backup", () => {
  async function loseAccount() {
    await server.restore(emptyBackup);
    await app.sync();
    await app.quiet();
    expect(app.currentUserId()).toBe("local");
  }

  test("gets its name, tours, awards and open recording back at the next sign-in", async () => {
    await app.rename("Anna", "Kovács Anna");
    await app.record({ lengthM: 29_000 });
    await app.record({ lengthM: 500 });
    await abandonActiveTour();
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

  test("gets a session of an earlier phone back from a phone that holds its track", async () => {
    const id = await app.record({ lengthM: 29_000 });
    await takePhone();
    await require("../download").downloadTrack(id);
    await loseAccount();
    await app.signInAs(email);
    expect(await expectInStep(server, email)).toMatchObject({ sessions: [{ id }], certificates: [{}], coupons: [{}] });
  });

  test("shows the progress that the server can count, until the other phone has sent its part", async () => {
    await app.record({ lengthM: 15_000 });
    const first = await takePhone();
    await loseAccount();
    await app.signInAs(email);
    await app.record({ fromM: 14_900, lengthM: 14_500 });
    expect(rows("select status, percent from tours")).toEqual([{ status: "active", percent: 49 }]);

    const second = await takePhone(first);
    await app.signInAs(email);
    await takePhone(second);
    expect(await expectInStep(server, email)).toMatchObject({ tours: [{ status: "completed" }], certificates: [{}] });
  });

  test("keeps a completed tour apart from the next, if the phone with the next sends first", async () => {
    await app.record({ lengthM: 15_000 });
    const first = await takePhone();
    await app.record({ fromM: 14_900, lengthM: 14_500 });
    await app.record({ lengthM: 10_000 });
    const before = toursShown();
    await loseAccount();
    await app.signInAs(email);
    const second = await takePhone(first);
    await app.signInAs(email);
    await takePhone(second);
    await expectInStep(server, email);
    expect(toursShown()).toEqual(before);
  });

  test("gives nothing to another address", async () => {
    await app.record({ lengthM: 500 });
    const userId = app.currentUserId();
    await loseAccount();
    network.fault = (call) => call.name === "checkDeletion" && refusal("internal");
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
