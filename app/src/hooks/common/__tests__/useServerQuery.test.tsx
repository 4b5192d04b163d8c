import { network } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { newPhone, testingLibrary, wait } from "@test/app";
import { launchOnline } from "@test/online-app";

const server = serverForTests();

test("the last answer shows at once after a restart, goes stale if the server is down, and is one user's own", async () => {
  newPhone();
  let app = await launchOnline(server);
  await app.signInAs();
  await app.ride({ lengthM: 1000 });
  await app.finish();
  await app.quiet();
  const input = { query: { lake: "velence" } };
  const fetchedAtMs = Date.now();
  await require("@/services/server-data").fetchAndCache("getLeaderboard", input, app.currentUserId());
  await wait(60_000);

  app = await launchOnline(server);
  const { act, renderHook } = testingLibrary();
  const { createElement } = require("react");
  const { QueryClientProvider } = require("@tanstack/react-query");
  const { queryClient: client } = require("@/services/query-client");
  const { useServerQuery } = require("../useServerQuery");
  Object.assign(network, { latencyMs: 3000, fault: () => "down" });
  const { result } = renderHook(() => useServerQuery("getLeaderboard", input), {
    wrapper: ({ children }) => createElement(QueryClientProvider, { client }, children),
  });

  await act(() => wait(1));
  expect(result.current).toMatchObject({ data: { me: { rank: 1 } }, fetchedAtMs, stale: false, isFetching: true });
  await act(() => wait(3001));
  expect(result.current).toMatchObject({ data: { me: { rank: 1 } }, fetchedAtMs, stale: true, isError: false });

  await act(() => app.setCurrentUser("someone-else").then(() => wait(1)));
  await act(() => wait(3001));
  expect(result.current).toMatchObject({ data: undefined, stale: false, isError: true });
});
