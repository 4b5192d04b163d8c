import { MEDALS } from "@lake-trail/core/awards";
import type { LakeId } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";
import type { Earned } from "@/data/awards";
import { useMedalTitle } from "@/hooks/awards/useAwards";
import { Card } from "../common/card";
import { NewCouponRow } from "../coupons/coupon-rows";
import { MedalArt } from "../medals/medal-art";

const LARGEST_ART = 84;
/** What a card holds on the narrowest phone: a whole lap earns all five medals at once. */
const ROW_WIDTH = 260;

/** What finishing a session earned. */
export function NewAwards({ lakeId, earned }: { lakeId: LakeId; earned: Earned }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const titleOf = useMedalTitle();
  const medals = MEDALS[lakeId].filter((medal) => earned.medalIds.includes(medal.id));
  return (
    <>
      {medals.length > 0 && (
        <Card style={styles.centred}>
          <Text role="heading" aria-level={2} variant="titleMedium" style={{ color: colors.tertiary }}>
            {t("sessions.newMedals")}
          </Text>
          <View style={styles.medals}>
            {medals.map((medal) => (
              <MedalArt key={medal.id} medal={medal} size={Math.min(LARGEST_ART, ROW_WIDTH / medals.length)} />
            ))}
          </View>
          <Text variant="labelLarge" style={styles.titles}>
            {medals.map((medal) => titleOf(medal).replaceAll(" ", "\u00a0")).join(", ")}
          </Text>
        </Card>
      )}
      {earned.challengeIds.map((challengeId) => (
        <NewCouponRow key={challengeId} challengeId={challengeId} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
  medals: { flexDirection: "row" },
  titles: { textAlign: "center" },
});
