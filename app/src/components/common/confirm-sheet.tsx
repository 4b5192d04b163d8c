import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";
import { ActionButton } from "./action-button";
import { Sheet, type SheetProps } from "./sheet";

interface Props {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmSheet({ visible, title, ...props }: Props & Omit<SheetProps, "children">): ReactElement {
  return (
    <Sheet visible={visible} title={title} busy={props.busy} onDismiss={props.onDismiss}>
      <Confirmation {...props} />
    </Sheet>
  );
}

interface DestructiveProps extends Omit<Props, "destructive" | "onConfirm" | "onDismiss"> {
  button: Omit<ComponentProps<typeof ActionButton>, "onPress">;
  title: string;
  /** The question stays up until `close` is called. */
  onConfirm: (close: () => void) => void;
}

/** A button for what cannot be undone, so it asks first. */
export function DestructiveButton({ button, onConfirm, ...question }: DestructiveProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <ActionButton kind="danger" {...button} onPress={() => setAsking(true)} />
      <ConfirmSheet destructive {...question} visible={asking} onConfirm={() => onConfirm(close)} onDismiss={close} />
    </>
  );
}

/** The question by itself, for a sheet that is already open. */
export function Confirmation(props: Props): ReactElement {
  const { message, confirmLabel, cancelLabel, destructive, busy, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  return (
    <>
      <Text variant="bodyLarge">{message}</Text>
      <ActionButton
        kind={destructive ? "danger" : "primary"}
        style={destructive && { backgroundColor: colors.errorContainer }}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <ActionButton kind="text" label={cancelLabel ?? t("common.cancel")} onPress={onDismiss} />
    </>
  );
}
