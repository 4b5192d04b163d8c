import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { MODE_ICONS } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import type { SessionOnLake } from "@/data/sessions";
import { useFormats } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import { LinkRow } from "../common/link-row";
import { SyncState } from "./sync-state";

export const SessionRow = memo(function SessionRow({ session }: { session: SessionOnLake }): ReactElement {
  const { navigate } = useNavigation();
  const formats = useFormats();
  const nameOf = useTourName();
  return (
    <LinkRow
      icon={MODE_ICONS[session.mode]}
      title={nameOf(session)}
      detail={formats.dateTime(session.startedAtMs)}
      onPress={() => navigate("Summary", { sessionKey: session.key })}
    >
      <Text variant="titleMedium" style={styles.figures}>
        {formats.km(session.distanceM / 1000)} · {formats.duration(session.movingSeconds)}
      </Text>
      <SyncState session={session} />
    </LinkRow>
  );
});

const styles = StyleSheet.create({
  figures: { marginBottom: SPACE.xs, fontVariant: ["tabular-nums"] },
});
