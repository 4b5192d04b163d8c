// Makes docs/images/screens.png from a ride round Balaton. It is no test, and CI does not run it.
//   node scripts/build-web.mjs web-demo && RIDE=ride.csv npx playwright test -c e2e/listing
// The file has a header and a `lat,lon` row for each point, anticlockwise from Balatonföldvár. Without one, the ride
// follows the bundled route.
import { type LatLon, nearestFirst, pointBetween } from "@lake-trail/core/geo";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "../support/fixtures";
import { OUTPUT } from "../support/phone";
import { button, finishSession, says, startTour } from "../support/tours";

const lake = BUNDLED_LAKES.balaton;
const BALATONFOLDVAR_M = 129_500;
const SPOTS = {
  szantod: { lat: 46.8615, lon: 17.8975 },
  balatonfured: { lat: 46.96, lon: 17.908 },
  revfulop: { lat: 46.8365, lon: 17.6465 },
};
const VIEWPORT = { width: 390, height: 844 };
const MARGIN = 10;
/** Long enough for the map to come to rest and a passing message to go. */
const SETTLE_MS = 6000;

function readRide(file: string | undefined): LatLon[] {
  if (!file) return pathAlongRoute(lake, { fromM: BALATONFOLDVAR_M });
  const rows = readFileSync(file, "utf8").trim().split("\n").slice(1);
  return rows.map((row) => row.split(",").map(Number)).map(([lat, lon]) => ({ lat, lon }));
}

test("a day round Balaton", async ({ newPhone, browser }) => {
  const ride = readRide(process.env.RIDE);
  const phone = await newPhone({ viewport: VIEWPORT, deviceScaleFactor: 3 });
  const { page } = phone;
  const pictures: Buffer[] = [];
  let reached = 0;

  async function cycle(path: LatLon[], restSeconds = 0) {
    const trip = { path, speedKmh: 21, intervalSeconds: 10, stops: [{ atM: 0, seconds: restSeconds }] };
    // The last fix comes after a shorter step, which would read as braking.
    await phone.play(simulateFixes({ ...trip, startMs: (await phone.now()) + 1000 }).slice(0, -1));
  }
  function rideOnTo(spot: LatLon, restSeconds = 0) {
    const from = reached;
    reached = ride.indexOf(nearestFirst(ride.slice(from), spot)[0]);
    return cycle(ride.slice(from, reached + 1), restSeconds);
  }
  async function closeNotices() {
    await page.waitForTimeout(SETTLE_MS / 2);
    while (await button(phone, "Close").isVisible()) await button(phone, "Close").click();
  }
  async function photograph(name: string) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    pictures.push(await page.screenshot({ path: join(OUTPUT, "listing", `${name}.png`) }));
  }

  await startTour(phone, { lake: "balaton", mode: "bike" });
  await rideOnTo(SPOTS.szantod);
  await photograph("start");

  await rideOnTo(SPOTS.balatonfured, 2400);
  await closeNotices();
  await button(phone, /^Next: /).click();
  await page.getByRole("checkbox", { name: "Örvényes" }).click();
  await photograph("mid-day");
  await closeNotices();

  await rideOnTo(SPOTS.revfulop);
  await closeNotices();
  const lookout = lake.places.find(({ name }) => name === "Fülöp-hegyi kilátó")!;
  const uphill = pointBetween(ride[reached], lookout, 0.8);
  await cycle([ride[reached], uphill]);
  await says(phone, /off the route$/);
  await photograph("off-route");
  await cycle([uphill, ride[reached]], 1800);

  await page.emulateMedia({ colorScheme: "dark" });
  await cycle(ride.slice(reached));
  await says(phone, "Tour complete");
  await finishSession(phone);
  await photograph("evening");

  const viewport = {
    width: pictures.length * (VIEWPORT.width + MARGIN) + MARGIN,
    height: VIEWPORT.height + 2 * MARGIN,
  };
  const sheet = await browser.newPage({ viewport, deviceScaleFactor: 1.5 });
  const images = pictures.map(
    (png) =>
      `<img width="${VIEWPORT.width}" style="border-radius: 16px" src="data:image/png;base64,${png.toString("base64")}">`,
  );
  await sheet.setContent(
    `<body style="display: flex; gap: ${MARGIN}px; margin: ${MARGIN}px; background: #cfd9dd">${images.join("")}`,
  );
  await sheet.screenshot({ path: join(import.meta.dirname, "../../docs/images/screens.png") });
});
