import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ride, upload } from "../../../test/rides";
import { testServer } from "../../../test/server";
import { renameCertificate } from "../../services/certificates";

const server = testServer();

async function finisher() {
  const user = await server.signIn();
  const [issued] = (await upload(user, ride({ start: "2027-06-14T07:00:00Z" }))).records.certificates;
  const rename = (name: string, idempotencyKey = randomUUID(), as = user) =>
    as.send("renameCertificate", { params: { id: issued.tourId }, body: { name, idempotencyKey } });
  const pulled = async (since = 0) => (await user.call("pull", { query: { since } })).records.certificates;
  return { user, issued, rename, pulled };
}

test("a correction changes only the name, on the page and for the user's other phones", async () => {
  const { user, issued, rename, pulled } = await finisher();
  const { cursor } = await user.call("pull", { query: { since: 0 } });
  await rename(" Kőszegi Anna ");
  expect(await pulled(cursor)).toEqual([
    { ...issued, facts: { ...issued.facts, name: "Kőszegi Anna" }, correctionsLeft: 2 },
  ]);
  expect(await (await fetch(issued.verifyUrl)).text()).toContain(">Kőszegi Anna</h1>");
});

test("one that is sent twice counts once, and a late retry does not undo the next", async () => {
  const { rename, pulled } = await finisher();
  const key = randomUUID();
  await Promise.all([rename("First", key), rename("First", key)]);
  await rename("First");
  await rename("Second");
  expect((await rename("First", key)).status).toBe(200);
  expect(await pulled()).toMatchObject([{ facts: { name: "Second" }, correctionsLeft: 1 }]);
});

test("the owner has three, also when they come at once, and the operator any number", async () => {
  const { user, issued, rename, pulled } = await finisher();
  const replies = await Promise.all(["Aa", "Bb", "Cc", "Dd", "Ee"].map((name) => rename(name)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409]);
  await renameCertificate(server.context, user.id, issued.tourId, { name: "Kiss Anna" });
  expect(await pulled()).toMatchObject([{ facts: { name: "Kiss Anna" }, correctionsLeft: 0 }]);
});

test("another user, a bad name and an unfinished tour change nothing", async () => {
  const { user, issued, rename, pulled } = await finisher();
  expect((await rename("Mallory", randomUUID(), await server.signIn())).status).toBe(404);
  for (const name of ["", "A", "x".repeat(81), "An\nna"]) expect((await rename(name)).status).toBe(400);
  const { tourId: id } = await upload(user, ride({ start: "2027-06-15T07:00:00Z", lengthM: 1000 }));
  const body = { name: "Kiss Anna", idempotencyKey: randomUUID() };
  expect((await user.send("renameCertificate", { params: { id }, body })).status).toBe(404);
  expect(await pulled()).toEqual([issued]);
});
