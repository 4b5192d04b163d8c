import { plainWord, type Units } from "./values";

/** The ways in which a file may label one kind of value, as a CSV header or an XML element. */
export interface Label {
  /** The best first. Case, accents, spaces and punctuation do not matter. */
  names: readonly string[];
  /** Words before or after a name that leave its meaning as it is. Any other word, such as "vertical", does not. */
  qualifiers?: readonly string[];
  /** What may end the label. */
  units?: Units;
}

interface LabelMatch {
  /** The lowest is the best, where a file has several labels that fit. */
  rank: number;
  /** Turns its values into our own unit. Undefined if the label states none. */
  scale?: number;
}

const anyOf = (words: readonly string[]): string => words.map(plainWord).join("|");

/** Makes a test for a label, which gives null for one that means something else. */
export function labelMatcher({ names, qualifiers = [], units = {} }: Label): (text: string) => LabelMatch | null {
  const [plainNames, unitWords] = [names.map(plainWord), Object.keys(units)];
  const padding = `(?:${anyOf(qualifiers)}){0,3}?`;
  const pattern = new RegExp(`^${padding}(${anyOf(names)})${padding}(?:(?:in)?(${anyOf(unitWords)}))?$`);
  return (text) => {
    // A percentage is no unit of ours, and its sign would pass as punctuation.
    const match = text.includes("%") ? null : pattern.exec(plainWord(text));
    if (!match) return null;
    const [word, name, unit = ""] = match;
    const scale = unit ? units[unit] : undefined;
    // A bare name with our own unit, as `t_ms`, is beyond doubt. Otherwise the better name wins, then the shorter label.
    const tier = scale === 1 && word === name + unit ? 0 : 1;
    return { rank: (tier * names.length + plainNames.indexOf(name)) * 100 + word.length, scale };
  };
}

const unit = (scale: number, ...words: string[]): Units => Object.fromEntries(words.map((word) => [word, scale]));

const SOURCES = ["gps", "gnss", "location", "position", "fix", "coords"];
const DEGREES = [...SOURCES, "földrajzi", "wgs84", "decimal", "deg", "degree", "degrees", "dd", "fok"];

export const LATITUDE = { names: ["lat", "latitude", "szélesség"], qualifiers: DEGREES };
export const LONGITUDE = { names: ["lon", "lng", "long", "longitude", "hosszúság"], qualifiers: DEGREES };

export const TIME = {
  names: ["timestamp", "timestamps", "date_time", "time", "ts", "t", "időpont", "idő"],
  qualifiers: [...SOURCES, "utc", "gmt", "iso", "iso8601", "unix", "epoch", "since1970"],
  units: { ...unit(1, "ms", "millis", "milliseconds"), ...unit(1000, "s", "sec", "seconds", "mp") },
};

export const ACCURACY = {
  names: ["accuracy", "h_acc", "horizontal_error", "position_error", "pontosság", "acc"],
  qualifiers: [...SOURCES, "horizontal", "horiz", "hor", "horz", "h", "estimated", "radius", "vízszintes"],
  units: {
    ...unit(1, "m", "meter", "meters", "metre", "metres"),
    ...unit(0.01, "cm", "centimeters", "centimetres"),
    ...unit(0.001, "mm", "millimeters", "millimetres"),
    ...unit(1000, "km"),
    ...unit(0.3048, "ft", "foot", "feet"),
    ...unit(0.9144, "yd", "yards"),
  },
};

export const SPEED = {
  names: ["speed", "velocity", "sebesség"],
  qualifiers: [...SOURCES, "ground", "horizontal"],
  units: {
    ...unit(1, "mps", "ms", "meterspersecond", "metrespersecond"),
    ...unit(1 / 3.6, "kmh", "kph", "kmph"),
    ...unit(0.44704, "mph"),
    ...unit(1852 / 3600, "kn", "kt", "kts", "knots"),
  },
};
