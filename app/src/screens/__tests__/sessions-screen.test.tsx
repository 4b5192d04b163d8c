import { launchApp, newPhone, START_MS } from "@test/app";

test("past sessions come a page at a time, each with its sync state or the reason for its refusal", async () => {
  newPhone();
  const app = await launchApp();
  const { showScreen } = require("@test/tour-screens");
  const { insertSession, SESSIONS_PER_PAGE } = require("@/data/sessions");
  const userId = app.currentUserId();
  const newest = [{ syncState: "refused", refusal: { code: "fix_in_future", message: "" } }, { syncState: "local" }];
  await app.write(async (db) => {
    const tour = { id: "tour", userId, lakeId: "tisza", mode: "run", status: "active", startedAtMs: 0 };
    await require("@/data/tours").insertTour(db, tour);
    for (let age = 0; age < SESSIONS_PER_PAGE + 5; age++) {
      const session = { id: `s${age}`, userId, tourId: "tour", state: "finished", startedAtMs: START_MS - age };
      await insertSession(db, { ...session, syncState: "synced", ...newest[age] });
    }
  });

  const screen = await showScreen("Sessions");
  const list = () => screen.UNSAFE_getByType(require("react-native").FlatList);
  const [refused, local, synced] = screen.getAllByRole("button");
  const { within } = require("@testing-library/react-native/pure");
  expect(within(refused).getByText(/dated in the future.*does not count on the leaderboard/)).toBeTruthy();
  expect(within(local).getByText("Saved on this phone")).toBeTruthy();
  expect(within(synced).getByText("Synced")).toBeTruthy();

  expect(list().props.data).toHaveLength(SESSIONS_PER_PAGE);
  await screen.fire(list(), "endReached");
  expect(list().props.data).toHaveLength(SESSIONS_PER_PAGE + 5);
});
