export * from "./budapest";
export * from "./counted-once";
export * from "./duration";
export * from "./periods";
