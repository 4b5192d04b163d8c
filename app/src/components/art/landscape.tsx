import type { LakeId } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import { type LandscapeColors, LANDSCAPES } from "./landscapes";

/** Goes inside an `Svg`, over a sky. */
export function Landscape({ lakeId, colors }: { lakeId: LakeId; colors: LandscapeColors }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {LANDSCAPES[lakeId].map(({ tone, d, lineWidth, transform }, index) => (
        <Path
          key={index}
          d={d}
          transform={transform}
          fill={lineWidth ? "none" : colors[tone]}
          stroke={lineWidth ? colors[tone] : undefined}
          strokeWidth={lineWidth}
        />
      ))}
    </G>
  );
}
