import { formatDuration } from "@lake-trail/core/calendar";
import { getTableName, is, sql } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { newTour, ride, upload } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";
import * as schema from "../../db/schema";
import { deleteExpired } from "../../services/database";

const server = testServer();

async function open(url: string, init?: RequestInit) {
  const reply = await fetch(new URL(url, server.url), init);
  const markup = await reply.text();
  const text = markup.replace(/<style>.*<\/style>|<[^>]*>/gs, " ").replace(/\s+/g, " ");
  return { status: reply.status, markup, text };
}
const submit = (fields: Record<string, string>) =>
  open("/delete-account?lang=hu", { method: "POST", body: new URLSearchParams(fields) });
const finishLap = async (user: TestUser) =>
  (await upload(user, ride({ start: "2027-06-14T07:00:00Z" }))).records.certificates[0];

async function tablesWithRows(): Promise<string[]> {
  const tables = Object.values(schema).filter((table) => is(table, PgTable)) as PgTable[];
  const counts = await Promise.all(tables.map((table) => server.context.db.$count(table, sql`true`)));
  return tables
    .filter((_, index) => counts[index] > 0)
    .map(getTableName)
    .sort();
}

describe("deleting an account", () => {
  // First in the file: it needs a database with no other user.
  test("leaves no row of the user, stops the tokens and takes the verification page away", async () => {
    const user = await server.signIn();
    await upload(user, ride({ start: "2027-06-13T07:00:00Z", tour: newTour(), lengthM: 500 }));
    const { verifyUrl } = await finishLap(user);
    await user.call("discardSession", { params: { id: randomUUID() } });
    server.nowMs += 60_000;
    await submit({ email: user.email });
    expect(await tablesWithRows()).toEqual(
      expect.arrayContaining(["track_chunks", "merged_tours", "mailed_codes", "standings"]),
    );

    await user.call("deleteMe");
    expect((await user.send("getMe")).status).toBe(401);
    expect((await user.send("refreshTokens", { body: { refreshToken: user.refreshToken } })).status).toBe(401);
    expect((await open(verifyUrl)).status).toBe(404);
    const impersonal = [
      "deleted_accounts",
      "deleted_coupon_counts",
      "finisher_counts",
      "generated_settings",
      "lake_versions",
      "partners",
    ];
    expect(await tablesWithRows()).toEqual([...impersonal, "deleted_coupons", "rate_limits"].sort());
    server.nowMs += 25 * 3_600_000;
    await deleteExpired(server.context);
    expect(await tablesWithRows()).toEqual([...impersonal, "deleted_coupons"].sort());
    expect((await open("/privacy")).text).toContain("a keyed hash of your e-mail address stays for a year");

    expect((await finishLap(await server.signIn("Anna", user.email))).serial).toMatch(/^VEL-2027-0002-\w{4}$/);
  });

  test("works without the app, by a code that does nothing else", async () => {
    const user = await server.signIn();
    const { email } = user;
    server.nowMs += 60_000;
    await user.call("requestCode", { body: { email } });
    expect(await submit({ email, code: server.codeFor(email) })).toMatchObject({ status: 400 });

    server.nowMs += 60_000;
    expect((await submit({ email: ` ${email.toUpperCase()}` })).text).toContain(email);
    const code = server.codeFor(email);
    expect(server.mails.at(-1)!.subject).toContain("törléséhez");
    expect((await user.send("verifyCode", { body: { email, code } })).status).toBe(400);
    expect((await submit({ email, code: "123" })).text).toContain("8 számjegyből");
    expect((await submit({ email })).status).toBe(429);
    expect((await user.send("getMe")).status).toBe(200);

    expect((await submit({ email, code })).text).toContain("A fiókodat töröltük");
    expect((await user.send("getMe")).status).toBe(401);
  });

  test("its form can be sent again, and then hits no account that was made since", async () => {
    const { email } = await server.signIn();
    server.nowMs += 60_000;
    const key = (await submit({ email })).markup.match(/name="key" value="(.+?)"/)![1];
    const form = { email, key, code: server.codeFor(email) };
    for (const { text } of [...(await Promise.all([submit(form), submit(form)])), await submit(form)])
      expect(text).toContain("A fiókodat töröltük");

    server.nowMs += 60_000;
    const returned = await server.signIn("Anna", email);
    expect([(await submit(form)).status, (await returned.send("getMe")).status]).toEqual([400, 200]);
  });

  test("a mistyped address comes back as text", async () => {
    const { status, markup } = await submit({ email: '"><b>anna' });
    expect(status).toBe(400);
    expect(markup).toContain('value="&#34;&#62;&#60;b&#62;anna"');
  });
});

