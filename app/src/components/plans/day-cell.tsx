import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";
import { Text, TouchableRipple } from "react-native-paper";
import { CORNER, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";

export interface DayMarking {
  selected?: boolean;
  today?: boolean;
  tours?: number;
  /** One of the tours needs the user's attention. */
  waiting?: boolean;
}

interface Props {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

export function DayCell({ date, marking = {}, onPress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useTrailTheme();
  if (!date) return null;

  const { selected, today, tours, waiting } = marking;
  const dotColor = selected ? colors.onPrimary : waiting ? colors.tertiary : colors.primary;
  const label = [
    formats.date(Date.parse(date.dateString)),
    today && t("plans.calendar.today"),
    tours && t("plans.calendar.tours", { amount: tours }),
    selected && t("plans.calendar.selected"),
  ];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onPress?.(date)}
      style={[
        styles.cell,
        today && { borderWidth: 1, borderColor: colors.primary },
        selected && { backgroundColor: colors.primary },
      ]}
    >
      <>
        <Text
          variant={today || tours ? "titleSmall" : "bodyMedium"}
          maxFontSizeMultiplier={1.6}
          style={selected && { color: colors.onPrimary }}
        >
          {date.day}
        </Text>
        <View style={[styles.dot, tours ? { backgroundColor: dotColor } : null]} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: "stretch",
    minHeight: TOUCH_TARGET,
    paddingTop: 6,
    borderRadius: CORNER,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
