import { launchApp, newPhone } from "@test/app";
import { phone } from "@test/fakes/phone";

let access;
async function freshInstall(os, answers = {}) {
  newPhone(os);
  Object.assign(phone.permissions, {
    foreground: "undetermined",
    always: "undetermined",
    notifications: "undetermined",
  });
  Object.assign(phone.answers, answers);
  await launchApp();
  access = require("../access");
}

test("launching and reading show no prompt", async () => {
  await freshInstall("ios");

  expect(await access.readLocationAccess()).toEqual({ disclosureSeen: false, obstacle: "undecided", always: false });
  expect(phone.prompts).toEqual([]);
});

test("foreground comes first, then 'always' and notifications, and refusing those two blocks nothing", async () => {
  await freshInstall("android", { always: "denied", notifications: "denied" });
  await access.requestLocationAccess();

  expect(await access.requestLocationAccess()).toEqual({ disclosureSeen: true, obstacle: null, always: false });
  expect(phone.prompts).toEqual(["foreground", "always", "notifications"]);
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
  expect(phone.prompts).toEqual(["foreground", "notifications", "foreground", "always"]);
});

test("iOS is asked for 'always' only once its first dialog has closed", async () => {
  await freshInstall("ios");

  expect((await access.requestLocationAccess()).always).toBe(true);
  expect(phone.prompts).toEqual(["foreground", "always", "notifications"]);
});

test("Android's lapsed 'Only this time' is asked for again, and a refusal for good is not", async () => {
  await freshInstall("android");
  phone.permissions.foreground = "denied";
  expect((await access.readLocationAccess()).obstacle).toBe("denied");

  phone.androidAsksAgain = true;
  expect((await access.readLocationAccess()).obstacle).toBe("undecided");
  expect((await access.requestLocationAccess()).obstacle).toBeNull();
});
