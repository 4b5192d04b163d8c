import { MS_PER_HOUR } from "@lake-trail/core/calendar";
import { offsetBy } from "@lake-trail/core/geo";
import type { Page } from "@playwright/test";
import { befriend, planBody } from "../backend/test/plans";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { leaveAndReturn, openRow, person } from "./support/social";
import { button } from "./support/tours";

const region = (page: Page, name: string) => page.getByRole("region", { name, exact: true });

async function enterStart(page: Page, date: string, time: string) {
  await page.getByLabel("Date", { exact: true }).fill(date);
  await page.getByLabel("Time", { exact: true }).fill(time);
}

async function chooseTown(page: Page, town: string) {
  await page.getByRole("button", { name: "Choose a town" }).press("Enter");
  await page.getByRole("dialog").getByRole("radio", { name: town }).press("Enter");
}

test("check 11: a friend's Tisza bike tour is pending on the calendar, and Accept makes it accepted", async ({
  newPhone,
}) => {
  // Half past midnight in Budapest is the day before for one phone, and breakfast time for the other.
  const [a, b] = await Promise.all([
    newPhone({ displayName: "Anna", timezoneId: "Asia/Tokyo" }),
    newPhone({ displayName: "Bence", timezoneId: "America/Los_Angeles" }),
  ]);
  await a.account.call("requestFriend", { body: { userId: b.account.id } });
  await b.account.call("answerFriend", { params: { userId: a.account.id }, body: { status: "accepted" } });

  await openRow(a.page, "Calendar");
  await button(a, "Plan tour").click();
  await a.page.getByRole("radio", { name: "Tisza" }).click();
  await a.page.getByRole("radio", { name: "Bike" }).click();
  await enterStart(a.page, "2027-08-01", "00:30");
  await a.page.getByRole("group", { name: "Map: Lake Tisza" }).click({ position: { x: 200, y: 60 } });
  await expect(a.page.getByRole("img", { name: "Meeting point" })).toBeVisible();
  const meetingPoint = (await a.page.getByText(/^47\.\d{5},\s20\.\d{5}$/).textContent())!;
  await a.page.getByLabel("Note").fill("Bring <b>lights</b> & {{name}}");
  await a.page.getByRole("checkbox", { name: "Bence" }).click();
  await a.photograph("plan-tour-invite");
  await button(a, "Save").click();
  await expect(region(a.page, "1 August 2027")).toContainText(/Lake Tisza · Bike.*00:30.*Your plan/);

  await openRow(b.page, "Calendar");
  await expect(region(b.page, "Waiting for you")).toContainText("1 August 2027, 00:30");
  await b.photograph("calendar-invitation");
  await button(b, "Next month").click();
  await button(b, "Next month").click();
  const box = async (day: RegExp) => (await button(b, day).boundingBox())!;
  const [sunday, monday] = [await box(/^1 August 2027, tours: 1/), await box(/^2 August/)];
  expect([monday.x < sunday.x, monday.y > sunday.y]).toEqual([true, true]);
  const tour = region(b.page, "1 August 2027").getByRole("button");
  await expect(tour).toContainText(/Lake Tisza · Bike.*Invited by Anna.*Pending/s);
  await tour.click();
  await expect(b.page.getByText("Bring <b>lights</b> & {{name}}")).toBeVisible();
  await expect(b.page.getByText(meetingPoint, { exact: true })).toBeVisible();
  await b.photograph("plan-invitation");
  await button(b, "Accept").click();
  await expect(person(b.page, "Bence")).toContainText("Accepted");
  await button(b, "Back").click();
  await expect(tour).toContainText("Accepted");
  await expect(region(b.page, "Waiting for you")).toBeHidden();
  await button(b, "Back").click();

  await test.step("an edit says what changed, until it has been seen", async () => {
    await region(a.page, "1 August 2027").getByRole("button").click();
    await expect(person(a.page, "Bence")).toContainText("Accepted");
    await a.photograph("plan-own");
    await button(a, "Edit").click();
    await enterStart(a.page, "2027-11-06", "08:15");
    await chooseTown(a.page, "Tiszanána");
    await expect(a.page.getByText("Near Tiszanána")).toBeVisible();
    await button(a, "Save").click();
    await expect(region(a.page, "6 November 2027")).toContainText("08:15");

    await leaveAndReturn(b.page);
    await expect(b.page.getByRole("tab", { name: "Waiting: 1, You" })).toBeVisible();
    await b.photograph("you-badges");
    await b.page.getByRole("button", { name: "Calendar 1" }).click();
    await region(b.page, "Waiting for you")
      .getByRole("button", { name: /08:15.*Accepted.*Changed/s })
      .click();
    await expect(b.page.getByRole("alert")).toContainText(
      /Anna has changed this planStart: 6 Nov, 08:15 \(was 1 Aug, 00:30\)\sThe meeting point has moved by [\d.]+\skm\.$/,
    );
    await b.photograph("plan-changed");
    await button(b, "Back").click();
    await expect(region(b.page, "Waiting for you")).toBeHidden();
  });

  await test.step("a declined tour stays, and a deleted one goes with a word", async () => {
    await button(b, "Next tour: 6 November 2027").click();
    await region(b.page, "6 November 2027").getByRole("button").click();
    await button(b, "Decline").click();
    await expect(person(b.page, "Bence")).toContainText("Declined");
    await button(b, "Accept").click();
    await expect(person(b.page, "Bence")).toContainText("Accepted");

    await region(a.page, "6 November 2027").getByRole("button").click();
    await button(a, "Delete this plan").click();
    await button(a, "Delete tour").click();
    await expect(region(a.page, "6 November 2027")).toContainText("No tour is planned");
    await button(b, "Decline").click();
    await expect(b.page.getByText("No longer in your calendar")).toBeVisible();
    await b.photograph("plan-gone");
    await button(b, "Back").click();
    await expect(region(b.page, "Waiting for you")).toContainText(/Anna has cancelled.*Tisza.*6 November 2027/s);
    await button(b, "Dismiss").click();
    await expect(region(b.page, "Waiting for you")).toBeHidden();
  });
});

