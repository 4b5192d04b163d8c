import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { messageAtom } from "@/atoms/app";
import { HEADER_HEIGHT } from "@/constants/layout";
import { Icon } from "./icon";
import { useTapGuard } from "./tap-guard";

/** Long enough to read two lines. */
const SHOWN_FOR_MS = 6000;

/** Below the header: at the foot it would cover the tabs and the main button, and the keyboard would cover it. */
export function MessageBar(): ReactElement | null {
  const { t } = useTranslation();
  const [message, setMessage] = useAtom(messageAtom);
  const { top } = useSafeAreaInsets();
  const guarded = useTapGuard();
  const dismiss = (): void => setMessage(null);
  if (!message) return null;
  return (
    <Snackbar
      key={message.text}
      visible
      wrapperStyle={{ top: top + HEADER_HEIGHT, bottom: "auto", paddingBottom: 0 }}
      duration={SHOWN_FOR_MS}
      onDismiss={dismiss}
      icon={({ size, color }) => <Icon name="close" size={size} color={color} />}
      onIconPress={guarded(dismiss)}
      iconAccessibilityLabel={t("common.close")}
    >
      {message.text}
    </Snackbar>
  );
}
