export * from "./awards";
export * from "./device";
export * from "./sessions";
export * from "./tours";
export * from "./users";
