import type { LakeInks } from "@/constants/award-colors";
import type { Box } from "@/utils/plane";
import { type Caption, fitted, type Phrase, type WidthOf } from "./model";
import type { LapWording } from "./wording";

const SIZE = 18;
const LINE_HEIGHT = 26;

export const lapPhrases = ({ times, towns }: LapWording): Phrase[] => [
  { text: times, face: "italic" },
  ...towns.map((text): Phrase => ({ text, face: "roman" })),
];

export const lapHeight = (lap: LapWording): number => lapPhrases(lap).length * LINE_HEIGHT;

/** What a one-day lap has in place of the table of days. */
export function layOutLap(lap: LapWording, box: Box, inks: LakeInks, widthOf: WidthOf): Caption[] {
  return lapPhrases(lap).map((phrase, line) => ({
    ...fitted(phrase, SIZE, box.width, widthOf),
    x: box.x + box.width / 2,
    y: box.y + (line + 0.6) * LINE_HEIGHT,
    color: line === 0 ? inks.accent : inks.deep,
  }));
}
