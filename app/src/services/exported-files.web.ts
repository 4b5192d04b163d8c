/** A browser downloads them, and the app keeps no copy. */
export function deleteExportedFiles(): void {}
