export * from "./route-path";
export * from "./simulate";
