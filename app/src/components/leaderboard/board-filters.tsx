import { PERIODS } from "@lake-trail/core/calendar";
import { LEADERBOARD_MODES, type LeaderboardFilter } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { Choices } from "../common/choices";
import { LakePicker } from "../common/pickers";

interface Props {
  filter: LeaderboardFilter;
  onChange: (filter: LeaderboardFilter) => void;
}

export function BoardFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      <LakePicker value={filter.lake} onChange={(lake) => onChange({ ...filter, lake })} />
      <Choices
        compact
        quiet
        label={t("leaderboard.period")}
        options={PERIODS.map((value) => ({ value, label: t(`leaderboard.periods.${value}`) }))}
        chosen={filter.period}
        onPress={(period) => onChange({ ...filter, period })}
      />
      <Choices
        compact
        quiet
        label={t("common.mode")}
        options={LEADERBOARD_MODES.map((value) => ({
          value,
          label: value === "all" ? t("leaderboard.allModes") : t(`common.modes.${value}`),
        }))}
        chosen={filter.mode}
        onPress={(mode) => onChange({ ...filter, mode })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
});
