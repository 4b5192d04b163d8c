import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface FileLabel {
  /** With its extension. */
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
}

/** Resolves when the share sheet closes, also if the user cancels: never claim that anything was shared. */
export function shareFile({ mimeType, uti }: FileLabel, uri: string): Promise<void> {
  return shareAsync(uri, { mimeType, UTI: uti });
}

export async function shareTextFile(label: FileLabel, text: string): Promise<void> {
  const file = new File(Paths.cache, label.name);
  file.create({ overwrite: true });
  file.write(text);
  await shareFile(label, file.uri);
}

/** Says where the link went. It is passed as the message, since Android drops a `url`. */
export async function shareLink(url: string): Promise<"sheet" | "clipboard"> {
  await Share.share({ message: url });
  return "sheet";
}
