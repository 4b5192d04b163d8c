import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, MAX_CONTENT_WIDTH, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { MessageBar } from "./message-bar";
import { TapGuard } from "./tap-guard";
import { Headline } from "./typography";

export interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal card at the foot of the screen, within a thumb's reach. Its content includes a button that closes it. */
export function Sheet({ visible, title, onDismiss, children }: SheetProps): ReactElement | null {
  const { colors } = useTrailTheme();
  const { bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <TapGuard phase={title} style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[styles.card, !still && RISING, { backgroundColor: colors.elevation.level3, paddingBottom: bottom }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Headline role="heading" aria-level={2}>
              {title}
            </Headline>
            {children}
          </ScrollView>
        </Animated.View>
        {/* A modal hides the app's own, and what a sheet's button does can fail. */}
        <MessageBar />
      </TapGuard>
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
  card: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "88%",
    borderTopLeftRadius: 2 * CORNER,
    borderTopRightRadius: 2 * CORNER,
  },
  content: { padding: SPACE.lg, paddingTop: SPACE.xl, gap: SPACE.md },
});
