import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/icons";
import { useTrailTheme } from "@/constants/theme";
import { IconButton } from "../common/icon";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A round button that floats over a map. */
export function MapButton(button: Props): ReactElement {
  const { colors } = useTrailTheme();
  const fill = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <IconButton {...button} style={[styles.button, fill]} />;
}

const styles = StyleSheet.create({
  button: { borderWidth: 1 },
});