describe("the verification page", () => {
  test("shows the frozen facts in the reader's language, with the name as text", async () => {
    const user = await server.signIn();
    await user.call("updateMe", { body: { displayName: "Anna", certificateName: "<i>Kőszegi</i> & Szűcs" } });
    const { verifyUrl, serial, facts } = await finishLap(user);
    await user.call("updateMe", { body: { displayName: "Renamed" } });
    const km = (facts.distanceM / 1000).toFixed(2);

    const english = await open(verifyUrl, { headers: { "accept-language": "de-DE,en;q=0.8,hu;q=0.5" } });
    for (const fact of [serial, "cycled all the way round Lake Velence", "14 June 2027", `${km} km`, "28.9 km"]) {
      expect(english.text).toContain(fact);
    }
    expect(english.markup).toContain("&#60;i&#62;Kőszegi&#60;/i&#62; &#38; Szűcs");
    expect(english.markup).not.toContain(user.email);

    const hungarian = await open(verifyUrl, { headers: { "accept-language": "hu-HU,en;q=0.8" } });
    expect(hungarian.text).toContain("a Velencei-tavat a hivatalosan 28,9 km-es körön");
    expect(hungarian.text).toContain(`2027. június 14. Megtett táv ${km.replace(".", ",")} km`);
    expect((await open(`${verifyUrl}?lang=hu`)).text).toBe(hungarian.text);
  });

  test("names the official length once, and tells of a one-day lap what its summary does", async () => {
    const lap = ride({ start: "2027-06-14T07:00:00Z" });
    const isSilent = ({ timeMs }) => Math.abs(timeMs - Date.parse("2027-06-14T07:30:00Z")) < 300_000;
    const points = lap.points.filter((point) => !isSilent(point)).map((point, seq) => ({ ...point, seq }));
    const { records } = await upload(await server.signIn(), { ...lap, points, pointCount: points.length });
    const { distanceM, movingSeconds, holes } = records.sessions[0].measurement;
    const km = (metres: number) => `${(Math.round(metres / 10) / 100).toFixed(2)} km`;

    const text = (await open(records.certificates[0].verifyUrl)).text;
    expect(text.match(/28\.9 km/g)).toHaveLength(1);
    expect(text).toContain(
      `Total distance ${km(distanceM)} Bridged without GPS ${km(holes![0].distanceM)} Moving time ${formatDuration(movingSeconds)}`,
    );
    expect(text).toMatch(
      /Pákozd – Sukoró – Velence – Gárdony – Agárd – Pákozd Start 09:00 Finish 10:\d\d Direction Clockwise/,
    );
    expect(text).toContain("Issued by Lake Trail Demo");
  });

  test("has a preview, keeps out of search engines, and opens with a closing slash", async () => {
    const user = await server.signIn();
    await user.call("updateMe", { body: { displayName: 'Anna "Őz"' } });
    const { verifyUrl } = await finishLap(user);
    const { markup } = await open(verifyUrl);
    expect(markup).toContain('<meta property="og:title" content="Valid certificate: Anna &#34;Őz&#34;"');
    expect(markup).toMatch(/"og:description" content="Anna &#34;Őz&#34; cycled [^"]* 14 June 2027"/);
    expect(markup).toContain('<meta name="robots" content="noindex"');
    expect(await open(`${verifyUrl}/`)).toMatchObject({ status: 200, markup });
  });

  test("is found only by its whole address, never by the serial", async () => {
    const { verifyUrl, serial } = await finishLap(await server.signIn());
    expect(verifyUrl).toMatch(/\/verify\/[\w-]{24}$/);
    for (const url of [verifyUrl.slice(0, -1), `/verify/${serial}`, "/verify/%00", "/verify/"]) {
      expect(await open(url)).toMatchObject({ status: 404, text: expect.stringContaining("No such certificate") });
    }
  });
});

test("the privacy notice is in both languages", async () => {
  expect((await open("/privacy")).text).toContain("What others see");
  expect((await open("/privacy?lang=hu")).text).toContain("Mit látnak mások?");
  expect((await open("/privacy")).text).toContain("when and where each was redeemed");
});
