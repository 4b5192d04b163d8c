import { Alegreya_500Medium } from "@expo-google-fonts/alegreya/500Medium";
import { Alegreya_500Medium_Italic } from "@expo-google-fonts/alegreya/500Medium_Italic";
import { Alegreya_700Bold } from "@expo-google-fonts/alegreya/700Bold";
import { FONT } from "./fonts";

export const CERTIFICATE_FONTS = { Alegreya_500Medium, Alegreya_500Medium_Italic, Alegreya_700Bold };

export const FACES = {
  roman: "Alegreya_500Medium",
  italic: "Alegreya_500Medium_Italic",
  bold: "Alegreya_700Bold",
  /** For the serial: Alegreya's zero looks like a letter. */
  plain: FONT.semibold,
} as const;

export type Face = keyof typeof FACES;
