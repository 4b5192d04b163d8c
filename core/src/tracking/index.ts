export { KMH_PER_MPS } from "./limits";
export * from "./model";
export * from "./pauses";
export { isUsable } from "./stages/outlier-filter";
export * from "./suggest-end";
export { totalsAt } from "./timeline";
export * from "./tracker";
