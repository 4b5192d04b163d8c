import type { LatLon } from "@lake-trail/core/geo";
import { Linking, Platform } from "react-native";
import { API_URL } from "@/api/address";
import { showMessage } from "@/atoms/app";
import { i18n } from "@/i18n";
import { reportError } from "./log";

function linkTo(point: LatLon, name: string): string {
  const [lat, lon] = [point.lat.toFixed(5), point.lon.toFixed(5)];
  // Android's link puts the name in brackets, which `encodeURIComponent` leaves as they are.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  if (Platform.OS === "android") return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
  if (Platform.OS === "ios") return `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`;
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`;
}

/** Shows a named point in the phone's maps app, which can give directions. A browser opens OpenStreetMap. */
export function openInMapsApp(point: LatLon, name: string): void {
  Linking.openURL(linkTo(point, name)).catch((error: unknown) => {
    reportError("openInMapsApp", error);
    showMessage(i18n.t("map.noMapsApp"));
  });
}

export function openPrivacyNotice(): void {
  void Linking.openURL(`${API_URL}/privacy?lang=${i18n.language}`);
}
