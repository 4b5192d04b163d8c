export const SHEET_FORMATS = ["print", "story"] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

/** A4 at 254 dpi, and 9:16. Each side divides by 2 and 3, so it is a whole number of points on every iPhone. */
export const SHEET_PIXELS: Record<SheetFormat, { width: number; height: number }> = {
  print: { width: 2100, height: 2970 },
  story: { width: 1512, height: 2688 },
};
