import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, IconButton } from "@/components/common/icon";
import { RecordingBar } from "@/components/recording/recording-bar";
import { ErrorBoundary, guardedScreen } from "@/components/shell/failures";
import { TopBar } from "@/components/shell/top-bar";
import { UnreadableSession } from "@/components/shell/unreadable-session";
import { FONT } from "@/constants/fonts";
import type { ScreenProps, TabRoutes } from "@/constants/routes";
import { useTrailTheme } from "@/constants/theme";
import { usePreloadedCertificateFonts } from "@/hooks/awards/useCertificatePicture";
import { SOCIAL_POLL_MS, useSocialBadges } from "@/hooks/social/useSocialLists";
import { ExploreScreen } from "@/screens/explore-screen";
import { LakeChoiceScreen } from "@/screens/lake-choice-screen";
import { LeaderboardScreen } from "@/screens/leaderboard-screen";
import { MedalsScreen } from "@/screens/medals-screen";
import { YouScreen } from "@/screens/you-screen";

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_ICONS = { Home: "home", Map: "map", Medals: "medal", Leaderboard: "trophy", You: "account" } as const;
const TAB_BAR_HEIGHT = 58;

function tabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ErrorBoundary quiet name="RecordingBar">
        <RecordingBar />
        <UnreadableSession />
      </ErrorBoundary>
      <BottomTabBar {...props} />
    </>
  );
}

export function Tabs({ navigation }: ScreenProps<"Tabs">): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const { bottom } = useSafeAreaInsets();
  const badges = useSocialBadges(SOCIAL_POLL_MS);
  const amount = badges.friends + badges.calendar;
  const waiting = {
    tabBarBadge: amount,
    tabBarAccessibilityLabel: t("friends.tabWaiting", { tab: t("common.tabs.You"), amount }),
  };
  usePreloadedCertificateFonts();
  const gear = (
    <IconButton icon="cog-outline" label={t("common.settings")} onPress={() => navigation.navigate("Settings")} />
  );

  const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    title: t(`common.tabs.${name}`),
    header: () => <TopBar title={t("common.appName")} action={gear} />,
    tabBarAccessibilityLabel: t(`common.tabs.${name}`),
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
    ),
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: { fontFamily: FONT.semibold, fontSize: 10, lineHeight: 14, marginHorizontal: -5, maxWidth: 80 },
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
    tabBarBadgeStyle: { backgroundColor: colors.tertiary, color: colors.onTertiary },
  });

  return (
    <Tab.Navigator tabBar={tabBar} screenLayout={guardedScreen} screenOptions={({ route }) => optionsOf(route.name)}>
      <Tab.Screen name="Home" component={LakeChoiceScreen} />
      <Tab.Screen name="Map" component={ExploreScreen} />
      <Tab.Screen name="Medals" component={MedalsScreen} />
      <Tab.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Tab.Screen name="You" component={YouScreen} options={amount > 0 ? waiting : {}} />
    </Tab.Navigator>
  );
}
