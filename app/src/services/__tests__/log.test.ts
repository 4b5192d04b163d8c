import { alongRoute, finished, launchApp, launchHeadless, newPhone, newRuntime, START_MS, travel } from "@test/app";
import { phone } from "@test/fakes/phone";

const stored = () => phone.files.get("documents/errors.log") ?? "";
const report = (where: string, error: unknown) => require("../log").reportError(where, error);

beforeEach(() => {
  newPhone();
  newRuntime();
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

test("a failing database is logged from the task, and the entry outlives a restart", async () => {
  await (await launchApp()).startRecording({ lakeId: "velence", mode: "walk" });
  phone.sqlite.failOpen = true;
  launchHeadless();
  await travel(alongRoute({ lengthM: 20 }));
  newRuntime();
  expect(require("../log").readLog()).toContainEqual(
    expect.stringMatching(/^2026-06-06T06:00Z recorder.save: Error: unable to open database file \| open:\d+:\d+ /),
  );
});

test("it keeps the newest hundred faults, and one that repeats pushes none out", () => {
  const error = new Error("Out of ".repeat(10_000));
  for (let at = 0; at < 150; at++) report(`fault${at}`, error);
  for (let minute = 1; minute <= 150; minute++) {
    jest.setSystemTime(START_MS + minute * 60_000);
    report("fault149", error);
  }
  const entries = stored().split("\n");
  expect(entries).toHaveLength(100);
  expect(entries[0]).toMatch("06:00Z fault50:");
  expect(entries[99]).toMatch("08:30Z fault149:");
  expect(stored().length).toBeLessThan(100_000);
});

test("what happens on a full disk is written once there is room", () => {
  phone.diskFull = true;
  report("first", new Error("database or disk is full"));
  phone.diskFull = false;
  report("second", null);
  expect(stored()).toMatch(/first: Error: database or disk is full.*\n.*second/);
});

test("uncaught errors and a release's unhandled rejections are logged, and a crash still crashes", () => {
  const [crash, track] = [jest.fn(), jest.fn()];
  ErrorUtils.setGlobalHandler(crash);
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker: track } });
  require("../log").reportUncaughtErrors();
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
  const error = new TypeError("undefined is not a function");
  error.stack = `${error}\n    at onPress (address at /var/containers/1F2E/main.jsbundle:1:52031)`;
  ErrorUtils.getGlobalHandler()(error, true);
  track.mock.calls[0][0].onUnhandled(1, error);
  expect(crash).toHaveBeenCalledWith(error, true);
  expect(stored().split("\n")).toEqual(
    ["uncaught", "unhandledRejection"].map(
      (where) => `2026-06-06T06:00Z ${where}: TypeError: undefined is not a function | onPress:1:52031`,
    ),
  );
});

describe("nothing personal gets in", () => {
  const JWT = "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhbm5hIn0.c2lnbmF0dXJl";
  const PRIVATE = ["47.2345", "18.6", "anna@example.com", "Kovács Anna", "kiss anna", "73915028", "QWHTKZPX", JWT];
  const ANY = /47\.2|18\.6|anna|example|kovács|kiss|73915028|QWHTKZPX|eyJ/i;
  const { z } = require("zod");

  const failures: Record<string, [(value: string, app) => unknown, RegExp]> = {
    "a failed query": [
      (id, app) =>
        app.write((db) =>
          db.insert(require("@/data/schema").discards).values([1, 2].map(() => ({ sessionId: id, userId: id }))),
        ),
      /constraint failed: discards.session_id/,
    ],
    "a zod error": [
      (value) => z.strictObject({ lat: z.number() }).parse({ lat: value, [value]: 1 }, { reportInput: true }),
      /ZodError/,
    ],
    "JSON that does not parse": [(value) => JSON.parse(`x${value}`.slice(0, 20)), /SyntaxError: Unexpected token/],
    "an error of the engine": [(value) => (undefined as any)[value], /TypeError: Cannot read properties of undefined/],
    "a URL that fetch refuses": [
      (value) => Promise.reject(errorOfNode(`fetch(${JSON.stringify(`/people?q=${encodeURIComponent(value)}`)})`)),
      /TypeError: Failed to parse/,
    ],
    "a thrown value": [(value) => Promise.reject({ name: value, code: `'${value}'` }), /object/],
  };
  /** Jest's own `fetch` is a stand-in. A relative URL fails before anything is sent. */
  function errorOfNode(call: string) {
    const script = `${call}.catch((error) => console.log(error.message))`;
    return new TypeError(require("node:child_process").execFileSync(process.execPath, ["-e", script]).toString());
  }

  test.each(Object.entries(failures))("from %s", async (_, [fail, kept]) => {
    const app = await launchApp();
    for (const value of PRIVATE) {
      const error = await finished(
        Promise.resolve()
          .then(() => fail(value, app))
          .catch((error) => error),
      );
      expect(error.message ?? error.name).toMatch(ANY);
      report("test", error);
    }
    expect(stored()).toMatch(kept);
    expect(stored() + jest.mocked(console.warn).mock.calls.join()).not.toMatch(ANY);
  });

  test("from the key of a failed query", async () => {
    const queryKey = ["server", "searchPeople", "anna", "/people?q=anna"];
    await require("../query-client").queryClient.prefetchQuery({
      queryKey,
      queryFn: () => Promise.reject(new Error("No")),
    });
    expect(stored()).toMatch("Z server.searchPeople: Error: No |");
  });
});
