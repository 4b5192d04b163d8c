import { type LatLon, offsetBy } from "@lake-trail/core/geo";
import { BUNDLED_LAKES, distanceToRoute, routeOf } from "@lake-trail/core/lakes";
import { pathAlongRoute } from "@lake-trail/core/simulation";
import { picture } from "./support/certificates";
import { expectFigure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { backToHome, button, finishSession, openTab, says, startTour, travel } from "./support/tours";

const { velence } = BUNDLED_LAKES;
const route = routeOf(velence);
const LAP_M = route.stepCount * route.stepM;
const RIDE = { speedKmh: 20, intervalSeconds: 15 };
const MINUTE_MS = 60_000;

const pointAt = (fromM: number) => pathAlongRoute(velence, { fromM, lengthM: 1 })[0];

/** The point so far from this one that is furthest from the route. */
function awayFrom(point: LatLon, metres: number) {
  const around = Array.from({ length: 16 }, (_, at) => (at * Math.PI) / 8);
  return around
    .map((angle) => offsetBy(point, metres * Math.cos(angle), metres * Math.sin(angle)))
    .sort((a, b) => distanceToRoute(route, b) - distanceToRoute(route, a))[0];
}

const unfoldNotices = ({ page }: Phone) => page.locator('[aria-expanded="false"]').click();

test("a lap with a 15-minute hole and a side street ends in a confirmed certificate", async ({ phone }) => {
  await startTour(phone, { mode: "bike" });
  await travel(phone, { ...RIDE, lengthM: 2000 });
  await phone.setTime((await phone.now()) + 15 * MINUTE_MS);
  await travel(phone, { ...RIDE, fromM: 7000, lengthM: 200 });
  await unfoldNotices(phone);
  await says(phone, /^The gap is bridged, and counts/);
  await says(phone, "Bridged GPS gap");
  await phone.photograph("recording-bridged");
  await button(phone, "Close").first().click();

  // The street stands for 2 km of the route, which is more than a certificate may lack.
  const [leaves, rejoins] = [pointAt(7200), pointAt(9200)];
  const street = [awayFrom(leaves, 450), awayFrom(rejoins, 450)];
  await travel(phone, { ...RIDE, path: [leaves, ...street] });
  await says(phone, /^\d+0.m off the route$/);
  await says(phone, "Counts once you rejoin it");
  await phone.photograph("recording-side-way");
  await travel(phone, { ...RIDE, path: [street[1], rejoins] });
  await travel(phone, { ...RIDE, fromM: 9200, lengthM: LAP_M - 9200 });
  await says(phone, "No need to stop here.");

  await finishSession(phone);
  await says(phone, "Synced");
  await says(phone, /^(4\.9|5\.[01]).km bridged$/);
  await says(phone, /^No signal, \d\d:\d\d–\d\d:\d\d\. It counts/);
  await phone.page.getByText("What counted").scrollIntoViewIfNeeded();
  await phone.photograph("summary-bridged");
  await button(phone, "View certificate").click();
  await expect(picture(phone).getByText(/^VEL-2027-\d{4}-\w{4}$/)).toBeVisible();
});

test("a driven lap ends in no certificate, medal or coupon, and the summary says why", async ({ phone }) => {
  await startTour(phone, { mode: "bike" });
  await travel(phone, { lengthM: LAP_M, speedKmh: 52 });
  await says(phone, "In a vehicle. Not counting");
  await phone.photograph("recording-driving");
  await button(phone, "Finish session").click();
  await expect(phone.page.getByRole("group", { name: /^Distance: 0\.0\d.km$/ })).toBeVisible();
  await button(phone, "Save and finish").click();

  await says(phone, "Synced");
  await says(phone, /^\d\d\.\d.km left out$/);
  await expectFigure(phone, "Distance", 0, 0.1);
  await expect(phone.page.getByText(/^(New medals|New ice-cream coupon|View certificate)/)).toHaveCount(0);
  await backToHome(phone);
  await openTab(phone, "You");
  await button(phone, "Certificates").click();
  await says(phone, "No certificates yet");
});

test("a bad day: too far aside, a bridge over the limit, a lost stretch and the drive home", async ({ phone }) => {
  await startTour(phone, { mode: "bike" });
  await travel(phone, { ...RIDE, lengthM: 1500 });
  await phone.setTime((await phone.now()) + 24 * MINUTE_MS);
  await travel(phone, { ...RIDE, fromM: 9500, lengthM: 500 });
  await unfoldNotices(phone);
  await says(phone, /Some of this stretch is still missing/);
  await button(phone, "Show less").click();
  const far = awayFrom(pointAt(10_000), 1600);
  await travel(phone, { ...RIDE, path: [pointAt(10_000), far] });
  await says(phone, "Too far to count for the tour");
  await phone.photograph("recording-too-far");
  const usualSize = phone.page.viewportSize()!;
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await expect(button(phone, /^No GPS from .* more$/)).toBeVisible();
  expect((await phone.page.getByRole("group", { name: /^Map: / }).boundingBox())!.height).toBeGreaterThan(130);
  await phone.page.setViewportSize(usualSize);
  await phone.setTime((await phone.now()) + 8 * MINUTE_MS);
  await travel(phone, { ...RIDE, fromM: 10_500, lengthM: 500, stops: [{ atM: 500, seconds: 240 }] });
  await unfoldNotices(phone);
  await says(phone, /that part does not count/);
  await travel(phone, { fromM: 11_000, lengthM: 6000, speedKmh: 52 });

  await button(phone, "Finish session").click();
  await says(phone, /^Your drive after \d\d:\d\d is already left out/);
  await phone.photograph("finish-drive-left-out");
  await button(phone, "End earlier").click();
  await expect(phone.page.getByRole("slider")).toBeVisible();
  await says(phone, "Bridged GPS gap");
  await phone.photograph("end-earlier-drive-left-out");
  await button(phone, "Back").click();
  await finishSession(phone);
  for (const row of [/km bridged$/, /^At least .* not counted$/, /of the route is still missing$/, /km left out$/]) {
    await says(phone, row);
  }
  await phone.page.getByText(/km left out$/).scrollIntoViewIfNeeded();
  await phone.photograph("summary-bad-day");
});
