export * from "./certificate-facts";
export * from "./challenges";
export * from "./medals";
export * from "./settle-tour";
