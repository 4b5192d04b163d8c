import { MEDALS } from "@lake-trail/core/awards";
import type { LakeId } from "@lake-trail/core/lakes";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import type { Earned } from "@/data/awards";
import { useFormats } from "@/hooks/common/useFormats";
import { useMedalTitle } from "@/hooks/medals/useMedalTitle";
import { LinkRow } from "../common/link-row";
import { Panel } from "../common/panel";
import { Muted, SectionTitle } from "../common/typography";
import { MedalArt } from "../medals/medal-art";

/** What finishing a session earned. */
export function NewAwards({ lakeId, earned }: { lakeId: LakeId; earned: Earned }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const titleOf = useMedalTitle();
  const medals = MEDALS[lakeId].filter((medal) => earned.medalIds.includes(medal.id)).reverse();
  return (
    <>
      {earned.challengeIds.length > 0 && <SectionTitle>{t("sessions.newCoupons")}</SectionTitle>}
      {earned.challengeIds.map((challengeId) => (
        <LinkRow
          key={challengeId}
          icon="ice-cream"
          title={t("coupons.coupon")}
          detail={t(`coupons.challenges.${challengeId}`)}
          onPress={() => navigate("Coupon", { challengeId })}
        />
      ))}
      {medals.length > 0 && (
        <>
          <SectionTitle>{t("sessions.newMedals")}</SectionTitle>
          <Panel>
            {medals.map((medal) => (
              <View key={medal.id} style={styles.medal}>
                <MedalArt medal={medal} size={64} />
                <View style={styles.words}>
                  <Text variant="titleMedium">{titleOf(medal)}</Text>
                  <Muted>{formats.statedKm(medal.thresholdKm)}</Muted>
                </View>
              </View>
            ))}
          </Panel>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  medal: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
});
