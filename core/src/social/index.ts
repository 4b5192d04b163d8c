export * from "./friendships";
export * from "./plans";
