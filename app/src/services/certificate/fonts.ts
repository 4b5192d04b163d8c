import { loadAsync } from "expo-font";
import { CERTIFICATE_FONTS } from "@/constants/certificate-fonts";

export function loadCertificateFonts(): Promise<void> {
  return loadAsync(CERTIFICATE_FONTS);
}
