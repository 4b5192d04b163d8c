import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import { type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { MessageBar } from "@/components/common/message-bar";
import { TapShield } from "@/components/common/tap-guard";
import { ErrorBoundary, StorageLoader } from "@/components/shell/failures";
import { INTERFACE_FONTS } from "@/constants/fonts";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { i18n, setLanguage } from "@/i18n";
import { navigationThemeOf } from "@/navigation/navigation-theme";
import { RootStack } from "@/navigation/root-stack";
import { appearanceAtom } from "@/services/appearance";
import { reportError } from "@/services/log";
import { followDeviceState, queryClient } from "@/services/query-client";

followDeviceState();

export function AppRoot(): ReactElement {
  const chosen = useAtomValue(appearanceAtom);
  const phoneScheme = useColorScheme();
  const theme = (chosen.theme ?? phoneScheme) === "dark" ? DARK_THEME : LIGHT_THEME;
  const [fontsLoaded, fontError] = useFonts(INTERFACE_FONTS);
  // Android and browsers change language without restarting the app.
  const locales = useLocales();
  useEffect(() => setLanguage(chosen.language, locales), [chosen.language, locales]);
  useEffect(() => void (fontError && reportError("fonts", fontError)), [fontError]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={theme}>
          <StatusBar style={theme.dark ? "light" : "dark"} />
          <ErrorBoundary name="app">
            <StorageLoader>
              {(fontsLoaded || fontError) && (
                <NavigationContainer
                  theme={navigationThemeOf(theme)}
                  documentTitle={{ formatter: () => i18n.t("common.appName") }}
                >
                  <RootStack />
                </NavigationContainer>
              )}
            </StorageLoader>
          </ErrorBoundary>
          <MessageBar />
          <TapShield />
        </PaperProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
