import { loadAsync, unloadAsync } from "expo-font";
import { CERTIFICATE_FONTS } from "@/constants/certificate-fonts";

/** expo-font counts a font as loaded once its rule is in the page, fetched or not, so a failure takes the rules out. */
export async function loadCertificateFonts(): Promise<void> {
  const families = Object.keys(CERTIFICATE_FONTS);
  try {
    await loadAsync(CERTIFICATE_FONTS);
    await Promise.all(families.map((family) => document.fonts.load(`1em ${family}`)));
  } catch (error) {
    await Promise.all(families.map((family) => unloadAsync(family)));
    throw error;
  }
}
