import { network } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { newPhone, testingLibrary, wait } from "@test/app";
import { setAppState } from "@test/fakes/phone";
import { launchOnline } from "@test/online-app";
import { befriend, planBody } from "../../../../../backend/test/plans";

const server = serverForTests();

test("badges are renewed each minute and on return, not in the background, and lapse at a tour's start", async () => {
  newPhone();
  const app = await launchOnline(server);
  const anna = await apiUser(server, undefined, await app.signInAs());
  const [bence, csilla] = [await apiUser(server, "Bence"), await apiUser(server, "Csilla")];
  await befriend(anna, bence);

  const { act, renderHook } = testingLibrary();
  const { createElement } = require("react");
  const { QueryClientProvider } = require("@tanstack/react-query");
  const { queryClient: client } = require("@/services/query-client");
  const { SOCIAL_POLL_MS, useSocialBadges } = require("../useSocialLists");
  const { result } = renderHook(() => useSocialBadges(SOCIAL_POLL_MS), {
    wrapper: ({ children }) => createElement(QueryClientProvider, { client }, children),
  });
  const after = async (milliseconds: number) => {
    await act(() => wait(milliseconds).then(() => wait(1)));
    return result.current;
  };
  expect(await after(1)).toEqual({ friends: 0, calendar: 0 });

  await csilla.call("requestFriend", { body: { userId: anna.id } });
  expect(await after(55_000)).toEqual({ friends: 0, calendar: 0 });
  expect(await after(5_000)).toEqual({ friends: 1, calendar: 0 });

  setAppState("background");
  const startsAtMs = Date.now() + 200_000;
  await bence.call("createPlan", { body: planBody({ nowMs: Date.now() }, { startsAtMs, inviteeIds: [anna.id] }) });
  network.calls.length = 0;
  await after(150_000);
  expect(network.calls).toEqual([]);
  setAppState("active");
  expect(await after(1)).toEqual({ friends: 1, calendar: 1 });
  expect(await after(60_000)).toEqual({ friends: 1, calendar: 0 });
});
