export { FileError, located, MAX_FILE_BYTES } from "./file-error";
export * from "./read-track";
export * from "./write-gpx";
