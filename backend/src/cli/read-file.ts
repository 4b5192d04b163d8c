import { FileError, MAX_FILE_BYTES } from "@lake-trail/core/files";
import { createReadStream } from "node:fs";
import { OperatorError } from "../operator-error";
import { userPath } from "../paths";

const CAUSES: Record<string, string> = {
  ENOENT: "there is no such file.",
  ENOTDIR: "there is no such file.",
  EISDIR: "it is a folder, not a file.",
  EACCES: "you have no permission to read it.",
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'it is not UTF-8 text. Save it again as UTF-8 (in a spreadsheet: "CSV UTF-8"); unpack or export other formats first.',
};

async function readText(file: string): Promise<string> {
  try {
    // One byte past the limit is enough to refuse it, however large it is.
    const stream = createReadStream(userPath(file), { end: MAX_FILE_BYTES, highWaterMark: 1 << 20 });
    const bytes = Buffer.concat(await stream.toArray());
    if (bytes.length > MAX_FILE_BYTES) throw new FileError(`it is over the limit of ${MAX_FILE_BYTES / 2 ** 20} MB.`);
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code ? new FileError(CAUSES[code] ?? `it cannot be read (${code}).`) : error;
  }
}

/** Reads a file named on the command line. A `FileError` on the way becomes a message that names the file. */
export async function readUserFile<Content>(file: string, read: (text: string) => Content): Promise<Content> {
  try {
    return read(await readText(file));
  } catch (error) {
    throw error instanceof FileError ? new OperatorError(`${file}: ${error.message}`) : error;
  }
}
