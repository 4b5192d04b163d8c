import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, MAX_CONTENT_WIDTH, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { ButtonsWait } from "./action-button";
import { MessageBar } from "./message-bar";
import { DOUBLE_TAP_MS, TapShield, useTapGuard } from "./tap-guard";
import { Headline } from "./typography";

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Its request is running and cannot be called back, so the sheet stays and its other buttons wait. */
  busy?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal card at the foot of the screen, within a thumb's reach. Its content includes a button that closes it. */
export function Sheet({ visible, title, busy = false, onDismiss, children }: SheetProps): ReactElement | null {
  const { colors } = useTrailTheme();
  const { bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const guarded = useTapGuard();
  // A tap that was on its way when a question appeared must not answer or close it.
  const [readTitle, setReadTitle] = useState<string | null>(null);
  if (!visible && readTitle !== null) setReadTitle(null);
  useEffect(() => {
    if (!visible) return undefined;
    Keyboard.dismiss();
    const timer = setTimeout(() => setReadTitle(title), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [visible, title]);
  if (!visible) return null;

  const dismiss = (): void => {
    if (!busy) onDismiss();
  };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <View style={[styles.backdrop, readTitle !== title && styles.untouchable, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={guarded(dismiss)} />
        <Animated.View
          onAccessibilityEscape={dismiss}
          style={[styles.card, !still && RISING, { backgroundColor: colors.elevation.level3, paddingBottom: bottom }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Headline role="heading" aria-level={2}>
              {title}
            </Headline>
            <ButtonsWait value={busy}>{children}</ButtonsWait>
          </ScrollView>
        </Animated.View>
        {/* A modal hides the app's own, and what a sheet's button does can fail. */}
        <MessageBar />
        <TapShield />
      </View>
    </Modal>
  );
}

const RISING = {
  animationName: css.keyframes({ from: { transform: [{ translateY: 160 }] }, to: { transform: [{ translateY: 0 }] } }),
  animationDuration: 180,
  animationTimingFunction: "ease-out",
} as const;

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  untouchable: { pointerEvents: "none" },
  card: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "88%",
    borderTopLeftRadius: 2 * CORNER,
    borderTopRightRadius: 2 * CORNER,
  },
  content: { padding: SPACE.lg, paddingTop: SPACE.xl, gap: SPACE.md },
});
