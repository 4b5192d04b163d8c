import account from "./account.json";
import alerts from "./alerts.json";
import certificate from "./certificate.json";
import common from "./common.json";
import coupons from "./coupons.json";
import friends from "./friends.json";
import home from "./home.json";
import leaderboard from "./leaderboard.json";
import location from "./location.json";
import map from "./map.json";
import medals from "./medals.json";
import plans from "./plans.json";
import profile from "./profile.json";
import recording from "./recording.json";
import sessions from "./sessions.json";
import settings from "./settings.json";

export const hu = {
  account,
  alerts,
  certificate,
  common,
  coupons,
  friends,
  home,
  leaderboard,
  location,
  map,
  medals,
  plans,
  profile,
  recording,
  sessions,
  settings,
};
