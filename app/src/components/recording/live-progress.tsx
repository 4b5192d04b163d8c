import type { Lake } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLiveProgress } from "@/hooks/recording/useRecording";
import { IconButton } from "../common/icon";
import { TourProgress } from "../tours/tour-progress";

export function LiveProgress({ lake, onShowMissing }: { lake: Lake; onShowMissing: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const progress = useLiveProgress();
  if (!progress) return null;
  return (
    <View style={styles.row}>
      <TourProgress brief lake={lake} progress={progress} maxFontSizeMultiplier={COMPACT_TEXT_SCALE} />
      <IconButton
        icon="map-marker-path"
        color={colors.primary}
        label={t("home.missing.title")}
        onPress={onShowMissing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingBottom: SPACE.xs,
    gap: SPACE.xs,
  },
});
