import { callsOf, failOnce, network, refusal } from "@test/api/network";
import { fakeServerForTests } from "@test/api/servers";
import { alongRoute, launchHeadless, rows, travel, wait } from "@test/app";
import { setAppState, setOnline } from "@test/fakes/phone";
import { launchAsNewUser, syncStates } from "@test/online-app";

const server = fakeServerForTests();
let app;

beforeEach(async () => {
  ({ app } = await launchAsNewUser(server));
  network.calls.length = 0;
});

const uploads = () => callsOf("uploadSession").map((call) => JSON.parse(call.body!));

test("a session is sent at pause, on return to the app, on reconnect and at Finish, each point once", async () => {
  const events = [
    () => app.pauseRecording(),
    () => (setAppState("background"), setAppState("active")),
    () => (setOnline(false), setOnline(true)),
    () => app.finish(),
  ];
  for (const [done, event] of events.entries()) {
    await app.ride({ fromM: done * 500, lengthM: 500 });
    expect(uploads()).toHaveLength(done);
    await event();
    await app.quiet();
    expect(syncStates()).toEqual(["synced"]);
  }
  expect(uploads().map((upload) => upload.state)).toEqual(["paused", "recording", "recording", "finished"]);
  expect(uploads().flatMap((upload) => upload.points.map(({ seq }) => ({ seq })))).toEqual(
    rows("select seq from fixes"),
  );
});

test("while the server is down, the waits double up to five minutes; offline, nothing is tried", async () => {
  const triedAtMs: number[] = [];
  network.fault = () => (triedAtMs.push(Date.now()), "down");
  await app.sync();
  for (let second = 0; second < 1000; second++) await wait(1000);
  const waits = triedAtMs.slice(1).map((ms, at) => (ms - triedAtMs[at]) / 1000);
  [5, 10, 20, 40, 80, 160, 300, 300].forEach((longest, at) => {
    expect(waits[at]).toBeGreaterThanOrEqual(0.75 * longest - 1);
    expect(waits[at]).toBeLessThanOrEqual(longest + 1);
  });

  setOnline(false);
  triedAtMs.length = 0;
  await wait(3_600_000);
  expect([triedAtMs, app.failure().kind]).toEqual([[], "offline"]);
  network.fault = () => undefined;
  setOnline(true);
  await app.quiet();
  expect(app.failure()).toBeNull();
});

test("it waits as long as a 429 asks", async () => {
  failOnce("pull", refusal("rate_limited", 120));
  await app.sync();
  await wait(119_000);
  expect(callsOf("pull")).toHaveLength(1);
  await wait(1000);
  expect(callsOf("pull")).toHaveLength(2);
});

test("recording does not wait for a server that never answers", async () => {
  network.fault = () => "silence";
  await app.ride({ lengthM: 500 });
  await app.pauseRecording();
  await app.ride({ fromM: 500, lengthM: 500 });
  const beforeMs = Date.now();
  await app.finish();
  expect(Date.now() - beforeMs).toBeLessThan(2000);
  expect(rows("select state, sync_state from sessions")).toEqual([{ state: "finished", sync_state: "local" }]);
  expect(network.calls).toHaveLength(1);
});

test("the location task makes no request, with screens or without, even when it pauses the session", async () => {
  await app.ride({ lengthM: 500 });
  setAppState("background");
  app.syncTriggers.emit("pause");
  await travel(alongRoute({ fromM: 500, lengthM: 100 }));
  await wait(600_000);
  launchHeadless();
  await travel(alongRoute({ fromM: 600, lengthM: 100 }));
  await wait(10_000);
  expect(rows("select state from sessions")).toEqual([{ state: "paused" }]);
  expect(network.calls).toEqual([]);
});
