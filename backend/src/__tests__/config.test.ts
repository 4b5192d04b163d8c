import { expect, test } from "vitest";
import { readConfig } from "../config";

const read = (env, port?: string) => readConfig(env, { port, dataDir: "data" });

test("with no settings it is a demo on loopback that trusts no proxy", () => {
  expect(read({ SMTP_URL: " " })).toMatchObject({
    production: false,
    host: "127.0.0.1",
    trustProxy: false,
    smtpUrl: undefined,
  });
  expect(read({ PORT: "9000" }, "0").port).toBe(0);
});

test("production mode names all that is missing", () => {
  expect(() => read({ NODE_ENV: "production" })).toThrow(
    "DATABASE_URL, SMTP_URL, SERVER_SECRET, PUBLIC_URL, OPERATOR_CONTACT.",
  );
  expect(() => read({ NODE_ENV: "production", SMTP_URL: "smtp://mail", DATABASE_URL: "postgres:///lakes" })).toThrow(
    ": SERVER_SECRET, PUBLIC_URL, OPERATOR_CONTACT.",
  );
});

test.each(["postgres://lakes:a%2Fb=@db/lakes?user=a@b", "postgres:///lakes?host=/var/run/postgresql"])(
  "takes DATABASE_URL=%s",
  (DATABASE_URL) => expect(read({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL),
);

test.each([
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["DATABASE_URL", "mysql://db"],
  ["DATABASE_URL", "postgres://lakes:12/34=@db/lakes"],
  ["SMTP_URL", "mail.example.com"],
  ["SMTP_URL", "smtps://lakes:pa@ss#word@mail"],
  ["SERVER_SECRET", "short"],
  ["PUBLIC_URL", "lakes.example"],
  ["PUBLIC_URL", "https://example.com/lakes"],
  ["TRUST_PROXY", "true"],
])("%s=%s is refused by name, and its value is not repeated", (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*${value})`));
});
