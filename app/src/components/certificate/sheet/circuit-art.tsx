import { Fragment, type ReactElement, useId } from "react";
import { Circle, ClipPath, Defs, G, Path } from "react-native-svg";
import { GOLD, type LakeInks, PAPER } from "@/constants/award-colors";
import { colorAlong, mix } from "@/utils/colors";
import { pointOnCircle, repeated } from "../../art/paths";
import type { Circuit } from "../layout/circuit";

const LINE_WIDTH = 8;
const CASING = 2;
/** How far inside the circuit each engraved water line runs, innermost first. */
const WATER_LINES = [112, 88, 68, 51, 37, 26, 17.5, 11];

const star = (x: number, y: number, radius: number): string =>
  `${repeated(10, (tip) => `${tip ? "L" : "M"}${pointOnCircle(x, y, tip % 2 ? radius * 0.42 : radius, tip / 10)}`)}z`;

export function CircuitArt({ circuit, inks }: { circuit: Circuit; inks: LakeInks }): ReactElement {
  const { outline, days, start, towns, badges, scaleBar } = circuit;
  const clip = useId();
  const water = colorAlong(inks.dusk, 0.07);
  const edged = { stroke: inks.deep, strokeWidth: CASING };

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <ClipPath id={clip}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <Path d={outline} fill={water} />
      {/* A wide stroke, covered by one a hair narrower, leaves a line that runs parallel to the shore. */}
      <G clipPath={`url(#${clip})`}>
        {WATER_LINES.map((inset, index) => (
          <Fragment key={inset}>
            <Path d={outline} stroke={mix(water, GOLD.light, 0.16 + index * 0.045)} strokeWidth={2 * inset + 1.8} />
            <Path d={outline} stroke={water} strokeWidth={2 * inset} />
          </Fragment>
        ))}
      </G>
      <Path d={outline} stroke={inks.deep} strokeWidth={LINE_WIDTH + 2 * CASING} />
      <Path d={outline} stroke={PAPER} strokeWidth={2} strokeDasharray="0.1 4.5" />
      {days.map(({ path, color }, day) => (
        <Fragment key={day}>
          <Path d={path} stroke={inks.deep} strokeWidth={LINE_WIDTH + 2 * CASING} />
          <Path d={path} stroke={color} strokeWidth={LINE_WIDTH} />
        </Fragment>
      ))}
      {towns.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={4.6} fill={PAPER} {...edged} />
      ))}
      {badges.map(({ x, y, radius, color }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius + CASING / 2} fill={color} {...edged} />
      ))}
      <Circle cx={start.x} cy={start.y} r={start.radius} fill={inks.deep} stroke={GOLD.light} strokeWidth={1.6} />
      <Path d={star(start.x, start.y, start.radius * 0.68)} fill={GOLD.light} />
      <Path
        d={`M${scaleBar.x} ${scaleBar.y - 5}v5h${scaleBar.length}v-5m${-scaleBar.length / 2} 2v3`}
        stroke={GOLD.light}
        strokeWidth={1}
      />
    </G>
  );
}
