import type { Phrase, WidthOf } from "./model";

/** The largest type for a name on one, two and three lines: what the name's band has the height for. */
const LARGEST_SIZES = [76, 39, 26];
/** A break inside a word is taken only when it makes the type this much larger. */
const MID_WORD_HANDICAP = 1.6;
/** Likewise for each further line. */
const LINE_HANDICAP = 1.08;

/** A character with the accents, joiners and skin tones that belong to it, or a flag. Hermes has no `Intl.Segmenter`. */
const CLUSTER = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200d.?)*/gu;
/** Chinese and Japanese may break between any two characters. */
const ENDS_A_WORD = /[\s\-–·\u3000-\u30ff\u4e00-\u9fff]/;

interface Setting {
  lines: string[];
  breaksWords: boolean;
}

export const namePhrase = (text: string): Phrase => ({ text, face: "bold" });

/** Breaks at the places nearest to equal shares. Null if they do not give that many lines. */
function broken(clusters: string[], places: number[], lineCount: number): string[] | null {
  if (places.length < lineCount - 1) return null;
  const breaks = Array.from({ length: lineCount - 1 }, (_, index) => {
    const ideal = (clusters.length * (index + 1)) / lineCount;
    return places.reduce((best, place) => (Math.abs(place - ideal) < Math.abs(best - ideal) ? place : best));
  });
  const lines = [0, ...breaks].map((from, index) => clusters.slice(from, breaks[index]).join("").trim());
  return lines.every(Boolean) ? lines : null;
}

/** The ways to set a name that are worth measuring. */
export function settingsOf(name: string): Setting[] {
  const clusters = name.replace(/\s+/g, " ").match(CLUSTER) ?? [];
  const anywhere = clusters.map((_, index) => index).slice(1);
  const betweenWords = anywhere.filter((place) => ENDS_A_WORD.test(clusters[place - 1]));
  return LARGEST_SIZES.flatMap((_, index) =>
    [betweenWords, anywhere].flatMap((places) => {
      const lines = broken(clusters, places, index + 1);
      return lines ? [{ lines, breaksWords: places === anywhere }] : [];
    }),
  );
}

/** The setting that reads best within `width`. The type shrinks as far as it must, so nothing is ever cut. */
export function fitName(name: string, width: number, widthOf: WidthOf): { lines: string[]; size: number } {
  const fitted = settingsOf(name).map(({ lines, breaksWords }) => {
    const widest = Math.max(...lines.map((line) => widthOf(namePhrase(line))));
    const size = Math.min(LARGEST_SIZES[lines.length - 1], width / widest);
    return { lines, size, merit: size / LINE_HANDICAP ** lines.length / (breaksWords ? MID_WORD_HANDICAP : 1) };
  });
  return fitted.sort((a, b) => b.merit - a.merit)[0] ?? { lines: [], size: 0 };
}
