import { BUNDLED_LAKES } from "@lake-trail/core/lakes";

const { velence } = BUNDLED_LAKES;
const mockExtra = { hasMapsKey: {} };
const mockAnimateToRegion = jest.fn();

jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => () => null);
jest.mock("expo-constants", () => ({ expoConfig: { extra: mockExtra } }));
jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = require("react");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement("MapView", props);
  }
  return { __esModule: true, default: MapView, Polyline: "Polyline", Marker: "Marker", PROVIDER_GOOGLE: "google" };
});

/** The choice of map is made when the module loads, so each test loads its own. */
function showMap(hasKey, props = {}, os = "ios") {
  jest.resetModules();
  require("react-native").Platform.OS = os;
  mockAnimateToRegion.mockClear();
  mockExtra.hasMapsKey = { ios: hasKey, android: hasKey };
  require("react-native-gesture-handler/jestSetup");
  require("@/i18n");
  const { createElement } = require("react");
  const { act, fireEvent, render } = require("@testing-library/react-native/pure");
  const { GestureHandlerRootView } = require("react-native-gesture-handler");
  const { ThemeProvider } = require("react-native-paper");
  const { LIGHT_THEME } = require("@/constants/theme");
  const { LakeMap } = require("../lake-map");

  const map = createElement(LakeMap, { lake: velence, ...props });
  const view = render(
    createElement(GestureHandlerRootView, {}, createElement(ThemeProvider, { theme: LIGHT_THEME }, map)),
  );
  fireEvent(view.getByLabelText("Map: Lake Velence"), "layout", {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  return { view, act, press: (label) => fireEvent.press(view.getByLabelText(label)) };
}

beforeAll(() => jest.useFakeTimers());

test("with no key, Google's map is never mounted, and the route is drawn", () => {
  const { view } = showMap(false);
  expect(view.UNSAFE_queryAllByType("MapView")).toEqual([]);
  expect(view.getAllByTestId("line-route", { includeHiddenElements: true })).toHaveLength(2);
});

test("with a key, Google's map gets the route with its approximate legs dashed, and no line under two points", () => {
  const { view } = showMap(true, { lines: [{ id: "tail", kind: "path", points: [velence.waypoints[0]] }] });
  expect(view.UNSAFE_getByType("MapView").props.provider).toBe("google");
  const lines = view
    .UNSAFE_getAllByType("Polyline")
    .map(({ props }) => [props.coordinates.length, Boolean(props.lineDashPattern)]);
  expect(lines).toEqual([
    [38, false],
    [11, true],
  ]);
});

test("a bridge has shorter dashes than the route, in pixels on Android and in metres on iOS, and a key", () => {
  const lines = [{ id: "bridge", kind: "path", dashed: true, points: velence.waypoints.slice(0, 2) }];
  const polylines = ({ view }) => view.UNSAFE_getAllByType("Polyline").map(({ props }) => props);

  const android = showMap(true, { lines }, "android");
  const pixels = require("react-native").PixelRatio.get();
  expect(polylines(android).slice(-3)).toMatchObject([
    { lineCap: "butt", lineDashPattern: [7 * pixels, 7 * pixels] },
    { lineDashPattern: undefined },
    { lineCap: "butt", lineDashPattern: [3 * pixels, 3 * pixels] },
  ]);
  expect(android.view.getByText("Bridged GPS gap")).toBeTruthy();

  const ios = showMap(true, { lines });
  const [dashM] = polylines(ios).at(-1).lineDashPattern;
  // The lake, some 11 km wide, fills 400 points.
  expect(dashM / 3).toBeGreaterThan(20);
  ios.press("Zoom in");
  expect(polylines(ios).at(-1).lineDashPattern[0]).toBeCloseTo(dashM / 2);
  expect(showMap(true).view.queryByText("Bridged GPS gap")).toBeNull();
});

test("Google's map stays where the user leaves it, and zooms from there", () => {
  const { view, act, press } = showMap(true);
  const map = () => view.UNSAFE_getByType("MapView").props;
  act(() => map().onMapReady());
  mockAnimateToRegion.mockClear();

  const region = { latitude: 47.2, longitude: 18.6, latitudeDelta: 0.027, longitudeDelta: 0.04 };
  act(() => map().onRegionChangeComplete(region, { isGesture: true }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  press("Zoom in");
  expect(mockAnimateToRegion.mock.calls[0][0]).toMatchObject({
    latitude: 47.2,
    longitudeDelta: expect.closeTo(0.02, 4),
  });
});
