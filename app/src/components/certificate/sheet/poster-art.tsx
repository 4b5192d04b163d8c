import type { LakeId } from "@lake-trail/core/lakes";
import { type ReactElement, useId } from "react";
import { ClipPath, Defs, G, Rect } from "react-native-svg";
import { LAKE_INKS, PAPER } from "@/constants/award-colors";
import { colorAlong, mix } from "@/utils/colors";
import type { Box } from "@/utils/plane";
import { Landscape } from "../../art/landscape";
import { LANDSCAPE } from "../../art/landscapes";

/** Flat bands, as on a screen print. They narrow towards the horizon, which keeps the glow below the map. */
const SKY_BANDS = 18;
const SKY_NARROWING = 2.3;
/** Each band reaches under the next, or the paper would show in the seam when the picture is small. */
const SKY_OVERLAP = 8;
/** The lowest bands are thin or behind hills, so the glow is full before them. */
const GLOW = { fullAtBand: 13.5, easing: 1.75 };

/** The colour of what stands nearest, and so of any ground below the poster. */
export const nearShoreOf = (lakeId: LakeId): string => mix(LAKE_INKS[lakeId].deep, "#000000", 0.25);

/** The lake at dusk. */
export function PosterArt({ lakeId, box }: { lakeId: LakeId; box: Box }): ReactElement {
  const clip = useId();
  const { dusk } = LAKE_INKS[lakeId];
  const scale = box.width / LANDSCAPE.width;
  const landscapeY = box.y + box.height - LANDSCAPE.height * scale;
  const horizon = landscapeY + LANDSCAPE.horizon * scale;
  const topOf = (band: number): number => horizon - (horizon - box.y) * (1 - band / SKY_BANDS) ** SKY_NARROWING;
  const colors = {
    sun: mix(colorAlong(dusk, 1), PAPER, 0.62),
    far: colorAlong(dusk, 0.4),
    near: colorAlong(dusk, 0.12),
    water: colorAlong(dusk, 0.27),
    glint: colorAlong(dusk, 0.52),
    front: nearShoreOf(lakeId),
    light: PAPER,
  };

  return (
    <>
      <Defs>
        <ClipPath id={clip}>
          <Rect {...box} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clip})`}>
        {Array.from({ length: SKY_BANDS }, (_, band) => {
          const fill = colorAlong(dusk, Math.min(1, (band / GLOW.fullAtBand) ** GLOW.easing));
          const height = topOf(band + 1) - topOf(band) + SKY_OVERLAP;
          return <Rect key={band} x={box.x} y={topOf(band)} width={box.width} height={height} fill={fill} />;
        })}
        <G transform={`translate(${box.x} ${landscapeY}) scale(${scale})`}>
          <Landscape lakeId={lakeId} colors={colors} />
        </G>
      </G>
    </>
  );
}
