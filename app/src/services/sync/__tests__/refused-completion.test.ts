import { network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { rows } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { launchAsNewUser, syncStates } from "@test/online-app";

const server = serverForTests();
const statuses = () => rows("select status from tours order by started_at_ms").map((tour) => tour.status);
const serials = () => rows("select serial from certificates").map((certificate) => certificate.serial);

test.each([
  ["its second session", 15_000, 5000, ["completed", "active"]],
  ["its only session", 0, 29_000, ["completed", "completed"]],
])("a tour stays apart from the next while %s is refused", async (_, syncedM, nextM, expected) => {
  const { app } = await launchAsNewUser(server);
  if (syncedM) await app.record({ lengthM: syncedM + 100 });
  setOnline(false);
  const id = await app.record({ fromM: syncedM, lengthM: 29_100 - syncedM });
  await app.record({ lengthM: nextM });

  network.fault = (call) => call.body?.includes(id) && refusal("fix_in_future");
  await app.reconnect();
  expect(syncStates().slice(-2)).toEqual(["refused", "synced"]);
  expect(statuses()).toEqual(expected);

  network.fault = () => undefined;
  await app.sync();
  expect(statuses()).toEqual(expected);
  expect(serials()).toEqual(
    expected.filter((status) => status === "completed").map(() => expect.stringMatching(/^VEL-/)),
  );
});
