import { alongRoute, launchApp, newPhone, testingLibrary, travel, wait } from "@test/app";
import { phone } from "@test/fakes/phone";

let app, library;

/** Mounts one hook in the running app, and counts its renders. */
async function mount(hook) {
  const { createElement } = require("react");
  const { QueryClientProvider } = require("@tanstack/react-query");
  const { queryClient: client } = require("@/services/query-client");
  const wrapper = ({ children }) => createElement(QueryClientProvider, { client }, children);
  const counted = jest.fn(hook);
  const { result } = library.renderHook(counted, { wrapper });
  await during(async () => {});
  return { now: () => result.current, renders: counted.mock.calls };
}

const during = (work) => library.act(() => work().then(() => wait(1)));

beforeEach(async () => {
  newPhone();
  app = await launchApp();
  library = testingLibrary();
});

test("a fix redraws the readouts and the path's tail, and seldom anything else", async () => {
  const hooks = require("../useRecording");
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  const walk = alongRoute({ lengthM: 400 });
  await travel(walk.slice(0, 100));
  const [recording, reading, tail, pieces, covered, tours] = [
    await mount(hooks.useOpenRecording),
    await mount(hooks.useLiveReading),
    await mount(hooks.usePathTail),
    await mount(hooks.usePathPieces),
    await mount(hooks.useLiveCovered),
    await mount(require("../../tours/useTours").useTours),
  ];
  for (const mounted of [recording, reading, tail, pieces, covered, tours]) mounted.renders.length = 0;
  for (const fix of walk.slice(100, 200)) await during(() => travel([fix]));

  expect(reading.renders.length).toBeGreaterThanOrEqual(100);
  expect(tail.renders.length).toBeGreaterThan(50);
  expect(recording.renders).toHaveLength(0);
  for (const mounted of [pieces, covered, tours]) expect(mounted.renders.length).toBeLessThanOrEqual(2);
});

test("the clock ticks between fixes", async () => {
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  await travel(alongRoute({ lengthM: 200 }));
  const reading = await mount(require("../useRecording").useLiveReading);
  const before = reading.now().movingSeconds;
  await during(() => wait(3000));

  expect(reading.now().movingSeconds).toBe(before + 3);
});

test("Home follows the open recording and Finish, and shows another user nothing", async () => {
  const { useTours, useCoveredSpans } = require("../../tours/useTours");
  const [tours, spans] = [await mount(useTours), await mount(() => useCoveredSpans("velence"))];
  const percent = () => tours.now().data.percentOf("velence", "bike");
  expect(percent()).toBe(0);

  await during(() => app.startRecording({ lakeId: "velence", mode: "bike" }));
  await during(() => travel(alongRoute({ lengthM: 3000, speedKmh: 20 })));
  const live = percent();
  expect(live).toBeGreaterThanOrEqual(9);
  await during(() => app.finish());
  expect(percent()).toBe(live);
  expect(spans.now().data).not.toEqual([]);

  await during(() => app.setCurrentUser("bence"));
  await during(async () => {});
  expect([tours.now().data.active, spans.now().data]).toEqual([[], []]);
});

test("past sessions come in pages, newest first, each once", async () => {
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  phone.sqlite.file.exec(`
    with recursive n(i) as (select 1 union all select i + 1 from n where i < 70)
    insert into sessions (id, user_id, tour_id, state, started_at_ms)
    select i, 'local', tours.id, 'finished', i / 4 from n, tours`);
  const sessions = await mount(require("../../tours/useSessions").usePastSessions);
  expect(sessions.now().data).toHaveLength(30);
  while (sessions.now().hasNextPage) await during(() => sessions.now().fetchNextPage());

  expect(sessions.now().data.map((session) => Number(session.id))).toEqual(
    Array.from({ length: 70 }, (_, at) => 70 - at),
  );
});
