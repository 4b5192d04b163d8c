import { PGlite } from "@electric-sql/pglite";
import { eq } from "drizzle-orm";
import { drizzle } from "drizzle-orm/pglite";
import { migrate } from "drizzle-orm/pglite/migrator";
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { POSTGRES_URL } from "../../../test/database";
import { MIGRATIONS_FOLDER } from "../../paths";
import { standingCounts, tours, userDays, users } from "../schema";

const [ANNA, BENCE] = ["00000000-0000-0000-0000-00000000000a", "00000000-0000-0000-0000-00000000000b"];

test.skipIf(POSTGRES_URL)("a database with only the first migration opens whole", async () => {
  const first = mkdtempSync(join(tmpdir(), "lake-trail-migrations-"));
  const client = await PGlite.create();
  onTestFinished(() => client.close().then(() => rmSync(first, { recursive: true })));
  cpSync(MIGRATIONS_FOLDER, first, { recursive: true });
  const journal = JSON.parse(readFileSync(join(first, "meta/_journal.json"), "utf8"));
  writeFileSync(join(first, "meta/_journal.json"), JSON.stringify({ entries: journal.entries.slice(0, 1) }));

  const db = drizzle(client, { casing: "snake_case" });
  await migrate(db, { migrationsFolder: first });
  await client.exec(`
    insert into users (id, email, created_at_ms) values ('${ANNA}', 'a', 0), ('${BENCE}', 'b', 0);
    insert into tours (id, user_id, lake_id, mode, status, started_at_ms, covered_km, revision)
      values ('${ANNA}', '${ANNA}', 'tisza', 'bike', 'active', 0, 20.5, 1);
    insert into sessions (id, user_id, tour_id, state, started_at_ms, pauses, measurement, revision)
      select id, '${ANNA}', '${ANNA}', 'finished', 0, '[]', '{"coverage":[],"timeline":[]}', 1 from users;
    insert into session_days select id, user_id, 'tisza', 'bike', '2027-06-16', 10255, 0 from sessions;
    insert into standings values ('${ANNA}', 'tisza all all', 2051, 0), ('${BENCE}', 'tisza all all', 2059, 0);
    insert into standing_counts values ('tisza all all', 2050, 2);
  `);

  await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
  await db.delete(users).where(eq(users.id, BENCE));
  expect(await db.select().from(tours)).toMatchObject([{ userId: ANNA, coveredKm: 20.5, routeVersion: 1 }]);
  expect(await db.select().from(userDays)).toMatchObject([{ userId: ANNA, date: "2027-06-16", distanceM: 20_510 }]);
  expect(await db.select().from(standingCounts)).toEqual([{ board: "tisza all all", band: 2050, users: 1 }]);
});
