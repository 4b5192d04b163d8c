import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AppState, Vibration } from "react-native";
import { reportError } from "../log";
import type { OpenSession } from "./open-session";

/** The least time between two alerts for leaving the route, so that a walk along the corridor's edge stays quiet. */
const OFF_ROUTE_QUIET_MS = 2 * 60_000;

/** What the user already knows of a session, so that each thing is told once. */
export interface AlertState {
  medalCount: number;
  onRoute: boolean;
  offRouteAtMs: number;
}

function vibrate(type: NotificationFeedbackType): void {
  // iOS plays haptics only on screen, and the phone is mostly in a pocket.
  if (AppState.currentState === "active") notificationAsync(type).catch((error) => reportError("vibrate", error));
  else Vibration.vibrate();
}

/** Vibrates for a new medal and on leaving the route. The first call for a session only takes note of how it stands. */
export async function alertUser(session: OpenSession): Promise<void> {
  const track = await session.track();
  const reading = track.tracker.read(track.newestMs);
  const { status } = reading;
  const medalCount = session.tourProgress(track, reading).medals.length;
  const known = (session.alerted ??= { medalCount, onRoute: false, offRouteAtMs: 0 });
  // What is reached now may be taken back in a minute, so it waits for the verdict.
  if (status === "mayBeDriving") return;

  const leftRoute = status === "offRoute" && known.onRoute && track.newestMs - known.offRouteAtMs > OFF_ROUTE_QUIET_MS;
  if (medalCount > known.medalCount) vibrate(NotificationFeedbackType.Success);
  else if (leftRoute) vibrate(NotificationFeedbackType.Warning);
  // A medal that a drive has taken back is news again when it is earned.
  known.medalCount = medalCount;
  if (leftRoute) known.offRouteAtMs = track.newestMs;
  if (status === "counting" || status === "offRoute") known.onRoute = status === "counting";
}
