import type { LakeId } from "@lake-trail/core/lakes";
import { EMBLEMS } from "./emblems";
import { disc, repeated } from "./paths";

export const LANDSCAPE = { width: 1000, height: 240, horizon: 160 } as const;

export type LandscapeColors = Record<"sun" | "far" | "near" | "water" | "glint" | "front" | "light", string>;

/** A flat shape, or with `lineWidth` a line. They are painted from the back to the front. */
interface Layer {
  tone: keyof LandscapeColors;
  d: string;
  lineWidth?: number;
  transform?: string;
}

/** Between 0 and 1, irregular and the same at every call. */
const scatter = (index: number): number => Math.abs(Math.sin(index * 12.9898) * 437.585) % 1;

const placed = (x: number, y: number, scale: number): string => `translate(${x} ${y}) scale(${scale})`;

function waterUnder(sunX: number): Layer[] {
  const dash = (x: number, y: number, length: number): string => `M${(x - length / 2).toFixed(1)} ${y}h${length}`;
  const ripple = (index: number): string =>
    dash(scatter(index + 1) * 1000, 168 + (index % 9) * 8, 14 + (index % 9) * 5 + (index % 4) * 8);
  const reflection = (row: number): string =>
    dash(sunX + (scatter(row + 3) - 0.5) * 22, 166 + row * 8, 84 - row * 9 - (row % 2) * 18);
  return [
    { tone: "water", d: "M0 160h1000v80H0z" },
    { tone: "glint", d: repeated(34, ripple), lineWidth: 1.2 },
    { tone: "sun", d: repeated(8, reflection), lineWidth: 2.6 },
  ];
}

/** A clump that stands on the picture's lower edge, tallest at `x` and thinning out over `spread`. */
function reeds(x: number, spread: number, height: number, count: number): Layer[] {
  const stalks = Array.from({ length: count }, (_, index) => ({
    foot: x + (spread * index) / count,
    tall: height * (1 - (0.62 * index) / count) * (0.68 + 0.32 * scatter(index + x)),
    lean: (scatter(index * 3 + x) - 0.42) * 0.34,
  }));
  const blades = stalks.map(({ foot, tall, lean }, index) => {
    const bend = (index % 2 ? 0.26 : -0.2) * tall + lean * 40;
    return `M${foot} 240q0 ${-tall * 0.55} ${bend} ${-tall * 0.82}Q${foot + 4} ${240 - tall * 0.48} ${foot + 5} 240z`;
  });
  const along = (from: number, to: number): string =>
    stalks
      .filter((_, index) => index % 2 === 0)
      .map(({ foot, tall, lean }) => {
        const at = (share: number): string => `${foot + lean * tall * share} ${240 - tall * share}`;
        return `M${at(from)}L${at(to)}`;
      })
      .join("");
  return [
    { tone: "front", d: blades.join("") },
    { tone: "front", d: along(0, 1), lineWidth: 1.6 },
    { tone: "front", d: along(0.76, 0.9), lineWidth: 6.5 },
  ];
}

function treeLine(from: number, to: number, height: number): string {
  const count = Math.round((to - from) / (height * 0.36));
  return repeated(count, (index) => {
    const swell = 0.4 + 0.6 * Math.sqrt(Math.sin((Math.PI * (index + 0.5)) / count));
    const radius = height * swell * (0.36 + 0.26 * scatter(index + from));
    return disc(from + ((to - from) * index) / count, 160 - radius * 0.45, radius);
  });
}

const poplar = (x: number, height: number): string =>
  `M${x - 3} 160c-6 ${-height * 0.4} -2 ${-height * 0.8} 3 ${-height}c5 ${height * 0.2} 9 ${height * 0.6} 3 ${height}z`;

const bird = (x: number, y: number, span: number): string =>
  `M${x - span} ${y - span * 0.3}q${span * 0.6} ${-span * 0.25} ${span} ${span * 0.3}q${span * 0.4} ${-span * 0.55} ${span} ${-span * 0.3}`;

const lilyPad = (x: number, y: number, radius: number): string =>
  `M${x} ${y}l${radius * 0.8} ${radius * 0.13}a${radius} ${radius * 0.22} 0 1 1 ${radius * 0.2} ${-radius * 0.12}z`;

/** Its waterline is at the origin. */
const YACHT =
  "M4-124C24-92 38-56 44-17L2-14zM0-108l-2 93-46 3C-24-38-8-70 0-108zM-58-9l112-3-8 12h-86q-12-3-18-9zM2-130h1.4L1-10h-1.4z";

