import { Paths } from "expo-file-system";

/** Tracks and certificates stay in the cache after sharing, since the app that takes them may read them later. */
export function deleteExportedFiles(): void {
  for (const entry of Paths.cache.list()) if (/\.(gpx|png)$/.test(entry.name)) entry.delete();
}
