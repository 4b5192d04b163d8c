import type { LakeInks } from "@/constants/award-colors";
import { type Box, boxAround } from "@/utils/plane";
import { type Caption, spacedCapitals } from "./model";
import type { Wording } from "./wording";

export const FOOTER_HEIGHT = 118;
/** The mode's seal on the left, and the QR code on the right. */
const MARK_SIZE = 86;
const MEDAL_SIZE = 66;
const WIDEST_MEDAL_PITCH = 104;

export interface Footer {
  seal: Box;
  medals: Box[];
  proof: Box;
  captions: Caption[];
}

export function layOutFooter(wording: Wording, box: Box, inks: LakeInks): Footer {
  const y = box.y + MARK_SIZE / 2;
  const [sealX, proofX] = [box.x + MARK_SIZE / 2 + 10, box.x + box.width - MARK_SIZE / 2 - 10];
  const pitch = Math.min(WIDEST_MEDAL_PITCH, (proofX - sealX - MARK_SIZE - 40) / wording.medals.length);
  const medalX = (index: number): number => box.x + box.width / 2 + (index - (wording.medals.length - 1) / 2) * pitch;
  const upper = { y: box.y + MARK_SIZE + 17, color: inks.deep };
  const lower = { y: box.y + FOOTER_HEIGHT, color: inks.accent, face: "italic", size: 11.5 } as const;
  const { kind, title, hint } = wording.proof;
  const proofTitle =
    kind === "serial" ? ({ text: title, face: "plain", size: 9 } as const) : { ...spacedCapitals(title), size: 11 };

  return {
    seal: boxAround({ x: sealX, y }, MARK_SIZE),
    medals: wording.medals.map((_, index) => boxAround({ x: medalX(index), y: y + 6 }, MEDAL_SIZE)),
    proof: boxAround({ x: proofX, y }, MARK_SIZE),
    captions: [
      { ...upper, x: sealX, ...spacedCapitals(wording.mode), size: 11 },
      { ...lower, x: sealX, text: wording.appName },
      ...wording.medals.flatMap((medal, index): Caption[] => [
        { ...upper, x: medalX(index), text: medal.title, face: "roman", size: 12 },
        { ...lower, x: medalX(index), text: medal.threshold },
      ]),
      { ...upper, x: proofX, ...proofTitle },
      { ...lower, x: proofX, text: hint },
    ],
  };
}
