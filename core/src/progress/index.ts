export * from "./bridge-limit";
export * from "./carry-over";
export * from "./first-covered";
export * from "./lines";
export * from "./progress";
export * from "./route-position";
export * from "./towns";
