import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { GlyphButton } from "../common/glyph-button";
import { AppMark } from "./app-mark";

interface Props {
  title: string;
  /** Without it, the app's mark stands in the back button's place. */
  onBack?: () => void;
  action?: ReactNode;
}

export function TopBar({ title, onBack, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: top,
          height: top + HEADER_HEIGHT,
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {onBack ? (
        <GlyphButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
      ) : (
        <View style={styles.mark}>
          <AppMark size={32} />
        </View>
      )}
      <Text role="heading" aria-level={1} variant="titleMedium" allowFontScaling={false} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  mark: { width: TOUCH_TARGET, alignItems: "center" },
  title: { flex: 1, fontSize: 18, marginHorizontal: SPACE.xs },
});
