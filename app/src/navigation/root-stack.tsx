import { createNativeStackNavigator, type NativeStackHeaderProps } from "@react-navigation/native-stack";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { guardedScreen } from "@/components/shell/failures";
import { TopBar } from "@/components/shell/top-bar";
import type { StackRoutes } from "@/constants/routes";
import { useTrailTheme } from "@/constants/theme";
import { useAccountStage } from "@/hooks/account/useAccount";
import { useAlerts } from "@/hooks/recording/useAlerts";
import { CalendarScreen } from "@/screens/calendar-screen";
import { CertificateScreen, CompanionCopyScreen } from "@/screens/certificate-screen";
import { CertificatesScreen } from "@/screens/certificates-screen";
import { CompanionsScreen } from "@/screens/companions-screen";
import { CorrectNameScreen } from "@/screens/correct-name-screen";
import { CouponScreen } from "@/screens/coupon-screen";
import { CouponsScreen } from "@/screens/coupons-screen";
import { EndEarlierScreen } from "@/screens/end-earlier-screen";
import { FriendListScreen } from "@/screens/friend-list-screen";
import { HelpScreen } from "@/screens/help-screen";
import { MissingScreen } from "@/screens/missing-screen";
import { PlanScreen } from "@/screens/plan-screen";
import { PlanTourScreen } from "@/screens/plan-tour-screen";
import { EditProfileScreen, ProfileSetupScreen } from "@/screens/profile-screens";
import { RecordingScreen } from "@/screens/recording-screen";
import { SessionsScreen } from "@/screens/sessions-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import { SignInScreen } from "@/screens/sign-in-screen";
import { SummaryScreen } from "@/screens/summary-screen";
import { TourCompleteScreen } from "@/screens/tour-complete-screen";
import { TourDaysScreen } from "@/screens/tour-days-screen";
import { TourStartScreen } from "@/screens/tour-start-screen";
import { startSync } from "@/services/sync/scheduler";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

function header({ options, back, navigation }: NativeStackHeaderProps): ReactElement {
  const action = options.headerRight?.({ canGoBack: Boolean(back) });
  return <TopBar title={options.title ?? ""} onBack={back && navigation.goBack} action={action} />;
}

export function RootStack(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = { header, contentStyle: { paddingBottom: bottom } };
  // These end in a card, whose colour runs on under the home bar.
  const onCard = { contentStyle: { paddingBottom: bottom, backgroundColor: useTrailTheme().colors.surface } };
  const stage = useAccountStage();
  useEffect(() => startSync(), []);
  useAlerts(stage === "ready");
  // Sign-in leads to it too, for a recording whose user's sign-in has lapsed.
  const endEarlier = (
    <Stack.Screen
      navigationKey={stage}
      name="EndEarlier"
      component={EndEarlierScreen}
      options={{ ...onCard, title: t("recording.finishing.endEarlier") }}
    />
  );

  if (stage === "loading") return null;
  if (stage !== "ready") {
    return (
      <Stack.Navigator screenOptions={screenOptions} screenLayout={guardedScreen}>
        {stage === "signedOut" ? (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t("common.appName") }} />
        ) : (
          <Stack.Screen
            name="ProfileSetup"
            component={ProfileSetupScreen}
            options={{ title: t("account.setup.title") }}
          />
        )}
        {endEarlier}
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={guardedScreen}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, contentStyle: {} }} />

      <Stack.Screen
        name="TourStart"
        component={TourStartScreen}
        options={({ route }) => ({ title: t(`common.lakes.${route.params.lakeId}`) })}
      />
      <Stack.Screen name="Missing" component={MissingScreen} options={{ title: t("home.missing.title") }} />
      <Stack.Screen name="TourDays" component={TourDaysScreen} options={{ title: t("sessions.days.title") }} />
      <Stack.Screen name="Recording" component={RecordingScreen} options={{ ...onCard, title: t("recording.title") }} />
      {endEarlier}
      <Stack.Screen name="Summary" component={SummaryScreen} options={{ title: t("sessions.summary") }} />
      <Stack.Screen
        name="TourComplete"
        component={TourCompleteScreen}
        options={{ headerShown: false, animation: "fade", contentStyle: {} }}
      />
      <Stack.Screen name="Sessions" component={SessionsScreen} options={{ title: t("common.you.sessions") }} />

      <Stack.Screen
        name="Certificates"
        component={CertificatesScreen}
        options={{ title: t("common.you.certificates") }}
      />
      <Stack.Screen name="Certificate" component={CertificateScreen} options={{ title: t("certificate.title") }} />
      <Stack.Screen name="CorrectName" component={CorrectNameScreen} options={{ title: t("certificate.name.title") }} />
      <Stack.Screen
        name="Companions"
        component={CompanionsScreen}
        options={{ title: t("certificate.companions.title") }}
      />
      <Stack.Screen
        name="CompanionCopy"
        component={CompanionCopyScreen}
        options={{ title: t("certificate.companions.copyTitle") }}
      />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} options={{ title: t("profile.title") }} />

      <Stack.Screen name="Coupons" component={CouponsScreen} options={{ title: t("common.you.coupons") }} />
      <Stack.Screen name="Coupon" component={CouponScreen} options={{ title: t("coupons.coupon") }} />

      <Stack.Screen name="Friends" component={FriendListScreen} options={{ title: t("common.you.friends") }} />
      <Stack.Screen name="Calendar" component={CalendarScreen} options={{ title: t("common.you.calendar") }} />
      <Stack.Screen name="Plan" component={PlanScreen} options={{ title: t("plans.titles.plan") }} />
      <Stack.Screen
        name="PlanTour"
        component={PlanTourScreen}
        options={({ route }) => ({ title: t("plan" in route.params ? "plans.titles.edit" : "plans.titles.new") })}
      />

      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t("common.settings") }} />
      <Stack.Screen name="Help" component={HelpScreen} options={{ title: t("settings.help.title") }} />
    </Stack.Navigator>
  );
}
