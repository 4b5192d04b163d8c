import { type Drive, type Hole, HOLE_CAUSES } from "@lake-trail/core/tracking";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats, useLargeText } from "@/hooks/common/useDevice";
import type { Formats } from "@/i18n/formats";
import type { HolesAndDrives } from "@/services/holes-and-drives";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Muted, SectionTitle } from "../common/typography";

interface Row {
  icon: IconName;
  title: string;
  detail: string;
  counts?: boolean;
}

interface Props {
  holesAndDrives: HolesAndDrives;
  /** The session's. A time on a later day shows its date. */
  startedAtMs: number;
}

function rowsOf({ holesAndDrives, startedAtMs }: Props, t: TFunction, formats: Formats): Row[] {
  const { holeGroups, overLimitM, drives } = holesAndDrives;
  const lengthOf = (parts: (Hole | Drive)[]): { distance: string } => ({
    distance: formats.roughDistance(parts.reduce((sum, part) => sum + part.distanceM, 0)),
  });
  /** As "No signal, 10:02–10:17." or "No signal or weak signal, 3 times." */
  const occasions = (words: string, parts: (Hole | Drive)[]): string => {
    const cause = words[0].toUpperCase() + words.slice(1);
    const [{ fromMs, toMs }] = parts;
    return parts.length > 1
      ? t("sessions.counted.often", { cause, total: parts.length })
      : t("sessions.counted.once", {
          cause,
          from: formats.moment(fromMs, startedAtMs),
          to: formats.moment(toMs, fromMs),
        });
  };

  const rows = holeGroups.map(({ outcome, holes }): Row => {
    const causes = HOLE_CAUSES.filter((cause) => holes.some((hole) => hole.cause === cause));
    const when = occasions(
      causes.map((cause) => t(`sessions.counted.causes.${cause}`)).join(t("sessions.counted.or")),
      holes,
    );
    if (outcome === "bridged") {
      const detail = `${when} ${t("sessions.counted.bridgedWhy")}`;
      return {
        icon: "check-circle-outline",
        title: t("sessions.counted.bridged", lengthOf(holes)),
        detail,
        counts: true,
      };
    }
    const minutes = Math.round(holes.reduce((sum, hole) => sum + hole.toMs - hole.fromMs, 0) / 60_000);
    const title =
      outcome === "openEnded"
        ? t("sessions.counted.unrecorded", { minutes })
        : t("sessions.counted.lost", lengthOf(holes));
    return { icon: "map-marker-off-outline", title, detail: `${when} ${t(`recording.notice.whyLost.${outcome}`)}` };
  });
  if (overLimitM > 0) {
    const title = t("sessions.counted.overLimit", { distance: formats.roughDistance(overLimitM) });
    rows.push({ icon: "map-marker-path", title, detail: t("sessions.counted.overLimitWhy") });
  }
  if (drives.length > 0) {
    const detail = `${occasions(t("sessions.counted.inVehicle"), drives)} ${t("sessions.counted.driveWhy")}`;
    rows.push({ icon: "car", title: t("sessions.counted.drive", lengthOf(drives)), detail });
  }
  return rows;
}

/** What was bridged, lost or left out of a session, and why. Nothing for a session without any of that. */
export function WhatCounted(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  const rows = rowsOf(props, t, useFormats());
  if (rows.length === 0) return null;
  return (
    <Card>
      <SectionTitle>{t("sessions.counted.title")}</SectionTitle>
      {rows.map(({ icon, title, detail, counts }) => (
        <View key={detail} style={styles.row}>
          {!largeText && <Icon name={icon} size={20} color={counts ? colors.primary : colors.tertiary} />}
          <View style={styles.words}>
            <Text variant="titleSmall">{title}</Text>
            <Muted>{detail}</Muted>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  words: { flex: 1 },
});
