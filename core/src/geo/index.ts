export * from "./simplify";
export * from "./sphere";
