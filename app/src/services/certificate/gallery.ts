import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import type { FileLabel } from "../share-file";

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
