export * from "./bundled";
export * from "./lake";
export * from "./route";
