// A phone on which release 0.1.0 has just been replaced by this one. fixtures/0.1.0/README.md says what it holds.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { connectTo, type Server } from "./api/network";
import { startRealServer } from "./api/real-server";
import { apiUser } from "./api/users";
import { alongRoute, newPhone, rows, travel } from "./app";
import { phone } from "./fakes/phone";

const FOLDER = join(__dirname, "../../fixtures/0.1.0");

export const EMAIL = "anna@example.com";

/** Offline, with the app not yet launched. It holds tokens if a server is given. */
export async function phoneOfRelease(server?: Server) {
  newPhone();
  jest.setSystemTime(Date.parse("2026-06-08T08:00:00Z"));
  // An update keeps the keychain, which is no part of the database.
  if (server) {
    const user = await apiUser(server, undefined, EMAIL);
    for (const key of ["accessToken", "refreshToken"]) phone.keychain.set(key, { value: user[key], accessible: 1 });
  }
  phone.online = false;
  phone.sqlite.file = new (globalThis as any).sqlJs.Database();
  phone.sqlite.file.exec(readFileSync(join(FOLDER, "phone.sql"), "utf8"));
}

/** Connects the tests of the enclosing block to today's server, on the database that 0.1.0 wrote with the phone's. */
export function serverOfRelease(): Server {
  const server = {} as Server & { stop(): Promise<unknown> };
  beforeEach(async () =>
    connectTo(Object.assign(server, await startRealServer(undefined, join(FOLDER, "server.sql")))),
  );
  afterEach(() => server.stop());
  return server;
}

/** Resumes the open session, and rides to the end of the lap on the line that it began on. */
export async function rideTheRest(app) {
  const [{ lake }] = rows("select lake from lake_versions where lake_id = 'velence' and route_version = 1");
  await app.resumeRecording();
  await travel(alongRoute({ lake: JSON.parse(lake), fromM: 19_500, lengthM: 9500, speedKmh: 20, intervalSeconds: 10 }));
}
