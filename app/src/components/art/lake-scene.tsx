import type { LakeId } from "@lake-trail/core/lakes";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useTrailTheme } from "@/constants/theme";
import { mix } from "@/utils/colors";
import { Landscape } from "./landscape";
import { LANDSCAPE } from "./landscapes";

/** A lake's landscape, by day or by night with the theme. It fills its parent's width. */
export const LakeScene = memo(function LakeScene(props: { lakeId: LakeId; height: number }): ReactElement {
  const { lakeId, height } = props;
  const { lakes, colors, dark } = useTrailTheme();
  const { ink, wash } = lakes[lakeId];
  const tint = (share: number): string => mix(wash, ink, share);
  const tones = dark
    ? { far: tint(0.16), near: tint(0.32), water: tint(0.1), glint: tint(0.3), front: tint(0.62), light: ink }
    : { far: tint(0.22), near: tint(0.62), water: tint(0.36), glint: tint(0.6), front: ink, light: colors.surface };
  const sun = dark ? mix(wash, colors.onSurface, 0.86) : mix(colors.surface, wash, 0.1);

  return (
    <View aria-hidden style={{ height, backgroundColor: wash }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${LANDSCAPE.width} ${LANDSCAPE.height}`}
        preserveAspectRatio="xMaxYMax slice"
      >
        <Landscape lakeId={lakeId} colors={{ ...tones, sun }} />
      </Svg>
    </View>
  );
});