test("Plan tour names its faults, keeps its input through failed saves and plans once; the calendar stays offline", async ({
  phone,
}) => {
  const { page } = phone;
  const alert = (text: string) => page.getByRole("alert").filter({ hasText: text }).last();
  await openRow(page, "Calendar");
  await button(phone, "19 June 2027").click();
  await button(phone, "Plan tour").click();
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2027-06-19");
  await phone.photograph("plan-tour");

  await enterStart(page, "2027-06-15", "09:00");
  await page.getByLabel("Note").fill("x".repeat(201));
  await button(phone, "Save").click();
  for (const text of ["in the future", "Choose a meeting point", "at most 200"])
    await expect(alert(text)).toBeVisible();
  await phone.photograph("plan-tour-faults");
  await enterStart(page, "", "09:00");
  await expect(alert("Enter a date and a time")).toBeVisible();

  await enterStart(page, "2027-06-20", "10:00");
  await page.getByLabel("Note").fill("By the pier");
  await button(phone, "Choose a town").click();
  await phone.photograph("plan-tour-towns");
  await button(phone, "Cancel").click();
  await chooseTown(page, "Tihany");
  await expect(page.getByText("Near Tihany")).toBeVisible();
  await page.getByRole("radio", { name: "Velence" }).click();
  await expect(alert("Choose a meeting point")).toBeVisible();
  await chooseTown(page, "Agárd");
  await page.getByRole("radio", { name: "Balaton" }).click();
  await expect(page.getByText("Near Tihany")).toBeVisible();
  await page.getByRole("radio", { name: "Velence" }).click();
  await button(phone, "Back").click();
  await phone.photograph("unsaved");
  await button(phone, "Keep editing").click();

  await page.context().setOffline(true);
  await expect(page.getByRole("status")).toContainText("Changes need a connection");
  await expect(button(phone, "Save")).toBeDisabled();
  await page.context().setOffline(false);
  await page.route("**/planned-tours", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(phone, "Save").click();
  await expect(alert("The server cannot be reached")).toBeVisible();
  await expect(page.getByLabel("Note")).toHaveValue("By the pier");
  await page.unrouteAll();
  await button(phone, "Save").click();
  const tours = region(page, "20 June 2027").getByRole("button");
  await expect(tours).toHaveText([/Lake Velence · Walk/]);

  await page.route("**/planned-tours", (route) => route.abort());
  await page.reload();
  await openRow(page, "Calendar");
  await page.context().setOffline(true);
  await button(phone, "20 June 2027, tours: 1").click();
  await expect(page.getByRole("status")).toContainText(/Changes need a connection.*Offline – last updated/);
  await phone.photograph("calendar-offline");
  await tours.click();
  await expect(page.getByText("Near Agárd")).toBeVisible();
  await expect(page.getByRole("status")).toContainText("Changes need a connection");
  await expect(button(phone, "Edit")).toBeDisabled();
  await expect(button(phone, "Delete this plan")).toBeDisabled();
});

test("on the day, Home leads an invitee to the flag and to Start; they can leave, and hear of a cancellation", async ({
  phone,
  server,
}) => {
  const { page, account } = phone;
  const anna = await createAccount(server, { displayName: "Anna" });
  await befriend(anna, account);
  // The tip of the peninsula, where Szántód, across the water, is the nearer town.
  const meetingPoint = { lat: 46.889, lon: 17.893 };
  const body = planBody({ nowMs: await phone.now() }, { lakeId: "balaton", meetingPoint, inviteeIds: [account.id] });
  await anna.call("createPlan", { body });
  await leaveAndReturn(page);
  const [today, badge] = [region(page, "Planned for today"), page.getByRole("tab", { name: "Waiting: 1, You" })];
  await expect(badge).toBeVisible();
  await expect(today).toBeHidden();

  await phone.setTime(body.startsAtMs - MS_PER_HOUR);
  await phone.standAt(offsetBy(meetingPoint, 4000, -3000));
  await page.context().setOffline(true);
  await leaveAndReturn(page);
  await expect(today).toContainText(/Balaton · Bike.*08:00/);
  await page.context().setOffline(false);
  await phone.photograph("home-plan");
  await today.getByRole("button").click();
  await expect(page.getByText(/^3\skm from Tihany$/)).toBeVisible();
  await expect(page.getByText(/^5\.0\skm from you/)).toBeVisible();
  for (const name of ["Meeting point", "Your position"]) {
    await expect(page.getByRole("img", { name })).toBeInViewport({ ratio: 0.9 });
  }
  await phone.photograph("plan-today");
  await page.evaluate("window.open = (url) => void (window.openedUrl = url); 0");
  await button(phone, "Open in maps app").click();
  await expect.poll(() => page.evaluate("window.openedUrl")).toContain("mlat=46.88900&mlon=17.89300");

  await button(phone, "Start").click();
  await expect(page.getByRole("heading", { name: /Balaton$/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Bike" })).toBeChecked();
  await button(phone, "Back").click();
  await button(phone, "Leave this plan").click();
  await button(phone, "Leave").click();
  await expect(page.getByRole("tab", { name: "You", exact: true })).toBeVisible();
  await expect(today).toBeHidden();

  await anna.call("updatePlan", { params: body, body });
  await anna.call("deletePlan", { params: body });
  await leaveAndReturn(page);
  await expect(today).toContainText("Anna has cancelled this tour");
  await expect(badge).toBeVisible();
});

test("Save asks about a meeting point far from the lake, once; the note can be corrected after the start", async ({
  phone,
}) => {
  const { page } = phone;
  const saved = async () => (await phone.account.call("listPlans")).plans;
  await openRow(page, "Calendar");
  await button(phone, "19 June 2027").click();
  await button(phone, "Plan tour").click();
  for (let times = 0; times < 2; times++) await button(phone, "Zoom out").click();
  await page.getByRole("group", { name: /^Map: / }).click({ position: { x: 20, y: 60 } });
  await button(phone, "Save").click();
  await expect(page.getByRole("heading", { name: /^Meet 1\d\d\skm from the lake\?$/ })).toBeVisible();
  await phone.photograph("plan-tour-far");
  expect(await saved()).toEqual([]);
  await button(phone, "Save anyway").click();
  await button(phone, /Your plan/).click();

  await phone.setTime((await saved())[0].startsAtMs + MS_PER_HOUR);
  await button(phone, "Edit").click();
  await page.getByLabel("Note").fill("We are in the café");
  await button(phone, "Save").click();
  await expect.poll(saved).toMatchObject([{ note: "We are in the café" }]);
});
