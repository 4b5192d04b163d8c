import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { HEADER_HEIGHT, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { DARK_THEME, LIGHT_THEME, useTrailTheme } from "@/constants/theme";
import { IconButton } from "../common/icon";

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
        <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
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

/** A trail that has almost closed round a lake. The same drawing as the app's icon, in either theme. */
function AppMark({ size }: { size: number }): ReactElement {
  const { primary, onPrimary, inversePrimary } = LIGHT_THEME.colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none" strokeLinecap="round">
      <Rect width={48} height={48} rx={11} fill={primary} />
      <Path d="M26.6 9.2A15 15 0 1 0 38.1 18.9" stroke={onPrimary} strokeWidth={3.4} />
      <Path
        d="M16.5 21.5q2.5-2.4 5 0t5 0 5 0M16.5 27.5q2.5-2.4 5 0t5 0 5 0"
        stroke={inversePrimary}
        strokeWidth={2.2}
      />
      <Circle cx={34.2} cy={12.9} r={3.4} fill={DARK_THEME.colors.tertiary} />
    </Svg>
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
