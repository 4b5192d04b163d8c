import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useProfile } from "@/hooks/account/useAccount";
import { useLargeText } from "@/hooks/common/useDevice";
import { Avatar } from "../common/avatar";
import { Headline, Muted } from "../common/typography";

/** Who is signed in. */
export function ProfileHeading(): ReactElement | null {
  const { data: profile } = useProfile();
  const largeText = useLargeText();
  if (!profile?.displayName) return null;
  return (
    <View style={styles.row}>
      {!largeText && <Avatar name={profile.displayName} side={56} />}
      <View style={styles.words}>
        <Headline role="heading" aria-level={2}>
          {profile.displayName}
        </Headline>
        <Muted>{profile.email}</Muted>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.xs },
  words: { flex: 1 },
});
