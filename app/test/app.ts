// Runs the app without screens on the fake phone, through launches and kills, on jest's fake clock.
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { pendingCommands } from "./api/real-server";
import { deliver } from "./fakes/gps";
import { killApp, phone, resetPhone } from "./fakes/phone";

export const START_MS = Date.UTC(2026, 5, 6, 6);

function stopClockAt(now: number) {
  jest.useFakeTimers({ now, doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"] });
}

/** A new phone with the clock at `START_MS`. Time stands still unless a test moves it. */
export function newPhone(os: "ios" | "android" = "android") {
  stopClockAt(START_MS);
  resetPhone();
  phone.os = os;
}

/** Lets everything run that does not wait for a timer, calls to the real server included. */
export async function idle() {
  do {
    await Promise.allSettled(pendingCommands);
    await new Promise((resolve) => setImmediate(resolve));
  } while (pendingCommands.size > 0);
}

/** Awaits work that may wait for timers, moving the clock only as far as it needs. */
export async function finished<T>(work: Promise<T>): Promise<T> {
  let done = false;
  const watched = work.finally(() => (done = true));
  watched.catch(() => {});
  for (let waitedMs = 0; await idle(), !done; waitedMs += 100) {
    if (waitedMs > 60_000) throw new Error("The work never finished.");
    jest.advanceTimersByTime(100);
  }
  return watched;
}

export async function wait(milliseconds: number) {
  await idle();
  await jest.advanceTimersByTimeAsync(milliseconds);
  await idle();
}

/** Kills any running app, and leaves the phone as the OS has it when it starts one for the task. */
function killRunningApp() {
  killApp();
  const nowMs = Date.now();
  jest.clearAllTimers();
  // Clearing the timers also winds the clock back.
  jest.setSystemTime(nowMs);
  phone.appState = "background";
}

function controlsOf(recorder) {
  require("react-native").Platform.OS = phone.os;
  const store = require("jotai").getDefaultStore();
  const atoms = require("@/atoms/recording");
  return {
    ...require("@/services/stored-data"),
    ...require("@/data/database"),
    recorder,
    store,
    startRecording: (options) => recorder.start(options),
    pauseRecording: () => recorder.pause(),
    resumeRecording: () => recorder.resume(),
    finishRecording: (sessionKey: number) => recorder.finish(sessionKey),
    discardRecording: () => recorder.discard(),
    /** Finishes the open session, and gives its id. */
    async finish(cutAtMs?: number) {
      const { sessionKey } = store.get(atoms.openRecordingAtom);
      const [{ id }] = rows(`select id from sessions where key = ${sessionKey}`);
      await finished(recorder.finish(sessionKey, cutAtMs));
      return id;
    },
    /** What the screens would show, by the start of its atom's name: "openRecording", "liveReading" and so on. */
    shown: (part: string) => store.get(atoms[`${part}Atom`]),
  };
}

/** Kills the app and builds a new recorder, as a launch for the task does. `errors` lists where it reported one. */
export function headlessRecorder() {
  killRunningApp();
  const databaseModule = require("@/data/database");
  const database = databaseModule.createDatabase();
  // The services around the recorder must share its connection.
  Object.assign(databaseModule, database);
  const errors: string[] = [];
  jest.spyOn(require("@/services/log"), "reportError").mockImplementation((where: any) => void errors.push(where));
  const { Recorder } = require("@/services/recording/recorder");
  const { deviceSource } = require("@/services/location/device-source");
  return { ...controlsOf(new Recorder(deviceSource, require("@/services/clock").clock, database)), errors };
}

/** The same, as a launch by the user does: with a view for the screens. */
export async function launchRecorder() {
  const app = headlessRecorder();
  phone.appState = "active";
  const userId = await app.read((db) => require("@/data/settings").getSetting(db, "currentUserId"));
  app.store.set(require("@/atoms/app").currentUserIdAtom, userId ?? "local");
  app.store.set(require("@/atoms/recording").recordingViewAtom, null);
  await require("@/services/lakes").storeBundledLakes();
  await require("@/services/recording/view").connectRecorder(app.recorder);
  return app;
}

/** Kills the app and forgets all of its modules, with the state of sync, sign-in and queries. */
export function newRuntime() {
  killRunningApp();
  jest.resetModules();
  delete (globalThis as any).__JOTAI_DEFAULT_STORE__;
}

/** The whole app as the OS starts it for the task: no screen, and nothing opened. */
export function launchHeadless() {
  newRuntime();
  return controlsOf(require("@/services/recording").recorder);
}

/** The same, by the user. Afterwards, `require` gives the modules of this runtime. */
export async function launchApp() {
  const app = launchHeadless();
  phone.appState = "active";
  await require("@/services/storage").openStorage();
  return app;
}

/** For the running app's React. Loading it resets the fake timers, so call it straight after a launch. */
export function testingLibrary() {
  const nowMs = Date.now();
  const library = require("@testing-library/react-native/pure");
  stopClockAt(nowMs);
  return library;
}

/** Fixes along a lake's route, by default Velence's, from a second after now. */
export function alongRoute({ lake = BUNDLED_LAKES.velence, fromM = 0, lengthM, speedKmh = 5, ...simulation }: any) {
  const path = pathAlongRoute(lake, { fromM, lengthM, backwards: simulation.backwards });
  return simulateFixes({ path, speedKmh, startMs: Date.now() + 1000, ...simulation });
}

/** Delivers fixes through the task in batches, with the clock at the last fix of each. */
export async function travel(fixes: any[], batchSize = 50) {
  for (let from = 0; from < fixes.length; from += batchSize) {
    const batch = fixes.slice(from, from + batchSize);
    jest.setSystemTime(Math.max(Date.now(), ...batch.map((fix) => fix.timeMs)));
    await finished(deliver(batch));
  }
}

/** Reads the database file behind the app's back. */
export function rows(sql: string): any[] {
  const [result] = phone.sqlite.file.exec(sql);
  return (result?.values ?? []).map((row) => Object.fromEntries(row.map((value, at) => [result.columns[at], value])));
}
