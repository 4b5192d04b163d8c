import { MS_PER_DAY, MS_PER_HOUR } from "@lake-trail/core/calendar";
import { network } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser, skip } from "@test/api/users";
import { rows, testingLibrary, wait } from "@test/app";
import { phone } from "@test/fakes/phone";
import { launchAsNewUser, launchOnline } from "@test/online-app";
import { newTour, ride, upload } from "../../../../backend/test/rides";

const server = serverForTests();

const cycle = (user, lengthM: number, hoursAgo = 1) =>
  upload(user, ride({ start: Date.now() - hoursAgo * MS_PER_HOUR, tour: newTour("tisza"), lengthM }));

async function openBoard() {
  const { act, render, fireEvent } = testingLibrary();
  async function during(work: () => unknown) {
    await act(async () => void (await work()));
    for (let round = 0; round < 3; round++) await act(() => wait(1));
  }
  const { QueryClientProvider } = require("@tanstack/react-query");
  const { ThemeProvider } = require("react-native-paper");
  const { LeaderboardScreen } = require("../leaderboard-screen");
  const screen = render(
    <QueryClientProvider client={require("@/services/query-client").queryClient}>
      <ThemeProvider theme={require("@/constants/theme").LIGHT_THEME}>
        <LeaderboardScreen />
      </ThemeProvider>
    </QueryClientProvider>,
  );
  await during(() => {});
  return {
    ...screen,
    during,
    pullDown: () => during(screen.UNSAFE_getByType(require("react-native").RefreshControl).props.onRefresh),
    filters: () => screen.getAllByRole("button", { expanded: false }).map(({ props }) => props.accessibilityLabel),
    async choose(filter: RegExp, option: string) {
      await during(() => fireEvent.press(screen.getByRole("button", { name: filter })));
      await during(() => fireEvent.press(screen.getByRole("radio", { name: option })));
    },
  };
}

const relaunch = () => launchOnline(server).then(openBoard);

/** Anna has ridden at Lake Tisza, and is looking at its board on Saturday, 6 June. */
async function annaAtTisza() {
  const anna = await apiUser(server, undefined, (await launchAsNewUser(server)).email);
  await cycle(anna, 2000);
  const board = await openBoard();
  await board.choose(/^Lake/, "Tisza");
  return { anna, board };
}

test("offline, it opens on the last board that it showed, and not on one that it never had", async () => {
  const { board } = await annaAtTisza();
  await board.choose(/^Mode/, "Bike");
  phone.online = false;
  await board.choose(/^Period/, "This year");
  expect(board.queryByTestId("standing")).toBeNull();

  const reopened = await relaunch();
  expect(reopened.filters()).toEqual(["Lake: Tisza", "Period: This week", "Mode: Bike"]);
  expect(reopened.getByText("Anna")).toBeTruthy();
  expect(reopened.getByText(/^Offline – last updated 6 June 2026/)).toBeTruthy();
});

test("while the server hangs, an old board gives its age from the start, and soon a notice", async () => {
  await annaAtTisza();
  skip(MS_PER_DAY);
  network.fault = ({ name }) => name === "getLeaderboard" && "silence";
  const board = await relaunch();
  expect(board.getByText(/^Updated 6 Jun, 08:/)).toBeTruthy();

  await board.during(() => wait(1000));
  expect(board.getByText(/^Waiting for the server – last updated 6 June 2026/)).toBeTruthy();
  await board.during(() => wait(15_000));
  expect(board.getByText(/^Could not refresh – last updated 6 June 2026/)).toBeTruthy();
});

test("last week's board is named by its dates, until this week's has come", async () => {
  await annaAtTisza();
  skip(2 * MS_PER_DAY);
  network.fault = ({ name }) => name === "getLeaderboard" && "down";
  const board = await relaunch();
  expect(board.filters()[1]).toBe("Period: 1 Jun – 7 Jun");
  expect(board.getByText("Anna")).toBeTruthy();

  network.fault = () => undefined;
  await board.pullDown();
  expect(board.filters()[1]).toBe("Period: This week");
  expect(board.queryByText("Anna")).toBeNull();
});

test("pulling down brings other people's rides and syncs the user's own, or says why it cannot", async () => {
  const { anna, board } = await annaAtTisza();
  await cycle(await apiUser(server, "Bence"), 1000);
  await cycle(anna, 1000, 2);
  await board.pullDown();
  expect(board.getByText("Bence")).toBeTruthy();
  expect(rows("select id from sessions")).toHaveLength(2);

  network.fault = () => "down";
  await board.pullDown();
  const message = require("jotai").getDefaultStore().get(require("@/atoms/app").messageAtom);
  expect(message.text).toMatch(/server cannot be reached/);
});
