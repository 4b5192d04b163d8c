import { periodAt, PERIODS } from "@lake-trail/core/calendar";
import { LEADERBOARD_MODES, type LeaderboardFilter } from "@lake-trail/core/contracts";
import { LAKE_IDS } from "@lake-trail/core/lakes";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import type { Formats } from "@/i18n/formats";
import { Choices } from "../common/choices";
import { Icon } from "../common/icon";

const PARTS = ["lake", "period", "mode"] as const;

export interface BoardFiltersProps {
  filter: LeaderboardFilter;
  /** The board is that of the past period which holds this time, so it is not called "This week". */
  pastPeriodMs?: number;
  onChange: (filter: LeaderboardFilter) => void;
}

function datedName(period: LeaderboardFilter["period"], timeMs: number, formats: Formats): string {
  const { key, firstDate, lastDate } = periodAt(period, timeMs);
  if (period === "week") return [firstDate, lastDate].map((date) => formats.dayAndMonth(Date.parse(date))).join(" – ");
  return period === "month" ? formats.month(timeMs) : key;
}

/** One row that names the board. Each of its parts unfolds its options. */
export function BoardFilters({ filter, pastPeriodMs, onChange }: BoardFiltersProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [open, setOpen] = useState<keyof LeaderboardFilter | null>(null);

  const labels = { lake: t("common.lake"), period: t("leaderboard.period"), mode: t("common.mode") };
  const options: Record<keyof LeaderboardFilter, { value: string; label: string }[]> = {
    lake: LAKE_IDS.map((value) => ({ value, label: t(`common.lakesShort.${value}`) })),
    period: PERIODS.map((value) => ({ value, label: t(`leaderboard.periods.${value}`) })),
    mode: LEADERBOARD_MODES.map((value) => ({
      value,
      label: value === "all" ? t("leaderboard.allModes") : t(`common.modes.${value}`),
    })),
  };
  const nameOf = (part: keyof LeaderboardFilter): string =>
    part === "period" && pastPeriodMs
      ? datedName(filter.period, pastPeriodMs, formats)
      : options[part].find(({ value }) => value === filter[part])!.label;

  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        {PARTS.map((part) => (
          <FilterButton
            key={part}
            label={labels[part]}
            value={nameOf(part)}
            open={open === part}
            onPress={() => setOpen(open === part ? null : part)}
          />
        ))}
      </View>
      {open && (
        <Choices
          compact
          label={labels[open]}
          options={options[open]}
          chosen={filter[open]}
          onPress={(value) => {
            onChange({ ...filter, [open]: value });
            setOpen(null);
          }}
        />
      )}
    </View>
  );
}

function FilterButton(props: { label: string; value: string; open: boolean; onPress: () => void }): ReactElement {
  const { label, value, open, onPress } = props;
  const { colors } = useTrailTheme();
  const color = colors.primary;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label}: ${value}`}
      aria-expanded={open}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: open ? color : colors.outlineVariant }]}
    >
      <>
        <Text variant="labelLarge" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={{ color }}>
          {value}
        </Text>
        <Icon name={open ? "chevron-up" : "chevron-down"} size={18} color={color} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.xs },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.sm,
    paddingRight: 2,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
});
