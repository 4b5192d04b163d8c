import { File, Paths } from "expo-file-system";
import { loadAsync } from "expo-font";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { CERTIFICATE_FONTS } from "@/constants/certificate";
import type { Size } from "@/utils/camera";
import type { FileLabel } from "../share-file";

export function loadCertificateFonts(): Promise<void> {
  return loadAsync(CERTIFICATE_FONTS);
}

/** Draws a view into a PNG file of that name, and gives its `file://` address. */
export async function capturePng(view: View, pixels: Size, name: string): Promise<string> {
  // iOS takes the size in points, and Android in pixels.
  const perUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const size = { width: Math.round(pixels.width / perUnit), height: Math.round(pixels.height / perUnit) };
  const captured = await captureRef(view, { ...size, format: "png", result: "tmpfile" });

  // iOS gives a bare path.
  const temporary = new File(Platform.OS === "ios" ? `file://${captured}` : captured);
  const named = new File(Paths.cache, name);
  await temporary.move(named, { overwrite: true });
  return named.uri;
}

/** From Android 11 on, adding a picture needs no permission. */
const ANDROID_11 = 30;

export async function mayAddToGallery(): Promise<boolean> {
  if (Platform.OS === "android" && Platform.Version >= ANDROID_11) return true;
  const addOnly = true;
  return (await requestPermissionsAsync(addOnly)).granted;
}

/** Says where the picture went. With no album and no reading back, since either would need the whole gallery. */
export async function addToGallery(_label: FileLabel, uri: string): Promise<"gallery" | "download"> {
  await Asset.create(uri);
  return "gallery";
}
