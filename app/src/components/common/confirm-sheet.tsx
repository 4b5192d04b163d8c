import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";
import { ActionButton } from "./action-button";
import { Sheet, type SheetProps } from "./sheet";

interface Props extends Omit<SheetProps, "children"> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet(props: Props): ReactElement {
  const { message, confirmLabel, cancelLabel, destructive, busy, onConfirm, ...sheet } = props;
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  return (
    <Sheet {...sheet}>
      <Text variant="bodyLarge">{message}</Text>
      <ActionButton
        kind={destructive ? "danger" : "primary"}
        style={destructive && { backgroundColor: colors.errorContainer }}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <ActionButton kind="text" label={cancelLabel ?? t("common.cancel")} onPress={sheet.onDismiss} />
    </Sheet>
  );
}
