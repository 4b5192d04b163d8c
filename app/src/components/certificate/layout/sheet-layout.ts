import type { CertificateFacts } from "@lake-trail/core/awards";
import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { GOLD, LAKE_INKS, PAPER } from "@/constants/award-colors";
import { SHEET_PIXELS, type SheetFormat } from "@/constants/certificate";
import type { Size } from "@/utils/camera";
import { mix } from "@/utils/colors";
import type { Box } from "@/utils/plane";
import { LANDSCAPE } from "../../art/landscapes";
import { type Circuit, circuitPhrases, layOutCircuit } from "./circuit";
import { citationHeight, citationPhrases, layOutCitation } from "./citation";
import { dayColors, type DayTable, dayTableHeight, dayTablePhrases, layOutDayTable } from "./day-table";
import { type Footer, FOOTER_HEIGHT, layOutFooter } from "./footer";
import { lapHeight, lapPhrases, layOutLap } from "./lap-lines";
import { type Caption, fitted, type Phrase, ruleAround, spacedCapitals, type WidthOf } from "./model";
import type { Proof, Wording } from "./wording";

/**
 * The print has a paper border, for a frame's mount. The story is narrower, which makes all its type larger, and
 * keeps its top and foot clear of the controls that apps lay over it.
 */
const PAGES = {
  print: { width: 1000, border: 36, margin: 78, mapMargin: 58, top: 42, foot: 72, titleSize: 68, hasDayTable: true },
  story: { width: 800, border: 0, margin: 48, mapMargin: 36, top: 104, foot: 104, titleSize: 72, hasDayTable: false },
};
/** A double rule round the print, by its distance from the edge. */
const KEYLINES = [22, 25.5];
const BLOCK_GAP = 26;
const NOTE_HEIGHT = 20;
const ISSUER_SIZE = 15;
/** The share of the landscape's height that the map leaves to it; the rest is mostly sky. */
const SKYLINE_SHARE = 0.74;

export interface SheetLayout extends Size {
  lakeId: LakeId;
  mode: Mode;
  proof: Proof;
  poster: Box;
  circuit: Circuit;
  dayTable: DayTable | null;
  footer: Footer;
  /** Path data for the hairlines. */
  rules: string;
  captions: Caption[];
}

const titlePhrase = ({ lake }: Wording): Phrase => ({ text: lake, face: "bold" });
const issuerPhrases = ({ issuedBy }: Wording): Phrase[] => (issuedBy ? [{ text: issuedBy, face: "italic" }] : []);

/** All that `layOutSheet` asks the width of. */
export function phrasesOf(lakeId: LakeId, wording: Wording): Phrase[] {
  return [
    titlePhrase(wording),
    ...circuitPhrases(lakeId, wording),
    ...citationPhrases(wording),
    ...(wording.lap ? lapPhrases(wording.lap) : dayTablePhrases(wording.days)),
    ...issuerPhrases(wording),
  ];
}

/** Stacks the blocks from the foot up. The poster takes what is left, so it grows when there are few days to list. */
export function layOutSheet(
  facts: CertificateFacts,
  wording: Wording,
  format: SheetFormat,
  widthOf: WidthOf,
): SheetLayout {
  const { width, border, margin, mapMargin, top, foot, titleSize } = PAGES[format];
  const { lap, proof } = wording;
  const hasDayTable = PAGES[format].hasDayTable && !lap;
  const noteText = hasDayTable ? wording.note : null;
  const height = (width * SHEET_PIXELS[format].height) / SHEET_PIXELS[format].width;
  const inks = LAKE_INKS[facts.lakeId];
  const colors = dayColors(wording.days.length);
  const blockAbove = (y: number, blockHeight: number): Box => ({
    x: margin,
    y: y - blockHeight,
    width: width - 2 * margin,
    height: blockHeight,
  });

  const footerBox = blockAbove(height - foot, FOOTER_HEIGHT);
  const ruleY = footerBox.y - BLOCK_GAP * 0.7;
  const noteBox = blockAbove(ruleY - BLOCK_GAP, noteText ? NOTE_HEIGHT : 0);
  const tableHeight = hasDayTable ? dayTableHeight(wording.days.length) : 0;
  const daysBox = blockAbove(noteBox.y, lap ? lapHeight(lap) : tableHeight);
  const citationBox = blockAbove(daysBox.y - (daysBox.height ? 12 : 0), citationHeight(wording));
  const poster = { x: border, y: border, width: width - 2 * border, height: citationBox.y - BLOCK_GAP - border };

  const titleWidth = titleSize * widthOf(titlePhrase(wording));
  const title = { x: margin, y: border + top, width: titleWidth, height: titleSize + 50 };
  const skyline = poster.y + poster.height - (SKYLINE_SHARE * poster.width * LANDSCAPE.height) / LANDSCAPE.width;
  const frameTop = title.y - 14;
  const frame = { x: mapMargin, y: frameTop, width: width - 2 * mapMargin, height: skyline - frameTop };

  const numbered = hasDayTable && wording.days.length > 1;
  const circuit = layOutCircuit(facts, wording, { frame, title, colors, numbered }, widthOf);
  const citation = layOutCitation(wording, citationBox, inks, widthOf);
  const dayTable = hasDayTable ? layOutDayTable(wording.days, colors, daysBox, inks, widthOf) : null;
  const footer = layOutFooter(wording, footerBox, inks);
  const [issuer] = issuerPhrases(wording).map((phrase): Caption => {
    const set = fitted(phrase, ISSUER_SIZE, footerBox.width * 0.85, widthOf);
    return { ...set, x: width / 2, y: ruleY + set.size / 4, color: inks.accent };
  });
  const footRule = issuer ? ruleAround(issuer, footerBox, widthOf) : `M${margin} ${ruleY}H${width - margin}`;
  const inTitle = { x: title.x, align: "left" } as const;
  const keyline = (inset: number): string => `M${inset} ${inset}H${width - inset}V${height - inset}H${inset}z`;
  const faint = mix(inks.deep, PAPER, 0.3);
  const note = { face: "italic", size: 12.5, x: width / 2, y: noteBox.y + NOTE_HEIGHT, color: faint } as const;

  return {
    ...{ width, height, poster, circuit, dayTable, footer, proof, lakeId: facts.lakeId, mode: facts.mode },
    rules: `${citation.rules}${footRule}${border ? KEYLINES.map(keyline).join("") : ""}`,
    captions: [
      { ...inTitle, ...spacedCapitals(wording.heading), size: 15, y: title.y + 12, color: GOLD.light },
      { ...inTitle, ...titlePhrase(wording), size: titleSize, y: title.y + 14 + titleSize * 0.92, color: PAPER },
      ...circuit.captions,
      ...citation.captions,
      ...(dayTable?.captions ?? []),
      ...(lap ? layOutLap(lap, daysBox, inks, widthOf) : []),
      ...(noteText ? [{ ...note, text: noteText }] : []),
      ...(issuer ? [issuer] : []),
      ...footer.captions,
      { text: wording.credit, face: "roman", size: 9, x: width / 2, y: height - foot + 29, color: faint },
    ],
  };
}
