import type { Lake } from "@lake-trail/core/lakes";
import type { Spot } from "@lake-trail/core/progress";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { Tour } from "@/data/schema";
import { useLargeText } from "@/hooks/common/useDevice";
import { usePosition } from "@/hooks/recording/useLocationAccess";
import { usePickUp } from "@/hooks/tours/usePickUp";
import { useTourName } from "@/hooks/tours/useTours";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { CircuitBadge } from "../tours/circuit-badge";
import { PickUpRow } from "../tours/pick-up";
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
  const pickUp = usePickUp(lake, tour);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        {!largeText && <CircuitBadge lake={lake} covered={tour.covered} pickUp={pickUp} />}
        <View style={styles.words}>
          <Text variant="labelLarge" style={{ color: colors.tertiary }}>
            {t("home.activeTour")}
          </Text>
          <Text variant="titleMedium">{nameOf(tour)}</Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      <TourProgress lake={lake} progress={tour} />
      {pickUp && <PickUpFromHere spot={pickUp} />}
    </Card>
  );
}

/** Apart from the card, so that a new position redraws this row alone. */
function PickUpFromHere({ spot }: { spot: Spot }): ReactElement {
  return <PickUpRow spot={spot} position={usePosition(useIsFocused())} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm, gap: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
});