export const LANDSCAPES: Record<LakeId, Layer[]> = {
  // The table mountain of Badacsony on the left, and the abbey on Tihany's hill on the right.
  balaton: [
    { tone: "sun", d: disc(500, 146, 40) },
    {
      tone: "far",
      d: "M0 161v-30c30-4 44-22 66-24s40 22 76 26l170 2c20-4 30-26 44-26s26 26 52 34c30 8 60 13 92 15 50-2 90-16 140-20 40-3 70-14 120-12l240 6v29z",
    },
    {
      tone: "near",
      d: "M20 161c50-6 84-22 108-44 8-8 10-17 22-19 26-4 62-4 88 0 12 2 14 11 22 19 26 24 70 38 130 44zM690 161c50-4 80-14 106-30 18-11 40-19 70-19s50 6 72 10 42 4 62 2v37z",
    },
    { tone: "near", d: EMBLEMS.abbey.solid, transform: placed(826, 56, 0.8) },
    { tone: "near", d: `M880 118V101l6-7h34l6 7v22z${poplar(950, 62)}${poplar(964, 54)}` },
    { tone: "sun", d: "M854 95v4M878 95v4M894 105v3M903 105v3M912 105v3", lineWidth: 2.4 },
    ...waterUnder(500),
    { tone: "light", d: YACHT, transform: placed(690, 208, 1) },
    { tone: "light", d: YACHT, transform: placed(322, 180, 0.36) },
    { tone: "light", d: YACHT, transform: placed(372, 170, 0.22) },
    { tone: "glint", d: "M648 214h96M664 221h58M680 228h26M308 185h30", lineWidth: 2 },
  ],
  // Flooded woods, water lilies and a heron.
  tisza: [
    { tone: "sun", d: disc(770, 128, 54) },
    { tone: "far", d: `${treeLine(-20, 700, 24)}${treeLine(830, 1040, 26)}` },
    {
      tone: "near",
      d: `${treeLine(-60, 250, 46)}${treeLine(420, 570, 26)}${poplar(150, 84)}${poplar(168, 72)}${poplar(184, 60)}${poplar(486, 50)}${poplar(500, 42)}`,
    },
    ...waterUnder(770),
    { tone: "near", d: `${bird(620, 104, 10)}${bird(648, 116, 7)}${bird(596, 120, 6)}`, lineWidth: 1.8 },
    {
      tone: "glint",
      d: `${lilyPad(130, 216, 58)}${lilyPad(250, 198, 36)}${lilyPad(346, 222, 46)}${lilyPad(54, 190, 28)}${lilyPad(452, 196, 24)}${lilyPad(540, 218, 30)}`,
    },
    { tone: "light", d: EMBLEMS.lily.solid, transform: placed(78, 158, 0.86) },
    { tone: "light", d: EMBLEMS.lily.solid, transform: placed(312, 188, 0.5) },
    { tone: "front", d: EMBLEMS.heron.solid, transform: placed(706, 68, 1.7) },
    { tone: "front", d: EMBLEMS.heron.line, transform: placed(706, 68, 1.7), lineWidth: 1.5 },
    ...reeds(996, -110, 170, 12),
  ],
  // The sun over the Velence Hills, between beds of reeds, with wild geese and an angler's boat.
  velence: [
    { tone: "sun", d: disc(660, 132, 62) },
    {
      tone: "far",
      d: "M0 161v-34c60-4 100-26 170-26s100 22 160 20 80-10 130-2 110 34 200 35c70 0 130-24 200-28s100 6 140 8v27z",
    },
    { tone: "near", d: "M0 161v-14c90-2 150-16 230-14s170 22 290 28zM740 161c80-4 150-16 260-14v14z" },
    ...waterUnder(660),
    {
      tone: "near",
      d: `${bird(668, 100, 10)}${bird(644, 112, 8)}${bird(690, 116, 8)}${bird(626, 126, 6)}`,
      lineWidth: 1.8,
    },
    {
      tone: "front",
      d: `M392 188c30 5 66 5 100-3l-12 15h-78zM432 192c-1-12 1-20 8-22 6 1 9 9 10 22z${disc(441, 164, 4.6)}M433 162.5l2-1.5 2-5h8l2 5 3 1.5z`,
    },
    { tone: "front", d: "M446 182q30-30 66-34", lineWidth: 1.3 },
    ...reeds(4, 210, 170, 24),
    ...reeds(996, -200, 220, 24),
  ],
};
