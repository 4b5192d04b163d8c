import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, MAX_CONTENT_WIDTH, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { TapGuard } from "./tap-guard";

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
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <TapGuard phase={title} style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View style={[styles.card, { backgroundColor: colors.elevation.level3, paddingBottom: bottom }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="titleLarge">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </TapGuard>
    </Modal>
  );
}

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
