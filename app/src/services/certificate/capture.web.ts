import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { Size } from "@/utils/camera";

export function capturePng(view: View, pixels: Size): Promise<string> {
  return captureRef(view, { ...pixels, format: "png", result: "data-uri" });
}
