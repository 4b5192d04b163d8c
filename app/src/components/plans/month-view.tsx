import { budapestDate, MS_PER_DAY } from "@lake-trail/core/calendar";
import type { Plan } from "@lake-trail/core/contracts";
import { needsAttention } from "@lake-trail/core/social";
import { addMonths } from "date-fns/addMonths";
import { isSameMonth } from "date-fns/isSameMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { Text } from "react-native-paper";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { clock } from "@/services/clock";
import { IconButton } from "../common/icon";
import { Muted } from "../common/typography";
import { DayCell, type DayMarking } from "./day-cell";

const MONDAY = 1;
/** Any week will do, to name its days. */
const WEEK_MS = Array.from({ length: 7 }, (_, index) => Date.UTC(2024, 0, 1) + index * MS_PER_DAY);
const NoHeader = (): null => null;

interface Props {
  /** The chosen day, as 2027-06-30. Its month is shown. */
  date: string;
  plans: Plan[];
  onChange: (date: string) => void;
}

/** The library lays out the weeks. Its own header and days know neither Budapest's date nor the app's language. */
export function MonthView({ date, plans, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, dark } = useTrailTheme();
  const isNarrow = useWindowDimensions().width < WEEK_MS.length * TOUCH_TARGET;
  const nowMs = clock.now();
  const today = budapestDate(nowMs);

  const markings: Record<string, DayMarking> = { [today]: { today: true } };
  markings[date] = { ...markings[date], selected: true };
  for (const plan of plans) {
    const marking = (markings[budapestDate(plan.startsAtMs)] ??= {});
    marking.tours = (marking.tours ?? 0) + 1;
    marking.waiting ||= needsAttention(plan, nowMs);
  }

  // Days on a calendar, read and written alike in the phone's own zone, which therefore does not matter.
  const day = parseISO(date);
  const turn = (months: number): void => {
    const month = addMonths(day, months);
    onChange(isSameMonth(month, parseISO(today)) ? today : lightFormat(month, "yyyy-MM-01"));
  };

  return (
    <View style={[styles.card, isNarrow && styles.widened, { backgroundColor: colors.surface }]}>
      <View style={styles.row}>
        <IconButton icon="chevron-left" label={t("plans.calendar.previousMonth")} onPress={() => turn(-1)} />
        <Text role="heading" aria-level={2} aria-live="polite" variant="titleMedium" style={styles.cell}>
          {formats.month(Date.parse(date))}
        </Text>
        <IconButton icon="chevron-right" label={t("plans.calendar.nextMonth")} onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEK_MS.map((dayMs) => (
          <Muted key={dayMs} variant="labelMedium" maxFontSizeMultiplier={1.3} style={styles.cell}>
            {formats.weekday(dayMs)}
          </Muted>
        ))}
      </View>
      <Calendar
        // It reads its theme once, and would announce a change of month in English.
        key={`${lightFormat(day, "yyyy-MM")} ${dark}`}
        current={date}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={DayCell}
        markedDates={markings}
        onDayPress={({ dateString }) => onChange(dateString)}
        theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
        style={styles.weeks}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, paddingVertical: SPACE.sm, gap: SPACE.xs },
  // Takes most of the page's margin, so that each day stays a thumb wide.
  widened: { marginHorizontal: -SPACE.sm },
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flex: 1, textAlign: "center" },
  weeks: { paddingLeft: 0, paddingRight: 0 },
});
