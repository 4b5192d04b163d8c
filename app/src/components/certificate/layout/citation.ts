import type { LakeInks } from "@/constants/award-colors";
import type { Box } from "@/utils/plane";
import { type Caption, fitted, type Phrase, ruleAround, spacedCapitals, type WidthOf } from "./model";
import { fitName, namePhrase, settingsOf } from "./name-lines";
import type { Wording } from "./wording";

const HEIGHT = 304;
/** A companion's copy has a line for the owner where the deed would be, and all below it moves down. */
const TOGETHER_HEIGHT = 36;
/** From the top of the block. */
const AT = { certifies: 20, nameMiddle: 86, deed: 169, date: 208, figures: 226 };
/** Leaves room for stacked accents, and for Arabic's deep tails above them. */
const NAME_LEADING = 1.34;

interface Citation {
  /** Path data. */
  rules: string;
  captions: Caption[];
}

const datePhrase = ({ date }: Wording): Phrase => ({ text: date, face: "bold" });
const deedPhrases = ({ together, deed }: Wording): Phrase[] =>
  (together ? [together, deed] : [deed]).map((text) => ({ text, face: "italic" }));

export const citationHeight = ({ together }: Wording): number => HEIGHT + (together ? TOGETHER_HEIGHT : 0);

export const citationPhrases = (wording: Wording): Phrase[] => [
  ...deedPhrases(wording),
  datePhrase(wording),
  ...settingsOf(wording.name).flatMap(({ lines }) => lines.map(namePhrase)),
];

/** Who did what and when, and the figures of it. */
export function layOutCitation(wording: Wording, box: Box, inks: LakeInks, widthOf: WidthOf): Citation {
  const x = box.x + box.width / 2;
  const { lines, size } = fitName(wording.name, box.width, widthOf);
  const name = lines.map((line, index): Caption => {
    const fromMiddle = (index - (lines.length - 1) / 2) * NAME_LEADING + 0.28;
    return { ...namePhrase(line), size, x, y: box.y + AT.nameMiddle + fromMiddle * size, color: inks.deep };
  });

  const deed = deedPhrases(wording).map((phrase, line): Caption => {
    return {
      ...fitted(phrase, 26, box.width, widthOf),
      x,
      y: box.y + AT.deed + line * TOGETHER_HEIGHT,
      color: inks.deep,
    };
  });

  const shiftedY = box.y + box.height - HEIGHT;
  const top = shiftedY + AT.figures;
  const cell = box.width / wording.figures.length;
  const figures = wording.figures.flatMap(({ label, value, unit }, index): Caption[] => {
    const middle = box.x + (index + 0.5) * cell;
    return [
      { text: value, unit, face: "roman", size: 35, x: middle, y: top + 37, color: inks.deep },
      { ...spacedCapitals(label), size: 10.5, x: middle, y: top + 61, color: inks.accent },
    ];
  });
  const dividers = wording.figures.slice(1).map((_, index) => `M${box.x + (index + 1) * cell} ${top + 14}v48`);

  const date = { ...datePhrase(wording), size: 20, x, y: shiftedY + AT.date, color: inks.accent };
  return {
    rules: ruleAround(date, box, widthOf) + dividers.join(""),
    captions: [
      { text: wording.certifies, face: "italic", size: 19, x, y: box.y + AT.certifies, color: inks.accent },
      ...name,
      ...deed,
      date,
      ...figures,
    ],
  };
}
