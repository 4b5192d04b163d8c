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

function openInApp(link: string, whenThereIsNone: string): void {
  Linking.openURL(link).catch((error: unknown) => {
    reportError("openInApp", error);
    showMessage(whenThereIsNone);
  });
}

/** Shows a named point in the phone's maps app, which can give directions. A browser opens OpenStreetMap. */
export function openInMapsApp(point: LatLon, name: string): void {
  openInApp(linkTo(point, name), i18n.t("map.noMapsApp"));
}

/** The first e-mail address in a text. It has no character that means something in a link. */
export function emailAddressIn(text: string): string | undefined {
  return /(?:^|[\s<(,;:])([\w.+-]+@[\w-]+(?:\.[\w-]+)+)/.exec(text)?.[1];
}

export function writeEmail(address: string): void {
  openInApp(`mailto:${address}`, i18n.t("settings.help.noMailApp"));
}

export function openPrivacyNotice(): void {
  void Linking.openURL(`${API_URL}/privacy?lang=${i18n.language}`);
}
