// A phone is set up from a backup that holds a paused session, with which the old phone has gone on since.
import { serverForTests } from "@test/api/servers";
import { rows } from "@test/app";
import { killApp, phone, setOnline } from "@test/fakes/phone";
import { expectInStep, launchAsNewUser, launchOnline } from "@test/online-app";

const server = serverForTests();
let app, email;

test.each([
  ["nothing", 0],
  ["less than the old phone did", 2000],
  ["more than the old phone did", 6000],
])("a phone set up from a backup adds %s, and both rides are kept", async (_, lengthM) => {
  ({ app, email } = await launchAsNewUser(server));
  const rideAndPause = async (stretch) => {
    await app.ride(stretch);
    await app.pauseRecording();
    await app.quiet();
  };
  await rideAndPause({ lengthM: 1000 });
  const backup = phone.sqlite.file.export();
  await rideAndPause({ fromM: 1000, lengthM: 4000 });

  killApp();
  phone.sqlite.file = new (globalThis as any).sqlJs.Database(backup);
  app = await launchOnline(server);
  if (lengthM > 0) {
    await rideAndPause({ fromM: 10_000, lengthM: 1000 });
    await app.ride({ fromM: 11_000, lengthM: lengthM - 1000 });
  }
  await app.finish();
  await app.quiet();

  expect(rows("select covered_km from tours")[0].covered_km).toBeCloseTo(5 + lengthM / 1000, 0);
  await expectInStep(server, email);
});

test("so are they if the backup is older than the session's first upload", async () => {
  ({ app, email } = await launchAsNewUser(server));
  setOnline(false);
  await app.ride({ lengthM: 1000 });
  await app.pauseRecording();
  const backup = phone.sqlite.file.export();
  await app.reconnect();
  await app.record({ fromM: 1000, lengthM: 1000 });

  killApp();
  phone.sqlite.file = new (globalThis as any).sqlJs.Database(backup);
  setOnline(false);
  app = await launchOnline(server);
  const { sessionKey } = app.shown("openRecording");
  await app.record({ fromM: 5000, lengthM: 3000 });
  await app.reconnect();
  expect((await expectInStep(server, email)).tours[0].km).toBeCloseTo(5, 0);

  // The summary may be on screen all the while.
  const summary = await app.read(async (db) => {
    const session = await require("@/data/sessions").getSessionByKey(db, app.currentUserId(), sessionKey);
    return { ...session, ...(await require("@/data/awards").earnedBy(db, session)) };
  });
  expect([Math.round(summary.distanceM / 1000), summary.medalIds]).toEqual([4, ["velence-1"]]);
});

test("discarding the backup's open session leaves the ride that the old phone finished", async () => {
  ({ app, email } = await launchAsNewUser(server));
  await app.ride({ lengthM: 1000 });
  await app.pauseRecording();
  await app.quiet();
  const backup = phone.sqlite.file.export();
  const id = await app.record({ fromM: 1000, lengthM: 9000 });

  killApp();
  phone.sqlite.file = new (globalThis as any).sqlJs.Database(backup);
  app = await launchOnline(server);
  await app.discardRecording();
  await app.quiet();
  expect((await expectInStep(server, email)).sessions).toMatchObject([{ id, state: "finished" }]);
});
