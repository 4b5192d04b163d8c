import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Snackbar } from "react-native-paper";
import { messageAtom } from "@/atoms/message";
import { Glyph } from "../common/glyph";

/** Long enough to read two lines. */
const SHOWN_FOR_MS = 6000;

export function MessageBar(): ReactElement | null {
  const { t } = useTranslation();
  const [message, setMessage] = useAtom(messageAtom);
  const dismiss = (): void => setMessage(null);
  if (!message) return null;
  return (
    <Snackbar
      key={message.text}
      visible
      duration={SHOWN_FOR_MS}
      onDismiss={dismiss}
      icon={({ size, color }) => <Glyph name="close" size={size} color={color} />}
      onIconPress={dismiss}
      iconAccessibilityLabel={t("common.close")}
    >
      {message.text}
    </Snackbar>
  );
}
