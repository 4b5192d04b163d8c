import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import "@/i18n";
import { StartInput } from "../start-input";

// Half past midnight on 3 July in Budapest, while it is still the 2nd in UTC.
const START_MS = Date.parse("2027-07-02T22:30:00Z");
const LATER = new Date("2027-07-10T07:00:00Z");

function show() {
  const onChange = jest.fn();
  render(
    <View>
      <StartInput value={START_MS} onChange={onChange} />
    </View>,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test("iOS gets a date and a time picker, both set to Budapest", () => {
  const onChange = show();
  const pickers = screen.UNSAFE_getAllByType(DateTimePicker);
  expect(pickers.map(({ props }) => [props.mode, props.timeZoneName, props.value.getTime()])).toEqual([
    ["date", "Europe/Budapest", START_MS],
    ["time", "Europe/Budapest", START_MS],
  ]);
  fireEvent(screen.getByLabelText("Date"), "change", { nativeEvent: { timestamp: LATER.getTime() } });
  expect(onChange).toHaveBeenCalledWith(LATER.getTime());
});

test("Android shows Budapest's date and time, and opens its dialog in that zone", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(({ onValueChange }) => {
    onValueChange?.({ nativeEvent: { timestamp: LATER.getTime(), utcOffset: 120 } }, LATER);
  });
  const onChange = show();
  expect(await screen.findByRole("button", { name: "3 July 2027" })).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "00:30" }));
  expect(open.mock.calls).toMatchObject([[{ mode: "time", timeZoneName: "Europe/Budapest", is24Hour: true }]]);
  expect(onChange).toHaveBeenCalledWith(LATER.getTime());
});
