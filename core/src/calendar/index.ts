export * from "./budapest";
export * from "./counted-once";
export * from "./periods";
