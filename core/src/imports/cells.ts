import { type Column, FileError, plainWord, POSITION_COLUMNS, quoted } from "../files";

const MAX_TEXT_LENGTH = 200;

/** What places and partners both have. */
export const LOCATION_COLUMNS = {
  name: { names: ["name", "név", "megnevezés", "partner", "place", "hely"], required: true },
  ...POSITION_COLUMNS,
  address: { names: ["address", "cím"] },
} satisfies Record<string, Column>;

export const PLACE_COLUMNS = {
  ...LOCATION_COLUMNS,
  category: { names: ["category", "kategória", "type", "típus"], required: true },
  position: { names: ["position", "pozíció"] },
  lake: { names: ["lake", "lake_id", "tó"] },
} satisfies Record<string, Column>;

/** One line of text, as it is shown in the app. */
export function tidied(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/\p{Bidi_Control}|\p{Cs}/gu, "")
    .trim();
}

export function readText(cell: string, what: string): string {
  const text = tidied(cell);
  if (text === "") throw new FileError(`the ${what} is missing.`);
  if (text.length > MAX_TEXT_LENGTH) throw new FileError(`the ${what} is longer than ${MAX_TEXT_LENGTH} characters.`);
  return text;
}

/** A value that is one of a few words. Case, accents and punctuation do not matter. */
interface Choices<Choice> {
  find(text: string): Choice | undefined;
  /** Refuses any other word. */
  read(cell: string): Choice;
}

export function choicesOf<Choice extends string>(
  what: string,
  otherWords: Record<Choice, readonly string[]>,
): Choices<Choice> {
  const choices = Object.keys(otherWords) as Choice[];
  const byWord = new Map(
    choices.flatMap((choice) => [choice, ...otherWords[choice]].map((word) => [plainWord(word), choice] as const)),
  );
  const find = (text: string): Choice | undefined => byWord.get(plainWord(text));
  const read = (cell: string): Choice => {
    const choice = find(cell);
    if (choice) return choice;
    throw new FileError(
      `the ${what} ${cell === "" ? "is missing" : `${quoted(cell)} is not known`}. Use one of: ${choices.join(", ")}.`,
    );
  };
  return { find, read };
}

export const CATEGORIES = choicesOf("category", {
  restaurant: ["restaurants", "étterem", "vendéglő"],
  beach: ["beaches", "strand"],
  sight: ["sights", "látnivaló", "nevezetesség"],
});
export const EXACTNESS = choicesOf("position", { exact: ["pontos"], approximate: ["közelítő"], town: ["település"] });

export const LAKE_WORDS = {
  balaton: ["Lake Balaton"],
  tisza: ["Lake Tisza", "Tisza-tó"],
  velence: ["Lake Velence", "Velencei-tó"],
};
