import { MAX_FILE_BYTES, writeGpx } from "@lake-trail/core/files";
import { inCategory } from "@lake-trail/core/imports";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { existsSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { clientOf } from "../../../test/client";
import { createTestDatabase, POSTGRES_URL, type TestDatabase } from "../../../test/database";
import { runCommand } from "../../../test/process";
import { readConfig } from "../../config";
import { startServer } from "../server";

const folder = mkdtempSync(join(tmpdir(), "lake-trail-files-"));
afterAll(() => rmSync(folder, { recursive: true }));

/** As npm runs it: in the project, for a user who stands in `folder`. */
const cli = (args: string[], DATABASE_URL = "", NODE_ENV = "") =>
  runCommand(args, { INIT_CWD: folder, DATABASE_URL, NODE_ENV });

function file(name: string, content: string | Buffer): string {
  writeFileSync(join(folder, name), content);
  return name;
}

function recording(name: string, lengthM?: number): string {
  const path = pathAlongRoute(BUNDLED_LAKES.velence, { fromM: 1000, lengthM });
  return file(name, writeGpx({ name, mode: "bike", fixes: simulateFixes({ path, speedKmh: 18, startMs: 1.8e12 }) }));
}

describe("replay", () => {
  it("prints a line of JSON for each file, in order", async () => {
    const files = [recording("whole lap.gpx"), recording("part.gpx", 3000)];
    const { status, out } = await cli(["replay", ...files, "--mode", "bike", "--lake", "velence", "--json"]);
    expect(status).toBe(0);
    expect(
      out
        .trimEnd()
        .split("\n")
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      { file: "whole lap.gpx", completed: true, medals: 5 },
      {
        distanceM: expect.closeTo(3000, -2),
        movingSeconds: expect.closeTo(600, -2),
        speedKmh: expect.closeTo(18, -1),
        coveredKm: expect.closeTo(2.96, 1),
        completed: false,
        medals: 1,
      },
    ]);
  });

  it("tells in both forms what it assumed and skipped", async () => {
    const args = ["replay", file("gaps.csv", "t_ms,lat,lon\n0,47,18\n1000,,\n2000,47,18"), "--mode", "walk"];
    const notes = ["No accuracy found for 2 of 2 fixes: 5 m assumed.", "Skipped 1 point without a position."];
    expect(JSON.parse((await cli([...args, "--json"])).out)).toMatchObject({ distanceM: 0, notes });
    expect((await cli(args)).out.match(/(?<=Note +)\S.*/g)).toEqual(notes);
  });

  it("refuses files that would unfold into gigabytes, under a small heap", async () => {
    const nested = file("nested.gpx", "<gpx>".padEnd(MAX_FILE_BYTES, "<a>"));
    const wide = file("wide.csv", "t_ms,lat,lon\n".padEnd(MAX_FILE_BYTES, ","));
    expect((await cli(["replay", nested, wide, "--mode", "walk"])).errors).toEqual([
      "nested.gpx: line 1: it has more than 100 levels of nesting.",
      expect.stringMatching(/^wide.csv: line 2: it has more than [\d,]+ characters in one row/),
    ]);
  });

  it("gives each bad file one line, measures the rest and fails", async () => {
    truncateSync(join(folder, file("huge.gpx", "<gpx>")), MAX_FILE_BYTES + 1);
    const bad = [
      "absent.gpx",
      ".",
      file("empty.csv", ""),
      file("latin.csv", Buffer.from("Séta\nt_ms,lat,lon\n1,47,18", "latin1")),
      file("plan.gpx", '<gpx><rte><rtept lat="47" lon="18"/></rte></gpx>'),
      "huge.gpx",
    ];
    const { status, out, errors } = await cli(["replay", ...bad, recording("good.gpx", 3000), "--mode", "bike"]);
    expect(status).toBe(1);
    expect(errors).toEqual([
      "absent.gpx: there is no such file.",
      ".: it is a folder, not a file.",
      "empty.csv: the file is empty.",
      expect.stringMatching(/^latin.csv: it is not UTF-8 text\. Save it again as UTF-8/),
      expect.stringMatching(/^plan.gpx: its points have no times/),
      "huge.gpx: it is over the limit of 50 MB.",
    ]);
    expect(out).toMatch(/^good\.gpx\n.*\n {2}Distance +(2\.9|3\.0)\d km/);
  });
});

