import { Linking } from "react-native";
import { API_URL } from "@/api/address";
import { i18n } from "@/i18n";

export function openPrivacyNotice(): void {
  void Linking.openURL(`${API_URL}/privacy?lang=${i18n.language}`);
}
