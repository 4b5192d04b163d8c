import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { idsOf } from "../../../test/plans";
import { testServer, type TestUser } from "../../../test/server";
import { crowd, twoFriends } from "../../../test/social";

const server = testServer();

const search = async (user: TestUser, query: string) => (await user.call("searchPeople", { body: { query } })).people;
const ask = (user: TestUser, userId: string) => user.send("requestFriend", { body: { userId } });
const answer = (user: TestUser, userId: string, status: string) =>
  user.send("answerFriend", { params: { userId }, body: { status } });
const withStatus = (replies: { status: number }[], status: number) =>
  replies.filter((reply) => reply.status === status);

async function listOf(user: TestUser) {
  const { friends, incoming, outgoing } = await user.call("listFriends");
  return { friends: idsOf(friends), incoming: idsOf(incoming), outgoing: idsOf(outgoing) };
}
const NOBODY = { friends: [], incoming: [], outgoing: [] };

describe("search", () => {
  it("finds a whole name or address however it is typed, and shows only name and tag", async () => {
    const [seeker, sought] = [await server.signIn(), await server.signIn("Őri Győző", "gyozo@example.com")];
    const { ownTag } = await sought.call("listFriends");
    for (const query of ["Őri Győző", "  ŐRI győző ", "Őri Győző".normalize("NFD"), " Gyozo@Example.COM"]) {
      expect(await search(seeker, query)).toEqual([{ id: sought.id, displayName: "Őri Győző", tag: ownTag }]);
    }
    for (const query of ["Őri", "Ori Gyozo", "Őri%", "gyozo@example", "' or 1=1 --"]) {
      expect(await search(seeker, query)).toEqual([]);
    }
  });

  it("gives ten namesakes with different tags, and neither the seeker nor an account without a name", async () => {
    const [seeker, nameless] = [await server.signIn("Kiss Éva"), await server.signIn(null)];
    expect(await search(seeker, "Kiss Éva")).toEqual([]);
    expect(await search(seeker, nameless.email)).toEqual([]);
    await crowd(server, 12, { name: "Kiss Éva" });
    expect(new Set((await search(seeker, "kiss éva")).map(({ tag }) => tag)).size).toBe(10);
  });

  it("puts the owner of an address before those who took it as a name", async () => {
    const [seeker, owner] = [await server.signIn(), await server.signIn("Réka", "reka@example.com")];
    await crowd(server, 10, { name: "reka@example.com" });
    expect((await search(seeker, "reka@example.com"))[0].id).toBe(owner.id);
  });

  it.each(["", "a", "An\0na", "x".repeat(300)])("refuses %j, which nobody can be called", async (query) => {
    const { status, body } = await (await server.signIn()).send("searchPeople", { body: { query } });
    expect([status, body.message]).toEqual([400, expect.stringContaining("neither a display name nor")]);
  });

  it("allows 30 searches by address a day, also when they come at once, and any number by name", async () => {
    const seeker = await server.signIn();
    const byAddress = (index: number) => seeker.send("searchPeople", { body: { query: `p${index}@example.com` } });
    const replies = await Promise.all(Array.from({ length: 33 }, (_, index) => byAddress(index)));
    expect([withStatus(replies, 200).length, withStatus(replies, 429).length]).toEqual([30, 3]);
    expect(await search(seeker, "Nobody")).toEqual([]);
    server.nowMs += MS_PER_DAY;
    await seeker.renew();
    expect((await byAddress(0)).status).toBe(200);
  });
});

