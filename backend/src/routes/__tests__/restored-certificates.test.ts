// Two servers start from one backup: `lost` issues what came after it, and `restored` is the server after the restore.
import type { PrintedCertificate, SessionUpload } from "@lake-trail/core/contracts";
import { randomBytes, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { restore, ride, upload } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";

const dump = readFileSync(new URL("../../../../fixtures/0.1.0/server.sql", import.meta.url), "utf8");
const secret = randomUUID();
const [lost, restored] = [testServer({ dump, secret }), testServer({ dump, secret })];

const newLap = (lengthM?: number) => ride({ start: "2027-06-14T07:00:00Z", intervalSeconds: 15, lengthM });
const send = async (user: TestUser, lap: SessionUpload, certificate?: PrintedCertificate) =>
  (await upload(user, { ...lap, tour: { ...lap.tour, certificate } })).records.certificates[0];

async function scan({ verifyUrl }: PrintedCertificate) {
  const reply = await fetch(restored.url + new URL(verifyUrl).pathname);
  return reply.ok ? reply.text() : reply.status;
}

/** A finisher whose account and certificate are younger than the backup, signed in again after the restore. */
async function lostFinisher(name: string) {
  const [lap, email] = [newLap(), `${randomUUID()}@example.com`];
  const printed = await send(await lost.signIn(name, email), lap);
  return { lap, printed, user: await restored.signIn(name, email) };
}

const printOfFirstRelease = () => ({
  serial: "VEL-2027-0900",
  verifyUrl: `https://lakes.example/verify/${randomBytes(16).toString("base64url")}`,
});

test("the next finisher gets another serial, and the lost one comes back with its lap", async () => {
  const { user, lap, printed } = await lostFinisher("Cili");
  const next = await send(await restored.signIn("Dénes"), newLap());
  for (const { serial } of [printed, next]) expect(serial).toMatch(/^VEL-2027-0001-[2-9A-Z]{4}$/);
  expect([next.serial === printed.serial, await scan(printed)]).toEqual([false, 404]);

  expect((await send(user, lap, printed)).serial).toBe(printed.serial);
  expect(await scan(printed)).toMatch(new RegExp(`Cili.*${printed.serial}`, "s"));
  expect(await scan(printed)).not.toContain("earlier serial");
  expect(await scan(next)).toContain("Dénes");
});

test("the lap alone makes the printed code work, and the serial follows from a phone that holds it", async () => {
  const { user, lap, printed } = await lostFinisher("Emese");
  await send(user, lap);
  expect(await scan(printed)).toContain("Emese");
  await send(user, lap, printed);
  expect((await restore(user)).certificates).toMatchObject([{ serial: printed.serial }]);
});

test.each([false, true])("a code printed by 0.1.0 works again; another phone was first: %s", async (otherWasFirst) => {
  const [user, lap, printed] = [await restored.signIn("Feri"), newLap(), printOfFirstRelease()];
  const interim = otherWasFirst && (await send(user, lap));
  const { serial } = await send(user, lap, printed);
  // Nothing proves whose that serial was.
  expect(serial).not.toContain(printed.serial);
  expect(await scan(printed)).toMatch(new RegExp(`Feri.*${serial}.*earlier serial`, "s"));
  if (interim) expect(await scan(interim)).toContain(serial);
});

test("a printed certificate is worth nothing without its lap", async () => {
  const printed = printOfFirstRelease();
  expect(await send(await restored.signIn(), newLap(2000), printed)).toBeUndefined();
  expect(await scan(printed)).toBe(404);
});

test("someone else's serial and code are not given, whether lost or held", async () => {
  const { user, lap, printed } = await lostFinisher("Gabi");
  const held = { serial: "VEL-2026-0001", verifyUrl: `${lost.url}/verify/g5AW9_6qw_DEBeMYmleyxQ` };
  for (const claim of [printed, held, { ...printOfFirstRelease(), serial: printed.serial }]) {
    expect((await send(await restored.signIn("Huba"), newLap(), claim)).serial).not.toBe(claim.serial);
  }
  expect([await scan(printed), await scan(held)]).toEqual([404, expect.stringContaining("Kőrösi Anna")]);
  expect((await send(user, lap, printed)).serial).toBe(printed.serial);
});
