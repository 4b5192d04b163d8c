import type { FileLabel } from "./share-file";

/** A browser downloads the file instead. */
export async function shareFile({ name }: FileLabel, uri: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

export async function shareTextFile(label: FileLabel, text: string): Promise<void> {
  const uri = URL.createObjectURL(new Blob([text], { type: label.mimeType }));
  await shareFile(label, uri);
  URL.revokeObjectURL(uri);
}

export async function shareLink(url: string): Promise<"clipboard"> {
  await navigator.clipboard.writeText(url);
  return "clipboard";
}
