import { alongRoute, launchApp, newPhone, travel, wait } from "@test/app";
import { phone, setAppState } from "@test/fakes/phone";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn(async () => {}) }));

let app, during, showScreen;

beforeEach(async () => {
  newPhone();
  app = await launchApp();
  ({ during, showScreen } = require("@test/tour-screens"));
});

const comeBackFromSettings = () =>
  during(() => {
    const { focusManager } = require("@tanstack/react-query");
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    setAppState("active");
  });

test("our disclosure comes before the system's prompts, and refusing only always gives a warning", async () => {
  phone.permissions = { foreground: "undetermined", precise: true, always: "undetermined" };
  phone.answers.always = "denied";
  const screen = await showScreen("TourStart");
  await screen.choose("Walk");
  await screen.press("Start new");
  await screen.press("Not now");
  expect(phone.prompts).toEqual([]);

  await screen.press("Start new");
  await screen.press("Agree and continue");
  expect(phone.prompts).toEqual(["foreground", "always"]);
  expect(screen.getAllByText("Location is not set to “Always”")).not.toEqual([]);
  expect(phone.gpsRunning).toBe(false);

  await screen.press("Record anyway");
  expect(phone.gpsRunning).toBe(true);
  expect(screen.getByText("Waiting for GPS")).toBeTruthy();
});

test("each location problem disables Start, with its own explanation and way out", async () => {
  const { openSettings, sendIntent } = require("expo-linking");
  phone.servicesOn = false;
  phone.permissions.precise = false;
  const screen = await showScreen("TourStart");
  await screen.choose("Walk");
  const startDisabled = () => screen.queryByRole("button", { name: "Start new", disabled: true }) !== null;
  expect(screen.getByText("Location is switched off")).toBeTruthy();
  expect(startDisabled()).toBe(true);
  await screen.press("Settings");
  expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");

  phone.servicesOn = true;
  await comeBackFromSettings();
  expect(screen.getByText("Precise location is needed")).toBeTruthy();
  expect(startDisabled()).toBe(true);
  await screen.press("Settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  phone.permissions.precise = true;
  await comeBackFromSettings();
  expect(screen.queryByText("Precise location is needed")).toBeNull();
  expect(startDisabled()).toBe(false);
});

test("a permission withdrawn in mid-ride pauses with an explanation, until it is given back", async () => {
  await require("@/services/location/access").requestLocationAccess();
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  await travel(alongRoute({ lengthM: 100 }));
  const screen = await showScreen("Recording");
  phone.permissions.foreground = "denied";
  await during(() => wait(15_000));
  expect(screen.getByText("Location access is off")).toBeTruthy();
  expect(screen.getByText(/Recording paused at 08:01/)).toBeTruthy();
  await screen.press("Resume");
  expect(screen.getByText("Location access is off")).toBeTruthy();
  expect(app.shown("openRecording").state).toBe("paused");

  phone.permissions.foreground = "granted";
  await comeBackFromSettings();
  expect(screen.getByText(/Location works again/)).toBeTruthy();
  await screen.press("Resume");
  expect(app.shown("openRecording")).toMatchObject({ state: "recording", notice: null });
});

test("an 'always' that iOS reports only later takes the warning back, and recording starts", async () => {
  phone.permissions.always = phone.answers.always = "denied";
  const screen = await showScreen("TourStart");
  await screen.choose("Walk");
  await screen.press("Start new");
  await screen.press("Agree and continue");
  expect(phone.gpsRunning).toBe(false);

  phone.permissions.always = "granted";
  await comeBackFromSettings();
  expect(phone.gpsRunning).toBe(true);
});

test("Tour start warns while notifications are refused", async () => {
  phone.permissions.notifications = "denied";
  await require("@/services/location/access").requestLocationAccess();
  const screen = await showScreen("TourStart");
  expect(screen.getByText(/^Notifications are off/)).toBeTruthy();

  phone.permissions.notifications = "granted";
  await comeBackFromSettings();
  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});
