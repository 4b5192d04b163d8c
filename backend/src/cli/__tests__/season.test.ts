// The real commands, beside a server that is running. Only PostgreSQL lets two processes share a database.
import { mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { POSTGRES_URL } from "../../../test/database";
import { runCommand } from "../../../test/process";
import { restore, ride, upload } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";

describe.runIf(POSTGRES_URL)("the operator", () => {
  const server = testServer();
  const lap = ride({ start: "2027-06-15T07:00Z", intervalSeconds: 20 });
  let folder: string, user: TestUser, serial: string;
  const run = (...args: string[]) => runCommand(args, { INIT_CWD: folder, DATABASE_URL: server.database.databaseUrl });
  const board = async () =>
    (await user.call("getLeaderboard", { query: { lake: "velence" } })).rows.map((row) => row.displayName);

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), "lake-trail-season-"));
    user = await server.signIn('=1+1;"Ő"');
    serial = (await upload(user, lap)).records.certificates[0].serial;
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  it("gets the reports as CSV, in which a name stays text", async () => {
    expect((await run("report-finishers")).out.split("\n")).toEqual([
      '\uFEFF"name","lake","date","mode","distance_m","moving_time","serial"',
      expect.stringMatching(`^"'=1\\+1;""Ő""","velence","2027-06-15","bike",\\d{5},"01:\\d\\d:\\d\\d","${serial}"$`),
      "",
    ]);
    expect((await run("report-coupons")).out).toContain('\n"","","2027-06","complete-velence",1,0\n');
  });

  it("finds a user, renames them and their certificate, hides them and undoes that", async () => {
    expect((await run("find-user", serial)).out).toContain(`${lap.id}  2027-06-15 09:00, velence, bike, 2`);
    await Promise.all([run("rename-user", user.email, " Anna "), run("rename-certificate", serial, "Kiss Anna")]);
    expect((await restore(user)).certificates).toMatchObject([{ serial, facts: { name: "Kiss Anna" } }]);
    await run("hide-user", user.email);
    expect(await board()).toEqual([]);
    await run("hide-user", user.id, "--undo");
    expect(await board()).toEqual(["Anna"]);
  });

  it("copies a user's data into a new folder that only they can read", async () => {
    await run("export-user", user.email, "copy");
    expect(readdirSync(join(folder, "copy"))).toContain(`2027-06-15_velence_bike_${lap.id}.gpx`);
    expect(statSync(join(folder, "copy")).mode & 0o777).toBe(0o700);
    expect((await run("export-user", user.email, "copy")).errors).toEqual(["copy exists already. Name a new folder."]);
  });

  it("gets one line for a mistake", async () => {
    const mistakes = [
      [["rename-user", user.email, "\u115f\u115f"], "The name has no visible character."],
      [["void-session", "17"], '"17" is not a session\'s id.'],
      [["rename-certificate", "VEL-1", "Anna"], 'No certificate has the serial "VEL-1".'],
    ] as const;
    for (const [args, message] of mistakes) {
      expect(await run(...args)).toEqual({ status: 1, out: "", errors: [expect.stringContaining(message)] });
    }
  });

  it("sees what voiding a session would withdraw, and then voids it", async () => {
    const before = await restore(user);
    const trial = await run("void-session", lap.id, "--dry-run");
    expect(trial.out).toMatch(new RegExp(`Certificate withdrawn +${serial}`));
    expect([await restore(user), await board()]).toEqual([before, ["Anna"]]);

    expect((await run("void-session", lap.id)).out).toBe(trial.out.replace("Dry run: would void", "Voided"));
    expect([(await restore(user)).certificates, await board()]).toEqual([[], []]);
  });
});