describe("requests", () => {
  it("waits once however often it is sent, and makes friends when accepted", async () => {
    const [anna, bence] = [await server.signIn(), await server.signIn()];
    expect(withStatus(await Promise.all([1, 2, 3].map(() => ask(anna, bence.id))), 200)).toHaveLength(3);
    expect(await listOf(anna)).toEqual({ ...NOBODY, outgoing: [bence.id] });
    expect(await listOf(bence)).toEqual({ ...NOBODY, incoming: [anna.id] });

    expect((await answer(bence, anna.id, "accepted")).status).toBe(200);
    expect((await answer(bence, anna.id, "accepted")).status).toBe(200);
    await ask(anna, bence.id);
    expect(await listOf(anna)).toEqual({ ...NOBODY, friends: [bence.id] });
    expect(await listOf(bence)).toEqual({ ...NOBODY, friends: [anna.id] });
  });

  it("accepts crossed requests, also at the same instant", async () => {
    const people = await Promise.all(Array.from({ length: 5 }, () => server.signIn()));
    const others = (user: TestUser) => people.filter((other) => other !== user);
    const replies = await Promise.all(people.flatMap((user) => others(user).map(({ id }) => ask(user, id))));
    expect(withStatus(replies, 200)).toHaveLength(20);
    for (const user of people) expect(await listOf(user)).toEqual({ ...NOBODY, friends: idsOf(others(user)).sort() });
  });

  it("clears a declined or withdrawn request for both, and lets either ask anew", async () => {
    const [anna, bence] = [await server.signIn(), await server.signIn()];
    await ask(anna, bence.id);
    await answer(bence, anna.id, "declined");
    expect([await listOf(anna), await listOf(bence)]).toEqual([NOBODY, NOBODY]);
    expect((await answer(bence, anna.id, "accepted")).status).toBe(404);

    await ask(bence, anna.id);
    expect(await listOf(anna)).toEqual({ ...NOBODY, incoming: [bence.id] });
    await bence.call("withdrawRequest", { params: { userId: anna.id } });
    expect([await listOf(anna), await listOf(bence)]).toEqual([NOBODY, NOBODY]);
  });

  it("gives 404 to all but the one whom a request or friendship concerns", async () => {
    const [anna, bence, stranger, nameless] = await Promise.all(
      ["Anna", "Bence", "Csilla", null].map((name) => server.signIn(name)),
    );
    await ask(anna, bence.id);
    const replies = await Promise.all([
      ask(anna, anna.id),
      ask(anna, randomUUID()),
      ask(anna, nameless.id),
      answer(anna, bence.id, "accepted"),
      answer(stranger, anna.id, "accepted"),
      bence.send("withdrawRequest", { params: { userId: anna.id } }),
      stranger.send("withdrawRequest", { params: { userId: bence.id } }),
      anna.send("dropFriend", { params: { userId: bence.id } }),
    ]);
    expect(withStatus(replies, 404)).toHaveLength(replies.length);
    expect((await ask(nameless, anna.id)).body.code).toBe("profile_required");
    expect(await listOf(anna)).toEqual({ ...NOBODY, outgoing: [bence.id] });
  });

  it("allows 20 a day; withdrawing gives none back, and repeating or accepting takes none", async () => {
    const [anna, bence] = [await server.signIn(), await server.signIn()];
    const ids = await crowd(server, 23);
    const replies = await Promise.all(ids.map((id) => ask(anna, id)));
    expect([withStatus(replies, 200).length, withStatus(replies, 429).length]).toEqual([20, 3]);

    const [userId] = (await listOf(anna)).outgoing;
    expect((await ask(anna, userId)).status).toBe(200);
    await anna.call("withdrawRequest", { params: { userId } });
    expect((await ask(anna, userId)).headers.get("retry-after")).toBe("86400");
    await ask(bence, anna.id);
    expect(idsOf((await ask(anna, bence.id)).body.friends)).toEqual([bence.id]);
  });

  it("stops at 500 friends, whoever accepts", async () => {
    const [anna, ...others] = await Promise.all([1, 2, 3, 4, 5].map(() => server.signIn()));
    await crowd(server, 499, { friendOf: anna });
    for (const { id } of others) await ask(anna, id);
    const replies = await Promise.all(others.map((other) => answer(other, anna.id, "accepted")));
    expect(replies.filter(({ body }) => body.code === "too_many_friends")).toHaveLength(3);
    expect((await listOf(anna)).friends).toHaveLength(500);
    expect((await ask(anna, (await server.signIn()).id)).body.code).toBe("too_many_friends");
  });
});

describe("friends", () => {
  it("sorts accented names beside their plain letters", async () => {
    const anna = await server.signIn();
    for (const name of ["Zita", "ödön", "Ábel", "Bori"]) await crowd(server, 1, { name, friendOf: anna });
    const { friends } = await anna.call("listFriends");
    expect(friends.map(({ displayName }) => displayName)).toEqual(["Ábel", "Bori", "ödön", "Zita"]);
  });

  it("ends a friendship for both, but not by a withdrawal that came too late", async () => {
    const [anna, bence] = await twoFriends(server);
    expect((await anna.send("withdrawRequest", { params: { userId: bence.id } })).status).toBe(404);
    await bence.call("dropFriend", { params: { userId: anna.id } });
    expect([await listOf(anna), await listOf(bence)]).toEqual([NOBODY, NOBODY]);
  });
});
