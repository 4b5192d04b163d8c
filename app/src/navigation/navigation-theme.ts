import type { Theme } from "@react-navigation/native";
import { FONT } from "@/constants/fonts";
import type { TrailTheme } from "@/constants/theme";

const regular = { fontFamily: FONT.regular, fontWeight: "400" } as const;
const semibold = { ...regular, fontFamily: FONT.semibold };

export function navigationThemeOf({ dark, colors }: TrailTheme): Theme {
  return {
    dark,
    fonts: { regular, medium: semibold, bold: semibold, heavy: semibold },
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.tertiary,
    },
  };
}