describe("the imports", () => {
  let database: TestDatabase;
  beforeAll(async () => void (database = await createTestDatabase()));
  afterAll(() => database.remove());

  const run = (...args: string[]) =>
    database.databaseUrl ? cli(args, database.databaseUrl) : cli([...args, "--data", database.dataDir]);
  async function withServer(work: (call: ReturnType<typeof clientOf>["call"]) => Promise<void>) {
    const env = { DATABASE_URL: database.databaseUrl, LOG_LEVEL: "silent" };
    const server = await startServer(readConfig(env, { port: "0", dataDir: database.dataDir, demo: true }));
    await work(clientOf(server.url).call).finally(server.stop);
  }
  const VELENCE = { params: { id: "velence" }, query: {} } as const;
  const KEPT_PLACES = (["beach", "sight"] as const).flatMap((each) => inCategory(BUNDLED_LAKES.velence.places, each));
  const placesFile = (name) =>
    file("helyek.csv", `\uFEFFHelyek;;;\r\n\r\nNév;Típus;Lat;Lon\r\n${name};étterem;47,2;18,6\r\n`);

  it("say with --dry-run what they would do, and store nothing", async () => {
    const tryOut = async (...args: string[]) => (await run(...args, "--dry-run")).out;
    expect(await tryOut("import-route", "velence", recording("ring.gpx"))).toMatch(
      /^Dry run: would import route version 2001 of Velence\.\n +Length/,
    );
    expect(await tryOut("import-places", "velence", placesFile("Próba"))).toMatch(
      /^Dry run: would import .*\n +restaurant +1 \(before: 2\)\n +beach +\d+ \(kept\)/,
    );
    expect(await tryOut("import-partners", file("p.csv", "name,address,lat,lon\nPróba,Agárd,47.19,18.59"))).toMatch(
      /^Dry run: would import the partners of 2 of 4/,
    );
    await withServer(async (call) => {
      expect(await call("getLake", VELENCE)).toEqual(BUNDLED_LAKES.velence);
      expect((await call("listPartners")).partners.filter(({ sample }) => !sample)).toEqual([]);
    });
  });

  it("store a route, places and partners, which the server then serves", async () => {
    const route = await run("import-route", "velence", recording("ring.gpx"), "--credit", "County survey");
    expect(route.out).toMatch(
      /route version 2001 of Velence\.\n +Length +29\.\d km.*\n.*\n +Line moved +\d+ m on average/,
    );
    expect((await run("import-places", "velence", placesFile("Őzike"))).out).toMatch(/restaurant +1 \(before: 2\)/);
    const partners = await run("import-partners", file("p.csv", "name,address,lat,lon\nFagyizó,Agárd,47.19,18.59"));
    expect(partners.out).toMatch(/complete-tisza +still a sample/);

    await withServer(async (call) => {
      expect(await call("getLake", VELENCE)).toMatchObject({
        routeVersion: 2001,
        placesVersion: 2,
        credits: { route: "County survey" },
        places: [{ name: "Őzike", category: "restaurant", lat: 47.2, lon: 18.6 }, ...KEPT_PLACES],
      });
      const real = (await call("listPartners")).partners.filter(({ sample }) => !sample);
      expect(real.map(({ challengeId, name }) => `${challengeId} ${name}`).sort()).toEqual([
        "complete-velence Fagyizó",
        "distance-100 Fagyizó",
      ]);
    });
  });

  it("refuse a bad file before they touch any database", async () => {
    const args = ["import-route", "velence", recording("ring.gpx"), "--also", file("way.gpx", "<gpx>")];
    expect(await cli(args)).toEqual({ status: 1, out: "", errors: [expect.stringMatching(/^way\.gpx: line 1: /)] });
    expect(existsSync(join(folder, "data"))).toBe(false);
  });

  it("do not fall back on the embedded database in production mode", async () => {
    const { errors } = await cli(["import-places", "velence", placesFile("Új")], "", "production");
    expect(errors).toEqual(["Nothing was done: production mode needs DATABASE_URL."]);
  });

  it("do not choose between a data folder and DATABASE_URL", async () => {
    const { errors } = await cli(["import-places", "velence", placesFile("Új"), "--data", "trial"], "postgres:///real");
    expect(errors).toEqual([expect.stringContaining("--data and DATABASE_URL name different databases")]);
  });

  it.runIf(POSTGRES_URL)("reach a running server on PostgreSQL", () =>
    withServer(async (call) => {
      await call("getLake", VELENCE);
      expect((await run("import-places", "velence", placesFile("Új"))).status).toBe(0);
      expect((await call("getLake", VELENCE)).places).toMatchObject([{ name: "Új" }, ...KEPT_PLACES]);
    }),
  );

  it.skipIf(POSTGRES_URL)("say what to do while a server holds the embedded database", () =>
    withServer(async () => {
      expect(await run("import-places", "velence", placesFile("Új"))).toMatchObject({
        status: 1,
        errors: [expect.stringMatching(/^Nothing was done: .* Stop the server, run this command again/)],
      });
    }),
  );
});

it("a report does not make up an empty database when DATABASE_URL is forgotten", async () => {
  const { out, errors } = await cli(["report-coupons"]);
  expect([out, errors]).toEqual(["", [expect.stringMatching(/data holds no database\. Set DATABASE_URL/)]]);
  expect(existsSync(join(folder, "data"))).toBe(false);
});
