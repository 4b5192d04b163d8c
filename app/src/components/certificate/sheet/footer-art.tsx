import { MEDALS } from "@lake-trail/core/awards";
import type { Mode } from "@lake-trail/core/tracking";
import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";
import { encode } from "uqr";
import { GOLD, LAKE_INKS, PAPER } from "@/constants/award-colors";
import type { Box } from "@/utils/plane";
import { Emblem } from "../../art/emblem";
import type { EmblemShape } from "../../art/emblems";
import { disc, pointOnCircle, repeated } from "../../art/paths";
import { MedalFace } from "../../medals/medal-face";
import type { SheetLayout } from "../layout/sheet-layout";

const MODE_MARKS: Record<Mode, EmblemShape> = {
  walk: {
    solid: `${disc(52, 15, 7.5)}M44 27c-8-1-12 3-13 9l-1 11c3 3 7 3 10 3z`,
    line: "M50 30l-3 23 12 14 3 19M47 53l-4 17-10 15M50 31l8 13 11 3M70 38l5 49",
  },
  bike: {
    solid: disc(64, 21, 7),
    line: `${disc(23, 65, 15)}${disc(77, 65, 15)}M55 31L38 43l14 10-3 15M55 31l8 12h10`,
  },
  run: { solid: disc(64, 16, 7.5), line: "M57 30L46 53l16 11-6 21M46 53l-9 15-19 1M57 30l8 14 14-2M56 30l-16-1-9 11" },
};
const HOURGLASS: EmblemShape = {
  line: "M32 20h36M32 80h36M37 20c0 20 11 22 11 30S37 60 37 80M63 20c0 20-11 22-11 30s11 10 11 30",
  solid: "M43 33h14c-2 5-5 8-7 10-2-2-5-5-7-10zM41 77c1-5 5-8 9-11 4 3 8 6 9 11z",
};
const HAND_IN_HAND: EmblemShape = {
  solid: `${disc(36, 20, 7)}${disc(66, 37, 6)}`,
  line: "M36 32v25l-8 25M36 57l7 25M23 55l13-20 16 23 14-9 10 13M66 47v18l-6 17M66 65l6 17",
};
/** Chords that weave a ring, as on a banknote. */
const GUILLOCHE = repeated(60, (index) => {
  const from = pointOnCircle(50, 50, 49, index / 60);
  const to = pointOnCircle(50, 50, 49, index / 60 + 0.215);
  return `M${from}L${to}`;
});

const into = ({ x, y, width }: Box, side = 100): string => `translate(${x} ${y}) scale(${width / side})`;

function QrCode({ address, box, color }: { address: string; box: Box; color: string }): ReactElement {
  // The paper round it is its quiet zone.
  const { data, size } = encode(address, { ecc: "M", border: 0 });
  const modules = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")));
  return <Path d={modules.join("")} transform={into(box, size)} fill={color} />;
}

export function FooterArt({ layout }: { layout: SheetLayout }): ReactElement {
  const { footer, lakeId, mode, proof } = layout;
  const { deep, accent } = LAKE_INKS[lakeId];
  const centred = { x: 50, y: 50, ground: PAPER };
  return (
    <>
      <G transform={into(footer.seal)}>
        <Path d={`${GUILLOCHE}${disc(50, 50, 49)}`} fill="none" stroke={GOLD.dark} strokeWidth={0.45} />
        <Emblem {...centred} shape={MODE_MARKS[mode]} size={58} lineWidth={6} color={deep} />
      </G>
      {MEDALS[lakeId].map((medal, index) => (
        <G key={medal.id} transform={into(footer.medals[index])}>
          <MedalFace medal={medal} />
        </G>
      ))}
      {proof.kind === "serial" ? (
        <QrCode address={proof.verifyUrl} box={footer.proof} color={deep} />
      ) : (
        <G transform={into(footer.proof)} fill="none" stroke={GOLD.dark} strokeLinecap="round">
          <Circle cx={50} cy={50} r={49} strokeWidth={0.6} />
          <Circle cx={50} cy={50} r={43} strokeWidth={1.6} strokeDasharray="0.1 4.403" />
          <G stroke="none">
            <Emblem {...centred} shape={proof.kind === "pending" ? HOURGLASS : HAND_IN_HAND} size={70} color={accent} />
          </G>
        </G>
      )}
    </>
  );
}
