import { launchApp, newPhone } from "@test/app";
import { phone } from "@test/fakes/phone";

let access, notificationPrompt;
async function freshInstall(os, answers = {}) {
  newPhone(os);
  Object.assign(phone.permissions, { foreground: "undetermined", always: "undetermined" });
  Object.assign(phone.answers, answers);
  await launchApp();
  const { PermissionsAndroid, Platform } = require("react-native");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  notificationPrompt = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
  access = require("../access");
}

test("launching and reading show no prompt", async () => {
  await freshInstall("ios");

  expect(await access.readLocationAccess()).toEqual({ disclosureSeen: false, obstacle: "undecided", always: false });
  expect(phone.prompts).toEqual([]);
});

test("foreground comes first, then 'always' and notifications, and refusing those two blocks nothing", async () => {
  await freshInstall("android", { always: "denied" });
  await access.requestLocationAccess();

  expect(await access.requestLocationAccess()).toEqual({ disclosureSeen: true, obstacle: null, always: false });
  expect(phone.prompts).toEqual(["foreground", "always"]);
  expect(notificationPrompt).toHaveBeenCalledTimes(1);
});

test.each([
  ["android", "denied"],
  ["android", "approximate"],
  ["ios", "approximate"],
])("on %s, %s access is an obstacle, and nothing more is asked", async (os, foreground) => {
  await freshInstall(os, { foreground });

  expect((await access.requestLocationAccess()).obstacle).toBe(foreground);
  expect(phone.prompts).toEqual(["foreground"]);
});

test("'Allow once' is enough, and 'always' gets its turn after a lasting grant", async () => {
  await freshInstall("ios", { foreground: "once" });
  expect(await access.requestLocationAccess()).toMatchObject({ obstacle: null, always: false });

  phone.permissions.foreground = "undetermined";
  phone.answers.foreground = "granted";
  expect(await access.requestLocationAccess()).toMatchObject({ obstacle: null, always: true });
  expect(phone.prompts).toEqual(["foreground", "foreground", "always"]);
});
