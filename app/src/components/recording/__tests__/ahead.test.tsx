import { offsetBy } from "@lake-trail/core/geo";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { alongRoute, launchApp, newPhone, travel } from "@test/app";
import { setAppState } from "@test/fakes/phone";

const lake = BUNDLED_LAKES.balaton;
const mockScreen = { keptOn: false };

jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    require("react").useEffect(() => {
      mockScreen.keptOn = true;
      return () => void (mockScreen.keptOn = false);
    }, []),
}));

let app, during, screen;

// Along Balaton's route: Balatonfüred 0.79 km, the turn-off to Tihany 4.25, Aszófő 6.88, Örvényes 8.77.
const ride = (fromM, toM, more = {}) => alongRoute({ lake, fromM, lengthM: toM - fromM, speedKmh: 20, ...more });

async function setOff(mode, speedKmh) {
  newPhone();
  app = await launchApp();
  const screens = require("@test/tour-screens");
  during = screens.during;
  await app.startRecording({ lakeId: "balaton", mode });
  await travel(ride(1000, 2250, { speedKmh }));
  screen = await screens.showScreen("Recording");
}

test("the sheet gives distances and times, opens a place, and sets a goal that is reached and then left behind", async () => {
  await setOff("bike", 20);
  expect(screen.queryByLabelText(/^Pace/)).toBeNull();
  expect(screen.getByText(/^2\.0\skm · 6 min$/)).toBeTruthy();
  await screen.press(/^Turn-off: Tihany/);
  // 10 % and 98 % of the drawn 197.5 km, less the 1.25 km behind.
  for (const figure of [/^18\.5\skm$/, /^5[56] min$/, /^192\.3\skm$/, /^9 h \d\d min$/, /^192\.[34]\skm to go$/]) {
    expect(screen.getByText(figure)).toBeTruthy();
  }

  await screen.choose("Restaurants");
  await screen.press(/^Apátsági Rege Cukrászda/);
  for (const fact of [/Kossuth Lajos u\. 22/, /^2\.0\skm ahead, along the route$/, /^2\.5\skm off the route$/]) {
    expect(screen.getByText(fact)).toBeTruthy();
  }
  await screen.press("Back");

  await screen.choose("Towns");
  await screen.fire(screen.getByRole("checkbox", { name: /^Aszófő/ }), "press");
  await screen.press("Close");
  expect(screen.getByText("Goal: Aszófő")).toBeTruthy();
  expect(screen.getByText(/^4\.[67]\skm · 14 min$/)).toBeTruthy();
  await during(() => travel(ride(2250, 7200)));
  expect(screen.getByText("Reached")).toBeTruthy();
  expect(screen.getByText("Next: Örvényes")).toBeTruthy();
  await during(() => travel(ride(7200, 9200)));
  expect(screen.queryByText(/^Goal/)).toBeNull();
});

test("a fix seldom redraws what lies ahead, and on a locked phone none works it out", async () => {
  await setOff("walk", 5);
  const layout = { width: 390, height: 400 };
  await screen.fire(screen.getByLabelText("Map: Lake Balaton"), "layout", { nativeEvent: { layout } });
  // An element gets new props whenever the component that owns it renders.
  const drawn = { town: new Set(), line: new Set(), water: new Set(), scale: new Set() };
  for (const fix of ride(2250, 2310, { speedKmh: 5 }).slice(0, 40)) {
    await during(() => travel([fix]));
    drawn.town.add(screen.getByText(/^Turn-off/).props);
    drawn.line.add(screen.getByTestId("line-ahead", { includeHiddenElements: true }).props);
    drawn.water.add(screen.getByTestId("water", { includeHiddenElements: true }).props);
    drawn.scale.add(screen.getByLabelText(/^Scale/).props);
  }
  expect(Math.max(drawn.town.size, drawn.line.size)).toBeLessThanOrEqual(3);
  expect([drawn.water.size, drawn.scale.size]).toEqual([1, 1]);

  await during(() => setAppState("background"));
  const before = app.shown("routePosition");
  await during(() => travel(ride(2310, 4880, { speedKmh: 5, intervalSeconds: 5 })));
  expect(app.shown("routePosition")).toBe(before);
  await during(() => setAppState("active"));
  expect(screen.getByText("Next: Aszófő")).toBeTruthy();
  expect(screen.getByText(/^2\.0\skm · 24 min$/)).toBeTruthy();
});

test("a runner has a pace, and no next town far from the route", async () => {
  await setOff("run", 10);
  expect(screen.getByLabelText(/^Pace: (5:5|6:0)\d\smin\/km$/)).toBeTruthy();
  expect(screen.getByLabelText(/^Average: (9\.9|10\.[01])\skm\/h$/)).toBeTruthy();
  expect(screen.getByLabelText(/^Elapsed: 00:07:3\d$/)).toBeTruthy();
  const { position } = app.shown("liveReading");
  const path = [position, offsetBy(position, 3000, -3000)];
  await during(() => travel(alongRoute({ path, speedKmh: 10, intervalSeconds: 5 })));
  expect(screen.queryByText(/^(Next|Nearest|Turn-off): /)).toBeNull();
});

test("the screen is kept on when asked, and only while Recording shows", async () => {
  await setOff("bike", 20);
  expect(mockScreen.keptOn).toBe(false);
  await screen.fire(screen.getByRole("switch", { name: "Keep the screen on" }), "press");
  expect(mockScreen.keptOn).toBe(true);
  screen.unmount();
  expect(mockScreen.keptOn).toBe(false);
  await require("@test/tour-screens").showScreen("Recording");
  expect(mockScreen.keptOn).toBe(true);
});
