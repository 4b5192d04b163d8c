import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import "@/i18n";
import { ActionButton } from "../action-button";
import { Choices } from "../choices";
import { ConfirmSheet } from "../confirm-sheet";
import { TapShield } from "../tap-guard";
import { UnsavedGuard } from "../unsaved-guard";

jest.useFakeTimers();

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    {children}
    <TapShield />
  </SafeAreaInsetsContext>
);
const wait = (milliseconds: number) => act(() => void jest.advanceTimersByTime(milliseconds));
const tap = (role: string) => fireEvent.press(screen.getByRole(role), { nativeEvent: { pageX: 100, pageY: 300 } });
const shield = () => screen.queryByTestId("tap-shield");

test("a sheet cannot be left in any way while its request runs, and can in each way afterwards", () => {
  const onDismiss = jest.fn();
  const question = { title: "Delete?", message: "", confirmLabel: "Delete for good", onConfirm() {}, onDismiss };
  function leaveInEachWay() {
    fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
    fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    fireEvent(screen.getByText("Delete?"), "accessibilityEscape");
  }
  render(<ConfirmSheet visible busy {...question} />, { wrapper });
  wait(500);
  leaveInEachWay();
  expect(onDismiss).not.toHaveBeenCalled();

  screen.rerender(<ConfirmSheet visible {...question} />);
  leaveInEachWay();
  expect(onDismiss).toHaveBeenCalledTimes(4);
});

test("a sheet takes no tap for half a second, each time that it opens", () => {
  const onConfirm = jest.fn();
  const question = { title: "Delete?", message: "", confirmLabel: "Delete", onConfirm, onDismiss() {} };
  render(<ConfirmSheet visible={false} {...question} />, { wrapper });
  for (const times of [1, 2]) {
    screen.rerender(<ConfirmSheet visible {...question} />);
    for (const waitMs of [499, 1]) {
      wait(waitMs);
      fireEvent.press(screen.getByRole("button", { name: "Delete" }));
    }
    expect(onConfirm).toHaveBeenCalledTimes(times);
    screen.rerender(<ConfirmSheet visible={false} {...question} />);
  }
});

test.each([true, false])("a form (changed: %s) stays while it saves, and never says that this is lost", (unsaved) => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  const app = (saving: boolean) => (
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: "List" }, { name: "Form" }] }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <UnsavedGuard unsaved={unsaved} saving={saving} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(app(true), { wrapper });
  act(navigation.goBack);
  expect(navigation.getCurrentRoute()?.name).toBe("Form");
  expect(screen.getByText("Saving…")).toBeTruthy();
  expect(screen.queryByText(/will be lost|^Leave$/)).toBeNull();

  screen.rerender(app(false));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  act(navigation.goBack);
  expect(navigation.getCurrentRoute()?.name).toBe(unsaved ? "Form" : "List");
});

test("a tapped spot is covered for half a second, and again when a slow request ends and moves things", () => {
  render(<ActionButton label="Accept" onPress={() => {}} />, { wrapper });
  tap("button");
  screen.rerender(<ActionButton busy label="Accept" onPress={() => {}} />);
  wait(499);
  expect(shield()).toHaveStyle({ left: 76, top: 276, width: 48, height: 48 });
  wait(1);
  expect(shield()).toBeNull();

  screen.rerender(<></>);
  expect(shield()).toHaveStyle({ left: 76, top: 276 });
  wait(500);
  expect(shield()).toBeNull();
});

test("nothing is covered after a checkbox, or after a press by a screen reader", () => {
  const onPress = jest.fn();
  render(
    <>
      <Choices label="Friends" options={[{ value: "bence", label: "Bence" }]} chosen={[]} onPress={onPress} />
      <ActionButton label="Save" onPress={onPress} />
    </>,
    { wrapper },
  );
  tap("checkbox");
  expect(shield()).toBeNull();
  fireEvent.press(screen.getByRole("button"), { nativeEvent: {} });
  expect(shield()).toBeNull();
  expect(onPress).toHaveBeenCalledTimes(2);
});
