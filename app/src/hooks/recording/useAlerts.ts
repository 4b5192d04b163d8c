import { NavigationContainerRefContext } from "@react-navigation/native";
import { type UseMutationResult, useQuery } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { useContext, useEffect } from "react";
import { messageAtom, showMessage } from "@/atoms/app";
import { openRecordingAtom } from "@/atoms/recording";
import { read, write } from "@/data/database";
import { getSetting, putSetting } from "@/data/settings";
import { notificationsAllowed, onNotificationTap } from "@/services/notifications/device";
import { inAppAlerts } from "@/services/notifications/message";
import { refreshStoredData } from "@/services/stored-data";
import { useStoredOptions } from "../common/useStoredQuery";
import { useCommand } from "./useCommand";

/** `blocked`: on, but the user has refused notifications or switched them off in the phone's settings. */
type AlertSetting = "on" | "off" | "blocked";

async function readAlertSetting(): Promise<AlertSetting> {
  if ((await read((db) => getSetting(db, "alertsOn"))) === false) return "off";
  const asked = await read((db) => getSetting(db, "notificationsAsked"));
  return asked && !(await notificationsAllowed()) ? "blocked" : "on";
}

/** Read again at each return to the app, as from the phone's settings. */
export function useAlertSetting(): AlertSetting | undefined {
  return useQuery({ ...useStoredOptions(["alerts"]), queryFn: readAlertSetting, staleTime: 0 }).data;
}

export function useSwitchAlerts(): UseMutationResult<void, Error, boolean> {
  return useCommand((on: boolean) => write((db) => putSetting(db, "alertsOn", on)).then(refreshStoredData));
}

/** For the navigator: shows the alerts that fall due on screen, and opens Recording at a tap on a notification. */
export function useAlerts(hasRecordingScreen: boolean): void {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    // Recording says each of them already, in its status line or a notice, which the message would cover.
    const isOnRecording = (): boolean => navigation?.getCurrentRoute()?.name === "Recording";
    let shown: string | undefined;
    const stops = [
      inAppAlerts.subscribe(({ title, body }) => {
        if (!isOnRecording()) showMessage((shown = `${title}\n${body}`));
      }),
      navigation?.addListener("state", () => {
        if (isOnRecording())
          getDefaultStore().set(messageAtom, (message) => (message?.text === shown ? null : message));
      }),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation]);
  useEffect(() => {
    if (!hasRecordingScreen) return;
    const open = (): void => {
      if (getDefaultStore().get(openRecordingAtom)) navigation?.navigate("Recording", undefined, { pop: true });
    };
    // At launch the stack would overwrite a move made before it has stored its first state.
    return onNotificationTap(() => void setTimeout(open));
  }, [hasRecordingScreen, navigation]);
}
