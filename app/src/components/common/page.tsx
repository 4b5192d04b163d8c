import { useHeaderHeight } from "@react-navigation/elements";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { MAX_CONTENT_WIDTH, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { PullToRefresh } from "./pull-to-refresh";

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  /** It lists what the server may have news of, so pulling it down asks. */
  refreshable?: boolean;
}

/** A scrolling screen that stays clear of the keyboard. The navigators keep it clear of the system bars. */
export function Page({ children, footer, refreshable }: Props): ReactElement {
  return (
    <KeyboardAvoidingView style={styles.fill} behavior="padding" keyboardVerticalOffset={useHeaderHeight()}>
      <ScrollView
        contentContainerStyle={FULL_PAGE_CONTENT}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        refreshControl={refreshable ? <PullToRefresh /> : undefined}
      >
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

/** Stays in view below whatever scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.rule, { borderColor: useTrailTheme().colors.outlineVariant }]}>
      <View style={[PAGE_CONTENT, styles.footer]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  rule: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { paddingVertical: SPACE.sm, gap: SPACE.sm },
  content: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", padding: SPACE.md, gap: SPACE.md },
});

/** For a list that scrolls by itself, so that it lines up with a `Page`. */
export const PAGE_CONTENT = styles.content;
/** The same, at least as tall as the screen, so that an empty state is centred. */
export const FULL_PAGE_CONTENT = [styles.content, styles.grow];
/** By default a list draws 21 screens of rows before anyone has scrolled, and waits 50 ms between batches of them. */
export const LONG_LIST = { windowSize: 3, updateCellsBatchingPeriod: 10 } as const;
