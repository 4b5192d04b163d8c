import type { Lake } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { Tour } from "@/data/schema";
import { useLargeText } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { CircuitBadge } from "../tours/circuit-badge";
import { TourProgress } from "../tours/tour-progress";

interface Props {
  lake: Lake;
  tour: Tour;
  onPress: () => void;
}

export function ActiveTourCard({ lake, tour, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const nameOf = useTourName();
  const largeText = useLargeText();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        {!largeText && <CircuitBadge lake={lake} covered={tour.covered} />}
        <View style={styles.words}>
          <Text variant="labelLarge" style={{ color: colors.tertiary }}>
            {t("home.activeTour")}
          </Text>
          <Text variant="titleMedium">{nameOf(tour)}</Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      <TourProgress lake={lake} progress={tour} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm, gap: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
});
