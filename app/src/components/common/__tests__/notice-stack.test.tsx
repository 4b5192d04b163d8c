import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { LIGHT_THEME } from "@/constants/theme";
import "@/i18n";
import { Notice } from "../notice";
import { NoticeStack } from "../notice-stack";

jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => () => null);

const stackOf = (tones: Record<string, any>) => (
  <ThemeProvider theme={LIGHT_THEME}>
    <NoticeStack above={<View testID="map" />}>
      {Object.entries(tones).map(([title, tone]) => (
        <Notice key={title} tone={tone} title={title} message={`About ${title}`} />
      ))}
    </NoticeStack>
  </ThemeProvider>
);
const shownWhole = () => screen.queryAllByText(/^About /).map((text) => text.props.children);
const layOut = (within, height) => fireEvent(within, "layout", { nativeEvent: { layout: { height } } });

test("the most urgent notice shows, the newest among equals, and a row unfolds the rest", () => {
  render(stackOf({ tip: "info", gap: "warning" }));
  expect(shownWhole()).toEqual(["About gap"]);
  screen.rerender(stackOf({ tip: "info", gap: "warning", signal: "warning" }));
  expect(shownWhole()).toEqual(["About signal"]);
  expect(screen.getByRole("button")).toHaveTextContent("gap1 more");

  fireEvent.press(screen.getByRole("button"));
  expect(shownWhole()).toHaveLength(3);
  screen.rerender(stackOf({ tip: "info" }));
  expect(shownWhole()).toEqual(["About tip"]);
  expect(screen.queryByRole("button")).toBeNull();
});

test("a notice that would squeeze the map away folds too, until there is room again", () => {
  render(stackOf({ gap: "warning" }));
  layOut(screen.getByTestId("map"), 300);
  layOut(screen.getByText("About gap"), 140);
  expect(shownWhole()).toEqual(["About gap"]);

  layOut(screen.getByTestId("map"), 250);
  expect(shownWhole()).toEqual([]);
  fireEvent.press(screen.getByRole("button", { name: "gap" }));
  expect(shownWhole()).toEqual(["About gap"]);
  fireEvent.press(screen.getByRole("button", { name: "Show less" }));
  expect(shownWhole()).toEqual([]);

  layOut(screen.getByTestId("map"), 300);
  expect(shownWhole()).toEqual(["About gap"]);
});
