import { launchHeadless, newPhone, rows, START_MS } from "@test/app";
import { phone } from "@test/fakes/phone";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import bundle from "../migrations/bundle.json";

let app, settings;
beforeEach(() => {
  newPhone();
  app = launchHeadless();
  settings = require("../settings");
});

test("the bundled migrations are drizzle-kit's files", () => {
  const folder = join(__dirname, "../migrations");
  const files = readdirSync(folder).filter((file) => file.endsWith(".sql"));
  const text = (file) => readFileSync(join(folder, file), "utf8").replaceAll("--> statement-breakpoint", "");
  expect(bundle).toEqual(files.sort().map(text));
});

test("the migrations make every column of the schema", async () => {
  const tables = Object.values(require("../schema"));
  const found = await app.read((db) => Promise.all(tables.map((table) => db.select().from(table))));
  expect(found.flat()).toEqual([]);
});

test("a database with only the first migration opens whole", async () => {
  phone.sqlite.file = new (globalThis as any).sqlJs.Database();
  phone.sqlite.file.exec(`${bundle[0]} pragma user_version = 1;
    insert into profiles values ('anna', 'anna@example.com', 'Anna', 'Kiss Anna', 1, 7, null);
    insert into tours (id, user_id, lake_id, mode, status, started_at_ms) values ('t', 'anna', 'tisza', 'run', 'active', 1);
    insert into sessions (id, user_id, tour_id, state, started_at_ms) values ('s', 'anna', 't', 'paused', 1);
    insert into certificates values ('t', 'anna', 's', 3, 'TIS-2027-0001', 'https://example.com/', '{}');
    insert into fixes values (1, 0, 2, 47.6, 20.7, 5, null, 0);`);
  const held = () =>
    ["profiles", "certificates", "tours", "sessions", "fixes"].map((table) => rows(`select * from ${table}`));
  const before = held();
  delete before[0][0].deletion_asked_at_ms;
  delete before[1][0].session_id;
  // The edit of the profile that waits counts as made now.
  Object.assign(before[0][0], {
    display_name_at_ms: START_MS,
    certificate_name_at_ms: START_MS,
    first_pull_pending: 0,
  });
  Object.assign(before[1][0], { companions: "[]", corrected_name: null, correction_key: null, corrections_left: 3 });
  Object.assign(before[2][0], { abandoned_at_ms: null });
  Object.assign(before[3][0], { resumed_at_ms: null, watched_from_ms: null, alerted: null });
  await app.read(async () => {});
  expect([held(), rows("pragma user_version")]).toEqual([before, [{ user_version: bundle.length }]]);
});

test("a transaction that fails takes nothing of another with it", async () => {
  const results = await Promise.allSettled([
    app.write((db) => settings.putSetting(db, "currentUserId", "anna")),
    app.write(async (db) => {
      await settings.putSetting(db, "alertsOn", true);
      throw new Error("changed its mind");
    }),
    app.write((db) => settings.putSetting(db, "optionalPermissionsAsked", true)),
  ]);

  expect(results.map((result) => result.status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(rows("select name from settings").map((row) => row.name)).toEqual([
    "currentUserId",
    "optionalPermissionsAsked",
  ]);
});

test("a failed open and a failed migration can be tried again, on one handle", async () => {
  const use = () => app.read((db) => settings.getSetting(db, "currentUserId"));
  phone.sqlite.failOpen = true;
  await expect(use()).rejects.toThrow("unable to open");

  phone.sqlite.failOpen = false;
  phone.sqlite.before = (sql) => {
    if (sql === "COMMIT") throw new Error("database or disk is full");
  };
  await expect(use()).rejects.toThrow("full");

  phone.sqlite.before = null;
  await expect(use()).resolves.toBeUndefined();
  expect(phone.sqlite.opens).toBe(1);
});

test("a database from a newer app is left alone", async () => {
  await app.read(async () => {});
  phone.sqlite.file.exec("pragma user_version = 999");

  await expect(launchHeadless().read(async () => {})).rejects.toThrow("newer version");
});
