import { eq } from "drizzle-orm";
import { decodeJwt } from "jose";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { clientOf } from "../../../test/client";
import { ride, upload } from "../../../test/rides";
import { testServer } from "../../../test/server";
import { users } from "../../db/schema";
import { wasDeleted } from "../../services/accounts";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const server = testServer();
const ask = (email: string, visitor = server.visitor()) => visitor.send("requestCode", { body: { email } });
const verify = (email: string, code = server.codeFor(email), idempotencyKey?: string) =>
  server.visitor().send("verifyCode", { body: { email, code, idempotencyKey } });
const wrongCode = (email: string) => (server.codeFor(email) === "00000000" ? "00000001" : "00000000");
const refresh = (refreshToken: string) => server.visitor().send("refreshTokens", { body: { refreshToken } });

describe("signing in", () => {
  test("an address is the same in any case, and a pasted code may have spaces", async () => {
    const first = await server.signIn("Őzike", "őzike@example.hu");
    server.nowMs += MINUTE;
    await ask("  ŐZIKE@Example.hu ");
    const code = server.codeFor("őzike@example.hu");
    const { body } = await verify("Őzike@example.HU", ` ${code.slice(0, 4)} ${code.slice(4)}\n`);
    expect(body.user).toEqual({
      id: first.id,
      email: "őzike@example.hu",
      displayName: "Őzike",
      certificateName: null,
      displayNameAtMs: server.nowMs - MINUTE,
      certificateNameAtMs: 0,
      createdAtMs: server.nowMs - MINUTE,
    });
  });

  test("a known and an unknown address get the same answer, in the language asked for", async () => {
    const { email } = await server.signIn();
    server.nowMs += MINUTE;
    const unknown = await server.visitor().send("requestCode", { body: { email: "new@example.com", language: "hu" } });
    expect(server.mails.at(-1)!.subject).toContain("belépési kód");
    expect(await ask(email)).toMatchObject({ status: unknown.status, body: unknown.body });
  });

  test("a code works once, even when sent ten times at once", async () => {
    await ask("once@example.com");
    const replies = await Promise.all(Array.from({ length: 10 }, () => verify("once@example.com")));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test("a code works again for the key that it was used with, even after its last try, and for nobody else", async () => {
    const [email, key] = ["retry@example.com", randomUUID()];
    await ask(email);
    const code = server.codeFor(email);
    for (let guess = 0; guess < 4; guess++) await verify(email, wrongCode(email), key);
    const { user } = (await verify(email, code, key)).body;

    for (const other of [undefined, randomUUID()])
      expect((await verify(email, code, other)).body.code).toBe("code_expired");
    expect((await verify(email, wrongCode(email), key)).body.code).toBe("code_wrong");
    expect(await clientOf(server.url, (await verify(email, code, key)).body).call("getMe")).toEqual(user);
    server.nowMs += 10 * MINUTE;
    expect((await verify(email, code, key)).body.code).toBe("code_expired");
  });

  test("of ten phones with one code, one gets in, and its key gets five tries", async () => {
    const [email, keys] = ["race@example.com", Array.from({ length: 10 }, () => randomUUID())];
    await ask(email);
    const replies = await Promise.all(keys.map((key) => verify(email, undefined, key)));
    const winners = keys.filter((_, index) => replies[index].status === 200);
    expect(winners).toHaveLength(1);
    for (let guess = 0; guess < 5; guess++) await verify(email, undefined, randomUUID());
    expect((await verify(email, undefined, winners[0])).body.code).toBe("code_expired");
  });

  test("a code lasts ten minutes", async () => {
    await ask("quick@example.com");
    await ask("slow@example.com");
    server.nowMs += 10 * MINUTE - 1;
    expect((await verify("quick@example.com")).status).toBe(200);
    server.nowMs += 1;
    expect((await verify("slow@example.com")).body.code).toBe("code_expired");
  });

  test("a code has five tries, and an address twenty a day", async () => {
    const email = "guess@example.com";
    for (let round = 0; round < 4; round++) {
      await ask(email);
      const replies = await Promise.all(Array.from({ length: 8 }, () => verify(email, wrongCode(email))));
      expect(replies.filter(({ body }) => body.code === "code_wrong")).toHaveLength(5);
      expect((await verify(email)).body.code).toBe("code_expired");
      server.nowMs += MINUTE;
    }
    await ask(email);
    expect((await verify(email)).status).toBe(429);
    server.nowMs += DAY;
    await ask(email);
    expect((await verify(email)).status).toBe(200);
  });

  test("an address gets one mail a minute and ten a day; a refused request counts for nothing", async () => {
    const email = "eager@example.com";
    for (let mail = 0; mail < 9; mail++) {
      expect((await ask(email)).status).toBe(200);
      server.nowMs += 20_000;
      const early = await ask(email);
      expect([early.status, early.headers.get("retry-after"), early.body.retryAfterSeconds]).toEqual([429, "40", 40]);
      server.nowMs += 40_000;
    }
    expect((await ask(email)).status).toBe(200);
    server.nowMs += MINUTE;
    expect((await ask(email)).body.retryAfterSeconds).toBe((DAY - 10 * MINUTE) / 1000);
  });

  test("a network gets sixty mails an hour, whichever of its IPv6 addresses asks", async () => {
    const from = (host: number) => clientOf(server.url, { ip: `2001:db8::${host}` });
    for (let mail = 1; mail <= 60; mail++) expect((await ask(`n${mail}@example.com`, from(mail))).status).toBe(200);
    expect((await ask("n61@example.com", from(61))).status).toBe(429);
    expect((await ask("n61@example.com")).status).toBe(200);
  });

  test("failed mails are reported, and use up none of the network's or the address's limits", async () => {
    const [email, visitor] = ["outage@example.com", server.visitor()];
    server.mailIsDown = true;
    for (let attempt = 0; attempt < 61; attempt++) expect((await ask(email, visitor)).body.code).toBe("mail_failed");
    server.mailIsDown = false;
    server.nowMs += 20_000;
    expect((await ask(email, visitor)).status).toBe(200);
    expect((await ask(email, visitor)).body.retryAfterSeconds).toBe(60);
  });

  test("a failed mail leaves the code that the user holds as it is, with its tries", async () => {
    const [holder, guesser] = ["holder@example.com", "guesser@example.com"];
    for (const email of [holder, guesser]) await ask(email);
    for (let guess = 0; guess < 5; guess++) await verify(guesser, wrongCode(guesser));
    server.nowMs += MINUTE;
    server.mailIsDown = true;
    for (const email of [holder, guesser]) expect((await ask(email)).body.code).toBe("mail_failed");
    server.mailIsDown = false;
    expect((await verify(holder)).status).toBe(200);
    expect((await verify(guesser)).body.code).toBe("code_expired");
  });

  test.each([
    "anna",
    "a@b",
    "a@example.com, b@example.com",
    "a@example.com\r\nBcc: b@example.com",
    "A <a@example.com>",
  ])("%j is no address", async (email) => {
    expect((await ask(email)).body.message).toBe("email: This is not an e-mail address.");
  });
});

describe("tokens", () => {
  test("an access token lasts 15 minutes, a refresh token 90 days, and neither does the other's job", async () => {
    const user = await server.signIn();
    expect(decodeJwt(user.accessToken)).toMatchObject({ sub: user.id, exp: Math.floor(server.nowMs / 1000) + 900 });
    expect((await clientOf(server.url, { accessToken: user.refreshToken }).send("getMe")).status).toBe(401);
    expect((await refresh(user.accessToken)).body.code).toBe("refresh_refused");
    server.nowMs += 15 * MINUTE;
    expect((await user.send("getMe")).body.code).toBe("unauthorized");
    server.nowMs += 89 * DAY;
    expect((await refresh(user.refreshToken)).status).toBe(200);
    server.nowMs += DAY;
    expect((await refresh(user.refreshToken)).body.code).toBe("refresh_refused");
  });

  test("a lost reply to a refresh costs nothing, and reuse after the successor revokes only that device", async () => {
    const phone = await server.signIn();
    server.nowMs += MINUTE;
    const tablet = await server.signIn(null, phone.email);

    await refresh(phone.refreshToken);
    const second = (await refresh(phone.refreshToken)).body;
    await refresh(second.refreshToken);
    const third = (await refresh(second.refreshToken)).body;
    expect((await clientOf(server.url, third).send("getMe")).status).toBe(200);

    expect((await refresh(phone.refreshToken)).body.code).toBe("refresh_refused");
    expect((await refresh(third.refreshToken)).body.code).toBe("refresh_refused");
    expect((await clientOf(server.url, third).send("getMe")).status).toBe(401);
    expect((await tablet.send("getMe")).status).toBe(200);
  });

  test("signing out stops both tokens at once, and can be repeated", async () => {
    const user = await server.signIn();
    const body = { refreshToken: user.refreshToken };
    await user.call("signOut", { body });
    await user.call("signOut", { body });
    expect((await user.send("getMe")).status).toBe(401);
    expect((await refresh(user.refreshToken)).status).toBe(401);
  });
});

test("a deletion is still known after the server's secret has changed", async () => {
  const user = await server.signIn();
  await user.call("deleteMe");
  expect(await wasDeleted({ ...server.context, secret: "another" }, user.id)).toBe(true);
});

describe("the profile", () => {
  test("each name keeps its latest edit, and one without a time or from the future is of now", async () => {
    const user = await server.signIn("Anna");
    const startMs = server.nowMs;
    server.nowMs += 10 * MINUTE;
    async function save(name: string, minutes: number[]) {
      const [displayNameAtMs, certificateNameAtMs] = minutes.map((minute) => startMs + minute * MINUTE);
      const body = { displayName: name, certificateName: name, displayNameAtMs, certificateNameAtMs };
      const { displayName, certificateName } = await user.call("updateMe", { body });
      return [displayName, certificateName];
    }
    expect(await save("Five", [5, 5])).toEqual(["Five", "Five"]);
    expect(await save("Mixed", [4, 6])).toEqual(["Five", "Mixed"]);
    const seeker = await server.signIn();
    expect((await seeker.call("searchPeople", { body: { query: "five" } })).people).toHaveLength(1);

    expect(await save("Untimed", [])).toEqual(["Untimed", "Untimed"]);
    expect(await save("Ahead", [9, 600])).toEqual(["Untimed", "Ahead"]);
    server.nowMs += MINUTE;
    expect(await save("Eleven", [11, 11])).toEqual(["Eleven", "Eleven"]);
  });

  test("names are trimmed, composed and counted in code points", async () => {
    const user = await server.signIn(null);
    const body = { displayName: ` ${"🚲".repeat(40)} `, certificateName: "O\u030bzike" };
    expect(await user.call("updateMe", { body })).toMatchObject({
      displayName: "🚲".repeat(40),
      certificateName: "Őzike",
    });
    await user.call("updateMe", { body: { displayName: "Anna", certificateName: "  " } });
    expect(await user.call("getMe")).toMatchObject({ displayName: "Anna", certificateName: null });
  });

  test.each([
    ["zero-width spaces", "\u200b\u200b"],
    ["Hangul fillers", "\u115f\u1160\u3164\uffa0"],
    ["tags", "\u{e0041}\u{e006e}\u{e007f}"],
    ["variation selectors", "\ufe0f\u{e0100}"],
    ["blank signs round a space", "\u2800 \u{1d159}"],
    ["joiners and bare accents", "\u034f\u2063\u180e\u0301"],
  ])("%s make no name", async (_, name) => {
    const user = await server.signIn();
    for (const body of [{ displayName: name }, { displayName: "Anna", certificateName: name }]) {
      expect((await user.send("updateMe", { body })).body.message).toMatch(/Name: The name has no visible character/);
    }
  });

  test.each(["🚴\u200d♀\ufe0f", "🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}", "علی\u200cرضا", "민준"])(
    "%s is a name",
    async (displayName) =>
      expect(await (await server.signIn(displayName)).call("getMe")).toMatchObject({ displayName }),
  );

  test("an invisible name that is stored already still opens", async () => {
    const user = await server.signIn();
    await server.context.db.update(users).set({ displayName: "\u115f\u115f" }).where(eq(users.id, user.id));
    await upload(user, ride({ start: server.nowMs - DAY, lengthM: 500 }));
    expect((await user.call("getMe")).displayName).toBe("\u115f\u115f");
    expect((await user.call("getLeaderboard", { query: { lake: "velence" } })).rows).toHaveLength(1);
  });

  test.each([
    ["🚲", "too short"],
    ["x".repeat(41), "too long: over 40 characters"],
    ["An\u202ena", "text-direction"],
    ["An\u0000na", "control"],
    ["An\ud800na", "control"],
  ])("the name %j is refused: %s", async (displayName, cause) => {
    const { status, body } = await (await server.signIn(null)).send("updateMe", { body: { displayName } });
    expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
  });
});
