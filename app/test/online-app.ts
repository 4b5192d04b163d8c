// The app as its navigator starts it, with sync running, on the fake phone.
import { restore } from "../../backend/test/rides";
import { network, type Server } from "./api/network";
import { apiUser, mailedCode, newEmail } from "./api/users";
import { alongRoute, idle, launchApp, newPhone, rows, travel } from "./app";
import { killApp, phone, resetPhone, setOnline } from "./fakes/phone";

export const BIKE = { lakeId: "velence", mode: "bike" } as const;

type Stretch = { fromM?: number; lengthM: number; intervalSeconds?: number };

export async function launchOnline(server: Server) {
  const base = await launchApp();
  require("@/services/query-client").followDeviceState();
  await idle();
  const scheduler = require("@/services/sync/scheduler");
  const account = require("@/services/account");
  const { saveProfile } = require("@/services/profile");
  const { deleteSession } = require("@/services/tours/delete-session");
  const { syncStatusAtom } = require("@/atoms/app");
  const runtime = phone.runtime;
  scheduler.startSync();

  const app = {
    ...base,
    ...account,
    ...require("@/api/request"),
    ...require("@/services/tours/abandon-tour"),
    isAlive: () => phone.runtime === runtime,
    failure: () => base.store.get(syncStatusAtom).failure,

    /** Waits until no round is running, or the app has been killed. It starts none. */
    async quiet() {
      do await idle();
      while (app.isAlive() && base.store.get(syncStatusAtom).running);
    },
    async sync(options?: { retryRefused: boolean }) {
      void scheduler.syncNow(options);
      await app.quiet();
    },
    rename: (displayName: string, certificateName: string | null = null) =>
      saveProfile({ displayName, certificateName }),

    /** With no address, as a new user named Anna. Gives the address. */
    async signInAs(email?: string) {
      const address = email ?? newEmail();
      await account.signIn(address, await mailedCode(server, address));
      if (!email) await app.rename("Anna");
      await app.quiet();
      return address;
    },

    /** Cycles along Velence in the open session, or in a new one, and leaves it recording. */
    async ride(stretch: Stretch) {
      await base.startRecording(BIKE);
      const fixes = alongRoute({ speedKmh: 20, intervalSeconds: 10, ...stretch });
      await travel(fixes, 500);
      return fixes;
    },
    /** The same up to Finish and the round after it. Gives the session's id. */
    async record(stretch: Stretch, cutAtMs?: (fixes: any[]) => number) {
      const fixes = await app.ride(stretch);
      const id = await base.finish(cutAtMs?.(fixes));
      await app.quiet();
      return id;
    },
    deleteSession: (id: string) => deleteSession(rows(`select key from sessions where id = '${id}'`)[0].key),
    /** Goes offline, and leaves a discard and an abandoned tour that the server has yet to hear of. */
    async discardAndAbandonOffline() {
      await app.record({ lengthM: 500 });
      await app.ride({ fromM: 500, lengthM: 500 });
      await app.sync();
      setOnline(false);
      await app.discardRecording();
      await app.abandonTour(rows("select id from tours")[0].id);
    },
    async reconnect() {
      setOnline(true);
      await app.quiet();
    },
  };
  await app.quiet();
  return app;
}

/** A new phone, with a new user signed in. */
export async function launchAsNewUser(server: Server) {
  newPhone();
  const app = await launchOnline(server);
  return { app, email: await app.signInAs() };
}

/** Puts the phone in hand away, with its app closed, and takes a new one or one that was put away before. */
export function switchPhone(to?: object): object {
  killApp();
  const putAway = { ...phone };
  phone.sqlite = { ...phone.sqlite, file: null };
  resetPhone();
  Object.assign(phone, to, { runtime: phone.runtime });
  return putAway;
}

/** Puts the phone in hand away, and signs in on a new one. */
export async function signInOnAnotherPhone(server: Server, email: string) {
  const putAway = switchPhone();
  const app = await launchOnline(server);
  await app.signInAs(email);
  return { app, putAway };
}

const byId = (a: any, b: any) => a.id.localeCompare(b.id);

/** What the phone holds of a user, in the form of `onServer`. */
export function onPhone(userId: string) {
  const owned = (table: string, join = "") => rows(`select * from ${table} ${join} where user_id = '${userId}'`);
  return {
    sessions: owned("sessions", "left join measurements on session_key = key")
      .map(({ id, tour_id, state, point_count, measurement }) => {
        return { id, tourId: tour_id, state, pointCount: point_count, measurement: JSON.parse(measurement) };
      })
      .sort(byId),
    tours: owned("tours")
      .map(({ id, status, covered_km, moving_seconds }) => ({ id, status, km: covered_km, seconds: moving_seconds }))
      .sort(byId),
    medals: owned("medal_awards")
      .map((medal) => ({ id: medal.medal_id, atMs: medal.awarded_at_ms }))
      .sort(byId),
    certificates: owned("certificates")
      .map(({ tour_id, serial, facts }) => ({ id: tour_id, serial, facts: JSON.parse(facts) }))
      .sort(byId),
    coupons: owned("coupons")
      .sort((a, b) => a.challenge_id.localeCompare(b.challenge_id))
      .map((coupon) => JSON.parse(coupon.confirmed)),
  };
}

/** What the server holds of a user, asked as another device of theirs. A phone does not keep an active tour with no session. */
export async function onServer(server: Server, email: string) {
  const switches = { ...network };
  Object.assign(network, { fault: () => undefined, calls: [] });
  const user = await apiUser(server, undefined, email);
  const { sessions, tours, medals, certificates, coupons } = await restore(user);
  Object.assign(network, switches);
  const records = {
    sessions: sessions
      .map(({ id, tourId, state, pointCount, measurement }) => ({ id, tourId, state, pointCount, measurement }))
      .sort(byId),
    tours: tours
      .filter(({ id, status }) => status !== "active" || sessions.some(({ tourId }) => tourId === id))
      .map(({ id, status, coveredKm, movingSeconds }) => ({ id, status, km: coveredKm, seconds: movingSeconds }))
      .sort(byId),
    medals: medals.map((medal) => ({ id: medal.medalId, atMs: medal.awardedAtMs })).sort(byId),
    certificates: certificates.map(({ tourId, serial, facts }) => ({ id: tourId, serial, facts })).sort(byId),
    coupons: coupons.sort((a, b) => a.challengeId.localeCompare(b.challengeId)),
  };
  return { user, records };
}

/** Phone and server hold the same, and nothing waits to be sent. Gives what they hold. */
export async function expectInStep(server: Server, email: string) {
  const { user, records } = await onServer(server, email);
  expect(onPhone(user.id)).toEqual(records);
  const waiting = `select id from sessions where sync_state != 'synced' and user_id = '${user.id}'
    union select session_id from discards union select id from tours where abandon_pending
    union select user_id from profiles where upload_pending`;
  expect(rows(waiting)).toEqual([]);
  return { user, ...records };
}

export const syncStates = () => rows("select sync_state from sessions order by key").map((row) => row.sync_state);
