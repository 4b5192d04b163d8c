import type { Medal } from "@lake-trail/core/awards";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useTrailTheme } from "@/constants/theme";
import { MedalFace } from "./medal-face";

interface Props {
  medal: Medal;
  size: number;
  locked?: boolean;
}

/** Screen readers skip it: put the medal's title beside it. */
export const MedalArt = memo(function MedalArt({ medal, size, locked }: Props): ReactElement {
  const { outline, outlineVariant, surfaceVariant, surface } = useTrailTheme().colors;
  const unstruck = { rim: outlineVariant, beads: surface, enamel: surfaceVariant, emblem: outline };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <MedalFace medal={medal} colors={locked ? unstruck : undefined} />
      </Svg>
    </View>
  );
});
