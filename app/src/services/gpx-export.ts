import { shareTextFile } from "./share-file";

/** `name` is without its extension. */
export function shareGpx(name: string, gpx: string): Promise<void> {
  return shareTextFile({ name: `${name}.gpx`, mimeType: "application/gpx+xml", uti: "com.topografix.gpx" }, gpx);
}
