import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { writeFile } from "node:fs/promises";
import { uploadSession } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { startServer } from "./support/server";
import { button, openTab } from "./support/tours";

const { velence } = BUNDLED_LAKES;

test("the Map tab clusters places, filters them and opens a place's sheet, offline too", async ({ phone }) => {
  const { page } = phone;
  await phone.standAt(velence.waypoints[22]);
  await page.context().setOffline(true);
  await openTab(phone, "Map");
  const clusters = page.getByRole("button", { name: /^\d+ places$/ });
  await expect(clusters.first()).toBeVisible();
  await phone.photograph("map-balaton");

  await page.getByRole("radio", { name: "Velence" }).click();
  await expect(page.getByRole("img", { name: "Your position" })).toBeInViewport();
  await expect(page.getByText("Approximate route")).toBeVisible();
  const map = page.getByRole("group", { name: "Map: Lake Velence" });
  const placesOnMap = async () => {
    const labels = await map.getByRole("button").evaluateAll((pins) => pins.map((pin) => pin.ariaLabel!));
    const isPlace = (label: string) => velence.places.some((place) => place.name === label);
    return labels.reduce((sum, label) => sum + (isPlace(label) ? 1 : parseInt(label) || 0), 0);
  };
  await expect.poll(placesOnMap).toBe(velence.places.length);
  await phone.photograph("map-velence");

  await page.getByRole("checkbox", { name: "Beach" }).click();
  await expect.poll(placesOnMap).toBe(velence.places.filter((place) => place.category === "beach").length);
  await page.getByRole("checkbox", { name: "Restaurant" }).click();
  await expect.poll(placesOnMap).toBe(velence.places.filter((place) => place.category !== "sight").length);
  await page.getByRole("checkbox", { name: "Beach" }).click();
  const restaurants = velence.places.filter((place) => place.category === "restaurant");
  await expect.poll(placesOnMap).toBe(restaurants.length);

  const sheet = page.getByRole("dialog");
  await expect(async () => {
    await map.getByRole("button").first().click({ timeout: 2000 });
    await expect(sheet).toBeVisible({ timeout: 1000 });
  }).toPass();
  const shown = (await sheet.textContent())!;
  const place = restaurants.find(({ name }) => shown.includes(name))!;
  await expect(sheet).toContainText("Restaurant");
  await expect(sheet).toContainText(place.address ?? "Near ");
  await expect(sheet).toContainText(/\d\skm from you, along the route/);
  await expect(sheet).toContainText(place.position === "town" ? "Only the town is known" : "The pin is approximate");
  await phone.photograph("map-place");
  await sheet.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Map data" }).click();
  await expect(sheet).toContainText("GeoNames, CC BY 4.0");
  await phone.photograph("map-credits");
});

test("the map pans, zooms and follows the position", async ({ phone }) => {
  const { page } = phone;
  await phone.standAt(velence.waypoints[22]);
  await openTab(phone, "Map");
  await page.getByRole("radio", { name: "Velence" }).click();
  const map = (await page.getByRole("group", { name: "Map: Lake Velence" }).boundingBox())!;
  const fromMiddle = async () => {
    const { x, y, width, height } = (await page.getByRole("img", { name: "Your position" }).boundingBox())!;
    return { x: x + width / 2 - map.x - map.width / 2, y: y + height / 2 - map.y - map.height / 2 };
  };

  const framed = await fromMiddle();
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expect.poll(async () => (await fromMiddle()).y / framed.y).toBeCloseTo(2, 1);

  await page.getByRole("button", { name: "Follow my position" }).click();
  await expect.poll(async () => Math.hypot(...Object.values(await fromMiddle()))).toBeLessThan(1);
  await phone.standAt(velence.waypoints[30]);
  await page.waitForTimeout(1500);
  expect(Math.hypot(...Object.values(await fromMiddle()))).toBeLessThan(1);

  await page.mouse.move(map.x + 40, map.y + 100);
  await page.mouse.down();
  await page.mouse.move(map.x + 160, map.y + 100, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => (await fromMiddle()).x).toBeGreaterThan(90);
});

test("the Map tab draws the stretches that were travelled, on their own lake", async ({ newPhone }) => {
  const phone = await newPhone({ permissions: undefined });
  const { page, account } = phone;
  const covered = page.getByRole("group", { name: /^Map: / }).getByTestId("line-covered");
  await uploadSession(account, { fromM: 1000, lengthM: 3000 });
  await uploadSession(account, { mode: "walk", fromM: 9000, lengthM: 1000, startMs: Date.UTC(2027, 5, 12) });
  await page.reload();
  await openTab(phone, "Map");
  await expect(page.getByRole("radio", { name: "Velence" })).toBeChecked();
  await expect(covered).toHaveCount(2);
  // The map's unit is the metre.
  const metres = await covered.evaluateAll((lines) => lines.map((line: SVGPathElement) => line.getTotalLength()));
  expect(metres.map((length) => Math.round(length / 200) * 200)).toEqual([3000, 1000]);
  await button(phone, "Show my position").click();
  await phone.photograph("map-travelled");
  await button(phone, "Cancel").click();

  await page.getByRole("radio", { name: "Tisza" }).click();
  await expect(covered).toHaveCount(0);
});

test("places that the operator imports replace the bundled ones, and stay when the server is down", async ({
  newPhone,
}, testInfo) => {
  const file = testInfo.outputPath("places.csv");
  const rows = [
    "Nádfedeles Büfé,restaurant,Tópart utca 1.,47.2,18.6",
    "Strand,beach,,47.237,18.65",
    "Kilátó,sight,,47.214,18.533",
  ];
  await writeFile(file, ["name,category,address,lat,lon", ...rows].join("\n"));
  const server = await startServer({ commandFirst: ["import-places", "velence", file] });
  try {
    const phone = await newPhone({ server });
    const expectImported = async () => {
      await openTab(phone, "Map");
      await phone.page.getByRole("radio", { name: "Velence" }).click();
      await button(phone, "Nádfedeles Büfé").click();
      await expect(phone.page.getByRole("dialog")).toContainText(/Restaurant.*Tópart utca 1\./);
      await expect(phone.page.getByLabel(/^\d+ places$/)).toHaveCount(0);
    };
    await expectImported();
    await phone.page.route(/\/lakes\b/, (route) => route.abort());
    await phone.page.reload();
    await expectImported();
  } finally {
    await server.stop();
  }
});
