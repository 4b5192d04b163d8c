export * from "./bundled";
export * from "./clusters";
export * from "./lake";
export * from "./route";
export * from "./snap";
export * from "./spans";
export * from "./turn-off";
