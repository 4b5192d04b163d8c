import { type FileLabel, shareFile } from "../share-file";

export async function mayAddToGallery(): Promise<boolean> {
  return true;
}

export async function addToGallery(label: FileLabel, uri: string): Promise<"download"> {
  await shareFile(label, uri);
  return "download";
}
