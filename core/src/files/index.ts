export { writeCsv } from "./csv-rows";
export * from "./file-error";
export * from "./limits";
export * from "./read-gpx";
export * from "./read-track";
export * from "./table";
export * from "./values";
export * from "./write-gpx";
