module.exports = {
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./src/data/schema.ts",
  out: "./src/data/migrations",
};
