import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AppState, Vibration } from "react-native";
import { currentUserId } from "../stored-data";
import { liveProgress } from "./live-progress";
import { type OpenSession, trackOf } from "./open-sessions";

/** Walking along the corridor's edge must not buzz at every step. */
const OFF_ROUTE_QUIET_MS = 2 * 60_000;

interface Heard {
  medalCount: number;
  onRoute: boolean;
  offRouteAtMs: number;
}

const heardBy = new WeakMap<OpenSession, Heard>();

function vibrate(type: NotificationFeedbackType): void {
  // iOS plays haptics only on screen, and the phone is mostly in a pocket.
  if (AppState.currentState === "active") notificationAsync(type).catch(() => undefined);
  else Vibration.vibrate();
}

/** Vibrates for a new medal and on leaving the route. The first call for a session only takes note of how it stands. */
export async function giveCues(session: OpenSession): Promise<void> {
  const track = await trackOf(session);
  const { status, covered } = track.tracker.read(track.newestMs);
  const medalCount = liveProgress(session, track, covered).medals.length;
  const heard = heardBy.get(session) ?? { medalCount, onRoute: false, offRouteAtMs: 0 };
  heardBy.set(session, heard);

  const leftRoute = status === "offRoute" && heard.onRoute && track.newestMs - heard.offRouteAtMs > OFF_ROUTE_QUIET_MS;
  if (session.row.userId === currentUserId()) {
    if (medalCount > heard.medalCount) vibrate(NotificationFeedbackType.Success);
    else if (leftRoute) vibrate(NotificationFeedbackType.Warning);
  }
  heard.medalCount = Math.max(heard.medalCount, medalCount);
  if (leftRoute) heard.offRouteAtMs = track.newestMs;
  if (status === "counting" || status === "offRoute") heard.onRoute = status === "counting";
}
