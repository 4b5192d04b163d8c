import type { Plan } from "@lake-trail/core/contracts";
import type { LakeId, RouteSpan } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Home: undefined;
  Map: undefined;
  Medals: undefined;
  Leaderboard: undefined;
  You: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  SignIn: undefined;
  ProfileSetup: undefined;
  Settings: undefined;
  Help: undefined;

  TourStart: { lakeId: LakeId; mode?: Mode };
  /** With `gap`, its map opens on that one. */
  Missing: { lakeId: LakeId; mode: Mode; gap?: RouteSpan };
  TourDays: { tourId: string };
  Recording: undefined;
  EndEarlier: undefined;
  Summary: { sessionKey: number };
  TourComplete: { tourId: string; lakeId: LakeId };
  Sessions: undefined;

  EditProfile: undefined;
  Certificates: undefined;
  Certificate: { tourId: string };
  CorrectName: { tourId: string };
  Companions: { tourId: string };
  CompanionCopy: { tourId: string; companion: string };

  Coupons: undefined;
  Coupon: { challengeId: string };

  Friends: undefined;
  /** Dates are days in Budapest, as 2027-06-30. */
  Calendar: { date: string } | undefined;
  Plan: { planId: string };
  /** A plan to edit, or the day of a new one. */
  PlanTour: { plan: Plan } | { date: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own way to type `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
