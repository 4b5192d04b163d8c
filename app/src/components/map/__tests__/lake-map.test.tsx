import { BUNDLED_LAKES } from "@lake-trail/core/lakes";

const { balaton, tisza, velence } = BUNDLED_LAKES;
const SIDE = 400;
const hidden = { includeHiddenElements: true };
const mockExtra = { hasMapsKey: {} };

jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => () => null);
jest.mock("expo-constants", () => ({ expoConfig: { extra: mockExtra } }));
jest.mock("react-native-maps", () => require("@test/fakes/react-native-maps"));

/** The choice of map is made when the module loads, so a change of key loads it again. */
function showMap(hasKey, firstProps = {}, os = "ios") {
  if (mockExtra.hasMapsKey[os] !== hasKey) jest.resetModules();
  require("react-native").Platform.OS = os;
  mockExtra.hasMapsKey = { ios: hasKey, android: hasKey };
  require("react-native-gesture-handler/jestSetup");
  require("@/i18n");
  const { createElement: element } = require("react");
  const { act, fireEvent, render } = require("@testing-library/react-native/pure");
  const { createNavigationContainerRef, NavigationContainer } = require("@react-navigation/native");
  const { Navigator, Screen } = require("@react-navigation/native-stack").createNativeStackNavigator();
  const { GestureHandlerRootView } = require("react-native-gesture-handler");
  const { bitmapWidthOf, googleMap, READY_MS } = require("react-native-maps");
  const { ThemeProvider } = require("react-native-paper");
  const { DARK_THEME, LIGHT_THEME } = require("@/constants/theme");
  const { LakeMap } = require("../lake-map");

  const navigation = createNavigationContainerRef();
  const app = ({ dark, ...props }: any) => {
    const map = element(Screen, { name: "Map" }, () => element(LakeMap, { lake: velence, ...props }));
    const screens = element(
      Navigator,
      {},
      map,
      element(Screen, { name: "Other" }, () => null),
    );
    const themed = element(ThemeProvider, { theme: dark ? DARK_THEME : LIGHT_THEME }, screens);
    return element(GestureHandlerRootView, {}, element(NavigationContainer, { ref: navigation }, themed));
  };
  const view = render(app(firstProps));
  fireEvent(view.getByLabelText(/^Map: /), "layout", { nativeEvent: { layout: { width: SIDE, height: SIDE } } });
  const wait = (ms = READY_MS) => act(() => void jest.advanceTimersByTime(ms));
  return {
    view,
    act,
    wait,
    navigation,
    googleMap,
    colors: LIGHT_THEME.map,
    show: (props) => view.rerender(app(props)),
    press: (label) => fireEvent.press(view.getByLabelText(label)),
    bitmapWidths: () => view.UNSAFE_getAllByType("Marker").map(bitmapWidthOf),
    /** Those on Google's map once it is ready, without their casings. */
    lines() {
      wait();
      return googleMap.lines(SIDE).filter(({ color }) => color !== LIGHT_THEME.map.casing);
    },
  };
}

const line = (id, kind, count, dashed = false) => ({ id, kind, dashed, points: velence.waypoints.slice(0, count) });

beforeAll(() => jest.useFakeTimers());
afterEach(() => require("@testing-library/react-native/pure").cleanup());

test("with no key the route is drawn, with water only where the shore is known, whose source is credited", () => {
  const { view, googleMap, show } = showMap(false);
  expect(googleMap.mounted).toBeNull();
  expect(view.getAllByTestId("line-route", hidden)).toHaveLength(2);
  expect(view.queryByTestId("water", hidden)).toBeNull();
  expect(view.getByText("Lake Velence", hidden)).toBeTruthy();
  expect(view.getByLabelText(/^Scale: 2\skm$/)).toBeTruthy();

  show({ lake: tisza });
  expect(view.queryByTestId("water", hidden)).toBeNull();

  show({ lake: { ...balaton, credits: { ...balaton.credits, route: "The county" } } });
  expect(view.getByTestId("water", hidden)).toBeTruthy();
  expect(view.getByText("The county; © OpenStreetMap contributors, ODbL 1.0")).toBeTruthy();
});

describe.each(["android", "ios"])("Google's map on %s", (os) => {
  test("dashes approximate legs and bridges, alike at every zoom, and a line can turn solid again", () => {
    const { view, googleMap, lines, press, show } = showMap(true, { lines: [line("a", "path", 2, true)] }, os);
    const dashed = [
      { points: 38, dashes: undefined },
      { points: 11, dashes: [7, 7] },
      { points: 2, dashes: [3, 3] },
    ];
    expect(lines()).toMatchObject(dashed);
    expect(googleMap.mounted.props.provider).toBe("google");
    expect(view.getByText("Bridged GPS gap")).toBeTruthy();
    press("Zoom in");
    expect(lines()).toMatchObject(dashed);

    show({ lines: [line("a", "path", 5)] });
    expect(lines().at(-1)).toMatchObject({ points: 5, dashes: undefined });
    expect(view.queryByText("Bridged GPS gap")).toBeNull();
  });

  test("keeps its lines in order when one is put between them, and drops one of under two points", () => {
    const { colors, lines, show } = showMap(true, { lines: [line("tail", "path", 3)] }, os);
    show({ lines: [line("covered", "covered", 6), line("tail", "path", 4)] });
    const covered = { color: colors.covered, points: 6 };
    expect(lines().slice(2)).toEqual([covered, { color: colors.path, points: 4 }]);
    for (const count of [0, 1]) {
      show({ lines: [line("covered", "covered", 6), line("tail", "path", count)] });
      expect(lines().slice(2)).toEqual([covered]);
    }
  });

  test("shows whole marks, pictures them again when they change, and then leaves them alone", () => {
    const [position] = velence.waypoints;
    const marks = (face, heading) => ({ pins: [{ ...position, id: "pin", label: "Pin", face }], position, heading });
    const { bitmapWidths, googleMap, show, wait } = showMap(true, marks(3, 90), os);
    wait(1000);
    expect(bitmapWidths()).toEqual([48, 48]);
    show(marks("flag", 180));
    wait(1000);
    expect([...googleMap.markers]).toMatchObject([
      { pictured: { face: "flag" }, tracksViewChanges: false },
      { pictured: { heading: 180 }, tracksViewChanges: false },
    ]);
  });

  test("has its lines and zoom after being covered before it was ready, and follows the theme", () => {
    const { act, googleMap, lines, navigation, press, show, wait } = showMap(true, {}, os);
    const { longitudeDelta } = googleMap.mounted.region;
    press("Zoom in");
    act(() => navigation.navigate("Other"));
    wait();
    act(() => navigation.goBack());
    expect(lines()).toHaveLength(2);
    expect(googleMap.mounted.region.longitudeDelta).toBeCloseTo(longitudeDelta / 2, 4);

    show({ dark: true });
    expect(googleMap.mounted.theme).toBe("dark");
  });
});

test("Google's map stays where the user leaves it, and zooms from there", () => {
  const { act, googleMap, press, wait } = showMap(true);
  wait();
  const { moves } = googleMap;
  const region = { latitude: 47.2, longitude: 18.6, latitudeDelta: 0.027, longitudeDelta: 0.04 };
  act(() => googleMap.mounted.props.onRegionChangeComplete(region, { isGesture: true }));
  expect(googleMap.moves).toBe(moves);

  press("Zoom in");
  expect(googleMap.mounted.region).toMatchObject({ latitude: 47.2, longitudeDelta: expect.closeTo(0.02, 4) });
});
