import { File, Paths } from "expo-file-system";

/** Reads a text that is kept apart from the database. Empty if there is none. */
export function readTextFile(name: string): string {
  const file = new File(Paths.document, name);
  return file.exists ? file.textSync() : "";
}

/** Synchronous, so that it is done before a crash ends the app. */
export function writeTextFile(name: string, text: string): void {
  new File(Paths.document, name).write(text);
}

/** What was shared stays in the cache, since the app that takes it may read it later. */
export function deleteExportedFiles(): void {
  for (const entry of Paths.cache.list()) if (/\.(gpx|png|txt)$/.test(entry.name)) entry.delete();
}
