import { FileError, MAX_DEPTH, MAX_ITEM_LENGTH, refuseOver } from "../files";

// Parsed JSON takes up to 30 times the memory of its text, so the text is measured first. 50 MB of real coordinates are
// 2.6 million lists, and 50 MB of real places half a million features.
const MAX_LISTS = 3_000_000;
const MAX_VALUES = 8_000_000;
const MAX_FEATURES = 1_000_000;
/** Objects and their keys cost the most, so a collection's features are parsed one at a time, each within this. */
const MAX_KEYS = 200_000;

interface JsonParts {
  /** The text with its `features` list emptied. */
  outline: string;
  /** The text of each entry of that list. */
  features: string[];
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError(`the JSON is damaged or cut short: ${(error as Error).message.replace(/[\s\p{C}]+/gu, " ")}`);
  }
}

function endOfString(text: string, start: number): number {
  let at = start + 1;
  while (at < text.length && text[at] !== '"') at += text[at] === "\\" ? 2 : 1;
  refuseOver(MAX_ITEM_LENGTH, at - start, "characters in one text");
  return at;
}

/** Cuts a JSON text into parts that are safe to parse, or refuses it. Their syntax is left to `parseJson`. */
export function splitJson(text: string): JsonParts {
  const features: string[] = [];
  let outline = text;
  let [depth, lists, values, outlineKeys, featureKeys] = [0, 0, 0, 0, 0];
  let lastString = 0;
  /** Where the `features` list and its present entry begin; -1 outside it. */
  let [listStart, entryStart] = [-1, -1];

  for (let at = 0; at < text.length; at++) {
    const mark = text[at];
    if (depth === 2 && entryStart >= 0 && (mark === "," || mark === "]")) {
      const entry = text.slice(entryStart, at);
      if (mark === "," || features.length > 0 || entry.trim() !== "") features.push(entry);
      refuseOver(MAX_FEATURES, features.length, "features");
      featureKeys = 0;
      entryStart = mark === "," ? at + 1 : -1;
      if (mark === "]") outline = text.slice(0, listStart) + text.slice(at);
    }
    if (mark === '"') at = endOfString(text, (lastString = at));
    else if (mark === ",") refuseOver(MAX_VALUES, ++values, "values");
    else if (mark === "]" || mark === "}") depth--;
    else if (mark === "[") {
      refuseOver(MAX_LISTS, ++lists, "lists or coordinates");
      if (depth === 1 && listStart < 0 && text.startsWith('"features"', lastString)) listStart = entryStart = at + 1;
    } else if (mark === "{" || mark === ":") {
      refuseOver(MAX_KEYS, entryStart < 0 ? ++outlineKeys : ++featureKeys, "objects and keys in one feature");
    }
    if (mark === "[" || mark === "{") refuseOver(MAX_DEPTH, ++depth, "levels of nesting");
  }
  if (depth > 0 || entryStart >= 0) throw new FileError("the JSON is damaged or cut short: a bracket is not closed.");
  return { outline, features };
}
