export const readTextFile = (name: string): string => localStorage.getItem(name) ?? "";
export const writeTextFile = (name: string, text: string): void => localStorage.setItem(name, text);
/** A browser downloads them, and the app keeps no copy. */
export function deleteExportedFiles(): void {}
