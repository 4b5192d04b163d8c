export { KMH_PER_MPS, TRACKER_VERSION } from "./limits";
export * from "./model";
export * from "./pauses";
export { isUsable } from "./stages/outlier-filter";
export { firstSteps } from "./stages/covered-stretches";
export * from "./suggest-end";
export { countUntil, totalsAt } from "./timeline";
export * from "./tracker";
