export * from "./sphere";
