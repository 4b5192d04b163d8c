// Mounts the tour screens in the running app. Load it with `require`, straight after a launch.
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ComponentType } from "react";
import { ThemeProvider } from "react-native-paper";
import { guardedScreen } from "@/components/shell/failures";
import { UnreadableSession } from "@/components/shell/unreadable-session";
import { LIGHT_THEME } from "@/constants/theme";
import { useAlerts } from "@/hooks/recording/useAlerts";
import "@/i18n";
import { RecordingScreen } from "@/screens/recording-screen";
import { SessionsScreen } from "@/screens/sessions-screen";
import { TourStartScreen } from "@/screens/tour-start-screen";
import { queryClient } from "@/services/query-client";
import { testingLibrary, wait } from "./app";

// A build without a Maps key mounts no native map.
jest.mock("react-native-maps", () => ({}));
require("react-native-gesture-handler/jestSetup");

const Stack = createNativeStackNavigator<any>();
const library = testingLibrary();

function Alerts() {
  useAlerts(true);
  return null;
}

/** Does something to the app, and lets the screens follow. */
export async function during(work: () => unknown) {
  await library.act(async () => {
    await work();
    await wait(1);
  });
  // Long enough for buttons that have just appeared to take presses.
  await library.act(() => wait(500));
}

/** One of the tour screens by its name, or any other component. */
export async function showScreen(shown: "TourStart" | "Recording" | "Sessions" | "Unreadable" | ComponentType) {
  const name = typeof shown === "string" ? shown : "Other";
  const screen = library.render(
    <QueryClientProvider client={queryClient}>
      <ThemeProvider theme={LIGHT_THEME}>
        <NavigationContainer>
          <Stack.Navigator initialRouteName={name} screenLayout={guardedScreen}>
            <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
            <Stack.Screen name="Unreadable" component={UnreadableSession} />
            <Stack.Screen name="TourStart" component={TourStartScreen} initialParams={{ lakeId: "velence" }} />
            <Stack.Screen name="Recording" component={RecordingScreen} />
            <Stack.Screen name="Sessions" component={SessionsScreen} />
            {typeof shown !== "string" && <Stack.Screen name="Other" component={shown} />}
          </Stack.Navigator>
          <Alerts />
        </NavigationContainer>
      </ThemeProvider>
    </QueryClientProvider>,
  );
  await during(() => {});
  await during(() => {});
  const fire = (element, event, ...data) => during(() => library.fireEvent(element, event, ...data));
  return {
    ...screen,
    fire,
    choose: (label: string) => fire(screen.getByRole("radio", { name: label }), "press"),
    press: (label: string | RegExp) => fire(screen.getByRole("button", { name: label }), "press"),
  };
}
