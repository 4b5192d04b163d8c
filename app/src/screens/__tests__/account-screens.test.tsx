// What the screens say of things that are not yet known, not yet sent, or not allowed.
import { callsOf, failOnce, network } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser, mailedCode } from "@test/api/users";
import { newPhone, wait } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { launchOnline } from "@test/online-app";
import { ride, upload } from "../../../../backend/test/rides";

jest.mock("expo-media-library", () => ({}));

const server = serverForTests();
let app, during, showScreen;

beforeEach(async () => {
  newPhone();
  app = await launchOnline(server);
  ({ during, showScreen } = require("@test/tour-screens"));
});

const answered = () => during(app.quiet);

/** Shows them one below the other. */
const show = (...screens) => showScreen(() => screens.map((Screen, index) => <Screen key={index} kind="text" />));

test("a new phone claims nothing while its first sync is slow or failing, and shows everything after it", async () => {
  const user = await apiUser(server, "Anna");
  await upload(user, ride({ start: Date.now() - 86_400_000, intervalSeconds: 20 }));
  network.fault = (call) => call.name === "pull" && "silence";
  await app.signIn(user.email, await mailedCode(server, user.email));
  const screen = await show(
    require("../lake-choice-screen").LakeChoiceScreen,
    require("../certificates-screen").CertificatesScreen,
    require("../sessions-screen").SessionsScreen,
    require("../medals-screen").MedalsScreen,
    require("../coupons-screen").CouponsScreen,
  );
  const claims = () => screen.queryAllByText(/^0%$|^No .* yet|^Locked$|to earn/i);
  expect(screen.getByText(/^Fetching your tours/)).toBeTruthy();
  expect(screen.getAllByRole("button", { name: /Walk –, Bike –, Run –$/ })).toHaveLength(3);
  expect([claims().length, screen.getAllByLabelText(/^Loading/).length]).toEqual([0, 4]);

  await during(() => wait(120_000));
  await answered();
  expect(screen.getByText("Your tours and awards have not all arrived yet")).toBeTruthy();
  const retries = screen.getAllByRole("button", { name: "Try again" });
  expect([claims().length, retries.length]).toEqual([0, 5]);

  network.fault = () => undefined;
  await screen.fire(retries[1], "press");
  await answered();
  expect(screen.getByRole("button", { name: /^Lake Velence,.*Walk 0%, Bike 100%/ })).toBeTruthy();
  expect(screen.queryByText(/Fetching your|not all arrived|Try again/)).toBeNull();
});

test("an account without records is known to have none after its first sync", async () => {
  await app.signInAs((await apiUser(server, "Anna")).email);
  expect(
    (await show(require("../certificates-screen").CertificatesScreen)).getByText("No certificates yet"),
  ).toBeTruthy();
});

test("Settings and Sign out name each kind of change that waits, until it is sent", async () => {
  await app.signInAs();
  await app.discardAndAbandonOffline();
  await app.rename("Panni");
  const screen = await show(
    require("@/components/account/sync-card").SyncCard,
    require("@/components/account/sign-out-button").SignOutButton,
  );
  await screen.press("Sign out");
  for (const change of [/discarded/, /abandoned/, /new name/]) expect(screen.getAllByText(change)).toHaveLength(2);
  expect(screen.queryByText(/All your sessions are on the server/)).toBeNull();

  await during(() => setOnline(true));
  await answered();
  expect(screen.getAllByText(/All your sessions are on the server/)).toHaveLength(2);
  expect(screen.queryByText(/Not yet sent/)).toBeNull();
});

test("the profile form gives each name's limit, and leaves alone a name that changed while it was open", async () => {
  const email = await app.signInAs();
  const { ProfileForm } = require("@/components/profile/profile-form");
  const screen = await show(() => <ProfileForm profile={{ displayName: "Anna", certificateName: null }} />);
  async function save(displayName: string, certificateName: string) {
    await screen.fire(screen.getByLabelText("Display name"), "changeText", displayName);
    await screen.fire(screen.getByLabelText(/^Full name/), "changeText", certificateName);
    await screen.press("Save");
    await answered();
  }
  await save("x".repeat(41), "x".repeat(81));
  for (const most of [40, 80])
    expect(screen.getByText(`This name is too long. Use at most ${most} characters.`)).toBeTruthy();

  const other = await apiUser(server, undefined, email);
  await other.call("updateMe", { body: { displayName: "Anna", certificateName: "Kőszegi Anna" } });
  await during(app.sync);
  await save("Panni", "");
  expect(await other.call("getMe")).toMatchObject({ displayName: "Panni", certificateName: "Kőszegi Anna" });
});

test("Friends knows the user's own name and address, and does not tell a lost reply as a failure", async () => {
  const email = await app.signInAs();
  await (await apiUser(server, "Bence")).call("requestFriend", { body: { userId: app.currentUserId() } });
  const screen = await show(require("../friend-list-screen").FriendListScreen);
  for (const [query, answer] of [
    [" aNNA", /^That is you/],
    [email, /^That is you/],
    ["Ana", /Check the spelling/],
  ]) {
    await screen.fire(screen.getByLabelText(/^Exact display name/), "changeText", query);
    await screen.press("Search");
    await answered();
    expect(screen.getByText(answer)).toBeTruthy();
  }

  failOnce("answerFriend", "lostReply");
  await screen.press("Accept");
  await answered();
  expect(app.store.get(require("@/atoms/app").messageAtom).text).toMatch(/not known whether that went through/);
  expect(screen.getByText("Your friends (1)")).toBeTruthy();
});

test("Sign-in tells of a wiped account, and sits out the minute between two codes by itself", async () => {
  const email = await app.signInAs();
  await app.eraseAccount();
  const screen = await show(require("../sign-in-screen").SignInScreen);
  expect(screen.getByText(/^Your account has been deleted/)).toBeTruthy();

  const sent = callsOf("requestCode").length;
  await screen.fire(screen.getByLabelText("E-mail address"), "changeText", email);
  await screen.press("Send code");
  await answered();
  expect(screen.getByRole("button", { name: /^New code in 5\d\ss$/, disabled: true })).toBeTruthy();
  expect(screen.queryByText(/Too many/)).toBeNull();
  await during(() => wait(60_000));
  await answered();
  expect(screen.getByText(`Enter the code that we sent to ${email}.`)).toBeTruthy();
  expect(callsOf("requestCode")).toHaveLength(sent + 2);
});
