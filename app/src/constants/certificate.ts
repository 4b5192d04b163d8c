import { Alegreya_500Medium } from "@expo-google-fonts/alegreya/500Medium";
import { Alegreya_500Medium_Italic } from "@expo-google-fonts/alegreya/500Medium_Italic";
import { Alegreya_700Bold } from "@expo-google-fonts/alegreya/700Bold";
import type { CertificateFacts } from "@lake-trail/core/awards";
import type { Language } from "@lake-trail/core/contracts";
import { FONT } from "./fonts";

export const SHEET_FORMATS = ["print", "story"] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export interface SheetChoice {
  format: SheetFormat;
  language: Language;
}

/** All that a certificate's picture shows. */
export interface Printable {
  facts: CertificateFacts;
  /** This and `verifyUrl` are null while it is pending. */
  serial: string | null;
  verifyUrl: string | null;
  /** The name of the server's operator. */
  issuer?: string;
  /** Makes it the copy for someone who went along with the owner. */
  companion?: string;
}

/** A4 at 254 dpi, and 9:16. Each side divides by 2 and 3, so it is a whole number of points on every iPhone. */
export const SHEET_PIXELS: Record<SheetFormat, { width: number; height: number }> = {
  print: { width: 2100, height: 2970 },
  story: { width: 1512, height: 2688 },
};

export const CERTIFICATE_FONTS = { Alegreya_500Medium, Alegreya_500Medium_Italic, Alegreya_700Bold };

export const FACES = {
  roman: "Alegreya_500Medium",
  italic: "Alegreya_500Medium_Italic",
  bold: "Alegreya_700Bold",
  /** For the serial: Alegreya's zero looks like a letter. */
  plain: FONT.semibold,
} as const;

export type Face = keyof typeof FACES;
