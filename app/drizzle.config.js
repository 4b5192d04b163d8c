module.exports = {
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./src/data/schema/index.ts",
  out: "./src/data/migrations",
};
