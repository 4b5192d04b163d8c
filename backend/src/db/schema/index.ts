export * from "./accounts";
export * from "./awards";
export * from "./catalogue";
export * from "./leaderboard";
export * from "./social";
export * from "./tours";
