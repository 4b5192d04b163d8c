export * from "./import-partners";
export * from "./import-places";
export * from "./import-route";
export { coordinates, kilometres, readLines } from "./lines";
