import type { Medal, MedalId } from "@lake-trail/core/awards";
import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";
import { GOLD, LAKE_INKS, PAPER } from "@/constants/award-colors";
import { Emblem } from "../art/emblem";
import { type EmblemName, EMBLEMS } from "../art/emblems";
import { disc, pointOnCircle, repeated, scalloped } from "../art/paths";

const EMBLEM_OF: Record<MedalId, EmblemName> = {
  "balaton-1": "swan",
  "balaton-2": "sail",
  "balaton-3": "grapes",
  "balaton-4": "abbey",
  "balaton-5": "anchor",
  "tisza-1": "mayfly",
  "tisza-2": "fish",
  "tisza-3": "heron",
  "tisza-4": "lookout",
  "tisza-5": "lily",
  "velence-1": "reed",
  "velence-2": "goose",
  "velence-3": "stones",
  "velence-4": "oars",
  "velence-5": "sun",
};

/** The rim grows richer with each tier. */
const RIMS = [
  disc(50, 50, 47),
  scalloped(50, 50, 48, 12, 4),
  scalloped(50, 50, 48.5, 16, 4),
  scalloped(50, 50, 49, 24, 3.5),
  scalloped(50, 50, 50, 32, 3.5),
];
const BEADS = repeated(48, (bead) => `M${pointOnCircle(50, 50, 41.6, bead / 48)}h.01`);

type MedalColors = Record<"rim" | "beads" | "enamel" | "emblem", string>;

function earnedColors({ lakeId, tier }: Medal): MedalColors {
  const { accent, deep } = LAKE_INKS[lakeId];
  const last = tier === RIMS.length;
  return { rim: GOLD.mid, beads: GOLD.dark, enamel: last ? deep : accent, emblem: last ? GOLD.light : PAPER };
}

/** A medal in a 100-unit square. Goes inside an `Svg`. */
export function MedalFace(props: { medal: Medal; colors?: MedalColors }): ReactElement {
  const { medal, colors = earnedColors(medal) } = props;
  const shape = EMBLEMS[EMBLEM_OF[medal.artKey]];
  return (
    <G>
      <Path d={RIMS[medal.tier - 1]} fill={colors.rim} />
      <Path d={BEADS} stroke={colors.beads} strokeWidth={1.8} strokeLinecap="round" />
      <Circle cx={50} cy={50} r={38.5} fill={colors.enamel} />
      <Emblem shape={shape} x={50} y={50} size={74} color={colors.emblem} ground={colors.enamel} />
    </G>
  );
}
