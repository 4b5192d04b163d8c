import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import type { GlyphName } from "@/constants/icons";
import { useTrailTheme } from "@/constants/theme";

interface Props {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** An icon that screen readers skip: the control or text beside it carries the meaning. */
export function Glyph({ name, size = 24, color }: Props): ReactElement {
  const { colors } = useTrailTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.onSurfaceVariant} />;
}
