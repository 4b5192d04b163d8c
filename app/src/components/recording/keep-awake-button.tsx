import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { focusManager } from "@tanstack/react-query";
import { type ReactElement, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { showMessage } from "@/atoms/app";
import { useTrailTheme } from "@/constants/theme";
import { useSetting } from "@/hooks/common/useSetting";
import { IconButton } from "../common/icon";

function KeptAwake(): null {
  // Releasing rejects where the lock was refused, as a browser may do, or Android's activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** For a phone on a handlebar. The choice is remembered, and holds only while Recording is in view. */
export function KeepAwakeButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const [on, setOn] = useSetting("keepAwake");
  const isFocused = useIsFocused();
  // A browser drops its lock when the page is hidden, so it is taken anew on each return.
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const toggle = (): void => {
    showMessage(t(`recording.keepAwake.${on ? "off" : "on"}`));
    setOn(!on);
  };
  return (
    <>
      {on && isFocused && isInFront && <KeptAwake />}
      <IconButton
        icon={on ? "lightbulb-on" : "lightbulb-outline"}
        color={on ? colors.tertiary : undefined}
        label={t("recording.keepAwake.label")}
        checked={on === true}
        onPress={toggle}
      />
    </>
  );
}
