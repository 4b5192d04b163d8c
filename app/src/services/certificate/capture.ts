import { File, Paths } from "expo-file-system";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { Size } from "@/utils/camera";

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
