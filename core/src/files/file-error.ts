/** The kind of cause, for wording it in another language. */
export type FileFault = "size" | "empty" | "format" | "number" | "time";

/** Something is wrong with a file that a user gave. The message is one line, and names the cause. */
export class FileError extends Error {
  override name = "FileError";

  constructor(
    message: string,
    readonly fault: FileFault = "format",
  ) {
    super(message);
  }
}

const MAX_QUOTED_LENGTH = 40;

/** A value from a file, made safe and short enough for a message. */
export function quoted(value: string): string {
  const shown = value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
  return `"${shown.replace(/\p{C}/gu, " ")}"`;
}

/** Adds where in the file it happened to a `FileError`, and leaves other errors as they are. */
export function located(error: unknown, where: string): unknown {
  return error instanceof FileError ? new FileError(`${where}: ${error.message}`, error.fault) : error;
}

export function lineEndsIn(text: string): number {
  let count = 0;
  for (let at = text.indexOf("\n"); at >= 0; at = text.indexOf("\n", at + 1)) count++;
  return count;
}

export function refuseEmpty(text: string): void {
  if (!/\S/.test(text)) throw new FileError("the file is empty.", "empty");
}
