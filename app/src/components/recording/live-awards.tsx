import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useMedalTitle } from "@/hooks/awards/useAwards";
import { useLiveMedals, useLiveProgress } from "@/hooks/recording/useRecording";
import { Icon, IconButton } from "../common/icon";
import { Foldable } from "../common/notice-stack";
import { Muted } from "../common/typography";
import { MedalArt } from "../medals/medal-art";

const ART_SIZE = 48;
const COMPACT = { maxFontSizeMultiplier: COMPACT_TEXT_SCALE };

/** The newest thing that this session has reached. It stays until closed, since the phone is mostly in a pocket. */
export function LiveAwards(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const titleOf = useMedalTitle();
  const medal = useLiveMedals()?.at(-1);
  const progress = useLiveProgress();
  const [closed, setClosed] = useState<string>();
  const reached = progress?.completed ? "completion" : medal?.id;
  // A drive can take back what was closed, and then it is news again once it is earned.
  if (closed && closed !== reached) setClosed(undefined);
  if (!progress || !reached || reached === closed) return null;

  const title = medal && !progress.completed ? t("recording.newMedal", { title: titleOf(medal) }) : t("home.completed");
  const summary = { title, icon: "medal-outline", fill: colors.background, color: colors.tertiary } as const;
  return (
    // Once the tour is complete, no earlier warning matters as much.
    <Foldable key={reached} {...summary} urgency={progress.completed ? "warning" : "award"}>
      <View role="status" aria-live="polite" style={styles.row}>
        {medal ? <MedalArt medal={medal} size={ART_SIZE} /> : <Icon name="flag-checkered" color={colors.tertiary} />}
        <View style={styles.words}>
          {progress.completed && (
            <Text variant="titleMedium" {...COMPACT}>
              {t("home.completed")}
            </Text>
          )}
          {medal && (
            <Text variant="titleSmall" {...COMPACT} style={{ color: colors.tertiary }}>
              {t("recording.newMedal", { title: titleOf(medal) })}
            </Text>
          )}
          <Muted {...COMPACT}>{t(progress.completed ? "recording.completed" : "recording.medalKept")}</Muted>
        </View>
        <IconButton icon="close" label={t("common.close")} onPress={() => setClosed(reached)} />
      </View>
    </Foldable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.xs, paddingLeft: SPACE.sm, gap: SPACE.md },
  words: { flex: 1 },
});
