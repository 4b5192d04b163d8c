import { offsetBy } from "@lake-trail/core/geo";
import { BUNDLED_LAKES, routeOf, vertexAt } from "@lake-trail/core/lakes";
import { simulateFixes } from "@lake-trail/core/simulation";
import { launchApp, newPhone, travel } from "@test/app";
import { bearingTo, metresFrom } from "@/utils/camera";
import { distance } from "@/utils/plane";

const { balaton } = BUNDLED_LAKES;
const route = routeOf(balaton);
const layout = { width: 390, height: 400 };
const hidden = { includeHiddenElements: true };

const at = (metres: number) => vertexAt(route, route.stepCount + Math.round(metres / route.stepM));
const stretch = (fromM: number, toM: number) =>
  Array.from({ length: 41 }, (_, step) => at(fromM + ((toM - fromM) * step) / 40));

test("the map shows the way on, across the seam and after turning round, its places, and the way back", async () => {
  newPhone();
  const app = await launchApp();
  const { during, showScreen } = require("@test/tour-screens");
  await app.startRecording({ lakeId: "balaton", mode: "bike" });
  const ride = (path) => travel(simulateFixes({ path, speedKmh: 20, startMs: Date.now() + 1000 }));
  await ride(stretch(-700, -100));
  const screen = await showScreen("Recording");
  await screen.fire(screen.getByLabelText("Map: Lake Balaton"), "layout", { nativeEvent: { layout } });

  const expectAhead = (fromM: number, toM: number) => {
    const corners = screen.getByTestId("line-ahead", hidden).props.d.slice(1).split("L");
    const ends = [corners[0], corners.at(-1)].map((corner) => corner.split(" ").map(Number));
    const wanted = [fromM, toM].map((metres) => metresFrom(balaton.waypoints[0], at(metres)));
    ends.forEach(([x, y], end) => expect(distance({ x, y }, wanted[end])).toBeLessThan(60));
  };
  const expectHeading = (fromM: number, toM: number) => {
    const { heading } = screen.UNSAFE_getByType(require("../../map/map-marks").PositionMark).props;
    expect(Math.abs(heading - bearingTo(at(fromM), at(toM)))).toBeLessThan(15);
  };
  const buttons = () => screen.getAllByLabelText(/^(Zoom|Show the whole|Follow my)/).length;

  expectAhead(-100, 5900);
  expectHeading(-120, -100);
  expect(buttons()).toBe(1);
  expect(screen.queryByTestId("line-wayBack", hidden)).toBeNull();

  await screen.press("Balatonfüred, Széchenyi strand");
  expect(screen.getByText(/^1\.6\skm ahead, along the route$/)).toBeTruthy();
  await screen.press("Close");

  await during(() => ride(stretch(-100, -500)));
  expectAhead(-6500, -500);
  expectHeading(-480, -500);

  await during(() => ride([at(-500), offsetBy(at(-500), 1600, -1600)]));
  expect(screen.getByTestId("line-wayBack", hidden)).toBeTruthy();
  expect(screen.getByText(/^Route: \d\.\d\skm south-east$/)).toBeTruthy();

  const [distanceShown] = /\d\.\d\skm/.exec(screen.getByText(/^Route: /).props.children)!;
  expect(screen.getByText(`${distanceShown} off the route`)).toBeTruthy();

  await screen.press("Show the whole lake");
  expect(buttons()).toBe(3);
  expect(screen.queryAllByLabelText(/^\d+ places$/)).toEqual([]);
});
