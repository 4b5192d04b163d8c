import type { Lake } from "@lake-trail/core/lakes";
import { type Mode, MODES } from "@lake-trail/core/tracking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { MODE_ICONS } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useRecordsKnown } from "@/hooks/account/useAccount";
import { useFormats } from "@/hooks/common/useDevice";
import { LakeScene } from "../art/lake-scene";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Headline, Muted } from "../common/typography";
import { ProgressTrack } from "../tours/progress-track";

interface Props {
  lake: Lake;
  percentOf: (mode: Mode) => number;
  onPress: () => void;
}

export function LakeCard({ lake, percentOf, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { ink } = useTrailTheme().lakes[lake.id];
  const name = t(`common.lakes.${lake.id}`);
  const length = useFormats().statedKm(lake.routeLengthKm);
  const known = useRecordsKnown();
  const done = (mode: Mode): string =>
    known || percentOf(mode) > 0 ? t("home.percent", { percent: percentOf(mode) }) : "–";
  const spoken = [name, length, ...MODES.map((mode) => `${t(`common.modes.${mode}`)} ${done(mode)}`)].join(", ");

  return (
    <Card onPress={onPress} label={spoken} style={styles.card}>
      <LakeScene lakeId={lake.id} height={88} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Headline>{name}</Headline>
          <Text variant="titleMedium" style={{ color: ink }}>
            {length}
          </Text>
        </View>
        <View style={styles.modes}>
          {MODES.map((mode) => (
            <View key={mode} style={styles.mode}>
              <View style={styles.modeFigure}>
                <Icon name={MODE_ICONS[mode]} size={24} />
                <View>
                  <Muted variant="bodySmall">{t(`common.modes.${mode}`)}</Muted>
                  <Text variant="labelLarge">{done(mode)}</Text>
                </View>
              </View>
              <ProgressTrack percent={percentOf(mode)} color={ink} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { padding: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.sm },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  modes: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md },
  mode: { flexGrow: 1, gap: SPACE.xs },
  modeFigure: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
