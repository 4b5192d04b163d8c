// An update of the app brings a better route to a phone that is half-way round Velence on the one of 0.1.0.
import { offsetBy } from "@lake-trail/core/geo";
import { BUNDLED_LAKE_VERSIONS, BUNDLED_LAKES, type Lake, withRoute } from "@lake-trail/core/lakes";
import { connectTo } from "@test/api/network";
import { launchApp, newPhone, rows } from "@test/app";
import { phone } from "@test/fakes/phone";
import { phoneOfRelease } from "@test/release-0.1.0";

const first = BUNDLED_LAKE_VERSIONS.find(({ id }) => id === "velence")!;
const second = BUNDLED_LAKES.velence;
const third = withRoute(second, { routeVersion: 3000, waypoints: [...second.waypoints].reverse(), credit: "Third" });
const survey = first.waypoints.map((point) => ({ ...point, ...offsetBy(point, 40, 0) }));
const importedAs = (routeVersion: number) => withRoute(first, { routeVersion, waypoints: survey, credit: "Survey" });
const withPlaces = (lake: Lake) => {
  return {
    ...lake,
    placesVersion: 2,
    places: first.places.slice(0, 2),
    credits: { ...lake.credits, places: "Office" },
  };
};

const shownLake = (app) => app.store.get(require("@/atoms/app").lakesAtom).velence;
const activeTour = () => rows("select covered_km, covered from tours where status = 'active'")[0];

function fetchedBeforeTheUpdate(lake: Lake) {
  const row = [lake.id, lake.routeVersion, JSON.stringify(lake)];
  phone.sqlite.file.exec("insert or replace into lake_versions values (?, ?, ?)", row);
}

/** Asks a server of any release that has this lake in force. */
async function askServerWith(lake: Lake) {
  const answer = async ({ name }) => {
    return { status: 200, text: JSON.stringify(name === "listLakes" ? { lakes: [lake] } : lake) };
  };
  connectTo({ answer } as any);
  phone.online = true;
  await require("@/services/sync/download").updateLakes();
}

beforeEach(() => phoneOfRelease());

test("offline, the new route comes into force, and the tour and its open session carry over", async () => {
  const app = await launchApp();
  expect(shownLake(app)).toEqual(second);
  // Metres 14,500 and 19,500 of the old line are 14,890 and 19,890 of the new line's 29,330.
  expect(JSON.parse(activeTour().covered)).toEqual([
    { fromIndex: expect.closeTo(0, -1), toIndex: expect.closeTo(1489, -1) },
  ]);
  expect(activeTour().covered_km).toBeCloseTo(14.67, 1);
  expect(app.shown("liveProgress").coveredKm).toBeCloseTo(19.6, 1);
});

test("on a full disk the old route stays in force, until a launch can carry the tours over", async () => {
  const stored = activeTour();
  phone.sqlite.before = (sql) => {
    if (sql.startsWith('update "tours"')) throw new Error("database or disk is full");
  };
  expect([shownLake(await launchApp()), activeTour()]).toEqual([first, stored]);
  phone.sqlite.before = null;
  expect(shownLake(await launchApp())).toEqual(second);
});

test("an imported route stays in force, also when the updated server gives it a new number", async () => {
  fetchedBeforeTheUpdate(importedAs(2));
  const app = await launchApp();
  expect(shownLake(app)).toEqual(importedAs(2));
  const before = activeTour();
  await askServerWith(importedAs(2001));
  expect([shownLake(app), activeTour()]).toEqual([importedAs(2001), before]);
});

test("imported places move on to the new route", async () => {
  fetchedBeforeTheUpdate(withPlaces(first));
  expect(shownLake(await launchApp())).toEqual(withPlaces(second));
  expect(shownLake(await launchApp())).toEqual(withPlaces(second));
});

test.each([
  ["0.1.0 with no import", first, second],
  ["0.1.0 with imported places", withPlaces(first), withPlaces(second)],
  ["0.1.0 with an imported route", importedAs(2), importedAs(2)],
  ["a later release", third, third],
  ["a later release with an imported route", importedAs(3001), importedAs(3001)],
])("a new phone and a server of %s", async (_, served, shown) => {
  newPhone();
  const app = await launchApp();
  await askServerWith(served);
  expect(shownLake(app)).toEqual(shown);
  expect(shownLake(await launchApp())).toEqual(shown);
});
