import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import type { StoredCertificate } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import { LakeScene } from "../art/lake-scene";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Tag } from "../common/tag";
import { Muted } from "../common/typography";

export function CertificateRow(props: { certificate: StoredCertificate; onPress: () => void }): ReactElement {
  const { facts, serial } = props.certificate;
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useTourName();
  return (
    <Card onPress={props.onPress} style={styles.card}>
      <LakeScene lakeId={facts.lakeId} height={88} />
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="titleMedium">{nameOf(facts)}</Text>
          <Muted>{formats.date(facts.completedAtMs)}</Muted>
          <Tag label={serial ?? t("certificate.pending")} tone={serial ? "good" : "waiting"} />
        </View>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { flexDirection: "row", alignItems: "center", padding: SPACE.lg },
  words: { flex: 1, gap: SPACE.xs },
});
