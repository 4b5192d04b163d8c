import { expect, test } from "vitest";
import { readConfig } from "../config";

const read = (env, port?: string) => readConfig(env, { port, dataDir: "data" });
const readDemo = (env) => readConfig(env, { dataDir: "data", demo: true });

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

test.each([
  ["DATABASE_URL", "postgres:///lakes"],
  ["SMTP_URL", "smtp://localhost"],
  ["NODE_ENV", "production"],
  ["HOST", "0.0.0.0"],
  ["HOST", "::"],
  ["HOST", "192.0.2.7"],
  ["HOST", "127.0.0.1.example"],
])("%s=%s turns production mode on, and says so, unless --demo is given", (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^Production mode needs .*because ${name} .*--demo`, "s"));
  expect(readDemo({ [name]: value }).production).toBe(false);
});

test.each(["localhost", "127.0.0.2", "::1", "::ffff:127.0.0.1"])("HOST=%s is still a demo", (HOST) => {
  expect(read({ HOST }).production).toBe(false);
});

test("in production, a public address beyond loopback needs https", () => {
  const env = {
    DATABASE_URL: "postgres:///lakes",
    SMTP_URL: "smtps://mail.example",
    SERVER_SECRET: "s".repeat(32),
    OPERATOR_CONTACT: "Lakes Kft.",
  };
  expect(() => read({ ...env, PUBLIC_URL: "http://lakes.example" })).toThrow(/^PUBLIC_URL must start with https/);
  for (const PUBLIC_URL of ["https://lakes.example", "http://[::1]:8080"]) {
    expect(read({ ...env, NODE_ENV: "development", PUBLIC_URL })).toMatchObject({ production: true });
  }
  expect(readDemo({ PUBLIC_URL: "http://192.0.2.7:8080" }).publicUrl).toBe("http://192.0.2.7:8080");
});

test.each(["postgres://lakes:a%2Fb=@db/lakes?user=a@b", "postgres:///lakes?host=/var/run/postgresql"])(
  "takes DATABASE_URL=%s",
  (DATABASE_URL) => expect(readDemo({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL),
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

test("the operator's name must fit a certificate", () => {
  expect(read({ OPERATOR_NAME: " Tókör Egyesület " }).operatorName).toBe("Tókör Egyesület");
  expect(() => read({ OPERATOR_NAME: "x".repeat(81) })).toThrow(
    "OPERATOR_NAME must be one line of 2 to 80 characters.",
  );
});
