export { KMH_PER_MPS, SPEED_CAP_KMH, TRACKER_VERSION } from "./limits";
export * from "./model";
export * from "./pauses";
export * from "./suggest-end";
export { totalsAt } from "./timeline";
export * from "./tracker";
